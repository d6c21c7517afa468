import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** The rose bar that reaches under the status bar. */
export default function BrandHeader({ children }) {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  return (
    <View style={[styles.header, { paddingTop, backgroundColor: colors.header }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.dialog,
    borderBottomRightRadius: RADIUS.dialog
  }
});
