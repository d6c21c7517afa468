import { screen } from "expo-router/testing-library";

import { getScan } from "../../../database/scans";
import { createChild, createEvent } from "../../factories";
import { createMayDays } from "../../reviewHelpers";
import { setUpScreenTests } from "../app";
import { listReminders, listStoredEvents } from "../device";
import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  openReview,
  pressControl,
  pressButtons,
  typeText
} from "../interactions";
import { FILLER_CANDIDATES, listClosedRows, listOpenTitles, openRow } from "../reviewRows";

const mockRenderedKeys = new Set();

// Every row, open or closed, passes its status to its checkbox.
jest.mock("../../../components/Review/CandidateCheckbox", () => {
  const Checkbox = jest.requireActual("../../../components/Review/CandidateCheckbox").default;
  return function CountedCheckbox(props) {
    mockRenderedKeys.add(props.row.key);
    return <Checkbox {...props} />;
  };
});

setUpScreenTests();

describe("rows", () => {
  test("a closed row shows everything that will be saved", async () => {
    const candidate = {
      ...{ items: ["水筒", "お弁当", "帽子", "雨具"], note: "駅に集合", kind: "rainDate" },
      ...{ startTime: "09:00", endTime: "12:00", dismissalTime: "12:10", audience: ["年中"] }
    };

    await openReview([candidate, ...FILLER_CANDIDATES]);

    expect(listClosedRows()[0]).toBe(
      "遠足、5/12(水)、予備日、年中、9:00〜12:00、12:10下校、水筒、お弁当、帽子、雨具、駅に集合"
    );
  });

  test("an open row shows its kind and time in one line", async () => {
    await openReview([{ kind: "deadline", startTime: "08:10" }]);

    expect(screen.getByText("しめきり・8:10")).toBeOnTheScreen();
  });

  test("three rows start open", async () => {
    await openReview(FILLER_CANDIDATES.slice(0, 3));

    expect(listOpenTitles()).toEqual(["避難訓練", "誕生会", "歯科健診"]);
  });

  test("a row opens in place, and shows its edit when it closes", async () => {
    await openReview(FILLER_CANDIDATES);

    await openRow("誕生会");
    await typeText("タイトル", "お誕生会");
    await pressButtons("お誕生会の編集を閉じる");

    expect(listClosedRows()[1]).toBe("お誕生会、6/22(火)");
  });

  test("typing in one row re-renders no other", async () => {
    await openReview(FILLER_CANDIDATES, { events: [createEvent(FILLER_CANDIDATES[3])] });
    await openRow("避難訓練");
    await openRow("誕生会");
    mockRenderedKeys.clear();

    await typeText("タイトル", "お誕生会", 1);

    expect([...mockRenderedKeys]).toEqual(["candidate-1"]);
  });
});

describe("要確認", () => {
  const CANDIDATES = [{ confidence: 0.5 }, ...FILLER_CANDIDATES];

  test("lists only the doubtful rows, open", async () => {
    await openReview(CANDIDATES);
    expect(listClosedRows()[0]).toBe("遠足、5/12(水)、要確認：内容");

    await pressControl("radio", "要確認 1");

    expect(listOpenTitles()).toEqual(["遠足"]);
    expect(listClosedRows()).toEqual([]);
  });

  test("keeps a row listed while it is corrected, and counts down", async () => {
    await openReview(CANDIDATES);
    await pressControl("radio", "要確認 1");

    await typeText("タイトル", "親子遠足");

    expect(listOpenTitles()).toEqual(["親子遠足"]);
    expect(getRadio("要確認 0")).toBeChecked();
  });
});

