import {
  countDaysBetween,
  formatDate,
  formatMonthAndDay,
  formatTime,
  formatTimeRange,
  getDayOfMonth,
  getWeekdayName
} from "./dates";
import { KIND_OPTIONS } from "./eventKinds";
import { formatDismissal } from "./eventText";
import { isSameMonth } from "./monthGrid";
import { compareReissue } from "./reissue";
import { planRow } from "./reviewPlan";
import { isOwnRainDate } from "./savedMatch";
import { getTitleKey } from "./titleMatch";

export function getKindName({ kind }) {
  return KIND_OPTIONS.find(({ value }) => value === kind).label;
}

/** Returns the note, unless it only repeats the title or the dismissal time. */
export function getShownNote(row) {
  return [row.title, formatDismissal(row)].includes(row.note) ? "" : row.note;
}

/** Returns the fields of `row` that an open row folds away, in one line. */
export function formatDetails(row) {
  const kindName = row.kind === "event" ? "" : getKindName(row);
  return [kindName, formatTimeRange(row), formatDismissal(row), getShownNote(row)]
    .filter(Boolean)
    .join("・");
}

export function getRowName(row) {
  return row.title.trim() || "新しい予定";
}

/** Formats `dates`, which are in order, as "5/6(木)", "5/17〜21" or "5/31〜6/4". */
export function formatShortSpan(dates) {
  const [first, last] = [dates[0], dates.at(-1)];
  if (first === last) return `${formatMonthAndDay(first)}(${getWeekdayName(first)})`;
  return `${formatMonthAndDay(first)}〜${isSameMonth(first, last) ? getDayOfMonth(last) : formatMonthAndDay(last)}`;
}

function areConsecutive(dates) {
  return countDaysBetween(dates[0], dates.at(-1)) === dates.length - 1;
}

/** Formats several `dates` as "5日間", or as "17・19・21日" when they skip a day. */
export function formatSelectedDays(dates) {
  return areConsecutive(dates) ? `${dates.length}日間` : `${dates.map(getDayOfMonth).join("・")}日`;
}

function formatDates(records, today) {
  const dates = records.map(({ date }) => date);
  if (dates.length === 1) return formatDate(dates[0], today);
  return areConsecutive(dates) ? formatShortSpan(dates) : dates.map(formatMonthAndDay).join("・");
}

/** Names the days of one saved event, as in 5月12日(水)「遠足」. */
function formatSavedEvents(events, today) {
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
    note !== event.note && `メモ：${event.note || "なし"} → ${note || "なし"}`,
    day.shouldResumeReminder && "通知：オフ → オン"
  ];
}

/** Returns the days that accepting the offer of `row` saves, as far as its answer allows. */
function planAcceptedDays({ row, status }, answer) {
  const offer = { ...status.offer, answer, isAccepted: true };
  return planRow({ row, status: { ...status, offer } }).days;
}

/** Returns a line for each change that accepting the offer of `row` makes to the saved events. */
export function listDifferences(entry, today) {
  const { row, status } = entry;
  const { match, offer } = status;
  const rainDateLine =
    match.rainDates.length > 0 &&
    offer.answer !== "mute" &&
    `予備日も削除：${formatDates(match.rainDates, today)}`;
  if (match.type === "cancelled") {
    return [formatSavedEvents(match.events, today), rainDateLine].filter(Boolean);
  }

  const days = planAcceptedDays(entry, offer.answer);
  const [{ title }] = match.events;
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
    getTitleKey(title) !== getTitleKey(row.title) && `登録済みの名前：${title}`,
    hasDateChange &&
      `日付：${formatDates(savedEvents, today)} → ${formatDates(status.days, today)}`,
    ...fieldDifferences,
    rainDateLine
  ];
  return [...new Set(lines.filter(Boolean))];
}

const OFFER_TEXTS = {
  changed: {
    title: "登録済みの予定から変わっています",
    labels: { accept: "更新する", addOnly: "追加だけする", decline: "そのままにする" }
  },
  moved: {
    title: "同じ予定が別の日に登録されています",
    labels: { accept: "日付を変更する", addOnly: "持ち物を残して変更", decline: "別の予定にする" }
  },
  cancelled: {
    title: "登録済みの予定が中止になりました",
    labels: { accept: "予定を削除する", decline: "残しておく" }
  },
  postponement: {
    title: "登録済みの予定が延期になりました",
    labels: { mute: "通知を止めて残す", accept: "予定を削除する", decline: "そのままにする" }
  }
};

/** Tells whether the offer both adds and removes items, so the sheet may mean only to add. */
function hasItemReplacement(entry) {
  return planAcceptedDays(entry, "accept").some((day) => {
    const event = entry.status.match.events.find(({ id }) => id === day.updateEventId);
    const changes = event && compareReissue(event, day);
    return changes?.addedLabels.length > 0 && changes.removedLabels.length > 0;
  });
}

/** Returns the `title` of an entry's offer, and its `answers`, each { value, label }. */
export function describeOffer(entry) {
  const { match, offer } = entry.status;
  const { title, labels } = OFFER_TEXTS[offer.isPostponement ? "postponement" : match.type];
  const answers = Object.entries(labels)
    .map(([value, label]) => ({ value, label }))
    .filter(({ value }) => value !== "addOnly" || hasItemReplacement(entry));
  return { title, answers };
}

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
  usedRainDate: "延期済み",
  partial: "一部の日は登録済み",
  similar: "似た予定が登録済み"
};

/** Names the saved event of a `match` that has no offer and differs from its row, else null. */
export function describeSavedMatch(match, today) {
  const prefix = MATCH_PREFIXES[match?.type];
  return prefix ? `${prefix}：${formatSavedEvents(match.events, today)}` : null;
}
