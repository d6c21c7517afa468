import { useEventsView } from "../contexts/EventsViewContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { useMorningReminderOffer } from "./useMorningReminderOffer";

/**
 * Returns a function that confirms a result of saveEvent, and brings the event into view on the
 * Events tab. `message` ends in ました.
 */
export function useSaveFeedback() {
  const { haptics } = useServices();
  const { revealEvents } = useEventsView();
  const showSnackbar = useShowSnackbar();
  const offerMorningReminder = useMorningReminderOffer();

  return function reportSave(message, { event, failedEntryCount }) {
    const hasCalendarFailed = event.isCalendarOutdated || failedEntryCount > 0;
    haptics.notifySuccess();
    revealEvents([event]);
    showSnackbar(hasCalendarFailed ? `${message}が、カレンダーは更新できませんでした` : message);
    offerMorningReminder([event]);
  };
}
