import { postponeEvent } from "../actions/events";
import { useClock } from "../contexts/ClockContext";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { findRainDateEvent } from "../database/events";
import { addDaysToDate, formatDate } from "../utils/dates";
import { usePickers } from "./usePickers";

/** Returns a function that asks for the new date and moves the event. It resolves null if cancelled. */
export function usePostponement() {
  const services = useServices();
  const { today } = useClock();
  const { askQuestion, showAlert } = useDialogs();
  const { pickDate } = usePickers();

  async function askForDate(event) {
    const pickOtherDate = () => pickDate("延期先の日付", addDaysToDate(event.date, 1));
    const rainDate = await findRainDateEvent(services.database, event);
    if (!rainDate) return pickOtherDate();

    const answer = await askQuestion({
      title: "予備日に延期しますか？",
      message:
        "持ち物・通知・カレンダーの予定も移動します。予備日に延期すると、予備日の予定はこの予定に置き換わります。",
      answers: [
        { label: `${formatDate(rainDate.date, today)}に延期する`, value: "rainDate" },
        { label: "ほかの日を選ぶ", value: "otherDate", variant: "outline" }
      ]
    });
    if (answer === "rainDate") return rainDate.date;
    return answer && pickOtherDate();
  }

  return async function askAndPostpone(event) {
    const date = await askForDate(event);
    if (!date) return null;
    if (date <= event.date) {
      await showAlert({
        title: "延期できません",
        message: `${formatDate(event.date, today)}より後の日を選んでください。前の日に変えるときは「日付」から変更できます。`
      });
      return null;
    }
    return postponeEvent(services, event.id, date);
  };
}
