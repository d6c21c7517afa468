import { StyleSheet } from "react-native";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { getDayOfMonth, getRelativeDayName, getWeekdayName } from "../../utils/dates";
import { getDayColor } from "../../utils/dayColor";
import AppText from "../common/AppText";

// The label's column has a fixed width, which "月・明日" almost fills.
const MAX_LABEL_FONT_SCALE = 1.1;

/** Two lines, which are no taller than the shortest event card beside them. */
export default function DayLabel({ date }) {
  const { colors } = useTheme();
  const { today } = useClock();
  const relativeName = getRelativeDayName(date, today);
  const textProps = {
    color: getDayColor(date, colors),
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE
  };
  return (
    <>
      <AppText size="title" isBold style={styles.day} {...textProps}>
        {getDayOfMonth(date)}
      </AppText>
      <AppText size="tiny" isBold={Boolean(relativeName)} {...textProps}>
        {[getWeekdayName(date), relativeName].filter(Boolean).join("・")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  day: { lineHeight: 26 }
});
