import Sun from "lucide-react-native/icons/sun";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useChildren } from "../../contexts/ChildrenContext";
import { useServices } from "../../contexts/ServicesContext";
import { getDefaultAdvanceDayCount } from "../../utils/eventKinds";
import ChildChips from "../Child/ChildChips";
import Card from "../common/Card";
import Section from "../common/Section";
import SwitchRow from "../common/SwitchRow";
import TextField from "../common/TextField";
import ReminderRows from "../Reminder/ReminderRows";
import DateRow from "./DateRow";
import DismissalRow from "./DismissalRow";
import ItemSection from "./ItemSection";
import KindRow from "./KindRow";
import NoteField from "./NoteField";
import SourceThumbnail from "./SourceThumbnail";
import SubmissionRow from "./SubmissionRow";
import TimeRow from "./TimeRow";

// In the saved title's large bold type, a placeholder would look like a value.
const NEW_TITLE_PROPS = { placeholder: "予定の名前を入力" };
const SAVED_TITLE_PROPS = { size: "title", isBold: true };

/** The fields of Event Detail and Manual Add. `event` is the saved event, if there is one. */
export default function EventFields({ form, errors, event, onChange }) {
  const { settings } = useServices();
  const hasChildren = useChildren().length > 0;

  /** An advance reminder that is still the old kind's default becomes the new kind's. */
  function changeKind({ kind }) {
    const getDefault = (eventKind) => getDefaultAdvanceDayCount(eventKind, settings.get());
    const isDefault = form.advanceReminderDayCount === getDefault(form.kind);
    onChange({ kind, ...(isDefault && { advanceReminderDayCount: getDefault(kind) }) });
  }

  return (
    <>
      <Card>
        <View style={styles.titleRow}>
          <TextField
            label="タイトル"
            {...(event ? SAVED_TITLE_PROPS : NEW_TITLE_PROPS)}
            multiline
            value={form.title}
            error={errors.title}
            onChangeText={(title) => onChange({ title })}
            style={styles.title}
          />
          {event?.scanId && <SourceThumbnail event={event} style={styles.thumbnail} />}
        </View>
        {hasChildren && (
          <View style={styles.childChips}>
            <ChildChips
              label="お子さま"
              value={form.childId}
              onChange={(childId) => onChange({ childId })}
            />
          </View>
        )}
      </Card>
      <Section>
        <DateRow form={form} onChange={onChange} />
        {event?.kind === "deadline" && <SubmissionRow event={event} />}
      </Section>
      <ItemSection form={form} event={event} onChange={onChange} />
      <Section>
        <SwitchRow
          icon={Sun}
          label="終日"
          isOn={form.allDay}
          onChange={(allDay) => onChange({ allDay })}
        />
        {!form.allDay && <TimeRow form={form} error={errors.endTime} onChange={onChange} />}
        <DismissalRow form={form} onChange={onChange} />
        <KindRow form={form} onChange={changeKind} />
      </Section>
      <Section>
        <ReminderRows form={form} event={event} onChange={onChange} />
      </Section>
      <Card>
        <NoteField form={form} error={errors.note} onChange={onChange} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  title: { flex: 1 },
  thumbnail: { marginTop: SPACING.md },
  // The chips scroll to the card's edges, and bring their own padding.
  childChips: { marginHorizontal: -SPACING.lg, paddingBottom: SPACING.sm }
});
