import { createStore } from "../utils/store";
import { createFakePermission, GRANTED_PERMISSION_STATE } from "./fakePermission";

const MAX_PENDING_COUNT = 64;

function toReminder(stored) {
  return { ...stored, fireAt: new Date(stored.fireAt) };
}

/** Nothing fires until `deliverDue` is called, as Android may deliver late. */
export function createFakeNotifier() {
  const store = createStore({
    ...GRANTED_PERMISSION_STATE,
    pending: [],
    delivered: [],
    isFailing: false,
    launchTapId: null
  });
  const tapListeners = new Set();

  function getPendingExcept(id) {
    return store.get().pending.filter((reminder) => reminder.id !== id);
  }

  return {
    ...createFakePermission(store),
    async schedule(id, fireAt, title, body) {
      if (store.get().isFailing) throw new Error(`injected failure scheduling ${id}`);
      if (fireAt <= new Date()) throw new Error(`fireAt ${fireAt.toISOString()} has passed`);
      const others = getPendingExcept(id);
      if (others.length >= MAX_PENDING_COUNT) {
        throw new Error(`${id} exceeds the limit of ${MAX_PENDING_COUNT} pending notifications`);
      }
      store.update({ pending: [...others, { id, fireAt: fireAt.getTime(), title, body }] });
    },
    cancel: async (id) => store.update({ pending: getPendingExcept(id) }),
    cancelAll: async () => store.update({ pending: [], delivered: [] }),
    pending: async () => store.get().pending.map(toReminder),
    async showNow(title, body) {
      const notification = { id: null, fireAt: Date.now(), title, body };
      store.update({ delivered: [...store.get().delivered, notification] });
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const { launchTapId } = store.get();
      if (launchTapId !== null) {
        store.update({ launchTapId: null });
        listener(launchTapId);
      }
      return () => tapListeners.delete(listener);
    },
    openExactAlarmSettings: null,
    areExactAlarmsOffByDefault: false,

    store,
    setFailing: (isFailing) => store.update({ isFailing }),
    getDelivered: () => store.get().delivered.map(toReminder),
    deliverDue() {
      const { pending, delivered } = store.get();
      const due = pending.filter((reminder) => reminder.fireAt <= Date.now());
      store.update({
        pending: pending.filter((reminder) => !due.includes(reminder)),
        delivered: [...delivered, ...due]
      });
    },
    /** With no subscriber, this is the tap that launches the app. */
    tap(id) {
      if (tapListeners.size === 0) store.update({ launchTapId: id });
      tapListeners.forEach((listener) => listener(id));
    }
  };
}
