import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/theme";
import AppText from "./AppText";

const TONES = {
  neutral: { tint: COLORS.mutedSurface, text: COLORS.text },
  info: { tint: COLORS.infoTint, text: COLORS.info },
  warning: { tint: COLORS.warningTint, text: COLORS.warning },
  success: { tint: COLORS.successTint, text: COLORS.success },
  danger: { tint: COLORS.primaryTint, text: COLORS.danger }
};

/** A read-only label. `palette` is an entry of CHILD_COLORS and overrides `tone`. */
export default function Tag({ label, icon: Icon, tone = "neutral", palette, style }) {
  const colors = palette ?? TONES[tone];
  const isNeutral = colors === TONES.neutral;
  return (
    <View style={[styles.tag, { backgroundColor: colors.tint }, style]}>
      {Icon && <Icon size={13} color={colors.text} />}
      <AppText
        size={isNeutral ? "caption" : "small"}
        isBold={!isNeutral}
        color={colors.text}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill
  },
  label: { flexShrink: 1 }
});
