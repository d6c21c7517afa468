import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useEventsView } from "../../contexts/EventsViewContext";
import { listPastEvents, listUpcomingEvents } from "../../database/events";
import { useDatabasePages } from "../../hooks/useDatabaseQuery";
import { useSetting } from "../../hooks/useStores";
import QueryFallback from "../common/QueryFallback";
import PackingCards from "../Packing/PackingCards";
import { ADD_BUTTON_CLEARANCE } from "./AddEventButton";
import EmptyAgenda from "./EmptyAgenda";
import EventList from "./EventList";
import EventNotices from "./EventNotices";
import EventsToolbar from "./EventsToolbar";
import MonthHeading from "./MonthHeading";

const QUERIES_BY_MODE = { upcoming: listUpcomingEvents, past: listPastEvents };

export default function Agenda() {
  const { today } = useClock();
  const { mode, registeredIds } = useEventsView();
  const filter = useSetting("eventFilter");
  const { query, loadMore } = useDatabasePages(["events", mode], QUERIES_BY_MODE[mode], {
    today,
    filter
  });
  const events = query.data;
  const firstDate = events?.[0]?.date;
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [mode, filter, registeredIds]);

  const header = (
    <View style={styles.header}>
      <EventNotices />
      {mode === "upcoming" && <PackingCards />}
      <EventsToolbar>{firstDate && <MonthHeading date={firstDate} />}</EventsToolbar>
    </View>
  );
  // An empty placeholder is the previous view's result, and says nothing about this one.
  const emptyState = firstDate || query.isPlaceholderData ? null : <EmptyAgenda />;

  return (
    <EventList
      ref={listRef}
      events={events}
      hasFirstMonthHeading={false}
      bottomPadding={ADD_BUTTON_CLEARANCE}
      onEndReached={loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={events ? emptyState : <QueryFallback query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.xs }
});
