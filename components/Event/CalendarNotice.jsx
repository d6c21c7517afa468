import CalendarX from "lucide-react-native/icons/calendar-x";
import { discardPendingEntries, refreshOutdatedEntries } from "../../actions/calendarEntries";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { countPendingEntries } from "../../database/calendarRemovals";
import { useCalendarChoice } from "../../hooks/useCalendarChoice";
import { useExportTask } from "../../hooks/useCalendarExport";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDelayedFlag } from "../../hooks/useDelayedFlag";
import Notice from "../common/Notice";

// Every change is pending for a moment, until its entry has been written.
const NOTICE_DELAY_MS = 2000;

/** Counts the pending calendar changes, and offers to retry or to stop retrying. */
export default function CalendarNotice() {
  const services = useServices();
  const { showAlert, showProgress } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const { ensureCalendar } = useCalendarChoice();
  const { data: pendingCount = 0 } = useDatabaseQuery(
    ["calendar", "pendingCount"],
    countPendingEntries
  );
  const isShown = useDelayedFlag(pendingCount > 0, NOTICE_DELAY_MS);

  const [retryPending] = useExportTask(async () => {
    await ensureCalendar();
    await showProgress("カレンダーに反映しています", () => refreshOutdatedEntries(services));
    const remainingCount = await countPendingEntries(services.database);
    if (remainingCount === 0) return showSnackbar("カレンダーに反映しました");

    const shouldDiscard = await showAlert({
      title: `${remainingCount}件を反映できていません`,
      message: "アプリを開くたびに再試行します。やめると、カレンダーは今のまま残ります。",
      answers: [{ label: "再試行をやめる", variant: "danger" }]
    });
    return shouldDiscard && discardPendingEntries(services);
  });

  if (!isShown) return null;
  return (
    <Notice
      icon={CalendarX}
      message={`カレンダーに未反映 ${pendingCount}件`}
      actionLabel="再試行"
      onAction={retryPending}
    />
  );
}
