import { Platform } from "react-native";

// The inline requires keep each platform from evaluating the other's modules.
if (Platform.OS === "web") {
  require("./preview/startPreview").startPreview();
} else {
  require("./startOnPhone").startOnPhone();
}
