import { press, selectControl, switchTab } from "./steps";

/** 10 children, with names, titles, items and notes at their length limits. */
export const LONG_TEXT_STATES = [
  { name: "long-events", launch: { sample: "longText" }, text: "あしたの持ち物", isLong: true },
  {
    name: "long-month",
    steps: [press("月で表示"), selectControl("radio", /^5月13日/)],
    text: "予備日",
    isLong: true
  },
  { name: "long-event", steps: [press(/^5月13日.*調理実習/)], text: "持ち物1", isLong: true },
  {
    name: "long-child-picker",
    steps: [press(/^お子さま/)],
    text: "だれの予定ですか？",
    isLong: true
  },
  {
    name: "long-event-delete",
    steps: [press("キャンセル", "予定を削除")],
    text: "この予定を削除しますか？"
  },

  {
    name: "long-packing",
    launch: { path: "/packing?date=2027-05-12", sample: "longText" },
    text: "5月12日(水)の支度",
    isLong: true
  },
  { name: "long-scan", steps: [press("戻る"), switchTab("撮影")], text: "だれの？" },
  { name: "long-sheets", steps: [press("下書きと過去のおたより")], text: "4ページ・予定10件" },
  { name: "long-sheet", steps: [press(/に撮影/)], text: "4ページ目を見る" },
  {
    name: "long-settings",
    steps: [press("戻る", "戻る"), switchTab("設定")],
    text: "お子さまは10人まで登録できます",
    isLong: true
  },
  { name: "long-child", steps: [press(/^はなはな/)], text: "お子さまの情報" },
  { name: "long-child-delete", steps: [press("お子さまを削除")], text: "予定も削除する" }
];
