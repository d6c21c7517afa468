import { registerCandidates } from "../actions/registerCandidates";
import { useClock } from "../contexts/ClockContext";
import { useDialogs } from "../contexts/DialogContext";
import { useEventsView } from "../contexts/EventsViewContext";
import { useServices } from "../contexts/ServicesContext";
import { countChanges, findBlockingProblem, planRegistration } from "../utils/reviewPlan";
import {
  describeOffer,
  formatChangeCounts,
  getRowName,
  listDifferences
} from "../utils/reviewText";
import { useDeletionDialogs } from "./useDeletionDialogs";
import { useEventConflicts } from "./useEventConflicts";
import { useMorningReminderOffer } from "./useMorningReminderOffer";
import { usePickers } from "./usePickers";
import { useTask } from "./useTask";

/** Returns [register, isBusy]. Register first asks whatever the parent has left unanswered. */
export function useRegistration({ scan, review, exit, onProblem }) {
  const services = useServices();
  const { today } = useClock();
  const { askQuestion, showAlert } = useDialogs();
  const { pickChildId } = usePickers();
  const { askForReplacedIds } = useEventConflicts();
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
    const { title, answers } = describeOffer(entry);
    return askQuestion({
      title: `「${getRowName(entry.row)}」をどうしますか？`,
      message: [`${title}。`, ...listDifferences(entry, today)].join("\n"),
      answers: answers.map((answer, index) => ({
        ...answer,
        variant: index === 0 ? "primary" : "outline"
      }))
    });
  }

  /** Resolves with `days`, each moved one with the events that it replaces, or null if cancelled. */
  async function confirmMoves(days) {
    const confirmedDays = [];
    for (const day of days) {
      const replacedIds = day.movedEvent
        ? await askForReplacedIds(day.movedEvent, { date: day.date })
        : [];
      if (!replacedIds) return null;
      confirmedDays.push({ ...day, replacedIds });
    }
    return confirmedDays;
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
    const hasChanges = Object.values(countChanges(plan)).some((count) => count > 0);
    const days = hasChanges && (await confirmMoves(plan.days));
    if (!days) return null;

    const exportedCount = plan.deletedEvents.filter((event) => event.calendarEventId).length;
    const shouldRemoveEntries = await askAboutEntries(exportedCount);
    return shouldRemoveEntries === undefined ? null : { ...plan, days, shouldRemoveEntries };
  }

  function reportResult(plan, result) {
    const updatedIds = [
      ...plan.days.map((day) => day.updateEventId),
      ...plan.mutedEvents.map(({ id }) => id)
    ];
    const addedIds = result.events.map(({ id }) => id).filter((id) => !updatedIds.includes(id));
    const { progress } = exit;
    const isLastSheet = !progress || progress.number === progress.count;
    const counts = countChanges(plan);
    // The Events tab itself confirms the added events, once the last sheet is done.
    const summary = formatChangeCounts(isLastSheet ? { ...counts, addedCount: 0 } : counts);

    services.haptics.notifySuccess();
    if (result.events.length > 0) revealEvents(result.events);
    updateView({
      registeredIds: [...registeredIds, ...addedIds]
    });
    if (summary) reportDeletion(`${summary}しました`, result);
    offerMorningReminder(result.events);
  }

  return useTask(async () => {
    const plan = await confirmPlan();
    if (!plan) return;

    review.setFrozen(true);
    const result = await registerCandidates(services, scan.id, plan.days, {
      deletedEventIds: plan.deletedEvents.map((event) => event.id),
      mutedEventIds: plan.mutedEvents.map((event) => event.id),
      shouldRemoveEntries: plan.shouldRemoveEntries,
      isReread: exit.isReread
    }).catch((error) => {
      review.setFrozen(false);
      throw error;
    });
    reportResult(plan, result);
    await exit.closeReview();
  }, "登録できませんでした");
}
