import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from "react-native-reanimated";
import { COLORS } from "../../constants/colors";
import { RADIUS, SHADOWS } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import Mascot from "../common/Mascot";
import PageImage from "./PageImage";

const SWEEP_DURATION_MS = 1600;
const BAND_HEIGHT = 48;

/** The first page under a moving scan line. Reanimated stops the line under reduced motion. */
export default function ReadingPreview({ path }) {
  const { photos } = useServices();
  const height = useWindowDimensions().height * 0.34;
  const progress = useSharedValue(0);
  const bandStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * height - BAND_HEIGHT }]
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);

  return (
    <View>
      <View style={[styles.page, { width: height * 0.73, height }]}>
        <PageImage uri={photos.getUri(path)} fallback={null} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.band, bandStyle]} />
      </View>
      <View style={styles.mascot}>
        <Mascot size={height * 0.38} expression="reading" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    overflow: "hidden",
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card
  },
  band: {
    height: BAND_HEIGHT,
    borderBottomWidth: 2,
    borderBottomColor: COLORS.primary,
    backgroundColor: COLORS.scanBand
  },
  mascot: { position: "absolute", right: -48, bottom: -20 }
});
