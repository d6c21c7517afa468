import { Pressable, StyleSheet, Text } from "react-native";

import { COLORS } from "../../constants/colors";
import { FONTS, MIN_TOUCH_SIZE, RADIUS, TEXT_STYLES } from "../../constants/theme";

export default function PickerCell({ text, label, color = COLORS.text, isSelected, onPress }) {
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
        style={[styles.text, isSelected ? styles.selected : { color }]}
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
  selected: { color: COLORS.onPrimary, backgroundColor: COLORS.primary, fontFamily: FONTS.bold }
});
