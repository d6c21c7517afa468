import { countDaysBetween } from "./dates";

export const KIND_OPTIONS = [
  { value: "event", label: "行事" },
  { value: "deadline", label: "しめきり" },
  { value: "rainDate", label: "予備日" }
];

/** Returns the `advanceReminderDayCount` that a new event of `kind` starts with. */
export function getDefaultAdvanceDayCount(kind, settings) {
  return kind === "deadline" ? settings.deadlineAdvanceDayCount : null;
}

/** Returns the badge text of an event, or "" for an ordinary one. `date` may be null in Review. */
export function formatKindLabel({ kind, date, isSubmitted }, today) {
  if (kind === "event") return "";
  if (kind === "rainDate") return "予備日";
  if (isSubmitted) return "提出済み";
  if (!date) return "しめきり";
  const remainingDayCount = countDaysBetween(today, date);
  if (remainingDayCount < 0) return "期限切れ";
  return ["今日まで", "明日まで"][remainingDayCount] ?? `あと${remainingDayCount}日`;
}
