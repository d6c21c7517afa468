import { StyleSheet, View } from "react-native";
import { resumeDraft } from "../../actions/batch";
import { listReassignableEvents, reassignSheetEvents } from "../../actions/reassignSheetEvents";
import { setScanChild } from "../../actions/scans";
import { SPACING } from "../../constants/theme";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { listEventsByScan } from "../../database/events";
import { returnToTab } from "../../hooks/navigation";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useTask } from "../../hooks/useTask";
import Button from "../common/Button";
import Footer from "../common/Footer";
import MascotMessage from "../common/MascotMessage";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import ScreenHeader from "../common/ScreenHeader";
import EventList from "../Event/EventList";
import SheetChildChips from "../Scan/SheetChildChips";
import DeleteSheetButton from "./DeleteSheetButton";
import SheetOptions from "./SheetOptions";
import SheetSummary from "./SheetSummary";

export default function SheetDetail({ scan }) {
  const services = useServices();
  const { askQuestion } = useDialogs();
  const query = useDatabaseQuery(["events", "byScan"], listEventsByScan, scan.id);
  const isDraft = scan.status !== "done";

  /** Resolves with undefined when the parent cancels. */
  async function askAboutEvents(childId) {
    const events = await listReassignableEvents(services.database, scan, childId);
    if (events.length === 0) return false;
    return askQuestion({
      title: `予定${events.length}件も変更しますか？`,
      message: "このおたよりから登録した予定のお子さまも、まとめて変更できます。",
      answers: [
        { label: "予定も変更する" },
        { label: "おたよりだけ変更する", value: false, variant: "outline" }
      ]
    });
  }

  const [changeChild] = useTask(async (childId) => {
    if (childId === scan.childId) return;
    const shouldChangeEvents = await askAboutEvents(childId);
    if (shouldChangeEvents === undefined) return;
    if (shouldChangeEvents) await reassignSheetEvents(services, scan, childId);
    await setScanChild(services, scan.id, childId);
  }, "保存できませんでした");

  const [resumeAndClose] = useTask(async () => {
    await resumeDraft(services, scan.id);
    returnToTab("/scan");
  }, "再開できませんでした");

  const header = (
    <View style={styles.header}>
      <SheetSummary scan={scan} />
      <View style={styles.chips}>
        <SheetChildChips value={scan.childId} onChange={changeChild} />
      </View>
      {!isDraft && <SheetOptions scan={scan} />}
    </View>
  );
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
        ListHeaderComponent={header}
        ListEmptyComponent={query.data ? emptyMessage : <QueryFallback query={query} />}
      />
      {isDraft && (
        <Footer>
          <Button label="続きから再開する" onPress={resumeAndClose} />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.sm },
  // The chips scroll to the edges of the screen, past the list's padding.
  chips: { marginHorizontal: -SPACING.lg }
});
