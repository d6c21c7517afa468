import { useLocalSearchParams } from "expo-router";
import RecordFallback from "../../components/common/RecordFallback";
import TextDraftForm from "../../components/Scan/TextDraftForm";
import { useScan } from "../../hooks/useScan";

function StoredTextDraft({ scanId }) {
  const query = useScan(scanId);
  if (!query.data) return <RecordFallback query={query} recordName="下書き" />;
  return <TextDraftForm draft={query.data} />;
}

export default function TextScreen() {
  const { scanId } = useLocalSearchParams();
  return scanId ? <StoredTextDraft scanId={scanId} /> : <TextDraftForm />;
}
