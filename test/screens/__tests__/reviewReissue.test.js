import { screen } from "expo-router/testing-library";

import { createCandidate, createEvent } from "../../factories";
import { createMayDays, createScannedEvent } from "../../reviewHelpers";
import { restartApp, setUpScreenTests } from "../app";
import { listEntries, listReminders, listStoredEvents } from "../device";
import {
  getButton,
  getCheckbox,
  getRadio,
  listAnnouncements,
  listEventRows,
  openReview,
  pickDate,
  pressControl,
  pressButtons,
  selectTab,
  typeText
} from "../interactions";
import { DRAFT, SHEET } from "../records";

setUpScreenTests();

const SAVED = { events: [createScannedEvent({ items: ["水筒", "お弁当"] })] };

const RAIN_DATE = createEvent({ date: "2027-05-19", kind: "rainDate" });

function createSource(text) {
  return { pageIndex: 0, text, boundingBox: null };
}

async function scanAgain(device, candidates) {
  device.reader.setCandidates(candidates.map(createCandidate));
  await selectTab("撮影");
  await pressButtons("シャッター", "読み取る");
}

describe("a changed event", () => {
  test("shows what is added and removed, and keeps the parent's own item", async () => {
    const event = createScannedEvent({ items: ["お米"] }, { labels: ["お米", "酔い止め"] });
    await openReview([{ items: ["小麦粉"] }], { events: [event] });
    expect(screen.getByText("持ち物を追加：小麦粉\n持ち物を削除：お米")).toBeOnTheScreen();

    await pressControl("radio", "更新する");
    await pressButtons("1件を更新する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、持ち物 酔い止め・小麦粉"]);
  });

  test("loses no item to a notice that only adds one", async () => {
    await openReview([{ items: ["帽子"], source: createSource("帽子も持たせてください") }], SAVED);

    await pressButtons("変更を確認する", "更新する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、持ち物 水筒・お弁当・帽子"]);
  });

  test("loses an item that a notice says is not needed", async () => {
    await openReview([{ source: createSource("遠足の水筒は不要になりました") }], SAVED);

    await pressButtons("変更を確認する", "更新する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、持ち物 お弁当"]);
  });

  test("can take only the added items", async () => {
    await openReview([{ items: ["帽子"] }], SAVED);

    await pressButtons("変更を確認する", "追加だけする");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、持ち物 水筒・お弁当・帽子"]);
  });

  test("can keep an item that the new sheet omits", async () => {
    await openReview([{ items: ["水筒", "帽子"] }], SAVED);

    await pressButtons("お弁当を持ち物に追加");

    expect(screen.getByText("持ち物を追加：帽子")).toBeOnTheScreen();
  });

  test("takes a new note and start time, and keeps its end time", async () => {
    const event = createScannedEvent({ startTime: "09:00", endTime: "14:00", note: "駅に集合" });
    const device = await openReview([{ startTime: "09:30", note: "園に集合" }], {
      events: [event]
    });

    await pressControl("checkbox", "遠足を更新する");
    await pressButtons("1件を更新する");

    expect(await listStoredEvents(device)).toMatchObject([
      { startTime: "09:30", endTime: "14:00", note: "園に集合" }
    ]);
  });

  test("is asked about by Register, and reported as an update", async () => {
    await openReview([{ items: ["水筒"] }, { title: "参観", date: "2027-05-20" }], SAVED);

    await pressButtons("1件を登録する", "更新する");

    expect(listAnnouncements()).toEqual(
      expect.arrayContaining(["1件を更新しました", "1件を登録しました"])
    );
  });

  test("that the parent declines leaves only the sheet to save", async () => {
    await openReview([{ items: ["水筒"] }], SAVED);

    await pressButtons("変更を確認する", "そのままにする", "おたよりだけ保存");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、持ち物 水筒・お弁当"]);
  });
});

