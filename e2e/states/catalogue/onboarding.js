import { fillField, press, selectControl, switchTab } from "./steps";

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
    name: "onboarding-notifications",
    steps: [selectControl("radio", "年中"), press("保存")],
    text: "持ち物をお知らせします"
  },
  { name: "events-empty-notifications-off", steps: [press("次へ")], text: "通知がオフです" },
  {
    name: "settings-notifications-off",
    steps: [switchTab("設定")],
    text: "次のお知らせはまだありません"
  },
  {
    name: "settings-test-notification-denied",
    steps: [press("テスト通知を送る")],
    text: "端末の設定で通知を許可してください"
  },
  {
    name: "settings-nothing-to-export",
    steps: [press("閉じる", "これからの予定をすべて書き出す")],
    text: "書き出す予定がありません"
  }
];
