import Calendar from "lucide-react-native/icons/calendar";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { usePickers } from "../../hooks/usePickers";
import { formatDate } from "../../utils/dates";
import { listDateShortcuts } from "../../utils/eventForm";
import Chip from "../common/Chip";
import Row from "../common/Row";

export default function DateRow({ form, onChange }) {
  const { today } = useClock();
  const { pickDate } = usePickers();

  async function changeDate() {
    const date = await pickDate("日付", form.date);
    if (date) onChange({ date });
  }

  return (
    <>
      <Row icon={Calendar} label="日付" value={formatDate(form.date, today)} onPress={changeDate} />
      <View role="radiogroup" aria-label="よく使う日付" style={styles.shortcuts}>
        {listDateShortcuts(today).map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            value={date}
            isSelected={date === form.date}
            onSelect={() => onChange({ date })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    paddingBottom: SPACING.sm
  }
});
