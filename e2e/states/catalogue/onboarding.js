import { fillField, pressButtons, selectControl } from "./steps";

export const ONBOARDING_STATES = [
  {
    name: "onboarding-welcome",
    launch: { sample: "firstLaunch", state: { notifier: { promptAnswer: "denied" } } },
    text: "おたよりを撮るだけ。",
    isLong: true
  },
  {
    name: "onboarding-child",
    steps: [pressButtons("お子さまを登録する")],
    text: "学年・クラス",
    isLong: true
  },
  { name: "onboarding-child-invalid", steps: [pressButtons("保存")], text: "入力してください" },
  {
    name: "onboarding-child-grade",
    steps: [fillField("名前", "はな"), pressButtons(/^学年/)],
    text: "0歳児",
    isLong: true
  },
  {
    name: "onboarding-sibling",
    steps: [selectControl("radio", "年中"), pressButtons("もう1人追加")],
    text: "はなを登録しました"
  },
  {
    name: "onboarding-sibling-same-name",
    steps: [fillField("名前", "はな")],
    text: "違う名前にしてください"
  },
  {
    name: "onboarding-notifications",
    steps: [fillField("名前", "そら"), pressButtons("保存")],
    text: "前の晩に、"
  },
  { name: "events-empty-notifications-off", steps: [pressButtons("次へ")], text: "通知がオフです" }
];
