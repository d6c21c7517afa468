/** An observable object for useSyncExternalStore: the snapshot changes only when a field does. */
export function createStore(initialSnapshot) {
  const listeners = new Set();
  let snapshot = initialSnapshot;

  return {
    get: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    update(patch) {
      if (Object.keys(patch).every((key) => patch[key] === snapshot[key])) return;
      snapshot = { ...snapshot, ...patch };
      listeners.forEach((listener) => listener());
    }
  };
}
