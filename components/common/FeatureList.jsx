import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Card from "./Card";

export default function FeatureList({ features }) {
  const { colors } = useTheme();
  return (
    <Card isPadded style={styles.card}>
      {features.map(({ icon: Icon, title, detail }) => (
        <View key={title} style={styles.feature}>
          <View style={[styles.icon, { backgroundColor: colors.primaryTint }]}>
            <Icon size={21} color={colors.primary} />
          </View>
          <View style={styles.texts}>
            <AppText isBold>{title}</AppText>
            <AppText size="caption" color={colors.secondaryText}>
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  feature: { flexDirection: "row", gap: SPACING.md },
  icon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill
  },
  texts: { flex: 1, justifyContent: "center" }
});
