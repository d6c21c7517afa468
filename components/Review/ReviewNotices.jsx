import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { countUnchosenDates } from "../../utils/reviewPage";
import { isEveryDatePast, isEverythingRegistered } from "../../utils/reviewStatus";
import ChildChips from "../Child/ChildChips";
import AppText from "../common/AppText";
import ColorDot from "../common/ColorDot";
import Notice from "../common/Notice";
import Touchable from "../common/Touchable";

/** What the parent should know about the whole sheet, above its rows. */
export default function ReviewNotices({ review, marks, onShowSheet }) {
  const { colors } = useTheme();
  const { today } = useClock();
  const unchosenCount = countUnchosenDates(marks);
  const unchosenText = `まだ選んでいない日付 ${unchosenCount}件`;

  return (
    <>
      {review.isChildUnknown && (
        <View style={[styles.notice, styles.question, { backgroundColor: colors.infoTint }]}>
          <AppText isBold color={colors.info} style={styles.questionText}>
            だれのおたよりですか？
          </AppText>
          <ChildChips label="だれのおたよりですか？" onChange={review.changeChild} />
        </View>
      )}
      {isEverythingRegistered(review.entries) && (
        <View style={styles.notice}>
          <Notice icon={CircleCheck} tone="success" message="すべて登録済みです" />
        </View>
      )}
      {isEveryDatePast(review.entries, today) && (
        <View style={styles.notice}>
          <Notice
            icon={CalendarClock}
            message="すべて過ぎた日付です"
            detail="日付を直すか、残す予定を選んでください。"
          />
        </View>
      )}
      {unchosenCount > 0 && (
        <Touchable label={unchosenText} onPress={onShowSheet} style={styles.unchosen}>
          <ColorDot color={colors.warningOutline} />
          <AppText size="caption" isBold color={colors.warning} style={styles.unchosenText}>
            {unchosenText}
          </AppText>
          <ChevronRight size={15} color={colors.warning} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm },
  question: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, borderRadius: RADIUS.card },
  questionText: { paddingHorizontal: SPACING.lg },
  unchosen: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.xs
  },
  unchosenText: { flexShrink: 1 }
});
