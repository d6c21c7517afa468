import { format } from "date-fns/format";
import { BackupError } from "../actions/backup/backupError";
import { createBackup, saveBackup } from "../actions/backup/createBackup";
import { pickBackup } from "../actions/backup/pickBackup";
import { countDroppedEntries, restoreBackup } from "../actions/backup/restoreBackup";
import { useDialogs } from "../contexts/DialogContext";
import { useEventsView } from "../contexts/EventsViewContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { returnToTab } from "./navigation";
import { useDeletionDialogs } from "./useDeletionDialogs";
import { useTask } from "./useTask";

const REFUSAL_TEXTS = {
  damaged: "ファイルが壊れています。前の端末でバックアップを作り直してください。",
  foreign: "あしたくのバックアップではありません。別のファイルを選んでください。",
  newer: "新しいバージョンで作られたファイルです。アプリを更新してからお試しください。",
  oversized: "データが大きすぎます。古いおたよりを削除してから、バックアップを作り直してください。"
};

function describeBackup({ createdAt, childCount, eventCount, sheetCount }) {
  return [
    `${format(new Date(createdAt), "yyyy年M月d日 H:mm")}に作成`,
    `お子さま${childCount}人・予定${eventCount}件・おたより${sheetCount}件`,
    "",
    "この端末のデータは、すべてこの内容に置き換わります。"
  ].join("\n");
}

export function useBackup({ onRestored = () => returnToTab("/") } = {}) {
  const services = useServices();
  const { askQuestion, showAlert, showProgress } = useDialogs();
  const { askAboutEntries, reportDeletion } = useDeletionDialogs();
  const showSnackbar = useShowSnackbar();
  const { resetView } = useEventsView();

  function explainRefusal(title, error) {
    if (!(error instanceof BackupError)) throw error;
    showAlert({
      title,
      message: `${REFUSAL_TEXTS[error.code]}この端末のデータは変わっていません。`
    });
  }

  async function restoreFromFile() {
    const picked = await showProgress("ファイルを確認しています", (onProgress) =>
      pickBackup(services, { onProgress })
    );
    if (!picked) return;
    const isConfirmed = await askQuestion({
      title: "この内容で復元しますか？",
      message: describeBackup(picked.summary),
      answers: [{ label: "復元する" }]
    });
    if (!isConfirmed) return;
    const droppedCount = await countDroppedEntries(services, picked);
    const shouldRemoveEntries = await askAboutEntries(
      droppedCount,
      `バックアップにない予定が${droppedCount}件、カレンダーに書き出してあります。`
    );
    if (shouldRemoveEntries === undefined) return;

    const result = await showProgress("復元しています", (onProgress) =>
      restoreBackup(services, picked, { onProgress, shouldRemoveEntries })
    );
    resetView();
    onRestored();
    reportDeletion("バックアップから復元しました", result);
  }

  function runBackup(action) {
    return showProgress("バックアップを作っています", (onProgress) =>
      action(services, { onProgress })
    ).catch((error) => explainRefusal("バックアップを作れません", error));
  }

  const [startBackup] = useTask(() => runBackup(createBackup), "バックアップを作れませんでした");

  const [startLocalBackup] = useTask(async () => {
    if (await runBackup(saveBackup)) showSnackbar("バックアップを保存しました");
  }, "バックアップを保存できませんでした");

  const [startRestore] = useTask(
    () => restoreFromFile().catch((error) => explainRefusal("このファイルは復元できません", error)),
    "復元できませんでした",
    "この端末のデータは変わっていません。空き容量を確認して、もう一度お試しください。"
  );

  return { startBackup, startLocalBackup, startRestore };
}
