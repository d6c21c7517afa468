import { prepareExport } from "../actions/calendar";
import OptionDialog from "../components/common/OptionDialog";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";

function toCalendarOption({ id, title, accountName, color, isLocal }) {
  const detail = isLocal ? "この端末のみ・家族とは共有されません" : accountName;
  return { value: id, label: title, detail, dotColor: color };
}

/** The dialogs that lead to a usable export calendar: permission and the choice of calendar. */
export function useCalendarChoice() {
  const services = useServices();
  const { showAlert, showDialog } = useDialogs();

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
    const isMissing = selectedValue !== null && !calendars.some(({ id }) => id === selectedValue);
    const exportCalendarId = await showDialog(OptionDialog, {
      title: "書き出し先のカレンダー",
      message: isMissing
        ? "前に選んだカレンダーが見つかりません。選び直してください。"
        : "家族と共有しているカレンダーを選ぶと、家族も予定を見られます。",
      options: calendars.map(toCalendarOption),
      selectedValue
    });
    if (exportCalendarId) await services.settings.update({ exportCalendarId });
    return Boolean(exportCalendarId);
  }

  /** Resolves with true when events can be exported. */
  async function ensureCalendar({ shouldAlwaysAsk = false } = {}) {
    const status = await prepareExport(services);
    if (status === "permissionDenied") {
      await explainDeniedPermission();
      return false;
    }
    return status === "needsCalendar" || shouldAlwaysAsk ? askForCalendar() : true;
  }

  return { ensureCalendar, chooseCalendar: () => ensureCalendar({ shouldAlwaysAsk: true }) };
}
