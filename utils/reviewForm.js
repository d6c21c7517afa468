import { formatDate, formatTimeRange } from "./dates";
import { listFormItems } from "./eventForm";
import { createBlankRow, createReviewRows, isForOtherChild, toEventInput } from "./review";
import { findSavedMatch } from "./savedMatch";
import { validateEvent } from "./validation";

// A review form is a review row with the item fields of an event form. `confirmedEventId` is the
// saved event that the card matched when the parent last set its checkbox.

function toReviewForm(row, extraFields) {
  return {
    ...row,
    items: row.items.map((label, index) => ({ key: `item-${index}`, label })),
    newItemLabel: "",
    confirmedEventId: null,
    isForOtherChild: false,
    isAddedByParent: false,
    ...extraFields
  };
}

function toReviewRow(form) {
  return { ...form, items: listFormItems(form).map((item) => item.label) };
}

export function isEveryDatePast(candidates) {
  const datedCandidates = candidates.filter((candidate) => candidate.date);
  return (
    datedCandidates.length > 0 &&
    datedCandidates.every((candidate) => candidate.warnings.includes("pastDate"))
  );
}

export function createReviewForms(candidates, { childId, children, savedEvents }) {
  const child = children.find(({ id }) => id === childId);
  // Review says once that the whole sheet is past, instead of on every card.
  const omittedWarning = isEveryDatePast(candidates) ? "pastDate" : null;
  return createReviewRows(candidates, { childId, children, savedEvents }).map((row) =>
    toReviewForm(row, {
      isForOtherChild: isForOtherChild(row, child),
      warnings: row.warnings.filter((warning) => warning !== omittedWarning)
    })
  );
}

export function createBlankReviewForm(key, childId) {
  return toReviewForm(createBlankRow(key, childId), { isAddedByParent: true });
}

export function validateReviewForm(form) {
  return validateEvent(toEventInput(toReviewRow(form)));
}

function getFirstErrorMessage(form) {
  // The value of `items` is an object of messages by index.
  const [error] = Object.values(validateReviewForm(form));
  return typeof error === "object" ? Object.values(error)[0] : error;
}

/** Returns the message for the first of `cards` that blocks Register, or null. */
export function findBlockingProblem(cards, today) {
  for (const { form, isChecked } of cards) {
    // Registering the others would silently drop what the parent typed.
    if (form.isAddedByParent && !form.date && form.title.trim()) {
      return `「${form.title}」の日付を選んでください`;
    }
    const message = isChecked && getFirstErrorMessage(form);
    if (message) return `${formatDate(form.date, today)}の予定：${message}`;
  }
  return null;
}

function describeDifference({ type, event, addedItems, hasTimeChange }, row, today) {
  return [
    type === "moved" && `日付：${formatDate(event.date, today)} → ${formatDate(row.date, today)}`,
    hasTimeChange && `時間：${formatTimeRange(event) || "終日"} → ${formatTimeRange(row)}`,
    addedItems.length > 0 && `持ち物を追加：${addedItems.join("・")}`
  ]
    .filter(Boolean)
    .join("\n");
}

/**
 * Derives each form's state from its current date, title and child. A form that an edit turns into
 * a duplicate is unchecked. The values are primitives, so that unchanged cards do not re-render.
 */
export function getReviewStates(forms, { savedEvents, today }) {
  const rows = forms.map(toReviewRow);
  return rows.map((row) => {
    const match = findSavedMatch(row, { rows, savedEvents, today });
    const matchedEventId = match?.event.id ?? null;
    const isRegistered = match !== null && match.type !== "moved";
    const isChecked =
      row.checked &&
      row.date !== null &&
      (!isRegistered || row.confirmedEventId === matchedEventId);
    return {
      isChecked,
      isRegistered,
      isUpdating: isChecked && match !== null && row.updateEventId === matchedEventId,
      matchType: match?.type ?? null,
      matchedEventId,
      difference: match ? describeDifference(match, row, today) : ""
    };
  });
}

/** Returns the rows to register. Only a confirmed update keeps its `updateEventId`. */
export function listCheckedRows(forms, states) {
  return forms.flatMap((form, index) => {
    const { isChecked, isUpdating, matchedEventId } = states[index];
    if (!isChecked) return [];
    return { ...toReviewRow(form), updateEventId: isUpdating ? matchedEventId : null };
  });
}
