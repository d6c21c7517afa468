import CircleCheck from "lucide-react-native/icons/circle-check";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { useEventsView } from "../../contexts/EventsViewContext";
import { EXPORT_FAILURE, useCalendarExport } from "../../hooks/useCalendarExport";
import { useTask } from "../../hooks/useTask";
import IconButton from "../common/IconButton";
import Notice from "../common/Notice";

/** Confirms the last Register, and offers to export its events. */
export default function RegisteredNotice() {
  const { registeredIds, updateView } = useEventsView();
  const { exportManyEvents } = useCalendarExport();
  const dismissNotice = () => updateView({ registeredIds: [] });
  const [exportRegistered] = useTask(
    async () => {
      if (await exportManyEvents(registeredIds)) dismissNotice();
    },
    ...EXPORT_FAILURE
  );

  if (registeredIds.length === 0) return null;
  return (
    <Notice
      icon={CircleCheck}
      tone="success"
      message={`${registeredIds.length}件を登録しました`}
      actionLabel="カレンダーへ"
      onAction={exportRegistered}
      trailing={
        <IconButton
          icon={X}
          size={18}
          label="閉じる"
          color={COLORS.success}
          onPress={dismissNotice}
          style={styles.close}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  close: { marginHorizontal: -SPACING.sm }
});
