import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";

export default function FlagReasons({ reasons }) {
  const { colors } = useTheme();
  return reasons.map((reason) => (
    <View key={reason} style={[styles.reason, { backgroundColor: colors.warningTint }]}>
      <TriangleAlert size={15} color={colors.warning} style={styles.icon} />
      <AppText size="caption" color={colors.warning} style={styles.text}>
        {reason}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  reason: { flexDirection: "row", gap: 6, padding: SPACING.sm, borderRadius: RADIUS.field },
  icon: { marginTop: 2 },
  text: { flex: 1 }
});
