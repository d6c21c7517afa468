import { StyleSheet } from "react-native";
import { setDeadlineSubmitted } from "../../actions/events";
import { COMPACT_FONT_SCALE, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useTask } from "../../hooks/useTask";
import AppText from "../common/AppText";
import CheckMark from "../common/CheckMark";
import Touchable from "../common/Touchable";

/** Marks the deadline `event` as submitted from its row. */
export default function SubmittedCheckbox({ event: { id, title, date, isSubmitted } }) {
  const services = useServices();
  const { colors } = useTheme();
  const { today } = useClock();
  const showSnackbar = useShowSnackbar();

  const [toggleSubmitted] = useTask(async () => {
    services.haptics.tap();
    await setDeadlineSubmitted(services, id, !isSubmitted);
    // The row leaves the upcoming list, so say where a mistaken tap can be undone.
    if (!isSubmitted && date < today) showSnackbar("提出済みにしました。「過去」で見返せます");
  }, "保存できませんでした");

  return (
    <Touchable
      role="checkbox"
      label={`${title}を提出した`}
      aria-checked={isSubmitted}
      onPress={toggleSubmitted}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isSubmitted} />
      <AppText size="tiny" color={colors.secondaryText} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        提出した
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    marginRight: -SPACING.xs,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm
  }
});
