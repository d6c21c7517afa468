import { hasSameDetails } from "../calendarEventDetails";

const DETAILS = {
  title: "遠足",
  notes: "",
  allDay: true,
  startDate: new Date("2027-05-11T15:00:00Z"),
  endDate: new Date("2027-05-12T14:59:59Z")
};
const NATIVE_EVENT = {
  title: "遠足",
  notes: null,
  allDay: true,
  startDate: "2027-05-11T15:00:00.000Z",
  endDate: "2027-05-12T14:59:59.000Z",
  recurrenceRule: null
};

test.each([
  ["string dates and null notes", {}, true],
  ["an end at the next midnight", { endDate: "2027-05-12T15:00:00.000Z" }, true],
  ["a second day", { endDate: "2027-05-13T14:59:59.000Z" }, false],
  ["a recurrence rule", { recurrenceRule: { frequency: "weekly" } }, false]
])("hasSameDetails of an event with %s", (_, fields, expected) => {
  expect(hasSameDetails({ ...NATIVE_EVENT, ...fields }, DETAILS)).toBe(expected);
});
