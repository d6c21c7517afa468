import { createContext, useContext, useState } from "react";
import { OVERDUE_DEADLINE_DAY_COUNT } from "../constants/limits";
import { countDaysBetween } from "../utils/dates";
import { useClock } from "./ClockContext";

const INITIAL_VIEW = { mode: "list", period: "upcoming", selectedDate: null, registeredIds: [] };

function isUpcoming({ kind, date }, today) {
  const overdueDayCount = kind === "deadline" ? OVERDUE_DEADLINE_DAY_COUNT : 0;
  return countDaysBetween(date, today) <= overdueDayCount;
}

const EventsViewContext = createContext(null);

/** Holds what the Events tab shows, so that other screens can bring a saved event into view. */
export function EventsViewProvider({ children }) {
  const { today } = useClock();
  const [view, setView] = useState(INITIAL_VIEW);
  const updateView = (patch) => setView((current) => ({ ...current, ...patch }));

  function revealEvents(events) {
    const dates = events.map((event) => event.date).sort();
    const upcomingDate = dates.find((date) => date >= today);
    updateView({
      period: events.some((event) => isUpcoming(event, today)) ? "upcoming" : "past",
      selectedDate: upcomingDate ?? dates.at(-1)
    });
  }

  const value = {
    ...view,
    selectedDate: view.selectedDate ?? today,
    selectDate: (selectedDate) => updateView({ selectedDate }),
    updateView,
    revealEvents,
    resetView: () => setView(INITIAL_VIEW)
  };
  return <EventsViewContext value={value}>{children}</EventsViewContext>;
}

export function useEventsView() {
  return useContext(EventsViewContext);
}
