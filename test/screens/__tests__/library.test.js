import { screen } from "expo-router/testing-library";
import { FlatList } from "react-native";

import { createCandidate, createEvent, createScan } from "../../factories";
import { createResponsePage } from "../../readerResponses";
import { openApp, setUpScreenTests } from "../app";
import { listStoredEvents } from "../device";
import {
  getButton,
  getHeading,
  listEventRows,
  pressControl,
  pressButtons,
  typeText
} from "../interactions";
import { DRAFT, HANA, SHEET, SORA, TRIP } from "../records";

setUpScreenTests();

const MENU = createScan({
  id: "menu",
  childId: "hana",
  title: "5月の献立表",
  text: "5月の献立表\n12日 ｶﾚｰライス",
  createdAt: "2027-05-03T12:00:00"
});
const OLD_SHEET = { ...SHEET, childId: "sora", createdAt: "2027-04-26T12:00:00" };
const RECORDS = {
  children: [HANA, SORA],
  scans: [MENU, OLD_SHEET],
  events: [{ ...TRIP, scanId: "sheet", originScanId: "sheet" }]
};

function listLabels(role, pattern) {
  return screen
    .queryAllByRole(role, { name: pattern })
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"] ?? props.children);
}

const listSheetLabels = () => listLabels("button", /、(はな|そら)、/);
const listSections = () => listLabels("heading", /^(下書き|よく見る|\d+年\d+月)$/);

describe("the library", () => {
  test("opens from Events, and lists sheets by month", async () => {
    await openApp("/", RECORDS);

    await pressButtons("おたより");

    expect(listSections()).toEqual(["2027年5月", "2027年4月"]);
    expect(listSheetLabels()).toEqual([
      "5月の献立表、はな、5/3",
      "4月26日(月)に撮影、そら、予定1件"
    ]);
  });

  test("shows a sheet's events", async () => {
    await openApp("/sheets", RECORDS);

    await pressButtons(/予定1件/);

    expect(listEventRows()).toEqual([expect.stringContaining("5月12日(水)、遠足")]);
  });

  test("filters by child", async () => {
    await openApp("/sheets", RECORDS);

    await pressControl("radio", "はな");

    expect(listSheetLabels()).toEqual(["5月の献立表、はな、5/3"]);
  });

  test("puts a pinned sheet first", async () => {
    await openApp("/sheets", RECORDS);
    await pressButtons(/^4月26日/);

    await pressControl("switch", "よく見る");
    await pressButtons("戻る");

    expect(listSections()).toEqual(["よく見る", "2027年5月"]);
  });

  test("shows a sheet's new title and child", async () => {
    await openApp("/sheets", RECORDS);
    await pressButtons(/^5月の献立表/, "タイトルを変更");

    await typeText("タイトル", "給食");
    await pressButtons("保存");
    await pressControl("radio", "そら");
    await pressButtons("戻る");

    expect(listSheetLabels()[0]).toBe("給食、そら、5/3");
  });

  test.each([
    ["予定も変更する", "hana"],
    ["おたよりだけ変更する", "sora"]
  ])("changing a sheet's child with %s leaves its event with %s", async (answer, childId) => {
    const events = [createEvent({ scanId: "sheet", childId: "sora" })];
    const device = await openApp("/sheets/sheet", { ...RECORDS, events });

    await pressControl("radio", "はな");
    await pressButtons(answer);

    expect(await listStoredEvents(device)).toMatchObject([{ childId }]);
  });

  test("resumes a draft that is not on the capture screen", async () => {
    await openApp("/sheets", { scans: [{ ...DRAFT, batchIndex: null }] });

    await pressButtons(/下書き$/, "続きから再開する");

    expect(screen).toHavePathname("/scan");
    expect(getButton("読み取る")).toBeEnabled();
  });

  test.each([
    ["おたよりだけ削除する", 1],
    ["予定も削除する", 0]
  ])("deleting a sheet with %s leaves %i events", async (answer, eventCount) => {
    const device = await openApp("/sheets/sheet", RECORDS);

    await pressButtons("おたよりを削除", answer);

    expect(await listStoredEvents(device)).toHaveLength(eventCount);
    expect(await device.photos.list()).toEqual(["photos/page-1.jpg"]);
  });
});

describe("reading a stored sheet again", () => {
  test("gives it a title and makes it searchable", async () => {
    const { reader } = await openApp("/sheets", RECORDS);
    reader.setCandidates([], { title: "台風のとき", pages: [createResponsePage(["暴風警報"])] });

    await pressButtons(/^4月26日/, "もう一度読み取る", "閉じる", "戻る");
    await typeText("おたよりを検索", "警報");

    expect(listSheetLabels()).toEqual(["台風のとき、暴風警報、そら、4月26日(月)"]);
  });

  test("can register an event that is new", async () => {
    const device = await openApp("/sheets/sheet", RECORDS);
    device.reader.setCandidates([createCandidate({ title: "参観", date: "2027-05-20" })]);

    await pressButtons("もう一度読み取る", "1件を登録する");

    expect(await listStoredEvents(device)).toMatchObject([{}, { title: "参観", scanId: "sheet" }]);
  });

  test("reports a failure", async () => {
    const { reader } = await openApp("/sheets/sheet", RECORDS);
    reader.setMode("server");

    await pressButtons("もう一度読み取る");

    expect(getHeading("サーバーで問題が起きています")).toBeOnTheScreen();
  });
});

describe("search", () => {
  test("covers titles, items and notes, whatever the kana or width", async () => {
    const events = [
      createEvent({ title: "プール開き" }),
      createEvent({ date: "2027-05-13", title: "水泳", labels: ["ﾌﾟｰﾙバッグ"] }),
      createEvent({ date: "2027-04-20", title: "掃除", note: "ぷーるに集合" }),
      createEvent({ title: "参観" })
    ];
    await openApp("/search", { events });

    await typeText("検索する言葉", "ぷーる");

    const titles = listEventRows().map((label) => label.split("、")[1]);
    expect(titles).toEqual(["プール開き", "水泳", "掃除"]);
  });

  test("finds events and sheets together, with the matching line", async () => {
    await openApp("/search", { ...RECORDS, events: [createEvent({ title: "カレー作り" })] });

    await typeText("検索する言葉", "かれー");

    expect(listSheetLabels()).toEqual(["5月の献立表、12日 ｶﾚｰライス、はな、5月3日(月)"]);
    expect(listEventRows()).toEqual([expect.stringContaining("カレー作り")]);
  });

  test("leads to the library when more sheets match", async () => {
    const scans = ["a", "b", "c"].map((id) => ({ ...MENU, id }));
    await openApp("/search", { children: [HANA], scans });
    await typeText("検索する言葉", "カレー");

    await pressButtons("ほかのおたよりも見る");

    expect(listSheetLabels()).toHaveLength(3);
  });

  test.each([
    ["/search", "検索する言葉"],
    ["/sheets", "おたよりを検索"]
  ])("on %s starts each new result at the top", async (path, fieldLabel) => {
    await openApp(path, RECORDS);
    await typeText(fieldLabel, "遠足");
    const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset").mockClear();

    await typeText(fieldLabel, "カレー");

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
  });
});
