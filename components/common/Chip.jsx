import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import AppText from "./AppText";
import ColorDot from "./ColorDot";
import Touchable from "./Touchable";

const NEUTRAL_PALETTE = { dot: COLORS.text, tint: COLORS.text, text: COLORS.onPrimary };

/** One option of a radio group. `palette` is an entry of CHILD_COLORS. */
export default function Chip({ label, value, palette, isSelected, onSelect, onSelectedLayout }) {
  const { dot, tint, text } = palette ?? NEUTRAL_PALETTE;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(value)}
      onLayout={(event) => isSelected && onSelectedLayout?.(event)}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && { borderColor: dot, backgroundColor: tint }]}>
        {palette && <ColorDot color={dot} />}
        <AppText
          size="caption"
          isBold={isSelected}
          color={isSelected ? text : COLORS.text}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  label: { maxWidth: 140 },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.surface
  }
});
