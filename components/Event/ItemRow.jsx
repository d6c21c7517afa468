import GripVertical from "lucide-react-native/icons/grip-vertical";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { validateItemLabel } from "../../utils/validation";
import IconButton from "../common/IconButton";
import TextField from "../common/TextField";

const MOVE_UP = { name: "moveUp", label: "上へ移動" };
const MOVE_DOWN = { name: "moveDown", label: "下へ移動" };

/** A blank label is not an error: saving drops the item. */
export function getItemError(label) {
  return label.trim() ? validateItemLabel(label) : null;
}

export default function ItemRow({
  label,
  checkbox,
  index,
  isLast,
  isDragging,
  onDragStart,
  onMove,
  onRename,
  onRemove
}) {
  const { colors, shadows } = useTheme();
  const draggingStyle = { backgroundColor: colors.mutedSurface, boxShadow: shadows.card };
  return (
    <View style={[styles.row, isDragging && draggingStyle]}>
      <IconButton
        icon={GripVertical}
        size={18}
        label={`${label}を並べ替え`}
        color={colors.outline}
        onPressIn={onDragStart}
        accessibilityActions={[index > 0 && MOVE_UP, !isLast && MOVE_DOWN].filter(Boolean)}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === MOVE_UP.name ? -1 : 1)
        }
      />
      {checkbox}
      <TextField
        label={`持ち物${index + 1}`}
        isLabelHidden
        multiline
        value={label}
        error={getItemError(label)}
        onChangeText={onRename}
        style={styles.field}
      />
      <IconButton
        icon={X}
        size={17}
        label={`${label}を削除`}
        color={colors.secondaryText}
        onPress={onRemove}
      />
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 2
  },
  divider: {
    position: "absolute",
    right: SPACING.md,
    bottom: 0,
    left: SPACING.md,
    height: StyleSheet.hairlineWidth
  },
  field: { flex: 1 }
});
