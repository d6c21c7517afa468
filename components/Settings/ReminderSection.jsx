import { router } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Bell from "lucide-react-native/icons/bell";
import BellPlus from "lucide-react-native/icons/bell-plus";
import Clock from "lucide-react-native/icons/clock";
import Repeat from "lucide-react-native/icons/repeat";
import Send from "lucide-react-native/icons/send";
import Sunrise from "lucide-react-native/icons/sunrise";
import { View } from "react-native";
import { changeDeadlineAdvance, sendTestNotification } from "../../actions/reminders";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useAdvancePicker } from "../../hooks/useAdvancePicker";
import { DEFAULT_MORNING_TIME, useReminderTimes } from "../../hooks/useReminderTimes";
import { useSetting } from "../../hooks/useStores";
import { useTask } from "../../hooks/useTask";
import { formatTime } from "../../utils/dates";
import { formatAdvance } from "../../utils/reminderText";
import Row from "../common/Row";
import Section from "../common/Section";
import SwitchRow from "../common/SwitchRow";
import ReminderPreview from "./ReminderPreview";

const SAVE_FAILURE_TITLE = "設定を保存できませんでした";

export default function ReminderSection() {
  const services = useServices();
  const { showAlert } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const pickAdvance = useAdvancePicker();
  const { changeEveningTime, changeMorningTime } = useReminderTimes();
  const reminderTime = useSetting("reminderTime");
  const morningReminderTime = useSetting("morningReminderTime");
  const deadlineAdvanceDayCount = useSetting("deadlineAdvanceDayCount");

  const [pickEveningTime] = useTask(changeEveningTime, SAVE_FAILURE_TITLE);
  const [pickMorningTime] = useTask(changeMorningTime, SAVE_FAILURE_TITLE);

  const [switchMorningReminder] = useTask(
    (isOn) => services.settings.update({ morningReminderTime: isOn ? DEFAULT_MORNING_TIME : null }),
    SAVE_FAILURE_TITLE
  );

  const [pickDeadlineAdvance] = useTask(async () => {
    const message = "前日の通知とは別に通知します。予定ごとに変えることもできます。";
    const dayCount = await pickAdvance("しめきりの早めの通知", message, deadlineAdvanceDayCount);
    if (dayCount !== undefined) await changeDeadlineAdvance(services, dayCount);
  }, SAVE_FAILURE_TITLE);

  const [sendTest] = useTask(
    async () => {
      if (await sendTestNotification(services)) return showSnackbar("テスト通知を送りました");
      const shouldOpenSettings = await showAlert({
        title: "通知がオフです",
        message: "端末の設定で通知を許可してください。",
        answers: [{ label: "設定を開く" }]
      });
      return shouldOpenSettings && services.system.openSettings();
    },
    "通知を送れませんでした",
    "もう一度お試しください。"
  );

  return (
    <Section title="通知">
      <View>
        <Row
          icon={Bell}
          label="前日の通知"
          value={formatTime(reminderTime)}
          onPress={pickEveningTime}
        />
        <ReminderPreview />
      </View>
      <SwitchRow
        icon={Sunrise}
        label="朝の通知"
        detail="未チェックがある日だけ"
        isOn={morningReminderTime !== null}
        onChange={switchMorningReminder}
      />
      {morningReminderTime !== null && (
        <Row
          icon={Clock}
          label="朝の通知の時刻"
          value={formatTime(morningReminderTime)}
          onPress={pickMorningTime}
        />
      )}
      <Row
        icon={BellPlus}
        label="しめきりの早めの通知"
        value={formatAdvance(deadlineAdvanceDayCount)}
        onPress={pickDeadlineAdvance}
      />
      <Row icon={Repeat} label="いつもの持ち物" onPress={() => router.navigate("/weekly-items")} />
      {services.notifier.openExactAlarmSettings && (
        <Row
          icon={AlarmClock}
          label="時刻どおりに通知する"
          detail="「アラームとリマインダー」を許可してください"
          onPress={() => services.notifier.openExactAlarmSettings()}
        />
      )}
      <Row icon={Send} label="テスト通知を送る" trailingIcon={null} onPress={sendTest} />
    </Section>
  );
}
