import { screen } from "expo-router/testing-library";

import { advanceClockTo, openApp, setUpScreenTests } from "../app";
import { listEntries, listStoredEvents } from "../device";
import { openReview, pressControl, pressButtons, typeText } from "../interactions";
import { TRIP } from "../records";

setUpScreenTests();

const AUTO_EXPORT = { exportCalendarId: "family", shouldExportNewEvents: true };

test.each([
  ["元のカレンダーに残す", "family"],
  ["新しいカレンダーへ移す", "local"],
  ["キャンセル", "family"]
])(
  "exporting to another calendar, answered with %s, leaves the entry in %s",
  async (answer, calendarId) => {
    const settings = { exportCalendarId: "family" };
    const device = await openApp("/settings", { events: [TRIP], settings });
    await pressButtons("これからの予定をすべて書き出す", "書き出す", /^書き出し先/);
    await pressControl("radio", /^カレンダー、/);

    await pressButtons("これからの予定をすべて書き出す", "書き出す", answer);

    expect(listEntries(device)).toEqual([`${calendarId} 2027-05-12 遠足`]);
  }
);

describe("exporting new events automatically", () => {
  const SWITCH_NAME = "新しい予定を自動で書き出す";

  test("is turned on once a calendar is chosen", async () => {
    await openApp("/settings");

    await pressControl("switch", SWITCH_NAME);
    await pressControl("radio", "家族、iCloud");

    expect(screen.getByRole("switch", { name: SWITCH_NAME })).toBeChecked();
  });

  test("stays off without permission", async () => {
    await openApp("/settings", {}, ({ calendar }) => calendar.setPermission("denied"));

    await pressControl("switch", SWITCH_NAME);
    await pressButtons("閉じる");

    expect(screen.getByRole("switch", { name: SWITCH_NAME })).not.toBeChecked();
  });

  test("includes the events that Review registers", async () => {
    const device = await openReview([{}], { settings: AUTO_EXPORT });

    await pressButtons("1件を登録する");

    expect(listEntries(device)).toEqual(["family 2027-05-12 遠足"]);
  });
});

describe("an automatic export that fails", () => {
  async function addEventWithFailingCalendar() {
    const device = await openApp("/event/new", { settings: AUTO_EXPORT });
    device.calendar.setFailing(true);
    await typeText("タイトル", "参観");
    await pressButtons("保存");
    await advanceClockTo("2027-05-10T12:01");
    return device;
  }

  test("is shown on Events, and can be retried there", async () => {
    const device = await addEventWithFailingCalendar();
    expect(screen.getByText("カレンダーに未反映 1件")).toBeOnTheScreen();
    device.calendar.setFailing(false);

    await pressButtons("再試行");

    expect(listEntries(device)).toEqual(["family 2027-05-11 参観"]);
  });

  test("can be discarded, which keeps the event", async () => {
    const device = await addEventWithFailingCalendar();

    await pressButtons("再試行", "再試行をやめる");

    expect(screen.queryByText(/カレンダーに未反映/)).toBeNull();
    expect(await listStoredEvents(device)).toMatchObject([{ title: "参観", calendarId: null }]);
  });
});
