import { createChild } from "../../test/factories";
import { formatGradeAndClass, listPromotions } from "../grades";

test.each([
  ["age4", "2028-03-31", []],
  ["age4", "2028-04-01", ["age5"]],
  ["age4", "2029-04-01", ["elementary1"]],
  ["age4", "2026-04-01", []],
  ["elementary6", "2028-04-01", ["juniorHigh1"]],
  ["juniorHigh3", "2028-04-01", []],
  [null, "2028-04-01", []]
])("a child in %s in 2027 is on %s offered %j", (grade, today, expected) => {
  const promotions = listPromotions([createChild({ grade })], today);

  expect(promotions.map((promotion) => promotion.nextGrade)).toEqual(expected);
});

test.each([
  [{ classSchoolYear: 2027 }, true],
  [{ classSchoolYear: 2028, grade: "age4" }, false],
  [{ classSchoolYear: null, grade: "age4" }, true],
  [{ classSchoolYear: null, createdAt: "2027-06-01T00:00:00Z" }, true]
])("in April 2028 the class of %j is outdated: %s", (overrides, expected) => {
  const child = createChild({ className: "うさぎ組", ...overrides });

  expect(listPromotions([child], "2028-04-10")).toMatchObject([{ isClassOutdated: expected }]);
});

test.each([
  ["age4", "うさぎ組", "年中 うさぎ組"],
  [null, "うさぎ組", "うさぎ組"],
  [null, null, ""]
])("formats %s and %s as '%s'", (grade, className, expected) => {
  expect(formatGradeAndClass({ grade, className })).toBe(expected);
});
