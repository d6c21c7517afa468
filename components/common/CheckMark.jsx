import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS } from "../../constants/theme";

export default function CheckMark({ isChecked }) {
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Check size={15} strokeWidth={3} color={COLORS.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: COLORS.outline,
    borderRadius: RADIUS.pill
  },
  checked: { borderColor: COLORS.primary, backgroundColor: COLORS.primary }
});
