import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useEventsView } from "../../contexts/EventsViewContext";
import { hasEvents, listPastEvents, listUpcomingEvents } from "../../database/events";
import { useSetting } from "../../hooks/useStores";
import { usePagedQuery, useStoredQuery } from "../../hooks/useStoredQuery";
import QueryFallback from "../common/QueryFallback";
import SegmentedControl from "../common/SegmentedControl";
import PackingCards from "../Packing/PackingCards";
import { ADD_BUTTON_CLEARANCE } from "./AddEventButton";
import EmptyAgenda from "./EmptyAgenda";
import EventList from "./EventList";
import EventNotices from "./EventNotices";
import MonthHeading from "./MonthHeading";

const PERIOD_OPTIONS = [
  { value: "upcoming", label: "これから" },
  { value: "past", label: "過去" }
];

function listEventsInPeriod(database, { period, ...params }) {
  return period === "past"
    ? listPastEvents(database, params)
    : listUpcomingEvents(database, params);
}

export default function Agenda() {
  const { today } = useClock();
  const { period, registeredIds, updateView } = useEventsView();
  const filter = useSetting("eventFilter");
  const { query, loadMore } = usePagedQuery(listEventsInPeriod, { period, today, filter });
  const hasAnyEvent = useStoredQuery(hasEvents).data;
  const events = query.data;
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter, registeredIds]);

  const header = (
    <View style={styles.header}>
      <EventNotices />
      <PackingCards />
      {hasAnyEvent && (
        <View style={styles.toolbar}>
          <View>{events?.length > 0 && <MonthHeading date={events[0].date} />}</View>
          <SegmentedControl
            label="表示する期間"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={(value) => updateView({ period: value })}
          />
        </View>
      )}
    </View>
  );
  const isLoaded = events && hasAnyEvent !== undefined;
  const emptyState = isLoaded ? (
    <EmptyAgenda period={period} hasAnyEvent={hasAnyEvent} />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <EventList
      ref={listRef}
      events={events}
      hasFirstMonthHeading={false}
      bottomPadding={ADD_BUTTON_CLEARANCE}
      onEndReached={loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={events?.length > 0 ? null : emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.xs },
  toolbar: SPLIT_LINE_STYLE
});
