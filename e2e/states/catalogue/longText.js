import { pressButtons, selectControl, switchTab } from "./steps";

/** 10 children, with names, titles, items and notes at their length limits. */
export const LONG_TEXT_STATES = [
  { name: "long-events", launch: { sample: "longText" }, text: "あしたの持ち物", isLong: true },
  {
    name: "long-month",
    steps: [selectControl("radio", "月"), selectControl("radio", /^5月13日/)],
    text: "予備日",
    isLong: true
  },
  {
    name: "long-settings",
    steps: [switchTab("設定")],
    text: "お子さまは10人まで登録できます",
    isLong: true
  },
  { name: "long-child", steps: [pressButtons(/^はなはな/)], text: "お子さまの情報" },
  { name: "long-child-delete", steps: [pressButtons("お子さまを削除")], text: "予定も削除する" }
];
