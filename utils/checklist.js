import { matchesFilter } from "./childFilter";
import { findItem, removeRepeatedItems } from "./itemKeys";
import { listDueWeeklyItems } from "./weeklyItems";

/**
 * @typedef {object} ChecklistItem
 * @property {string} id
 * @property {string} label
 * @property {boolean} isPacked
 * @property {"event" | "outing" | "weekly" | "oneOff"} source An "event" item stores `isPacked`
 *   itself. The others can be due on several days, and are packed by a mark for the day.
 *
 * @typedef {object} ChecklistSection
 * @property {string} key
 * @property {object | null} child
 * @property {object | null} event Null when the section has only weekly and one-off items.
 * @property {ChecklistItem[]} items
 */

function toMarkedItems(records, source, date, packedMarks) {
  return records.map(({ id, label }) => ({
    id,
    label,
    source,
    isPacked: packedMarks.some((mark) => mark.date === date && mark.itemId === id)
  }));
}

function listEventItems(event, { outings, packedMarks }) {
  if (event.isSubmitted) return [];
  const ownItems = event.items.map((item) => ({ ...item, source: "event" }));
  const outingItems = (outings[event.id]?.items ?? []).filter(
    (item) => !findItem(ownItems, item.label)
  );
  return [...toMarkedItems(outingItems, "outing", event.date, packedMarks), ...ownItems];
}

function listRoutineItems(inputs, childId, date) {
  const { oneOffItems, packedMarks } = inputs;
  const dueOneOffItems = oneOffItems.filter(
    (item) => item.date === date && item.childId === childId
  );
  return removeRepeatedItems([
    ...toMarkedItems(listDueWeeklyItems(inputs, childId, date), "weekly", date, packedMarks),
    ...toMarkedItems(dueOneOffItems, "oneOff", date, packedMarks)
  ]);
}

function buildChildSections(inputs, child, date, isEventIncluded) {
  const childId = child?.id ?? null;
  const allSections = inputs.events
    .filter((event) => event.date === date && event.childId === childId)
    .map((event) => ({ key: event.id, child, event, items: listEventItems(event, inputs) }));
  const sections = allSections.filter(({ event }) => isEventIncluded(event));

  // An event's item replaces the same routine item on screen, so its check mark counts for both.
  const allEventItems = allSections.flatMap(({ items }) => items);
  const listedItems = sections.flatMap(({ items }) => items);
  const routineItems = listRoutineItems(inputs, childId, date)
    .filter(({ label }) => !findItem(listedItems, label))
    .map((item) => ({ ...item, isPacked: (findItem(allEventItems, item.label) ?? item).isPacked }));
  if (routineItems.length === 0) return sections;

  if (sections.length === 1 && sections[0].event.kind === "event") {
    return [{ ...sections[0], items: [...sections[0].items, ...routineItems] }];
  }
  return [...sections, { key: `routine_${childId}`, child, event: null, items: routineItems }];
}

/**
 * Returns what the family packs for `date`, in the order of the children, with 未設定 last. The home
 * card, the checklist screen, the shared text and the reminders all show this result.
 *
 * @param {object} inputs The result of loadChecklistInputs, and `shouldMoveHolidayItems`.
 * @returns {ChecklistSection[]}
 */
export function buildChecklist(inputs, date, isEventIncluded = () => true) {
  return [...inputs.children, null].flatMap((child) =>
    buildChildSections(inputs, child, date, isEventIncluded)
  );
}

/** A deadline that lists no items is itself the thing to take. */
export function listRemainingLabels({ event, items }) {
  if (event?.kind === "deadline" && !event.isSubmitted && items.length === 0) return [event.title];
  return items.filter((item) => !item.isPacked).map((item) => item.label);
}

/** `isComplete` is false for a day that never had anything to pack. */
export function getPackingProgress(sections) {
  const remainingCount = sections.flatMap(listRemainingLabels).length;
  const hasTasks = sections.some(({ event, items }) => items.length > 0 || event?.isSubmitted);
  return { remainingCount, isComplete: hasTasks && remainingCount === 0 };
}

/** `filter` is "all", "none" or a child's id. */
export function splitSectionsByFilter(sections, filter) {
  const isShown = ({ child }) => matchesFilter(child?.id, filter);
  return {
    shownSections: sections.filter(isShown),
    hiddenSections: sections.filter((section) => !isShown(section))
  };
}
