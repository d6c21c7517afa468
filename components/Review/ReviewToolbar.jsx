import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, SPLIT_LINE_STYLE, TEXT_STYLES } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "../common/AppText";
import Checkbox from "../common/Checkbox";
import Chip from "../common/Chip";
import ChildButton from "./ChildButton";

export default function ReviewToolbar({ title, review, list }) {
  const [readRowCount] = useState(review.entries.length);
  const summary =
    readRowCount > 0 ? `${readRowCount}件見つかりました` : "予定は見つかりませんでした";
  const hasAttentionFilter = list.attentionCount > 0 || list.filter === "attention";
  useAnnouncement(summary);

  function renderFilter(value, label) {
    return (
      <Chip
        label={label}
        value={value}
        isSelected={list.filter === value}
        onSelect={list.selectFilter}
      />
    );
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.titleLine}>
        <AppText role="heading" isBold style={styles.title}>
          {title ?? summary}
        </AppText>
        <ChildButton
          label="おたよりのお子さま"
          childId={review.childId}
          hasChevron
          onChange={review.changeChild}
        />
      </View>
      {(review.hasSelectableRows || hasAttentionFilter) && (
        <View style={SPLIT_LINE_STYLE}>
          <View role="radiogroup" aria-label="絞り込み" style={styles.filters}>
            {renderFilter("all", `すべて ${list.rowCount}`)}
            {hasAttentionFilter && renderFilter("attention", `要確認 ${list.attentionCount}`)}
          </View>
          {review.hasSelectableRows && (
            <Checkbox
              label="すべて選択"
              isChecked={review.isAllChecked}
              onChange={review.checkAll}
              labelStyle={TEXT_STYLES.caption}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginBottom: SPACING.xs },
  titleLine: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1, paddingLeft: SPACING.xs },
  filters: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm }
});
