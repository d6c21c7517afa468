import { deleteChild } from "../../actions/children";
import { useServices } from "../../contexts/ServicesContext";
import { countEvents } from "../../database/events";
import { useDeletionDialogs } from "../../hooks/useDeletionDialogs";
import { useTask } from "../../hooks/useTask";
import TrashButton from "../common/TrashButton";

export default function DeleteChildButton({ child: { id, name }, onDeleted }) {
  const services = useServices();
  const { confirmDeletion, reportDeletion } = useDeletionDialogs();

  const [confirmAndDelete] = useTask(async () => {
    const { eventCount, exportedCount } = await countEvents(services.database, { childId: id });
    const choice = await confirmDeletion({
      title: `「${name}」を削除しますか？`,
      message: eventCount > 0 && `${name}の予定が${eventCount}件あります。`,
      keepEventsLabel: eventCount > 0 && "予定は「未設定」にして残す",
      exportedCount
    });
    if (!choice) return;
    reportDeletion(`「${name}」を削除しました`, await deleteChild(services, id, choice));
    onDeleted();
  }, "削除できませんでした");

  return <TrashButton label="お子さまを削除" onPress={confirmAndDelete} />;
}
