import { createStore } from "../utils/store";

export function createFakeAppActivity() {
  const store = createStore({ isInBackground: false });
  const awakeTags = new Set();

  return {
    async preventScreenLock(tag) {
      awakeTags.add(tag);
    },
    async allowScreenLock(tag) {
      awakeTags.delete(tag);
    },
    isInBackground: () => store.get().isInBackground,
    subscribe: store.subscribe,

    canScreenLock: () => awakeTags.size === 0,
    setInBackground: (isInBackground) => store.update({ isInBackground })
  };
}
