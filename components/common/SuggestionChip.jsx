import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A value that one tap adds, or without the icon, sets. */
export default function SuggestionChip({ label, spokenLabel, hasIcon = true, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable label={spokenLabel ?? `${label}を追加`} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { borderColor: colors.primary }]}>
        {hasIcon && <Plus size={14} color={colors.primary} style={styles.icon} />}
        <AppText size="caption" isBold color={colors.primary} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: 2
  },
  chip: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: 16
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 }
});
