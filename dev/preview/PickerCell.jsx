import { Pressable, StyleSheet, Text } from "react-native";

import { FONTS, MIN_TOUCH_SIZE, RADIUS, TEXT_STYLES } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

export default function PickerCell({ text, label, color, isSelected, onPress }) {
  const { colors } = useTheme();
  const textColors = isSelected
    ? { color: colors.onPrimary, backgroundColor: colors.primary }
    : { color: color ?? colors.text };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <Text
        maxFontSizeMultiplier={1}
        style={[styles.text, isSelected && styles.selected, textColors]}
      >
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  text: {
    ...TEXT_STYLES.body,
    width: 38,
    lineHeight: 38,
    borderRadius: RADIUS.pill,
    fontFamily: FONTS.regular,
    textAlign: "center"
  },
  selected: { fontFamily: FONTS.bold }
});
