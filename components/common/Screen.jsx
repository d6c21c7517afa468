import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../contexts/ThemeContext";

export default function Screen({ hasTopInset = true, style, children }) {
  const backgroundColor = useTheme().colors.background;
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.screen, { backgroundColor }, hasTopInset && { paddingTop }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
});
