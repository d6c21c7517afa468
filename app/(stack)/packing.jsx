import { useLocalSearchParams } from "expo-router";
import PackingList from "../../components/Packing/PackingList";
import { useClock } from "../../contexts/ClockContext";
import { eventFields } from "../../utils/validation";

export default function PackingScreen() {
  const { date } = useLocalSearchParams();
  const { today } = useClock();
  return <PackingList date={eventFields.date.catch(today).parse(date)} />;
}
