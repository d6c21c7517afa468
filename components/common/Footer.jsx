import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** Holds a screen's main buttons above the home bar, or above the keyboard while it is open. */
export default function Footer({ isRow = false, children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const barColors = { borderTopColor: colors.divider, backgroundColor: colors.background };
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        style={[
          styles.footer,
          isRow && styles.row,
          barColors,
          { paddingBottom: bottom + SPACING.md }
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth
  },
  row: { flexDirection: "row", flexWrap: "wrap" }
});
