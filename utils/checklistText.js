import { formatDate, formatTimeRange } from "./dates";
import { addChildPrefix, formatDismissal, formatEventTitle } from "./eventText";

export const NO_ITEMS_TEXT = "持ち物の登録はありません";

// The counter つ exists only for one to nine.
const MAX_NATIVE_COUNT = 9;

export function formatRemainingCount(count) {
  return `あと${count}${count <= MAX_NATIVE_COUNT ? "つ" : "個"}`;
}

export function formatSectionTitle({ event, items }) {
  if (event) return formatEventTitle(event);
  return items.every(({ source }) => source === "oneOff") ? "追加した持ち物" : "いつもの持ち物";
}

/** Says whose sections the child filter hides. */
export function formatHiddenSections(hiddenSections) {
  const names = new Set(hiddenSections.map(({ child }) => child?.name ?? "未設定"));
  return `ほかに「${[...names].join("・")}」の支度もあります`;
}

function formatSectionHeading(section) {
  const { event, child } = section;
  const title = addChildPrefix(formatSectionTitle(section), child);
  const times = event ? [formatTimeRange(event), formatDismissal(event)] : [];
  return [title, ...times].filter(Boolean).join(" ");
}

function formatCheckLine(isChecked, label) {
  return `${isChecked ? "☑" : "□"} ${label}`;
}

function formatChecklistSection(section) {
  const { event, items } = section;
  const lines = items.map((item) => formatCheckLine(item.isPacked, item.label));
  if (event?.kind === "deadline") lines.push(formatCheckLine(event.isSubmitted, "提出"));
  return [
    `■ ${formatSectionHeading(section)}`,
    ...(lines.length > 0 ? lines : [NO_ITEMS_TEXT])
  ].join("\n");
}

/** Returns one day's checklist as plain text. */
export function formatChecklist(date, sections, hiddenSections = []) {
  const paragraphs = [`${formatDate(date, date)}の持ち物`, ...sections.map(formatChecklistSection)];
  if (hiddenSections.length > 0) paragraphs.push(`※${formatHiddenSections(hiddenSections)}`);
  return paragraphs.join("\n\n");
}

function formatWeekSection(section) {
  const { event, items } = section;
  const state = event?.isSubmitted ? "（提出済み）" : "（しめきり）";
  const heading = `・${formatSectionHeading(section)}${event?.kind === "deadline" ? state : ""}`;
  return items.length > 0 ? `${heading}\n　${items.map(({ label }) => label).join("・")}` : heading;
}

/** Returns `days`, each { date, sections }, as plain text. Empty days are left out. */
export function formatWeek(days) {
  const startDate = days[0].date;
  const title = `${formatDate(startDate, startDate)}〜${formatDate(days.at(-1).date, startDate)}の予定`;
  const paragraphs = days
    .filter(({ sections }) => sections.length > 0)
    .map(({ date, sections }) =>
      [`■ ${formatDate(date, startDate)}`, ...sections.map(formatWeekSection)].join("\n")
    );
  return [title, ...paragraphs].join("\n\n");
}
