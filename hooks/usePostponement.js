import { postponeEvent } from "../actions/events";
import { useClock } from "../contexts/ClockContext";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { listRainDates } from "../database/rainDates";
import { formatDate } from "../utils/dates";
import { formatEventTitle } from "../utils/eventText";
import { getEarliestPostponementDate } from "../utils/postponement";
import { parseEventInput } from "../utils/validation";
import { useEventConflicts } from "./useEventConflicts";
import { usePickers } from "./usePickers";
import { useSaveFeedback } from "./useSaveFeedback";

const MAX_OFFERED_DATE_COUNT = 3;

/**
 * Returns a function that asks for the new date, then moves the event and saves the form's `edits`
 * with it. It resolves with false, and has saved nothing, when the parent cancels.
 */
export function usePostponement() {
  const services = useServices();
  const { today } = useClock();
  const { askQuestion, showAlert } = useDialogs();
  const { pickDate } = usePickers();
  const { askForReplacedIds } = useEventConflicts();
  const reportSave = useSaveFeedback();

  async function pickOtherDate(event) {
    const earliestDate = getEarliestPostponementDate(event.date, today);
    const date = await pickDate("延期先の日付", earliestDate);
    if (!date) return null;
    if (date >= earliestDate) return { date, confirmedIds: [] };
    await showAlert({
      title: "延期できません",
      message: `${formatDate(earliestDate, today)}以降の日を選んでください。それより前の日には「日付」から変更できます。`
    });
    return null;
  }

  /** Resolves with the date, and the ids of the rain dates that choosing it confirms. */
  async function askForDestination(event) {
    const rainDates = await listRainDates(services.database, event);
    const upcomingRainDates = rainDates.filter(({ date }) => date >= today);
    if (upcomingRainDates.length === 0) return pickOtherDate(event);

    const dates = [...new Set(upcomingRainDates.map(({ date }) => date))];
    const answer = await askQuestion({
      title: "予備日に延期しますか？",
      message: `持ち物ごと移動し、「${formatEventTitle(upcomingRainDates[0])}」はこの予定に置き換わります。`,
      answers: [
        ...dates
          .slice(0, MAX_OFFERED_DATE_COUNT)
          .map((date) => ({ label: `${formatDate(date, today)}に延期する`, value: date })),
        { label: "ほかの日を選ぶ", value: "otherDate", variant: "outline" }
      ]
    });
    if (answer === "otherDate") return pickOtherDate(event);
    return answer && { date: answer, confirmedIds: rainDates.map(({ id }) => id) };
  }

  return async function askAndPostpone(event, edits) {
    const fields = edits && parseEventInput(edits);
    const destination = await askForDestination({ ...event, ...fields, date: event.date });
    if (!destination) return false;
    const { date, confirmedIds } = destination;
    const replacedIds = await askForReplacedIds(event, { ...fields, date }, confirmedIds);
    if (!replacedIds) return false;

    const result = await postponeEvent(services, event.id, date, { edits, replacedIds });
    reportSave(`${formatDate(date, today)}に延期しました`, result);
    return true;
  };
}
