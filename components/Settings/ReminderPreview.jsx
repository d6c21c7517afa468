import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useReminderStatus } from "../../hooks/useStores";
import { formatRelativeDate, formatTime, toDateString, toTimeString } from "../../utils/dates";
import { isPermissionMissing, OFF_TEXT } from "../../utils/reminderState";
import AppText from "../common/AppText";
import Mascot from "../common/Mascot";

function formatHeading({ permission, hasFailed, upcomingReminders: [reminder] }, today) {
  if (isPermissionMissing(permission)) return OFF_TEXT;
  if (!reminder) return hasFailed ? "予約できている通知はありません" : "次の通知はまだありません";
  const date = formatRelativeDate(toDateString(reminder.fireAt), today);
  return `次の通知　${date} ${formatTime(toTimeString(reminder.fireAt))}`;
}

/** Looks like the next notification that is pending. */
export default function ReminderPreview() {
  const { colors } = useTheme();
  const { today } = useClock();
  const status = useReminderStatus();
  const [reminder] = status.upcomingReminders;

  return (
    <View accessible style={[styles.preview, { backgroundColor: colors.mutedSurface }]}>
      <Mascot size={40} expression={reminder ? "smiling" : "sleeping"} />
      <View style={styles.texts}>
        <AppText size="small" color={colors.secondaryText}>
          {formatHeading(status, today)}
        </AppText>
        {reminder && (
          <>
            <AppText isBold numberOfLines={2}>
              {reminder.title}
            </AppText>
            <AppText size="caption" numberOfLines={3}>
              {reminder.body}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: 16
  },
  texts: { flex: 1 }
});
