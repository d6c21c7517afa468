import { patchFakes, pressButtons, selectControl, suspendService } from "./steps";

const EXPORT_ALL = "これからの予定をすべて書き出す";

export const SETTINGS_STATES = [
  {
    name: "settings",
    launch: {
      path: "/settings",
      sample: "family",
      state: { preview: { hasExactAlarmSettings: true } }
    },
    text: "はな：明日は遠足",
    isLong: true
  },
  {
    name: "settings-reminder-time",
    steps: [pressButtons(/^前日の通知/)],
    text: "前日の通知の時刻"
  },
  { name: "child", steps: [pressButtons("キャンセル", /^はな/)], text: "お子さまの情報" },
  {
    name: "child-delete",
    steps: [pressButtons("お子さまを削除")],
    text: "「はな」を削除しますか？"
  },
  {
    name: "privacy",
    steps: [pressButtons("キャンセル", "戻る", "プライバシーについて")],
    text: "データはこの端末の中だけ",
    isLong: true
  },
  {
    name: "licenses",
    steps: [pressButtons("戻る", "ライセンス")],
    text: "オープンソースソフトウェア",
    allowsEnglish: true
  },
  {
    name: "license-text",
    steps: [pressButtons(/^@babel\/runtime/)],
    text: "ライセンス全文",
    allowsEnglish: true
  },
  {
    name: "settings-delete-all",
    steps: [pressButtons("戻る", "戻る", "すべてのデータを削除")],
    text: "すべてのデータを削除しますか？"
  },
  {
    name: "settings-deleted-all",
    steps: [pressButtons("削除する")],
    text: "すべてのデータを削除しました"
  },

  {
    name: "settings-export-all",
    launch: { path: "/settings", sample: "family", state: { calendar: { isFailing: true } } },
    steps: [pressButtons(EXPORT_ALL)],
    text: "11件を書き出しますか？"
  },
  {
    name: "settings-export-failed",
    steps: [pressButtons("書き出す"), selectControl("radio", /^カレンダー/)],
    text: "11件を書き出せませんでした",
    isLong: true
  },
  {
    name: "settings-local-calendar",
    steps: [pressButtons("閉じる")],
    text: "家族とは共有されません"
  },
  {
    name: "settings-no-calendar",
    steps: [
      patchFakes({ calendar: { calendars: [], isFailing: false } }),
      pressButtons(/^書き出し先/)
    ],
    text: "書き出し先がありません"
  },
  {
    name: "settings-calendar-gone",
    steps: [
      patchFakes({
        calendar: {
          calendars: [
            { id: "shared", title: "ファミリー", accountName: "Google", color: "#62AE74" }
          ]
        }
      }),
      pressButtons("閉じる", EXPORT_ALL, "書き出す")
    ],
    text: "前に選んだカレンダーが見つかりません"
  },
  {
    name: "settings-export-progress",
    steps: [suspendService("calendar", "createEntry", 4), selectControl("radio", /^ファミリー/)],
    text: "4 / 11"
  }
];
