import { COLORS } from "../../constants/colors";
import { getDayColor, getHolidayName } from "../holidays";

test.each([
  ["2027-05-05", "こどもの日"],
  ["2027-03-21", "春分の日"],
  ["2027-03-22", "振替休日"],
  ["2027-10-11", "スポーツの日"],
  ["2027-05-06", undefined]
])("the holiday on %s is %s", (date, expected) => {
  expect(getHolidayName(date)).toBe(expected);
});

test.each([
  ["a weekday", "2027-05-12", COLORS.text],
  ["a Saturday", "2027-05-15", COLORS.saturday],
  ["a Sunday", "2027-05-16", COLORS.holiday],
  ["a holiday on a Saturday", "2028-01-01", COLORS.holiday]
])("colours %s", (_, date, expected) => {
  expect(getDayColor(date)).toBe(expected);
});
