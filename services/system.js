import Constants from "expo-constants";
import { openSettings, openURL } from "expo-linking";
import { Share } from "react-native";

export const system = {
  openSettings,
  openUrl: openURL,
  async shareText(text) {
    await Share.share({ message: text });
  },
  appVersion: Constants.expoConfig.version,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? null,
  contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL ?? null
};