describe("folded rows", () => {
  const PUPIL = { children: [createChild({ id: "hana", grade: "elementary2" })], childId: "hana" };
  const GRADE_CANDIDATES = [
    { audience: ["2年"] },
    { title: "修学旅行", audience: ["6年"] },
    { title: "役員会", audience: ["役員"] }
  ];

  test("another grade's are unchecked, and an unclear audience stays listed", async () => {
    await openReview(GRADE_CANDIDATES, PUPIL);
    expect(listOpenTitles()).toEqual(["遠足", "役員会"]);

    await pressButtons("ほかの学年・クラス、1件");

    expect(getCheckbox("修学旅行を登録する")).not.toBeChecked();
  });

  test("one stays visible once it is checked", async () => {
    await openReview(GRADE_CANDIDATES, PUPIL);
    await pressButtons("ほかの学年・クラス、1件");
    await pressControl("checkbox", "修学旅行を登録する");

    await pressButtons("ほかの学年・クラス、1件");

    expect(getCheckbox("修学旅行を登録する")).toBeChecked();
  });

  test("a doubtful day with only a dismissal time is folded, and names the time once", async () => {
    const day = { title: "14:40下校", note: "14:40下校", dismissalTime: "14:40", confidence: 0.5 };
    await openReview([day, ...FILLER_CANDIDATES]);

    await pressButtons("下校時刻だけの日、1件");

    expect(listClosedRows().at(-1)).toBe("14:40下校、5/12(水)");
  });

  test("past dates and holidays give no reminder, even after すべて選択", async () => {
    const device = await openReview([
      { date: "2027-05-07", title: "健診" },
      { confidence: 0.5 },
      { date: "2027-09-20", title: "敬老の日" }
    ]);
    expect(getButton("祝日・過ぎた日、2件")).toBeCollapsed();

    await pressControl("checkbox", "すべて選択");
    await pressButtons("1件を登録する");

    expect(await listReminders(device)).toEqual(["2027-05-11 19:00 明日は遠足"]);
  });
});

describe("a range", () => {
  const WEEK = createMayDays([13, 14, 15, 16, 17], { title: "個人面談" });

  async function listStoredDays(device) {
    return (await listStoredEvents(device)).map(({ date }) => Number(date.slice(8)));
  }

  test("is one row, and saves one event a day", async () => {
    const device = await openReview([...WEEK, ...FILLER_CANDIDATES]);
    expect(listClosedRows()[0]).toBe("個人面談、5/13〜17、5日間");

    await pressButtons("9件を登録する");

    expect((await listStoredDays(device)).slice(0, 5)).toEqual([13, 14, 15, 16, 17]);
  });

  test.each([
    [["14(金)"], [14]],
    [
      ["14(金)", "17(月)"],
      [14, 17]
    ],
    [["平日だけ"], [13, 14, 17]]
  ])("tapping %j saves the days %j", async (names, expected) => {
    const device = await openReview(WEEK);

    for (const name of names) await pressControl("checkbox", name);
    await pressButtons(`${expected.length}件を登録する`);

    expect(await listStoredDays(device)).toEqual(expected);
  });

  test("can remind of its first day only", async () => {
    const device = await openReview(WEEK);

    await pressControl("checkbox", "通知は初日だけ");
    await pressButtons("5件を登録する");

    expect(await listReminders(device)).toEqual(["2027-05-12 19:00 明日は個人面談"]);
  });

  test("that is truncated gives one warning", async () => {
    await openReview(WEEK.map((day) => ({ ...day, warnings: ["rangeTruncated"] })));

    expect(screen.getAllByText(/期間が長いため/)).toHaveLength(1);
  });
});

describe("the sheet's child", () => {
  const children = [
    createChild({ id: "hana", name: "はな", grade: "age4" }),
    createChild({ id: "sora", name: "そら", grade: "age5" })
  ];
  const CANDIDATES = [{ audience: ["年中"] }, { title: "お泊まり会", audience: ["年長"] }];

  test("applies to every row and to the stored sheet, and folds again", async () => {
    const device = await openReview(CANDIDATES, { children, childId: "hana" });

    await pressButtons("おたよりのお子さま、はな");
    await pressControl("radio", "そら");
    await pressButtons("1件を登録する");

    const events = await listStoredEvents(device);
    expect(events).toMatchObject([{ title: "お泊まり会", childId: "sora" }]);
    expect(await getScan(device.storedData, "draft")).toMatchObject({ childId: "sora" });
  });

  test("is asked for when it is 未設定, and then duplicates are found", async () => {
    await openReview(CANDIDATES, { children, events: [createEvent({ childId: "hana" })] });
    expect(screen.getByText("だれのおたよりですか？")).toBeOnTheScreen();

    await pressControl("radio", "はな");

    expect(screen.getByText("すべて登録済みです")).toBeOnTheScreen();
  });

  test("is asked for by Register, which saves nothing until the rows are seen again", async () => {
    const device = await openReview(CANDIDATES, { children });

    await pressButtons("2件を登録する");
    expect(getHeading("だれの予定ですか？")).toBeOnTheScreen();
    await pressControl("radio", "そら");

    expect(getButton("1件を登録する")).toBeEnabled();
    expect(await listStoredEvents(device)).toEqual([]);
  });

  test("can stay 未設定", async () => {
    const device = await openReview(CANDIDATES, { children });

    await pressButtons("2件を登録する");
    await pressControl("radio", "未設定");

    expect(await listStoredEvents(device)).toMatchObject([{ childId: null }, { childId: null }]);
  });
});
