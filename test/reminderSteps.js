// The steps of the reminder property test. Each takes { services, model }, random values, and the
// stored records. The model reads what an action stored, so only the notifier's state is mirrored.

import * as fc from "fast-check";

import { deleteChild, saveChild } from "../actions/children";
import { deleteAllData } from "../actions/deleteAllData";
import { deleteEvents, saveEvent, setDeadlineSubmitted } from "../actions/events";
import { changeDeadlineAdvance, syncReminders } from "../actions/reminders";
import {
  addOneOffItems,
  addWeeklyItems,
  deleteOneOffItem,
  deletePause,
  deleteWeeklyItem,
  savePause,
  setChecklistItemPacked,
  setWeeklyItemDay
} from "../actions/routine";
import { loadChecklistInputs } from "../database/checklist";
import { buildChecklist } from "../utils/checklist";
import { restartApp } from "./coreHelpers";
import { createEventInput } from "./factories";
import { getModelDate } from "./reminderModel";

const HOUR_MS = 3_600_000;

export const valuesArbitrary = fc.record({
  index: fc.nat(11),
  flag: fc.boolean(),
  title: fc.constantFrom("遠足", "遠足", "身体測定", "参観日"),
  labels: fc.subarray(["水筒", "お弁当", "帽子"]),
  dayOffset: fc.constantFrom(-1, 0, 1, 1, 1, 2, 2, 3, 4, 7, 8, 90),
  kind: fc.constantFrom("event", "event", "deadline", "rainDate"),
  remindEnabled: fc.constantFrom(true, true, true, false),
  dismissalTime: fc.constantFrom(null, null, "12:10"),
  advanceReminderDayCount: fc.constantFrom(null, null, 3, 7),
  time: fc.constantFrom("00:00", "06:30", "17:00", "19:00", "21:00", "23:55"),
  hourCount: fc.constantFrom(-30, -3, 1, 2, 7, 8, 12, 24)
});

export function pickRecord(records, index) {
  return records[index % records.length];
}

function pickChildId({ children }, index) {
  return pickRecord([...children, { id: null }], index).id;
}

function buildEventInput(values, records) {
  const { index, flag, dayOffset, time, hourCount, ...fields } = values;
  const childId = pickChildId(records, index);
  return createEventInput({ ...fields, childId, date: getModelDate(dayOffset) });
}

/** Returns a step that runs `action` on one of the stored records `listName`, if there is any. */
function createRecordStep(listName, action) {
  return ({ services }, values, records) => {
    const record = pickRecord(records[listName], values.index);
    return record && action(services, record, values, records);
  };
}

const EVENT_STEPS = {
  addEvent: ({ services }, values, records) =>
    saveEvent(services, buildEventInput(values, records)),
  editEvent: createRecordStep("events", (services, { id }, values, records) =>
    saveEvent(services, { ...buildEventInput(values, records), id })
  ),
  deleteEvent: createRecordStep("events", (services, { id }) => deleteEvents(services, [id])),
  submitDeadline: createRecordStep("events", (services, { id }, { flag }) =>
    setDeadlineSubmitted(services, id, flag)
  ),
  renameChild: createRecordStep("children", (services, child) =>
    saveChild(services, { ...child, name: `${child.name}こ` })
  ),
  deleteChild: createRecordStep("children", (services, { id }, { flag }) =>
    deleteChild(services, id, { shouldDeleteEvents: flag })
  )
};

const ROUTINE_STEPS = {
  addWeeklyItems: ({ services }, { index, labels }, records) =>
    addWeeklyItems(services, { childId: pickChildId(records, index), labels }),
  changeWeekday: createRecordStep("weeklyItems", (services, { id, weekdays }, { index }) =>
    setWeeklyItemDay(services, id, index % 7, !weekdays.includes(index % 7))
  ),
  deleteWeeklyItem: createRecordStep("weeklyItems", (services, { id }) =>
    deleteWeeklyItem(services, id)
  ),
  addPause: ({ services }, { index, dayOffset, flag }, records) =>
    savePause(services, {
      childId: pickChildId(records, index),
      name: "お休み",
      startDate: getModelDate(dayOffset),
      endDate: getModelDate(dayOffset + (flag ? 0 : 9))
    }),
  deletePause: createRecordStep("pauses", (services, { id }) => deletePause(services, id)),
  addOneOffItems: ({ services }, { index, labels }, records) =>
    addOneOffItems(services, {
      childId: pickChildId(records, index),
      date: getModelDate(1),
      labels
    }),
  deleteOneOffItem: createRecordStep("oneOffItems", (services, { id }) =>
    deleteOneOffItem(services, id)
  ),
  async togglePacked({ services }, { index, dayOffset }) {
    const date = getModelDate(Math.abs(dayOffset) % 4);
    const inputs = await loadChecklistInputs(services.database, { startDate: date, endDate: date });
    const sections = buildChecklist({ ...inputs, ...services.settings.get() }, date);
    const item = pickRecord(
      sections.flatMap(({ items }) => items),
      index
    );
    if (item) await setChecklistItemPacked(services, date, item, !item.isPacked);
  }
};

const SETTING_STEPS = {
  changeEveningTime: ({ services }, { time }) => services.settings.update({ reminderTime: time }),
  changeMorningTime: ({ services }, { time, index }) =>
    services.settings.update({ morningReminderTime: index % 4 === 0 ? null : time }),
  changeHolidayRule: ({ services }, { flag }) =>
    services.settings.update({ shouldMoveHolidayItems: flag }),
  changeDeadlineAdvance: ({ services }, { advanceReminderDayCount }) =>
    changeDeadlineAdvance(services, advanceReminderDayCount),
  deleteAll: ({ services }) => deleteAllData(services)
};

// The phone changes while the app is in the background, and the app syncs on its return.
const DEVICE_STEPS = {
  changeClock({ services, model }, { hourCount, index }) {
    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
    if (index % 3 > 0) {
      services.notifier.deliverDue();
      model.delivered.push(...model.pending.filter(({ fireAt }) => fireAt <= new Date()));
      model.pending = model.pending.filter(({ fireAt }) => fireAt > new Date());
    }
    return syncReminders(services);
  },
  // Jest cannot change the zone. To the app, a new zone shifts every pending reminder's local time.
  changeTimeZone({ services, model }) {
    const { store } = services.notifier;
    const shiftTime = (fireAt) => Number(fireAt) + 9 * HOUR_MS;
    store.update({
      pending: store.get().pending.map((each) => ({ ...each, fireAt: shiftTime(each.fireAt) }))
    });
    model.pending = model.pending.map((each) => ({
      ...each,
      fireAt: new Date(shiftTime(each.fireAt))
    }));
    return syncReminders(services);
  },
  changePermission({ services, model }, { index }) {
    model.isGranted = index % 3 > 0;
    services.notifier.setPermission(model.isGranted ? "granted" : "denied");
    return syncReminders(services);
  },
  async restart(context) {
    context.services = await restartApp(context.services);
  }
};

export const STEPS = { ...EVENT_STEPS, ...ROUTINE_STEPS, ...SETTING_STEPS, ...DEVICE_STEPS };
