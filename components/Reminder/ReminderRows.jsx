import Bell from "lucide-react-native/icons/bell";
import BellPlus from "lucide-react-native/icons/bell-plus";
import { useAdvancePicker } from "../../hooks/useAdvancePicker";
import { useReminderStatus, useSetting } from "../../hooks/useStores";
import { describeEventReminder } from "../../utils/reminderState";
import { formatAdvance } from "../../utils/reminderText";
import Row from "../common/Row";
import RowGroup from "../common/RowGroup";
import SwitchRow from "../common/SwitchRow";

/** The reminder fields of the event form. `event` is the saved event, if there is one. */
export default function ReminderRows({ form, event, onChange }) {
  const status = useReminderStatus();
  const reminderTime = useSetting("reminderTime");
  const pickAdvance = useAdvancePicker();
  const { remindEnabled, advanceReminderDayCount } = form;

  const describeReminder = (dayCount) =>
    describeEventReminder({ form, event, dayCount }, { status, reminderTime, now: new Date() });

  async function changeAdvance() {
    const message = "前日の通知とは別に、準備に間に合うよう通知します。";
    const dayCount = await pickAdvance("早めの通知", message, advanceReminderDayCount);
    if (dayCount !== undefined) onChange({ advanceReminderDayCount: dayCount });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={Bell}
        label="前日の通知"
        detail={remindEnabled ? describeReminder(1) : null}
        isOn={remindEnabled}
        onChange={(isOn) => onChange({ remindEnabled: isOn })}
      />
      {remindEnabled && (
        <Row
          icon={BellPlus}
          label="早めの通知"
          detail={advanceReminderDayCount ? describeReminder(advanceReminderDayCount) : null}
          value={formatAdvance(advanceReminderDayCount)}
          onPress={changeAdvance}
        />
      )}
    </RowGroup>
  );
}
