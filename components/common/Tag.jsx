import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/theme";
import AppText from "./AppText";

const TONES = {
  info: { tint: COLORS.infoTint, text: COLORS.info },
  warning: { tint: COLORS.warningTint, text: COLORS.warning },
  success: { tint: COLORS.successTint, text: COLORS.success },
  danger: { tint: COLORS.primaryTint, text: COLORS.danger }
};

/** A read-only label, coloured by `tone` or by `palette`, an entry of CHILD_COLORS. */
export default function Tag({ label, icon: Icon, tone, palette = TONES[tone], style }) {
  const pillStyle = [styles.pill, palette && { backgroundColor: palette.tint }, style];
  const text = (
    <AppText
      size={palette ? "small" : "caption"}
      isBold={Boolean(palette)}
      color={palette?.text}
      numberOfLines={1}
      style={Icon ? styles.label : pillStyle}
    >
      {label}
    </AppText>
  );

  if (!Icon) return text;
  return (
    <View style={[styles.row, pillStyle]}>
      <Icon size={13} color={palette?.text ?? COLORS.text} />
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexShrink: 1,
    overflow: "hidden",
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.mutedSurface
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { flexShrink: 1 }
});
