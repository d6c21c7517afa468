// The reminder rules, stated without any of the app's code, for the property test to compare with.

import { listDueDates, listEventItems, listRoutineItems, shiftDate } from "./checklistModel";

// One item a week needs 61 weeks to pass the limit, and a pause adds some.
const HORIZON_DAY_COUNT = 500;
// A holiday's items can move across Golden Week and a pause.
const LOOKBACK_DAY_COUNT = 40;

/** Returns the local date `dayOffset` days from now, as YYYY-MM-DD. */
export function getModelDate(dayOffset) {
  const now = new Date();
  const day = new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset));
  return day.toISOString().slice(0, 10);
}

function getFireTime(date, dayCount, time) {
  const [year, month, day] = date.split("-").map(Number);
  const [hour, minute] = time.split(":").map(Number);
  return new Date(year, month - 1, day - dayCount, hour, minute);
}

const joinLabels = (items) => items.map(({ label }) => label).join("・");
const addName = (child, text) => (child.name ? `${child.name}：${text}` : text);

/** Returns the events that remind on `date`, and the routine items that none of them lists. */
function getChildDay(child, date, records) {
  const allEvents = records.events
    .filter((event) => event.date === date && event.childId === child.id)
    .map((event) => ({ ...event, items: listEventItems(event, records) }));
  const events = allEvents.filter((event) => event.remindEnabled && !event.isSubmitted);
  const routineItems = listRoutineItems(child.id, date, allEvents, records).filter(
    ({ label }) => !events.some((event) => event.items.some((item) => item.label === label))
  );
  return { child, events, routineItems };
}

function describeChildDay({ child, events, routineItems }, dayName) {
  const describeItems = (items) =>
    items.length === 0 ? "持ち物の登録はありません" : `持ち物：${joinLabels(items)}`;
  if (events.length === 0) {
    return { title: addName(child, "明日の持ち物"), body: describeItems(routineItems) };
  }

  const titles = events.map(({ title, kind }) => title + (kind === "rainDate" ? "（予備日）" : ""));
  let lines = events.map(({ items }, index) => `【${titles[index]}】${describeItems(items)}`);
  if (events.length === 1 && (events[0].kind === "event" || routineItems.length === 0)) {
    lines = [describeItems([...events[0].items, ...routineItems])];
  } else if (routineItems.length > 0) {
    const name = routineItems.some((item) => item.weekdays) ? "いつもの" : "追加した";
    lines.push(`【${name}持ち物】${joinLabels(routineItems)}`);
  }
  const dismissalTimes = new Set(events.flatMap((event) => event.dismissalTime ?? []));
  lines.push(...[...dismissalTimes].map((time) => `${time}下校`));
  return { title: addName(child, `${dayName}は${titles.join("・")}`), body: lines.join("\n") };
}

function listUnpackedItems({ events, routineItems }) {
  const listItems = ({ kind, title, items }) =>
    kind === "deadline" && items.length === 0 ? [{ label: title }] : items;
  return [...events.flatMap(listItems), ...routineItems].filter((item) => !item.isPacked);
}

function listMorningReminders(date, childDays, { morningReminderTime }) {
  const days = childDays.filter((day) => listUnpackedItems(day).length > 0);
  if (morningReminderTime === null || days.length === 0) return [];
  const count = days.flatMap(listUnpackedItems).length;
  return {
    key: `morning ${date}`,
    fireAt: getFireTime(date, 0, morningReminderTime),
    title: `今日の持ち物、あと${count}${count < 10 ? "つ" : "個"}`,
    body: days.map((day) => addName(day.child, joinLabels(listUnpackedItems(day)))).join("\n"),
    rank: 0
  };
}

function listChildReminders(date, childDay, { reminderTime }) {
  const selectAdvance = (dayCount) => ({
    child: childDay.child,
    events: childDay.events.filter((event) => event.advanceReminderDayCount === dayCount),
    routineItems: []
  });
  return [
    [1, "明日", childDay],
    [3, "3日後", selectAdvance(3)],
    [7, "1週間後", selectAdvance(7)]
  ]
    .filter(([, , day]) => day.events.length + day.routineItems.length > 0)
    .map(([dayCount, dayName, day]) => ({
      key: `${dayCount} ${date} ${day.child.id}`,
      fireAt: getFireTime(date, dayCount, reminderTime),
      ...describeChildDay(day, dayName),
      eveningEventIds: dayCount === 1 ? day.events.map(({ id }) => id) : [],
      rank: dayCount
    }));
}

const horizonsByDate = new Map();

function listHorizonDates(today) {
  if (!horizonsByDate.has(today)) {
    const dates = Array.from({ length: HORIZON_DAY_COUNT + LOOKBACK_DAY_COUNT }, (_, index) =>
      shiftDate(today, index - LOOKBACK_DAY_COUNT)
    );
    horizonsByDate.set(today, dates);
  }
  return horizonsByDate.get(today);
}

/** Lists every reminder of the horizon that fires today or later. */
function listAllReminders(storedData) {
  const today = getModelDate(0);
  const weeklyItems = storedData.weeklyItems.map((item) => ({
    ...item,
    dueDates: new Set(listDueDates(item, listHorizonDates(today), storedData))
  }));
  const records = { ...storedData, weeklyItems };
  const dates = new Set([
    ...[...records.events, ...records.oneOffItems].map(({ date }) => date),
    ...weeklyItems.flatMap(({ dueDates }) => [...dueDates])
  ]);

  return [...dates]
    .flatMap((date) => {
      const children = [...records.children, { id: null }];
      const childDays = children.map((child) => getChildDay(child, date, records));
      return [
        listMorningReminders(date, childDays, records),
        ...childDays.map((childDay) => listChildReminders(date, childDay, records))
      ].flat();
    })
    .filter(({ fireAt }) => fireAt >= getFireTime(today, 0, "00:00"));
}

export function hasSameText(first, second) {
  return first.key === second.key && first.title === second.title && first.body === second.body;
}

/** A reminder whose time has passed survives only as the one that is pending for today. */
function keepIfDue(reminder, pendingReminders) {
  const now = new Date();
  if (reminder.fireAt > now) return [reminder];
  return pendingReminders
    .filter(
      ({ key, fireAt }) => key === reminder.key && fireAt.toDateString() === now.toDateString()
    )
    .filter((pending) => pending.fireAt > now || hasSameText(pending, reminder))
    .map(({ fireAt }) => ({ ...reminder, fireAt }));
}

/**
 * Returns the `pending` and `delivered` reminders after a sync, from those before it. `storedData`
 * holds every record and the settings.
 */
export function getExpectedState({ isGranted, pending, delivered }, storedData) {
  if (!isGranted) return { pending: [], delivered: [] };

  const allReminders = listAllReminders(storedData);
  const stillDelivered = delivered.filter(
    (sent) => sent.fireAt <= new Date() && allReminders.some((other) => hasSameText(sent, other))
  );
  const reminders = allReminders
    .filter((reminder) => !stillDelivered.some((sent) => hasSameText(sent, reminder)))
    .flatMap((reminder) => keepIfDue(reminder, pending))
    .sort((first, second) => first.fireAt - second.fireAt || first.rank - second.rank);

  if (reminders.length > 60) {
    reminders[59].body += "\nこの先も通知を受け取るには、あしたくを開いてください";
  }
  return { pending: reminders.slice(0, 60), delivered: stillDelivered };
}
