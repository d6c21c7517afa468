import { useSegments } from "expo-router";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 100;

export default function MessageSnackbar({ message, onDismiss }) {
  const { colors } = useTheme();
  const isOnTab = useSegments()[0] === "(tabs)";
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      pointerEvents="none"
      duration={MIN_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS}
      onDismiss={onDismiss}
      wrapperStyle={isOnTab ? styles.aboveTabButtons : styles.aboveFooter}
      style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}
    >
      <AppText color={colors.onInverseSurface}>{message}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar, and the add or read button above it.
  aboveTabButtons: { bottom: 136 },
  aboveFooter: { bottom: 76 },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: 16 }
});
