import { createChild, createEvent } from "../../test/factories";
import { createMayDays, reviewCandidates } from "../../test/reviewHelpers";

const child = createChild({ grade: "age4" });

function getStatus(overrides, options) {
  const context = { childId: child.id, children: [child], ...options };
  return reviewCandidates([overrides], context)[0].status;
}

test.each([
  [{}, true],
  [{ confidence: 0.7 }, true],
  [{ confidence: 0.69 }, false],
  [{ date: null }, false],
  [{ date: "2027-05-09" }, false],
  [{ date: "2027-05-10" }, true],
  [{ warnings: ["weekdayMismatch"] }, false],
  [{ warnings: ["cancelled"] }, false],
  [{ warnings: ["addedByNewerServer"] }, false],
  [{ audience: ["年中"] }, true],
  [{ audience: ["年長"] }, false],
  [{ date: "2027-09-20", title: "敬老の日" }, false]
])("a candidate with %j starts with isChecked %s", (overrides, expected) => {
  expect(getStatus(overrides).isChecked).toBe(expected);
});

test.each([
  [{ audience: ["年長"] }, "otherAudience"],
  [{ date: "2027-05-09" }, "pastOrHoliday"],
  [{ date: "2027-09-20", title: "敬老の日" }, "pastOrHoliday"],
  [{ date: null }, null]
])("a candidate with %j is in the fold group %s", (overrides, expected) => {
  expect(getStatus(overrides).foldGroup).toBe(expected);
});

test("a range that has begun is listed, with its remaining days", () => {
  const [{ status }] = reviewCandidates(createMayDays([9, 10, 11]));

  expect(status).toMatchObject({
    foldGroup: null,
    isChecked: true,
    days: [{ date: "2027-05-10" }, { date: "2027-05-11" }]
  });
});

test("a row without a date is unchecked, whatever the parent set", () => {
  const status = getStatus({ date: null }, { edits: [{ isCheckedByParent: true }] });

  expect(status.isChecked).toBe(false);
});

test("an exact duplicate is unchecked, whatever the parent set", () => {
  const savedEvents = [createEvent({ childId: child.id })];

  const status = getStatus({}, { savedEvents, edits: [{ isCheckedByParent: true }] });

  expect(status).toMatchObject({ isChecked: false, canCheck: false, isRegistered: true });
});

test("an answer does not carry over to an offer about another event", () => {
  const savedEvents = [createEvent({ id: "other", childId: child.id })];
  const answer = { offerKey: "changed saved", value: "accept" };

  const status = getStatus({ items: ["水筒"] }, { savedEvents, edits: [{ answer }] });

  expect(status).toMatchObject({ isChecked: false, isUnanswered: true });
});
