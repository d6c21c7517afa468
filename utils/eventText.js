import { formatDate, formatTime, formatTimeRange } from "./dates";
import { sortEventsByChild } from "./packing";

/** Returns the title to show, which names a rain date as one exactly once. */
export function formatEventTitle({ title, kind }) {
  return kind === "rainDate" && !title.includes("予備日") ? `${title}（予備日）` : title;
}

export function formatItemList(items) {
  return `持ち物：${items.map((item) => item.label).join("・")}`;
}

export function addChildPrefix(text, child) {
  return child ? `${child.name}：${text}` : text;
}

/** Returns "13:30下校", or "" when the event has no dismissal time. */
export function formatDismissal({ dismissalTime }) {
  return dismissalTime ? `${formatTime(dismissalTime)}下校` : "";
}

function formatPackingSection(event, child) {
  const title = addChildPrefix(formatEventTitle(event), child);
  const heading = `■ ${title} ${formatTimeRange(event)}`.trim();
  const itemLines = event.items.map((item) => `${item.isPacked ? "☑" : "□"} ${item.label}`);
  return [heading, ...(itemLines.length > 0 ? itemLines : ["持ち物の登録はありません"])].join("\n");
}

/** Returns one day's checklist as plain text, in the order of `children`, unassigned events last. */
export function formatPackingList({ date, events, children }) {
  const sections = sortEventsByChild(events, children).map((event) => {
    const child = children.find(({ id }) => id === event.childId);
    return formatPackingSection(event, child);
  });
  return [`${formatDate(date, date)}の持ち物`, ...sections].join("\n\n");
}
