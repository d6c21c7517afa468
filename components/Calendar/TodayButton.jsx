import { StyleSheet } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

/** Floats beside the add button while another month is shown. */
export default function TodayButton({ onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      label="今日に戻る"
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.inverseSurface }]}
    >
      <AppText
        size="caption"
        isBold
        color={colors.onInverseSurface}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        今日
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: 80,
    bottom: 22,
    height: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill
  }
});
