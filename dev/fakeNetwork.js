import { createStore } from "./createStore";

export function createFakeNetwork() {
  const store = createStore({ isOffline: false });

  return {
    subscribe(listener) {
      listener(store.get().isOffline);
      return store.subscribe((state) => listener(state.isOffline));
    },

    store,
    setOffline: (isOffline) => store.update({ isOffline })
  };
}
