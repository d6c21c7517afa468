import { createEvent } from "../../test/factories";
import { createPlanInputs, createWeeklyItem } from "../../test/routineFactories";
import { addDaysToDate } from "../dates";
import { buildReminderPlan } from "../reminderPlan";

const OPEN_APP_LINE = "\nこの先も通知を受け取るには、あしたくを開いてください";

function listReminders(overrides, time = "12:00", state = {}) {
  const now = new Date(`2027-05-11T${time}`);
  return buildReminderPlan(createPlanInputs(overrides), { now, ...state }).reminders;
}

function createDailyEvents(dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    createEvent({ date: addDaysToDate("2027-05-12", index) })
  );
}

test("plans no reminder for an event today", () => {
  expect(listReminders({ events: [createEvent({ date: "2027-05-11" })] })).toEqual([]);
});

test("plans the reminder of an event that is years away", () => {
  expect(listReminders({ events: [createEvent({ date: "2099-01-01" })] })).toMatchObject([
    { fireAt: new Date("2098-12-31T19:00") }
  ]);
});

test("plans 60 reminders for one weekly item", () => {
  expect(listReminders({ weeklyItems: [createWeeklyItem("上履き", [1])] })).toHaveLength(60);
});

test("plans nothing for a weekly item without a weekday", () => {
  expect(listReminders({ weeklyItems: [createWeeklyItem("上履き", [])] })).toEqual([]);
});

test.each([
  [60, []],
  [61, [59]]
])("of %i reminders, those at %j ask the parent to open the app", (count, expectedIndexes) => {
  const reminders = listReminders({ events: createDailyEvents(count) });

  const indexes = reminders.flatMap(({ body }, index) =>
    body.endsWith(OPEN_APP_LINE) ? index : []
  );
  expect(indexes).toEqual(expectedIndexes);
});

describe("with tonight's reminder scheduled for 19:00", () => {
  const events = [createEvent()];
  const changedEvents = [createEvent({ labels: ["水筒"] })];
  const scheduled = listReminders({ events });

  test("drops it when it is overdue and its text has changed", () => {
    const state = { pendingReminders: scheduled };

    expect(listReminders({ events: changedEvents }, "19:05", state)).toEqual([]);
  });

  test("keeps its time, with the current text, when the new time has passed", () => {
    const inputs = { events: changedEvents, reminderTime: "17:00" };

    expect(listReminders(inputs, "18:00", { pendingReminders: scheduled })).toMatchObject([
      { fireAt: new Date("2027-05-11T19:00"), body: "持ち物：水筒" }
    ]);
  });

  test("does not repeat it at a later time once it has been delivered", () => {
    const state = { scheduledReminders: scheduled };

    expect(listReminders({ events, reminderTime: "21:00" }, "20:00", state)).toEqual([]);
  });

  test("sends it again at a later time when its text has changed since delivery", () => {
    const inputs = { events: changedEvents, reminderTime: "21:00" };

    expect(listReminders(inputs, "20:00", { scheduledReminders: scheduled })).toHaveLength(1);
  });
});
