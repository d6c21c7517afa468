import { fillField, patchFakes, pressButtons, selectControl } from "./steps";

const EXPORT_ALL = "これからの予定をすべて書き出す";

export const EVENT_FORM_STATES = [
  {
    name: "event",
    launch: { path: "/event/event-1", sample: "family" },
    text: "おたよりの写真を見る",
    isLong: true
  },
  {
    name: "event-photo",
    steps: [pressButtons("おたよりの写真を見る")],
    text: "おたよりの1ページ目"
  },
  {
    name: "event-copied",
    steps: [pressButtons("閉じる", /^そらにコピー/)],
    text: "そらの予定にコピーしました"
  },
  {
    name: "event-copy-refused",
    steps: [pressButtons(/^そらにコピー/)],
    text: "同じ予定がすでにあります"
  },
  {
    name: "event-postpone",
    steps: [pressButtons("閉じる", /^延期する/)],
    text: "予備日に延期しますか？"
  },
  {
    name: "event-postpone-date-picker",
    steps: [pressButtons("ほかの日を選ぶ")],
    text: "延期先の日付"
  },
  {
    name: "event-postpone-refused",
    steps: [pressButtons("2027年5月11日", "決定")],
    text: "延期できません"
  },
  {
    name: "event-calendar-denied",
    steps: [
      pressButtons("閉じる"),
      patchFakes({ calendar: { permission: "denied" } }),
      pressButtons("カレンダーに追加")
    ],
    text: "カレンダーを使えません"
  },
  {
    name: "event-calendar-picker",
    steps: [
      pressButtons("閉じる"),
      patchFakes({ calendar: { permission: "granted" } }),
      pressButtons("カレンダーに追加")
    ],
    text: "書き出し先のカレンダー"
  },
  {
    name: "event-exported",
    steps: [selectControl("radio", /^家族/)],
    text: "カレンダーに書き出しました"
  },
  { name: "event-delete", steps: [pressButtons("予定を削除")], text: "この予定を削除しますか？" },
  {
    name: "event-delete-entry",
    steps: [pressButtons("この予定だけ削除する")],
    text: "カレンダーからも削除しますか？"
  },
  {
    name: "events-calendar-outdated",
    steps: [
      pressButtons("キャンセル"),
      patchFakes({ calendar: { isFailing: true } }),
      fillField("タイトル", "春の遠足"),
      pressButtons("保存")
    ],
    text: "カレンダーに未反映 1件"
  },
  { name: "events-calendar-retry-failed", steps: [pressButtons("再試行")], text: "再試行をやめる" },
  {
    name: "event-calendar-outdated",
    steps: [pressButtons("閉じる", /カレンダー未更新$/)],
    text: "カレンダーが未更新です"
  },
  {
    name: "event-export-failed",
    steps: [pressButtons("更新")],
    text: "書き出せませんでした"
  },
  {
    name: "event-deleted-entry-kept",
    steps: [
      pressButtons("閉じる", "予定を削除", "この予定だけ削除する", "カレンダーからも削除する")
    ],
    text: "1件は削除できませんでした"
  },

  {
    name: "event-deadline",
    launch: { path: "/event/event-2", sample: "family", now: "2027-05-11T20:00" },
    text: "提出した"
  },
  {
    name: "event-deadline-submitted",
    steps: [selectControl("checkbox", /^提出した/)],
    text: "提出済み"
  },
  {
    name: "event-new",
    steps: [pressButtons("戻る", "予定を追加")],
    text: "前に使った持ち物",
    isLong: true
  },
  {
    name: "event-time-picker",
    steps: [selectControl("switch", "終日"), pressButtons(/^終了時刻/)],
    text: "決定"
  },
  {
    name: "event-invalid",
    steps: [
      pressButtons("決定"),
      fillField("新しい持ち物", "水筒".repeat(21)),
      fillField("メモ", "雨天の場合は中止します。".repeat(42)),
      pressButtons("保存")
    ],
    text: "タイトルを入力してください",
    isLong: true
  },
  { name: "event-discard", steps: [pressButtons("戻る")], text: "編集した内容を破棄しますか？" },
  {
    name: "event-save-failed",
    steps: [
      pressButtons("破棄して戻る", "予定を追加"),
      fillField("タイトル", "お誕生会"),
      patchFakes({ preview: { isDatabaseWriteFailing: true } }),
      pressButtons("保存")
    ],
    text: "保存できませんでした"
  },
  {
    name: "event-duplicate",
    steps: [
      patchFakes({ preview: { isDatabaseWriteFailing: false } }),
      pressButtons("閉じる"),
      fillField("タイトル", "遠足"),
      selectControl("radio", "はな"),
      pressButtons("保存")
    ],
    text: "1つにまとめる"
  },

  {
    name: "events-rain-date-question",
    launch: { path: "/event/event-1", sample: "family" },
    steps: [selectControl("radio", "今日"), pressButtons("保存")],
    text: "遠足は予定どおりですか？"
  },
  { name: "events-rain-date-held", steps: [pressButtons("予定どおり")], text: "予備日を削除する" },
  {
    name: "event-unsure-rain-date",
    steps: [
      pressButtons("キャンセル", /^5月11日.*遠足/),
      fillField("タイトル", "えんそく"),
      pressButtons(/^延期する/, "2027年5月21日", "決定")
    ],
    text: "この予定の予備日ですか？"
  },

  {
    name: "settings-auto-export",
    launch: { path: "/settings", sample: "family" },
    steps: [selectControl("switch", "新しい予定を自動で書き出す"), selectControl("radio", /^家族/)],
    text: "家族（iCloud）"
  },
  {
    name: "settings-calendar-move",
    steps: [
      pressButtons(EXPORT_ALL, "書き出す", /^書き出し先/),
      selectControl("radio", /^カレンダー/),
      pressButtons(EXPORT_ALL, "書き出す")
    ],
    text: "「カレンダー」へ移しますか？"
  },

  {
    name: "long-event",
    launch: { path: "/event/event-3", sample: "longText" },
    text: "持ち物1",
    isLong: true
  },
  {
    name: "long-event-copy",
    steps: [pressButtons(/^きょうだいにコピー/)],
    text: "だれにコピーしますか？",
    isLong: true
  },
  {
    name: "long-event-delete",
    steps: [pressButtons("キャンセル", "予定を削除")],
    text: "この予定を削除しますか？"
  }
];
