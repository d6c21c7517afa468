import { ActivityIndicator, StyleSheet } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/theme";
import { useDelayedFlag } from "../../hooks/useDelayedFlag";
import AppText from "./AppText";
import Touchable from "./Touchable";

// A spinner that flashes makes a quick task look slow, so a busy button first just stays pressed.
const SPINNER_DELAY_MS = 300;

const LABEL_COLORS = {
  primary: COLORS.onPrimary,
  outline: COLORS.primary,
  danger: COLORS.danger,
  plain: COLORS.secondaryText
};

export default function Button({
  label,
  icon: Icon,
  variant = "primary",
  isBusy = false,
  isDisabled = false,
  onPress,
  style
}) {
  const color = LABEL_COLORS[variant];
  const hasSpinner = useDelayedFlag(isBusy, SPINNER_DELAY_MS);
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      isPressed={isBusy && !hasSpinner}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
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

const outlined = {
  backgroundColor: COLORS.surface,
  borderWidth: 1,
  borderColor: COLORS.primaryOutline
};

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
  primary: { backgroundColor: COLORS.primary },
  outline: outlined,
  danger: outlined,
  plain: { minHeight: 48 },
  label: { flexShrink: 1 }
});
