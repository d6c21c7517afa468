import { screen } from "expo-router/testing-library";

import { formatCalendarEntry } from "../../../utils/calendarEntry";
import { createEvent } from "../../factories";
import { openApp, returnToForeground, setUpScreenTests } from "../app";
import { holdNextCall, listEntries, listStoredEvents } from "../device";
import {
  getButton,
  getHeading,
  listAnnouncements,
  openReview,
  pickDate,
  pressControl,
  pressButtons,
  pressTwice,
  typeText
} from "../interactions";
import { HANA, SHEET, TRIP } from "../records";

setUpScreenTests();

const FAMILY_CALENDAR = { exportCalendarId: "family" };

function openTrip(prepareDevice) {
  return openApp("/event/trip", { events: [TRIP], settings: FAMILY_CALENDAR }, prepareDevice);
}

async function exportTrip() {
  const device = await openTrip();
  await pressButtons("カレンダーに追加");
  return device;
}

describe("before an export", () => {
  test("a denied permission is explained, with a link to the system settings", async () => {
    const { system } = await openTrip(({ calendar }) =>
      calendar.setPermission("undetermined", "denied")
    );

    await pressButtons("カレンダーに追加");
    expect(getHeading("カレンダーを使えません")).toBeOnTheScreen();
    await pressButtons("設定を開く");

    expect(system.openSettings).toHaveBeenCalledTimes(1);
  });

  test("a device with no writable calendar says so", async () => {
    await openTrip(({ calendar }) => calendar.setCalendars([]));

    await pressButtons("カレンダーに追加");

    expect(getHeading("書き出し先がありません")).toBeOnTheScreen();
  });

  test("a deleted calendar is chosen again", async () => {
    const settings = { exportCalendarId: "deleted" };
    const device = await openApp("/event/trip", { events: [TRIP], settings });

    await pressButtons("カレンダーに追加");
    expect(screen.getByText(/前に選んだカレンダーが見つかりません/)).toBeOnTheScreen();
    await pressControl("radio", "家族、iCloud");

    expect(listEntries(device)).toEqual(["family 2027-05-12 遠足"]);
  });

  test("Settings says that a local calendar is not shared", async () => {
    await openApp("/settings");

    await pressButtons("書き出し先、未設定");
    await pressControl("radio", /^カレンダー、この端末のみ/);

    expect(screen.getByText(/家族とは共有されません/)).toBeOnTheScreen();
  });

  test("Settings shows the calendar again once it is allowed in the system settings", async () => {
    const { calendar } = await openApp("/settings", { settings: FAMILY_CALENDAR }, (device) =>
      device.calendar.setPermission("denied")
    );
    expect(getButton("書き出し先、許可が必要です")).toBeOnTheScreen();

    calendar.setPermission("granted");
    await returnToForeground();

    expect(getButton("書き出し先、家族（iCloud）")).toBeOnTheScreen();
  });
});

describe("exporting one event", () => {
  test("includes unsaved edits, and a double tap creates one entry", async () => {
    const device = await openTrip();
    await typeText("タイトル", "親子遠足");

    await pressTwice("カレンダーに追加");

    expect(listEntries(device)).toEqual(["family 2027-05-12 親子遠足"]);
  });

  test("saves no edits when the choice of calendar is cancelled", async () => {
    const device = await openApp("/event/trip", { events: [TRIP] });
    await typeText("タイトル", "親子遠足");

    await pressButtons("カレンダーに追加", "キャンセル");

    expect(await listStoredEvents(device)).toMatchObject([{ title: "遠足" }]);
  });

  test("reports a failure", async () => {
    await openTrip(({ calendar }) => calendar.setFailing(true));

    await pressButtons("カレンダーに追加");

    expect(getHeading("書き出せませんでした")).toBeOnTheScreen();
  });

  test("again recreates an entry that was deleted outside the app", async () => {
    const device = await exportTrip();
    await device.calendar.deleteEntry("entry-1");

    await pressButtons("書き出し済み");

    expect(listEntries(device)).toEqual(["family 2027-05-12 遠足"]);
  });
});

