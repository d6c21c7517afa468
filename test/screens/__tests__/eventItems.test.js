import { fireEvent, screen } from "expo-router/testing-library";

import { createEvent } from "../../factories";
import { openApp, runUntilIdle, setUpScreenTests } from "../app";
import { listStoredEvents } from "../device";
import {
  getButton,
  getCheckbox,
  listAnnouncements,
  pressControl,
  pressButtons,
  typeText
} from "../interactions";
import { TRIP } from "../records";

setUpScreenTests();

function openTrip(otherEvents = []) {
  return openApp("/event/trip", { events: [TRIP, ...otherEvents] });
}

/** Returns the first event's item labels, a packed one with ☑. */
async function listStoredItems(device) {
  const [{ items }] = await listStoredEvents(device);
  return items.map(({ label, isPacked }) => (isPacked ? `☑${label}` : label));
}

test("items can be added, renamed and deleted, and Save keeps text left in the add field", async () => {
  const device = await openTrip();

  await typeText("新しい持ち物", "帽子");
  await pressButtons("持ち物を追加", "お弁当を削除");
  await typeText("持ち物1", "麦茶");
  await typeText("新しい持ち物", "雨具");
  await pressButtons("保存");

  expect(await listStoredItems(device)).toEqual(["麦茶", "レジャーシート", "帽子", "雨具"]);
});

test("items can be reordered by accessibility action", async () => {
  const device = await openTrip();

  const event = { nativeEvent: { actionName: "moveDown" } };
  await runUntilIdle(() => fireEvent(getButton("水筒を並べ替え"), "accessibilityAction", event));
  expect(listAnnouncements()).toContain("2番目に移動しました");
  await pressButtons("保存");

  expect(await listStoredItems(device)).toEqual(["お弁当", "水筒", "レジャーシート"]);
});

test("a typed list adds one item for each label", async () => {
  await openApp("/event/new");

  await typeText("新しい持ち物", "上履き、体操服");
  await pressButtons("持ち物を追加");

  expect(screen.getByLabelText("持ち物1")).toHaveDisplayValue("上履き");
  expect(screen.getByLabelText("持ち物2")).toHaveDisplayValue("体操服");
});

test("an item used before is suggested, and replaces the text that found it", async () => {
  const device = await openTrip([createEvent({ labels: ["エプロン", "帽子"] })]);
  await typeText("新しい持ち物", "えぷ");

  await pressButtons("エプロンを追加", "保存");

  expect(await listStoredItems(device)).toEqual(["水筒", "お弁当", "レジャーシート", "エプロン"]);
});

describe("checking an item", () => {
  test("that is saved needs no Save", async () => {
    const device = await openTrip();

    await pressControl("checkbox", "水筒を用意した");
    await pressButtons("戻る");

    expect(screen).toHavePathname("/");
    expect(await listStoredItems(device)).toContain("☑水筒");
  });

  test("that is new is stored by Save", async () => {
    const device = await openTrip();
    await typeText("新しい持ち物", "帽子");
    await pressButtons("持ち物を追加");

    await pressControl("checkbox", "帽子を用意した");
    await pressButtons("保存");

    expect(await listStoredItems(device)).toContain("☑帽子");
  });

  test("is undone by renaming it", async () => {
    await openTrip();
    await pressControl("checkbox", "水筒を用意した");

    await typeText("持ち物1", "麦茶");

    expect(getCheckbox("麦茶を用意した")).not.toBeChecked();
  });
});
