import { millisecondsInDay } from "date-fns/constants";
import { useCallback, useEffect } from "react";
import { refreshOutdatedEntries } from "../actions/calendarEntries";
import { syncReminders } from "../actions/reminders";
import { useServices } from "../contexts/ServicesContext";
import { getDateFromReminderId } from "../utils/dayReminders";
import { openPackingList } from "./navigation";
import { useForegroundListener } from "./useForegroundListener";
import { useReminderStatus } from "./useStores";

/** Corrects reminders and calendar entries in the foreground, and opens a tapped reminder's day. */
export function useReminderLifecycle() {
  const services = useServices();
  const [nextReminder] = useReminderStatus().upcomingReminders;

  useForegroundListener(
    useCallback(() => {
      syncReminders(services);
      refreshOutdatedEntries(services);
    }, [services])
  );

  // A reminder that fires while the app is open must leave the screens that announce it.
  useEffect(() => {
    if (!nextReminder) return undefined;
    // setTimeout overflows at 25 days; each sync sets a new timer.
    const delayMs = Math.min(nextReminder.fireAt - Date.now(), millisecondsInDay);
    const timer = setTimeout(() => syncReminders(services), delayMs);
    return () => clearTimeout(timer);
  }, [services, nextReminder]);

  useEffect(
    () =>
      services.notifier.subscribeToTaps((reminderId) => {
        const date = getDateFromReminderId(reminderId);
        if (date) openPackingList(date);
      }),
    [services]
  );
}
