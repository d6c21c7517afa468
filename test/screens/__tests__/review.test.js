import { screen } from "expo-router/testing-library";

import { listAllScans } from "../../../database/scans";
import { setUpScreenTests } from "../app";
import { listStoredEvents } from "../device";
import {
  getButton,
  getCheckbox,
  listEventRows,
  openReview,
  pickDate,
  pickTime,
  pressControl,
  pressButtons,
  typeText
} from "../interactions";
import { HANA, SORA, TRIP } from "../records";

setUpScreenTests();

const VISIT = { date: "2027-05-20", title: "参観" };

describe("editing", () => {
  test("saves the corrected title, time, items and child", async () => {
    await openReview([{ items: ["水筒"] }], { children: [HANA, SORA], childId: "hana" });

    await pressButtons("お子さま、はな");
    await pressControl("radio", "そら");
    await pressButtons("時刻・メモ");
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

  test("a suggestion replaces the title, checks the row, and can be undone", async () => {
    await openReview([{ title: "空き箱", confidence: 0.5, titleSuggestions: ["図工の材料"] }]);

    await pressButtons("タイトルを図工の材料にする");

    expect(getCheckbox("図工の材料を登録する")).toBeChecked();
    expect(getButton("タイトルを空き箱にする")).toBeOnTheScreen();
  });

  test("a tap adds a suggested item, and another removes a wrong one", async () => {
    await openReview([{ items: ["水筒", "雨天"], itemSuggestions: ["帽子"] }]);

    await pressButtons("帽子を持ち物に追加", "雨天を削除", "1件を登録する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、持ち物 水筒・帽子"]);
  });

  test("a misread item can be retyped", async () => {
    await openReview([{ items: ["水筒", "帽チ"] }]);

    await pressButtons("帽チを直す");
    await typeText("新しい持ち物", "帽子");
    await pressButtons("1件を登録する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、持ち物 水筒・帽子"]);
  });

  test("picking a past date warns and unchecks the row", async () => {
    await openReview([{}, VISIT]);

    await pickDate("日付、5月12日(水)", "2027-05-01");

    expect(screen.getByText("すでに過ぎた日付です")).toBeOnTheScreen();
    expect(getCheckbox("遠足を登録する")).not.toBeChecked();
  });

  test("two rows corrected to one title say so, and are saved as one event", async () => {
    await openReview([{ items: ["水筒"] }, { title: "持ち物", items: ["帽子"] }]);

    await typeText("タイトル", "遠足", 1);
    expect(screen.getAllByText(/1件にまとめます/)).toHaveLength(2);
    await pressButtons("1件を登録する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、持ち物 水筒・帽子"]);
  });
});

describe("flagged candidates", () => {
  test("are unchecked and say why", async () => {
    await openReview([{ confidence: 0.5 }, { ...VISIT, warnings: ["weekdayMismatch"] }]);

    expect(screen.getByText("おたよりと見比べてください")).toBeOnTheScreen();
    expect(screen.getByText(/曜日と日付が合いません/)).toBeOnTheScreen();
    expect(getButton("予定を選んでください")).toBeDisabled();
  });

  test("cannot be checked until they have a date", async () => {
    await openReview([{ date: null }]);
    expect(getCheckbox("遠足を登録する")).toBeDisabled();

    await pickDate("日付を選ぶ", "2027-05-12");

    expect(getCheckbox("遠足を登録する")).toBeChecked();
  });

  test("a wholly past sheet says so, lists its rows, and Register opens 過去", async () => {
    const warnings = ["pastDate"];
    await openReview([
      { date: "2027-04-07", warnings },
      { date: "2027-04-08", title: "参観", warnings }
    ]);
    expect(screen.getByText("すべて過ぎた日付です")).toBeOnTheScreen();

    await pressControl("checkbox", "参観を登録する");
    await pressButtons("1件を登録する");

    expect(listEventRows()).toEqual(["4月8日(木)、参観"]);
  });
});

describe("duplicates", () => {
  test("are marked 登録済み until the date is changed", async () => {
    await openReview([{}], { events: [TRIP] });
    expect(screen.getByText("登録済み")).toBeOnTheScreen();
    expect(getCheckbox("遠足を登録する")).toBeDisabled();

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

    await pressControl("checkbox", "すべて選択");

    expect(getCheckbox("参観を登録する")).toBeChecked();
    expect(getButton("1件を登録する")).toBeEnabled();
  });
});

describe("leaving", () => {
  test("with edits asks first, and keeps the draft", async () => {
    await openReview([{}]);
    await typeText("タイトル", "親子遠足");

    await pressButtons("閉じる", "破棄して戻る");

    expect(getButton("読み取る")).toBeEnabled();
  });

  test.each([
    ["Review", [{}], []],
    ["the question before 破棄", [{}], ["破棄"]],
    ["予定が見つかりませんでした", [], []]
  ])(
    "by おたよりだけ保存 on %s keeps the sheet, and saves no event",
    async (_, candidates, names) => {
      const device = await openReview(candidates);

      await pressButtons(...names, "おたよりだけ保存");

      expect(await listAllScans(device.storedData)).toMatchObject([
        { status: "done", eventCount: 0 }
      ]);
      expect(screen).toHavePathname("/");
    }
  );

  test("by Discard deletes the draft and saves nothing", async () => {
    const device = await openReview([{}]);

    await pressButtons("破棄", "破棄する");

    expect(getButton("読み取る")).toBeDisabled();
    expect(await device.photos.list()).toEqual([]);
    expect(await listStoredEvents(device)).toEqual([]);
  });
});
