import BellOff from "lucide-react-native/icons/bell-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { requestNotificationPermission, syncReminders } from "../../actions/reminders";
import { useServices } from "../../contexts/ServicesContext";
import { useReminderStatus } from "../../hooks/useStores";
import { FAILED_TEXT, isPermissionMissing } from "../../utils/reminderState";
import Notice from "../common/Notice";

/** Appears whenever reminders would not arrive. */
export default function ReminderNotice() {
  const services = useServices();
  const { permission, hasFailed } = useReminderStatus();

  if (isPermissionMissing(permission)) {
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
      message={FAILED_TEXT}
      actionLabel="再試行"
      onAction={() => syncReminders(services)}
    />
  );
}
