import { fillField, patchFakes, press, selectControl } from "./steps";

const TAP_REMINDER = { notifier: { launchTapId: "reminder_2027-05-12_child-0" } };

const NEW_SCHOOL_YEAR_SAMPLE = {
  children: [
    { name: "はな", grade: "age5", gradeSchoolYear: 2026 },
    { name: "そら", grade: "elementary2", gradeSchoolYear: 2026 }
  ],
  events: [
    { dayOffset: -2, title: "家庭調査票の提出", childIndex: 1, kind: "deadline" },
    { dayOffset: 0, title: "始業式", childIndex: 1, items: ["上ばき", "ぞうきん"] },
    { dayOffset: 0, title: "給食費の納入", childIndex: 1, kind: "deadline" },
    { dayOffset: 1, title: "入学式", childIndex: 0, startTime: "10:00", items: ["就学通知書"] },
    { dayOffset: 1, title: "身体測定", childIndex: 1, items: ["体操服"] },
    { dayOffset: 1, title: "給食開始", childIndex: 1, items: ["ナフキン"] },
    { dayOffset: 1, title: "資源回収", items: ["古新聞"] },
    { dayOffset: 3, title: "写真の申し込み", childIndex: 0, kind: "deadline", isSubmitted: true },
    { date: "2028-01-11", title: "書き初め大会", childIndex: 1, items: ["習字セット"] }
  ]
};

export const EVENTS_STATES = [
  { name: "events-empty", launch: { sample: "empty" }, text: "予定を追加しましょう" },
  {
    name: "events-notifications-not-asked",
    steps: [patchFakes({ notifier: { permission: "undetermined" } })],
    text: "オンにする"
  },
  {
    name: "month-empty",
    steps: [patchFakes({ notifier: { permission: "granted" } }), press("月で表示")],
    text: "5月11日(火)の予定はありません"
  },

  { name: "events", launch: { sample: "family" }, text: "あしたの持ち物", isLong: true },
  {
    name: "events-packed",
    steps: [selectControl("checkbox", "お弁当"), selectControl("checkbox", "おしぼり")],
    text: "準備できました"
  },
  {
    name: "events-filtered-past",
    steps: [selectControl("radio", "そら"), selectControl("radio", "過去")],
    text: "交通安全教室"
  },
  { name: "events-filter-empty", steps: [selectControl("radio", "未設定")], text: "「未設定」の" },
  {
    name: "month",
    steps: [press("すべての予定を見る", "月で表示"), selectControl("radio", /^5月18日/)],
    text: "調理実習",
    isLong: true
  },
  { name: "month-holiday", steps: [selectControl("radio", /^5月5日/)], text: "こどもの日" },
  { name: "month-date-picker", steps: [press(/表示する日を選ぶ$/)], text: "決定" },
  { name: "search-blank", steps: [press("キャンセル", "予定を検索")], text: "予定を探す" },
  { name: "search-results", steps: [fillField("検索する言葉", "遠足")], text: "予備日" },
  {
    name: "search-no-results",
    steps: [fillField("検索する言葉", "運動会")],
    text: "見つかりませんでした"
  },

  {
    name: "packing",
    launch: { sample: "family", state: TAP_REMINDER },
    text: "持ち物は、あと2点です"
  },
  {
    name: "packing-complete",
    steps: [selectControl("checkbox", "お弁当"), selectControl("checkbox", "おしぼり")],
    text: "準備できました！"
  },

  {
    name: "events-morning-deadlines",
    launch: { sample: NEW_SCHOOL_YEAR_SAMPLE, now: "2027-04-07T07:00" },
    text: "きょうの持ち物",
    isLong: true
  },
  { name: "events-packing-overflow", text: "ほか1件の持ち物を見る" },
  { name: "promotion", steps: [press("学年を更新")], text: "学年を上げますか？" },
  { name: "promotion-done", steps: [press("学年を上げる")], text: "ご進級おめでとうございます" },
  {
    name: "events-past-empty",
    steps: [press(/家庭調査票/, "予定を削除", "削除する"), selectControl("radio", "過去")],
    text: "過去の予定はありません"
  },
  {
    name: "events-reminders-failed",
    steps: [
      selectControl("radio", "これから"),
      patchFakes({ notifier: { isFailing: true, pending: [] } })
    ],
    text: "通知を予約できませんでした"
  }
];
