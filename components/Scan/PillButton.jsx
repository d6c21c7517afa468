import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

/** A secondary action, as small as a chip. */
export default function PillButton({ icon: Icon, label, ...touchableProps }) {
  const { colors } = useTheme();
  const pillColors = { borderColor: colors.primaryOutline, backgroundColor: colors.surface };
  return (
    <Touchable label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.pill, pillColors]}>
        <Icon size={16} color={colors.primary} />
        <AppText size="caption" isBold color={colors.primary}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill
  }
});
