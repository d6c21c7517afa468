const STORAGE_KEY_PREFIX = "ashitaku-preview:";

/** Keeps each store in localStorage, and returns one reader and writer for all, by store name. */
export function persistStores(storesByName) {
  const stores = Object.entries(storesByName);

  for (const [name, store] of stores) {
    const key = STORAGE_KEY_PREFIX + name;
    store.update(JSON.parse(localStorage.getItem(key) ?? "{}"));
    store.subscribe(() => localStorage.setItem(key, JSON.stringify(store.get())));
  }

  return {
    getState: () => Object.fromEntries(stores.map(([name, store]) => [name, store.get()])),
    setState(patchesByName) {
      for (const [name, patch] of Object.entries(patchesByName)) storesByName[name].update(patch);
    }
  };
}
