import { createContext, useContext, useState } from "react";
import { widenFilterToShow } from "../actions/eventFilter";
import { useClock } from "./ClockContext";
import { useServices } from "./ServicesContext";

// `mode` is "upcoming", "past" or "month".
const INITIAL_VIEW = { mode: "upcoming", selectedDate: null, registeredIds: [] };

function isUpcoming({ kind, date, isSubmitted }, today) {
  return date >= today || (kind === "deadline" && !isSubmitted);
}

const EventsViewContext = createContext(null);

/** Holds what the Events tab shows, so that other screens can bring a saved event into view. */
export function EventsViewProvider({ children }) {
  const services = useServices();
  const { today } = useClock();
  const [view, setView] = useState(INITIAL_VIEW);
  const updateView = (patch) => setView((current) => ({ ...current, ...patch }));

  function revealEvents(events) {
    if (events.length === 0) return;
    widenFilterToShow(services, events);
    const dates = events.map((event) => event.date).sort();
    const selectedDate = dates.find((date) => date >= today) ?? dates.at(-1);
    const mode = events.some((event) => isUpcoming(event, today)) ? "upcoming" : "past";
    setView((current) => ({
      ...current,
      ...(current.mode === "month" ? { selectedDate } : { mode })
    }));
  }

  const value = {
    ...view,
    selectedDate: view.selectedDate ?? today,
    selectDate: (selectedDate) => updateView({ selectedDate }),
    selectMode: (mode) => updateView({ mode, selectedDate: null }),
    updateView,
    revealEvents,
    resetView: () => setView(INITIAL_VIEW)
  };
  return <EventsViewContext value={value}>{children}</EventsViewContext>;
}

export function useEventsView() {
  return useContext(EventsViewContext);
}
