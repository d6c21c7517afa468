import { cleanSingleLineText } from "./text";
import { eventFields } from "./validation";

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

/** Returns the items to save: blank ones are dropped, and text in the add field is kept. */
export function listFormItems({ items, newItemLabel }) {
  return [...items, { label: newItemLabel }]
    .filter(({ label }) => cleanSingleLineText(label))
    .map(({ id, label }) => ({ id, label }));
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
