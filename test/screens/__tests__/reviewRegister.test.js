import { screen } from "expo-router/testing-library";

import { setUpScreenTests } from "../app";
import { failNextWrite, holdNextCall, listReminders, listStoredEvents } from "../device";
import {
  getButton,
  getCheckbox,
  getHeading,
  listAnnouncements,
  listEventRows,
  openReview,
  pressControl,
  pressButtons,
  pressTwice,
  selectTab,
  typeText
} from "../interactions";
import { HANA, SORA } from "../records";
import { listClosedRows } from "../reviewRows";

setUpScreenTests();

const VISIT = { date: "2027-05-20", title: "参観" };

describe("Register", () => {
  test("saves only the checked candidates, once on a double tap", async () => {
    await openReview([{}, VISIT]);
    await pressControl("checkbox", "遠足を登録する");

    await pressTwice("1件を登録する");

    expect(listEventRows()).toEqual(["5月20日(木)、参観"]);
  });

  test("leaves the capture screen empty for the next sheet", async () => {
    await openReview([{}]);

    await pressButtons("1件を登録する");
    await selectTab("撮影");

    expect(getButton("読み取る")).toBeDisabled();
  });

  test("widens a filter that would hide the new events", async () => {
    const settings = { eventFilter: "sora" };
    await openReview([{}], { children: [HANA, SORA], childId: "hana", settings });

    await pressButtons("1件を登録する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、はな"]);
  });

  test("keeps the edits when the write fails", async () => {
    const device = await openReview([{}]);
    await typeText("タイトル", "親子遠足");
    failNextWrite(device);

    await pressButtons("1件を登録する");
    expect(getHeading("登録できませんでした")).toBeOnTheScreen();
    await pressButtons("閉じる", "1件を登録する");

    expect(listEventRows()).toEqual(["5月12日(水)、親子遠足"]);
  });

  test("does not show the rows as 登録済み while they are exported", async () => {
    const settings = { shouldExportNewEvents: true, exportCalendarId: "family" };
    const device = await openReview([{}], { settings });
    const releaseExport = holdNextCall(device.calendar, "createEntry");

    await pressButtons("1件を登録する");

    expect(getCheckbox("遠足を登録する")).toBeChecked();
    await releaseExport();
  });

  test("saves the dismissal time", async () => {
    const device = await openReview([{ dismissalTime: "12:10" }]);

    await pressButtons("1件を登録する");

    expect(await listStoredEvents(device)).toMatchObject([{ dismissalTime: "12:10" }]);
  });

  test("gives only deadlines the default advance reminder", async () => {
    const settings = { deadlineAdvanceDayCount: 3 };
    const device = await openReview([{}, { ...VISIT, kind: "deadline" }], { settings });

    await pressButtons("2件を登録する");

    const events = await listStoredEvents(device);
    expect(events.map((event) => event.advanceReminderDayCount)).toEqual([null, 3]);
  });

  test("offers 朝の通知 for tomorrow's event after the evening reminder's time", async () => {
    await openReview([{ items: ["水筒"] }], { time: "2027-05-11T20:30" });

    await pressButtons("1件を登録する");

    expect(screen.getAllByText(/朝の通知/)).not.toHaveLength(0);
  });

  test("names a rain date as one in the reminder", async () => {
    const device = await openReview([{ date: "2027-05-19", kind: "rainDate" }]);

    await pressButtons("1件を登録する");

    expect(await listReminders(device)).toEqual(["2027-05-18 19:00 明日は遠足（予備日）"]);
  });

  test("announces the reading and its result", async () => {
    await openReview([{}, VISIT]);

    await pressButtons("2件を登録する");

    expect(listAnnouncements()).toEqual(
      expect.arrayContaining(["2件見つかりました", "2件を登録しました"])
    );
  });

  test("saves all of 100 candidates, of which few are rendered", async () => {
    const candidates = Array.from({ length: 100 }, (_, index) => ({ title: `行事${index}` }));
    const device = await openReview(candidates);
    expect(listClosedRows().length).toBeLessThan(40);

    await pressButtons("100件を登録する");

    expect(await listStoredEvents(device)).toHaveLength(100);
  });
});
