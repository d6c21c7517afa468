import { describeScan } from "../scanText";

test.each([
  ["done", "2ページ・予定3件"],
  ["draft", "2ページ"]
])("describes a %s scan by its local date and as %s", (status, detail) => {
  const createdAt = new Date(2027, 4, 10, 0, 30).toISOString();
  const scan = { createdAt, pagePaths: ["a", "b"], status, eventCount: 3 };

  expect(describeScan(scan, "2027-05-12")).toEqual({ title: "5月10日(月)に撮影", detail });
});
