import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { formatRelativeDate, formatTime, toDateString, toTimeString } from "../../utils/dates";
import AppText from "../common/AppText";
import Mascot from "../common/Mascot";

/** Looks like the notification that `reminder` will be. `reminder` is null when there is none. */
export default function ReminderPreview({ reminder }) {
  const { today } = useClock();
  const heading = reminder
    ? `次のお知らせ　${formatRelativeDate(toDateString(reminder.fireAt), today)} ${formatTime(toTimeString(reminder.fireAt))}`
    : "次のお知らせはまだありません";
  return (
    <View accessible style={styles.preview}>
      <Mascot size={40} expression={reminder ? "smiling" : "sleeping"} />
      <View style={styles.texts}>
        <AppText size="small" color={COLORS.secondaryText}>
          {heading}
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
    borderRadius: 16,
    backgroundColor: COLORS.mutedSurface
  },
  texts: { flex: 1 }
});
