import { screen } from "expo-router/testing-library";

import { openApp, returnToForeground, runUntilIdle, setUpScreenTests } from "../app";
import { listReminders } from "../device";
import {
  getButton,
  getCheckbox,
  getHeading,
  listEventRows,
  openReview,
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

describe("first launch", () => {
  const EXACT_ALARM_QUESTION = "時刻どおりに通知しますか？";

  function openLastStep(notifierChanges, promptAnswer = "granted") {
    return openApp("/notifications", { settings: { onboarded: false } }, ({ notifier }) => {
      notifier.store.update({ permission: "undetermined", promptAnswer });
      Object.assign(notifier, { openExactAlarmSettings: jest.fn(async () => {}) }, notifierChanges);
    });
  }

  test("offers exact alarms where they are off by default", async () => {
    const { notifier } = await openLastStep({ areExactAlarmsOffByDefault: true });

    await pressButtons("次へ", "設定を開く");

    expect(notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1);
    expect(getButton("おたよりを撮影")).toBeOnTheScreen();
  });

  test.each([
    ["they are on by default", false, "granted"],
    ["notifications were refused", true, "denied"]
  ])("does not offer exact alarms when %s", async (_, areExactAlarmsOffByDefault, answer) => {
    await openLastStep({ areExactAlarmsOffByDefault }, answer);

    await pressButtons("次へ");

    expect(screen.queryByText(EXACT_ALARM_QUESTION)).toBeNull();
    expect(getButton("おたよりを撮影")).toBeOnTheScreen();
  });
});
