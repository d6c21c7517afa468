import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";

export default function FieldError({ message }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" size="caption" color={colors.danger} style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingBottom: SPACING.sm }
});
