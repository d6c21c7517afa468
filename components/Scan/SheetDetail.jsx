import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";
import { deleteScan } from "../../actions/scans";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useScanSession } from "../../contexts/ScanSessionContext";
import { useServices } from "../../contexts/ServicesContext";
import { countEvents, listEventsByScan } from "../../database/events";
import { goBack, openPhoto, returnToTab } from "../../hooks/navigation";
import { useDeletionDialogs } from "../../hooks/useDeletionDialogs";
import { useStoredQuery } from "../../hooks/useStoredQuery";
import { useTask } from "../../hooks/useTask";
import { describeScan } from "../../utils/scanText";
import ChildTag from "../Child/ChildTag";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Footer from "../common/Footer";
import IconButton from "../common/IconButton";
import MascotMessage from "../common/MascotMessage";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import ScreenHeader from "../common/ScreenHeader";
import Touchable from "../common/Touchable";
import EventList from "../Event/EventList";
import PageThumbnail from "./PageThumbnail";

export default function SheetDetail({ scan }) {
  const services = useServices();
  const { today } = useClock();
  const { selectDraft } = useScanSession();
  const { confirmDeletion, reportDeletion } = useDeletionDialogs();
  const query = useStoredQuery(listEventsByScan, scan.id);
  const { title, detail } = describeScan(scan, today);
  const isDraft = scan.status !== "done";

  const [deleteAndClose] = useTask(async () => {
    const { eventCount, exportedCount } = await countEvents(services.database, { scanId: scan.id });
    const choice = await confirmDeletion({
      title: "このおたよりを削除しますか？",
      message:
        eventCount > 0
          ? `このおたよりから登録した予定が${eventCount}件あります。`
          : "写真は元に戻せません。",
      keepEventsLabel: eventCount > 0 && "写真だけ削除する",
      exportedCount
    });
    if (!choice) return;
    reportDeletion("おたよりを削除しました", await deleteScan(services, scan.id, choice));
    goBack();
  }, "削除できませんでした");

  function resumeDraft() {
    selectDraft(scan.id);
    returnToTab("/scan");
  }

  const header = (
    <Card isPadded style={styles.summary}>
      <View style={styles.titles}>
        <View style={styles.texts}>
          <AppText size="heading" isBold>
            {title}
          </AppText>
          <AppText size="caption" color={COLORS.secondaryText}>
            {detail}
          </AppText>
        </View>
        <ChildTag childId={scan.childId} />
      </View>
      <View style={styles.pages}>
        {scan.pagePaths.map((path, index) => (
          <Touchable
            key={path}
            label={`${index + 1}ページ目を見る`}
            onPress={() => openPhoto(scan.id, index)}
          >
            <PageThumbnail path={path} width={74} />
          </Touchable>
        ))}
      </View>
    </Card>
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
      <ScreenHeader
        title="おたより"
        trailing={
          <IconButton
            icon={Trash}
            label="おたよりを削除"
            color={COLORS.primary}
            onPress={deleteAndClose}
          />
        }
      />
      <EventList
        events={query.data}
        ListHeaderComponent={header}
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

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.sm },
  titles: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm
  },
  texts: { flexShrink: 1 },
  pages: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm }
});
