import { useChildren } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { listEventsBetween } from "../../database/events";
import { useStoredQuery } from "../../hooks/useStoredQuery";
import { useSetting } from "../../hooks/useStores";
import { addDaysToDate } from "../../utils/dates";
import { sortEventsByChild } from "../../utils/packing";
import PackingCard from "./PackingCard";

/** Tomorrow's items, and in the morning today's as well. */
export default function PackingCards() {
  const { today, isMorning } = useClock();
  const children = useChildren();
  const filter = useSetting("eventFilter");
  const tomorrow = addDaysToDate(today, 1);
  const { data = [] } = useStoredQuery(listEventsBetween, {
    startDate: today,
    endDate: tomorrow,
    filter
  });
  const eventsToPack = data.filter((event) => event.items.length > 0 && !event.isSubmitted);

  function renderCard(title, date) {
    const events = sortEventsByChild(
      eventsToPack.filter((event) => event.date === date),
      children
    );
    return events.length > 0 && <PackingCard title={title} date={date} events={events} />;
  }

  return (
    <>
      {isMorning && renderCard("きょうの持ち物", today)}
      {renderCard("あしたの持ち物", tomorrow)}
    </>
  );
}
