import { createPause, createPlanInputs, createWeeklyItem } from "../../test/routineFactories";
import { listDueWeeklyItems } from "../weeklyItems";

const weeklyItems = [
  createWeeklyItem("上履き", [1]),
  createWeeklyItem("給食袋", [1, 2, 3, 4, 5]),
  createWeeklyItem("体操服", [3]),
  createWeeklyItem("すね当て", [0])
];

function listLabels(date, overrides) {
  const inputs = createPlanInputs({ weeklyItems, ...overrides });
  return listDueWeeklyItems(inputs, null, date).map(({ label }) => label);
}

test.each([
  ["an ordinary Monday", "2027-05-10", ["上履き", "給食袋"]],
  ["an ordinary Tuesday", "2027-05-11", ["給食袋"]],
  ["a Monday holiday", "2027-10-11", []],
  ["the day after a Monday holiday", "2027-10-12", ["上履き", "給食袋"]],
  ["the first day after Golden Week", "2027-05-06", ["上履き", "給食袋", "体操服"]],
  ["a Sunday holiday", "2027-03-21", ["すね当て"]],
  ["the first school day after a Sunday holiday", "2027-03-23", ["上履き", "給食袋"]]
])("lists the items for %s", (_, date, expected) => {
  expect(listLabels(date)).toEqual(expected);
});

test("skips a holiday's items when they are not to move", () => {
  expect(listLabels("2027-10-12", { shouldMoveHolidayItems: false })).toEqual(["給食袋"]);
});

test.each(["2027-07-21", "2027-08-31"])("lists nothing on %s, an end of a pause", (date) => {
  expect(listLabels(date, { pauses: [createPause("2027-07-21", "2027-08-31")] })).toEqual([]);
});

test("ignores a sibling's pause", () => {
  const pauses = [createPause("2027-07-21", "2027-08-31", "sora")];

  expect(listLabels("2027-07-27", { pauses })).toEqual(["給食袋"]);
});

test("moves a holiday's items past a pause that follows it", () => {
  const pauses = [createPause("2027-10-12", "2027-10-13")];

  expect(listLabels("2027-10-14", { pauses })).toEqual(["上履き", "給食袋"]);
});

test("does not move the items of a holiday inside a pause", () => {
  const pauses = [createPause("2027-10-09", "2027-10-11")];

  expect(listLabels("2027-10-12", { pauses })).toEqual(["給食袋"]);
});
