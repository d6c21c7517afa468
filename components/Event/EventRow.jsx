import CalendarX from "lucide-react-native/icons/calendar-x";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { openEvent } from "../../hooks/navigation";
import { formatDate, formatTimeRange } from "../../utils/dates";
import { formatKindLabel } from "../../utils/eventKinds";
import { formatDismissal } from "../../utils/eventText";
import ChildTag from "../Child/ChildTag";
import AppText from "../common/AppText";
import Tag from "../common/Tag";
import Touchable from "../common/Touchable";
import DayLabel from "./DayLabel";
import KindTag from "./KindTag";
import SubmittedCheckbox from "./SubmittedCheckbox";

const VISIBLE_ITEM_COUNT = 3;

function describeEvent(event, child, today) {
  const itemLabels = event.items.map((item) => item.label);
  return [
    formatDate(event.date, today),
    event.title,
    child?.name,
    formatTimeRange(event),
    formatDismissal(event),
    formatKindLabel(event, today),
    itemLabels.length > 0 && `持ち物 ${itemLabels.join("・")}`,
    event.isCalendarOutdated && "カレンダー未更新"
  ]
    .filter(Boolean)
    .join("、");
}

function EventTags({ event }) {
  const { colors } = useTheme();
  const { childId, kind, dismissalTime, items, isCalendarOutdated } = event;
  const hiddenItemCount = items.length - VISIBLE_ITEM_COUNT;
  const hasTags =
    childId || kind !== "event" || dismissalTime || items.length > 0 || isCalendarOutdated;

  if (!hasTags) return null;
  return (
    <View style={styles.tags}>
      {childId && <ChildTag childId={childId} />}
      {kind !== "event" && <KindTag event={event} />}
      {dismissalTime && <Tag tone="info" label={formatDismissal(event)} />}
      {items.slice(0, VISIBLE_ITEM_COUNT).map((item) => (
        <Tag key={item.id} label={item.label} />
      ))}
      {hiddenItemCount > 0 && (
        <AppText size="small" color={colors.secondaryText}>{`+${hiddenItemCount}`}</AppText>
      )}
      {isCalendarOutdated && <Tag icon={CalendarX} tone="warning" label="カレンダー未更新" />}
    </View>
  );
}

/** The checkbox and the tags start at the left, where the floating add button cannot cover them. */
export default memo(function EventRow({ event, isFirstOfDay }) {
  const { colors, shadows } = useTheme();
  const { today } = useClock();
  const child = useChild(event.childId);

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.day}>
        {isFirstOfDay && <DayLabel date={event.date} />}
      </View>
      <View style={[styles.card, { backgroundColor: colors.surface, boxShadow: shadows.card }]}>
        {event.kind === "deadline" && <SubmittedCheckbox event={event} />}
        <Touchable
          label={describeEvent(event, child, today)}
          onPress={() => openEvent(event.id)}
          style={styles.summary}
        >
          <View style={styles.heading}>
            <AppText size="heading" isBold style={styles.title}>
              {event.title}
            </AppText>
            {event.startTime && (
              <AppText size="caption" color={colors.secondaryText}>
                {formatTimeRange(event)}
              </AppText>
            )}
          </View>
          <EventTags event={event} />
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.xs,
    marginBottom: SPACING.sm
  },
  day: { width: 50, alignItems: "center", marginLeft: -SPACING.xs, paddingTop: 6 },
  card: { flex: 1, flexDirection: "row", borderRadius: RADIUS.card },
  summary: { flex: 1, gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: SPACING.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    rowGap: SPACING.xs
  },
  tags: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
  title: { flexShrink: 1 }
});
