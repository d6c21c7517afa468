import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { usePickers } from "../../hooks/usePickers";
import { formatDate } from "../../utils/dates";
import ChildTag from "../Child/ChildTag";
import Touchable from "../common/Touchable";
import ValueButton from "../common/ValueButton";

export default function CandidateHeader({ form, onChange }) {
  const { today } = useClock();
  const { pickDate, pickChildId } = usePickers();
  const child = useChild(form.childId);

  async function changeDate() {
    const date = await pickDate("日付", form.date ?? today);
    // Every warning is about the date, which the parent has now chosen.
    if (date) onChange({ date, warnings: [], checked: true });
  }

  async function changeChild() {
    const childId = await pickChildId(form.childId);
    if (childId !== undefined) onChange({ childId });
  }

  return (
    <View style={styles.header}>
      <ValueButton
        label="日付"
        value={form.date && formatDate(form.date, today)}
        placeholder="日付を選ぶ"
        hasChevron
        onPress={changeDate}
      />
      <Touchable
        label={`お子さま、${child?.name ?? "未設定"}`}
        onPress={changeChild}
        style={styles.child}
      >
        <ChildTag childId={form.childId} shouldShowNone />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...SPLIT_LINE_STYLE, flex: 1 },
  child: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center"
  }
});
