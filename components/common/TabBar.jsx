import { Platform, StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Touchable from "./Touchable";

// VoiceOver has no trait for "tab", and would not say that it can be pressed.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export default function TabBar({ tabs, state, navigation, insets }) {
  const { colors } = useTheme();
  const activeName = state.routes[state.index].name;
  const barColors = { borderTopColor: colors.divider, backgroundColor: colors.surface };
  return (
    <View role="tablist" style={[styles.bar, barColors, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon: Icon }) => {
        const isActive = name === activeName;
        const color = isActive ? colors.primary : colors.secondaryText;
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && { backgroundColor: colors.primaryTint }]}>
              <Icon size={22} color={color} />
            </View>
            <AppText
              size="small"
              isBold={isActive}
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", paddingTop: SPACING.sm, paddingBottom: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill
  }
});
