import { StyleSheet } from "react-native";
import { COMPACT_FONT_SCALE, RADIUS } from "../../constants/theme";
import { useChildren } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { formatDate, getDayOfMonth } from "../../utils/dates";
import { getDayColor } from "../../utils/dayColor";
import { addChildPrefix, formatEventTitle } from "../../utils/eventText";
import { getHolidayName } from "../../utils/holidays";
import { countVisibleEvents } from "../../utils/monthGrid";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

const LINE_PROPS = {
  numberOfLines: 1,
  // An ellipsis would take one of the four characters that fit.
  ellipsizeMode: "clip",
  maxFontSizeMultiplier: COMPACT_FONT_SCALE
};

/** Only the start of a title fits, which would make a rain date look like the outing itself. */
function formatCellTitle({ title, kind }) {
  return kind === "rainDate" ? "予備日" : title;
}

export default function DayCell({ date, events, isSelected, onSelect }) {
  const { colors, getChildColor } = useTheme();
  const { today } = useClock();
  const children = useChildren();
  const isToday = date === today;
  const holidayName = getHolidayName(date);
  const entries = events
    .slice(0, countVisibleEvents(events.length, Boolean(holidayName)))
    .map((event) => ({ event, child: children.find(({ id }) => id === event.childId) }));
  const hiddenEventCount = events.length - entries.length;

  const label = [
    formatDate(date, today),
    isToday && "今日",
    holidayName,
    ...entries.map(({ event, child }) => addChildPrefix(formatEventTitle(event), child)),
    hiddenEventCount > 0 && `ほか${hiddenEventCount}件`
  ];

  function renderEntry({ event, child }, lineIndex) {
    const { tint, text } = child
      ? getChildColor(child.color)
      : { tint: colors.divider, text: colors.text };
    return (
      <AppText
        key={lineIndex}
        isBold
        color={text}
        style={[styles.line, { backgroundColor: tint }]}
        {...LINE_PROPS}
      >
        {formatCellTitle(event)}
      </AppText>
    );
  }

  return (
    <Touchable
      role="radio"
      label={label.filter(Boolean).join("、")}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        isSelected
          ? { borderColor: colors.outline, backgroundColor: colors.mutedSurface }
          : { borderColor: colors.surface }
      ]}
    >
      <AppText
        size="caption"
        isCentered
        isBold={isSelected || isToday}
        color={isToday ? colors.onPrimary : getDayColor(date, colors)}
        maxFontSizeMultiplier={1.1}
        style={[styles.day, isToday && { backgroundColor: colors.primary }]}
      >
        {getDayOfMonth(date)}
      </AppText>
      {holidayName && (
        <AppText color={colors.holiday} style={[styles.line, styles.holiday]} {...LINE_PROPS}>
          {holidayName}
        </AppText>
      )}
      {entries.map(renderEntry)}
      {hiddenEventCount > 0 && (
        <AppText color={colors.secondaryText} style={styles.line} {...LINE_PROPS}>
          {`+${hiddenEventCount}`}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 74, gap: 1, paddingVertical: 1, borderWidth: 1, borderRadius: 8 },
  day: {
    minWidth: 22,
    alignSelf: "center",
    lineHeight: 22,
    overflow: "hidden",
    borderRadius: RADIUS.pill
  },
  line: { fontSize: 10, lineHeight: 15, overflow: "hidden", paddingLeft: 2, borderRadius: 4 },
  holiday: { paddingLeft: 0, letterSpacing: -0.3 }
});
