import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

export default function StatusCircle({ isFilled, children }) {
  const { colors } = useTheme();
  const circleColors = isFilled
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.outline };
  return <View style={[styles.circle, circleColors]}>{children}</View>;
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.pill
  }
});
