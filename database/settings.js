import limitConcurrency from "p-limit";
import { z } from "zod";

import { logError } from "../utils/logError";
import { createStore } from "../utils/store";
import { advanceDayCountSchema, timeSchema } from "../utils/validation";

const STORAGE_KEY = "settings";

// A missing or invalid field takes its default, and the other fields keep their values.
const settingsSchema = z.object({
  reminderTime: timeSchema.catch("19:00"),
  morningReminderTime: timeSchema.nullable().catch(null),
  deadlineAdvanceDayCount: advanceDayCountSchema.catch(null),
  shouldMoveHolidayItems: z.boolean().catch(true),
  shouldExportNewEvents: z.boolean().catch(false),
  exportCalendarId: z.string().nullable().catch(null),
  eventFilter: z.string().catch("all"),
  onboarded: z.boolean().catch(false),
  readConsentVersion: z.int().catch(0)
});
const DEFAULT_SETTINGS = settingsSchema.parse({});

function parseSettings(json) {
  try {
    return settingsSchema.parse(JSON.parse(json ?? "{}"));
  } catch (error) {
    logError(error);
    return DEFAULT_SETTINGS;
  }
}

/** Loads the settings. A change is visible only once it is stored, and a failed one rejects. */
export async function loadSettings(keyValueStorage) {
  const store = createStore(parseSettings(await keyValueStorage.getItem(STORAGE_KEY)));
  const enqueue = limitConcurrency(1);

  function update(patch) {
    return enqueue(async () => {
      await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify({ ...store.get(), ...patch }));
      store.update(patch);
    });
  }

  /** Restores every default but `onboarded`, so that the parent stays on the emptied tabs. */
  function reset() {
    return update({ ...DEFAULT_SETTINGS, onboarded: store.get().onboarded });
  }

  return { get: store.get, subscribe: store.subscribe, update, reset };
}
