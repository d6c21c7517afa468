import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

export default function Card({ isPadded = false, style, children }) {
  const { colors, shadows } = useTheme();
  const surface = { backgroundColor: colors.surface, boxShadow: shadows.card };
  return <View style={[styles.card, surface, isPadded && styles.padded, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.md }
});
