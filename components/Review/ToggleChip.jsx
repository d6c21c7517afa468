import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

function getChipColors(colors, isSelected, isImplied) {
  if (isSelected) {
    return { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface };
  }
  return isImplied
    ? { borderColor: colors.primaryOutline, backgroundColor: colors.primaryTint }
    : { borderColor: colors.divider, backgroundColor: colors.surface };
}

/**
 * A chip whose label wraps, so that it is always shown whole. `isImplied` tints one that another
 * selection includes, as 毎日 includes each day.
 */
export default function ToggleChip({ role = "checkbox", label, isSelected, isImplied, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, getChipColors(colors, isSelected, isImplied)]}>
        <AppText
          size="caption"
          isBold={isSelected}
          isCentered
          color={isSelected ? colors.onInverseSurface : colors.text}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: 18
  }
});
