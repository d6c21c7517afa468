import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { isSameDay } from "date-fns/isSameDay";
import { setDate } from "date-fns/setDate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { FONTS, MIN_TOUCH_SIZE, TEXT_STYLES } from "../../constants/theme";
import { WEEKDAY_NAMES } from "../../utils/dates";
import PickerCell from "./PickerCell";

const WEEKEND_COLORS = { 0: COLORS.holiday, 6: COLORS.saturday };
const MAX_WEEK_COUNT = 6;

function MonthButton({ label, Icon, onPress }) {
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} style={styles.monthButton}>
      <Icon size={22} color={COLORS.text} />
    </Pressable>
  );
}

export default function PreviewDatePicker({ value, onSelect }) {
  const [firstDay, setFirstDay] = useState(() => setDate(value, 1));
  const days = Array.from({ length: getDaysInMonth(firstDay) }, (_, index) =>
    setDate(firstDay, index + 1)
  );
  const moveMonth = (monthCount) => setFirstDay(addMonths(firstDay, monthCount));

  return (
    <>
      <View style={styles.header}>
        <MonthButton label="前の月" Icon={ChevronLeft} onPress={() => moveMonth(-1)} />
        <Text maxFontSizeMultiplier={1} style={styles.month}>
          {format(firstDay, "yyyy年M月")}
        </Text>
        <MonthButton label="次の月" Icon={ChevronRight} onPress={() => moveMonth(1)} />
      </View>
      <View style={styles.header}>
        {WEEKDAY_NAMES.map((name) => (
          <Text maxFontSizeMultiplier={1} key={name} style={[styles.column, styles.weekday]}>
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
              color={WEEKEND_COLORS[day.getDay()]}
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
  month: { ...TEXT_STYLES.heading, color: COLORS.text, fontFamily: FONTS.bold },
  weekday: {
    ...TEXT_STYLES.caption,
    color: COLORS.secondaryText,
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
