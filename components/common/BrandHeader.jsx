import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/theme";

/** The rose bar that reaches under the status bar. */
export default function BrandHeader({ children }) {
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  return <View style={[styles.header, { paddingTop }]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.dialog,
    borderBottomRightRadius: RADIUS.dialog,
    backgroundColor: COLORS.header
  }
});
