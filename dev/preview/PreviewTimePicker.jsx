import { setHours } from "date-fns/setHours";
import { setMinutes } from "date-fns/setMinutes";
import { useRef } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";

import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import PickerCell from "./PickerCell";

const VISIBLE_ROW_COUNT = 5;

function NumberColumn({ unit, limit, step, selected, onSelect }) {
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  const numbers = Array.from({ length: limit / step }, (_, index) => index * step);

  function centerSelectedRow() {
    scrollRef.current.scrollTo({ y: (selected / step) * MIN_TOUCH_SIZE, animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        style={[styles.column, { backgroundColor: colors.mutedSurface }]}
        contentContainerStyle={styles.columnContent}
        onLayout={centerSelectedRow}
      >
        {numbers.map((number) => (
          <PickerCell
            key={number}
            text={String(number).padStart(2, "0")}
            label={`${number}${unit}`}
            isSelected={number === selected}
            onPress={() => onSelect(number)}
          />
        ))}
      </ScrollView>
      <Text maxFontSizeMultiplier={1} style={[styles.unit, { color: colors.text }]}>
        {unit}
      </Text>
    </>
  );
}

export default function PreviewTimePicker({ value, minuteInterval = 1, onSelect }) {
  return (
    <View style={styles.row}>
      <NumberColumn
        unit="時"
        limit={24}
        step={1}
        selected={value.getHours()}
        onSelect={(hours) => onSelect(setHours(value, hours))}
      />
      <NumberColumn
        unit="分"
        limit={60}
        step={minuteInterval}
        selected={value.getMinutes()}
        onSelect={(minutes) => onSelect(setMinutes(value, minutes))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.md },
  column: {
    flexGrow: 0,
    width: 84,
    height: VISIBLE_ROW_COUNT * MIN_TOUCH_SIZE,
    borderRadius: RADIUS.card
  },
  columnContent: { paddingVertical: ((VISIBLE_ROW_COUNT - 1) / 2) * MIN_TOUCH_SIZE },
  unit: { ...TEXT_STYLES.body, fontFamily: FONTS.bold }
});
