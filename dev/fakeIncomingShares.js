import { createStore } from "../utils/store";

/** Like the share sheet, it holds the latest share until the app takes it. */
export function createFakeIncomingShares() {
  const store = createStore({ inputs: [] });

  return {
    async takeInputs() {
      const { inputs } = store.get();
      if (inputs.length > 0) store.update({ inputs: [] });
      return inputs;
    },
    subscribe: (listener) =>
      store.subscribe(() => {
        if (store.get().inputs.length > 0) listener();
      }),

    store,
    shareInputs: (inputs) => store.update({ inputs })
  };
}
