import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from "react-native-reanimated";
import { LIGHT_COLORS } from "../../constants/colors";
import { RADIUS } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import Mascot from "../common/Mascot";
import SheetImage from "./SheetImage";

const SWEEP_DURATION_MS = 1600;
const BAND_HEIGHT = 48;
// Paper is white in both themes.
const BAND_COLORS = {
  borderBottomColor: LIGHT_COLORS.primary,
  backgroundColor: LIGHT_COLORS.scanBand
};

/** The sheet under a moving scan line. Reanimated stops the line under reduced motion. */
export default function ReadingPreview({ scan }) {
  const { colors, shadows } = useTheme();
  const height = useWindowDimensions().height * 0.34;
  const size = { width: height * 0.73, height };
  const progress = useSharedValue(0);
  const bandStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * height - BAND_HEIGHT }]
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);

  return (
    <View>
      <View style={[styles.page, { backgroundColor: colors.surface, boxShadow: shadows.card }]}>
        <SheetImage scan={scan} size={size} />
        <Animated.View style={[styles.band, BAND_COLORS, bandStyle]} />
      </View>
      <View style={styles.mascot}>
        <Mascot size={height * 0.38} expression="reading" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: "hidden", borderRadius: RADIUS.card },
  band: { position: "absolute", width: "100%", height: BAND_HEIGHT, borderBottomWidth: 2 },
  mascot: { position: "absolute", right: -48, bottom: -20 }
});
