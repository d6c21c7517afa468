import { useDialogs } from "../contexts/DialogContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";

/** The questions and the result message that every deletion shares. */
export function useDeletionDialogs() {
  const { askQuestion, showAlert } = useDialogs();
  const showSnackbar = useShowSnackbar();

  async function askAboutEntries(exportedCount, message) {
    if (exportedCount === 0) return false;
    return askQuestion({
      title: "カレンダーからも削除しますか？",
      message: message ?? `書き出し済みの予定が${exportedCount}件あります。`,
      answers: [
        { label: "カレンダーには残す", value: false },
        { label: "カレンダーからも削除する", variant: "danger" }
      ]
    });
  }

  /**
   * Resolves with { shouldDeleteEvents, shouldRemoveEntries }, or null when cancelled. With
   * `keepEventsLabel`, the parent can keep the events.
   */
  async function confirmDeletion({ title, message, keepEventsLabel, exportedCount }) {
    const answers = keepEventsLabel
      ? [
          { label: keepEventsLabel, value: false },
          { label: "予定も削除する", variant: "danger" }
        ]
      : [{ label: "削除する", variant: "danger" }];
    const shouldDeleteEvents = await askQuestion({ title, message, answers });
    if (shouldDeleteEvents === undefined) return null;
    const shouldRemoveEntries = shouldDeleteEvents && (await askAboutEntries(exportedCount));
    return shouldRemoveEntries === undefined ? null : { shouldDeleteEvents, shouldRemoveEntries };
  }

  function reportDeletion(message, { failedEntryCount }) {
    if (failedEntryCount === 0) return showSnackbar(message);
    return showAlert({
      title: message,
      message: `カレンダーの${failedEntryCount}件は削除できませんでした。次にアプリを開いたときに再試行します。`
    });
  }

  return { askAboutEntries, confirmDeletion, reportDeletion };
}
