import { formatTime } from "./dates";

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
