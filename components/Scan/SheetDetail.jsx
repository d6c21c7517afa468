import { useScanSession } from "../../contexts/ScanSessionContext";
import { listEventsByScan } from "../../database/events";
import { returnToTab } from "../../hooks/navigation";
import { useStoredQuery } from "../../hooks/useStoredQuery";
import Button from "../common/Button";
import Footer from "../common/Footer";
import MascotMessage from "../common/MascotMessage";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import ScreenHeader from "../common/ScreenHeader";
import EventList from "../Event/EventList";
import DeleteSheetButton from "./DeleteSheetButton";
import SheetSummary from "./SheetSummary";

export default function SheetDetail({ scan }) {
  const { selectDraft } = useScanSession();
  const query = useStoredQuery(listEventsByScan, scan.id);
  const isDraft = scan.status !== "done";

  function resumeDraft() {
    selectDraft(scan.id);
    returnToTab("/scan");
  }

  const emptyMessage = (
    <MascotMessage
      isCompact
      expression={isDraft ? "reading" : "sleeping"}
      title={isDraft ? "まだ登録していない下書きです" : "このおたよりの予定はありません"}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="おたより" trailing={<DeleteSheetButton scanId={scan.id} />} />
      <EventList
        events={query.data}
        ListHeaderComponent={<SheetSummary scan={scan} />}
        ListEmptyComponent={query.data ? emptyMessage : <QueryFallback query={query} />}
      />
      {isDraft && (
        <Footer>
          <Button label="続きから再開する" onPress={resumeDraft} />
        </Footer>
      )}
    </Screen>
  );
}
