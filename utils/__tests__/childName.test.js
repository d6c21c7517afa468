import { validateChildName } from "../childName";

const CHILDREN = [
  { id: "hana", name: "はな" },
  { id: "leo", name: "Leo" }
];

test.each([
  [{ name: "はな" }, /違う名前/],
  [{ name: " は な " }, /違う名前/],
  [{ name: "Ｌｅｏ" }, /違う名前/],
  [{ id: "leo", name: "はな" }, /違う名前/],
  [{ name: "未設定" }, /「未設定」以外/],
  [{ name: "すべて" }, /「すべて」以外/]
])("refuses %j", (form, expected) => {
  expect(validateChildName(form, CHILDREN)).toMatch(expected);
});

test("accepts another name", () => {
  expect(validateChildName({ name: "はなこ" }, CHILDREN)).toBeNull();
});

test("lets children with one name from the first release be edited without a rename", () => {
  const children = [...CHILDREN, { id: "second", name: "はな" }];

  expect(validateChildName({ id: "second", name: "はな" }, children)).toBeNull();
});
