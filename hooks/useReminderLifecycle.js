import { useCallback, useEffect } from "react";
import { refreshOutdatedEntries } from "../actions/calendarEntries";
import { syncReminders } from "../actions/reminders";
import { useServices } from "../contexts/ServicesContext";
import { getDateFromReminderId } from "../utils/reminderPlan";
import { openPackingList } from "./navigation";
import { useForegroundListener } from "./useForegroundListener";

/** Corrects reminders and calendar entries in the foreground, and opens a tapped reminder's day. */
export function useReminderLifecycle() {
  const services = useServices();

  useForegroundListener(
    useCallback(() => {
      syncReminders(services);
      refreshOutdatedEntries(services);
    }, [services])
  );

  useEffect(
    () =>
      services.notifier.subscribeToTaps((reminderId) => {
        const date = getDateFromReminderId(reminderId);
        if (date) openPackingList(date);
      }),
    [services]
  );
}
