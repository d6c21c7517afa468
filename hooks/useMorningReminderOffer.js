import { changeReminderSettings, listMissedEvents } from "../actions/reminders";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { formatTime } from "../utils/dates";
import { describeMorningReminder } from "../utils/reminderState";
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

  /** Returns whether the parent turned the morning reminder on. */
  async function askToTurnOn() {
    const answer = await askQuestion(OFFER);
    if (answer === "pick") await changeMorningTime();
    if (answer === "default") {
      await changeReminderSettings(services, { morningReminderTime: DEFAULT_MORNING_TIME });
    }
    return services.settings.get().morningReminderTime !== null;
  }

  async function reportMissedEvents(events) {
    const missedEvents = await listMissedEvents(services, events);
    if (missedEvents.length === 0) return;
    const wasOn = services.settings.get().morningReminderTime !== null;
    if (!wasOn && !(await askToTurnOn())) return;

    const cause = wasOn ? "今日の通知の時刻を過ぎています。" : "朝の通知をオンにしました。";
    showSnackbar(cause + describeMorningReminder(services.reminderStatus.get(), missedEvents));
  }

  return function offerMorningReminder(events) {
    reportMissedEvents(events).catch((error) => showFailure(error, "設定を保存できませんでした"));
  };
}
