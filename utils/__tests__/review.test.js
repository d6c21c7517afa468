import { createReviewRow } from "../../test/factories";
import { createRows } from "../../test/reviewHelpers";
import { listRowItems, listSelectedDates, toEventInput } from "../review";
import { validateEvent } from "../validation";

test("moves an end time without a start to the note, so that the row can be registered", () => {
  const [row] = createRows([{ endTime: "11:30", note: "給食なし" }]);

  expect(row.note).toBe("給食なし\n終了 11:30");
  expect(validateEvent(toEventInput(row))).toEqual({});
});

test("keeps what was read, with its page and box", () => {
  const boundingBox = { x: 0.1, y: 0.2, width: 0.3, height: 0.4 };

  const [row] = createRows([
    {
      items: ["水筒"],
      source: { pageIndex: 1, text: "遠足", boundingBox }
    }
  ]);

  expect(row.readings).toEqual([
    {
      ...{ pageIndex: 1, boundingBox, date: "2027-05-12", title: "遠足", items: ["水筒"] },
      ...{ startTime: null, endTime: null, dismissalTime: null, note: "" }
    }
  ]);
});

test("groups consecutive days into one row, past another event between them", () => {
  const rows = createRows([{ date: "2027-05-31" }, { title: "健診" }, { date: "2027-06-01" }]);

  expect(rows).toMatchObject([{ date: "2027-05-31", dayCount: 2 }, { title: "健診" }]);
});

test.each([
  { date: "2027-05-14" },
  { date: null },
  { items: ["水筒"] },
  { dismissalTime: "13:30" },
  { audience: ["年長"] },
  { confidence: 0.5 },
  { warnings: ["cancelled"] }
])("a next day with %j is a row of its own", (overrides) => {
  expect(createRows([{}, { date: "2027-05-13", ...overrides }])).toHaveLength(2);
});

test.each([
  ["all", "2027-04-01", ["04-28", "04-29", "04-30", "05-01"]],
  ["all", "2027-04-30", ["04-30", "05-01"]],
  ["all", "2027-06-01", ["04-28", "04-29", "04-30", "05-01"]],
  ["weekdays", "2027-04-01", ["04-28", "04-30"]],
  [[3, 0], "2027-04-30", ["04-28", "05-01"]]
])("the selection %j of a range gives on %s the days %j", (daySelection, today, expected) => {
  const row = createReviewRow({ date: "2027-04-28", dayCount: 4, daySelection });

  expect(listSelectedDates(row, today).map((date) => date.slice(5))).toEqual(expected);
});

test("lists the text that is still in the add field as items", () => {
  const row = createReviewRow({ items: ["名札", " "], newItemLabel: "上履き、体操服" });

  expect(listRowItems(row)).toEqual(["名札", "上履き", "体操服"]);
});
