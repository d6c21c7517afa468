import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Umbrella from "lucide-react-native/icons/umbrella";
import { StyleSheet } from "react-native";
import { useClock } from "../../contexts/ClockContext";
import { useEventActions } from "../../hooks/useEventActions";
import { useEventForm } from "../../hooks/useEventForm";
import { formatKindLabel } from "../../utils/eventKinds";
import Button from "../common/Button";
import Footer from "../common/Footer";
import Notice from "../common/Notice";
import Page from "../common/Page";
import Row from "../common/Row";
import Section from "../common/Section";
import SwitchRow from "../common/SwitchRow";
import TrashButton from "../common/TrashButton";
import EventFields from "./EventFields";

export default function EventDetail({ event }) {
  const { today } = useClock();
  const eventForm = useEventForm({ event });
  const { form, errors, scrollRef, changeForm } = eventForm;
  const actions = useEventActions(event, eventForm);
  const isExported = event.calendarEventId !== null && !event.isCalendarOutdated;

  const footer = (
    <Footer isRow>
      <Button
        label={isExported ? "書き出し済み" : "カレンダーへ"}
        icon={isExported ? CalendarCheck : CalendarPlus}
        variant="outline"
        isBusy={actions.isExporting}
        onPress={actions.exportToCalendar}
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
      {event.isCalendarOutdated && (
        <Notice
          icon={CalendarX}
          message="カレンダーが未更新です"
          actionLabel="更新"
          onAction={actions.exportToCalendar}
        />
      )}
      {event.kind === "deadline" && (
        <Section>
          <SwitchRow
            icon={CircleCheck}
            label="提出済み"
            detail={event.isSubmitted ? "前日の通知を止めました" : formatKindLabel(event, today)}
            isOn={event.isSubmitted}
            onChange={actions.changeSubmitted}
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
            onPress={actions.postponeAndClose}
          />
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 1 }
});
