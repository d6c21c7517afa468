import { deleteEvents } from "../actions/events";
import { useClock } from "../contexts/ClockContext";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { listRainDates } from "../database/rainDates";
import { formatDate } from "../utils/dates";
import { goBack } from "./navigation";
import { useCalendarExport, useExportTask } from "./useCalendarExport";
import { useDeletionDialogs } from "./useDeletionDialogs";
import { usePostponement } from "./usePostponement";
import { useSaveFeedback } from "./useSaveFeedback";
import { useTask } from "./useTask";

/** The handlers of Event Detail. `eventForm` is the result of useEventForm for `event`. */
export function useEventActions(event, eventForm) {
  const { hasEdits, getValidInput, saveForm, saveAndReset, leaveScreen } = eventForm;
  const services = useServices();
  const { today } = useClock();
  const { askQuestion } = useDialogs();
  const reportSave = useSaveFeedback();
  const askAndPostpone = usePostponement();
  const { askForExportOptions, exportOneEvent } = useCalendarExport();
  const { askAboutEntries, reportDeletion } = useDeletionDialogs();

  /** Resolves with whether `save`, a function of the form, has saved the event. */
  async function saveAndReport(save) {
    const result = await save();
    if (result) reportSave(result.isMerged ? "予定を1つにまとめました" : "保存しました", result);
    return Boolean(result);
  }

  const [saveAndClose, isSaving] = useTask(async () => {
    if (await saveAndReport(saveForm)) leaveScreen(goBack);
  }, "保存できませんでした");

  // Pending edits are saved only after the last question, so cancelling one saves nothing.
  const [exportToCalendar, isExporting] = useExportTask(async () => {
    if (hasEdits && !getValidInput()) return;
    const options = await askForExportOptions([event.id]);
    if (!options) return;
    if (hasEdits && !(await saveAndReport(saveAndReset))) return;
    await exportOneEvent(event.id, options);
  });

  const [postponeAndClose, isPostponing] = useTask(async () => {
    const edits = hasEdits ? getValidInput() : undefined;
    if (edits !== null && (await askAndPostpone(event, edits))) leaveScreen(goBack);
  }, "延期できませんでした");

  /** Resolves with the events to delete, which may include the rain dates, or with undefined. */
  async function askWhatToDelete() {
    const rainDates = await listRainDates(services.database, event);
    const rainDateText = rainDates.map(({ date }) => formatDate(date, today)).join("・");
    const answers =
      rainDates.length > 0
        ? [
            {
              label: `予備日（${rainDateText}）も削除する`,
              value: [event, ...rainDates],
              variant: "danger"
            },
            { label: "この予定だけ削除する", value: [event], variant: "danger" }
          ]
        : [{ label: "削除する", value: [event], variant: "danger" }];
    const message = `${formatDate(event.date, today)} ${event.title}`;
    return askQuestion({ title: "この予定を削除しますか？", message, answers });
  }

  const [deleteAndClose] = useTask(async () => {
    const events = await askWhatToDelete();
    if (!events) return;
    const exportedCount = events.filter(({ calendarEventId }) => calendarEventId).length;
    const shouldRemoveEntries = await askAboutEntries(exportedCount);
    if (shouldRemoveEntries === undefined) return;
    const ids = events.map(({ id }) => id);
    reportDeletion(
      "予定を削除しました",
      await deleteEvents(services, ids, { shouldRemoveEntries })
    );
    leaveScreen(goBack);
  }, "削除できませんでした");

  return {
    saveAndClose,
    isSaving,
    exportToCalendar,
    isExporting,
    postponeAndClose,
    isPostponing,
    deleteAndClose
  };
}
