import { pickTime } from "../../support/controls";
import { fillField, patchFakes, pressButtons, selectControl, switchTab } from "./steps";

const CHILDREN = [{ name: "はな" }, { name: "そら" }];
const SUNDAY_EVENING = "2027-05-16T18:00";

const WEEK_SAMPLE = {
  children: CHILDREN,
  events: [
    {
      date: "2027-05-17",
      title: "個人面談",
      childIndex: 1,
      dismissalTime: "13:30",
      items: ["ぞうきん"]
    },
    { date: "2027-05-18", title: "参加申込書の提出", childIndex: 0, kind: "deadline" },
    { date: "2027-05-28", title: "工作", childIndex: 0, items: ["牛乳パック2本"] }
  ],
  weeklyItems: [
    { childIndex: 1, label: "上履き", weekdays: [1] },
    { childIndex: 1, label: "体操服", weekdays: [1, 4] },
    { childIndex: 1, label: "給食袋", weekdays: [1] },
    { childIndex: 0, label: "お昼寝布団", weekdays: [1] }
  ],
  pauses: [{ childIndex: 1, name: "夏休み", startDate: "2027-07-21", endDate: "2027-08-31" }]
};

const BUSY_DAY_SAMPLE = {
  children: CHILDREN,
  events: [
    { dayOffset: 0, title: "授業参観", childIndex: 1, startTime: "14:00", items: ["スリッパ"] },
    {
      dayOffset: 1,
      title: "集金",
      childIndex: 0,
      kind: "deadline",
      isSubmitted: true,
      items: ["3000円"]
    },
    { dayOffset: 1, title: "調査票の提出", childIndex: 0, kind: "deadline" },
    { dayOffset: 1, title: "遠足", childIndex: 1, kind: "rainDate" },
    { dayOffset: 1, title: "資源回収", note: "8時までに出します。" },
    { dayOffset: 1, title: "町内会" },
    { dayOffset: -6, title: "遠足", childIndex: 1, items: ["水筒", "お弁当"] }
  ]
};

const LONG_LABEL =
  "名前を書いた大きめのビニール袋と着替え一式とタオル二枚と替えの靴下と予備のマスク";

function checkItems(...labels) {
  return labels.map((label) => selectControl("checkbox", label));
}

const CHECKLIST_STATES = [
  {
    name: "routine-card",
    launch: { sample: WEEK_SAMPLE, now: SUNDAY_EVENING },
    steps: checkItems("上履き"),
    text: "あと4つ"
  },
  { name: "routine-add-item", steps: [pressButtons("あしたの持ち物を追加")], text: "そらに追加" },
  {
    name: "routine-add-item-invalid",
    steps: [pressButtons("そらに追加")],
    text: "持ち物を入力してください"
  },
  {
    name: "routine-one-off-item",
    steps: [fillField("持ち物の名前", "空き箱"), pressButtons("はなに追加")],
    text: "空き箱を削除"
  },
  {
    name: "routine-card-filtered",
    steps: [selectControl("radio", "はな"), ...checkItems("お昼寝布団", "空き箱")],
    text: "準備できました"
  },
  {
    name: "packing",
    steps: [pressButtons(/の支度もあります$/)],
    text: "持ち物は、あと3つ",
    isLong: true
  },
  {
    name: "packing-complete",
    steps: checkItems("ぞうきん", "体操服", "給食袋"),
    text: "準備できました！"
  },
  {
    name: "routine-card-friday",
    launch: { sample: WEEK_SAMPLE, now: "2027-05-14T18:00" },
    text: "月曜日の持ち物"
  },
  {
    name: "routine-card-busy",
    launch: { sample: BUSY_DAY_SAMPLE, now: "2027-05-11T13:00" },
    text: "きょうの持ち物",
    isLong: true
  },
  {
    name: "packing-busy",
    steps: [pressButtons("ほか1件の持ち物を見る")],
    text: "の支度",
    isLong: true
  },
  {
    name: "packing-empty",
    launch: { path: "/packing?date=2027-05-12", sample: "empty" },
    text: "この日の予定はありません"
  },
  {
    name: "long-packing",
    launch: { path: "/packing?date=2027-05-12", sample: "longText" },
    text: "5月12日(水)の支度",
    isLong: true
  },
  {
    name: "long-add-item",
    steps: [pressButtons("持ち物を追加")],
    text: "持ち物の名前",
    isLong: true
  }
];

