import { getEvent, listAllEvents } from "../../database/events";
import {
  describeReminders,
  restartApp,
  setLocalTime,
  setUpActionTests,
  startTestApp
} from "../../test/coreHelpers";
import { createChild, createEvent, createEventInput } from "../../test/factories";
import { addDaysToDate } from "../../utils/dates";
import { saveChild } from "../children";
import { deleteEvents, saveEvent, setDeadlineSubmitted } from "../events";
import {
  changeDeadlineAdvance,
  requestNotificationPermission,
  sendTestNotification,
  syncReminders,
  runBackgroundSync
} from "../reminders";

setUpActionTests();

const EXCURSION_REMINDER = "2027-05-11 19:00 明日は遠足";

function createDailyEvents(dayCount, overrides) {
  return Array.from({ length: dayCount }, (_, index) =>
    createEvent({ date: addDaysToDate("2027-05-11", index), ...overrides })
  );
}

test("schedules a saved event's reminder for the evening before", async () => {
  const services = await startTestApp();

  await saveEvent(services, createEventInput());

  expect(await describeReminders(services)).toEqual([EXCURSION_REMINDER]);
});

test("moves every reminder when the reminder time changes", async () => {
  const services = await startTestApp({ events: createDailyEvents(2) });

  await services.settings.update({ reminderTime: "20:30" });

  expect(await describeReminders(services)).toEqual([
    "2027-05-10 20:30 明日は遠足",
    "2027-05-11 20:30 明日は遠足"
  ]);
});

test("rewords the reminder when the child is renamed", async () => {
  const child = createChild();
  const events = [createEvent({ childId: child.id })];
  const services = await startTestApp({ children: [child], events });

  await saveChild(services, { ...child, name: "そら" });

  expect(await describeReminders(services)).toEqual(["2027-05-11 19:00 そら：明日は遠足"]);
});

test("cancels the reminder of a deleted event", async () => {
  const event = createEvent();
  const services = await startTestApp({ events: [event] });

  await deleteEvents(services, [event.id]);

  expect(await describeReminders(services)).toEqual([]);
});

test("stops the reminder of a submitted deadline and clears its notificationId", async () => {
  const event = createEvent({ kind: "deadline" });
  const services = await startTestApp({ events: [event] });

  await setDeadlineSubmitted(services, event.id, true);

  expect(await describeReminders(services)).toEqual([]);
  expect((await getEvent(services.database, event.id)).notificationId).toBeNull();
});

test("stores the reminder's id on its event", async () => {
  const event = createEvent();

  const { database } = await startTestApp({ events: [event] });

  expect((await getEvent(database, event.id)).notificationId).toBe("reminder_2027-05-12_none");
});

test("schedules the nearest 60 and the rest at the next launch", async () => {
  const services = await startTestApp({ events: createDailyEvents(70) });
  expect((await describeReminders(services)).at(-1)).toBe("2027-07-08 19:00 明日は遠足");

  setLocalTime("2027-05-15T12:00");
  services.notifier.deliverDue();
  const reminders = await describeReminders(await restartApp(services));

  expect(reminders).toHaveLength(60);
  expect(reminders.at(-1)).toBe("2027-07-13 19:00 明日は遠足");
});

test("still schedules 60 when tomorrow's 11 reminders have been missed", async () => {
  setLocalTime("2027-05-10T21:00");
  const children = Array.from({ length: 10 }, () => createChild());
  const tomorrow = children.map(({ id }) => createEvent({ date: "2027-05-11", childId: id }));

  const services = await startTestApp({
    children,
    events: [...tomorrow, ...createDailyEvents(70)]
  });

  expect(await describeReminders(services)).toHaveLength(60);
});

test("makes no schedule or cancel call for an unchanged plan", async () => {
  const services = await startTestApp({ events: createDailyEvents(3) });
  const schedule = jest.spyOn(services.notifier, "schedule");
  const cancel = jest.spyOn(services.notifier, "cancel");

  await syncReminders(services);

  expect(schedule).not.toHaveBeenCalled();
  expect(cancel).not.toHaveBeenCalled();
});

test("keeps an undelivered overdue reminder until its event's day begins", async () => {
  const services = await startTestApp({ events: [createEvent()] });

  setLocalTime("2027-05-11T23:59");
  await syncReminders(services);
  expect(await describeReminders(services)).toEqual([EXCURSION_REMINDER]);

  setLocalTime("2027-05-12T00:00");
  await syncReminders(services);
  expect(await describeReminders(services)).toEqual([]);
});

test("corrects a reminder that was scheduled in another time zone", async () => {
  const services = await startTestApp({ events: [createEvent()] });
  const [{ id, title, body }] = await services.notifier.pending();
  await services.notifier.schedule(id, new Date("2027-05-11T03:00"), title, body);

  await syncReminders(services);

  expect(await describeReminders(services)).toEqual([EXCURSION_REMINDER]);
});

