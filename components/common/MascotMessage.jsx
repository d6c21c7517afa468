import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Mascot from "./Mascot";

const DIAMETER_PER_WINDOW_HEIGHT = 0.2;

/**
 * The layout of empty, error and introductory states. `children` are its buttons. `title` may be an
 * array of phrases, one for each line.
 */
export default function MascotMessage({
  expression,
  isCompact = false,
  title,
  titleSize = "heading",
  detail,
  children
}) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const diameter = height * DIAMETER_PER_WINDOW_HEIGHT * (isCompact ? 0.6 : 1);
  const phrases = [title].flat();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: colors.mascotBackdrop }
        ]}
      >
        <Mascot size={diameter * 0.76} expression={expression} />
      </View>
      <View accessible role="heading" aria-label={phrases.join("")}>
        {phrases.map((phrase) => (
          <AppText key={phrase} size={titleSize} isBold isCentered>
            {phrase}
          </AppText>
        ))}
      </View>
      {detail && (
        <AppText isCentered color={colors.secondaryText} style={styles.detail}>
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
    borderRadius: RADIUS.pill
  },
  detail: { maxWidth: 320 },
  actions: { minWidth: 220, maxWidth: "100%", gap: SPACING.sm, marginTop: SPACING.sm }
});
