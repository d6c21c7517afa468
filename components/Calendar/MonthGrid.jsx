import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useChildren } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { WEEKDAY_NAMES } from "../../utils/dates";
import { listMonthWeeks } from "../../utils/monthGrid";
import AppText from "../common/AppText";
import Card from "../common/Card";
import DayCell from "./DayCell";
import MonthStepper from "./MonthStepper";

const NO_CHILD = { id: null, name: "未設定", color: COLORS.outline };

export default function MonthGrid({ selectedDate, markers, onSelect }) {
  const { today } = useClock();
  const owners = [...useChildren(), NO_CHILD];

  function renderCell(date, dayIndex) {
    if (!date) return <View key={dayIndex} style={styles.column} />;
    const childIds = markers.filter((marker) => marker.date === date).map(({ childId }) => childId);
    return (
      <DayCell
        key={dayIndex}
        date={date}
        today={today}
        owners={owners.filter((owner) => childIds.includes(owner.id))}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <MonthStepper />
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            size="small"
            isCentered
            color={COLORS.secondaryText}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.column}
          >
            {name}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="日付">
        {listMonthWeeks(selectedDate).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map(renderCell)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the card grows into the margins, to keep each day a full touch target.
  card: {
    alignSelf: "center",
    width: "100%",
    minWidth: WEEKDAY_NAMES.length * MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs
  },
  week: { flexDirection: "row" },
  weekdays: { marginBottom: SPACING.xs },
  column: { flex: 1 }
});
