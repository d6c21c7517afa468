import { findAudience, isAudienceOnly, removeAudience } from "./audience.js";
import { DEADLINE_WORD } from "./deadlines.js";
import { findRequestedItems, isItemList, parseItemList } from "./items.js";
import { splitAtItemsLabel } from "./labels.js";
import { isSentence, removeBrackets } from "./phrases.js";
import { NO_TIMES, findOtherTimes, findTimes } from "./times.js";
import { namesEvent, splitEventList, splitSegments } from "./titles.js";

const RAIN_DATE_WORD = /予備日|順延日|延期日/;
const CANCELLED =
  /(?<![雨荒]天時?)(?:中止|延期)\)?$|(?:教室|クラブ|指導)\(?(?:は?お?休み|なし)\)?$/;
// The shape of the school day, which becomes a note when the day also has an event.
const TIMETABLE =
  /^(?:全校|全学年)?(?:[A-Z月火水木金]曜?|短縮|特別|通常|平常)(?:日課|時程)$|^.時間(?:.業)?$|^[通平]常(?:登[校園]|授業|保育)$/;
const PLACE =
  /^(?:於|場所|会場)|(?:にて|体育館|校庭|園庭|運動場|ホール|公園|センター|会館|公民館|神社|境内|広場|グラウンド|[小中]学校|[^教]室)$/;
const REMARK = /^[雨荒]天|決行$|参照$|[応対]{2}時間/;
const REMARK_MARK = /[※*]/;
const AGENDA = /^([^:()]+):(?=\D)(.+)/;
const BRACKETED_TEXT = /\(([^()]{2,40})\)/g;
const LONG_BRACKET = /^(.{2,})\(([^()]{9,})\)$/;
const BRING_SUFFIX = /を?(?:持参|着用|必要)$/;
const NOT_BROUGHT = /なし|不要|配[布付]|回収|持ち帰/;

function getKind(title) {
  if (RAIN_DATE_WORD.test(title)) return "rainDate";
  return DEADLINE_WORD.test(title) ? "deadline" : "event";
}

function isRemark(segment) {
  const text = removeBrackets(segment);
  return isAudienceOnly(text) || isSentence(text) || REMARK.test(text) || PLACE.test(text);
}

/** Separates the titles in a row from the items and remarks that follow them. */
function classifySegments(segments, isFirstRow) {
  const row = { titles: [], items: [], remarks: [] };
  for (const segment of segments) {
    const followsTitle = !isFirstRow || row.titles.length > 0;
    if (isRemark(segment)) row.remarks.push(segment);
    else if (followsTitle && !namesEvent(segment) && isItemList(segment))
      row.items.push(...parseItemList(segment));
    else row.titles.push(...splitEventList(segment));
  }
  return row;
}

/** A title can carry its own items: 体操教室(体操服持参), 図工(空き箱・のり). */
function findBracketedItems(title) {
  return [...title.matchAll(BRACKETED_TEXT)]
    .map(([, contents]) => removeAudience(contents).replace(BRING_SUFFIX, ""))
    .filter((contents) => isItemList(contents) && !NOT_BROUGHT.test(contents))
    .flatMap(parseItemList);
}

/** In "役員会:会計報告、予算案", what follows the name of the event is its agenda. */
function markAgenda(text) {
  const [, title, agenda] = text.match(AGENDA) ?? [];
  return title && namesEvent(title) && !isItemList(agenda) ? `${title}※${agenda}` : text;
}

/** Returns the title without a long bracket at its end, and that bracket's text as the `remark`. */
function splitLongBracket(text) {
  const [, title, remark] = text.match(LONG_BRACKET) ?? [];
  const isQualifier = !title || isAudienceOnly(remark) || RAIN_DATE_WORD.test(remark);
  return isQualifier ? { title: text, remark: null } : { title, remark };
}

function parseRow(text, rowIndex) {
  const { leadingText, itemText } = splitAtItemsLabel(text);
  const [mainText, ...markedRemarks] = markAgenda(leadingText).split(REMARK_MARK);
  const { titles, items, remarks } = classifySegments(splitSegments(mainText), rowIndex === 0);
  return {
    titles,
    items: [...items, ...findRequestedItems(leadingText), ...parseItemList(itemText ?? "")],
    remarks: [...findOtherTimes(mainText), ...remarks, ...markedRemarks],
    times: findTimes(leadingText)
  };
}

/** Collects what the rows without a title say, and every remark. */
function collectDetails(rows, timetables) {
  const untitledRows = rows.filter((row) => row.titles.length === 0);
  const remarks = [...timetables, ...rows.flatMap((row) => row.remarks)];
  return {
    ...(untitledRows.find((row) => row.times.startTime)?.times ?? NO_TIMES),
    items: untitledRows.flatMap((row) => row.items),
    note: remarks.filter(Boolean).join(" ") || null
  };
}

/**
 * Parses what is printed for one date, given as one text for each row, into activities (draft
 * fields). `details` holds the time, items and note, for a date whose title is elsewhere.
 */
export function parseActivities(rowTexts) {
  const rows = rowTexts.map(parseRow);
  const titles = rows.flatMap((row) => row.titles);
  const hasEvent = titles.some((title) => !TIMETABLE.test(title));
  const timetables = titles.filter((title) => hasEvent && TIMETABLE.test(title));
  const details = collectDetails(rows, timetables);
  const titledRows = rows
    .flatMap((row) => row.titles.map((title) => ({ ...row, title })))
    .filter(({ title }) => !timetables.includes(title) && !CANCELLED.test(title));
  const activities = titledRows.map(({ title, items, times }, index) => ({
    ...(titledRows.length === 1 && !times.startTime ? details : times),
    title: splitLongBracket(title).title,
    kind: getKind(title),
    audience: findAudience(title),
    items: [...items, ...findBracketedItems(title), ...(index === 0 ? details.items : [])],
    note: [splitLongBracket(title).remark, details.note].filter(Boolean).join(" ") || null,
    // Text after a day's first title is often a remark about it.
    isPossibleRemark: index > 0 && !namesEvent(title) && getKind(title) === "event"
  }));
  return { activities, details, isCancelled: titles.some((title) => CANCELLED.test(title)) };
}
