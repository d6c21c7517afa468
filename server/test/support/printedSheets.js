export function createPrintedDate(month, day, overrides) {
  return { year: null, eraYear: null, month, day, weekday: null, ...overrides };
}

export function createEntry(overrides) {
  return {
    date: createPrintedDate(5, 12),
    endDate: null,
    title: "遠足",
    items: [],
    startTime: null,
    endTime: null,
    note: null,
    kind: "event",
    audience: [],
    confidence: 0.9,
    source: { pageIndex: 0, text: "5月12日 遠足", boundingBox: null },
    ...overrides
  };
}

export function createSheet(entries, pages = [{}]) {
  return {
    pages: pages.map((page) => ({ issueDate: null, annualPlanSchoolYear: null, ...page })),
    entries
  };
}
