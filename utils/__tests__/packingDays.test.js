import { listLaterPackingDates } from "../packingDays";

test.each([
  ["a Thursday", "2027-05-13", []],
  ["a Friday", "2027-05-14", ["2027-05-17"]],
  ["a Saturday", "2027-05-15", ["2027-05-17"]],
  ["a Sunday", "2027-05-16", []],
  ["the Friday before a Monday holiday", "2027-10-08", ["2027-10-11", "2027-10-12"]],
  ["the Sunday before a Monday holiday", "2027-10-10", ["2027-10-12"]]
])("lists the dates to pack for in advance on %s", (_, today, expected) => {
  expect(listLaterPackingDates(today)).toEqual(expected);
});