describe("an exported event", () => {
  test("does not say 書き出し済み beside unsaved edits", async () => {
    await exportTrip();

    await typeText("タイトル", "親子遠足");

    expect(screen.queryByText("書き出し済み")).toBeNull();
    expect(getButton("カレンダーを更新")).toBeOnTheScreen();
  });

  test("is marked when its entry could not be updated, until a retry succeeds", async () => {
    const device = await exportTrip();
    device.calendar.setFailing(true);
    await pickDate("日付、5月12日(水)", "2027-05-13");
    await pressButtons("保存");

    device.calendar.setFailing(false);
    await pressButtons(/カレンダー未更新$/, "更新");

    expect(listEntries(device)).toEqual(["family 2027-05-13 遠足"]);
    expect(getButton("書き出し済み")).toBeOnTheScreen();
  });

  test.each([
    ["カレンダーには残す", 1],
    ["カレンダーからも削除する", 0]
  ])("deleted with %s leaves %i entries", async (answer, entryCount) => {
    const device = await exportTrip();

    await pressButtons("予定を削除", "削除する", answer);

    expect(listEntries(device)).toHaveLength(entryCount);
    expect(await listStoredEvents(device)).toEqual([]);
  });

  test.each([
    ["/sheets/sheet", "おたよりを削除", "予定も削除する"],
    ["/child/hana", "お子さまを削除", "予定も削除する"],
    ["/settings", "すべてのデータを削除", "削除する"]
  ])("is asked about when %s deletes it", async (url, ...buttonNames) => {
    const link = { calendarId: "family", calendarEventId: "entry-1" };
    const events = [{ ...TRIP, ...link, scanId: "sheet", originScanId: "sheet", childId: "hana" }];
    const device = await openApp(url, { children: [HANA], scans: [SHEET], events });
    await device.calendar.createEntry("family", formatCalendarEntry(TRIP, HANA));

    await pressButtons(...buttonNames, "カレンダーからも削除する");

    expect(listEntries(device)).toEqual([]);
  });

  test("whose entry cannot be removed says so", async () => {
    const { calendar } = await exportTrip();
    calendar.setFailing(true);

    await pressButtons("予定を削除", "削除する", "カレンダーからも削除する");

    expect(screen.getByText(/カレンダーの1件は削除できませんでした/)).toBeOnTheScreen();
  });
});

describe("exporting many events", () => {
  const VISIT = { date: "2027-05-20", title: "参観" };
  const BOTH_ENTRIES = ["family 2027-05-12 遠足", "family 2027-05-20 参観"];

  async function openExportQuestion() {
    const events = [createEvent({ date: "2027-04-07" }), TRIP, createEvent(VISIT)];
    const device = await openApp("/settings", { events, settings: FAMILY_CALENDAR });
    await pressButtons("これからの予定をすべて書き出す");
    return device;
  }

  test("is offered after Register", async () => {
    const device = await openReview([{}, VISIT], { settings: FAMILY_CALENDAR });

    await pressButtons("2件を登録する", "カレンダーに追加");

    expect(listEntries(device)).toEqual(BOTH_ENTRIES);
  });

  test("after Register leaves out an event that was deleted since", async () => {
    await openReview([{}, VISIT], { settings: FAMILY_CALENDAR });
    await pressButtons("2件を登録する", "5月12日(水)、遠足", "予定を削除", "削除する");

    await pressButtons("カレンダーに追加");

    expect(screen.getByText("1件をカレンダーに書き出しました")).toBeOnTheScreen();
  });

  test("from Settings shows progress and skips past events", async () => {
    const device = await openExportQuestion();
    const finishFirstEntry = holdNextCall(device.calendar, "createEntry");

    await pressButtons("書き出す");
    expect(getHeading("書き出しています")).toBeOnTheScreen();
    await finishFirstEntry();

    expect(listEntries(device)).toEqual(BOTH_ENTRIES);
    expect(listAnnouncements()).toContain("2件をカレンダーに書き出しました");
  });

  test("names the events that failed, and retries only those", async () => {
    const device = await openExportQuestion();
    jest.spyOn(device.calendar, "createEntry").mockRejectedValueOnce(new Error("injected failure"));

    await pressButtons("書き出す");
    expect(screen.getByText(/1件は書き出し済みです.*5月12日\(水\) 遠足$/s)).toBeOnTheScreen();
    await pressButtons("再試行");

    expect(listEntries(device).sort()).toEqual(BOTH_ENTRIES);
  });
});
