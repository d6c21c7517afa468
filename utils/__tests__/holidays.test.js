import { getHolidayName } from "../holidays";

test.each([
  ["2027-05-05", "こどもの日"],
  ["2027-03-21", "春分の日"],
  ["2027-03-22", "振替休日"],
  ["2027-10-11", "スポーツの日"],
  ["2027-05-06", undefined]
])("the holiday on %s is %s", (date, expected) => {
  expect(getHolidayName(date)).toBe(expected);
});