describe("a moved event", () => {
  const NEW_DATE = { date: "2027-05-26" };

  test("is moved with its items and title, also when the sheet adds (変更)", async () => {
    await openReview([{ ...NEW_DATE, title: "遠足（変更）" }], SAVED);
    expect(screen.getByText("日付：5月12日(水) → 5月26日(水)")).toBeOnTheScreen();

    await pressControl("radio", "日付を変更する");
    await pressButtons("1件を更新する");

    expect(listEventRows()).toEqual(["5月26日(水)、遠足、持ち物 水筒・お弁当"]);
  });

  test("is moved with all its days", async () => {
    const events = createMayDays([12, 13, 14]).map(createEvent);
    await openReview(createMayDays([19, 20]), { events });

    await pressControl("radio", "日付を変更する");
    await pressButtons("2件を更新、1件を削除する");

    expect(listEventRows()).toEqual(["5月19日(水)、遠足", "5月20日(木)、遠足"]);
  });

  test("replaces its rain date when it is moved there", async () => {
    const events = [...SAVED.events, createEvent({ ...NEW_DATE, kind: "rainDate" })];
    await openReview([NEW_DATE], { events });
    expect(screen.getByText(/→ 5月26日\(水\)\s予備日も削除：5月26日/)).toBeOnTheScreen();

    await pressButtons("変更を確認する", "日付を変更する");

    expect(listEventRows()).toEqual(["5月26日(水)、遠足、持ち物 水筒・お弁当"]);
  });

  test("is found by its first-read title after the parent renamed it", async () => {
    await openReview([NEW_DATE], { events: [createScannedEvent({}, { title: "動物園" })] });

    await pressButtons("1件を登録する", "日付を変更する");

    expect(listEventRows()).toEqual(["5月26日(水)、動物園"]);
  });

  test("asks about a rain date on its new date that may not be its own", async () => {
    const rainDate = createEvent({ ...NEW_DATE, title: "校外学習", kind: "rainDate" });
    await openReview([NEW_DATE], { events: [...SAVED.events, rainDate] });

    await pressButtons("1件を登録する", "日付を変更する");

    expect(screen.getAllByText(/校外学習/)).not.toHaveLength(0);
    expect(screen).toHavePathname("/review");
  });

  test("that was kept as one day of a range needs its new day selected", async () => {
    await openReview(createMayDays([24, 25, 26]), SAVED);

    await pressButtons("3件を登録する", "日付を変更する");
    expect(screen.getByText(/登録する日か、「毎日」をタップ/)).toBeOnTheScreen();
  });

  test("is taken for a monthly event, without a question, on next month's schedule", async () => {
    const device = await openReview([{ date: "2027-06-09" }], SAVED);
    expect(getRadio("別の予定にする")).toBeChecked();

    await pressButtons("1件を登録する");

    expect(await listStoredEvents(device)).toHaveLength(2);
  });

  test("is not saved while Register's question is cancelled", async () => {
    const device = await openReview([NEW_DATE], SAVED);

    await pressButtons("1件を登録する", "キャンセル");

    expect(await listStoredEvents(device)).toMatchObject([{ date: "2027-05-12" }]);
  });

  test("is added as another event when the move is turned on and off", async () => {
    const device = await openReview([NEW_DATE], SAVED);

    await pressControl("radio", "日付を変更する");
    await pressControl("radio", "別の予定にする");
    await pressButtons("1件を登録する");

    expect(await listStoredEvents(device)).toMatchObject([{ date: "2027-05-12" }, NEW_DATE]);
  });
});

