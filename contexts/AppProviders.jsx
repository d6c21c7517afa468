import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { DefaultTheme, ThemeProvider } from "react-native-paper";
import { COLORS } from "../constants/colors";
import { ChildrenProvider } from "./ChildrenContext";
import { ClockProvider } from "./ClockContext";
import { DialogProvider } from "./DialogContext";
import { EventsViewProvider } from "./EventsViewContext";
import { ScanSessionProvider } from "./ScanSessionContext";
import { SnackbarProvider } from "./SnackbarContext";
import { StoredDataProvider } from "./StoredDataProvider";

const PAPER_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary }
};

export default function AppProviders({ children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider theme={PAPER_THEME}>
          <StoredDataProvider>
            <ClockProvider>
              <ChildrenProvider>
                <DialogProvider>
                  <SnackbarProvider>
                    <EventsViewProvider>
                      <ScanSessionProvider>{children}</ScanSessionProvider>
                    </EventsViewProvider>
                  </SnackbarProvider>
                </DialogProvider>
              </ChildrenProvider>
            </ClockProvider>
          </StoredDataProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background }
});
