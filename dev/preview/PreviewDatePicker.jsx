import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { isSameDay } from "date-fns/isSameDay";
import { setDate } from "date-fns/setDate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { FONTS, MIN_TOUCH_SIZE, TEXT_STYLES } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { WEEKDAY_NAMES } from "../../utils/dates";
import PickerCell from "./PickerCell";

const MAX_WEEK_COUNT = 6;

function MonthButton({ label, Icon, onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} style={styles.monthButton}>
      <Icon size={22} color={colors.text} />
    </Pressable>
  );
}

export default function PreviewDatePicker({ value, onSelect }) {
  const { colors } = useTheme();
  const [firstDay, setFirstDay] = useState(() => setDate(value, 1));
  const days = Array.from({ length: getDaysInMonth(firstDay) }, (_, index) =>
    setDate(firstDay, index + 1)
  );
  const weekendColors = { 0: colors.holiday, 6: colors.saturday };
  const moveMonth = (monthCount) => setFirstDay(addMonths(firstDay, monthCount));

  return (
    <>
      <View style={styles.header}>
        <MonthButton label="前の月" Icon={ChevronLeft} onPress={() => moveMonth(-1)} />
        <Text maxFontSizeMultiplier={1} style={[styles.month, { color: colors.text }]}>
          {format(firstDay, "yyyy年M月")}
        </Text>
        <MonthButton label="次の月" Icon={ChevronRight} onPress={() => moveMonth(1)} />
      </View>
      <View style={styles.header}>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            maxFontSizeMultiplier={1}
            key={name}
            style={[styles.column, styles.weekday, { color: colors.secondaryText }]}
          >
            {name}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${(firstDay.getDay() * 100) / 7}%` }} />
        {days.map((day) => (
          <View key={day.getDate()} style={styles.column}>
            <PickerCell
              text={day.getDate()}
              label={format(day, "yyyy年M月d日")}
              color={weekendColors[day.getDay()]}
              isSelected={isSameDay(day, value)}
              onPress={() => onSelect(day)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  monthButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center"
  },
  month: { ...TEXT_STYLES.heading, fontFamily: FONTS.bold },
  weekday: {
    ...TEXT_STYLES.caption,
    fontFamily: FONTS.regular,
    textAlign: "center"
  },
  grid: {
    height: MAX_WEEK_COUNT * MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start"
  },
  column: { width: "14.28%" }
});
