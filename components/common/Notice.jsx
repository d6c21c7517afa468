import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** `tone` is "warning", "success", "info" or "danger". */
export default function Notice({
  icon: Icon,
  tone = "warning",
  message,
  detail,
  actionLabel,
  onAction,
  trailing
}) {
  const { getToneColors } = useTheme();
  useAnnouncement(message);
  const { tint: backgroundColor, text: color } = getToneColors(tone);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon size={19} color={color} style={styles.icon} />
      <View style={styles.body}>
        <View role="status" style={styles.texts}>
          <AppText isBold color={color}>
            {message}
          </AppText>
          {detail && (
            <AppText size="caption" color={color}>
              {detail}
            </AppText>
          )}
        </View>
        {onAction && (
          <Touchable label={actionLabel} onPress={onAction} style={styles.action}>
            <AppText size="caption" isBold color={color} style={styles.actionLabel}>
              {actionLabel}
            </AppText>
            <ChevronRight size={15} color={color} />
          </Touchable>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: 16
  },
  icon: { marginTop: 13 },
  body: { ...SPLIT_LINE_STYLE, flex: 1 },
  texts: { flexShrink: 1, paddingVertical: 11 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 2
  },
  actionLabel: { flexShrink: 1 }
});
