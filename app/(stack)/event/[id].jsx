import { useLocalSearchParams } from "expo-router";
import RecordFallback from "../../../components/common/RecordFallback";
import EventDetail from "../../../components/Event/EventDetail";
import { getEvent } from "../../../database/events";
import { useStoredRecord } from "../../../hooks/useStoredQuery";

export default function EventScreen() {
  const { id } = useLocalSearchParams();
  const query = useStoredRecord(getEvent, id);
  if (!query.data) return <RecordFallback query={query} recordName="予定" />;
  return <EventDetail key={id} event={query.data} />;
}
