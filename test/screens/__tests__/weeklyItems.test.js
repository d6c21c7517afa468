import { screen } from "expo-router/testing-library";

import { createPause, createWeeklyItem } from "../../routineFactories";
import { openApp, setUpScreenTests } from "../app";
import { listReminders, listStoredEvents } from "../device";
import {
  getButton,
  getCheckbox,
  pickDate,
  pressControl,
  pressButtons,
  typeText
} from "../interactions";
import { HANA, SORA } from "../records";

setUpScreenTests();

const SHOES = createWeeklyItem("上履き", [1], "hana");

function openEditor(records) {
  return openApp("/weekly-items", { children: [HANA, SORA], weeklyItems: [SHOES], ...records });
}

async function getFirstReminder(device) {
  return (await listReminders(device))[0];
}

test("one tap adds a suggested item for Monday, and creates no event", async () => {
  const device = await openApp("/settings", { children: [HANA, SORA] });
  await pressButtons("いつもの持ち物");
  await pressControl("radio", "そら");

  await pressButtons("上履きを追加");

  expect(getCheckbox("上履き、月曜日")).toBeChecked();
  expect(screen.queryByLabelText("上履きを追加")).toBeNull();
  expect(await getFirstReminder(device)).toBe("2027-05-16 19:00 そら：明日の持ち物");
  expect(await listStoredEvents(device)).toEqual([]);
});

test("opens from the tomorrow card at the filter's child", async () => {
  const weeklyItems = [createWeeklyItem("体操服", [4], "sora")];
  await openApp("/", { children: [HANA, SORA], weeklyItems, settings: { eventFilter: "sora" } });

  await pressButtons("いつもの持ち物");

  expect(getCheckbox("体操服、木曜日")).toBeChecked();
});

test("adds a typed item when no child is registered", async () => {
  const device = await openApp("/weekly-items");

  await pressButtons("持ち物を追加");
  await typeText("持ち物の名前", "図書バッグ");
  await pressButtons("追加する");

  expect(await getFirstReminder(device)).toBe("2027-05-16 19:00 明日の持ち物");
});

test("keeps the items of 未設定 accessible after a child is registered", async () => {
  await openEditor({ weeklyItems: [createWeeklyItem("図書バッグ", [1])] });

  await pressControl("radio", "未設定");

  expect(getCheckbox("図書バッグ、月曜日")).toBeChecked();
});

test("refuses another spelling of an item that the child has", async () => {
  await openEditor();

  await pressButtons("持ち物を追加");
  await typeText("持ち物の名前", "うわばき");
  await pressButtons("はなに追加");

  expect(screen.getByText("すでに追加されています")).toBeOnTheScreen();
});

test("reminds of a further weekday", async () => {
  const device = await openEditor();

  await pressControl("checkbox", "上履き、木曜日");

  expect(await getFirstReminder(device)).toBe("2027-05-12 19:00 はな：明日の持ち物");
});

test("asks for a weekday when an item has none", async () => {
  await openEditor();

  await pressControl("checkbox", "上履き、月曜日");

  expect(screen.getByText("持っていく曜日を選んでください")).toBeOnTheScreen();
});

test("cancels the reminders of a deleted item", async () => {
  const device = await openEditor();

  await pressButtons("上履きを削除");

  expect(await listReminders(device)).toEqual([]);
});

test("moves a Monday holiday's items to Tuesday until that is switched off", async () => {
  const device = await openEditor({ time: "2027-10-08T12:00" });
  expect(await getFirstReminder(device)).toBe("2027-10-11 19:00 はな：明日の持ち物");

  await pressControl("switch", /^祝日は次の登校日にまわす/);

  expect(await getFirstReminder(device)).toBe("2027-10-17 19:00 はな：明日の持ち物");
});

describe("a pause", () => {
  const PAUSE = createPause("2027-05-11", "2027-05-20", "hana");

  test("stops the reminders until it ends", async () => {
    const device = await openEditor();

    await pressButtons("お休みの期間を追加", "夏休み");
    await pickDate(/^終わりの日/, "2027-05-20");
    await pressButtons("保存");

    expect(getButton("夏休み、5/11〜5/20")).toBeOnTheScreen();
    expect(await getFirstReminder(device)).toBe("2027-05-23 19:00 はな：明日の持ち物");
  });

  test.each([
    ["2027-05-10", "終わりの日は、始まりの日以降にしてください"],
    ["2028-05-11", "期間は1年以内にしてください"]
  ])("cannot end on %s", async (endDate, message) => {
    await openEditor({ pauses: [PAUSE] });
    await pressButtons(/^夏休み/);

    await pickDate(/^終わりの日/, endDate);
    await pressButtons("保存");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("can be deleted", async () => {
    const device = await openEditor({ pauses: [PAUSE] });

    await pressButtons(/^夏休み/, "お休みの期間を削除");

    expect(await getFirstReminder(device)).toBe("2027-05-16 19:00 はな：明日の持ち物");
  });
});
