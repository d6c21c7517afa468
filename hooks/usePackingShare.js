import { shareComingWeek } from "../actions/checklist";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { formatChecklist } from "../utils/checklistText";
import { useTask } from "./useTask";

function useShareTask(task) {
  const [share] = useTask(task, "共有できませんでした", "もう一度お試しください。");
  return share;
}

export function useChecklistShare(date, sections, hiddenSections) {
  const { system } = useServices();
  return useShareTask(() => system.shareText(formatChecklist(date, sections, hiddenSections)));
}

export function useWeekShare() {
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  return useShareTask(async () => {
    if (!(await shareComingWeek(services))) showSnackbar("明日からの1週間に予定はありません");
  });
}
