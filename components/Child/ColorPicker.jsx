import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import Touchable from "../common/Touchable";

export default function ColorPicker({ value, onChange }) {
  const { colors, childColors } = useTheme();
  return (
    <View role="radiogroup" aria-label="色" style={styles.grid}>
      {childColors.map(({ name, dot, text }) => (
        <Touchable
          key={dot}
          role="radio"
          label={name}
          aria-checked={dot === value}
          onPress={() => onChange(dot)}
          style={styles.target}
        >
          <View style={[styles.ring, { borderColor: dot === value ? text : colors.surface }]}>
            <View style={[styles.swatch, { backgroundColor: dot }]}>
              {dot === value && <Check size={19} strokeWidth={3} color={colors.onPrimary} />}
            </View>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", paddingVertical: SPACING.sm },
  target: { width: "20%", alignItems: "center", paddingVertical: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  swatch: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill
  }
});
