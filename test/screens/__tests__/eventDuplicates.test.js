import { screen } from "expo-router/testing-library";

import { createChild, createEvent } from "../../factories";
import { openApp, setUpScreenTests } from "../app";
import { listStoredEvents } from "../device";
import { getHeading, pickDate, pressControl, pressButtons, typeText } from "../interactions";
import { HANA, SORA, TRIP } from "../records";

setUpScreenTests();

async function describeStoredEvents(device) {
  return (await listStoredEvents(device)).map(({ childId, title, items }) =>
    [childId, title, ...items.map(({ label }) => label)].filter(Boolean).join(" ")
  );
}

describe("a duplicate", () => {
  const POOL = createEvent({ id: "pool", title: "プール", labels: ["水着"] });

  async function addPool(savedPool, note = "") {
    const device = await openApp("/event/new?date=2027-05-12", { events: [savedPool] });
    await typeText("タイトル", "ﾌﾟｰﾙ");
    await typeText("新しい持ち物", "タオル");
    await typeText("メモ", note);
    await pressButtons("保存");
    return device;
  }

  test.each([
    ["1つにまとめる", ["プール 水着 タオル"]],
    ["両方残す", ["プール 水着", "ﾌﾟｰﾙ タオル"]],
    ["キャンセル", ["プール 水着"]]
  ])("from Manual Add, answered with %s, leaves %j", async (answer, expected) => {
    const device = await addPool(POOL);

    await pressButtons(answer);

    expect(await describeStoredEvents(device)).toEqual(expected);
  });

  test("is not merged when the two notes are too long together", async () => {
    await addPool({ ...POOL, note: "あ".repeat(300) }, "い".repeat(300));

    await pressButtons("1つにまとめる");

    expect(getHeading("予定をまとめられません")).toBeOnTheScreen();
  });

  test("from an edit can be merged too", async () => {
    const laterPool = createEvent({ title: "プール", date: "2027-05-13", labels: ["タオル"] });
    const device = await openApp("/event/pool", { events: [POOL, laterPool] });
    await pickDate(/^日付/, "2027-05-13");

    await pressButtons("保存", "1つにまとめる");

    expect(await describeStoredEvents(device)).toEqual(["プール 水着 タオル"]);
  });

  test("that the parent kept is not asked about again", async () => {
    await openApp("/event/pool", { events: [POOL, createEvent({ title: "プール" })] });

    await pressButtons("保存");

    expect(screen).toHavePathname("/");
  });
});

describe("copying to a sibling", () => {
  const HANA_TRIP = { ...TRIP, childId: "hana" };

  test("adds the event with its items", async () => {
    const device = await openApp("/event/trip", { children: [HANA, SORA], events: [HANA_TRIP] });

    await pressButtons(/^そらにコピー/);

    expect(await describeStoredEvents(device)).toEqual([
      "hana 遠足 水筒 お弁当 レジャーシート",
      "sora 遠足 水筒 お弁当 レジャーシート"
    ]);
  });

  test("twice adds one copy", async () => {
    const device = await openApp("/event/trip", { children: [HANA, SORA], events: [HANA_TRIP] });

    await pressButtons(/^そらにコピー/, /^そらにコピー/);

    expect(getHeading("同じ予定がすでにあります")).toBeOnTheScreen();
    expect(await listStoredEvents(device)).toHaveLength(2);
  });

  test("asks which one when there are several", async () => {
    const children = [HANA, SORA, createChild({ id: "yui", name: "ゆい" })];
    const device = await openApp("/event/trip", { children, events: [HANA_TRIP] });

    await pressButtons(/^きょうだいにコピー/);
    await pressControl("radio", "ゆい");

    expect(await listStoredEvents(device)).toMatchObject([{ childId: "hana" }, { childId: "yui" }]);
  });
});
