import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";

export const appActivity = {
  /** The screen stays on until `allowScreenLock` has been called with every `tag`. */
  preventScreenLock: (tag) => activateKeepAwakeAsync(tag),
  allowScreenLock: (tag) => deactivateKeepAwake(tag),
  isInBackground: () => AppState.currentState === "background",
  /** Calls `listener` whenever `isInBackground()` may have changed. */
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", () => listener());
    return () => subscription.remove();
  }
};
