import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import AppText from "./AppText";
import CheckMark from "./CheckMark";
import Touchable from "./Touchable";

export default function Checkbox({
  label,
  isLabelHidden = false,
  isChecked,
  isDisabled,
  onChange,
  style,
  labelStyle
}) {
  const { haptics } = useServices();

  function toggleCheck() {
    haptics.tap();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={toggleCheck}
      style={[styles.checkbox, style]}
    >
      <CheckMark isChecked={isChecked} />
      {!isLabelHidden && <AppText style={[styles.label, labelStyle]}>{label}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm
  },
  label: { flexShrink: 1 }
});
