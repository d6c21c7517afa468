import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import Row from "../common/Row";
import CardSegment from "./CardSegment";

const GROUP_LABELS = {
  dismissalOnly: "下校時刻だけの日",
  otherAudience: "ほかの学年・クラス",
  pastOrHoliday: "祝日・過ぎた日"
};

export default function FoldToggle({ group, rowCount, isUnfolded, isFirst, isLast, onChange }) {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.segment}>
      <Row
        label={GROUP_LABELS[group]}
        value={`${rowCount}件`}
        aria-expanded={isUnfolded}
        trailingIcon={isUnfolded ? ChevronUp : ChevronDown}
        onPress={() => onChange(group, !isUnfolded)}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.lg }
});
