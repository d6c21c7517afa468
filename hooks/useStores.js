import { useSyncExternalStore } from "react";
import { useServices } from "../contexts/ServicesContext";

/** Re-renders the caller only when the setting `name` changes. */
export function useSetting(name) {
  const { settings } = useServices();
  return useSyncExternalStore(settings.subscribe, () => settings.get()[name]);
}

export function useReminderStatus() {
  const { reminderStatus } = useServices();
  return useSyncExternalStore(reminderStatus.subscribe, reminderStatus.get);
}
