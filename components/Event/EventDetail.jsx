import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Trash from "lucide-react-native/icons/trash";
import Umbrella from "lucide-react-native/icons/umbrella";
import { StyleSheet } from "react-native";
import { deleteEvent, setDeadlineSubmitted } from "../../actions/events";
import { COLORS } from "../../constants/colors";
import { useClock } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { goBack } from "../../hooks/navigation";
import { EXPORT_FAILURE, useCalendarExport } from "../../hooks/useCalendarExport";
import { useDeletionDialogs } from "../../hooks/useDeletionDialogs";
import { useEventForm } from "../../hooks/useEventForm";
import { usePostponement } from "../../hooks/usePostponement";
import { useSaveFeedback } from "../../hooks/useSaveFeedback";
import { useTask } from "../../hooks/useTask";
import { formatDate } from "../../utils/dates";
import { formatKindLabel } from "../../utils/eventKinds";
import Button from "../common/Button";
import Footer from "../common/Footer";
import IconButton from "../common/IconButton";
import Notice from "../common/Notice";
import Page from "../common/Page";
import Row from "../common/Row";
import Section from "../common/Section";
import SwitchRow from "../common/SwitchRow";
import EventFields from "./EventFields";

export default function EventDetail({ event }) {
  const services = useServices();
  const { today } = useClock();
  const { form, errors, scrollRef, changeForm, saveForm, saveEdits, leaveScreen } = useEventForm({
    event
  });
  const reportSave = useSaveFeedback();
  const postpone = usePostponement();
  const { exportOneEvent } = useCalendarExport();
  const { confirmDeletion, reportDeletion } = useDeletionDialogs();
  const isExported = event.calendarEventId !== null && !event.isCalendarOutdated;

  const [saveAndClose, isSaving] = useTask(async () => {
    const result = await saveForm();
    if (!result) return;
    const isOutdated = result.event.isCalendarOutdated;
    reportSave(
      isOutdated ? "保存しましたが、カレンダーは更新できませんでした" : "保存しました",
      result
    );
    leaveScreen(goBack);
  }, "保存できませんでした");

  const [exportToCalendar, isExporting] = useTask(
    async () => {
      if (await saveEdits()) await exportOneEvent(event.id);
    },
    ...EXPORT_FAILURE
  );

  const [postponeAndClose] = useTask(async () => {
    const savedEvent = await saveEdits();
    const result = savedEvent && (await postpone(savedEvent));
    if (!result) return;
    reportSave(`${formatDate(result.event.date, today)}に延期しました`, result);
    leaveScreen(goBack);
  }, "延期できませんでした");

  const [changeSubmitted] = useTask(
    (isSubmitted) => setDeadlineSubmitted(services, event.id, isSubmitted),
    "保存できませんでした"
  );

  const [deleteAndClose] = useTask(async () => {
    const choice = await confirmDeletion({
      title: "この予定を削除しますか？",
      message: `${formatDate(event.date, today)} ${event.title}`,
      exportedCount: event.calendarEventId ? 1 : 0
    });
    if (!choice) return;
    reportDeletion("予定を削除しました", await deleteEvent(services, event.id, choice));
    leaveScreen(goBack);
  }, "削除できませんでした");

  const footer = (
    <Footer isRow>
      <Button
        label={isExported ? "書き出し済み" : "カレンダーへ"}
        icon={isExported ? CalendarCheck : CalendarPlus}
        variant="outline"
        isBusy={isExporting}
        onPress={exportToCalendar}
      />
      <Button label="保存" isBusy={isSaving} onPress={saveAndClose} style={styles.save} />
    </Footer>
  );

  return (
    <Page
      title="予定"
      scrollRef={scrollRef}
      footer={footer}
      trailing={
        <IconButton
          icon={Trash}
          label="予定を削除"
          color={COLORS.primary}
          onPress={deleteAndClose}
        />
      }
    >
      {event.isCalendarOutdated && (
        <Notice
          icon={CalendarX}
          message="カレンダーが未更新です"
          actionLabel="更新"
          onAction={exportToCalendar}
        />
      )}
      {event.kind === "deadline" && (
        <Section>
          <SwitchRow
            icon={CircleCheck}
            label="提出済み"
            detail={event.isSubmitted ? "前日の通知を止めました" : formatKindLabel(event, today)}
            isOn={event.isSubmitted}
            onChange={changeSubmitted}
          />
        </Section>
      )}
      <EventFields form={form} errors={errors} event={event} onChange={changeForm} />
      {event.kind === "event" && (
        <Section>
          <Row
            icon={Umbrella}
            label="延期する"
            detail="持ち物ごと別の日へ移します"
            onPress={postponeAndClose}
          />
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 1 }
});
