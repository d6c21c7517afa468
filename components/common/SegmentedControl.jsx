import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from "../../constants/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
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
    top: 5,
    right: 0,
    bottom: 5,
    left: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.track
  },
  target: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  segment: {
    height: 28,
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill
  },
  selectedSegment: { backgroundColor: COLORS.surface }
});
