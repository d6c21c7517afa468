import { startApp } from "./startApp";

/**
 * Returns `launchApp()`, which starts the app once per JavaScript runtime; only a failed start is
 * repeated. Android remounts the root after a font size change, and the background task shares the
 * runtime, so neither may open the database a second time.
 */
export function createLauncher(deviceServices) {
  let launch = null;

  return function launchApp() {
    launch ??= startApp(deviceServices).catch((error) => {
      launch = null;
      throw error;
    });
    return launch;
  };
}
