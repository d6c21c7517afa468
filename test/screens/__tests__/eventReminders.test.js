import { screen } from "expo-router/testing-library";

import { createEvent } from "../../factories";
import { createWeeklyItem } from "../../routineFactories";
import { openApp, returnToForeground, setUpScreenTests } from "../app";
import { listReminders } from "../device";
import {
  getButton,
  openReview,
  pickTime,
  pressControl,
  pressButtons,
  typeText
} from "../interactions";
import { TRIP } from "../records";

setUpScreenTests();

const OFFER_TITLE = "朝の通知をオンにしますか？";

function getReminderSwitch(detail) {
  return screen.getByRole("switch", { name: `前日の通知、${detail}` });
}

async function deliverAt({ notifier }, time) {
  jest.setSystemTime(new Date(time));
  notifier.deliverDue();
  await returnToForeground();
}

describe("the event form says what is pending", () => {
  test.each([
    ["it is scheduled", {}, "5/11 19:00"],
    ["notifications are off", { permission: "denied" }, "通知がオフのため届きません"],
    ["scheduling failed", { isFailing: true }, "通知を予約できませんでした"]
  ])("when %s", async (_, notifierState, detail) => {
    await openApp("/event/trip", { events: [TRIP] }, ({ notifier }) =>
      notifier.store.update(notifierState)
    );

    expect(getReminderSwitch(detail)).toBeChecked();
  });

  test("when the event is beyond the nearest 60", async () => {
    const weeklyItems = [createWeeklyItem("水筒", [1, 2, 3, 4, 5])];

    await openApp("/event/trip", { events: [{ ...TRIP, date: "2027-12-01" }], weeklyItems });

    expect(getReminderSwitch("日にちが近づいたら予約します")).toBeChecked();
  });

  test("when it has been delivered", async () => {
    const device = await openApp("/event/trip", { events: [TRIP] });

    await deliverAt(device, "2027-05-11T19:30");

    expect(getReminderSwitch("通知済みです")).toBeChecked();
  });

  test("when the event is not saved yet", async () => {
    await openApp("/event/new?date=2027-05-12");

    expect(getReminderSwitch("保存すると有効になります")).toBeChecked();
  });
});

test("an event can also remind 3 days ahead", async () => {
  const events = [createEvent({ id: "craft", date: "2027-05-20", title: "工作" })];
  const device = await openApp("/event/craft", { events });

  await pressButtons("早めの通知、なし");
  await pressControl("radio", "3日前");
  await pressButtons("保存", /^5月20日/);

  expect(getButton("早めの通知、5/17 19:00、3日前")).toBeOnTheScreen();
  expect(await listReminders(device)).toEqual([
    "2027-05-17 19:00 3日後は工作",
    "2027-05-19 19:00 明日は工作"
  ]);
});

describe("saving tomorrow's event", () => {
  async function saveTripAt(time, settings) {
    const device = await openApp("/event/new?date=2027-05-12", {
      time: `2027-05-11T${time}`,
      settings
    });
    await typeText("タイトル", "遠足");
    await typeText("新しい持ち物", "水筒");
    await pressButtons("保存");
    return device;
  }

  test("before the evening reminder offers nothing", async () => {
    await saveTripAt("18:30");

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("after the evening reminder offers the morning reminder", async () => {
    const device = await saveTripAt("20:30");

    await pressButtons("朝7:00に通知する");

    expect(await listReminders(device)).toEqual(["2027-05-12 07:00 今日の持ち物、あと1つ"]);
  });

  test("after the evening reminder lets the parent choose the morning's time", async () => {
    const device = await saveTripAt("20:30");

    await pickTime("時刻を選ぶ", "06:15");

    expect(await listReminders(device)).toEqual(["2027-05-12 06:15 今日の持ち物、あと1つ"]);
  });

  test("with the morning reminder on says when it comes", async () => {
    await saveTripAt("20:30", { morningReminderTime: "06:30" });

    expect(screen.getByText(/明日の朝6:30に通知します/)).toBeOnTheScreen();
  });

  test("without items says that the morning reminder will not list it", async () => {
    await openApp("/event/new?date=2027-05-12", { time: "2027-05-11T20:30" });
    await typeText("タイトル", "遠足");

    await pressButtons("保存", "朝7:00に通知する");

    expect(screen.getByText(/この予定の通知は届きません/)).toBeOnTheScreen();
  });

  test("from Review after the evening reminder offers the morning reminder", async () => {
    await openReview([{ date: "2027-05-12" }], { time: "2027-05-11T20:30" });

    await pressButtons("1件を登録する");

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test("offers nothing when its reminder has already been delivered", async () => {
    const device = await openApp("/event/trip", { events: [TRIP] });
    await deliverAt(device, "2027-05-11T20:30");

    await typeText("メモ", "8時集合");
    await pressButtons("保存");

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
