import { createEvent, createReviewRow } from "../../test/factories";
import { createReading, createScannedEvent } from "../../test/reviewHelpers";
import { getReissueChanges } from "../reissue";

/** Returns the changes that a sheet read as `readFields` makes, after the parent's `edits`. */
function reissueEvent(event, readFields, edits) {
  const day = createReviewRow({ ...readFields, reading: createReading(readFields), ...edits });
  const changes = getReissueChanges(event, day);
  return { ...changes, labels: changes.items.map((item) => item.label) };
}

test.each([
  [["水筒", "お弁当"], ["水筒", "お弁当"], ["水筒"], ["水筒"]],
  [["お米"], ["お米"], ["小麦粉"], ["小麦粉"]],
  [["お米"], ["お米", "酔い止め"], ["小麦粉"], ["酔い止め", "小麦粉"]],
  [["帽チ"], ["帽子"], ["帽チ", "水筒"], ["帽子", "水筒"]],
  [["水筒"], ["水筒"], [], ["水筒"]],
  [["水筒"], ["水筒"], ["水 筒"], ["水筒"]]
])("items read as %j, saved as %j and reissued as %j become %j", (read, saved, items, expected) => {
  const event = createScannedEvent({ items: read }, { labels: saved });

  expect(reissueEvent(event, { items }).labels).toEqual(expected);
});

test("another spelling of an item changes nothing", () => {
  const event = createScannedEvent({ items: ["お弁当", "水筒"] });

  expect(reissueEvent(event, { items: ["おべんとう", "すいとう"] }).items).toEqual(event.items);
});

test("a move drops the sheet's remark on the rain date, and keeps the rest of the note", () => {
  const note = "駅に集合。雨天の場合は14日(金)に行います。";
  const event = createScannedEvent({ note }, { note: `${note}\n父が送る` });

  expect(reissueEvent(event, { date: "2027-05-19" }).note).toBe("駅に集合。\n父が送る");
});

test("adds an item that the parent once removed and now adds to the row", () => {
  const event = createScannedEvent({ items: ["水筒", "帽子"] }, { labels: ["水筒"] });

  const changes = reissueEvent(event, { items: ["水筒"] }, { items: ["水筒", "帽子"] });

  expect(changes.labels).toEqual(["水筒", "帽子"]);
});

test.each([
  ["was scanned and never edited", { scanId: "scan" }, ["小麦粉"]],
  ["was edited", { scanId: "scan", updatedAt: "2027-05-01T00:00:00.000Z" }, ["お米", "小麦粉"]],
  ["was typed", {}, ["お米", "小麦粉"]]
])("an event without a reading that %s gets the expected items", (_, overrides, expected) => {
  const event = createEvent({ labels: ["お米"], ...overrides });

  expect(reissueEvent(event, { items: ["小麦粉"] }).labels).toEqual(expected);
});

test.each([
  [{ startTime: "09:30" }, { startTime: "09:30", endTime: "14:00" }],
  [{ startTime: "15:00" }, { startTime: "15:00", endTime: null }],
  [
    { startTime: "09:00", endTime: "13:00" },
    { startTime: "09:00", endTime: "13:00" }
  ],
  [{}, { startTime: "09:00", endTime: "14:00", allDay: false }]
])("9:00〜14:00 reissued with %j becomes %j", (readFields, expected) => {
  const event = createScannedEvent({ startTime: "09:00", endTime: "14:00" });

  expect(reissueEvent(event, readFields)).toMatchObject(expected);
});

test("keeps a time that the parent corrected when it is read the same way again", () => {
  const event = createScannedEvent({ startTime: "03:00" }, { startTime: "08:00" });

  expect(reissueEvent(event, { startTime: "03:00" }).startTime).toBe("08:00");
});

test.each([
  ["8時集合", "9時集合", "9時集合"],
  ["8時集合\n父が送る", "9時集合", "父が送る\n9時集合"],
  ["8時集合\n父が送る", "8時集合", "8時集合\n父が送る"],
  ["8時集合", "", "8時集合"]
])("a note read as 8時集合, saved as %j and reissued as %j becomes %j", (saved, note, expected) => {
  const event = createScannedEvent({ note: "8時集合" }, { note: saved });

  expect(reissueEvent(event, { note }).note).toBe(expected);
});

test("cuts the sheet's note, not the parent's, at the length limit", () => {
  const event = createScannedEvent({}, { note: "あ".repeat(496) });

  expect(reissueEvent(event, { note: "9時に集合" }).note).toBe(`${"あ".repeat(496)}\n9時…`);
});

test("retains the earlier items when the new sheet lists none", () => {
  const event = createScannedEvent({ items: ["水筒"] });

  const { reading } = reissueEvent(event, { date: "2027-05-19" });

  expect(reading).toMatchObject({ date: "2027-05-19", items: ["水筒"] });
});
