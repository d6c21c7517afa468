import { createChild, createEvent } from "../../test/factories";
import { createOneOffItem, createPlanInputs, createWeeklyItem } from "../../test/routineFactories";
import { buildChecklist, getPackingProgress } from "../checklist";
import { formatChecklist, formatRemainingCount } from "../checklistText";

// A Wednesday, and the default date of createEvent.
const DATE = "2027-05-12";
const GYM_CLOTHES = createWeeklyItem("体操服", [3]);

function buildSections(overrides) {
  return buildChecklist(createPlanInputs(overrides), DATE);
}

function listLabels(overrides) {
  return buildSections(overrides).map(({ items }) => items.map(({ label }) => label));
}

test("orders sections as the children are ordered, with no child last", () => {
  const children = [createChild({ id: "hana" }), createChild({ id: "sora" })];
  const events = [null, "sora", "hana"].map((childId) => createEvent({ childId }));

  const sections = buildSections({ children, events });

  expect(sections.map(({ event }) => event.childId)).toEqual(["hana", "sora", null]);
});

test("joins weekly and one-off items to the child's only event", () => {
  const events = [createEvent({ labels: ["水筒"] })];
  const oneOffItems = [createOneOffItem("空き箱", DATE)];

  expect(listLabels({ events, weeklyItems: [GYM_CLOTHES], oneOffItems })).toEqual([
    ["水筒", "体操服", "空き箱"]
  ]);
});

test("keeps weekly items apart from a deadline", () => {
  const events = [createEvent({ kind: "deadline", labels: ["3000円"] })];

  expect(listLabels({ events, weeklyItems: [GYM_CLOTHES] })).toEqual([["3000円"], ["体操服"]]);
});

test.each(["体操服", "体操 服", "体操着", "たいそうふく"])(
  "does not repeat an event's %s as the weekly 体操服",
  (label) => {
    const events = [createEvent({ labels: [label] })];

    expect(listLabels({ events, weeklyItems: [GYM_CLOTHES] })).toEqual([[label]]);
  }
);

test("packs a weekly item only for the day of its mark", () => {
  const packedMarks = [{ date: "2027-05-05", itemId: GYM_CLOTHES.id }];

  const [{ items }] = buildSections({ weeklyItems: [GYM_CLOTHES], packedMarks });

  expect(items).toMatchObject([{ isPacked: false }]);
});

test("lists an outing's items, unpacked, on its rain date", () => {
  const outing = createEvent({ items: [{ label: "水筒", isPacked: true }, { label: "帽子" }] });
  const rainDate = createEvent({ kind: "rainDate", labels: ["帽子", "雨具"] });

  const [{ items }] = buildSections({ events: [rainDate], outings: { [rainDate.id]: outing } });

  expect(items).toMatchObject([
    { label: "水筒", isPacked: false },
    { label: "帽子" },
    { label: "雨具" }
  ]);
});

test.each([
  ["an event without items", {}, 0, false],
  ["unpacked items", { labels: ["水筒", "帽子"] }, 2, false],
  ["packed items", { items: [{ label: "水筒", isPacked: true }] }, 0, true],
  ["a deadline without items", { kind: "deadline" }, 1, false],
  ["a submitted deadline", { kind: "deadline", isSubmitted: true, labels: ["3000円"] }, 0, true]
])("counts what remains of %s", (_, fields, remainingCount, isComplete) => {
  const sections = buildSections({ events: [createEvent(fields)] });

  expect(getPackingProgress(sections)).toEqual({ remainingCount, isComplete });
});

test.each([
  [9, "あと9つ"],
  [10, "あと10個"]
])("formats %i remaining items as %s", (count, expected) => {
  expect(formatRemainingCount(count)).toBe(expected);
});

test("formats a checklist with its times, check marks and deadlines", () => {
  const events = [
    createEvent({
      startTime: "09:30",
      dismissalTime: "12:10",
      items: [{ label: "水筒", isPacked: true }]
    }),
    createEvent({ title: "集金", kind: "deadline", isSubmitted: true, labels: ["3000円"] }),
    createEvent({ title: "身体測定" })
  ];

  expect(formatChecklist(DATE, buildSections({ events, weeklyItems: [GYM_CLOTHES] }))).toBe(
    [
      "5月12日(水)の持ち物",
      "■ 遠足 9:30 12:10下校\n☑ 水筒",
      "■ 集金\n☑ 提出",
      "■ 身体測定\n持ち物の登録はありません",
      "■ いつもの持ち物\n□ 体操服"
    ].join("\n\n")
  );
});
