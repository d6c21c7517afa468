import { ScrollView, StyleSheet } from "react-native";
import { getChildColor } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { useChildren } from "../../contexts/ChildrenContext";
import Chip from "../common/Chip";

/** A chip for each child and one for 未設定, whose value is `noneValue`. `children` come first. */
export default function ChildChips({ label, value, noneValue = null, onChange, children }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
      {useChildren().map((child) => (
        <Chip
          key={child.id}
          label={child.name}
          palette={getChildColor(child.color)}
          isSelected={value === child.id}
          onPress={() => onChange(child.id)}
        />
      ))}
      <Chip label="未設定" isSelected={value === noneValue} onPress={() => onChange(noneValue)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.lg }
});
