import CircleCheck from "lucide-react-native/icons/circle-check";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useEventsView } from "../../contexts/EventsViewContext";
import { useTheme } from "../../contexts/ThemeContext";
import { listExistingEventIds } from "../../database/events";
import { useCalendarExport, useExportTask } from "../../hooks/useCalendarExport";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useSetting } from "../../hooks/useStores";
import IconButton from "../common/IconButton";
import Notice from "../common/Notice";

/** Confirms the last Register, and offers to export its events. */
export default function RegisteredNotice() {
  const { colors } = useTheme();
  const { registeredIds, updateView } = useEventsView();
  const { exportManyEvents } = useCalendarExport();
  const isExportAutomatic = useSetting("shouldExportNewEvents");
  // Some of the events may have been deleted since.
  const { data: eventIds = [] } = useDatabaseQuery(
    ["events", "existingIds"],
    listExistingEventIds,
    registeredIds
  );
  const dismissNotice = () => updateView({ registeredIds: [] });
  const [exportRegistered] = useExportTask(async () => {
    if (await exportManyEvents(eventIds)) dismissNotice();
  });

  if (registeredIds.length === 0 || eventIds.length === 0) return null;
  return (
    <Notice
      icon={CircleCheck}
      tone="success"
      message={`${eventIds.length}件を登録しました`}
      actionLabel="カレンダーに追加"
      onAction={isExportAutomatic ? null : exportRegistered}
      trailing={
        <IconButton
          icon={X}
          size={18}
          label="閉じる"
          color={colors.success}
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
