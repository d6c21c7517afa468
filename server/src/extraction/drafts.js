// A draft is an entry before its dates are completed and its text is corrected and scored. Besides
// the fields of a PrintedEntry it has:
//   passage, titlePassage, itemPassages  where its date, title and items are printed
//   dateText                             the printed date, or "" when a table has aligned it
//   month, isMonthImplied                the month for a bare day; implied in a sentence
//   certainty                            a value of CERTAINTY
//   isPossibleRemark                     true when the title may be a remark about another event

/** How far the layout rule that produced a draft can be trusted; it caps the entry's confidence. */
export const CERTAINTY = { high: 0.98, medium: 0.8, low: 0.55 };

/**
 * Creates one draft for each span of a date `mention` (see findDates). `passage` is the printed
 * source, and `fields` override the defaults.
 */
export function createDrafts(mention, passage, fields) {
  return mention.spans.map((span) => ({
    month: null,
    items: [],
    startTime: null,
    endTime: null,
    note: null,
    kind: "event",
    audience: [],
    certainty: CERTAINTY.high,
    ...fields,
    ...span,
    dateText: mention.text,
    passage
  }));
}

/** Creates the draft of a table's day, whose dates come from alignDays and not from a mention. */
export function createAlignedDraft({ date, endDate = null }, passage, fields) {
  const [draft] = createDrafts({ text: "", spans: [{ date, endDate }] }, passage, fields);
  return draft;
}

function getInheritedFields(event) {
  return {
    titlePassage: event.titlePassage ?? event.passage,
    month: event.date.month ?? event.month,
    audience: event.audience,
    certainty: event.certainty
  };
}

export function createRainDateDrafts(mention, passage, event) {
  const title = `${event.title}(予備日)`;
  return createDrafts(mention, passage, { ...getInheritedFields(event), title, kind: "rainDate" });
}

export function createDeadlineDrafts(mention, passage, event) {
  const fields = { title: `${event.title}の締め切り`, kind: "deadline", items: event.items };
  return createDrafts(mention, passage, { ...getInheritedFields(event), ...fields });
}

/** Returns a copy of a draft, or of draft fields, that the app leaves unchecked by default. */
export const flagDraft = (draft) => ({ ...draft, certainty: CERTAINTY.low });

/** Joins the parts that have text. Returns null when none has. */
export const joinNoteParts = (parts) => parts.filter(Boolean).join(" ") || null;

export function addDraftItems(draft, items, passage) {
  draft.items = [...draft.items, ...items];
  draft.itemPassages = [...(draft.itemPassages ?? []), passage];
}
