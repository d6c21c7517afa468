import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { StyleSheet, View } from "react-native";
import { SPACING, TEXT_STYLES, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { getFlagReasons } from "../../utils/review";
import { isEveryDatePast } from "../../utils/reviewForm";
import AppText from "../common/AppText";
import Checkbox from "../common/Checkbox";
import Notice from "../common/Notice";
import Tag from "../common/Tag";

export default function ReviewToolbar({ candidates, forms, isAllChecked, onCheckAll }) {
  const summary = `${candidates.length}件見つかりました`;
  const flaggedCount = forms.filter(
    (form) => !form.isAddedByParent && getFlagReasons(form).length > 0
  ).length;
  useAnnouncement(summary);

  return (
    <View style={styles.toolbar}>
      {isEveryDatePast(candidates) && (
        <Notice
          icon={CalendarClock}
          message="すべて過ぎた日付です"
          detail="日付を直すか、残す予定を選んでください。"
        />
      )}
      <View style={styles.line}>
        <View style={styles.summary}>
          <AppText role="heading" isBold>
            {summary}
          </AppText>
          {flaggedCount > 0 && <Tag tone="warning" label={`要確認 ${flaggedCount}件`} />}
        </View>
        <Checkbox
          label="すべて選択"
          isChecked={isAllChecked}
          onChange={onCheckAll}
          labelStyle={styles.checkAll}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.xs, marginBottom: SPACING.xs },
  line: { ...SPLIT_LINE_STYLE, paddingHorizontal: SPACING.xs },
  summary: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm
  },
  checkAll: TEXT_STYLES.caption
});
