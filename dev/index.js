import { Platform } from "react-native";

// The inline requires keep each platform from evaluating the other's modules.
if (Platform.OS === "web") {
  // expo-router reads the address when it is first required.
  const launchParameters = require("./preview/launchParameters").takeLaunchParameters();
  require("./preview/startPreview").startPreview(launchParameters);
} else {
  require("./startOnPhone").startOnPhone();
}
