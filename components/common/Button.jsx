import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useDelayedFlag } from "../../hooks/useDelayedFlag";
import AppText from "./AppText";
import Touchable from "./Touchable";

// A spinner that flashes makes a quick task look slow, so a busy button first just stays pressed.
const SPINNER_DELAY_MS = 300;

function getVariantColors(variant, colors) {
  const outlined = { backgroundColor: colors.surface, borderColor: colors.primaryOutline };
  return {
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    outline: { color: colors.primary, ...outlined },
    danger: { color: colors.danger, ...outlined },
    plain: { color: colors.secondaryText }
  }[variant];
}

export default function Button({
  label,
  icon: Icon,
  variant = "primary",
  isBusy = false,
  isDisabled = false,
  onPress,
  style
}) {
  const { colors } = useTheme();
  const { color, ...surfaceColors } = getVariantColors(variant, colors);
  const hasSpinner = useDelayedFlag(isBusy, SPINNER_DELAY_MS);
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      isPressed={isBusy && !hasSpinner}
      onPress={onPress}
      style={[styles.button, styles[variant], surfaceColors, style]}
    >
      {hasSpinner ? (
        <ActivityIndicator color={color} aria-label="処理中" />
      ) : (
        Icon && <Icon size={19} color={color} />
      )}
      <AppText isBold isCentered color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill
  },
  outline: { borderWidth: 1 },
  danger: { borderWidth: 1 },
  plain: { minHeight: 48 },
  label: { flexShrink: 1 }
});
