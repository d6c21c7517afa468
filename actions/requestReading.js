import { logError } from "../utils/logError";
import { getReaderSource } from "../utils/scan";
import { getScanDate } from "../utils/scanText";

// How a request ends when the phone suspends the app.
const INTERRUPTION_CODES = ["network", "timeout"];

function waitForForeground(appActivity) {
  return new Promise((resolve) => {
    const unsubscribe = appActivity.subscribe(resolveInForeground);
    function resolveInForeground() {
      if (appActivity.isInBackground()) return;
      unsubscribe();
      resolve();
    }
    resolveInForeground();
  });
}

/**
 * Sends `scan` to the reader. iOS fails a request when the screen locks or the parent leaves the
 * app, so the screen is kept on, and an interrupted request is repeated once on return.
 */
export async function requestReading({ reader, appActivity }, scan, signal) {
  // 明日 and a missing year count from the day that the sheet arrived, however late it is read.
  const sendRequest = () => reader.read(getReaderSource(scan), getScanDate(scan), { signal });
  let hasLeftApp = appActivity.isInBackground();
  const unsubscribe = appActivity.subscribe(() => {
    if (appActivity.isInBackground()) hasLeftApp = true;
  });
  await appActivity.preventScreenLock(scan.id).catch(logError);

  try {
    return await sendRequest();
  } catch (error) {
    if (!hasLeftApp || !INTERRUPTION_CODES.includes(error.code)) throw error;
    await waitForForeground(appActivity);
    return await sendRequest();
  } finally {
    unsubscribe();
    await appActivity.allowScreenLock(scan.id).catch(logError);
  }
}