test("schedules nothing until permission is granted", async () => {
  const services = await startTestApp();
  services.notifier.setPermission("undetermined");
  await saveEvent(services, createEventInput());
  expect(await describeReminders(services)).toEqual([]);
  expect(services.reminderStatus.get().permission).toBe("undetermined");

  await requestNotificationPermission(services);

  expect(await describeReminders(services)).toEqual([EXCURSION_REMINDER]);
});

test("keeps a save when scheduling fails, reports the failure and recovers on retry", async () => {
  const services = await startTestApp();
  services.notifier.setFailing(true);
  const { event } = await saveEvent(services, createEventInput());
  await syncReminders(services);
  expect(services.reminderStatus.get().hasFailed).toBe(true);
  expect(await getEvent(services.database, event.id)).toMatchObject({ notificationId: null });

  services.notifier.setFailing(false);
  await syncReminders(services);

  expect(services.reminderStatus.get().hasFailed).toBe(false);
  expect(await describeReminders(services)).toEqual([EXCURSION_REMINDER]);
});

test("schedules the other reminders when one fails", async () => {
  const services = await startTestApp({ events: createDailyEvents(2) });
  jest.spyOn(services.notifier, "schedule").mockRejectedValueOnce(new Error("injected"));

  await services.settings.update({ reminderTime: "20:00" });

  expect(await describeReminders(services)).toEqual(["2027-05-11 20:00 明日は遠足"]);
});

test("stays within the cap when stale reminders cannot be cancelled", async () => {
  const services = await startTestApp({ events: createDailyEvents(130) });
  jest.spyOn(services.notifier, "cancel").mockRejectedValue(new Error("injected"));

  setLocalTime("2027-05-20T12:00");
  await syncReminders(services);

  expect(await describeReminders(services)).toHaveLength(60);
  expect(services.reminderStatus.get().hasFailed).toBe(true);
});

test("does not repeat a delivered reminder when the time moves later after a restart", async () => {
  const services = await startTestApp({ events: [createEvent()] });
  setLocalTime("2027-05-11T19:30");
  services.notifier.deliverDue();
  const restartedServices = await restartApp(services);

  await restartedServices.settings.update({ reminderTime: "21:00" });

  expect(await describeReminders(restartedServices)).toEqual([]);
});

test("lists the outing's items in its rain date's reminder", async () => {
  const outing = createEvent({ title: "親子遠足", date: "2027-05-07", labels: ["水筒"] });
  const rainDate = createEvent({ title: "遠足予備日", kind: "rainDate" });

  const { notifier } = await startTestApp({ events: [outing, rainDate] });

  expect(await notifier.pending()).toMatchObject([
    { title: "明日は遠足予備日", body: "持ち物：水筒" }
  ]);
});

test("schedules the advance reminder of an event beyond the 60th", async () => {
  const lateEvent = createEvent({ date: "2027-07-14", title: "工作", advanceReminderDayCount: 7 });

  const services = await startTestApp({ events: [...createDailyEvents(80), lateEvent] });

  expect(await describeReminders(services)).toContain("2027-07-07 19:00 1週間後は工作");
});

test("applies the default for deadlines to the coming ones that had the previous default", async () => {
  const events = [
    createEvent({ date: "2027-05-20", kind: "deadline" }),
    createEvent({ date: "2027-05-21", kind: "deadline", advanceReminderDayCount: 7 }),
    createEvent({ date: "2027-05-22" })
  ];
  const services = await startTestApp({ events });

  await changeDeadlineAdvance(services, 3);

  const storedEvents = await listAllEvents(services.database);
  expect(storedEvents.map((event) => event.advanceReminderDayCount)).toEqual([3, 7, null]);
});

test("syncs reminders from the background task", async () => {
  const services = await startTestApp({ events: createDailyEvents(70) });
  setLocalTime("2027-05-15T12:00");
  services.notifier.deliverDue();

  expect(await runBackgroundSync(services)).toBe(true);
  expect(await services.notifier.pending()).toHaveLength(60);
});

test("reports a failed sync to the background task", async () => {
  const services = await startTestApp({ events: createDailyEvents(70) });
  setLocalTime("2027-05-15T12:00");
  services.notifier.setFailing(true);

  expect(await runBackgroundSync(services)).toBe(false);
});

test.each([
  ["granted", true, ["テスト通知です"]],
  ["denied", false, []]
])("a test notification with permission %s returns %s", async (permission, isSent, titles) => {
  const services = await startTestApp();
  services.notifier.setPermission(permission);

  expect(await sendTestNotification(services)).toBe(isSent);
  expect(services.notifier.getDelivered().map(({ title }) => title)).toEqual(titles);
});
