import { format } from "date-fns/format";
import Bell from "lucide-react-native/icons/bell";
import Calendar from "lucide-react-native/icons/calendar";
import Smile from "lucide-react-native/icons/face-slightly-smiling";
import Sun from "lucide-react-native/icons/sun";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { usePickers } from "../../hooks/usePickers";
import { useSetting } from "../../hooks/useStores";
import { formatDate } from "../../utils/dates";
import { getReminderDate } from "../../utils/reminderPlan";
import ChildTag from "../Child/ChildTag";
import Card from "../common/Card";
import Row from "../common/Row";
import Section from "../common/Section";
import SwitchRow from "../common/SwitchRow";
import TextField from "../common/TextField";
import ItemEditor from "./ItemEditor";
import KindRow from "./KindRow";
import NoteField from "./NoteField";
import SourceThumbnail from "./SourceThumbnail";
import TimeRow from "./TimeRow";

function describeReminder(form, reminderTime, isSubmitted) {
  if (!form.remindEnabled) return null;
  if (isSubmitted) return "提出済みのため通知しません";
  const fireAt = getReminderDate(form.date, reminderTime);
  return fireAt > new Date() ? format(fireAt, "M/d H:mm") : "通知の時刻を過ぎています";
}

/** The fields of Event Detail and Manual Add. `event` is the saved event, if there is one. */
export default function EventFields({ form, errors, event, onChange }) {
  const { today } = useClock();
  const { pickDate, pickChildId } = usePickers();
  const reminderTime = useSetting("reminderTime");
  const child = useChild(form.childId);

  async function changeDate() {
    const date = await pickDate("日付", form.date);
    if (date) onChange({ date });
  }

  async function changeChild() {
    const childId = await pickChildId(form.childId);
    if (childId !== undefined) onChange({ childId });
  }

  return (
    <>
      <Card style={styles.titleCard}>
        <TextField
          label="タイトル"
          placeholder="例：遠足"
          size="title"
          isBold
          multiline
          value={form.title}
          error={errors.title}
          onChangeText={(title) => onChange({ title })}
          style={styles.title}
        />
        {event?.scanId && <SourceThumbnail scanId={event.scanId} style={styles.thumbnail} />}
      </Card>
      <Section>
        <Row
          icon={Calendar}
          label="日付"
          value={formatDate(form.date, today)}
          onPress={changeDate}
        />
        <SwitchRow
          icon={Sun}
          label="終日"
          isOn={form.allDay}
          onChange={(allDay) => onChange({ allDay })}
        />
        {!form.allDay && <TimeRow form={form} error={errors.endTime} onChange={onChange} />}
        <Row icon={Smile} label="お子さま" value={child?.name ?? "未設定"} onPress={changeChild}>
          <ChildTag childId={form.childId} shouldShowNone />
        </Row>
        <KindRow form={form} onChange={onChange} />
        <SwitchRow
          icon={Bell}
          label="前日の通知"
          detail={describeReminder(form, reminderTime, event?.isSubmitted)}
          isOn={form.remindEnabled}
          onChange={(remindEnabled) => onChange({ remindEnabled })}
        />
      </Section>
      <Section title="持ち物">
        <ItemEditor form={form} onChange={onChange} />
      </Section>
      <Card>
        <NoteField form={form} error={errors.note} onChange={onChange} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  titleCard: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  title: { flex: 1 },
  thumbnail: { marginVertical: SPACING.md }
});
