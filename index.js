import { registerRootComponent } from "expo";

import AppRoot from "./components/AppRoot";
import { createDeviceServices } from "./services/createDeviceServices";

const services = createDeviceServices({ readerUrl: process.env.EXPO_PUBLIC_READER_URL });

registerRootComponent(() => <AppRoot services={services} />);
