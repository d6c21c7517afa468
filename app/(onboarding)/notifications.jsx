import { requestNotificationPermission } from "../../actions/reminders";
import Button from "../../components/common/Button";
import Footer from "../../components/common/Footer";
import MascotMessage from "../../components/common/MascotMessage";
import Page from "../../components/common/Page";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSetting } from "../../hooks/useStores";
import { useTask } from "../../hooks/useTask";
import { formatTime } from "../../utils/dates";
import { logError } from "../../utils/logError";

const EXACT_ALARM_OFFER = {
  title: "時刻どおりに通知しますか？",
  message:
    "次の画面で「アラームとリマインダー」を許可してください。許可しないと、通知が1時間ほど遅れることがあります。",
  answers: [{ label: "設定を開く" }],
  dismissLabel: "あとで"
};

export default function NotificationsScreen() {
  const services = useServices();
  const { askQuestion } = useDialogs();
  const reminderTime = useSetting("reminderTime");

  async function requestPermissions() {
    const { notifier } = services;
    const permission = await requestNotificationPermission(services);
    if (permission !== "granted" || !notifier.areExactAlarmsOffByDefault) return;
    if (await askQuestion(EXACT_ALARM_OFFER)) await notifier.openExactAlarmSettings();
  }

  const [finishOnboarding, isFinishing] = useTask(async () => {
    await requestPermissions().catch(logError);
    await services.settings.update({ onboarded: true });
  }, "設定を保存できませんでした");

  return (
    <Page
      title="通知"
      footer={
        <Footer>
          <Button label="次へ" isBusy={isFinishing} onPress={finishOnboarding} />
        </Footer>
      }
    >
      <MascotMessage
        expression="cheering"
        titleSize="title"
        title={["前の晩に、", "持ち物を通知します"]}
        detail={`予定の前日${formatTime(reminderTime)}に届きます。\n時刻は設定で変えられます。\n次の画面で通知を許可してください。`}
      />
    </Page>
  );
}
