import { createContext, useCallback, useContext, useState } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import AppText from "../components/common/AppText";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useTheme } from "./ThemeContext";

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 100;

const SnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
  const { colors } = useTheme();
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback(
    (message) => setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, message })),
    []
  );
  useAnnouncement(snackbar?.message);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          visible
          pointerEvents="none"
          duration={MIN_DURATION_MS + snackbar.message.length * DURATION_PER_CHARACTER_MS}
          onDismiss={() => setSnackbar(null)}
          wrapperStyle={styles.wrapper}
          style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}
        >
          <AppText color={colors.onInverseSurface}>{snackbar.message}</AppText>
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

export function useShowSnackbar() {
  return useContext(SnackbarContext);
}

const styles = StyleSheet.create({
  // Clears the tab bar and the floating button.
  wrapper: { bottom: 136 },
  snackbar: { marginHorizontal: 16, borderRadius: 16 }
});