describe("a cancelled event", () => {
  const CANCELLED = { warnings: ["cancelled"] };

  test("is deleted with its reminder", async () => {
    const device = await openReview([CANCELLED], SAVED);

    await pressControl("radio", "予定を削除する");
    await pressButtons("1件を削除する");

    expect(await listStoredEvents(device)).toEqual([]);
    expect(await listReminders(device)).toEqual([]);
  });

  test("names its rain date, which is deleted with it", async () => {
    const device = await openReview([CANCELLED], { events: [...SAVED.events, RAIN_DATE] });
    expect(screen.getByText(/予備日も削除：5月19日/)).toBeOnTheScreen();

    await pressButtons("変更を確認する", "予定を削除する");

    expect(await listStoredEvents(device)).toEqual([]);
  });

  test("that is only postponed can stay without a reminder, until its new date arrives", async () => {
    const source = createSource("12日の遠足は延期します");
    const device = await openReview([{ ...CANCELLED, source }], SAVED);
    expect(screen.getByText("登録済みの予定が延期になりました")).toBeOnTheScreen();
    await pressButtons("変更を確認する", "通知を止めて残す");
    expect(await listReminders(device)).toEqual([]);

    await scanAgain(device, [{ date: "2027-05-26" }]);
    await pressButtons("1件を登録する", "日付を変更する");

    expect(await listReminders(device)).toEqual(["2027-05-25 19:00 明日は遠足"]);
  });

  test("takes its calendar entry with it on request", async () => {
    const device = await openReview([{}], { settings: { exportCalendarId: "family" } });
    await pressButtons("1件を登録する", "カレンダーに追加");
    expect(listEntries(device)).toEqual(["family 2027-05-12 遠足"]);
    await scanAgain(device, [CANCELLED]);

    await pressButtons("変更を確認する", "予定を削除する", "カレンダーからも削除する");

    expect(listEntries(device)).toEqual([]);
  });

  test("that was never saved is unchecked, and says why", async () => {
    await openReview([CANCELLED]);

    expect(screen.getByText("おたよりに中止か延期と書かれています")).toBeOnTheScreen();
    expect(getButton("予定を選んでください")).toBeDisabled();
  });
});

test("deleting a reissued sheet with its events keeps those of the original", async () => {
  const event = createScannedEvent({}, { scanId: "sheet" });
  const candidates = [{ items: ["帽子"] }, { title: "参観", date: "2027-05-20" }];
  const device = await openReview(candidates, { scans: [SHEET, DRAFT], events: [event] });
  await pressButtons("1件を登録する", "更新する");
  await restartApp(device, "/sheets/draft");

  await pressButtons("おたよりを削除", "予定も削除する");

  expect(await listStoredEvents(device)).toMatchObject([{ title: "遠足" }]);
});

describe("a second photo of one sheet", () => {
  test("finds an event whose title and date the parent corrected, and says all is saved", async () => {
    const device = await openReview([{ title: "空き箱" }]);
    await typeText("タイトル", "図工の材料");
    await pickDate("日付、5月12日(水)", "2027-05-14");
    await pressButtons("1件を登録する");

    await scanAgain(device, [{ title: "空き箱" }]);

    expect(screen.getByText("直して登録済み：5月14日(金)「図工の材料」")).toBeOnTheScreen();
    expect(screen.getByText("すべて登録済みです")).toBeOnTheScreen();
  });

  test("does not bring back the rain date to which the event has been postponed", async () => {
    const events = [createScannedEvent({}, { date: "2027-05-19" })];

    await openReview([{}, { date: "2027-05-19", title: "遠足(予備日)", kind: "rainDate" }], {
      events
    });

    expect(screen.getByText("延期済み：5月19日(水)「遠足」")).toBeOnTheScreen();
    expect(getCheckbox("遠足(予備日)を登録する")).not.toBeChecked();
  });

  test("starts a slightly different title unchecked, naming the saved event", async () => {
    await openReview([{ title: "発音測定" }], { events: [createEvent({ title: "発育測定" })] });

    expect(screen.getByText("似た予定が登録済み：5月12日(水)「発育測定」")).toBeOnTheScreen();
    expect(getCheckbox("発音測定を登録する")).not.toBeChecked();
  });
});
