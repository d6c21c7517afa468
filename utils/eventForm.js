import { nextMonday } from "date-fns/nextMonday";
import { parseISO } from "date-fns/parseISO";

import { addDaysToDate, toDateString } from "./dates";
import { findUnchangedItem } from "./eventChanges";
import { listMissingLabels, splitItemLabels } from "./itemLabels";
import { cleanSingleLineText, normalizeForSearch } from "./text";
import { eventFields } from "./validation";

const MAX_SUGGESTION_COUNT = 8;

// A form is an event whose items have list keys, plus `newItemLabel`, the text of the add field.

export function createEventForm(event) {
  return {
    id: event.id,
    ...Object.fromEntries(Object.keys(eventFields).map((name) => [name, event[name]])),
    items: event.items.map((item) => ({ key: item.id, id: item.id, label: item.label })),
    newItemLabel: ""
  };
}

export function createBlankEventForm({ date, childId }) {
  return createEventForm({
    title: "",
    date,
    allDay: true,
    startTime: null,
    endTime: null,
    dismissalTime: null,
    childId,
    kind: "event",
    note: "",
    remindEnabled: true,
    advanceReminderDayCount: null,
    items: []
  });
}

/** Returns the labels in the add field that the form's items lack. */
export function listTypedLabels({ items, newItemLabel }) {
  return listMissingLabels(items, splitItemLabels(newItemLabel));
}

/** Returns the items to save: blank ones are dropped, and text in the add field is kept. */
function listFormItems(form) {
  return [...form.items, ...listTypedLabels(form).map((label) => ({ label }))]
    .filter(({ label }) => cleanSingleLineText(label))
    .map(({ id, label, shouldMarkPacked }) => ({ id, label, shouldMarkPacked }));
}

export function getFormInput(form) {
  return { ...form, items: listFormItems(form) };
}

/** Returns `items` with the item at `index` moved by `offset`, which is -1 or 1. */
export function moveItem(items, index, offset) {
  const movedItems = [...items];
  movedItems.splice(index + offset, 0, ...movedItems.splice(index, 1));
  return movedItems;
}

export function updateItem(items, key, changes) {
  return items.map((item) => (item.key === key ? { ...item, ...changes } : item));
}

/** Returns the stored item that holds the packed state of `item`, or null when the form holds it. */
export function findStoredItem(form, item, event) {
  if (!event || item.shouldMarkPacked !== undefined) return null;
  return findUnchangedItem(event, item, form.date);
}

/** Returns the first of `usedLabels` that contain the text of the add field and are not yet items. */
export function listItemSuggestions({ items, newItemLabel }, usedLabels) {
  const typedText = normalizeForSearch(newItemLabel);
  const labels = usedLabels.filter((label) => normalizeForSearch(label).includes(typedText));
  return listMissingLabels(items, labels).slice(0, MAX_SUGGESTION_COUNT);
}

/** On a Sunday, 明日 already is the next Monday. */
export function listDateShortcuts(today) {
  const tomorrow = addDaysToDate(today, 1);
  const monday = toDateString(nextMonday(parseISO(today)));
  return [
    { label: "今日", date: today },
    { label: "明日", date: tomorrow },
    ...(monday === tomorrow ? [] : [{ label: "次の月曜", date: monday }])
  ];
}
