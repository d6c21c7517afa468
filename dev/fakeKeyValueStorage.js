export function createFakeKeyValueStorage() {
  const valuesByKey = new Map();

  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    }
  };
}
