import { formatKindLabel } from "../eventKinds";

test.each([
  [{ kind: "event", date: "2027-05-12" }, ""],
  [{ kind: "rainDate", date: "2027-05-12" }, "予備日"],
  [{ kind: "deadline", date: "2027-05-15" }, "あと3日"],
  [{ kind: "deadline", date: "2027-05-13" }, "明日まで"],
  [{ kind: "deadline", date: "2027-05-12" }, "今日まで"],
  [{ kind: "deadline", date: "2027-05-10" }, "期限切れ"],
  [{ kind: "deadline", date: null }, "しめきり"],
  [{ kind: "deadline", date: "2027-05-10", isSubmitted: true }, "提出済み"]
])("on 2027-05-12, %j has the label '%s'", (event, expected) => {
  expect(formatKindLabel(event, "2027-05-12")).toBe(expected);
});
