import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";

/** A read-only label, coloured by `tone` or by `palette`, a result of the theme's getChildColor. */
export default function Tag({ label, icon: Icon, tone, palette, isMultiline = false, style }) {
  const { colors, getToneColors } = useTheme();
  const accent = tone ? getToneColors(tone) : palette;
  const pillStyle = [
    styles.pill,
    isMultiline && styles.multiline,
    // Filled in blue, it would look like the tag of a child in that colour.
    tone === "info"
      ? [styles.outlined, { borderColor: accent.text }]
      : { backgroundColor: accent?.tint ?? colors.mutedSurface },
    style
  ];
  const text = (
    <AppText
      size="small"
      isBold={Boolean(accent)}
      color={accent?.text}
      numberOfLines={isMultiline ? undefined : 1}
      style={Icon ? styles.label : pillStyle}
    >
      {label}
    </AppText>
  );

  if (!Icon) return text;
  return (
    <View style={[styles.row, pillStyle]}>
      <Icon size={13} color={accent?.text ?? colors.text} />
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexShrink: 1,
    overflow: "hidden",
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: RADIUS.pill
  },
  outlined: { paddingHorizontal: 8, paddingVertical: 1, borderWidth: 1 },
  multiline: { borderRadius: RADIUS.field },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { flexShrink: 1 }
});
