import { listMissedEvents } from "../actions/reminders";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { formatTime } from "../utils/dates";
import { findEventReminder } from "../utils/reminderState";
import { DEFAULT_MORNING_TIME, useReminderTimes } from "./useReminderTimes";
import { useFailureAlert } from "./useTask";

const OFFER = {
  title: "朝の通知をオンにしますか？",
  message:
    "今日の通知の時刻を過ぎています。朝の通知をオンにすると、まだチェックしていない持ち物を当日の朝に通知します。",
  answers: [
    { label: `朝${formatTime(DEFAULT_MORNING_TIME)}に通知する`, value: "default" },
    { label: "時刻を選ぶ", variant: "outline", value: "pick" }
  ],
  dismissLabel: "今はしない"
};

/**
 * Returns a function to call with the events of a save. If one is too late for the evening reminder,
 * it offers the morning reminder, or says what that will do. It never rejects.
 */
export function useMorningReminderOffer() {
  const services = useServices();
  const { askQuestion } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const showFailure = useFailureAlert();
  const { changeMorningTime } = useReminderTimes();

  async function askToTurnOn() {
    const answer = await askQuestion(OFFER);
    if (answer === "pick") await changeMorningTime();
    if (answer === "default") {
      await services.settings.update({ morningReminderTime: DEFAULT_MORNING_TIME });
    }
    const time = services.settings.get().morningReminderTime;
    if (time) showSnackbar(`朝の通知を${formatTime(time)}にしました`);
  }

  async function reportMissedEvents(events) {
    const missedEvents = await listMissedEvents(services, events);
    if (missedEvents.length === 0) return;
    const time = services.settings.get().morningReminderTime;
    if (time === null) return askToTurnOn();

    const { upcomingReminders } = services.reminderStatus.get();
    const isInMorning = missedEvents.every(({ id }) => findEventReminder(upcomingReminders, id, 0));
    const outcome = isInMorning
      ? `明日の朝${formatTime(time)}に通知します`
      : "明日の予定の通知は届きません";
    showSnackbar(`保存しました。通知の時刻を過ぎているため、${outcome}。`);
  }

  return function offerMorningReminder(events) {
    reportMissedEvents(events).catch((error) => showFailure(error, "設定を保存できませんでした"));
  };
}
