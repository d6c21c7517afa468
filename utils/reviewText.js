import {
  countDaysBetween,
  formatDate,
  formatTime,
  formatTimeRange,
  getDayOfMonth,
  getWeekdayName
} from "./dates";
import { compareReissue } from "./reissue";
import { planRow } from "./reviewPlan";
import { isOwnRainDate } from "./savedMatch";

export function getRowName(row) {
  return row.title.trim() || "新しい予定";
}

function formatMonthAndDay(date) {
  return `${Number(date.slice(5, 7))}/${getDayOfMonth(date)}`;
}

/** Formats `dates`, which are in order, as "5/6(木)", "5/17〜21" or "5/31〜6/4". */
export function formatShortSpan(dates) {
  const [first, last] = [dates[0], dates.at(-1)];
  if (first === last) return `${formatMonthAndDay(first)}(${getWeekdayName(first)})`;
  const isSameMonth = first.slice(0, 7) === last.slice(0, 7);
  return `${formatMonthAndDay(first)}〜${isSameMonth ? getDayOfMonth(last) : formatMonthAndDay(last)}`;
}

function areConsecutive(dates) {
  return countDaysBetween(dates[0], dates.at(-1)) === dates.length - 1;
}

/** Formats several `dates` as "5日間", or as "17・19・21日" when they skip a day. */
export function formatDayCount(dates) {
  return areConsecutive(dates) ? `${dates.length}日間` : `${dates.map(getDayOfMonth).join("・")}日`;
}

function formatDates(records, today) {
  const dates = records.map(({ date }) => date);
  if (dates.length === 1) return formatDate(dates[0], today);
  return areConsecutive(dates) ? formatShortSpan(dates) : dates.map(formatMonthAndDay).join("・");
}

/** Names the days of one saved event, as in 5月12日(水)「遠足」. */
export function formatSavedEvents(events, today) {
  const titledEvents = events.filter((event) => event.title === events[0].title);
  return `${formatDates(titledEvents, today)}「${events[0].title}」`;
}

function listFieldDifferences(event, day) {
  const { addedLabels, removedLabels, note, dismissalTime, ...times } = compareReissue(event, day);
  const [savedTime, newTime] = [event, times].map(formatTimeRange);
  const savedDismissal = event.dismissalTime ? formatTime(event.dismissalTime) : "なし";
  return [
    savedTime !== newTime && `時間：${savedTime || "終日"} → ${newTime}`,
    dismissalTime !== event.dismissalTime &&
      `下校：${savedDismissal} → ${formatTime(dismissalTime)}`,
    addedLabels.length > 0 && `持ち物を追加：${addedLabels.join("・")}`,
    removedLabels.length > 0 && `持ち物を削除：${removedLabels.join("・")}`,
    note !== event.note && `メモ：${event.note || "なし"} → ${note}`
  ];
}

/** Returns a line for each change that accepting the offer of `row` makes to the saved events. */
export function listDifferences({ row, status }, today) {
  const { match, offer } = status;
  if (match.type === "cancelled") return [formatSavedEvents(match.events, today)];

  const { days } = planRow({ row, status: { ...status, offer: { ...offer, isAccepted: true } } });
  const keptEvents = status.days
    .flatMap(({ event }) => event ?? [])
    .filter((event) => !isOwnRainDate(event, row));
  const savedEvents = [...new Set([...match.events, ...keptEvents])].sort((first, second) =>
    first.date.localeCompare(second.date)
  );
  const hasDateChange = match.type === "moved" || days.some((day) => !day.updateEventId);
  const fieldDifferences = savedEvents.flatMap((event) => {
    const day = days.find(({ updateEventId }) => updateEventId === event.id);
    return day ? listFieldDifferences(event, day) : [];
  });
  const lines = [
    hasDateChange &&
      `日付：${formatDates(savedEvents, today)} → ${formatDates(status.days, today)}`,
    ...fieldDifferences
  ];
  return [...new Set(lines.filter(Boolean))];
}

export const OFFER_TEXTS = {
  changed: {
    title: "登録済みの予定から変わっています",
    acceptLabel: "更新する",
    declineLabel: "そのままにする"
  },
  moved: {
    title: "同じ予定が別の日に登録されています",
    acceptLabel: "日付を変更する",
    declineLabel: "別の予定にする"
  },
  cancelled: {
    title: "登録済みの予定が中止になりました",
    acceptLabel: "予定を削除する",
    declineLabel: "残しておく"
  }
};

/** Formats the result of countChanges as "3件を登録、1件を更新", which a verb ending completes. */
export function formatChangeCounts({ addedCount, updatedCount, deletedCount }) {
  return [
    addedCount > 0 && `${addedCount}件を登録`,
    updatedCount > 0 && `${updatedCount}件を更新`,
    deletedCount > 0 && `${deletedCount}件を削除`
  ]
    .filter(Boolean)
    .join("、");
}

export const MERGED_ROW_TEXT = "同じ予定がもう1件あるため、1件にまとめます";

const MATCH_PREFIXES = {
  corrected: "直して登録済み",
  postponed: "新しい日付に変更します",
  partial: "一部の日は登録済み",
  similar: "似た予定が登録済み"
};

/** Names the saved event of a `match` that has no offer and differs from its row, else null. */
export function describeSavedMatch(match, today) {
  const prefix = MATCH_PREFIXES[match?.type];
  return prefix ? `${prefix}：${formatSavedEvents(match.events, today)}` : null;
}
