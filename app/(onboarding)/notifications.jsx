import { requestNotificationPermission } from "../../actions/reminders";
import Button from "../../components/common/Button";
import Footer from "../../components/common/Footer";
import MascotMessage from "../../components/common/MascotMessage";
import Page from "../../components/common/Page";
import { useServices } from "../../contexts/ServicesContext";
import { useSetting } from "../../hooks/useStores";
import { useTask } from "../../hooks/useTask";
import { formatTime } from "../../utils/dates";
import { logError } from "../../utils/logError";

export default function NotificationsScreen() {
  const services = useServices();
  const reminderTime = useSetting("reminderTime");

  const [finishOnboarding, isFinishing] = useTask(async () => {
    await requestNotificationPermission(services).catch(logError);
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
        title={["前の晩に、", "持ち物をお知らせします"]}
        detail={`予定の前日${formatTime(reminderTime)}に届きます。\n時刻は設定で変えられます。\n次の画面で通知を許可してください。`}
      />
    </Page>
  );
}
