import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** One list item's part of a card that several consecutive items share. */
export default function CardSegment({ isFirst, isLast, style, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface, borderColor: colors.divider },
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
        style
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  last: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card
  }
});
