import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Card from "./Card";
import RowGroup from "./RowGroup";

/** A card of divided rows under an optional heading. */
export default function Section({ title, footnote, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title && (
        <AppText
          role="heading"
          size="caption"
          isBold
          color={colors.secondaryText}
          style={styles.inset}
        >
          {title}
        </AppText>
      )}
      <Card>
        <RowGroup>{children}</RowGroup>
      </Card>
      {footnote && (
        <AppText size="small" color={colors.secondaryText} style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.sm }
});
