import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { formatMonth } from "../../utils/dates";
import AppText from "../common/AppText";

export default function MonthHeading({ date }) {
  const { today } = useClock();
  return (
    <AppText role="heading" size="heading" isBold style={styles.heading}>
      {formatMonth(date, today)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm }
});
