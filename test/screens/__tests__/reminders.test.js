import { screen } from "expo-router/testing-library";

import { createEvent } from "../../factories";
import {
  advanceClockTo,
  openApp,
  returnToForeground,
  runUntilIdle,
  setUpScreenTests
} from "../app";
import { listReminders } from "../device";
import {
  getCheckbox,
  getHeading,
  listEventRows,
  openReview,
  pickDate,
  press,
  pressButtons,
  typeText
} from "../interactions";
import { HANA, TRIP } from "../records";

setUpScreenTests();

const TRIP_REMINDER = "2027-05-11 19:00 明日は遠足";

describe("with notifications off", () => {
  const denyPermission = ({ notifier }) => notifier.setPermission("denied");

  test("the banner clears, and reminders are scheduled, on return from the settings", async () => {
    const device = await openApp("/", { events: [TRIP] }, denyPermission);
    device.system.openSettings.mockImplementation(async () =>
      device.notifier.setPermission("granted")
    );
    expect(await listReminders(device)).toEqual([]);

    await pressButtons("設定を開く");
    await returnToForeground();

    expect(screen.queryByText("通知がオフです")).toBeNull();
    expect(await listReminders(device)).toEqual([TRIP_REMINDER]);
  });

  test("a test notification explains instead of being sent", async () => {
    const { notifier } = await openApp("/settings", {}, denyPermission);

    await pressButtons("テスト通知を送る");

    expect(getHeading("通知がオフです")).toBeOnTheScreen();
    expect(notifier.getDelivered()).toEqual([]);
  });
});

test("a scheduling failure keeps the save, is shown, and can be retried", async () => {
  const device = await openApp("/event/new?date=2027-05-12");
  device.notifier.setFailing(true);
  await typeText("タイトル", "遠足");
  await pressButtons("保存");
  expect(listEventRows()).toEqual(["5月12日(水)、遠足"]);
  expect(screen.getByText("通知を予約できませんでした")).toBeOnTheScreen();

  device.notifier.setFailing(false);
  await pressButtons("再試行");

  expect(screen.queryByText("通知を予約できませんでした")).toBeNull();
  expect(await listReminders(device)).toEqual([TRIP_REMINDER]);
});

describe("tapping a reminder", () => {
  const REMINDER_ID = "reminder_2027-05-12_none";

  test("opens that day's checklist, whatever the filter is", async () => {
    const settings = { eventFilter: "hana" };
    const { notifier } = await openApp("/", { children: [HANA], events: [TRIP], settings });

    await runUntilIdle(() => notifier.tap(REMINDER_ID));

    expect(getHeading("5月12日(水)の支度")).toBeOnTheScreen();
    expect(getCheckbox("水筒")).not.toBeChecked();
  });

  test("from a cold start opens the checklist above the Events tab", async () => {
    await openApp("/", { events: [TRIP] }, ({ notifier }) => notifier.tap(REMINDER_ID));
    expect(getHeading("5月12日(水)の支度")).toBeOnTheScreen();

    await pressButtons("戻る");

    expect(listEventRows()).toHaveLength(1);
  });

  test("leaves no outdated form below an event that is then edited", async () => {
    const { notifier } = await openApp("/event/trip", { events: [TRIP] });
    await runUntilIdle(() => notifier.tap(REMINDER_ID));

    await pressButtons("遠足");
    await typeText("メモ", "8時集合");
    await pressButtons("保存", "戻る");

    expect(screen.queryAllByLabelText("メモ").map((input) => input.props.value)).not.toContain("");
  });

  test("during Review keeps the edits", async () => {
    const { notifier } = await openReview([{ title: "参観" }], { events: [TRIP] });
    await typeText("タイトル", "授業参観");

    await runUntilIdle(() => notifier.tap(REMINDER_ID));
    await pressButtons("戻る");

    expect(screen.getByLabelText("タイトル")).toHaveDisplayValue("授業参観");
  });
});

describe("Settings", () => {
  test("offers the reminder time in 5-minute steps", async () => {
    await openApp("/settings");

    await pressButtons("前日のお知らせ、19:00");

    expect(screen.getByTestId("dateTimePicker")).toHaveProp("minuteInterval", 5);
  });

  test("previews the next reminder, also after the last one fired in the background", async () => {
    const events = [TRIP, createEvent({ date: "2027-05-20", title: "参観" })];
    await openApp("/settings", { events, time: "2027-05-11T18:00" });
    expect(screen.getByText("明日は遠足")).toBeOnTheScreen();

    jest.setSystemTime(new Date("2027-05-11T20:00"));
    await returnToForeground();

    expect(screen.getByText("明日は参観")).toBeOnTheScreen();
  });

  test("sends a test notification", async () => {
    const { notifier } = await openApp("/settings");

    await pressButtons("テスト通知を送る");

    expect(notifier.getDelivered()).toMatchObject([{ title: "テスト通知です" }]);
  });

  test("has no exact-alarm row on a device without that setting", async () => {
    await openApp("/settings");

    expect(screen.queryByText("時刻どおりに通知する")).toBeNull();
  });

  test("opens the exact-alarm page on a device that has one", async () => {
    const { notifier } = await openApp("/settings", {}, (device) => {
      device.notifier.openExactAlarmSettings = jest.fn(async () => {});
    });

    await pressButtons(/^時刻どおりに通知する/);

    expect(notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

describe("the packing checklist", () => {
  const EVENING = { children: [HANA], time: "2027-05-11T23:58" };
  const events = [{ ...TRIP, childId: "hana" }];

  test("keeps its ticks past midnight, as today's list", async () => {
    await openApp("/", { ...EVENING, events });
    expect(getHeading("あしたの持ち物")).toBeOnTheScreen();
    await press("checkbox", "水筒");

    await advanceClockTo("2027-05-12T00:00");

    expect(getHeading("きょうの持ち物")).toBeOnTheScreen();
    expect(getCheckbox("水筒")).toBeChecked();
  });

  test("leaves out today's items from noon", async () => {
    await openApp("/", { events: [TRIP], time: "2027-05-12T11:59" });

    await advanceClockTo("2027-05-12T12:00");

    expect(screen.queryByText("きょうの持ち物")).toBeNull();
  });

  test("keeps its ticks when the event is edited, and clears them when it moves", async () => {
    await openApp("/", { ...EVENING, events });
    await press("checkbox", "水筒");

    await pressButtons("はな、遠足");
    await typeText("メモ", "8時集合");
    await pressButtons("保存");
    expect(getCheckbox("水筒")).toBeChecked();
    await pressButtons("はな、遠足");
    await pickDate("日付、5月12日(水)", "2027-05-13");
    await pressButtons("保存");
    await advanceClockTo("2027-05-12T00:00");

    expect(getCheckbox("水筒")).not.toBeChecked();
  });

  test("is shared as plain text", async () => {
    const { system } = await openApp("/", { ...EVENING, events });
    await press("checkbox", "水筒");

    await pressButtons("あしたの持ち物を共有");

    expect(system.shareText).toHaveBeenCalledWith(
      "5月12日(水)の持ち物\n\n■ はな：遠足\n☑ 水筒\n□ お弁当\n□ レジャーシート"
    );
  });
});
