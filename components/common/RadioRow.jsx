import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { ROW_STYLE, SPACING } from "../../constants/theme";
import AppText from "./AppText";
import CheckMark from "./CheckMark";
import ColorDot from "./ColorDot";
import Touchable from "./Touchable";

export default function RadioRow({ label, detail, dotColor, isSelected, onPress }) {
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
          <AppText size="small" color={COLORS.secondaryText}>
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
