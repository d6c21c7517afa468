import { isSameMonth } from "../../utils/monthGrid";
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
  function renderEvent({ item: event, index }) {
    const previousDate = events[index - 1]?.date;
    const hasMonthHeading = previousDate
      ? !isSameMonth(previousDate, event.date)
      : hasFirstMonthHeading;
    return (
      <>
        {hasMonthHeading && <MonthHeading date={event.date} />}
        <EventRow event={event} isFirstOfDay={previousDate !== event.date} />
      </>
    );
  }

  return <ListBody data={events} renderItem={renderEvent} {...listProps} />;
}
