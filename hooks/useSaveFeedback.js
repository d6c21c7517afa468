import { useEventsView } from "../contexts/EventsViewContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";

export const MISSED_REMINDER_TEXT = "通知の時刻を過ぎているため、明日の予定の通知は届きません。";

/** Returns a function that confirms a saved event and brings it into view on the Events tab. */
export function useSaveFeedback() {
  const { haptics } = useServices();
  const { revealEvents } = useEventsView();
  const showSnackbar = useShowSnackbar();

  return function reportSave(message, { event, hasMissedReminder }) {
    haptics.notifySuccess();
    revealEvents([event]);
    showSnackbar(hasMissedReminder ? `${message}。${MISSED_REMINDER_TEXT}` : message);
  };
}
