import { registerRootComponent } from "expo";

import { createLauncher } from "./actions/createLauncher";
import { runBackgroundSync } from "./actions/reminders";
import AppRoot from "./components/AppRoot";
import { registerBackgroundTask } from "./services/backgroundTask";
import { createDeviceServices } from "./services/createDeviceServices";

const services = createDeviceServices({ readerUrl: process.env.EXPO_PUBLIC_READER_URL });
const launchApp = createLauncher(services);

registerBackgroundTask(() => launchApp().then(runBackgroundSync));
registerRootComponent(() => <AppRoot launchApp={launchApp} />);
