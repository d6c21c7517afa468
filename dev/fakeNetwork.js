import { createStore } from "../utils/store";

export function createFakeNetwork() {
  const store = createStore({ isOffline: false });

  return {
    subscribe(listener) {
      listener(store.get().isOffline);
      return store.subscribe(() => listener(store.get().isOffline));
    },

    store,
    setOffline: (isOffline) => store.update({ isOffline })
  };
}
