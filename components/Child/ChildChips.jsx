import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useChildren } from "../../contexts/ChildrenContext";
import { useTheme } from "../../contexts/ThemeContext";
import Chip from "../common/Chip";

// A chip that ends within this distance is already visible on the narrowest phone.
const VISIBLE_WIDTH = 280;

/** A chip for each child and one for 未設定, whose value is `noneValue`. `children` come first. */
export default function ChildChips({
  label,
  value,
  noneValue = null,
  hasNoneChip = true,
  onChange,
  children
}) {
  const { getChildColor } = useTheme();
  const scrollRef = useRef(null);
  const options = [
    ...useChildren().map(({ id, name, color }) => ({ id, name, palette: getChildColor(color) })),
    ...(hasNoneChip ? [{ id: noneValue, name: "未設定" }] : [])
  ];

  function scrollIntoView({ nativeEvent }) {
    const x = nativeEvent.layout.x + nativeEvent.layout.width - VISIBLE_WIDTH;
    if (x > 0) scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
      {options.map(({ id, name, palette }) => (
        <Chip
          key={id}
          label={name}
          value={id}
          palette={palette}
          isSelected={id === value}
          onSelect={onChange}
          onSelectedLayout={scrollIntoView}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.lg }
});
