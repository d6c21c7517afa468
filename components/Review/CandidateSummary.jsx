import BellMinus from "lucide-react-native/icons/bell-minus";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Clock from "lucide-react-native/icons/clock";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { formatTimeRange } from "../../utils/dates";
import { formatDismissal } from "../../utils/eventText";
import { listRowItems } from "../../utils/review";
import {
  describeSavedMatch,
  formatSelectedDays,
  formatShortSpan,
  getKindName,
  getRowName,
  getShownNote,
  MERGED_ROW_TEXT
} from "../../utils/reviewText";
import { isDismissalOnly } from "../../utils/reviewWording";
import AppText from "../common/AppText";
import Tag from "../common/Tag";
import Touchable from "../common/Touchable";

const KIND_TONES = { deadline: "warning", rainDate: "info" };

function listTags(row, status, dates) {
  return [
    status.isRegistered && { label: "登録済み", tone: "success" },
    row.kind !== "event" && { label: getKindName(row), tone: KIND_TONES[row.kind] },
    dates.length > 1 && { label: formatSelectedDays(dates) },
    dates.length > 1 && row.isFirstDayReminderOnly && { label: "通知は初日だけ", icon: BellMinus },
    row.audience.length > 0 && { label: row.audience.join("・"), icon: Users },
    row.startTime && { label: formatTimeRange(row), icon: Clock },
    row.dismissalTime && !isDismissalOnly(row) && { label: formatDismissal(row), tone: "info" },
    ...listRowItems(row).map((label) => ({ label }))
  ].filter(Boolean);
}

/** A closed row: everything that Register would save. Pressing it opens the editor. */
export default function CandidateSummary({ row, status, hasOwnChild, isMerged, onPress }) {
  const { colors, getChildColor } = useTheme();
  const { today } = useClock();
  const child = useChild(row.childId);
  const dates = status.days.map(({ date }) => date);
  const year = dates[0]?.slice(0, 4);
  const dateLines = [
    year && year !== today.slice(0, 4) && `${year}年`,
    dates.length > 0 ? formatShortSpan(dates) : "日付なし"
  ].filter(Boolean);
  const childTag = { label: child?.name ?? "未設定", palette: child && getChildColor(child.color) };
  const tags = [...(hasOwnChild ? [childTag] : []), ...listTags(row, status, dates)];
  // The folded group's own name says why its unchecked rows are there.
  const flags = status.foldGroup && !status.isChecked ? [] : status.flags;
  const remarks = [
    flags.length > 0 && `要確認：${flags.map(({ topic }) => topic).join("・")}`,
    describeSavedMatch(status.match, today),
    isMerged && MERGED_ROW_TEXT
  ].filter(Boolean);
  const note = getShownNote(row);
  const texts = [getRowName(row), ...dateLines, ...tags.map(({ label }) => label), note];

  return (
    <Touchable
      label={[...texts, ...remarks].filter(Boolean).join("、")}
      aria-expanded={false}
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.columns}>
        <View style={styles.date}>
          {dateLines.map((line) => (
            <AppText key={line} size="caption" isBold>
              {line}
            </AppText>
          ))}
        </View>
        <View style={styles.content}>
          <AppText isBold style={status.match?.type === "cancelled" && styles.cancelled}>
            {getRowName(row)}
          </AppText>
          {tags.length > 0 && (
            <View style={styles.tags}>
              {tags.map((tag, index) => (
                <Tag key={index} isMultiline {...tag} />
              ))}
            </View>
          )}
          {note !== "" && (
            <AppText size="small" color={colors.secondaryText}>
              {note}
            </AppText>
          )}
          {remarks.map((remark) => (
            <AppText key={remark} size="small" isBold color={colors.warning}>
              {remark}
            </AppText>
          ))}
        </View>
      </View>
      <ChevronDown size={17} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.lg
  },
  // With large text, the content moves below the date.
  columns: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.xs
  },
  date: { minWidth: 66 },
  content: { flexGrow: 1, flexBasis: 120, gap: 2 },
  cancelled: { textDecorationLine: "line-through" },
  tags: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs }
});
