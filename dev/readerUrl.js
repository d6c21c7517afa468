const DEV_SERVER_PORT = 3000;

/** The development server runs on the computer that serves the bundle. */
export function getDevReaderUrl(bundleHostname) {
  return process.env.EXPO_PUBLIC_READER_URL ?? `http://${bundleHostname}:${DEV_SERVER_PORT}`;
}
