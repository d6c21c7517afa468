import { deleteChild } from "../../actions/children";
import { useServices } from "../../contexts/ServicesContext";
import { listUnassignedDuplicates } from "../../database/duplicateEvents";
import { countEvents } from "../../database/events";
import { listWeeklyItems } from "../../database/routine";
import { useDeletionDialogs } from "../../hooks/useDeletionDialogs";
import { useTask } from "../../hooks/useTask";
import TrashButton from "../common/TrashButton";

async function buildQuestion(database, { id, name }) {
  const { eventCount, exportedCount } = await countEvents(database, { childId: id });
  const duplicates = await listUnassignedDuplicates(database, id);
  const hasWeeklyItems = (await listWeeklyItems(database)).some((item) => item.childId === id);
  const sentences = [
    eventCount > 0 && `${name}の予定が${eventCount}件あります。`,
    duplicates.length > 0 && "残す場合、「未設定」にある同じ予定とは1つにまとめます。",
    hasWeeklyItems && "いつもの持ち物は削除されます。"
  ];
  return {
    title: `「${name}」を削除しますか？`,
    message: sentences.filter(Boolean).join("") || null,
    keepEventsLabel: eventCount > 0 && "予定は「未設定」にして残す",
    exportedCount
  };
}

export default function DeleteChildButton({ child, onDeleted }) {
  const services = useServices();
  const { confirmDeletion, reportDeletion } = useDeletionDialogs();

  const [confirmAndDelete] = useTask(async () => {
    const choice = await confirmDeletion(await buildQuestion(services.database, child));
    if (!choice) return;
    reportDeletion(
      `「${child.name}」を削除しました`,
      await deleteChild(services, child.id, choice)
    );
    onDeleted();
  }, "削除できませんでした");

  return <TrashButton label="お子さまを削除" onPress={confirmAndDelete} />;
}
