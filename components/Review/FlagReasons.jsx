import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/theme";
import AppText from "../common/AppText";

export default function FlagReasons({ reasons }) {
  return reasons.map((reason) => (
    <View key={reason} style={styles.reason}>
      <TriangleAlert size={15} color={COLORS.warning} style={styles.icon} />
      <AppText size="caption" color={COLORS.warning} style={styles.text}>
        {reason}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  reason: {
    flexDirection: "row",
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: COLORS.warningTint
  },
  icon: { marginTop: 2 },
  text: { flex: 1 }
});
