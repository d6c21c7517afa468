import { createEvent } from "../../test/factories";
import { createMayDays, createScannedEvent, reviewCandidates } from "../../test/reviewHelpers";

const event = createScannedEvent({ items: ["水筒"], startTime: "09:00", endTime: "14:00" });
const CANCELLED = { warnings: ["cancelled"] };

function listMatchTypes(candidates, savedEvents = [event], options = {}) {
  const entries = reviewCandidates(candidates, { savedEvents, ...options });
  return entries.map(({ status }) => status.match?.type ?? "new");
}

test.each([
  [{}, "duplicate"],
  [{ title: " 遠　足" }, "duplicate"],
  [{ items: ["水筒", ""], startTime: "09:00" }, "duplicate"],
  [{ items: ["帽子"] }, "changed"],
  [{ title: "遠足（変更）", startTime: "09:30" }, "changed"],
  [{ date: "2027-06-11" }, "moved"],
  [{ date: "2027-05-11" }, "moved"],
  [{ date: "2027-05-19", title: "遠足（変更）" }, "moved"],
  [{ title: "韻足" }, "similar"],
  [CANCELLED, "cancelled"],
  [{ ...CANCELLED, title: "親子遠足" }, "cancelled"],
  [{ ...CANCELLED, date: null }, "cancelled"],
  [{ ...CANCELLED, date: "2027-05-19" }, "new"],
  [{ date: "2027-06-12" }, "new"],
  [{ date: "2027-05-07" }, "new"],
  [{ date: "2027-05-19", kind: "rainDate" }, "new"],
  [{ date: null }, "new"],
  [{ title: "参観日" }, "new"]
])("a candidate with %j matches the saved event as %s", (overrides, expected) => {
  expect(listMatchTypes([overrides])).toEqual([expected]);
});

test("a row that the parent saved as a rain date is recognized by what was first read", () => {
  expect(listMatchTypes([{}], [createScannedEvent({}, { kind: "rainDate" })])).toEqual([
    "duplicate"
  ]);
});

test("a sibling's event is no match", () => {
  expect(listMatchTypes([{}], [createEvent({ childId: "sibling" })])).toEqual(["new"]);
});

test.each([
  { title: "校外学習" },
  { date: "2027-09-01" },
  { title: "校外学習", date: "2027-05-13" }
])("an event that the parent corrected to %j is recognized by what was first read", (edits) => {
  expect(listMatchTypes([{}], [createScannedEvent({}, edits)])).toEqual(["corrected"]);
});

test("an event that another row lists exactly is not also similar", () => {
  const savedEvents = [createEvent({ title: "内科健診" })];

  const types = listMatchTypes([{ title: "内科健診" }, { title: "歯科健診" }], savedEvents);

  expect(types).toEqual(["duplicate", "new"]);
});

test("a range of which the parent kept one day is partly saved", () => {
  const savedEvents = [createScannedEvent({ date: "2027-05-19" })];

  expect(listMatchTypes(createMayDays([17, 18, 19]), savedEvents)).toEqual(["partial"]);
});

test("a second session of a saved event on the same day is new", () => {
  expect(listMatchTypes([{ startTime: "09:00" }, { startTime: "13:00" }])).toEqual([
    "duplicate",
    "new"
  ]);
});

describe("a move", () => {
  const NEW_DATE = { date: "2027-05-19" };
  const twoEvents = [event, createEvent({ date: "2027-05-31" })];

  test("is not offered while the sheet still lists the saved date", () => {
    expect(listMatchTypes([{}, NEW_DATE])).toEqual(["duplicate", "new"]);
  });

  test("is not offered for a title that the sheet repeats", () => {
    expect(listMatchTypes([NEW_DATE, { date: "2027-05-26" }])).toEqual(["new", "new"]);
  });

  test("is not offered for a past event", () => {
    expect(listMatchTypes([NEW_DATE], [event], { today: "2027-05-13" })).toEqual(["new"]);
  });

  test("is not offered when two saved events qualify", () => {
    expect(listMatchTypes([NEW_DATE], twoEvents)).toEqual(["new"]);
  });

  test("is offered for the nearer of two events when the title says 変更", () => {
    const candidates = [{ ...NEW_DATE, title: "遠足（変更）" }];

    const [{ status }] = reviewCandidates(candidates, { savedEvents: twoEvents });

    expect(status.match).toMatchObject({ type: "moved", events: [event] });
  });

  test("is offered for one part of a joined title", () => {
    expect(listMatchTypes([NEW_DATE], [createEvent({ title: "遠足・写生会" })])).toEqual(["moved"]);
  });

  test("is offered for a similar title on the date that the sentence replaces", () => {
    const source = { pageIndex: 0, text: "12日の遠足は7月9日に変更します", boundingBox: null };
    const otherDates = [{ date: "2027-05-12", source }];
    const savedEvents = [createEvent({ title: "親子遠足" })];

    expect(listMatchTypes([{ date: "2027-07-09", source }], savedEvents, { otherDates })).toEqual([
      "moved"
    ]);
  });

  test("is offered onto the event's saved rain date", () => {
    const savedEvents = [event, createEvent({ ...NEW_DATE, kind: "rainDate" })];

    expect(listMatchTypes([NEW_DATE], savedEvents)).toEqual(["moved"]);
  });

  test("is offered for an event whose days span a weekend", () => {
    const savedEvents = createMayDays([13, 14, 17]).map(createEvent);

    const [{ status }] = reviewCandidates(createMayDays([24, 25, 26]), { savedEvents });

    expect(status.match).toMatchObject({ type: "moved", events: savedEvents });
  });

  test("replaces the deletion when the sheet cancels one date and names another", () => {
    expect(listMatchTypes([CANCELLED, NEW_DATE])).toEqual(["postponed", "moved"]);
  });
});
