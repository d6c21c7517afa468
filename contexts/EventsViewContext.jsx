import { createContext, useCallback, useContext, useMemo, useState } from "react";
import { useClock } from "./ClockContext";

const INITIAL_VIEW = { mode: "list", period: "upcoming", selectedDate: null, registeredIds: [] };

const EventsViewContext = createContext(null);

/** Holds what the Events tab shows, so that other screens can bring a saved event into view. */
export function EventsViewProvider({ children }) {
  const { today } = useClock();
  const [view, setView] = useState(INITIAL_VIEW);
  const updateView = useCallback((patch) => setView((current) => ({ ...current, ...patch })), []);

  const value = useMemo(() => {
    function revealEvents(events) {
      const dates = events.map((event) => event.date).sort();
      const upcomingDate = dates.find((date) => date >= today);
      updateView({
        period: upcomingDate ? "upcoming" : "past",
        selectedDate: upcomingDate ?? dates.at(-1)
      });
    }
    return {
      ...view,
      selectedDate: view.selectedDate ?? today,
      updateView,
      revealEvents,
      resetView: () => setView(INITIAL_VIEW)
    };
  }, [view, today, updateView]);

  return <EventsViewContext value={value}>{children}</EventsViewContext>;
}

export function useEventsView() {
  return useContext(EventsViewContext);
}
