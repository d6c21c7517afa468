import { useLocalSearchParams } from "expo-router";
import RecordFallback from "../../components/common/RecordFallback";
import PauseEditor from "../../components/Routine/PauseEditor";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { getPause } from "../../database/routine";
import { useDatabaseRecord } from "../../hooks/useDatabaseQuery";
import { addDaysToDate } from "../../utils/dates";

function SavedPauseEditor({ id }) {
  const query = useDatabaseRecord(["routine", "pause"], getPause, id);
  if (!query.data) return <RecordFallback query={query} recordName="お休みの期間" />;
  return <PauseEditor key={id} pause={query.data} />;
}

/** Edits the pause `id`, or adds one for `childId`. */
export default function PauseScreen() {
  const { id, childId } = useLocalSearchParams();
  const child = useChild(childId);
  const tomorrow = addDaysToDate(useClock().today, 1);

  if (id) return <SavedPauseEditor id={id} />;
  const pause = { childId: child?.id ?? null, name: "", startDate: tomorrow, endDate: tomorrow };
  return <PauseEditor pause={pause} />;
}
