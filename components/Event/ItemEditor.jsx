import Plus from "lucide-react-native/icons/plus";
import { useRef } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { listTypedLabels, moveItem, updateItem } from "../../utils/eventForm";
import IconButton from "../common/IconButton";
import TextField from "../common/TextField";
import ItemRow, { getItemError } from "./ItemRow";

// Only the handles take the drag gesture, so the rest of the list still scrolls the screen.
const HANDLE_COLUMN = { left: 0, width: MIN_TOUCH_SIZE };

/** `renderCheckbox(item)` is optional, and leads the label of each row. */
export default function ItemEditor({ form: { items, newItemLabel }, renderCheckbox, onChange }) {
  const { colors } = useTheme();
  const { createId } = useServices();
  const inputRef = useRef(null);
  const typedLabels = listTypedLabels({ items, newItemLabel });
  const changeItems = (changedItems) => onChange({ items: changedItems });

  function addTypedItems() {
    inputRef.current.focus();
    const addedItems = typedLabels.map((label) => ({ key: createId(), label }));
    onChange({ items: [...items, ...addedItems], newItemLabel: "" });
  }

  function moveAndAnnounce(index, offset) {
    changeItems(moveItem(items, index, offset));
    AccessibilityInfo.announceForAccessibility(`${index + offset + 1}番目に移動しました`);
  }

  function renderItem({ item, drag, isActive }) {
    const index = items.findIndex(({ key }) => key === item.key);
    return (
      <ItemRow
        label={item.label}
        checkbox={renderCheckbox?.(item)}
        index={index}
        isLast={index === items.length - 1}
        isDragging={isActive}
        onDragStart={drag}
        onMove={(offset) => moveAndAnnounce(index, offset)}
        onRename={(label) =>
          changeItems(updateItem(items, item.key, { label, shouldMarkPacked: undefined }))
        }
        onRemove={() => changeItems(items.filter(({ key }) => key !== item.key))}
      />
    );
  }

  return (
    <View style={styles.editor}>
      <DraggableFlatList
        data={items}
        keyExtractor={(item) => item.key}
        renderItem={renderItem}
        onDragEnd={({ data }) => changeItems(data)}
        activationDistance={5}
        dragHitSlop={HANDLE_COLUMN}
        scrollEnabled={false}
        initialNumToRender={items.length + 1}
        keyboardShouldPersistTaps="handled"
      />
      <View style={styles.addRow}>
        <IconButton
          icon={Plus}
          size={19}
          label="持ち物を追加"
          color={colors.primary}
          onPress={addTypedItems}
        />
        <TextField
          inputRef={inputRef}
          label="新しい持ち物"
          isLabelHidden
          placeholder="持ち物を追加"
          placeholderTextColor={colors.primary}
          returnKeyType="next"
          submitBehavior="submit"
          value={newItemLabel}
          error={typedLabels.map(getItemError).find(Boolean)}
          onChangeText={(text) => onChange({ newItemLabel: text })}
          onSubmitEditing={addTypedItems}
          style={styles.field}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the icons, not their larger touch targets, with the card's padding.
  editor: { marginHorizontal: -SPACING.md },
  addRow: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.xs },
  field: { flex: 1, marginRight: SPACING.md }
});
