import { fillField, press, selectControl } from "./steps";

export const ONBOARDING_STATES = [
  {
    name: "onboarding-welcome",
    launch: { sample: "firstLaunch", state: { notifier: { promptAnswer: "denied" } } },
    text: "おたよりを撮るだけ。",
    isLong: true
  },
  {
    name: "onboarding-child",
    steps: [press("お子さまを登録する")],
    text: "学年・クラス",
    isLong: true
  },
  { name: "onboarding-child-invalid", steps: [press("保存")], text: "入力してください" },
  {
    name: "onboarding-child-grade",
    steps: [fillField("名前", "はな"), press(/^学年/)],
    text: "0歳児",
    isLong: true
  },
  {
    name: "onboarding-sibling",
    steps: [selectControl("radio", "年中"), press("もう1人追加")],
    text: "はなを登録しました"
  },
  {
    name: "onboarding-sibling-same-name",
    steps: [fillField("名前", "はな")],
    text: "違う名前にしてください"
  },
  {
    name: "onboarding-notifications",
    steps: [fillField("名前", "そら"), press("保存")],
    text: "前の晩に、"
  },
  { name: "events-empty-notifications-off", steps: [press("次へ")], text: "通知がオフです" }
];
