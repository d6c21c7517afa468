import { isDismissalOnly, isItemAddition } from "../reviewWording";

test.each([
  ["遠足には、帽子も持たせてください。", true],
  ["追加の持ち物：帽子", true],
  ["水筒のほかに帽子が必要です。", true],
  ["持ち物：帽子", false],
  ["タオルの代わりに帽子を追加します。", false],
  ["追加の申し込みは受け付けません。", false]
])("帽子 on a sheet with the line %s has isItemAddition %s", (line, expected) => {
  expect(isItemAddition({ items: ["帽子"], source: null }, [line])).toBe(expected);
});

test.each([
  ["14:40下校", true],
  ["降園 13時30分", true],
  ["集団下校", false],
  ["始業式 12:10下校", false]
])("the title %s has isDismissalOnly %s", (title, expected) => {
  expect(isDismissalOnly({ title, items: [] })).toBe(expected);
});
