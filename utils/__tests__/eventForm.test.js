import { createEvent } from "../../test/factories";
import {
  createBlankEventForm,
  createEventForm,
  getFormInput,
  listDateShortcuts,
  listItemSuggestions,
  moveItem
} from "../eventForm";
import { validateEvent } from "../validation";

test("a blank form lacks only its title", () => {
  const form = createBlankEventForm({ date: "2027-05-12", childId: null });

  expect(validateEvent(getFormInput(form))).toEqual({ title: "タイトルを入力してください" });
});

test("the input keeps item ids and the add field's text, and drops blank items", () => {
  const items = [
    { id: "bottle", label: "水筒" },
    { id: "emptied", label: "　" }
  ];
  const form = { ...createEventForm(createEvent({ items })), newItemLabel: "帽子" };

  expect(getFormInput(form).items).toEqual([{ id: "bottle", label: "水筒" }, { label: "帽子" }]);
});

test.each([
  [1, -1, ["b", "a", "c"]],
  [1, 1, ["a", "c", "b"]],
  [2, 1, ["a", "b", "c"]]
])("moving item %i by %i gives %j", (index, offset, expected) => {
  expect(moveItem(["a", "b", "c"], index, offset)).toEqual(expected);
});

test.each([
  ["", ["帽子", "エプロン"]],
  ["えぷ", ["エプロン"]]
])("with %j in the add field, the suggestions are %j", (newItemLabel, expected) => {
  const form = { items: [{ label: "水筒" }], newItemLabel };

  expect(listItemSuggestions(form, ["水筒", "帽子", "エプロン"])).toEqual(expected);
});

test.each([
  ["2027-05-10", ["2027-05-10", "2027-05-11", "2027-05-17"]],
  ["2027-05-15", ["2027-05-15", "2027-05-16", "2027-05-17"]],
  ["2027-05-16", ["2027-05-16", "2027-05-17"]]
])("on %s, the date shortcuts are %j", (today, expected) => {
  expect(listDateShortcuts(today).map(({ date }) => date)).toEqual(expected);
});
