import { createChild, createEvent } from "../../test/factories";
import {
  buildReminderPlan,
  formatReminder,
  getDateFromReminderId,
  getReminderDate
} from "../reminderPlan";

function buildPlan(events, options) {
  const now = new Date(2027, 4, 11, 12, 0);
  return buildReminderPlan({ events, children: [], reminderTime: "19:00", now, ...options });
}

test.each([
  ["2027-05-12", new Date(2027, 4, 11, 20, 30)],
  ["2028-01-01", new Date(2027, 11, 31, 20, 30)],
  ["2028-03-01", new Date(2028, 1, 29, 20, 30)],
  ["2027-03-15", new Date(2027, 2, 14, 20, 30)],
  ["2027-11-08", new Date(2027, 10, 7, 20, 30)]
])("the reminder for %s is at the local time on the day before", (date, expected) => {
  expect(getReminderDate(date, "20:30")).toEqual(expected);
});

test("lists the items under the child's name and the title", () => {
  const event = createEvent({ labels: ["水筒", "お弁当"] });

  expect(formatReminder([event], createChild())).toEqual({
    title: "はな：明日は遠足",
    body: "持ち物：水筒・お弁当"
  });
});

test("says so when an event has no items", () => {
  expect(formatReminder([createEvent()], null).body).toBe("持ち物の登録はありません");
});

test("combines events with one line each", () => {
  const events = [createEvent({ labels: ["水筒"] }), createEvent({ title: "身体測定" })];

  expect(formatReminder(events, createChild())).toEqual({
    title: "はな：明日は遠足・身体測定",
    body: "【遠足】持ち物：水筒\n【身体測定】持ち物の登録はありません"
  });
});

test("labels a rain date", () => {
  const event = createEvent({ kind: "rainDate" });

  expect(formatReminder([event], null).title).toBe("明日は遠足（予備日）");
});

test("keeps siblings' reminders for one day separate", () => {
  const children = [createChild(), createChild({ name: "そら" })];
  const events = children.map((child) => createEvent({ childId: child.id }));

  expect(buildPlan(events, { children })).toMatchObject([
    { title: "はな：明日は遠足" },
    { title: "そら：明日は遠足" }
  ]);
});

test.each([
  { date: "2027-05-11" },
  { remindEnabled: false },
  { kind: "deadline", isSubmitted: true }
])("plans no reminder for %j", (overrides) => {
  expect(buildPlan([createEvent(overrides)])).toEqual([]);
});

test("drops an overdue reminder whose text has changed", () => {
  const pendingReminders = buildPlan([createEvent()]);
  const now = new Date(2027, 4, 11, 19, 5);

  expect(buildPlan([createEvent({ labels: ["水筒"] })], { now, pendingReminders })).toEqual([]);
});

test("reads the event date from a reminder's id", () => {
  const [reminder] = buildPlan([createEvent()]);

  expect(getDateFromReminderId(reminder.id)).toBe("2027-05-12");
});

test("reads no date from another notification's id", () => {
  expect(getDateFromReminderId("test-notification")).toBeNull();
});
