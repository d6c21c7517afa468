import { createEventInput } from "../../test/factories";
import { parseEventInput, validateChild, validateEvent, validateItemLabel } from "../validation";

test.each([
  [{}, {}],
  [{ title: " 　\n" }, { title: "タイトルを入力してください" }],
  [{ title: "あ".repeat(61) }, { title: "タイトルは60文字以内で入力してください" }],
  [{ note: "あ".repeat(501) }, { note: "メモは500文字以内で入力してください" }],
  [{ date: null }, { date: "日付を選んでください" }],
  [{ date: "2027-02-29" }, { date: "日付を選んでください" }],
  [{ startTime: "10:00", endTime: "09:55" }, { endTime: "終了時刻は開始時刻より後にしてください" }],
  [{ allDay: false, endTime: "09:55" }, { endTime: "開始時刻も選んでください" }],
  [{ allDay: true, startTime: "10:00", endTime: "09:55" }, {}],
  [{ labels: ["水筒", ""] }, { items: { 1: "持ち物を入力してください" } }]
])("validateEvent case %#", (overrides, expected) => {
  expect(validateEvent(createEventInput(overrides))).toEqual(expected);
});

test("reports every invalid field at once", () => {
  const input = createEventInput({ title: "", date: null, startTime: "10:00", endTime: "09:00" });

  expect(Object.keys(validateEvent(input))).toEqual(["title", "date", "endTime"]);
});

test.each(["👨‍👩‍👧", "𠮷", "か\u3099", "葛\u{E0100}"])("counts %s as one character", (character) => {
  expect(validateItemLabel(character.repeat(40))).toBeNull();
  expect(validateItemLabel(character.repeat(41))).toBe("持ち物は40文字以内で入力してください");
});

test.each([
  [{ name: "はな" }, {}],
  [{ name: "" }, { name: "名前を入力してください" }],
  [{ name: "あ".repeat(21) }, { name: "名前は20文字以内で入力してください" }],
  [
    { name: "はな", className: "あ".repeat(21) },
    { className: "クラスは20文字以内で入力してください" }
  ]
])("validateChild case %#", (input, expected) => {
  expect(validateChild(input)).toEqual(expected);
});

test("cleans pasted text, keeping line breaks only in the note", () => {
  const input = createEventInput({ title: " 親子\r\n遠足\u0000\ud800 ", note: "雨天\r\n中止\n" });

  expect(parseEventInput(input)).toMatchObject({ title: "親子 遠足", note: "雨天\n中止" });
});

test("drops the times of an all-day event", () => {
  const input = createEventInput({ allDay: true, startTime: "09:00", endTime: "10:00" });

  expect(parseEventInput(input)).toMatchObject({ startTime: null, endTime: null });
});
