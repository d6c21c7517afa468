import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import { Share } from "react-native";

export const system = {
  openSettings,
  async shareText(text) {
    await Share.share({ message: text });
  },
  appVersion: Constants.expoConfig.version
};
