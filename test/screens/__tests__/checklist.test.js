import { screen } from "expo-router/testing-library";

import { createEvent } from "../../factories";
import { createOneOffItem, createWeeklyItem } from "../../routineFactories";
import { advanceClockTo, openApp, restartApp, setUpScreenTests } from "../app";
import { failNextWrite } from "../device";
import {
  getButton,
  getCheckbox,
  getHeading,
  listEventRows,
  pickDate,
  pressControl,
  pressButtons,
  typeText
} from "../interactions";
import { HANA, SORA, TRIP } from "../records";

setUpScreenTests();

// A Tuesday, the day before TRIP.
const EVE = { children: [HANA, SORA], time: "2027-05-11T15:00" };
const HANA_TRIP = { ...TRIP, childId: "hana" };
const GYM_CLOTHES = createWeeklyItem("体操服", [3], "sora");

describe("check marks", () => {
  const LATE_EVE = { ...EVE, events: [HANA_TRIP], time: "2027-05-11T23:58" };

  test("stay past midnight, in today's list", async () => {
    await openApp("/", LATE_EVE);
    await pressControl("checkbox", "水筒");

    await advanceClockTo("2027-05-12T00:00");

    expect(getHeading("きょうの持ち物")).toBeOnTheScreen();
    expect(getCheckbox("水筒")).toBeChecked();
  });

  test("stay when the event is edited, and are cleared when it moves", async () => {
    const device = await openApp("/", { ...EVE, events: [HANA_TRIP] });
    await pressControl("checkbox", "水筒");

    await pressButtons("はな、遠足");
    await typeText("メモ", "8時集合");
    await pressButtons("保存");
    expect(getCheckbox("水筒")).toBeChecked();
    await pressButtons("はな、遠足");
    await pickDate("日付、5月12日(水)", "2027-05-13");
    await pressButtons("保存");
    await restartApp(device, "/packing?date=2027-05-13");

    expect(getCheckbox("水筒")).not.toBeChecked();
  });

  test("of a weekly item survive a restart, and hold for that day only", async () => {
    const device = await openApp("/", { ...EVE, weeklyItems: [GYM_CLOTHES] });
    await pressControl("checkbox", "体操服");

    await restartApp(device);
    expect(getCheckbox("体操服")).toBeChecked();
    await restartApp(device, "/packing?date=2027-05-19");

    expect(getCheckbox("体操服")).not.toBeChecked();
  });
});

describe("today's card", () => {
  test.each([
    ["an all-day event", "11:59", "12:00", {}],
    ["an event at 14:00", "14:59", "15:00", { startTime: "14:00", allDay: false }]
  ])("with %s is shown at %s and gone at %s", async (_, lastTime, endTime, fields) => {
    await openApp("/", { events: [{ ...TRIP, ...fields }], time: `2027-05-12T${lastTime}` });
    expect(getHeading("きょうの持ち物")).toBeOnTheScreen();

    await advanceClockTo(`2027-05-12T${endTime}`);

    expect(screen.queryByText("きょうの持ち物")).toBeNull();
  });
});

describe.each([
  ["the home card", "/", "あしたの持ち物を共有", "5月12日(水) あと1つ"],
  ["the checklist screen", "/packing?date=2027-05-12", "家族に共有する", "持ち物は、あと1つ"]
])("%s", (_, path, shareLabel, remainingText) => {
  const events = [
    createEvent({ title: "集金", kind: "deadline", isSubmitted: true, labels: ["3000円"] }),
    createEvent({ title: "調査票", kind: "deadline" })
  ];

  test("has a deadline without items, and no items of a submitted one", async () => {
    const { system } = await openApp(path, { ...EVE, events });

    await pressButtons(shareLabel);

    expect(screen.getByText(remainingText)).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox", { name: "3000円" })).toBeNull();
    expect(system.shareText).toHaveBeenCalledWith(
      "5月12日(水)の持ち物\n\n■ 集金\n☑ 提出\n\n■ 調査票\n□ 提出"
    );
  });

  test("shows the dismissal time", async () => {
    await openApp(path, { ...EVE, events: [{ ...HANA_TRIP, dismissalTime: "12:10" }] });

    expect(getButton("はな、遠足、12:10下校")).toHaveTextContent(/12:10下校/);
  });
});

describe("with a child filter", () => {
  const FILTERED = {
    ...EVE,
    events: [HANA_TRIP],
    weeklyItems: [GYM_CLOTHES],
    settings: { eventFilter: "sora" }
  };

  test("the card says that there is more, and opens it", async () => {
    await openApp("/", FILTERED);
    expect(screen.queryByRole("checkbox", { name: "水筒" })).toBeNull();

    await pressButtons("ほかに「はな」の支度もあります");

    expect(getCheckbox("水筒")).toBeOnTheScreen();
  });

  test("the shared text says that there is more", async () => {
    const { system } = await openApp("/", FILTERED);

    await pressButtons("あしたの持ち物を共有");

    expect(system.shareText).toHaveBeenCalledWith(
      "5月12日(水)の持ち物\n\n■ そら：いつもの持ち物\n□ 体操服\n\n※ほかに「はな」の支度もあります"
    );
  });
});

test.each(["2027-05-14", "2027-05-15"])("shows Monday's items on %s", async (date) => {
  await openApp("/", { weeklyItems: [createWeeklyItem("上履き", [1])], time: `${date}T15:00` });

  expect(getHeading("月曜日の持ち物")).toBeOnTheScreen();
  expect(getCheckbox("上履き")).toBeOnTheScreen();
});

describe("a one-off item", () => {
  const LATER_EVENT = createEvent({ date: "2027-05-20" });

  async function openAddDialog() {
    const device = await openApp("/", { ...EVE, events: [LATER_EVENT] });
    await pressButtons("あしたの持ち物を追加");
    return device;
  }

  test("takes two taps and the word, and joins the reminder but not the list", async () => {
    const { notifier } = await openAddDialog();

    await typeText("持ち物の名前", "空き箱、のり");
    await pressButtons("そらに追加");

    expect(getCheckbox("空き箱")).toBeOnTheScreen();
    expect(await notifier.pending()).toContainEqual(
      expect.objectContaining({ title: "そら：明日の持ち物", body: "持ち物：空き箱・のり" })
    );
    expect(listEventRows()).toHaveLength(1);
  });

  test.each([
    ["", "持ち物を入力してください"],
    ["あ".repeat(41), "持ち物は40文字以内で入力してください"]
  ])("is refused as %j", async (text, message) => {
    await openAddDialog();

    await typeText("持ち物の名前", text);
    await pressButtons("そらに追加");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("keeps its text when saving fails", async () => {
    const device = await openAddDialog();
    await typeText("持ち物の名前", "空き箱");
    failNextWrite(device);

    await pressButtons("そらに追加");

    expect(screen.getByText(/^保存できませんでした/)).toBeOnTheScreen();
    expect(screen.getByLabelText("持ち物の名前")).toHaveDisplayValue("空き箱");
  });

  test("is deleted from the card", async () => {
    await openApp("/", { ...EVE, oneOffItems: [createOneOffItem("空き箱", "2027-05-12")] });

    await pressButtons("空き箱を削除");

    expect(screen.queryByText("空き箱")).toBeNull();
  });
});
