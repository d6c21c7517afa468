import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { usePickers } from "../../hooks/usePickers";
import { formatYearAndMonth } from "../../utils/dates";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";

export default function MonthStepper({ date, onStep, onSelect }) {
  const { pickDate } = usePickers();
  const monthName = formatYearAndMonth(date);

  async function jumpToDate() {
    const pickedDate = await pickDate("表示する日", date);
    if (pickedDate) onSelect(pickedDate);
  }

  return (
    <View style={styles.stepper}>
      <IconButton icon={ChevronLeft} size={20} label="前の月" onPress={() => onStep(-1)} />
      <Touchable label={`${monthName}、表示する日を選ぶ`} onPress={jumpToDate} style={styles.month}>
        <AppText isBold isCentered maxFontSizeMultiplier={1.1}>
          {monthName}
        </AppText>
      </Touchable>
      <IconButton icon={ChevronRight} size={20} label="次の月" onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", marginLeft: -SPACING.md },
  // As wide as the longest name, so that the next button stays under the thumb.
  month: { minWidth: 82, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" }
});
