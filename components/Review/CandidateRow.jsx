import { replaceEqualDeep } from "@tanstack/react-query";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import CandidateCheckbox from "./CandidateCheckbox";
import CandidateEditor from "./CandidateEditor";
import CandidateSummary from "./CandidateSummary";
import CardSegment from "./CardSegment";
import UpdateOffer from "./UpdateOffer";

function CandidateRow({
  row,
  status,
  result,
  sheetChildId,
  isOpen,
  isMerged,
  isFirst,
  isLast,
  onChangeRow,
  onOpenChange,
  onShowSheet
}) {
  const { colors } = useTheme();
  const onChange = (patch) => onChangeRow(row.key, patch);
  const isHighlighted = status.needsAttention && !status.isChecked && !status.offer;

  if (isOpen) {
    const borderColor = status.needsAttention ? colors.warningOutline : colors.divider;
    return (
      <CardSegment isFirst isLast style={[styles.open, { borderColor }]}>
        {/* The list recycles this component, and the key keeps one row's focus out of another. */}
        <CandidateEditor
          key={row.key}
          row={row}
          status={status}
          result={result}
          isMerged={isMerged}
          onChange={onChange}
          onClose={() => onOpenChange(row.key, false)}
          onShowSheet={() => onShowSheet(row.key)}
        />
      </CardSegment>
    );
  }

  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={isHighlighted && { backgroundColor: colors.warningTint }}
    >
      <View style={styles.line}>
        <CandidateCheckbox row={row} status={status} onChange={onChange} />
        <CandidateSummary
          row={row}
          status={status}
          hasOwnChild={row.childId !== sheetChildId}
          isMerged={isMerged}
          onPress={() => onOpenChange(row.key, true)}
        />
      </View>
      {status.offer && (
        <UpdateOffer row={row} status={status} onChange={onChange} style={styles.offer} />
      )}
    </CardSegment>
  );
}

// Every edit derives a new `status` for every row, so the props are compared by value.
export default memo(
  CandidateRow,
  (previous, next) => replaceEqualDeep(previous, next) === previous
);

const styles = StyleSheet.create({
  open: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderWidth: 1 },
  line: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.xs },
  offer: { marginHorizontal: SPACING.md, marginBottom: SPACING.md }
});
