import Umbrella from "lucide-react-native/icons/umbrella";
import { StyleSheet, View } from "react-native";
import { deleteEvents, keepRainDates } from "../../actions/events";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useDeletionDialogs } from "../../hooks/useDeletionDialogs";
import { usePostponement } from "../../hooks/usePostponement";
import { useTask } from "../../hooks/useTask";
import { formatDate, formatRelativeDate } from "../../utils/dates";
import { formatItemList } from "../../utils/eventText";
import ChildTag from "../Child/ChildTag";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";

const DELETE_ANSWER = { label: "予備日を削除する", variant: "danger" };
const KEEP_ANSWER = { label: "持ち物の予定として残す", value: false, variant: "outline" };

const getId = (event) => event.id;
const hasItems = (event) => event.items.length > 0;

/** Asks whether `outing` was held or postponed. Either answer ends its `rainDates`. */
export default function RainDateQuestion({ outing, rainDates }) {
  const services = useServices();
  const { colors } = useTheme();
  const { today } = useClock();
  const { askQuestion } = useDialogs();
  const { askAboutEntries, reportDeletion } = useDeletionDialogs();
  const askAndPostpone = usePostponement();
  const rainDateText = rainDates.map(({ date }) => formatDate(date, today)).join("・");

  const [confirmHeld] = useTask(async () => {
    // A school often asks for a packed lunch on the rain date even when the outing was held.
    const items = rainDates.flatMap((rainDate) => rainDate.items);
    const shouldDelete = await askQuestion({
      title: "予備日の予定を削除しますか？",
      message:
        items.length > 0
          ? `${rainDateText} ${formatItemList(items)}`
          : `${rainDateText}の通知も止まります。`,
      answers: items.length > 0 ? [DELETE_ANSWER, KEEP_ANSWER] : [DELETE_ANSWER]
    });
    if (shouldDelete === undefined) return;

    const keptRainDates = shouldDelete ? [] : rainDates.filter(hasItems);
    const deletedRainDates = rainDates.filter((rainDate) => !keptRainDates.includes(rainDate));
    const exportedCount = deletedRainDates.filter((rainDate) => rainDate.calendarEventId).length;
    const shouldRemoveEntries = await askAboutEntries(exportedCount);
    if (shouldRemoveEntries === undefined) return;

    await keepRainDates(services, keptRainDates.map(getId));
    const result = await deleteEvents(services, deletedRainDates.map(getId), {
      shouldRemoveEntries
    });
    reportDeletion(shouldDelete ? "予備日を削除しました" : "持ち物の予定として残しました", result);
  }, "保存できませんでした");

  const [postponeOuting] = useTask(() => askAndPostpone(outing), "延期できませんでした");

  return (
    <Card isPadded>
      <View style={styles.question}>
        <Umbrella size={19} color={colors.primary} style={styles.icon} />
        <View style={styles.texts}>
          <AppText role="heading" isBold>
            {`${outing.title}は予定どおり${outing.date === today ? "ですか" : "でしたか"}？`}
          </AppText>
          <View style={styles.details}>
            <AppText size="small" color={colors.secondaryText} style={styles.dates}>
              {`${formatRelativeDate(outing.date, today)}の予定・予備日は${rainDateText}`}
            </AppText>
            <ChildTag childId={outing.childId} />
          </View>
        </View>
      </View>
      <View style={styles.answers}>
        <Button label="予定どおり" variant="outline" onPress={confirmHeld} style={styles.answer} />
        <Button
          label="延期になった"
          variant="outline"
          onPress={postponeOuting}
          style={styles.answer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: "row", gap: SPACING.sm },
  icon: { marginTop: 2 },
  texts: { flex: 1, gap: SPACING.xs },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  dates: { flexShrink: 1 },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  answer: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE }
});
