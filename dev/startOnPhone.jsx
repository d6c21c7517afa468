import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createLauncher } from "../actions/createLauncher";
import { runBackgroundSync } from "../actions/reminders";
import AppRoot from "../components/AppRoot";
import { registerBackgroundTask } from "../services/backgroundTask";
import { createDeviceServices } from "../services/createDeviceServices";
import { getDevReaderUrl } from "./readerUrl";

export function startOnPhone() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const services = createDeviceServices({ readerUrl: getDevReaderUrl(hostname) });
  const launchApp = createLauncher(services);

  registerBackgroundTask(() => launchApp().then(runBackgroundSync));
  registerRootComponent(() => <AppRoot launchApp={launchApp} />);
}
