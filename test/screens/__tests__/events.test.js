import { fireEvent, screen } from "expo-router/testing-library";
import { FlatList } from "react-native";

import { createEvent } from "../../factories";
import {
  advanceClockTo,
  openApp,
  returnToForeground,
  runUntilIdle,
  setUpScreenTests
} from "../app";
import { holdNextCall } from "../device";
import {
  getHeading,
  getRadio,
  listEventRows,
  openReview,
  pressControl,
  pressButtons,
  selectTab,
  typeText
} from "../interactions";
import { DRAFT, HANA, SORA, TRIP, TRIP_LABELS } from "../records";

setUpScreenTests();

describe("the list", () => {
  const EVENTS = [
    createEvent({ date: "2027-06-01", title: "参観" }),
    createEvent({ date: "2027-05-10", title: "健診", startTime: "09:30" }),
    createEvent({ date: "2027-05-09", title: "母の日" }),
    createEvent({ date: "2027-04-07", title: "入園式" })
  ];

  test("starts today, and 過去 lists earlier events from the latest", async () => {
    await openApp("/", { events: EVENTS });
    expect(listEventRows()).toEqual(["5月10日(月)、健診、9:30", "6月1日(火)、参観"]);

    await pressControl("radio", "過去");

    expect(listEventRows()).toEqual(["5月9日(日)、母の日", "4月7日(水)、入園式"]);
  });

  test("drops yesterday's events at midnight", async () => {
    await openApp("/", { events: EVENTS, time: "2027-05-10T23:59" });

    await advanceClockTo("2027-05-11T00:00");

    expect(listEventRows()).toEqual(["6月1日(火)、参観"]);
  });

  test("moves to the new day on return to the foreground", async () => {
    await openApp("/", { events: EVENTS });

    jest.setSystemTime(new Date("2027-05-11T07:00"));
    await returnToForeground();

    expect(listEventRows()).toEqual(["6月1日(火)、参観"]);
  });

  test("shows three items and counts the rest", async () => {
    await openApp("/", { events: [createEvent({ labels: [...TRIP_LABELS, "帽子", "雨具"] })] });

    expect(screen.getByText("レジャーシート")).toBeOnTheScreen();
    expect(screen.queryByText("帽子")).toBeNull();
    expect(screen.getByText("+2")).toBeOnTheScreen();
  });

  test("shows the dismissal time", async () => {
    await openApp("/", { events: [createEvent({ title: "個人面談", dismissalTime: "13:30" })] });

    expect(listEventRows()).toEqual(["5月12日(水)、個人面談、13:30下校"]);
    expect(screen.getByText("13:30下校")).toBeOnTheScreen();
  });

  test("widens the filter when an event is saved for another child", async () => {
    const options = { children: [HANA, SORA], settings: { eventFilter: "hana" } };
    await openApp("/event/new?date=2027-05-12&childId=sora", options);

    await typeText("タイトル", "遠足");
    await pressButtons("保存");

    expect(getRadio("すべて")).toBeChecked();
    expect(listEventRows()).toEqual(["5月12日(水)、遠足、そら"]);
  });

  test("leads to the library of sheets", async () => {
    await openApp("/");

    await pressButtons("おたより");

    expect(screen).toHavePathname("/sheets");
  });

  test("filters by 未設定", async () => {
    const events = [createEvent({ childId: "hana" }), createEvent({ title: "町内会" })];
    await openApp("/", { children: [HANA], events });

    await pressControl("radio", "未設定");

    expect(listEventRows()).toEqual(["5月12日(水)、町内会"]);
  });

  test("keeps loading past its first page after a filter change", async () => {
    const events = Array.from({ length: 50 }, () => createEvent({ childId: "hana" }));
    await openApp("/", { children: [HANA], events });

    await pressControl("radio", "はな");
    const [row] = screen.getAllByLabelText("5月12日(水)、遠足、はな");
    await runUntilIdle(() => fireEvent(row, "endReached"));

    // Only the first rows are rendered, so the list's data shows what has loaded.
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(50);
  });

  test("loads the next page although a refetch interrupts it", async () => {
    const events = Array.from({ length: 50 }, () => createEvent());
    const { connection } = await openApp("/", { events });
    const releaseRead = holdNextCall(connection, "getAllAsync");
    const [row] = screen.getAllByLabelText("5月12日(水)、遠足");

    await runUntilIdle(() => fireEvent(row, "endReached"));
    await returnToForeground();
    await releaseRead();

    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(50);
  });

  test("offers to reset an empty filter", async () => {
    await openApp("/", { children: [HANA], events: [TRIP], settings: { eventFilter: "hana" } });
    expect(getHeading("「はな」のこれからの予定はありません")).toBeOnTheScreen();

    await pressButtons("すべての予定を見る");

    expect(listEventRows()).toHaveLength(1);
  });

  test("does not call the past empty before it has loaded", async () => {
    const { connection } = await openApp("/", { events: [{ ...TRIP, date: "2027-04-07" }] });
    const releaseRead = holdNextCall(connection, "getAllAsync");

    await pressControl("radio", "過去");

    expect(screen.queryByText("過去の予定はありません")).toBeNull();
    await releaseRead();
  });

  test("leaves tomorrow's checklist out of the past", async () => {
    await openApp("/", { events: [TRIP] });
    expect(getHeading("あしたの持ち物")).toBeOnTheScreen();

    await pressControl("radio", "過去");

    expect(screen.queryByText("あしたの持ち物")).toBeNull();
  });

  test("says when there are no past events", async () => {
    await openApp("/", { events: [TRIP] });

    await pressControl("radio", "過去");

    expect(getHeading("過去の予定はありません")).toBeOnTheScreen();
  });
});