const WEEKLY_ITEM_STATES = [
  {
    name: "weekly-items",
    launch: { path: "/weekly-items?childId=child-1", sample: WEEK_SAMPLE },
    text: "上履き",
    isLong: true
  },
  { name: "pause", steps: [pressButtons(/^夏休み/)], text: "7月21日(水)" },
  {
    name: "pause-new-invalid",
    steps: [pressButtons("戻る", "お休みの期間を追加", "保存")],
    text: "入力してください"
  },
  {
    name: "weekly-items-empty",
    steps: [pressButtons("戻る"), selectControl("radio", "はな"), pressButtons("お昼寝布団を削除")],
    text: "毎週持っていくもの"
  },
  { name: "weekly-items-add", steps: [pressButtons("持ち物を追加")], text: "いつもの持ち物を追加" },
  {
    name: "weekly-items-no-weekday",
    steps: [
      fillField("持ち物の名前", LONG_LABEL),
      pressButtons("はなに追加"),
      selectControl("checkbox", /月曜日$/)
    ],
    text: "曜日を選んでください"
  }
];

const REMINDER_STATES = [
  {
    name: "settings-morning-reminder",
    launch: { path: "/settings", sample: WEEK_SAMPLE, now: SUNDAY_EVENING },
    steps: [selectControl("switch", /^朝の通知/)],
    text: "朝の通知の時刻"
  },
  {
    name: "settings-reminder-time",
    steps: [pressButtons(/^前日の通知/)],
    text: "前日の通知の時刻"
  },
  {
    name: "settings-reminder-time-passed",
    steps: [(page) => pickTime(page, "17時", "0分")],
    text: "明日から17:00になります"
  },
  {
    name: "settings-deadline-advance",
    steps: [pressButtons(/^しめきりの早めの通知/)],
    text: "1週間前"
  },
  {
    name: "event-advance-reminder",
    steps: [
      pressButtons("キャンセル"),
      switchTab("予定"),
      pressButtons(/^5月28日/, /^早めの通知/),
      selectControl("radio", "1週間前"),
      pressButtons("保存", /^5月28日/)
    ],
    text: "5/21 17:00"
  },
  {
    name: "event-notifications-off",
    steps: [patchFakes({ notifier: { permission: "denied" } })],
    text: "通知がオフのため届きません"
  },
  {
    name: "settings-notifications-off",
    steps: [pressButtons("戻る"), switchTab("設定")],
    text: "通知がオフのため届きません"
  },
  {
    name: "settings-test-notification-denied",
    steps: [pressButtons("テスト通知を送る")],
    text: "端末の設定で通知を許可してください"
  },
  {
    name: "morning-reminder-offer",
    launch: { path: "/event/new?date=2027-05-12", sample: "empty", now: "2027-05-11T20:30" },
    steps: [fillField("タイトル", "遠足"), pressButtons("保存")],
    text: "朝の通知をオンにしますか？"
  },
  {
    name: "onboarding-exact-alarms",
    launch: {
      path: "/notifications",
      sample: "firstLaunch",
      state: { preview: { hasExactAlarmSettings: true } }
    },
    steps: [pressButtons("次へ")],
    text: "時刻どおりに通知しますか？"
  }
];

export const ROUTINE_STATES = [...CHECKLIST_STATES, ...WEEKLY_ITEM_STATES, ...REMINDER_STATES];
