import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useEventsView } from "../../contexts/EventsViewContext";
import { usePickers } from "../../hooks/usePickers";
import { formatYearAndMonth } from "../../utils/dates";
import { shiftMonth } from "../../utils/monthGrid";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";

/** Follows the selection, not the loaded month, so that each of several quick taps counts. */
export default function MonthStepper() {
  const { today } = useClock();
  const { selectedDate, selectDate } = useEventsView();
  const { pickDate } = usePickers();
  const monthName = formatYearAndMonth(selectedDate);

  function stepMonth(monthCount) {
    const firstDate = shiftMonth(selectedDate, monthCount);
    selectDate(firstDate === shiftMonth(today, 0) ? today : firstDate);
  }

  async function jumpToDate() {
    const date = await pickDate("表示する日", selectedDate);
    if (date) selectDate(date);
  }

  return (
    <View style={styles.stepper}>
      <IconButton icon={ChevronLeft} size={20} label="前の月" onPress={() => stepMonth(-1)} />
      <View style={styles.side} />
      <Touchable label={`${monthName}、表示する日を選ぶ`} onPress={jumpToDate} style={styles.month}>
        <AppText size="heading" isBold isCentered maxFontSizeMultiplier={1.1}>
          {monthName}
        </AppText>
      </Touchable>
      {selectedDate === today ? (
        <View style={styles.side} />
      ) : (
        <Touchable label="今日に戻る" onPress={() => selectDate(today)} style={styles.side}>
          <AppText
            size="caption"
            isBold
            isCentered
            color={COLORS.primary}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            今日
          </AppText>
        </Touchable>
      )}
      <IconButton icon={ChevronRight} size={20} label="次の月" onPress={() => stepMonth(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  side: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: "center" },
  month: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" }
});
