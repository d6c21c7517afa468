import { useLocalSearchParams } from "expo-router";
import RecordFallback from "../../../components/common/RecordFallback";
import SheetDetail from "../../../components/Scan/SheetDetail";
import { getScan } from "../../../database/scans";
import { useStoredRecord } from "../../../hooks/useStoredQuery";

export default function SheetScreen() {
  const query = useStoredRecord(getScan, useLocalSearchParams().id);
  if (!query.data) return <RecordFallback query={query} recordName="おたより" />;
  return <SheetDetail scan={query.data} />;
}
