/** `weekdays` count from Sunday, 0. */
export function createWeeklyItem(label, weekdays, childId = null) {
  return { id: `weekly-${childId}-${label}`, childId, label, weekdays };
}

export function createPause(startDate, endDate, childId = null) {
  return { id: `pause-${childId}-${startDate}`, childId, name: "夏休み", startDate, endDate };
}

export function createOneOffItem(label, date, childId = null) {
  return { id: `one-off-${childId}-${label}`, childId, date, label };
}

/** The inputs of buildChecklist and buildReminderPlan, with the default settings. */
export function createPlanInputs(overrides) {
  return {
    children: [],
    events: [],
    outings: {},
    weeklyItems: [],
    pauses: [],
    oneOffItems: [],
    packedMarks: [],
    shouldMoveHolidayItems: true,
    reminderTime: "19:00",
    morningReminderTime: null,
    ...overrides
  };
}
