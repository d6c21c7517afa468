import { screen } from "expo-router/testing-library";

import { createEvent } from "../../factories";
import { advanceClockTo, openApp, setUpScreenTests } from "../app";
import { listEntries, listReminders, listStoredEvents } from "../device";
import { getHeading, pickDate, pressButtons, selectTab, typeText } from "../interactions";
import { HANA, SORA, TRIP } from "../records";

setUpScreenTests();

const RAIN_DATE = createEvent({ date: "2027-05-19", kind: "rainDate" });
const FAMILY_CALENDAR = { exportCalendarId: "family" };

async function describeStoredEvents(device) {
  return (await listStoredEvents(device)).map(({ date, title }) => `${date} ${title}`);
}

test.each([
  ["予備日（5月19日(水)）も削除する", []],
  ["この予定だけ削除する", ["2027-05-19 遠足"]]
])("deleting an outing with %s leaves %j", async (answer, expectedEvents) => {
  const device = await openApp("/event/trip", { events: [TRIP, RAIN_DATE] });

  await pressButtons("予定を削除", answer);

  expect(await describeStoredEvents(device)).toEqual(expectedEvents);
});

test("copying an outing to a sibling copies its rain date", async () => {
  const events = [TRIP, RAIN_DATE].map((event) => ({ ...event, childId: "hana" }));
  const device = await openApp("/event/trip", { children: [HANA, SORA], events });

  await pressButtons(/そらにコピー/);

  const copies = (await listStoredEvents(device)).filter(({ childId }) => childId === "sora");
  expect(copies).toMatchObject([{ date: "2027-05-12" }, { date: "2027-05-19", kind: "rainDate" }]);
});

describe("延期する", () => {
  function openTrip(otherEvents, deviceOptions) {
    const events = [TRIP, ...otherEvents];
    return openApp("/event/trip", { events, settings: FAMILY_CALENDAR, ...deviceOptions });
  }

  test("replaces the rain date, and moves the reminder and the calendar entry", async () => {
    const device = await openTrip([RAIN_DATE]);

    await pressButtons("カレンダーに追加", /^延期する/, "5月19日(水)に延期する");

    expect(await describeStoredEvents(device)).toEqual(["2027-05-19 遠足"]);
    expect(await listReminders(device)).toEqual(["2027-05-18 19:00 明日は遠足"]);
    expect(listEntries(device)).toEqual(["family 2027-05-19 遠足"]);
  });

  test("drops the sheet's remark about the rain date that it replaces", async () => {
    const readNote = "雨天の場合は19日に行います。";
    const trip = { ...TRIP, note: `${readNote}\n班はA`, reading: { pageIndex: 0, note: readNote } };
    const device = await openApp("/event/trip", { events: [trip, RAIN_DATE] });

    await pressButtons(/^延期する/, "5月19日(水)に延期する");

    expect(await listStoredEvents(device)).toMatchObject([{ note: "班はA" }]);
  });

  test("offers each rain date", async () => {
    const device = await openTrip([
      RAIN_DATE,
      createEvent({ date: "2027-05-26", kind: "rainDate" })
    ]);

    await pressButtons(/^延期する/, "5月26日(水)に延期する");

    expect(await describeStoredEvents(device)).toEqual(["2027-05-26 遠足"]);
  });

  test("without a rain date asks for a date", async () => {
    const device = await openTrip([]);

    await pickDate(/^延期する/, "2027-05-26");

    expect(await describeStoredEvents(device)).toEqual(["2027-05-26 遠足"]);
  });

  test.each([
    ["before the event", "2027-05-10T12:00", "2027-05-11"],
    ["in the past", "2027-05-20T12:00", "2027-05-15"]
  ])("refuses a date %s", async (_, time, date) => {
    await openTrip([], { time });

    await pickDate(/^延期する/, date);

    expect(getHeading("延期できません")).toBeOnTheScreen();
  });

  test.each([
    ["5月19日(水)に延期する", "2027-05-19 春の遠足"],
    ["キャンセル", "2027-05-12 遠足"]
  ])("with unsaved edits, answered with %s, stores %s", async (answer, expected) => {
    const device = await openTrip([RAIN_DATE]);
    await typeText("タイトル", "春の遠足");

    await pressButtons(/^延期する/, answer);

    expect((await describeStoredEvents(device))[0]).toBe(expected);
  });

  test("says that the rain date's entry could not be removed, and retries from Events", async () => {
    const device = await openApp("/settings", {
      events: [TRIP, RAIN_DATE],
      time: "2027-05-12T08:00",
      settings: FAMILY_CALENDAR
    });
    await pressButtons("これからの予定をすべて書き出す", "書き出す");
    await selectTab("予定");
    jest.spyOn(device.calendar, "deleteEntry").mockRejectedValueOnce(new Error("injected failure"));

    await pressButtons("延期になった", "5月19日(水)に延期する");
    expect(screen.getByText(/延期しましたが、カレンダーは更新できませんでした/)).toBeOnTheScreen();
    await advanceClockTo("2027-05-12T08:01");
    await pressButtons("再試行");

    expect(listEntries(device)).toEqual(["family 2027-05-19 遠足"]);
  });
});

