import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { CHILD_COLORS, COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/theme";
import Touchable from "../common/Touchable";

export default function ColorPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="色" style={styles.grid}>
      {CHILD_COLORS.map(({ name, dot, text }) => (
        <Touchable
          key={dot}
          role="radio"
          label={name}
          aria-checked={dot === value}
          onPress={() => onChange(dot)}
          style={styles.target}
        >
          <View style={[styles.ring, dot === value && { borderColor: text }]}>
            <View style={[styles.swatch, { backgroundColor: dot }]}>
              {dot === value && <Check size={19} strokeWidth={3} color={COLORS.onPrimary} />}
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
  ring: { padding: 2, borderWidth: 2, borderColor: COLORS.surface, borderRadius: RADIUS.pill },
  swatch: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill
  }
});
