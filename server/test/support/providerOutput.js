export const EMPTY_OUTPUT = { title: "", pages: [], entries: [] };

/** An entry as the model writes it. */
export function createOutputEntry(overrides) {
  return {
    page: 1,
    dates: ["5/12水"],
    title: "遠足",
    otherTitles: [],
    items: [],
    otherItems: [],
    note: "",
    audience: [],
    start: "",
    end: "",
    dismissal: "",
    kind: "event",
    cancelled: false,
    confidence: 0.9,
    ...overrides
  };
}
