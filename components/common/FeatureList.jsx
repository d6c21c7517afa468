import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import AppText from "./AppText";
import Card from "./Card";

export default function FeatureList({ features }) {
  return (
    <Card isPadded style={styles.card}>
      {features.map(({ icon: Icon, title, detail }) => (
        <View key={title} style={styles.feature}>
          <View style={styles.icon}>
            <Icon size={21} color={COLORS.primary} />
          </View>
          <View style={styles.texts}>
            <AppText isBold>{title}</AppText>
            <AppText size="caption" color={COLORS.secondaryText}>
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
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.primaryTint
  },
  texts: { flex: 1, justifyContent: "center" }
});
