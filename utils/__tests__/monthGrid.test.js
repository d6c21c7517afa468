import { countVisibleEvents, getMonthRange, listMonthWeeks, shiftMonth } from "../monthGrid";

test("the range of a leap February ends on the 29th", () => {
  expect(getMonthRange("2028-02-10")).toEqual({ startDate: "2028-02-01", endDate: "2028-02-29" });
});

test.each([
  [1, "2027-02-01"],
  [-1, "2026-12-01"]
])("shifting 2027-01-31 by %i months gives %s", (monthCount, expected) => {
  expect(shiftMonth("2027-01-31", monthCount)).toBe(expected);
});

test("pads the first and last weeks with null", () => {
  const weeks = listMonthWeeks("2027-05-12");

  expect(weeks[0]).toEqual([null, null, null, null, null, null, "2027-05-01"]);
  expect(weeks[5]).toEqual(["2027-05-30", "2027-05-31", null, null, null, null, null]);
});

test("a February that starts on Sunday has four weeks", () => {
  expect(listMonthWeeks("2026-02-01")).toHaveLength(4);
});

test.each([
  [3, false, 3],
  [4, false, 2],
  [2, true, 2],
  [3, true, 1]
])("of %i events, with isHoliday %s, a cell shows %i", (eventCount, isHoliday, expected) => {
  expect(countVisibleEvents(eventCount, isHoliday)).toBe(expected);
});
