import { fillField, patchFakes, press, selectControl } from "./steps";

export const EVENT_FORM_STATES = [
  {
    name: "event",
    launch: { path: "/event/event-1", sample: "family" },
    text: "おたよりの写真を見る",
    isLong: true
  },
  { name: "event-photo", steps: [press("おたよりの写真を見る")], text: "おたよりの1ページ目" },
  { name: "event-child-picker", steps: [press("閉じる", /^お子さま/)], text: "だれの予定ですか？" },
  {
    name: "event-postpone",
    steps: [press("キャンセル", /^延期する/)],
    text: "予備日に延期しますか？"
  },
  { name: "event-postpone-date-picker", steps: [press("ほかの日を選ぶ")], text: "延期先の日付" },
  {
    name: "event-postpone-refused",
    steps: [press("2027年5月11日", "決定")],
    text: "延期できません"
  },
  {
    name: "event-calendar-denied",
    steps: [
      press("閉じる"),
      patchFakes({ calendar: { permission: "denied" } }),
      press("カレンダーへ")
    ],
    text: "カレンダーを使えません"
  },
  {
    name: "event-calendar-picker",
    steps: [
      press("閉じる"),
      patchFakes({ calendar: { permission: "granted" } }),
      press("カレンダーへ")
    ],
    text: "書き出し先のカレンダー"
  },
  {
    name: "event-exported",
    steps: [selectControl("radio", /^家族/)],
    text: "カレンダーに書き出しました"
  },
  { name: "event-delete", steps: [press("予定を削除")], text: "この予定を削除しますか？" },
  {
    name: "event-delete-entry",
    steps: [press("削除する")],
    text: "カレンダーからも削除しますか？"
  },
  {
    name: "events-calendar-outdated",
    steps: [
      press("キャンセル"),
      patchFakes({ calendar: { isFailing: true } }),
      fillField("タイトル", "春の遠足"),
      press("保存")
    ],
    text: "カレンダー未更新"
  },
  {
    name: "event-calendar-outdated",
    steps: [press(/カレンダー未更新$/)],
    text: "カレンダーが未更新です"
  },
  {
    name: "event-export-failed",
    steps: [press("更新")],
    text: "書き出せませんでした"
  },
  {
    name: "event-deleted-entry-kept",
    steps: [press("閉じる", "予定を削除", "削除する", "カレンダーからも削除する")],
    text: "1件は削除できませんでした"
  },

  {
    name: "event-deadline",
    launch: { path: "/event/event-2", sample: "family", now: "2027-05-11T20:00" },
    text: "しめきり あと3日"
  },
  {
    name: "event-deadline-submitted",
    steps: [selectControl("switch", /^提出済み/)],
    text: "前日の通知を止めました"
  },
  {
    name: "event-new",
    steps: [press("戻る", "予定を追加")],
    text: "通知の時刻を過ぎています",
    isLong: true
  },
  {
    name: "event-time-picker",
    steps: [selectControl("switch", "終日"), press(/^終了時刻/)],
    text: "決定"
  },
  {
    name: "event-invalid",
    steps: [
      press("決定"),
      fillField("新しい持ち物", "水筒".repeat(21)),
      fillField("メモ", "雨天の場合は中止します。".repeat(42)),
      press("保存")
    ],
    text: "入力内容を確認してください",
    isLong: true
  },
  { name: "event-discard", steps: [press("戻る")], text: "編集した内容を破棄しますか？" },
  {
    name: "event-save-failed",
    steps: [
      press("破棄して戻る", "予定を追加"),
      fillField("タイトル", "お誕生会"),
      patchFakes({ preview: { isDatabaseWriteFailing: true } }),
      press("保存")
    ],
    text: "保存できませんでした"
  },
  {
    name: "events-reminder-missed",
    steps: [patchFakes({ preview: { isDatabaseWriteFailing: false } }), press("閉じる", "保存")],
    text: "通知は届きません"
  }
];
