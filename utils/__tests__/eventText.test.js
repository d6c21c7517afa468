import { formatEventTitle } from "../eventText";

test.each([
  ["遠足", "event", "遠足"],
  ["遠足", "rainDate", "遠足（予備日）"],
  ["遠足予備日", "rainDate", "遠足予備日"]
])("the title %s of kind %s is shown as %s", (title, kind, expected) => {
  expect(formatEventTitle({ title, kind })).toBe(expected);
});
