import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** Each option is { value, label, icon }. With `isWide` the options share the full width. */
export default function SegmentedControl({ label, options, value, isWide = false, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, { backgroundColor: colors.track }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isWide && styles.wideTarget]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.thumb }]}>
              {option.icon && <option.icon size={15} color={colors.text} />}
              <AppText
                size="caption"
                isBold={isSelected}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", paddingHorizontal: 3 },
  track: {
    position: "absolute",
    top: 4,
    right: 0,
    bottom: 4,
    left: 0,
    borderRadius: RADIUS.pill
  },
  target: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  wideTarget: { flex: 1 },
  segment: {
    flexDirection: "row",
    gap: 6,
    height: 30,
    justifyContent: "center",
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill
  }
});
