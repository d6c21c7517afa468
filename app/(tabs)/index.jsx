import MonthView from "../../components/Calendar/MonthView";
import Screen from "../../components/common/Screen";
import AddEventButton from "../../components/Event/AddEventButton";
import Agenda from "../../components/Event/Agenda";
import EventFilter from "../../components/Event/EventFilter";
import EventsHeader from "../../components/Event/EventsHeader";
import { useEventsView } from "../../contexts/EventsViewContext";

export default function EventsScreen() {
  const { mode } = useEventsView();
  return (
    <Screen hasTopInset={false}>
      <EventsHeader />
      <EventFilter />
      {mode === "month" ? <MonthView /> : <Agenda />}
      <AddEventButton />
    </Screen>
  );
}
