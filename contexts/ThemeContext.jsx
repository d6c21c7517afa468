import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider
} from "react-native-paper";
import { DARK_THEME, LIGHT_THEME } from "../constants/theme";

const ThemeContext = createContext(LIGHT_THEME);

function overrideColors(libraryTheme, { primary, background }) {
  return { ...libraryTheme, colors: { ...libraryTheme.colors, primary, background } };
}

/** Follows the phone's light or dark mode, and paints the background behind every screen. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const { isDark, colors } = theme;
  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={overrideColors(isDark ? DarkTheme : DefaultTheme, colors)}>
        <PaperThemeProvider theme={overrideColors(isDark ? MD3DarkTheme : MD3LightTheme, colors)}>
          <View style={[styles.root, { backgroundColor: colors.background }]}>{children}</View>
        </PaperThemeProvider>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}

/** Returns LIGHT_THEME or DARK_THEME. */
export function useTheme() {
  return useContext(ThemeContext);
}

const styles = StyleSheet.create({
  root: { flex: 1 }
});
