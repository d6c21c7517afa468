import CalendarX from "lucide-react-native/icons/calendar-x";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS, SHADOWS, SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { openEvent } from "../../hooks/navigation";
import { formatDate, formatTimeRange } from "../../utils/dates";
import { formatKindLabel } from "../../utils/eventKinds";
import ChildTag from "../Child/ChildTag";
import AppText from "../common/AppText";
import Tag from "../common/Tag";
import Touchable from "../common/Touchable";
import DayLabel from "./DayLabel";
import KindTag from "./KindTag";

const VISIBLE_ITEM_COUNT = 3;

function describeEvent(event, child, today) {
  const itemLabels = event.items.map((item) => item.label);
  return [
    formatDate(event.date, today),
    event.title,
    child?.name,
    formatTimeRange(event),
    formatKindLabel(event, today),
    itemLabels.length > 0 && `持ち物 ${itemLabels.join("・")}`,
    event.isCalendarOutdated && "カレンダー未更新"
  ]
    .filter(Boolean)
    .join("、");
}

export default memo(function EventRow({ event, isFirstOfDay }) {
  const { today } = useClock();
  const child = useChild(event.childId);
  const hiddenItemCount = event.items.length - VISIBLE_ITEM_COUNT;
  const hasTags = event.items.length > 0 || event.kind !== "event" || event.isCalendarOutdated;

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.day}>
        {isFirstOfDay && <DayLabel date={event.date} />}
      </View>
      <Touchable
        label={describeEvent(event, child, today)}
        onPress={() => openEvent(event.id)}
        style={styles.card}
      >
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText size="heading" isBold>
              {event.title}
            </AppText>
            {event.startTime && (
              <AppText size="caption" color={COLORS.secondaryText}>
                {formatTimeRange(event)}
              </AppText>
            )}
          </View>
          <ChildTag childId={event.childId} />
        </View>
        {hasTags && (
          <View style={styles.tags}>
            <KindTag event={event} />
            {event.items.slice(0, VISIBLE_ITEM_COUNT).map((item, index) => (
              <Tag key={index} label={item.label} />
            ))}
            {hiddenItemCount > 0 && (
              <AppText size="caption" color={COLORS.secondaryText}>{`+${hiddenItemCount}`}</AppText>
            )}
            {event.isCalendarOutdated && (
              <Tag icon={CalendarX} tone="warning" label="カレンダー未更新" />
            )}
          </View>
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm, marginBottom: 10 },
  day: { width: 38, alignItems: "center", paddingTop: SPACING.xs },
  card: {
    flex: 1,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card
  },
  heading: { ...SPLIT_LINE_STYLE, rowGap: SPACING.xs },
  titles: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm
  },
  tags: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 }
});
