import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createLauncher } from "../actions/createLauncher";
import AppRoot from "../components/AppRoot";
import { createDeviceServices } from "../services/createDeviceServices";
import { getDevReaderUrl } from "./readerUrl";

export function startOnPhone() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const services = createDeviceServices({ readerUrl: getDevReaderUrl(hostname) });
  const launchApp = createLauncher(services);

  registerRootComponent(() => <AppRoot launchApp={launchApp} />);
}
