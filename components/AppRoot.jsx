import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold";
import { ZenMaruGothic_500Medium } from "@expo-google-fonts/zen-maru-gothic/500Medium";
import { ZenMaruGothic_700Bold } from "@expo-google-fonts/zen-maru-gothic/700Bold";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import ServicesProvider from "../contexts/ServicesProvider";

const FONT_ASSETS = { Caveat_700Bold, ZenMaruGothic_500Medium, ZenMaruGothic_700Bold };
const routes = require.context("../app");

SplashScreen.preventAutoHideAsync();

/** `launchApp` is the result of createLauncher, for the device services or their stand-ins. */
export default function AppRoot({ launchApp }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <ServicesProvider launchApp={launchApp} isWaiting={!areFontsLoaded && !fontError}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
