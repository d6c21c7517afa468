import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Bell from "lucide-react-native/icons/bell";
import Send from "lucide-react-native/icons/send";
import { View } from "react-native";
import { getNextReminder, sendTestNotification } from "../../actions/reminders";
import { REMINDER_MINUTE_STEP } from "../../constants/limits";
import { useClock } from "../../contexts/ClockContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { usePickers } from "../../hooks/usePickers";
import { useSetting } from "../../hooks/useStores";
import { useTask } from "../../hooks/useTask";
import { formatTime } from "../../utils/dates";
import Row from "../common/Row";
import Section from "../common/Section";
import ReminderPreview from "./ReminderPreview";

export default function ReminderSection() {
  const services = useServices();
  const { today } = useClock();
  const { pickTime } = usePickers();
  const { showAlert } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const reminderTime = useSetting("reminderTime");
  // The result also depends on the clock, so it is loaded again whenever the tab is opened.
  const { data: nextReminder } = useQuery({
    queryKey: ["nextReminder", reminderTime, today],
    queryFn: () => getNextReminder(services),
    placeholderData: (previous) => previous,
    enabled: useIsFocused(),
    staleTime: 0
  });

  const [changeReminderTime] = useTask(async () => {
    const time = await pickTime("お知らせの時刻", reminderTime, REMINDER_MINUTE_STEP);
    if (time) await services.settings.update({ reminderTime: time });
  }, "保存できませんでした");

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
          label="前日のお知らせ"
          value={formatTime(reminderTime)}
          onPress={changeReminderTime}
        />
        {nextReminder !== undefined && <ReminderPreview reminder={nextReminder} />}
      </View>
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
