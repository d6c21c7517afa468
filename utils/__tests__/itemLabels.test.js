import { listMissingLabels, splitItemLabels } from "../itemLabels";

test.each([
  ["上履き、体操服", ["上履き", "体操服"]],
  ["水筒・お弁当， 帽子,\nタオル、", ["水筒", "お弁当", "帽子", "タオル"]],
  ["水筒（お茶、水）、帽子", ["水筒（お茶、水）", "帽子"]],
  ["集金 1,500円、封筒", ["集金 1,500円", "封筒"]],
  ["水筒（お茶、帽子", ["水筒（お茶", "帽子"]],
  ["　、", []]
])("splits %j into %j", (text, expected) => {
  expect(splitItemLabels(text)).toEqual(expected);
});

test("lists each missing label once, ignoring width and spaces", () => {
  const labels = ["ﾀｵﾙ", "帽子", "帽 子"];

  expect(listMissingLabels([{ label: "タオル" }], labels)).toEqual(["帽子"]);
});

test("does not list another spelling of an item as missing", () => {
  expect(listMissingLabels([{ label: "お弁当" }], ["弁当"])).toEqual([]);
});
