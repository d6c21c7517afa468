import { useKeyExtractor } from "../../hooks/useKeyExtractor";
import ListBody from "../common/ListBody";
import EventRow from "./EventRow";
import MonthHeading from "./MonthHeading";

const NO_EVENTS = [];

/** Lists events under their month and day. The list's header may name the first month itself. */
export default function EventList({
  events = NO_EVENTS,
  hasFirstMonthHeading = true,
  ...listProps
}) {
  const getRowKey = useKeyExtractor(events);

  function renderEvent({ item: event, index }) {
    const previousDate = events[index - 1]?.date;
    const hasMonthHeading = previousDate
      ? previousDate.slice(0, 7) !== event.date.slice(0, 7)
      : hasFirstMonthHeading;
    return (
      <>
        {hasMonthHeading && <MonthHeading date={event.date} />}
        <EventRow event={event} isFirstOfDay={previousDate !== event.date} />
      </>
    );
  }

  return (
    <ListBody data={events} keyExtractor={getRowKey} renderItem={renderEvent} {...listProps} />
  );
}
