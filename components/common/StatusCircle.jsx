import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS } from "../../constants/theme";

export default function StatusCircle({ isFilled, children }) {
  return <View style={[styles.circle, isFilled && styles.filled]}>{children}</View>;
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
  filled: { borderColor: COLORS.primary, backgroundColor: COLORS.primary }
});
