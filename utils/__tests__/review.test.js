import { createCandidate, createChild, createEvent, createReviewRow } from "../../test/factories";
import { createReviewRows, getFlagReasons, isForOtherChild, toEventInput } from "../review";
import { validateEvent } from "../validation";

const child = createChild({ grade: "age4", className: "うさぎ組" });

function createRow(overrides, savedEvents = []) {
  const context = { childId: child.id, children: [child], savedEvents };
  return createReviewRows([createCandidate(overrides)], context)[0];
}

test.each([
  [{}, true],
  [{ confidence: 0.7 }, true],
  [{ confidence: 0.69 }, false],
  [{ date: null }, false],
  [{ warnings: ["weekdayMismatch"] }, false],
  [{ warnings: ["addedByNewerServer"] }, false],
  [{ audience: ["年中"] }, true],
  [{ audience: ["年長"] }, false]
])("a candidate with %j has checked %s", (overrides, expected) => {
  expect(createRow(overrides).checked).toBe(expected);
});

test.each([
  ["the same event", {}, false],
  ["the event with fewer items", { labels: [] }, false],
  ["the title on another date", { date: "2027-05-13" }, true],
  ["the event for no child", { childId: null }, true]
])("when %s is saved, checked is as expected", (_, overrides, expected) => {
  const savedEvent = createEvent({ childId: child.id, labels: ["水筒"], ...overrides });

  expect(createRow({ items: ["水筒"] }, [savedEvent]).checked).toBe(expected);
});

test("gives one reason for each cause of a flag", () => {
  const row = createReviewRow({ date: null, confidence: 0.2, warnings: ["pastDate"] });

  expect(getFlagReasons(row)).toEqual([
    "日付を読み取れませんでした。日付を選んでください",
    "すでに過ぎた日付です",
    "うまく読み取れていないかもしれません。おたよりと見比べてください"
  ]);
});

test("moves an end time without a start to the note, so that the row can be registered", () => {
  const row = createRow({ endTime: "11:30", note: "給食なし" });

  expect(row.note).toBe("給食なし\n終了 11:30");
  expect(validateEvent(toEventInput(row))).toEqual({});
});

test.each([
  ["年長", "2028-03-31", true],
  ["年長", "2028-04-06", false],
  ["ぱんだ組", "2028-04-06", false],
  ["年少", "2028-04-06", true]
])("for a child in 年中 in 2027, %s on %s has isForOtherChild %s", (label, date, expected) => {
  expect(isForOtherChild(createReviewRow({ audience: [label], date }), child)).toBe(expected);
});

test("no row is for another child when the scan has no child", () => {
  expect(isForOtherChild(createReviewRow({ audience: ["年長"] }), null)).toBe(false);
});
