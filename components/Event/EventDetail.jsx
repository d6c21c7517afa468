import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Copy from "lucide-react-native/icons/copy";
import Umbrella from "lucide-react-native/icons/umbrella";
import { StyleSheet } from "react-native";
import { useEventActions } from "../../hooks/useEventActions";
import { useEventCopy } from "../../hooks/useEventCopy";
import { useEventForm } from "../../hooks/useEventForm";
import Button from "../common/Button";
import Footer from "../common/Footer";
import Notice from "../common/Notice";
import Page from "../common/Page";
import Row from "../common/Row";
import Section from "../common/Section";
import TrashButton from "../common/TrashButton";
import EventFields from "./EventFields";

function describeExportButton(event, hasEdits) {
  if (event.calendarEventId === null) return { label: "カレンダーに追加", icon: CalendarPlus };
  if (hasEdits || event.isCalendarOutdated)
    return { label: "カレンダーを更新", icon: CalendarSync };
  return { label: "書き出し済み", icon: CalendarCheck };
}

export default function EventDetail({ event }) {
  const eventForm = useEventForm({ event });
  const { form, errors, hasEdits, scrollRef, changeForm } = eventForm;
  const actions = useEventActions(event, eventForm);
  const { siblings, copyToSibling } = useEventCopy(event, eventForm);
  const canPostpone = event.kind === "event";
  const isWriting = actions.isSaving || actions.isExporting || actions.isPostponing;

  const footer = (
    <Footer isRow>
      <Button
        {...describeExportButton(event, hasEdits)}
        variant="outline"
        isBusy={actions.isExporting}
        onPress={actions.exportToCalendar}
        style={styles.export}
      />
      <Button
        label="保存"
        isBusy={actions.isSaving}
        onPress={actions.saveAndClose}
        style={styles.save}
      />
    </Footer>
  );

  return (
    <Page
      title="予定"
      scrollRef={scrollRef}
      footer={footer}
      trailing={<TrashButton label="予定を削除" onPress={actions.deleteAndClose} />}
    >
      {event.isCalendarOutdated && !isWriting && (
        <Notice
          icon={CalendarX}
          message="カレンダーが未更新です"
          actionLabel="更新"
          onAction={actions.exportToCalendar}
        />
      )}
      <EventFields form={form} errors={errors} event={event} onChange={changeForm} />
      {(canPostpone || siblings.length > 0) && (
        <Section>
          {canPostpone && (
            <Row
              icon={Umbrella}
              label="延期する"
              detail="持ち物ごと別の日へ移します"
              onPress={actions.postponeAndClose}
            />
          )}
          {siblings.length > 0 && (
            <Row
              icon={Copy}
              label={`${siblings.length === 1 ? siblings[0].name : "きょうだい"}にコピー`}
              detail="同じ予定を持ち物ごと追加します"
              trailingIcon={null}
              onPress={copyToSibling}
            />
          )}
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  export: { flexGrow: 1 },
  save: { flexGrow: 8 }
});
