import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** Shows the value of the field `label`, and opens its picker. */
export default function ValueButton({ label, value, placeholder, hasChevron = false, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={value ? `${label}、${value}` : `${label}を選ぶ`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.mutedSurface }]}>
        <AppText
          isBold={Boolean(value)}
          color={value ? colors.text : colors.secondaryText}
          style={styles.value}
        >
          {value || placeholder}
        </AppText>
        {hasChevron && <ChevronDown size={15} color={colors.text} />}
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
    borderRadius: RADIUS.field
  },
  value: { flexShrink: 1 }
});
