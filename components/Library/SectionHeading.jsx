import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";

export default function SectionHeading({ title }) {
  const { colors } = useTheme();
  return (
    <AppText
      role="heading"
      size="caption"
      isBold
      color={colors.secondaryText}
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm }
});