test.each([
  [false, 1],
  [true, 0]
])(
  "with shouldExportNewEvents %s, Register leaves %i export buttons",
  async (shouldExportNewEvents, expected) => {
    await openReview([{}], { settings: { shouldExportNewEvents, exportCalendarId: "family" } });

    await pressButtons("1件を登録する");

    expect(screen.getByText("1件を登録しました")).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: "カレンダーに追加" })).toHaveLength(expected);
  }
);

describe("failures", () => {
  test.each([
    ["/no/such/page", "ページが見つかりません"],
    ["/event/deleted", "この予定は見つかりません"],
    ["/packing?date=2027-05-30", "この日の予定はありません"]
  ])("the link %s says %s and leads to the list", async (url, message) => {
    await openApp(url, { events: [TRIP] });
    expect(getHeading(message)).toBeOnTheScreen();

    await pressButtons("予定の一覧へ");

    expect(listEventRows()).toHaveLength(1);
  });

  test("a database that does not open shows an error, and a retry finds the data", async () => {
    await openApp("/", { events: [TRIP] }, (device) =>
      jest.spyOn(device, "openDatabase").mockRejectedValueOnce(new Error("injected open failure"))
    );
    expect(getHeading("データを開けませんでした")).toBeOnTheScreen();

    await pressButtons("再試行");

    expect(listEventRows()).toHaveLength(1);
  });

  test("a failed query says so, and a retry loads the list", async () => {
    const { connection } = await openApp("/", { events: [{ ...TRIP, date: "2027-04-07" }] });
    jest.spyOn(connection, "getAllAsync").mockRejectedValueOnce(new Error("injected read failure"));

    await pressControl("radio", "過去");
    expect(getHeading("読み込めませんでした")).toBeOnTheScreen();
    await pressButtons("再試行");

    expect(listEventRows()).toHaveLength(1);
  });

  test("an error while rendering shows the error boundary, which recovers", async () => {
    const { photos } = await openApp("/", { scans: [DRAFT] });
    const getThumbnailUri = jest.spyOn(photos, "getThumbnailUri").mockImplementation(() => {
      throw new Error("injected render failure");
    });
    await selectTab("撮影");
    expect(getHeading("問題が発生しました")).toBeOnTheScreen();

    getThumbnailUri.mockRestore();
    await pressButtons("再試行");

    expect(screen.getByLabelText("予定")).toBeOnTheScreen();
  });
});
