import Repeat from "lucide-react-native/icons/repeat";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import Checkbox from "../common/Checkbox";
import IconButton from "../common/IconButton";

export default function PackingItem({ label, isChecked, isWeekly = false, onChange, onDelete }) {
  const { colors } = useTheme();
  return (
    <View style={styles.item}>
      <Checkbox
        label={label}
        isChecked={isChecked}
        onChange={onChange}
        style={[styles.checkbox, !isWeekly && !onDelete && styles.fullWidth]}
        labelStyle={isChecked && [styles.checkedLabel, { color: colors.secondaryText }]}
      />
      {isWeekly && <Repeat size={14} color={colors.secondaryText} style={styles.weeklyIcon} />}
      {onDelete && (
        <IconButton
          icon={X}
          size={16}
          label={`${label}を削除`}
          color={colors.secondaryText}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    minWidth: "50%",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.xs
  },
  checkbox: { flexShrink: 1, paddingVertical: 2 },
  fullWidth: { flexGrow: 1 },
  checkedLabel: { textDecorationLine: "line-through" },
  weeklyIcon: { flexShrink: 0, marginLeft: SPACING.sm }
});
