import { screen } from "expo-router/testing-library";

import { createEvent } from "../../factories";
import { createWeeklyItem } from "../../routineFactories";
import { advanceClockTo, openApp, returnToForeground, setUpScreenTests } from "../app";
import { listReminders } from "../device";
import { pickTime, pressControl, pressButtons } from "../interactions";
import { HANA, TRIP } from "../records";

setUpScreenTests();

const VISIT = createEvent({ date: "2027-05-20", title: "参観" });

describe("the next reminder", () => {
  test("is the following one after a reminder fired in the background", async () => {
    await openApp("/settings", { events: [TRIP, VISIT], time: "2027-05-11T18:00" });
    expect(screen.getByText("明日は遠足")).toBeOnTheScreen();

    jest.setSystemTime(new Date("2027-05-11T20:00"));
    await returnToForeground();

    expect(screen.getByText("明日は参観")).toBeOnTheScreen();
  });

  test("is the following one after a reminder fired with Settings open", async () => {
    await openApp("/settings", { events: [TRIP, VISIT], time: "2027-05-11T18:58" });

    await advanceClockTo("2027-05-11T19:01");

    expect(screen.getByText("次の通知　5月19日(水) 19:00")).toBeOnTheScreen();
  });

  test.each([
    ["notifications are off", { permission: "denied" }, "通知がオフのため届きません"],
    ["scheduling failed", { isFailing: true }, "予約できている通知はありません"]
  ])("is not announced when %s", async (_, notifierState, expected) => {
    await openApp("/settings", { events: [TRIP] }, ({ notifier }) =>
      notifier.store.update(notifierState)
    );

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText("明日は遠足")).toBeNull();
  });
});

describe("the evening time", () => {
  test("is offered in 5-minute steps", async () => {
    await openApp("/settings");

    await pressButtons("前日の通知、19:00");

    expect(screen.getByTestId("dateTimePicker")).toHaveProp("minuteInterval", 5);
  });

  test("applies from tomorrow when it has passed today, and says so", async () => {
    const device = await openApp("/settings", { events: [TRIP, VISIT], time: "2027-05-11T18:00" });

    await pickTime("前日の通知、19:00", "17:00");

    expect(await listReminders(device)).toEqual([
      "2027-05-11 19:00 明日は遠足",
      "2027-05-19 17:00 明日は参観"
    ]);
    expect(
      screen.getByText("今日の通知は19:00に届きます。明日から17:00になります。")
    ).toBeOnTheScreen();
  });
});

describe("the morning reminder", () => {
  test("is off by default, and is then sent at the chosen time", async () => {
    const device = await openApp("/settings", { events: [TRIP] });
    expect(screen.getByRole("switch", { name: /^朝の通知/ })).not.toBeChecked();

    await pressControl("switch", /^朝の通知/);
    await pickTime("朝の通知の時刻、7:00", "06:30");

    expect(await listReminders(device)).toContain("2027-05-12 06:30 今日の持ち物、あと3つ");
  });

  test("is cancelled when the last item is packed", async () => {
    const settings = { morningReminderTime: "07:00" };
    const events = [createEvent({ date: "2027-05-11", labels: ["水筒"] })];
    const device = await openApp("/", { events, settings, time: "2027-05-10T20:00" });
    expect(await listReminders(device)).toEqual(["2027-05-11 07:00 今日の持ち物、あと1つ"]);

    await pressControl("checkbox", "水筒");

    expect(await listReminders(device)).toEqual([]);
  });
});

test("the default for deadlines adds an advance reminder to a saved deadline", async () => {
  const events = [createEvent({ date: "2027-05-20", title: "集金", kind: "deadline" })];
  const device = await openApp("/settings", { events });

  await pressButtons("しめきりの早めの通知、なし");
  await pressControl("radio", "1週間前");

  expect(await listReminders(device)).toEqual([
    "2027-05-13 19:00 1週間後は集金",
    "2027-05-19 19:00 明日は集金"
  ]);
});

describe("sharing the coming week", () => {
  const SHARE_LABEL = "1週間の予定を家族に送る";

  test("sends the seven days from tomorrow as text", async () => {
    const events = [
      { ...TRIP, childId: "hana", dismissalTime: "12:10" },
      createEvent({ date: "2027-05-14", title: "集金", kind: "deadline" }),
      createEvent({ date: "2027-05-18", title: "参観" })
    ];
    const weeklyItems = [createWeeklyItem("上履き", [1], "hana")];
    const { system } = await openApp("/settings", { children: [HANA], events, weeklyItems });

    await pressButtons(SHARE_LABEL);

    expect(system.shareText).toHaveBeenCalledWith(
      [
        "5月11日(火)〜5月17日(月)の予定",
        "■ 5月12日(水)\n・はな：遠足 12:10下校\n　水筒・お弁当・レジャーシート",
        "■ 5月14日(金)\n・集金（しめきり）",
        "■ 5月17日(月)\n・はな：いつもの持ち物\n　上履き"
      ].join("\n\n")
    );
  });

  test("says so when the week is empty", async () => {
    const { system } = await openApp("/settings");

    await pressButtons(SHARE_LABEL);

    expect(screen.getByText("明日からの1週間に予定はありません")).toBeOnTheScreen();
    expect(system.shareText).not.toHaveBeenCalled();
  });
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
