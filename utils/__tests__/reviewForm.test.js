import { createCandidate, createChild, createEvent } from "../../test/factories";
import {
  createBlankReviewForm,
  createReviewForms,
  getReviewStates,
  isEveryDatePast,
  listCheckedRows,
  validateReviewForm
} from "../reviewForm";

const child = createChild({ grade: "age4" });
const savedEvent = createEvent({ id: "saved", childId: child.id, labels: ["水筒"] });
const PAST = { date: "2027-05-01", warnings: ["pastDate"] };

function createForms(...candidateOverrides) {
  const context = { childId: child.id, children: [child], savedEvents: [savedEvent] };
  return createReviewForms(candidateOverrides.map(createCandidate), context);
}

/** Returns the state and the rows to register of one candidate, after the parent's `edits`. */
function reviewCandidate(overrides, edits) {
  const forms = [{ ...createForms(overrides)[0], ...edits }];
  const states = getReviewStates(forms, { savedEvents: [savedEvent], today: "2027-05-10" });
  return { state: states[0], rows: listCheckedRows(forms, states) };
}

test.each([
  [[PAST, { date: null }], true],
  [[PAST, {}], false],
  [[{ date: null }], false]
])("isEveryDatePast for %j is %s", (candidates, expected) => {
  expect(isEveryDatePast(candidates.map(createCandidate))).toBe(expected);
});

test("leaves the cards of a wholly past sheet unchecked, without a warning on each", () => {
  expect(createForms(PAST)).toMatchObject([{ checked: false, warnings: [] }]);
});

test("marks a row for another grade", () => {
  expect(createForms({ audience: ["年長"] })[0].isForOtherChild).toBe(true);
});

test("a blank form needs a title and a date", () => {
  const messages = validateReviewForm(createBlankReviewForm("key", null));

  expect(Object.keys(messages)).toEqual(["title", "date"]);
});

test("registers the text that is still in the add field", () => {
  const { rows } = reviewCandidate({ title: "参観日", items: ["名札"] }, { newItemLabel: "傘" });

  expect(rows).toMatchObject([{ items: ["名札", "傘"] }]);
});

test("does not register a checked row without a date", () => {
  expect(reviewCandidate({ date: null }, { checked: true }).rows).toEqual([]);
});

test("unchecks a row that an edit turns into a duplicate", () => {
  const { state } = reviewCandidate({ title: "韻足" }, { title: "遠足" });

  expect(state).toMatchObject({ isChecked: false, isRegistered: true, matchType: "duplicate" });
});

test("registers a duplicate that the parent has checked", () => {
  const { rows } = reviewCandidate({}, { checked: true, confirmedEventId: "saved" });

  expect(rows).toMatchObject([{ title: "遠足", updateEventId: null }]);
});

test("describes a new date, time and item", () => {
  const { state } = reviewCandidate({ date: "2027-05-19", startTime: "09:30", items: ["帽子"] });

  expect(state.difference).toBe(
    "日付：5月12日(水) → 5月19日(水)\n時間：終日 → 9:30\n持ち物を追加：帽子"
  );
});

test.each([
  ["遠足", "saved"],
  ["参観日", null]
])("a chosen move with the title %s has updateEventId %s", (title, expected) => {
  const { rows } = reviewCandidate({ date: "2027-05-19" }, { updateEventId: "saved", title });

  expect(rows[0].updateEventId).toBe(expected);
});
