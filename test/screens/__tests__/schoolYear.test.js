import { screen } from "expo-router/testing-library";

import { createChild, createEvent } from "../../factories";
import { openApp, setUpScreenTests } from "../app";
import { listEntries, listReminders, listStoredEvents } from "../device";
import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  listEventRows,
  openReview,
  pickDate,
  press,
  pressButtons,
  selectTab,
  typeText
} from "../interactions";
import { TRIP } from "../records";

setUpScreenTests();

describe("grades", () => {
  const PUPIL = createChild({ id: "hana", grade: "elementary2" });
  const CANDIDATES = [
    { audience: ["2年"] },
    { title: "修学旅行", audience: ["6年"] },
    { title: "役員会", audience: ["役員"] }
  ];

  function listCardTitles() {
    return screen.getAllByLabelText("タイトル").map((input) => input.props.value);
  }

  test("another grade's candidates are collapsed and unchecked; unclear ones stay", async () => {
    await openReview(CANDIDATES, { children: [PUPIL], childId: "hana" });
    expect(listCardTitles()).toEqual(["遠足", "役員会"]);

    await pressButtons("ほかの学年・クラスの予定 1件");

    expect(getCheckbox("修学旅行を登録する")).not.toBeChecked();
  });

  test("another grade's candidate stays visible once it is checked", async () => {
    await openReview(CANDIDATES, { children: [PUPIL], childId: "hana" });
    await pressButtons("ほかの学年・クラスの予定 1件");
    await press("checkbox", "修学旅行を登録する");

    await pressButtons("ほかの学年・クラスの予定 1件");

    expect(listCardTitles()).toEqual(["遠足", "役員会", "修学旅行"]);
  });

  test("a new school year offers once to move the chosen children up", async () => {
    const children = [PUPIL, createChild({ name: "そら", grade: "age4" })];
    await openApp("/", { children, time: "2028-04-01T08:00" });

    await pressButtons("学年を更新");
    await press("checkbox", /^そら/);
    await pressButtons("学年を上げる");

    expect(screen.queryByText("新年度になりました")).toBeNull();
    await selectTab("設定");
    expect(getButton("はな、小学3年")).toBeOnTheScreen();
    expect(getButton("そら、年中")).toBeOnTheScreen();
  });
});

describe("deadlines", () => {
  function createDeadline(overrides) {
    return createEvent({ kind: "deadline", title: "申込書", ...overrides });
  }

  test("the form sets the kind, and the row counts the days left", async () => {
    await openApp("/event/new?date=2027-05-13");

    await typeText("タイトル", "申込書");
    await press("radio", "しめきり");
    await pressButtons("保存");

    expect(listEventRows()).toEqual(["5月13日(木)、申込書、しめきり あと3日"]);
  });

  test("提出済み stops the reminder, and survives Save", async () => {
    const device = await openApp("/event/form", { events: [createDeadline({ id: "form" })] });

    await press("switch", /^提出済み/);
    await pressButtons("保存");

    expect(listEventRows()).toEqual(["5月12日(水)、申込書、提出済み"]);
    expect(await listReminders(device)).toEqual([]);
  });

  test("an overdue one stays in the list for a week", async () => {
    const events = ["2027-05-02", "2027-05-03"].map((date) => createDeadline({ date }));

    await openApp("/", { events });

    expect(listEventRows()).toEqual(["5月3日(月)、申込書、しめきり 7日すぎ"]);
  });

  test("saving an overdue one returns to the upcoming list that showed it", async () => {
    await openApp("/", { events: [createDeadline({ date: "2027-05-08" })] });

    await pressButtons(/申込書/, "保存");

    expect(getRadio("これから")).toBeChecked();
  });
});

describe("rain dates", () => {
  const RAIN_DATE = { date: "2027-05-19", kind: "rainDate" };

  test("are labelled 予備日 in Review, the list and the reminder", async () => {
    const device = await openReview([RAIN_DATE]);
    expect(screen.getByText("予備日")).toBeOnTheScreen();

    await pressButtons("1件を登録する");

    expect(listEventRows()).toEqual(["5月19日(水)、遠足、予備日"]);
    expect(await listReminders(device)).toEqual(["2027-05-18 19:00 明日は遠足（予備日）"]);
  });

  test("延期 replaces the rain date, moving the items, reminder and calendar entry", async () => {
    const device = await openApp("/event/trip", {
      events: [TRIP, createEvent(RAIN_DATE)],
      settings: { exportCalendarId: "family" }
    });

    await pressButtons("カレンダーへ", /^延期する/, "5月19日(水)に延期する");

    expect(listEventRows()).toEqual(["5月19日(水)、遠足、持ち物 水筒・お弁当・レジャーシート"]);
    expect(await listReminders(device)).toEqual(["2027-05-18 19:00 明日は遠足"]);
    expect(listEntries(device)).toEqual(["family 2027-05-19 遠足"]);
  });

  test("延期 without a rain date asks for a date, and refuses an earlier one", async () => {
    const device = await openApp("/event/trip", { events: [TRIP] });

    await pickDate(/^延期する/, "2027-05-11");
    expect(getHeading("延期できません")).toBeOnTheScreen();
    await pressButtons("閉じる");
    await pickDate(/^延期する/, "2027-05-26");

    expect(await listStoredEvents(device)).toMatchObject([{ date: "2027-05-26" }]);
  });
});

describe("reissued sheets", () => {
  const SAVED = { events: [createEvent({ labels: ["水筒"] })] };

  test("a changed event shows the difference, unchecked, and updates the saved one", async () => {
    await openReview([{ items: ["水筒", "雨具"], startTime: "09:30" }], SAVED);
    expect(screen.getByText(/終日 → 9:30.*持ち物を追加：雨具/s)).toBeOnTheScreen();
    expect(getCheckbox("遠足を登録する")).not.toBeChecked();

    await press("checkbox", "登録済みの予定を更新する");
    await pressButtons("1件を登録する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、9:30、持ち物 水筒・雨具"]);
  });

  test("an event on a new date can move the saved one", async () => {
    await openReview([{ date: "2027-05-26" }], SAVED);
    expect(screen.getByText("日付：5月12日(水) → 5月26日(水)")).toBeOnTheScreen();

    await press("checkbox", "その予定をこの日に移動する");
    await pressButtons("1件を登録する");

    expect(listEventRows()).toEqual(["5月26日(水)、遠足、持ち物 水筒"]);
  });

  test("without that choice, the saved event stays", async () => {
    await openReview([{ date: "2027-05-26" }], SAVED);

    await pressButtons("1件を登録する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、持ち物 水筒", "5月26日(水)、遠足"]);
  });
});
