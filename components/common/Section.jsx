import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import AppText from "./AppText";
import Card from "./Card";
import RowGroup from "./RowGroup";

/** A card of divided rows under an optional heading. */
export default function Section({ title, footnote, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <AppText
          role="heading"
          size="caption"
          isBold
          color={COLORS.secondaryText}
          style={styles.inset}
        >
          {title}
        </AppText>
      )}
      <Card>
        <RowGroup>{children}</RowGroup>
      </Card>
      {footnote && (
        <AppText size="small" color={COLORS.secondaryText} style={styles.inset}>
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