test.each([
  ["予備日を置き換える", ["2027-05-19 親子遠足"]],
  ["両方残す", ["2027-05-19 親子遠足", "2027-05-19 遠足予備日"]],
  ["キャンセル", ["2027-05-12 親子遠足", "2027-05-19 遠足予備日"]]
])(
  "editing the date to an unsure rain date, answered with %s, leaves %j",
  async (answer, expected) => {
    const rainDate = createEvent({ title: "遠足予備日", date: "2027-05-19" });
    const device = await openApp("/event/trip", {
      events: [{ ...TRIP, title: "親子遠足" }, rainDate]
    });
    await pickDate(/^日付/, "2027-05-19");

    await pressButtons("保存", answer);

    expect(await describeStoredEvents(device)).toEqual(expected);
  }
);

describe("the question on Events", () => {
  function openEvents(time, rainDate = RAIN_DATE) {
    return openApp("/", { events: [TRIP, rainDate], time });
  }

  test.each([
    ["2027-05-11T20:00", 0],
    ["2027-05-12T06:00", 1],
    ["2027-05-19T06:00", 1],
    ["2027-05-20T06:00", 0]
  ])("at %s is shown %i times", async (time, expected) => {
    await openEvents(time);

    expect(screen.queryAllByRole("heading", { name: /^遠足は予定どおり/ })).toHaveLength(expected);
  });

  test("is asked for a rain date that only its title names", async () => {
    await openEvents("2027-05-13T12:00", createEvent({ title: "遠足予備日", date: "2027-05-19" }));

    expect(getHeading("遠足は予定どおりでしたか？")).toBeOnTheScreen();
  });

  test("follows the child filter", async () => {
    const events = [TRIP, RAIN_DATE].map((event) => ({ ...event, childId: "hana" }));
    const settings = { eventFilter: "sora" };

    await openApp("/", { children: [HANA, SORA], events, settings, time: "2027-05-13T12:00" });

    expect(screen.queryByText(/予定どおり/)).toBeNull();
  });

  test("answered with 予定どおり deletes the rain date and its reminder", async () => {
    const device = await openEvents("2027-05-13T12:00");

    await pressButtons("予定どおり", "予備日を削除する");

    expect(await describeStoredEvents(device)).toEqual(["2027-05-12 遠足"]);
    expect(await listReminders(device)).toEqual([]);
  });

  test("can keep a rain date that has items of its own, and is then no longer asked", async () => {
    const rainDate = createEvent({ date: "2027-05-19", kind: "rainDate", labels: ["おにぎり"] });
    const device = await openEvents("2027-05-13T12:00", rainDate);

    await pressButtons("予定どおり", "持ち物の予定として残す");

    expect(await device.notifier.pending()).toMatchObject([
      { title: "明日はおにぎりの日", body: "持ち物：おにぎり" }
    ]);
    expect(screen.queryByText(/予定どおり/)).toBeNull();
  });

  test("answered with 延期になった moves the outing to its rain date", async () => {
    const device = await openEvents("2027-05-13T12:00");

    await pressButtons("延期になった", "5月19日(水)に延期する");

    expect(await describeStoredEvents(device)).toEqual(["2027-05-19 遠足"]);
  });
});
