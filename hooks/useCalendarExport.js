import { exportEvent, exportEvents, prepareExport } from "../actions/calendar";
import OptionDialog from "../components/common/OptionDialog";
import { useClock } from "../contexts/ClockContext";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { formatDate } from "../utils/dates";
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

function toCalendarOption({ id, title, accountName, color, isLocal }) {
  const detail = isLocal ? "この端末のみ・家族とは共有されません" : accountName;
  return { value: id, label: title, detail, dotColor: color };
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

/** The dialogs around an export: permission, choice of calendar, progress and failures. */
export function useCalendarExport() {
  const services = useServices();
  const { today } = useClock();
  const { showAlert, showDialog, showProgress } = useDialogs();
  const showSnackbar = useShowSnackbar();

  async function explainDeniedPermission() {
    const shouldOpenSettings = await showAlert({
      title: "カレンダーを使えません",
      message: "予定を書き出すには、端末の設定でカレンダーへのアクセスを許可してください。",
      answers: [{ label: "設定を開く" }]
    });
    if (shouldOpenSettings) await services.system.openSettings();
  }

  /** Resolves with true when the parent chose a calendar. */
  async function askForCalendar() {
    const calendars = await services.calendar.listWritableCalendars();
    if (calendars.length === 0) {
      await showAlert({
        title: "書き出し先がありません",
        message: "端末のカレンダーアプリでカレンダーを追加してから、もう一度お試しください。"
      });
      return false;
    }
    const selectedValue = services.settings.get().exportCalendarId;
    const hasGone = selectedValue !== null && !calendars.some(({ id }) => id === selectedValue);
    const exportCalendarId = await showDialog(OptionDialog, {
      title: "書き出し先のカレンダー",
      message: hasGone
        ? "前に選んだカレンダーが見つかりません。選び直してください。"
        : "家族と共有しているカレンダーを選ぶと、家族も予定を見られます。",
      options: calendars.map(toCalendarOption),
      selectedValue
    });
    if (exportCalendarId) await services.settings.update({ exportCalendarId });
    return Boolean(exportCalendarId);
  }

  async function ensureCalendar({ shouldAlwaysAsk = false } = {}) {
    const status = await prepareExport(services);
    if (status === "permissionDenied") {
      await explainDeniedPermission();
      return false;
    }
    return status === "needsCalendar" || shouldAlwaysAsk ? askForCalendar() : true;
  }

  async function exportOneEvent(eventId) {
    if (!(await ensureCalendar())) return;
    const status = await exportEvent(services, eventId);
    if (status !== "exported") throw new Error(`exportEvent returned status ${status}`);
    services.haptics.notifySuccess();
    showSnackbar("カレンダーに書き出しました");
  }

  // React Compiler does not support a recursive function declaration here.
  /** Resolves with true when every event was exported. */
  const exportManyEvents = async (eventIds) => {
    if (!(await ensureCalendar())) return false;
    const { exportedCount, failedEvents } = await showProgress("書き出しています", (onProgress) =>
      exportEvents(services, eventIds, {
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

  return {
    chooseCalendar: () => ensureCalendar({ shouldAlwaysAsk: true }),
    exportOneEvent,
    exportManyEvents
  };
}
