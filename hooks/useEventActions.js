import { deleteEvent, setDeadlineSubmitted } from "../actions/events";
import { useClock } from "../contexts/ClockContext";
import { useServices } from "../contexts/ServicesContext";
import { formatDate } from "../utils/dates";
import { goBack } from "./navigation";
import { useCalendarExport, useExportTask } from "./useCalendarExport";
import { useDeletionDialogs } from "./useDeletionDialogs";
import { usePostponement } from "./usePostponement";
import { useSaveFeedback } from "./useSaveFeedback";
import { useTask } from "./useTask";

/** The handlers of Event Detail. The second argument is the result of useEventForm for `event`. */
export function useEventActions(event, { saveForm, saveEdits, leaveScreen }) {
  const services = useServices();
  const { today } = useClock();
  const reportSave = useSaveFeedback();
  const askAndPostpone = usePostponement();
  const { exportOneEvent } = useCalendarExport();
  const { confirmDeletion, reportDeletion } = useDeletionDialogs();

  const [saveAndClose, isSaving] = useTask(async () => {
    const result = await saveForm();
    if (!result) return;
    const isOutdated = result.event.isCalendarOutdated;
    reportSave(
      isOutdated ? "保存しましたが、カレンダーは更新できませんでした" : "保存しました",
      result
    );
    leaveScreen(goBack);
  }, "保存できませんでした");

  const [exportToCalendar, isExporting] = useExportTask(async () => {
    if (await saveEdits()) await exportOneEvent(event.id);
  });

  const [postponeAndClose] = useTask(async () => {
    const savedEvent = await saveEdits();
    const result = savedEvent && (await askAndPostpone(savedEvent));
    if (!result) return;
    reportSave(`${formatDate(result.event.date, today)}に延期しました`, result);
    leaveScreen(goBack);
  }, "延期できませんでした");

  const [changeSubmitted] = useTask(
    (isSubmitted) => setDeadlineSubmitted(services, event.id, isSubmitted),
    "保存できませんでした"
  );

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
    changeSubmitted,
    deleteAndClose
  };
}
