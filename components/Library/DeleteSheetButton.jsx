import { deleteScan } from "../../actions/scans";
import { useServices } from "../../contexts/ServicesContext";
import { countEvents } from "../../database/events";
import { goBack } from "../../hooks/navigation";
import { useDeletionDialogs } from "../../hooks/useDeletionDialogs";
import { useTask } from "../../hooks/useTask";
import TrashButton from "../common/TrashButton";

export default function DeleteSheetButton({ scanId }) {
  const services = useServices();
  const { confirmDeletion, reportDeletion } = useDeletionDialogs();

  const [deleteAndClose] = useTask(async () => {
    const scope = { originScanId: scanId };
    const { eventCount, exportedCount } = await countEvents(services.database, scope);
    const choice = await confirmDeletion({
      title: "このおたよりを削除しますか？",
      message:
        eventCount > 0
          ? `このおたよりから追加した予定が${eventCount}件あります。`
          : "削除すると元に戻せません。",
      keepEventsLabel: eventCount > 0 && "おたよりだけ削除する",
      exportedCount
    });
    if (!choice) return;
    reportDeletion("おたよりを削除しました", await deleteScan(services, scanId, choice));
    goBack();
  }, "削除できませんでした");

  return <TrashButton label="おたよりを削除" onPress={deleteAndClose} />;
}
