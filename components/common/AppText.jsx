import { StyleSheet, Text } from "react-native";
import { COLORS } from "../../constants/colors";
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from "../../constants/theme";

export default function AppText({
  size = "body",
  color,
  isBold = false,
  isCentered = false,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="standard"
      textBreakStrategy={isCentered ? "balanced" : "highQuality"}
      style={[
        styles[size],
        isBold ? styles.bold : styles.regular,
        isCentered && styles.centered,
        color && { color },
        style
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  regular: { fontFamily: FONTS.regular, color: COLORS.text },
  bold: { fontFamily: FONTS.bold, color: COLORS.text },
  centered: { textAlign: "center" }
});
