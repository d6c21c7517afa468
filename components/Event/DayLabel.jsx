import { StyleSheet } from "react-native";
import { COLORS } from "../../constants/colors";
import { COMPACT_FONT_SCALE } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { countDaysBetween, getDayOfMonth, getWeekdayName } from "../../utils/dates";
import { getDayColor } from "../../utils/holidays";
import AppText from "../common/AppText";

export default function DayLabel({ date }) {
  const { today } = useClock();
  const relativeName = ["今日", "明日"][countDaysBetween(today, date)];
  const textProps = { color: getDayColor(date), maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <>
      <AppText size="title" isBold style={styles.day} {...textProps}>
        {getDayOfMonth(date)}
      </AppText>
      <AppText size="small" {...textProps}>
        {getWeekdayName(date)}
      </AppText>
      {relativeName && (
        <AppText size="small" isBold {...textProps} color={COLORS.primary}>
          {relativeName}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { lineHeight: 26 }
});
