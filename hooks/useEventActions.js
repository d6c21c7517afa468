import { deleteEvent } from "../actions/events";
import { useClock } from "../contexts/ClockContext";
import { useServices } from "../contexts/ServicesContext";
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
  const reportSave = useSaveFeedback();
  const askAndPostpone = usePostponement();
  const { askForExportOptions, exportOneEvent } = useCalendarExport();
  const { confirmDeletion, reportDeletion } = useDeletionDialogs();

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

  const [deleteAndClose] = useTask(async () => {
    const choice = await confirmDeletion({
      title: "この予定を削除しますか？",
      message: `${formatDate(event.date, today)} ${event.title}`,
      exportedCount: event.calendarEventId ? 1 : 0
    });
    if (!choice) return;
    reportDeletion("予定を削除しました", await deleteEvent(services, event.id, choice));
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
