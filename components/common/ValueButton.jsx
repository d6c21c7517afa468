import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** Shows the value of the field `label`, and opens its picker. */
export default function ValueButton({ label, value, placeholder, hasChevron = false, onPress }) {
  return (
    <Touchable
      label={value ? `${label}、${value}` : `${label}を選ぶ`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <AppText
          isBold={Boolean(value)}
          color={value ? COLORS.text : COLORS.secondaryText}
          style={styles.value}
        >
          {value || placeholder}
        </AppText>
        {hasChevron && <ChevronDown size={15} color={COLORS.text} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: COLORS.mutedSurface
  },
  value: { flexShrink: 1 }
});
