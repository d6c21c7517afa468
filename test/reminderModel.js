// The reminder rules, stated without any of the app's code, for the property test to compare with.

/** Returns the local date `dayOffset` days from now, as YYYY-MM-DD. */
export function getModelDate(dayOffset) {
  const now = new Date();
  const day = new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset));
  return day.toISOString().slice(0, 10);
}

function describeReminder(events, child, reminderTime) {
  const [year, month, day] = events[0].date.split("-").map(Number);
  const [hour, minute] = reminderTime.split(":").map(Number);
  const titles = events.map(({ title, kind }) => title + (kind === "rainDate" ? "（予備日）" : ""));
  const bodies = events.map(({ labels }) =>
    labels.length === 0 ? "持ち物の登録はありません" : "持ち物：" + labels.join("・")
  );
  const lines = bodies.map((body, index) => `【${titles[index]}】${body}`);
  return {
    fireAt: new Date(year, month - 1, day - 1, hour, minute),
    title: (child.name ? child.name + "：" : "") + "明日は" + titles.join("・"),
    body: events.length === 1 ? bodies[0] : lines.join("\n"),
    key: `${events[0].date} ${child.id}`,
    eventIds: events.map((event) => event.id)
  };
}

function wasPending(reminder, model) {
  const serializeReminder = ({ key, fireAt, title, body }) =>
    JSON.stringify([key, fireAt, title, body]);
  return model.pending.map(serializeReminder).includes(serializeReminder(reminder));
}

/** `model.pending` is the previous result, less the reminders that have since been delivered. */
export function listExpectedReminders(model) {
  if (!model.isGranted) return [];

  const today = getModelDate(0);
  const activeEvents = model.events.filter((event) => event.remindEnabled && !event.isSubmitted);
  const dates = [...new Set(activeEvents.map((event) => event.date))].sort();
  const reminders = [];
  for (const date of dates.filter((eventDate) => eventDate > today)) {
    for (const child of [...model.children, { id: null }]) {
      const events = activeEvents.filter(
        (event) => event.date === date && event.childId === child.id
      );
      if (events.length === 0) continue;
      const reminder = describeReminder(events, child, model.reminderTime);
      if (reminder.fireAt > new Date() || wasPending(reminder, model)) reminders.push(reminder);
    }
  }
  return reminders.slice(0, 60);
}
