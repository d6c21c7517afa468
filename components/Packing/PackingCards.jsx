import { useClock } from "../../contexts/ClockContext";
import { hasEvents } from "../../database/events";
import { useChecklists } from "../../hooks/useChecklists";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { addDaysToDate, getWeekdayName } from "../../utils/dates";
import { isTodayChecklistCurrent, listLaterPackingDates } from "../../utils/packingDays";
import PackingCard from "./PackingCard";
import TomorrowActions from "./TomorrowActions";

/** Tomorrow's checklist, today's while it is current, and before days off the next school day's. */
export default function PackingCards() {
  const { today, hour } = useClock();
  const tomorrow = addDaysToDate(today, 1);
  const laterDates = listLaterPackingDates(today);
  const { query, checklists } = useChecklists([today, tomorrow, ...laterDates]);
  const hasAnyEvent = useDatabaseQuery(["events", "exist"], hasEvents).data;
  if (!checklists) return null;

  const [todaySections, tomorrowSections, ...laterSections] = checklists;
  // The first launch shows nothing but the invitation to scan.
  const isInUse = hasAnyEvent || query.data.hasWeeklyItems || tomorrowSections.length > 0;

  return (
    <>
      {todaySections.length > 0 && isTodayChecklistCurrent(todaySections, hour) && (
        <PackingCard title="きょうの持ち物" date={today} sections={todaySections} />
      )}
      {isInUse && (
        <PackingCard title="あしたの持ち物" date={tomorrow} sections={tomorrowSections}>
          <TomorrowActions date={tomorrow} />
        </PackingCard>
      )}
      {laterDates.map(
        (date, index) =>
          laterSections[index].length > 0 && (
            <PackingCard
              key={date}
              title={`${getWeekdayName(date)}曜日の持ち物`}
              date={date}
              sections={laterSections[index]}
            />
          )
      )}
    </>
  );
}
