import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While the caller is mounted, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
