import { useEffect } from "react";
import { AppState } from "react-native";

export function useForegroundListener(listener) {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  }, [listener]);
}
