import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import ColorDot from "./ColorDot";
import Touchable from "./Touchable";

/** One option of a radio group. `palette` is a result of the theme's getChildColor. */
export default function Chip({ label, value, palette, isSelected, onSelect, onSelectedLayout }) {
  const { colors } = useTheme();
  const chipColors = isSelected
    ? { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface }
    : { borderColor: colors.divider, backgroundColor: colors.surface };
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(value)}
      onLayout={(event) => isSelected && onSelectedLayout?.(event)}
      style={styles.target}
    >
      <View style={[styles.chip, chipColors]}>
        {palette && <ColorDot color={palette.dot} />}
        <AppText
          size="caption"
          isBold={isSelected}
          color={isSelected ? colors.onInverseSurface : colors.text}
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
    borderRadius: RADIUS.pill
  }
});
