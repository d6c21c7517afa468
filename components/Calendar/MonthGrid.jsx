import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { WEEKDAY_NAMES } from "../../utils/dates";
import { listMonthWeeks } from "../../utils/monthGrid";
import AppText from "../common/AppText";
import Card from "../common/Card";
import DayCell from "./DayCell";

function WeekdayNames() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.week, styles.weekdays]}>
      {WEEKDAY_NAMES.map((name) => (
        <AppText
          key={name}
          size="small"
          isCentered
          color={colors.secondaryText}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.column}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}

export default function MonthGrid({ selectedDate, events, onSelect }) {
  const { colors } = useTheme();

  function renderCell(date, dayIndex) {
    if (!date) return <View key={dayIndex} style={styles.column} />;
    return (
      <DayCell
        key={dayIndex}
        date={date}
        events={events.filter((event) => event.date === date)}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <WeekdayNames />
      <View role="radiogroup" aria-label="日付">
        {listMonthWeeks(selectedDate).map((week, weekIndex) => (
          <View
            key={weekIndex}
            style={[styles.week, styles.divided, { borderTopColor: colors.divider }]}
          >
            {week.map(renderCell)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The card grows into the margins, which keeps each day a full touch target at 320 pt.
  card: { marginHorizontal: -10, paddingHorizontal: 0, paddingVertical: SPACING.xs },
  week: { flexDirection: "row" },
  weekdays: { marginBottom: 2 },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  column: { flex: 1 }
});
