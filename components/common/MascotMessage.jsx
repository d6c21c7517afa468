import { StyleSheet, useWindowDimensions, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS, SPACING, TEXT_STYLES } from "../../constants/theme";
import AppText from "./AppText";
import Mascot from "./Mascot";

const DIAMETER_PER_WINDOW_HEIGHT = 0.2;

/**
 * The layout of empty, error and introductory states. `children` are its buttons.
 * `charactersPerLine` wraps a title that must not contain a line break.
 */
export default function MascotMessage({
  expression,
  isCompact = false,
  title,
  titleSize = "heading",
  charactersPerLine,
  detail,
  children
}) {
  const { height, fontScale } = useWindowDimensions();
  const diameter = height * DIAMETER_PER_WINDOW_HEIGHT * (isCompact ? 0.6 : 1);
  const maxWidth =
    charactersPerLine && (charactersPerLine + 0.5) * TEXT_STYLES[titleSize].fontSize * fontScale;
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { width: diameter, height: diameter }]}>
        <Mascot size={diameter * 0.76} expression={expression} />
      </View>
      <AppText role="heading" size={titleSize} isBold isCentered style={{ maxWidth }}>
        {title}
      </AppText>
      {detail && (
        <AppText isCentered color={COLORS.secondaryText}>
          {detail}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.lg
  },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.mascotBackdrop
  },
  actions: { minWidth: 220, maxWidth: "100%", gap: SPACING.sm, marginTop: SPACING.sm }
});
