import { useLocalSearchParams } from "expo-router";
import RecordFallback from "../../../components/common/RecordFallback";
import SheetDetail from "../../../components/Library/SheetDetail";
import { useScan } from "../../../hooks/useScan";

export default function SheetScreen() {
  const query = useScan(useLocalSearchParams().id);
  if (!query.data) return <RecordFallback query={query} recordName="おたより" />;
  return <SheetDetail scan={query.data} />;
}
