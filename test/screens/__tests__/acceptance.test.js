import { screen } from "expo-router/testing-library";

import { createEvent, createScan } from "../../factories";
import { advanceClockTo, openApp, restartApp, setUpScreenTests } from "../app";
import { listEntries, listReminders, listStoredChildren, listStoredEvents } from "../device";
import {
  getButton,
  getHeading,
  getRadio,
  listEventRows,
  pickDate,
  pickTime,
  pressControl,
  pressButtons,
  selectTab,
  typeText
} from "../interactions";
import { HANA, SORA, TRIP, TRIP_LABELS } from "../records";

setUpScreenTests();

test("1. empty start: Events shows the empty message and the Scan button", async () => {
  await openApp("/", { settings: { onboarded: false } });

  await pressButtons("あとで登録する", "次へ");

  expect(getHeading("おたよりを撮影して予定を追加しましょう")).toBeOnTheScreen();
  expect(getButton("おたよりを撮影")).toBeEnabled();
  expect(listEventRows()).toEqual([]);
});

test("2. add child: はな in pink appears in Settings and as a filter chip", async () => {
  const device = await openApp("/settings");

  await pressButtons("お子さまを追加");
  await typeText("名前", "はな");
  await pressControl("radio", "ピンク");
  await pressButtons("保存");

  expect(await listStoredChildren(device)).toMatchObject([{ name: "はな", color: "#E57F9A" }]);
  expect(getButton("はな")).toBeOnTheScreen();
  await selectTab("予定");
  expect(getRadio("はな")).toBeOnTheScreen();
});

test("3. scan and review: Review shows 5/12, 遠足 and 3 items, all editable", async () => {
  await openApp("/scan", { children: [HANA] });

  await pressButtons("シャッター", "読み取る");

  expect(getButton("日付、5月12日(水)")).toBeEnabled();
  expect(screen.getByLabelText("タイトル")).toHaveDisplayValue("遠足");
  expect(screen.getByLabelText("タイトル")).toBeEnabled();
  expect(screen.getAllByRole("button", { name: /を直す$/ })).toHaveLength(3);
  for (const label of TRIP_LABELS) expect(getButton(`${label}を直す`)).toBeEnabled();
});

test("4. correction before save: only the corrected date 5/13 is saved", async () => {
  const device = await openApp("/scan", { children: [HANA] });
  await pressButtons("シャッター", "読み取る");

  await pickDate("日付、5月12日(水)", "2027-05-13");
  await pressButtons("1件を登録する");

  expect(listEventRows()).toEqual(["5月13日(木)、遠足、はな、持ち物 水筒・お弁当・レジャーシート"]);
  expect(await listStoredEvents(device)).toMatchObject([{ date: "2027-05-13" }]);
});

test("5. reminder: 明日は遠足 arrives at 19:00 with the 3 items", async () => {
  const { notifier } = await openApp("/scan", { time: "2027-05-11T18:50" });
  await pressButtons("シャッター", "読み取る", "1件を登録する");

  await advanceClockTo("2027-05-11T19:00");
  notifier.deliverDue();

  expect(notifier.getDelivered()).toMatchObject([
    {
      fireAt: new Date("2027-05-11T19:00"),
      title: "明日は遠足",
      body: "持ち物：水筒・お弁当・レジャーシート"
    }
  ]);
});

test("6. reminder time change: all three reminders move to 20:30", async () => {
  const dates = ["2027-05-12", "2027-05-20", "2027-06-01"];
  const device = await openApp("/settings", { events: dates.map((date) => createEvent({ date })) });

  await pickTime("前日の通知、19:00", "20:30");

  expect(await listReminders(device)).toEqual([
    "2027-05-11 20:30 明日は遠足",
    "2027-05-19 20:30 明日は遠足",
    "2027-05-31 20:30 明日は遠足"
  ]);
});

test("7. filter: a chip shows only that child's events, also after a restart", async () => {
  const device = await openApp("/", {
    children: [HANA, SORA],
    events: [createEvent({ childId: "hana" }), createEvent({ childId: "sora", title: "参観" })]
  });

  await pressControl("radio", "はな");

  expect(listEventRows()).toEqual(["5月12日(水)、遠足、はな"]);
  await restartApp(device);
  expect(getRadio("はな")).toBeChecked();
  expect(listEventRows()).toEqual(["5月12日(水)、遠足、はな"]);
});

test("8. offline: Read is disabled, the message shows and the draft is kept", async () => {
  const device = await openApp("/scan", {}, ({ network }) => network.setOffline(true));

  await pressButtons("シャッター");

  expect(getButton("読み取る")).toBeDisabled();
  expect(screen.getByText("オフラインのため読み取れません")).toBeOnTheScreen();
  await restartApp(device, "/scan");
  expect(getButton("1ページ目を見る")).toBeOnTheScreen();
});

test("9. export: the entry is in the chosen calendar and the event says 書き出し済み", async () => {
  const device = await openApp("/event/trip", { events: [TRIP] });

  await pressButtons("カレンダーに追加");
  await pressControl("radio", "家族、iCloud");

  expect(listEntries(device)).toEqual(["family 2027-05-12 遠足"]);
  expect(getButton("書き出し済み")).toBeOnTheScreen();
});

// The server infers the year; e2e/flows/reading.spec.js checks that against the real one.
test("10. year rollover: the app sends the device's date, and shows a next-year date with its year", async () => {
  const { reader } = await openApp("/scan", { time: "2027-12-10T08:00" });
  reader.setCandidates([{ date: "2028-01-08", title: "始業式", items: [], confidence: 0.9 }]);
  const read = jest.spyOn(reader, "read");

  await pressButtons("シャッター", "読み取る");

  expect(read).toHaveBeenCalledWith(
    { pagePaths: ["photos/page-1.jpg"] },
    "2027-12-10",
    expect.anything()
  );
  expect(getButton("日付、2028年1月8日(土)")).toBeOnTheScreen();
});

test("11. delete all: the lists are empty and no notification is pending", async () => {
  const device = await openApp("/settings", {
    children: [HANA],
    scans: [createScan({ id: "sheet" })],
    events: [{ ...TRIP, scanId: "sheet" }]
  });
  expect(await listReminders(device)).toHaveLength(1);

  await pressButtons("すべてのデータを削除", "削除する");

  expect(getHeading("おたよりを撮影して予定を追加しましょう")).toBeOnTheScreen();
  expect(await listReminders(device)).toEqual([]);
  expect(await device.photos.list()).toEqual([]);
  await selectTab("撮影");
  await pressButtons("下書きと過去のおたより");
  expect(getHeading("おたよりはまだありません")).toBeOnTheScreen();
});
