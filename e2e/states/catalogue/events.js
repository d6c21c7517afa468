import { fillField, patchFakes, pressButtons, selectControl } from "./steps";

const NEW_SCHOOL_YEAR_SAMPLE = {
  children: [
    { name: "はな", grade: "age5", gradeSchoolYear: 2026, className: "ぞう組" },
    { name: "そら", grade: "elementary2", gradeSchoolYear: 2026 }
  ],
  events: [
    { dayOffset: -2, title: "家庭調査票の提出", childIndex: 1, kind: "deadline" },
    { dayOffset: 0, title: "始業式", childIndex: 1, items: ["上ばき", "ぞうきん"] },
    { dayOffset: 0, title: "給食費の納入", childIndex: 1, kind: "deadline" },
    { dayOffset: 1, title: "入学式", childIndex: 0, startTime: "10:00", items: ["就学通知書"] },
    { dayOffset: 1, title: "身体測定", childIndex: 1, dismissalTime: "12:10", items: ["体操服"] },
    { dayOffset: 1, title: "給食開始", childIndex: 1, items: ["ナフキン"] },
    { dayOffset: 1, title: "資源回収", items: ["古新聞"] },
    { dayOffset: 3, title: "写真の申し込み", childIndex: 0, kind: "deadline", isSubmitted: true },
    { date: "2028-01-11", title: "書き初め大会", childIndex: 1, items: ["習字セット"] }
  ]
};

export const EVENTS_STATES = [
  { name: "events-empty", launch: { sample: "empty" }, text: "予定を追加しましょう" },
  {
    name: "events-past-empty",
    steps: [selectControl("radio", "過去")],
    text: "過去の予定はありません"
  },
  {
    name: "month-empty",
    steps: [selectControl("radio", "月")],
    text: "5月11日(火)の予定はありません"
  },
  {
    name: "events-notifications-not-asked",
    steps: [
      selectControl("radio", "これから"),
      patchFakes({ notifier: { permission: "undetermined" } })
    ],
    text: "オンにする"
  },

  { name: "events", launch: { sample: "family" }, text: "あしたの持ち物", isLong: true },
  {
    name: "events-filtered-past",
    steps: [selectControl("radio", "そら"), selectControl("radio", "過去")],
    text: "交通安全教室"
  },
  { name: "events-filter-empty", steps: [selectControl("radio", "未設定")], text: "「未設定」の" },
  {
    name: "month",
    steps: [
      pressButtons("すべての予定を見る"),
      selectControl("radio", "月"),
      selectControl("radio", /^5月18日/)
    ],
    text: "エプロン",
    isLong: true
  },
  { name: "month-holiday", steps: [selectControl("radio", /^5月5日/)], text: "こどもの日" },
  { name: "month-next", steps: [pressButtons("次の月")], text: "今日に戻る" },
  { name: "month-date-picker", steps: [pressButtons(/表示する日を選ぶ$/)], text: "決定" },

  {
    name: "events-morning-deadlines",
    launch: { sample: NEW_SCHOOL_YEAR_SAMPLE, now: "2027-04-07T07:00" },
    text: "きょうの持ち物",
    isLong: true
  },
  {
    name: "events-deadline-submitted",
    steps: [selectControl("checkbox", "家庭調査票の提出を提出した")],
    text: "「過去」で見返せます"
  },
  {
    name: "promotion",
    steps: [pressButtons("学年・クラスを更新")],
    text: "学年・クラスを更新しますか？"
  },
  {
    name: "promotion-done",
    steps: [fillField("はなの新しいクラス", "1組"), pressButtons("更新する")],
    text: "ご進級おめでとうございます"
  },
  { name: "month-busy", steps: [selectControl("radio", "月")], text: "ほか2件" },
  {
    name: "events-reminders-failed",
    steps: [
      selectControl("radio", "これから"),
      patchFakes({ notifier: { isFailing: true, pending: [] } })
    ],
    text: "通知を予約できませんでした"
  }
];
