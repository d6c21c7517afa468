import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../../constants/colors";

export default function Screen({ hasTopInset = true, style, children }) {
  const paddingTop = useSafeAreaInsets().top;
  return <View style={[styles.screen, hasTopInset && { paddingTop }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background }
});
