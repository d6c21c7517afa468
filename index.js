import { registerRootComponent } from "expo";

import { createLauncher } from "./actions/createLauncher";
import AppRoot from "./components/AppRoot";
import { createDeviceServices } from "./services/createDeviceServices";

const services = createDeviceServices({ readerUrl: process.env.EXPO_PUBLIC_READER_URL });
const launchApp = createLauncher(services);

registerRootComponent(() => <AppRoot launchApp={launchApp} />);
