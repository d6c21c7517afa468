import { StyleSheet, View } from "react-native";
import { resumeDraft } from "../../actions/batch";
import { setScanChild } from "../../actions/scans";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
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
  const showSnackbar = useShowSnackbar();
  const query = useDatabaseQuery(["events", "byScan"], listEventsByScan, scan.id);
  const isDraft = scan.status !== "done";

  const [changeChild] = useTask(async (childId) => {
    if (childId === scan.childId) return;
    await setScanChild(services, scan.id, childId);
    if (scan.eventCount > 0) showSnackbar("変更しました。登録済みの予定はそのままです");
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
