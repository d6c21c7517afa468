import { getDayColor } from "../dayColor";

const COLORS = { text: "black", saturday: "blue", holiday: "red" };

test.each([
  ["a weekday", "2027-05-12", "black"],
  ["a Saturday", "2027-05-15", "blue"],
  ["a Sunday", "2027-05-16", "red"],
  ["a holiday on a Saturday", "2028-01-01", "red"]
])("%s, %s, is %s", (description, date, expected) => {
  expect(getDayColor(date, COLORS)).toBe(expected);
});
