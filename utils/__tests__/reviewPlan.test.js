import { createEvent } from "../../test/factories";
import { createMayDays, createScannedEvent, reviewCandidates } from "../../test/reviewHelpers";
import { planRegistration } from "../reviewPlan";
import { listDifferences } from "../reviewText";

function createMayEvents(days) {
  return createMayDays(days).map(({ date }) => createEvent({ id: date.slice(8), date }));
}

/** Describes each step by its day of May, as "add 17", "update 17 to 24" or "delete 17". */
function describePlan(candidates, options) {
  const { days, deletedEvents } = planRegistration(reviewCandidates(candidates, options));
  return [
    ...days.map(({ date, updateEventId }) =>
      updateEventId ? `update ${updateEventId} to ${date.slice(8)}` : `add ${date.slice(8)}`
    ),
    ...deletedEvents.map(({ id }) => `delete ${id}`)
  ];
}

test.each([
  [
    [17, 18],
    [24, 25],
    ["update 17 to 24", "update 18 to 25"]
  ],
  [[17, 18], [24], ["update 17 to 24", "delete 18"]],
  [[17], [24, 25], ["update 17 to 24", "add 25"]],
  [[17, 18], [18, 19], ["update 17 to 19"]],
  [[17, 18, 19], [17, 18], ["delete 19"]]
])("moving the days %j to %j plans %j", (savedDays, newDays, expected) => {
  const options = { savedEvents: createMayEvents(savedDays), answer: "accept" };

  expect(describePlan(createMayDays(newDays), options)).toEqual(expected);
});

test("a declined move adds the row", () => {
  const options = { savedEvents: createMayEvents([17]), answer: "decline" };

  expect(describePlan(createMayDays([24]), options)).toEqual(["add 24"]);
});

test.each([
  [[18], ["update 18 to 18"]],
  [
    [17, 18],
    ["update 17 to 17", "update 18 to 18", "add 19"]
  ]
])("a new item for a range saved on the days %j plans %j", (savedDays, expected) => {
  const options = { savedEvents: createMayEvents(savedDays), answer: "accept" };

  expect(describePlan(createMayDays([17, 18, 19], { items: ["名札"] }), options)).toEqual(expected);
});

test("checking a partly saved range adds only its other days", () => {
  const options = { savedEvents: createMayEvents([18]), edits: [{ isCheckedByParent: true }] };

  expect(describePlan(createMayDays([17, 18, 19]), options)).toEqual(["add 17", "add 19"]);
});

test("an update keeps the date that the parent corrected", () => {
  const savedEvents = [createScannedEvent({}, { id: "13", date: "2027-05-13" })];

  const steps = describePlan([{ items: ["名札"] }], { savedEvents, answer: "accept" });

  expect(steps).toEqual(["update 13 to 13"]);
});

test("rows with one title and different start times stay two events", () => {
  const candidates = [{ startTime: "10:00" }, { startTime: "14:00" }];

  expect(describePlan(candidates)).toEqual(["add 12", "add 12"]);
});

test("describes each difference of a reissue", () => {
  const savedEvents = [createScannedEvent({ items: ["お米"], note: "8時集合" })];
  const candidate = {
    ...{ date: "2027-05-19", items: ["小麦粉"], note: "9時集合" },
    ...{ startTime: "09:30", dismissalTime: "13:30" }
  };

  const [entry] = reviewCandidates([candidate], { savedEvents });

  expect(listDifferences(entry, "2027-05-10")).toEqual([
    "日付：5月12日(水) → 5月19日(水)",
    "時間：終日 → 9:30",
    "下校：なし → 13:30",
    "持ち物を追加：小麦粉",
    "持ち物を削除：お米",
    "メモ：8時集合 → 9時集合"
  ]);
});
