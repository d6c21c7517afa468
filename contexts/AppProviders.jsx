import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ChildrenProvider } from "./ChildrenContext";
import { ClockProvider } from "./ClockContext";
import { DialogProvider } from "./DialogContext";
import { EventsViewProvider } from "./EventsViewContext";
import { ScanSessionProvider } from "./ScanSessionContext";
import { SnackbarProvider } from "./SnackbarContext";
import { StoredDataProvider } from "./StoredDataProvider";
import { ThemeProvider } from "./ThemeContext";

export default function AppProviders({ children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider>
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
  root: { flex: 1 }
});
