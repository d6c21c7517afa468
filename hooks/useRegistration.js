import { registerCandidates } from "../actions/registerCandidates";
import { useClock } from "../contexts/ClockContext";
import { useDialogs } from "../contexts/DialogContext";
import { useEventsView } from "../contexts/EventsViewContext";
import { useServices } from "../contexts/ServicesContext";
import { countChanges, findBlockingProblem, planRegistration } from "../utils/reviewPlan";
import { formatChangeCounts, getRowName, listDifferences, OFFER_TEXTS } from "../utils/reviewText";
import { useDeletionDialogs } from "./useDeletionDialogs";
import { useMorningReminderOffer } from "./useMorningReminderOffer";
import { usePickers } from "./usePickers";
import { useTask } from "./useTask";

/** Returns [register, isBusy]. Register first asks whatever the parent has left unanswered. */
export function useRegistration({ scan, review, exit, onProblem, onClosingChange }) {
  const services = useServices();
  const { today } = useClock();
  const { askQuestion, showAlert } = useDialogs();
  const { pickChildId } = usePickers();
  const { askAboutEntries, reportDeletion } = useDeletionDialogs();
  const { registeredIds, revealEvents, updateView } = useEventsView();
  const offerMorningReminder = useMorningReminderOffer();

  /** Choosing a child changes which rows are checked, so the parent sees the list again first. */
  async function confirmChild() {
    const isUnassigned = ({ row, status }) => status.isChecked && row.childId === null;
    if (!review.isChildUnknown || !review.entries.some(isUnassigned)) return true;
    const childId = await pickChildId();
    if (childId !== undefined) review.changeChild(childId);
    return childId === null;
  }

  function askOffer(entry) {
    const { title, acceptLabel, declineLabel } = OFFER_TEXTS[entry.status.match.type];
    return askQuestion({
      title: `「${getRowName(entry.row)}」をどうしますか？`,
      message: [`${title}。`, ...listDifferences(entry, today)].join("\n"),
      answers: [{ label: acceptLabel }, { label: declineLabel, variant: "outline", value: false }]
    });
  }

  /** Resolves with the plan to save, or with null when there is none or the parent cancels. */
  async function confirmPlan() {
    const entries = (await confirmChild()) && (await review.answerOffers(askOffer));
    if (!entries) return null;

    const problem = findBlockingProblem(entries, today);
    if (problem) {
      onProblem(problem.rowKey);
      showAlert({ title: "入力内容を確認してください", message: problem.message });
      return null;
    }

    const plan = planRegistration(entries);
    if (plan.days.length + plan.deletedEvents.length === 0) return null;
    const exportedCount = plan.deletedEvents.filter((event) => event.calendarEventId).length;
    const shouldRemoveEntries = await askAboutEntries(exportedCount);
    return shouldRemoveEntries === undefined ? null : { ...plan, shouldRemoveEntries };
  }

  function reportResult(plan, result) {
    const updatedIds = plan.days.map((day) => day.updateEventId);
    const addedIds = result.events.map(({ id }) => id).filter((id) => !updatedIds.includes(id));
    const { progress } = exit;
    const isLastSheet = !progress || progress.number === progress.count;
    const counts = countChanges(plan);
    // The Events tab itself confirms the added events, once the last sheet is done.
    const summary = formatChangeCounts(isLastSheet ? { ...counts, addedCount: 0 } : counts);

    services.haptics.notifySuccess();
    if (result.events.length > 0) revealEvents(result.events);
    updateView({
      registeredIds: progress?.number > 1 ? [...registeredIds, ...addedIds] : addedIds
    });
    if (summary) reportDeletion(`${summary}しました`, result);
    offerMorningReminder(result.events);
  }

  return useTask(async () => {
    const plan = await confirmPlan();
    if (!plan) return;

    onClosingChange(true);
    const result = await registerCandidates(services, scan.id, plan.days, {
      deletedEventIds: plan.deletedEvents.map((event) => event.id),
      shouldRemoveEntries: plan.shouldRemoveEntries,
      isReread: exit.isReread
    }).catch((error) => {
      onClosingChange(false);
      throw error;
    });
    reportResult(plan, result);
    await exit.closeReview();
  }, "登録できませんでした");
}
