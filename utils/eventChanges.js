import { hasTimeChange, listAddedLabels } from "./savedMatch";

export const NO_CALENDAR_LINK = {
  calendarEventId: null,
  calendarId: null,
  isCalendarOutdated: false
};

// `context` is { createId, timestamp }. `fields` is a result of parseEventInput, or part of one.

function buildItems(inputItems, savedItems, { createId }) {
  const unusedItems = new Map(savedItems.map((item) => [item.id, item]));
  return inputItems.map(({ id, label }) => {
    const savedItem = unusedItems.get(id);
    unusedItems.delete(id);
    return savedItem ? { ...savedItem, label } : { id: createId(), label, isPacked: false };
  });
}

export function buildNewEvent(fields, scanId, context) {
  return {
    reading: null,
    ...fields,
    id: context.createId(),
    scanId,
    originScanId: scanId,
    items: buildItems(fields.items, [], context),
    isSubmitted: false,
    notificationId: null,
    ...NO_CALENDAR_LINK,
    createdAt: context.timestamp,
    updatedAt: context.timestamp
  };
}

/**
 * Returns `event` with `fields` applied. Ticks survive unless the date changes. An exported event
 * is out of date until its calendar entry has been rewritten.
 */
export function applyEventChanges(event, fields, context) {
  const changed = { ...event, ...fields };
  const items = buildItems(changed.items, event.items, context);
  return {
    ...changed,
    items:
      changed.date === event.date ? items : items.map((item) => ({ ...item, isPacked: false })),
    isSubmitted: event.isSubmitted && changed.kind === "deadline",
    isCalendarOutdated: changed.calendarEventId !== null,
    updatedAt: context.timestamp
  };
}

function mergeItems(event, otherItems) {
  const labels = otherItems.map((item) => item.label);
  return [...event.items, ...listAddedLabels(event, labels).map((label) => ({ label }))];
}

/** Returns what a reissued sheet changes. It removes nothing that the parent may have added. */
export function getReissueChanges(event, fields) {
  const { startTime, endTime } = fields;
  return {
    date: fields.date,
    items: mergeItems(event, fields.items),
    note: event.note || fields.note,
    ...(hasTimeChange(event, fields) && { allDay: false, startTime, endTime })
  };
}

/** Returns what `event` inherits from the rain date that it replaces. */
export function getRainDateChanges(event, rainDate) {
  const { calendarEventId, calendarId } = event.calendarEventId ? event : rainDate;
  return { items: mergeItems(event, rainDate.items), calendarEventId, calendarId };
}
