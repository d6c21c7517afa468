import { daysInWeek } from "date-fns/constants";

import { listRemainingLabels } from "./checklist";
import { formatRemainingCount, formatSectionTitle, NO_ITEMS_TEXT } from "./checklistText";
import { addChildPrefix, formatDismissal, formatItemList } from "./eventText";

export const OPEN_APP_TEXT = "この先も通知を受け取るには、あしたくを開いてください";

function formatDayCount(dayCount) {
  return dayCount === daysInWeek ? "1週間" : `${dayCount}日`;
}

/** `dayCount` is an event's advanceReminderDayCount. */
export function formatAdvance(dayCount) {
  return dayCount === null ? "なし" : `${formatDayCount(dayCount)}前`;
}

function formatItems({ items }) {
  return items.length > 0 ? formatItemList(items) : NO_ITEMS_TEXT;
}

function formatSectionLine(section) {
  const labels = section.items.map(({ label }) => label);
  const text = section.event ? formatItems(section) : labels.join("・");
  return `【${formatSectionTitle(section)}】${text}`;
}

/** Returns the text of the reminder `dayCount` days before `sections`, which share a child. */
export function formatChildReminder(sections, dayCount) {
  const { child } = sections[0];
  const eventSections = sections.filter(({ event }) => event);
  const dayName = dayCount === 1 ? "明日" : `${formatDayCount(dayCount)}後`;
  const title =
    eventSections.length > 0
      ? `${dayName}は${eventSections.map(formatSectionTitle).join("・")}`
      : `${dayName}の持ち物`;

  const itemLines = sections.map(sections.length === 1 ? formatItems : formatSectionLine);
  const dismissalLines = eventSections.map(({ event }) => formatDismissal(event));
  return {
    title: addChildPrefix(title, child),
    body: [...itemLines, ...new Set(dismissalLines.filter(Boolean))].join("\n")
  };
}

/** Returns the text of the family's morning reminder, with a line for each list of sections. */
export function formatMorningReminder(sectionsByChild) {
  const lines = sectionsByChild.map((sections) =>
    addChildPrefix(sections.flatMap(listRemainingLabels).join("・"), sections[0].child)
  );
  const remainingCount = sectionsByChild.flat().flatMap(listRemainingLabels).length;
  return { title: `今日の持ち物、${formatRemainingCount(remainingCount)}`, body: lines.join("\n") };
}
