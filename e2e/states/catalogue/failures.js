import { getEventRows } from "../../support/controls";
import { patchFakes, pressButtons, selectControl } from "./steps";

function setDatabaseReads(databaseReadMode) {
  return patchFakes({ preview: { databaseReadMode } });
}

function waitForEventRow(page) {
  return getEventRows(page).waitFor();
}

/** Makes every thumbnail throw while it renders. */
function breakThumbnails(page) {
  return page.evaluate(() => {
    globalThis.ashitakuDev.services.photos.getThumbnailUri = () => {
      throw new Error("injected render failure");
    };
  });
}

export const FAILURE_STATES = [
  {
    name: "route-not-found",
    launch: { path: "/unknown", sample: "empty" },
    text: "ページが見つかりません"
  },
  {
    name: "event-not-found",
    launch: { path: "/event/deleted", sample: "empty" },
    text: "この予定は見つかりません"
  },
  {
    name: "packing-not-found",
    launch: { path: "/packing?date=2027-05-12", sample: "empty" },
    text: "この日の予定はありません"
  },
  {
    name: "launch-failed",
    launch: { state: { preview: { isDatabaseOpenFailing: true } } },
    text: "データを開けませんでした"
  },
  {
    name: "error-boundary",
    launch: { path: "/scan", sample: { scans: [{ pageCount: 1 }] } },
    steps: [breakThumbnails, pressButtons("下書きと過去のおたより")],
    text: "問題が発生しました"
  },
  {
    name: "events-query-failed",
    launch: { sample: { events: [{ title: "遠足", dayOffset: 2 }] } },
    steps: [waitForEventRow, setDatabaseReads("failing"), selectControl("radio", "過去")],
    text: "読み込めませんでした"
  },
  {
    name: "event-loading",
    steps: [
      setDatabaseReads("working"),
      selectControl("radio", "これから"),
      waitForEventRow,
      setDatabaseReads("pending"),
      pressButtons(/遠足/)
    ],
    text: "読み込み中"
  }
];
