import {
  addDaysToDate,
  combineDateAndTime,
  countDaysBetween,
  formatDate,
  formatRelativeDate,
  formatTimeRange,
  toDateString
} from "../dates";

const today = "2027-12-31";

test.each([0, 23])("toDateString gives the local date at hour %i", (hour) => {
  expect(toDateString(new Date(2027, 4, 12, hour, 30))).toBe("2027-05-12");
});

test("combines a date and a time in the local zone", () => {
  expect(combineDateAndTime("2027-05-12", "09:05")).toEqual(new Date(2027, 4, 12, 9, 5));
});

// The last two cases cross the start and the end of daylight saving time in the United States.
test.each([
  ["2027-12-31", 1, "2028-01-01"],
  ["2028-03-01", -1, "2028-02-29"],
  ["2027-03-14", 1, "2027-03-15"],
  ["2027-11-07", 1, "2027-11-08"]
])("%s plus %i days is %s, and counts back the same", (date, dayCount, expected) => {
  expect(addDaysToDate(date, dayCount)).toBe(expected);
  expect(countDaysBetween(date, expected)).toBe(dayCount);
});

test.each([
  ["2027-05-12", "5月12日(水)"],
  ["2028-01-08", "2028年1月8日(土)"]
])("formats %s as %s", (date, expected) => {
  expect(formatDate(date, today)).toBe(expected);
});

test.each([
  ["2027-12-30", "12月30日(木)"],
  ["2027-12-31", "今日"],
  ["2028-01-01", "明日"],
  ["2028-01-02", "2028年1月2日(日)"]
])("formats %s relative to New Year's Eve as %s", (date, expected) => {
  expect(formatRelativeDate(date, today)).toBe(expected);
});

test.each([
  ["09:30", "14:00", "9:30〜14:00"],
  ["00:05", null, "0:05"],
  [null, null, ""]
])("formats the times %s and %s as '%s'", (startTime, endTime, expected) => {
  expect(formatTimeRange({ startTime, endTime })).toBe(expected);
});
