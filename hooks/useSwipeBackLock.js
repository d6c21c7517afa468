import { useNavigation } from "expo-router";
import { useEffect } from "react";

/**
 * Turns off iOS's back swipe while the caller is mounted, since it would take over the pan of a
 * zoomed page. The root stack has a swipe of its own, which closes the whole (stack) group.
 */
export function useSwipeBackLock() {
  const navigation = useNavigation();
  useEffect(() => {
    const setGestureEnabled = (gestureEnabled) =>
      [navigation, navigation.getParent()].forEach((stack) => stack.setOptions({ gestureEnabled }));
    setGestureEnabled(false);
    return () => setGestureEnabled(true);
  }, [navigation]);
}
