import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS, SHADOWS, SPACING } from "../../constants/theme";

export default function Card({ isPadded = false, style, children }) {
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card
  },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.md }
});
