import { screen } from "expo-router/testing-library";

import { setUpScreenTests } from "../app";
import { failNextWrite, listStoredEvents } from "../device";
import {
  getButton,
  getCheckbox,
  getHeading,
  listAnnouncements,
  listEventRows,
  openReview,
  pickDate,
  pickTime,
  press,
  pressButtons,
  pressTwice,
  selectTab,
  typeText
} from "../interactions";
import { HANA, SORA, TRIP } from "../records";

setUpScreenTests();

const VISIT = { date: "2027-05-20", title: "参観" };

describe("editing", () => {
  test("saves the corrected title, time, items and child", async () => {
    await openReview([{ items: ["水筒"] }], { children: [HANA, SORA], childId: "hana" });

    await pressButtons("遠足の詳細を編集", "お子さま、はな");
    await press("radio", "そら");
    await pickTime("開始時刻を選ぶ", "09:30");
    await typeText("タイトル", "親子遠足");
    await typeText("新しい持ち物", "帽子");
    await pressButtons("1件を登録する");

    expect(listEventRows()).toEqual(["5月12日(水)、親子遠足、そら、9:30、持ち物 水筒・帽子"]);
  });

  test("a blank title blocks Register and names the candidate", async () => {
    await openReview([{}]);
    await typeText("タイトル", "　");

    await pressButtons("1件を登録する");

    expect(screen.getByText("5月12日(水)の予定：タイトルを入力してください")).toBeOnTheScreen();
  });

  test("an added row needs a date before anything is registered", async () => {
    await openReview([{}]);
    await pressButtons("足りない予定を追加");
    await typeText("タイトル", "参観", 1);

    await pressButtons("1件を登録する");
    expect(screen.getByText("「参観」の日付を選んでください")).toBeOnTheScreen();
    await pressButtons("閉じる");
    await pickDate("日付を選ぶ", "2027-05-20");
    await pressButtons("2件を登録する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足", "5月20日(木)、参観"]);
  });

  test("typing in one card re-renders no other", async () => {
    await openReview([{}, VISIT]);
    const getOtherCardProps = () => screen.getByDisplayValue("参観").props;
    const propsBeforeTyping = getOtherCardProps();

    await typeText("タイトル", "親子遠足");

    expect(screen.getByDisplayValue("親子遠足")).toBeOnTheScreen();
    expect(getOtherCardProps() === propsBeforeTyping).toBe(true);
  });
});

describe("flagged candidates", () => {
  test("are unchecked and say why", async () => {
    await openReview([{ confidence: 0.5 }, { ...VISIT, warnings: ["weekdayMismatch"] }]);

    expect(screen.getByText(/うまく読み取れていないかもしれません/)).toBeOnTheScreen();
    expect(screen.getByText(/曜日と日付が合いません/)).toBeOnTheScreen();
    expect(getButton("予定を選んでください")).toBeDisabled();
  });

  test("cannot be checked until they have a date", async () => {
    await openReview([{ date: null }]);
    expect(getCheckbox("遠足を登録する")).toBeDisabled();

    await pickDate("日付を選ぶ", "2027-05-12");

    expect(getCheckbox("遠足を登録する")).toBeChecked();
  });

  test("show their part of the photo at once, and others on request", async () => {
    const boundingBox = { x: 0.1, y: 0.3, width: 0.6, height: 0.04 };
    await openReview([
      { confidence: 0.5, source: { pageIndex: 0, text: "12日 遠足", boundingBox } },
      { ...VISIT, source: { pageIndex: 0, text: "20日 参観", boundingBox: null } }
    ]);
    expect(screen.getByTestId("source-crop")).toBeOnTheScreen();
    expect(screen.queryByText("「20日 参観」")).toBeNull();

    await pressButtons("参観の詳細を編集");

    expect(screen.getByText("「20日 参観」")).toBeOnTheScreen();
  });

  test("a wholly past sheet says so once, and Register opens 過去", async () => {
    const warnings = ["pastDate"];
    await openReview([
      { date: "2027-04-07", warnings },
      { date: "2027-04-08", warnings }
    ]);
    expect(screen.getAllByText(/過ぎた日付です/)).toHaveLength(1);

    await press("checkbox", "すべて選択");
    await pressButtons("2件を登録する");

    expect(listEventRows()).toEqual(["4月8日(木)、遠足", "4月7日(水)、遠足"]);
  });
});

describe("duplicates", () => {
  test("are marked 登録済み until the date is changed", async () => {
    await openReview([{}], { events: [TRIP] });
    expect(screen.getByText("登録済み")).toBeOnTheScreen();
    expect(getCheckbox("遠足を登録する")).not.toBeChecked();

    await pickDate("日付、5月12日(水)", "2027-09-01");

    expect(screen.queryByText("登録済み")).toBeNull();
  });

  test("that an edit creates are unchecked", async () => {
    await openReview([{ title: "韻足" }], { events: [TRIP] });

    await typeText("タイトル", "遠足");

    expect(getCheckbox("遠足を登録する")).not.toBeChecked();
  });

  test("are skipped by すべて選択, as are candidates with no date", async () => {
    const candidates = [{}, { ...VISIT, confidence: 0.5 }, { date: null, title: "健診" }];
    await openReview(candidates, { events: [TRIP] });

    await press("checkbox", "すべて選択");

    expect(getCheckbox("参観を登録する")).toBeChecked();
    expect(getButton("1件を登録する")).toBeEnabled();
  });
});

describe("Register", () => {
  test("saves only the checked candidates, once on a double tap", async () => {
    await openReview([{}, VISIT]);
    await press("checkbox", "遠足を登録する");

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
    expect(screen.getAllByLabelText("タイトル").length).toBeLessThan(20);

    await pressButtons("100件を登録する");

    expect(await listStoredEvents(device)).toHaveLength(100);
  });
});

describe("leaving", () => {
  test("with edits asks first, and keeps the draft", async () => {
    await openReview([{}]);
    await typeText("タイトル", "親子遠足");

    await pressButtons("閉じる", "破棄して戻る");

    expect(getButton("読み取る")).toBeEnabled();
  });

  test("to look at the photo keeps the edits", async () => {
    await openReview([{}]);
    await typeText("タイトル", "親子遠足");

    await pressButtons("おたよりの写真を見る", "閉じる");

    expect(screen.getByLabelText("タイトル")).toHaveDisplayValue("親子遠足");
  });

  test("by Discard deletes the draft and saves nothing", async () => {
    const device = await openReview([{}]);

    await pressButtons("破棄", "破棄する");

    expect(getButton("読み取る")).toBeDisabled();
    expect(await device.photos.list()).toEqual([]);
    expect(await listStoredEvents(device)).toEqual([]);
  });
});
