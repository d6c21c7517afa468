import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import { useClock } from "../../contexts/ClockContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { listUpcomingEventIds } from "../../database/events";
import { useCalendarChoice } from "../../hooks/useCalendarChoice";
import { useCalendarExport, useExportTask } from "../../hooks/useCalendarExport";
import { useSetting } from "../../hooks/useStores";
import { useTask } from "../../hooks/useTask";
import Row from "../common/Row";
import Section from "../common/Section";
import SwitchRow from "../common/SwitchRow";
import WeekShareRow from "../Packing/WeekShareRow";

const LOCAL_CALENDAR_NOTE = "この端末だけのカレンダーです。\n家族とは共有されません。";

async function describeExportCalendar(calendar, calendarId) {
  if (!calendarId) return { name: "未設定" };
  if ((await calendar.getPermission()) !== "granted") return { name: "許可が必要です" };
  const found = (await calendar.listWritableCalendars()).find(({ id }) => id === calendarId);
  if (!found) return { name: "見つかりません" };
  const name = found.isLocal ? found.title : `${found.title}（${found.accountName}）`;
  return { name, isLocal: found.isLocal };
}

export default function CalendarSection() {
  const { calendar, database, settings } = useServices();
  const { today } = useClock();
  const { askQuestion, showAlert } = useDialogs();
  const { ensureCalendar, chooseCalendar } = useCalendarChoice();
  const { exportManyEvents } = useCalendarExport();
  const isAutoExportOn = useSetting("shouldExportNewEvents");
  const calendarId = useSetting("exportCalendarId");
  const { data: exportCalendar } = useQuery({
    queryKey: ["calendar", "exportCalendar", calendarId],
    queryFn: () => describeExportCalendar(calendar, calendarId),
    enabled: useIsFocused(),
    staleTime: 0
  });

  const [changeCalendar] = useTask(
    chooseCalendar,
    "カレンダーを選べませんでした",
    "もう一度お試しください。"
  );

  const [changeAutoExport] = useTask(async (shouldExportNewEvents) => {
    if (shouldExportNewEvents && !(await ensureCalendar())) return;
    await settings.update({ shouldExportNewEvents });
  }, "設定を保存できませんでした");

  const [exportUpcoming] = useExportTask(async () => {
    const eventIds = await listUpcomingEventIds(database, { today });
    if (eventIds.length === 0) {
      return showAlert({
        title: "書き出す予定がありません",
        message: "予定を登録してからお試しください。"
      });
    }
    const isConfirmed = await askQuestion({
      title: `${eventIds.length}件を書き出しますか？`,
      message: "書き出し済みの予定は重複しません。",
      answers: [{ label: "書き出す" }]
    });
    return isConfirmed && exportManyEvents(eventIds);
  });

  return (
    <Section title="カレンダー" footnote={exportCalendar?.isLocal && LOCAL_CALENDAR_NOTE}>
      <Row
        icon={CalendarPlus}
        label="書き出し先"
        value={exportCalendar?.name}
        onPress={changeCalendar}
      />
      <SwitchRow
        icon={CalendarSync}
        label="新しい予定を自動で書き出す"
        isOn={isAutoExportOn}
        onChange={changeAutoExport}
      />
      <Row
        icon={CalendarArrowUp}
        label="これからの予定をすべて書き出す"
        trailingIcon={null}
        onPress={exportUpcoming}
      />
      <WeekShareRow />
    </Section>
  );
}
