import BellOff from "lucide-react-native/icons/bell-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { requestNotificationPermission, syncReminders } from "../../actions/reminders";
import { useServices } from "../../contexts/ServicesContext";
import { useReminderStatus } from "../../hooks/useStores";
import Notice from "../common/Notice";

/** Appears whenever reminders would not arrive. */
export default function ReminderNotice() {
  const services = useServices();
  const { permission, hasFailed } = useReminderStatus();

  if (permission === "denied" || permission === "undetermined") {
    // iOS lists an app's notification settings only after the app has asked once.
    const canAsk = permission === "undetermined";
    return (
      <Notice
        icon={BellOff}
        message="通知がオフです"
        actionLabel={canAsk ? "オンにする" : "設定を開く"}
        onAction={() =>
          canAsk ? requestNotificationPermission(services) : services.system.openSettings()
        }
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Notice
      icon={TriangleAlert}
      message="通知を予約できませんでした"
      actionLabel="再試行"
      onAction={() => syncReminders(services)}
    />
  );
}
