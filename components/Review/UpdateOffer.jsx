import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { getAnswerPatch } from "../../utils/reviewStatus";
import { describeOffer, listDifferences } from "../../utils/reviewText";
import AppText from "../common/AppText";
import ChipLine from "./ChipLine";
import ToggleChip from "./ToggleChip";

/** What the sheet would change in saved events, and the parent's answer. */
export default function UpdateOffer({ row, status, onChange, style }) {
  const { getToneColors } = useTheme();
  const { today } = useClock();
  const { title, answers } = describeOffer({ row, status });
  const { tint, text } = getToneColors(status.match.type === "cancelled" ? "danger" : "info");
  // An unchecked row neither moves the saved event nor adds another.
  const selectedValue = status.isOfferOnly || status.isChecked ? status.offer.answer : null;

  return (
    <View style={[styles.offer, { backgroundColor: tint }, style]}>
      <AppText size="caption" isBold color={text}>
        {title}
      </AppText>
      <AppText size="caption">{listDifferences({ row, status }, today).join("\n")}</AppText>
      <ChipLine role="radiogroup" aria-label={title}>
        {answers.map(({ value, label }) => (
          <ToggleChip
            key={value}
            role="radio"
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onChange(getAnswerPatch(status, value))}
          />
        ))}
      </ChipLine>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.field
  }
});
