import { createEvent, createReviewRow } from "../../test/factories";
import { findSavedMatch } from "../savedMatch";

const event = createEvent({ labels: ["水筒"], startTime: "09:00", endTime: "14:00" });

function findMatch(
  overrides,
  { savedEvents = [event], otherRows = [], today = "2027-05-10" } = {}
) {
  const row = createReviewRow(overrides);
  return findSavedMatch(row, { rows: [row, ...otherRows], savedEvents, today });
}

test.each([
  [{}, "duplicate"],
  [{ title: " 遠　足" }, "duplicate"],
  [{ items: ["水筒", ""], startTime: "09:00" }, "duplicate"],
  [{ items: ["帽子"] }, "changed"],
  [{ startTime: "09:30" }, "changed"],
  [{ startTime: "09:00", endTime: "13:00" }, "changed"],
  [{ date: "2027-06-11" }, "moved"],
  [{ date: "2027-05-11" }, "moved"],
  [{ date: "2027-06-12" }, undefined],
  [{ date: "2027-05-19", kind: "rainDate" }, undefined],
  [{ date: null }, undefined],
  [{ childId: "sibling" }, undefined],
  [{ title: "参観日" }, undefined]
])("a row with %j matches the saved event as %s", (overrides, expected) => {
  expect(findMatch(overrides)?.type).toBe(expected);
});

test("describes the difference from the saved event", () => {
  expect(findMatch({ items: ["水筒", "帽子", "帽子"] })).toEqual({
    type: "changed",
    event,
    addedItems: ["帽子"],
    hasTimeChange: false
  });
});

test.each([
  ["the sheet still lists the saved date", { otherRows: [createReviewRow()] }],
  ["two saved events qualify", { savedEvents: [event, createEvent({ date: "2027-05-26" })] }],
  ["the saved event is past", { today: "2027-05-13" }]
])("offers no move when %s", (_, context) => {
  expect(findMatch({ date: "2027-05-19" }, context)).toBeNull();
});
