import { isToday } from "date-fns/isToday";
import { changeReminderSettings } from "../actions/reminders";
import { REMINDER_MINUTE_STEP } from "../constants/limits";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { formatTime, toTimeString } from "../utils/dates";
import { usePickers } from "./usePickers";

export const DEFAULT_MORNING_TIME = "07:00";

const EVENING = { settingName: "reminderTime", title: "前日の通知の時刻", dayCount: 1 };
const MORNING = { settingName: "morningReminderTime", title: "朝の通知の時刻", dayCount: 0 };

/** Each function opens the picker, stores the time and resolves with it, or with undefined. */
export function useReminderTimes() {
  const services = useServices();
  const { pickTime } = usePickers();
  const showSnackbar = useShowSnackbar();

  async function changeTime({ settingName, title, dayCount }) {
    const currentTime = services.settings.get()[settingName] ?? DEFAULT_MORNING_TIME;
    const time = await pickTime(title, currentTime, REMINDER_MINUTE_STEP);
    if (!time) return undefined;

    const { upcomingReminders } = await changeReminderSettings(services, { [settingName]: time });
    const next = upcomingReminders.find((reminder) => reminder.dayCount === dayCount);
    if (next && isToday(next.fireAt) && toTimeString(next.fireAt) > time) {
      const keptTime = formatTime(toTimeString(next.fireAt));
      showSnackbar(`今日の通知は${keptTime}に届きます。明日から${formatTime(time)}になります。`);
    }
    return time;
  }

  return {
    changeEveningTime: () => changeTime(EVENING),
    changeMorningTime: () => changeTime(MORNING)
  };
}
