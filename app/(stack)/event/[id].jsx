import { useLocalSearchParams } from "expo-router";
import RecordFallback from "../../../components/common/RecordFallback";
import EventDetail from "../../../components/Event/EventDetail";
import { getEvent } from "../../../database/events";
import { useDatabaseRecord } from "../../../hooks/useDatabaseQuery";

export default function EventScreen() {
  const { id } = useLocalSearchParams();
  const query = useDatabaseRecord(["events", "byId"], getEvent, id);
  if (!query.data) return <RecordFallback query={query} recordName="予定" />;
  return <EventDetail key={id} event={query.data} />;
}
