import X from "lucide-react-native/icons/x";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { getItemsPatch, listRowItems } from "../../utils/review";
import AppText from "../common/AppText";
import FieldError from "../common/FieldError";
import IconButton from "../common/IconButton";
import SuggestionChip from "../common/SuggestionChip";
import TextField from "../common/TextField";
import Touchable from "../common/Touchable";
import ChipLine from "./ChipLine";

export default function CandidateItems({ row, suggestions, error, onChange }) {
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const changeItems = (labels) => onChange(getItemsPatch(labels));

  /** Moves `label` into the field, after adding whatever the field holds. */
  function editLabel(label) {
    const labels = listRowItems(row).filter((other) => other !== label);
    onChange({ ...getItemsPatch(labels), newItemLabel: label });
    inputRef.current.focus();
  }

  function renderItem(label, index) {
    return (
      <View key={index} style={styles.item}>
        <View style={[styles.pill, { backgroundColor: colors.mutedSurface }]} />
        <Touchable label={`${label}を直す`} onPress={() => editLabel(label)} style={styles.label}>
          <AppText size="caption">{label}</AppText>
        </Touchable>
        <IconButton
          icon={X}
          size={15}
          label={`${label}を削除`}
          onPress={() => changeItems(row.items.filter((other) => other !== label))}
        />
      </View>
    );
  }

  return (
    <View>
      <AppText size="small" color={colors.secondaryText} style={styles.heading}>
        持ち物
      </AppText>
      <ChipLine>
        {row.items.map(renderItem)}
        {suggestions.map((label) => (
          <SuggestionChip
            key={label}
            label={label}
            spokenLabel={`${label}を持ち物に追加`}
            onPress={() => changeItems([...row.items, label])}
          />
        ))}
        <TextField
          inputRef={inputRef}
          label="新しい持ち物"
          isLabelHidden
          placeholder="入力して追加"
          returnKeyType="next"
          submitBehavior="submit"
          value={row.newItemLabel}
          onChangeText={(newItemLabel) => onChange({ newItemLabel })}
          onSubmitEditing={() => editLabel("")}
          style={styles.field}
        />
      </ChipLine>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm },
  item: { maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  pill: { position: "absolute", inset: 0, marginVertical: SPACING.xs, borderRadius: 18 },
  label: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: "center",
    paddingVertical: SPACING.sm,
    paddingLeft: 14
  },
  field: { flexGrow: 1, flexBasis: 180 }
});
