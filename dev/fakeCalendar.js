import { createStore } from "../utils/store";
import { createFakePermission, GRANTED_PERMISSION_STATE } from "./fakePermission";

const DEFAULT_CALENDARS = [
  { id: "family", title: "家族", accountName: "iCloud", color: "#E8A33D", isLocal: false },
  { id: "local", title: "カレンダー", accountName: "この端末", color: "#5B9FD0", isLocal: true }
];

export function createFakeCalendar() {
  const store = createStore({
    ...GRANTED_PERMISSION_STATE,
    calendars: DEFAULT_CALENDARS,
    entries: [],
    createdCount: 0,
    isFailing: false
  });

  function getReadableState() {
    const state = store.get();
    if (state.permission !== "granted") throw new Error(`permission is ${state.permission}`);
    return state;
  }

  function getWritableState() {
    if (store.get().isFailing) throw new Error("injected calendar write failure");
    return getReadableState();
  }

  async function updateEntry(entryId, fields) {
    const { entries } = getWritableState();
    store.update({
      entries: entries.map((saved) => (saved.id === entryId ? { ...saved, ...fields } : saved))
    });
    return entries.some((saved) => saved.id === entryId);
  }

  return {
    ...createFakePermission(store),
    listWritableCalendars: async () => getReadableState().calendars,
    getEntry: async (entryId) =>
      getReadableState().entries.find(({ id }) => id === entryId) ?? null,
    async listEntries(calendarId, year) {
      return getReadableState().entries.filter(
        (entry) => entry.calendarId === calendarId && entry.date.startsWith(String(year))
      );
    },
    async createEntry(calendarId, entry) {
      const { calendars, entries, createdCount } = getWritableState();
      if (!calendars.some((calendar) => calendar.id === calendarId)) {
        throw new Error(`calendarId ${calendarId} does not exist`);
      }
      const id = `entry-${createdCount + 1}`;
      store.update({
        entries: [...entries, { ...entry, id, calendarId }],
        createdCount: createdCount + 1
      });
      return id;
    },
    updateEntry,
    async updateEntryNotes(entryId, notes) {
      await updateEntry(entryId, { notes });
    },
    async deleteEntry(entryId) {
      store.update({ entries: getWritableState().entries.filter(({ id }) => id !== entryId) });
    },

    store,
    setFailing: (isFailing) => store.update({ isFailing }),
    getEntries: () => store.get().entries,
    /** Removing a calendar removes its entries, as on a phone. */
    setCalendars(calendars) {
      const calendarIds = calendars.map((calendar) => calendar.id);
      const entries = store.get().entries.filter((entry) => calendarIds.includes(entry.calendarId));
      store.update({ calendars, entries });
    }
  };
}
