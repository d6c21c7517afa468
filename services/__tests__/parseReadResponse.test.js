import { parseReadResponse } from "../parseReadResponse";

const MINIMAL_CANDIDATE = { date: "2027-05-12", title: "遠足", items: ["水筒"], confidence: 0.92 };

function parse(...candidates) {
  return parseReadResponse(JSON.stringify({ candidates }), 1).candidates;
}

test("fills in the optional fields", () => {
  expect(parse(MINIMAL_CANDIDATE)).toEqual([
    {
      ...MINIMAL_CANDIDATE,
      titleSuggestions: [],
      itemSuggestions: [],
      dismissalTime: null,
      startTime: null,
      endTime: null,
      note: null,
      kind: "event",
      audience: [],
      warnings: [],
      source: null
    }
  ]);
});

test("keeps every field of a full candidate", () => {
  const candidate = {
    ...MINIMAL_CANDIDATE,
    titleSuggestions: ["親子遠足"],
    itemSuggestions: ["帽子"],
    dismissalTime: "14:30",
    startTime: "09:30",
    endTime: "14:00",
    note: "雨天延期",
    kind: "deadline",
    audience: ["年中"],
    warnings: ["pastDate"],
    source: { pageIndex: 1, text: "遠足", boundingBox: { x: 0, y: 0.3, width: 1, height: 0.1 } }
  };

  expect(parse(candidate)).toEqual([candidate]);
});

test.each(["", "<html>", "null", "[]", "{}", '{"candidates":"none"}', '{"candidates":[{"da'])(
  "finds no candidates in the body %j",
  (body) => {
    expect(parseReadResponse(body, 1).candidates).toEqual([]);
  }
);

test("drops a malformed candidate and keeps the others", () => {
  expect(parse(null, { title: 5 }, MINIMAL_CANDIDATE)).toMatchObject([{ title: "遠足" }]);
});

test.each([
  ["date", "2027-02-30", null],
  ["date", "5月12日", null],
  ["startTime", "25:00", null],
  ["confidence", 92, 0],
  ["kind", "holiday", "event"],
  ["items", ["水筒", null, 3], ["水筒"]],
  ["source", { pageIndex: -1 }, null]
])("replaces the %s %j with %j", (field, value, expected) => {
  const [candidate] = parse({ ...MINIMAL_CANDIDATE, [field]: value });

  expect(candidate[field]).toEqual(expected);
});

test("gives a response with only candidates an empty page for each one sent", () => {
  const emptyPage = { quarterTurnCount: 0, lines: [], jpegBase64: null };

  expect(parseReadResponse('{"candidates":[]}', 2)).toEqual({
    candidates: [],
    otherDates: [],
    title: null,
    pageCount: 2,
    pages: [emptyPage, emptyPage]
  });
});

test("keeps the index of the pages after a malformed one", () => {
  const { pages } = parseReadResponse('{"pages":[null,{"quarterTurnCount":1}]}', 2);

  expect(pages.map((page) => page.quarterTurnCount)).toEqual([0, 1]);
});
