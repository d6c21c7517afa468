import { createScan } from "../../test/factories";
import { formatSheetCaption, formatSheetTitle } from "../scanText";

const createdAt = new Date(2027, 4, 10, 0, 30).toISOString();

test.each([
  [{}, "5月10日(月)に撮影"],
  [{ pagePaths: [], text: "遠足" }, "5月10日(月)に追加"],
  [{ title: "園だより" }, "園だより"],
  [{ title: "園だより", pdfFirstPageIndex: 4 }, "園だより（5ページ〜）"]
])("titles a sheet with %j as %s", (fields, expected) => {
  expect(formatSheetTitle(createScan({ createdAt, ...fields }), "2027-05-12")).toBe(expected);
});

test.each([
  [{ eventCount: 3 }, "予定3件"],
  [{ eventCount: 0, title: "献立表" }, "5/10"],
  [{ eventCount: 0 }, "1ページ"]
])("captions a sheet with %j as %s", (fields, expected) => {
  expect(formatSheetCaption(createScan({ createdAt, ...fields }))).toBe(expected);
});
