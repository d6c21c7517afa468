import { exportEvent, exportEvents } from "../actions/calendar";
import { useClock } from "../contexts/ClockContext";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { listLinkedCalendarIds } from "../database/calendarLinks";
import { formatDate } from "../utils/dates";
import { useCalendarChoice } from "./useCalendarChoice";
import { useTask } from "./useTask";

const MAX_LISTED_FAILURE_COUNT = 10;

/** useTask, with the failure message of an export. */
export function useExportTask(task) {
  return useTask(
    task,
    "書き出せませんでした",
    "書き出し先のカレンダーを確認して、もう一度お試しください。"
  );
}

function describeFailures(exportedCount, failedEvents, today) {
  const unlistedCount = failedEvents.length - MAX_LISTED_FAILURE_COUNT;
  return [
    exportedCount > 0
      ? `${exportedCount}件は書き出し済みです。残りは次の予定です。`
      : "書き出し先のカレンダーを確認して、再試行してください。",
    ...failedEvents
      .slice(0, MAX_LISTED_FAILURE_COUNT)
      .map(({ date, title }) => `${formatDate(date, today)} ${title}`),
    ...(unlistedCount > 0 ? [`ほか${unlistedCount}件`] : [])
  ].join("\n");
}

/** The dialogs around an export: its calendar, entries in another one, progress and failures. */
export function useCalendarExport() {
  const services = useServices();
  const { today } = useClock();
  const { askQuestion, showAlert, showProgress } = useDialogs();
  const { ensureCalendar } = useCalendarChoice();
  const showSnackbar = useShowSnackbar();

  /** Resolves with whether to move entries out of an earlier export calendar, or undefined. */
  async function askAboutMoving(eventIds) {
    const calendars = await services.calendar.listWritableCalendars();
    const { exportCalendarId } = services.settings.get();
    const otherCalendars = calendars.filter(({ id }) => id !== exportCalendarId);
    const sourceCalendars = (await listLinkedCalendarIds(services.database, eventIds)).flatMap(
      (calendarId) => otherCalendars.filter(({ id }) => id === calendarId)
    );
    if (sourceCalendars.length === 0) return false;

    const sourceNames = [...new Set(sourceCalendars)].map(({ title }) => `「${title}」`).join("");
    const targetName = `「${calendars.find(({ id }) => id === exportCalendarId).title}」`;
    return askQuestion({
      title: `${targetName}へ移しますか？`,
      message: `${sourceCalendars.length}件は${sourceNames}に書き出し済みです。移すと${sourceNames}からは削除され、共有している家族にも表示されなくなります。`,
      answers: [
        { label: "元のカレンダーに残す", value: false },
        { label: "新しいカレンダーへ移す", variant: "danger" }
      ]
    });
  }

  /** Resolves with the options for exporting `eventIds`, or null when the parent cancels. */
  async function askForExportOptions(eventIds) {
    if (!(await ensureCalendar())) return null;
    const shouldMove = await askAboutMoving(eventIds);
    return shouldMove === undefined ? null : { shouldMove };
  }

  async function exportOneEvent(eventId, options) {
    const status = await exportEvent(services, eventId, options);
    if (status !== "exported") throw new Error(`exportEvent returned status ${status}`);
    services.haptics.notifySuccess();
    showSnackbar("カレンダーに書き出しました");
  }

  // React Compiler does not support a recursive function declaration here.
  /** Resolves with true when every event was exported. */
  const exportManyEvents = async (eventIds) => {
    const options = await askForExportOptions(eventIds);
    if (!options) return false;
    const { exportedCount, failedEvents } = await showProgress("書き出しています", (onProgress) =>
      exportEvents(services, eventIds, {
        ...options,
        onProgress: (doneCount) => onProgress(doneCount, eventIds.length)
      })
    );
    if (failedEvents.length === 0) {
      showSnackbar(`${exportedCount}件をカレンダーに書き出しました`);
      return true;
    }
    const shouldRetry = await showAlert({
      title: `${failedEvents.length}件を書き出せませんでした`,
      message: describeFailures(exportedCount, failedEvents, today),
      answers: [{ label: "再試行" }]
    });
    return shouldRetry ? exportManyEvents(failedEvents.map(({ id }) => id)) : false;
  };

  return { askForExportOptions, exportOneEvent, exportManyEvents };
}
