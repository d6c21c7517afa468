import { StyleSheet } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" size="caption" color={COLORS.danger} style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingBottom: SPACING.sm }
});
