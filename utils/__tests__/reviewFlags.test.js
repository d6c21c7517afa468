import { createChild, createReviewRow } from "../../test/factories";
import { isForOtherChild, isHolidayName, listFlags } from "../reviewFlags";

const child = createChild({ grade: "age4", className: "うさぎ組" });

test("gives one flag for each cause", () => {
  const row = createReviewRow({ confidence: 0.2, warnings: ["weekdayMismatch", "unknownCode"] });

  const flags = listFlags(row, ["2027-05-09"], "2027-05-10");

  expect(flags.map(({ topic }) => topic)).toEqual(["過ぎた日付", "曜日", "内容"]);
});

test.each([
  ["年長", "2028-03-31", true],
  ["年長", "2028-04-06", false],
  ["ぱんだ組", "2028-04-06", false],
  ["年少", "2028-04-06", true]
])("for a child in 年中 in 2027, %s on %s has isForOtherChild %s", (label, date, expected) => {
  expect(isForOtherChild(createReviewRow({ audience: [label], date }), child)).toBe(expected);
});

test("no row is for another child when the scan has no child", () => {
  expect(isForOtherChild(createReviewRow({ audience: ["年長"] }), null)).toBe(false);
});

test.each([
  [{ title: "敬老の日" }, true],
  [{ title: "けいろうのひ" }, true],
  [{ title: "敬老の日（休園）" }, true],
  [{ title: "祝日" }, true],
  [{ title: "敬老の日の集い" }, false],
  [{ title: "運動会" }, false],
  [{ title: "敬老の日", items: ["はがき"] }, false],
  [{ title: "振替休日", date: "2027-09-27" }, false]
])("a row on 敬老の日 with %j has isHolidayName %s", (overrides, expected) => {
  expect(isHolidayName(createReviewRow({ date: "2027-09-20", ...overrides }))).toBe(expected);
});
