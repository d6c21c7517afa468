import { StyleSheet, Text } from "react-native";
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

export default function AppText({
  size = "body",
  color,
  isBold = false,
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="standard"
      textBreakStrategy={isCentered ? "balanced" : "highQuality"}
      style={[
        styles[size],
        isBold ? styles.bold : styles.regular,
        isCentered && styles.centered,
        { color: color ?? colors.text },
        style
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
  centered: { textAlign: "center" }
});
