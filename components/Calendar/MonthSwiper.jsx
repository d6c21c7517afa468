import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

// A pan starts as a swipe or as the list's scroll, whichever axis first moves this far.
const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 60;
// A flick counts with the distance that it would cover in this time.
const FLICK_DURATION_S = 0.15;
const SETTLE_DURATION_MS = 180;

/** Follows a horizontal pan, and calls `onStep` with 1 for a swipe to the left or -1 to the right. */
export default function MonthSwiper({ onStep, children }) {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const pan = Gesture.Pan()
    .withTestId("monthSwipe")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const distance = translationX + velocityX * FLICK_DURATION_S;
      if (isSuccessful && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        const monthCount = -Math.sign(distance);
        scheduleOnRN(onStep, monthCount);
        // The new month enters from the opposite side.
        offsetX.set(monthCount * MIN_SWIPE_DISTANCE);
      }
      offsetX.set(withTiming(0, { duration: SETTLE_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
