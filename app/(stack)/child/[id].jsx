import { useLocalSearchParams } from "expo-router";
import ChildEditor from "../../../components/Child/ChildEditor";
import RecordFallback from "../../../components/common/RecordFallback";
import { getChild } from "../../../database/children";
import { goBack } from "../../../hooks/navigation";
import { useDatabaseRecord } from "../../../hooks/useDatabaseQuery";

export default function ChildScreen() {
  const { id } = useLocalSearchParams();
  const query = useDatabaseRecord(["children", "byId"], getChild, id);
  if (!query.data) return <RecordFallback query={query} recordName="お子さま" />;
  return <ChildEditor key={id} child={query.data} onDone={goBack} />;
}
