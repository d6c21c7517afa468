import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useEventsView } from "../../contexts/EventsViewContext";
import { listDayMarkers, listEventsBetween } from "../../database/events";
import { useStoredQuery } from "../../hooks/useStoredQuery";
import { useSetting } from "../../hooks/useStores";
import { formatDate } from "../../utils/dates";
import { getHolidayName } from "../../utils/holidays";
import { getMonthRange } from "../../utils/monthGrid";
import AppText from "../common/AppText";
import QueryFallback from "../common/QueryFallback";
import { ADD_BUTTON_CLEARANCE } from "../Event/AddEventButton";
import EventList from "../Event/EventList";
import EventNotices from "../Event/EventNotices";
import MonthGrid from "./MonthGrid";

/** One result holds the grid and the day, so that both change in the same frame. */
async function loadMonth(database, { date, filter }) {
  const [markers, events] = await Promise.all([
    listDayMarkers(database, { ...getMonthRange(date), filter }),
    listEventsBetween(database, { startDate: date, endDate: date, filter })
  ]);
  return { date, markers, events };
}

export default function MonthView() {
  const { today } = useClock();
  const { selectedDate, selectDate } = useEventsView();
  const filter = useSetting("eventFilter");
  const query = useStoredQuery(loadMonth, { date: selectedDate, filter });
  if (!query.data) return <QueryFallback query={query} />;

  const { date, markers, events } = query.data;
  const holidayName = getHolidayName(date);

  const header = (
    <View style={styles.header}>
      <EventNotices />
      <MonthGrid selectedDate={date} markers={markers} onSelect={selectDate} />
      {holidayName && (
        <AppText size="caption" isBold isCentered color={COLORS.holiday}>
          {holidayName}
        </AppText>
      )}
    </View>
  );
  const emptyDay = (
    <AppText isCentered color={COLORS.secondaryText} style={styles.empty}>
      {`${formatDate(date, today)}の予定はありません`}
    </AppText>
  );

  return (
    <EventList
      events={events}
      hasFirstMonthHeading={false}
      // The grid takes half of the screen, and a busy day must not delay it.
      initialNumToRender={3}
      windowSize={2}
      bottomPadding={ADD_BUTTON_CLEARANCE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyDay}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.md },
  empty: { paddingVertical: SPACING.lg }
});
