import { parseReadResponse } from "../services/parseReadResponse";
import { ReadError } from "../utils/readError";
import { createStore } from "../utils/store";

const DEFAULT_CANDIDATES = [
  {
    date: "2027-05-12",
    title: "遠足",
    items: ["水筒", "お弁当", "レジャーシート"],
    confidence: 0.92
  }
];

function waitForAbort(signal) {
  return new Promise((resolve) => signal?.addEventListener("abort", resolve));
}

/**
 * Modes: "fixed" returns the candidates, "garbage" parses a malformed body, "pending" waits until
 * it is cancelled, and a ReadError code ("timeout", "refused", ...) rejects with that code.
 * Candidates need only `date`, `title`, `items` and `confidence`. `sheet` holds the response's
 * other fields.
 */
export function createFakeReader(candidates = DEFAULT_CANDIDATES) {
  const store = createStore({ mode: "fixed", candidates, sheet: {} });

  return {
    async read(source, scanDate, { signal } = {}) {
      const state = store.get();
      const sentPageCount = source.pagePaths?.length ?? 1;
      if (state.mode === "pending" && !signal?.aborted) await waitForAbort(signal);
      if (signal?.aborted) throw new ReadError("cancelled");
      if (state.mode === "garbage") return parseReadResponse("{", sentPageCount);
      if (state.mode !== "fixed") throw new ReadError(state.mode);
      const body = { ...state.sheet, candidates: state.candidates };
      return parseReadResponse(JSON.stringify(body), sentPageCount);
    },

    store,
    setMode: (mode) => store.update({ mode }),
    setCandidates: (nextCandidates, sheet = {}) =>
      store.update({ mode: "fixed", candidates: nextCandidates, sheet })
  };
}
