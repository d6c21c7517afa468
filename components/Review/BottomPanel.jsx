import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** Covers the bottom of the page, which stays usable above it. */
export default function BottomPanel({ children }) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const panelColors = { backgroundColor: colors.surface, borderColor: colors.divider };
  return <View style={[styles.panel, panelColors, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: "70%",
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog
  }
});
