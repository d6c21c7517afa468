import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider
} from "react-native-paper";
import { DARK_THEME, LIGHT_THEME } from "../constants/theme";

const ThemeContext = createContext(LIGHT_THEME);

function createPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary: colors.primary } };
}

/** Follows the phone's light or dark mode, and paints the background behind every screen. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={createPaperTheme(theme)}>
        <View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
      </PaperThemeProvider>
    </ThemeContext>
  );
}

/** Returns { isDark, colors, shadows, childColors, getChildColor }. */
export function useTheme() {
  return useContext(ThemeContext);
}

const styles = StyleSheet.create({
  root: { flex: 1 }
});
