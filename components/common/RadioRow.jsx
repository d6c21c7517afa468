import { StyleSheet, View } from "react-native";
import { ROW_STYLE, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import CheckMark from "./CheckMark";
import ColorDot from "./ColorDot";
import Touchable from "./Touchable";

export default function RadioRow({ label, detail, dotColor, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={detail ? `${label}、${detail}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {dotColor && <ColorDot color={dotColor} size={12} />}
      <View style={styles.labels}>
        <AppText isBold={isSelected}>{label}</AppText>
        {detail && (
          <AppText size="small" color={colors.secondaryText}>
            {detail}
          </AppText>
        )}
      </View>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, paddingVertical: SPACING.sm },
  labels: { flex: 1 }
});
