import ChevronUp from "lucide-react-native/icons/chevron-up";
import { StyleSheet, View } from "react-native";
import { SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { usePickers } from "../../hooks/usePickers";
import { formatDate } from "../../utils/dates";
import { getDatePatch } from "../../utils/review";
import { getRowName } from "../../utils/reviewText";
import IconButton from "../common/IconButton";
import Tag from "../common/Tag";
import ValueButton from "../common/ValueButton";
import CandidateCheckbox from "./CandidateCheckbox";
import ChildButton from "./ChildButton";

export default function CandidateHeader({ row, status, onChange, onClose }) {
  const { today } = useClock();
  const { pickDate } = usePickers();
  const label = row.dayCount > 1 ? "初日" : "日付";

  async function changeDate() {
    const date = await pickDate(label, row.date ?? today);
    if (date) onChange(getDatePatch(row, date));
  }

  return (
    <View style={styles.header}>
      <CandidateCheckbox row={row} status={status} onChange={onChange} style={styles.checkbox} />
      <View style={styles.fields}>
        <ValueButton
          label={label}
          value={row.date && `${formatDate(row.date, today)}${row.dayCount > 1 ? "から" : ""}`}
          placeholder="日付を選ぶ"
          hasChevron
          onPress={changeDate}
        />
        {status.isRegistered && <Tag tone="success" label="登録済み" />}
        <ChildButton
          label="お子さま"
          childId={row.childId}
          onChange={(childId) => onChange({ childId })}
        />
      </View>
      <IconButton
        icon={ChevronUp}
        size={19}
        label={`${getRowName(row)}の編集を閉じる`}
        aria-expanded
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start" },
  checkbox: { marginLeft: -13 },
  fields: { ...SPLIT_LINE_STYLE, flex: 1 },
  close: { marginRight: -SPACING.md }
});
