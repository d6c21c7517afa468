import { setDatabaseReads } from "../faults";
import { press, select } from "./steps";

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
    // Formatting this date throws during rendering.
    launch: { sample: { events: [{ title: "遠足", date: "2027-13-45" }] } },
    steps: [],
    text: "問題が発生しました"
  },
  {
    name: "events-query-failed",
    launch: { sample: { events: [{ title: "遠足", dayOffset: 2 }] } },
    steps: [
      (page) => page.getByText("遠足").waitFor(),
      setDatabaseReads("failing"),
      select("radio", "過去")
    ],
    text: "読み込めませんでした"
  },
  {
    name: "event-loading",
    steps: [
      setDatabaseReads("working"),
      select("radio", "これから"),
      (page) => page.getByText("遠足").waitFor(),
      setDatabaseReads("pending"),
      press(/遠足/)
    ],
    text: "読み込み中"
  }
];
