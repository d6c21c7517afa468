import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useChildren } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSetting } from "../../hooks/useStores";
import { useTask } from "../../hooks/useTask";
import { formatMonthAndDay } from "../../utils/dates";
import Row from "../common/Row";
import Section from "../common/Section";
import SwitchRow from "../common/SwitchRow";

/** Formats `date` as "7/21", with the year when it differs from the year of `today`. */
function formatShortDate(date, today) {
  const year = date.slice(0, 4) === today.slice(0, 4) ? "" : `${date.slice(0, 4)}/`;
  return year + formatMonthAndDay(date);
}

/** The holiday setting, and those of one child's `pauses` that have not ended. */
export default function DaysOffSection({ childId, pauses }) {
  const { settings } = useServices();
  const { today } = useClock();
  const hasSiblings = useChildren().length > 1;
  const shouldMove = useSetting("shouldMoveHolidayItems");

  const [changeShouldMove] = useTask(
    (shouldMoveHolidayItems) => settings.update({ shouldMoveHolidayItems }),
    "設定を保存できませんでした"
  );
  const openPause = (params) => router.navigate({ pathname: "/pause", params });

  return (
    <Section title="お休みの日" footnote="お休みの期間は、いつもの持ち物を通知しません。">
      <SwitchRow
        label="祝日は次の登校日にまわす"
        detail={hasSiblings ? "きょうだい共通の設定です" : null}
        isOn={shouldMove}
        onChange={changeShouldMove}
      />
      {pauses
        .filter(({ endDate }) => endDate >= today)
        .map(({ id, name, startDate, endDate }) => (
          <Row
            key={id}
            label={name}
            value={`${formatShortDate(startDate, today)}〜${formatShortDate(endDate, today)}`}
            onPress={() => openPause({ id })}
          />
        ))}
      <Row
        icon={Plus}
        tone="primary"
        label="お休みの期間を追加"
        onPress={() => openPause({ childId: childId ?? undefined })}
      />
    </Section>
  );
}
