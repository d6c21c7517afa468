import { joinNoteParts } from "../drafts.js";
import { findAudience, isAudienceOnly, removeAudience } from "./audience.js";
import { DEADLINE_WORD } from "./deadlines.js";
import { findRequestedItems, isItemList, parseItemList } from "./items.js";
import { splitAtItemsLabel } from "./labels.js";
import { isSentence, removeBrackets } from "./phrases.js";
import { splitEventList, splitSegments } from "./segments.js";
import { NO_TIMES, findOtherTimes, findTimes } from "./times.js";
import { isEventName } from "./titles.js";

// An activity is the draft fields of one title in a row or a cell, before it has a date.

const RAIN_DATE_WORD = /予備日|順延日|延期日/;
// "遠足中止", "体操教室(お休み)", but not 雨天中止, which is only a condition.
const CANCELLED =
  /(?<![雨荒]天時?)(?:中止|延期)\)?$|(?:教室|クラブ|指導)\(?(?:は?お?休み|なし)\)?$/;
// "短縮日課", "5時間授業", "通常保育": a note, when the day also has an event.
const TIMETABLE =
  /^(?:全校|全学年)?(?:[A-Z月火水木金]曜?|短縮|特別|通常|平常)(?:日課|時程)$|^.時間(?:.業)?$|^[通平]常(?:登[校園]|授業|保育)$/;
// "於公民館", "体育館", "図書室"
const LOCATION =
  /^(?:於|場所|会場)|(?:にて|体育館|校庭|園庭|運動場|ホール|公園|センター|会館|公民館|神社|境内|広場|グラウンド|[小中]学校|[^教]室)$/;
// "雨天決行", "別紙参照", "電話応対時間"
const REMARK = /^[雨荒]天|決行$|参照$|[応対]{2}時間/;
const REMARK_MARK = /[※*]/;
// "役員会:会計報告"
const AGENDA = /^([^:()]+):(?=\D)(.+)/;
const BRACKETED_TEXT = /\(([^()]{2,40})\)/g;
// "懇談会(各教室で担任と話します)"
const TITLE_WITH_LONG_BRACKET = /^(.{2,})\(([^()]{9,})\)$/;
const BRING_SUFFIX = /を?(?:持参|着用|必要)$/;
// "水着不要", "教科書配布"
const NOT_BROUGHT = /なし|不要|配[布付]|回収|持ち帰/;

function getKind(title) {
  if (RAIN_DATE_WORD.test(title)) return "rainDate";
  return DEADLINE_WORD.test(title) ? "deadline" : "event";
}

function isRemark(segment) {
  const text = removeBrackets(segment);
  return isAudienceOnly(text) || isSentence(text) || REMARK.test(text) || LOCATION.test(text);
}

/** Separates the titles in a row from the items and remarks that follow them. */
function classifySegments(segments, isFirstRow) {
  const row = { titles: [], items: [], remarks: [] };
  for (const segment of segments) {
    const followsTitle = !isFirstRow || row.titles.length > 0;
    const isItems = followsTitle && !isEventName(segment) && isItemList(segment);
    if (isRemark(segment)) row.remarks.push(segment);
    else if (isItems) row.items.push(...parseItemList(segment));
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
  return title && isEventName(title) && !isItemList(agenda) ? `${title}※${agenda}` : text;
}

/** Returns the title without a long bracket at its end, and that bracket's text as the `remark`. */
function splitLongBracket(text) {
  const [, title, remark] = text.match(TITLE_WITH_LONG_BRACKET) ?? [];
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
    note: joinNoteParts(remarks)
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
  const activities = titledRows.map((row, index) => {
    const { title, remark } = splitLongBracket(row.title);
    const kind = getKind(row.title);
    const takesSharedTimes = titledRows.length === 1 && !row.times.startTime;
    const { startTime, endTime } = takesSharedTimes ? details : row.times;
    const sharedItems = index === 0 ? details.items : [];
    return {
      title,
      kind,
      startTime,
      endTime,
      audience: findAudience(row.title),
      items: [...row.items, ...findBracketedItems(row.title), ...sharedItems],
      note: joinNoteParts([remark, details.note]),
      // Text after a day's first title is often a remark about it.
      isPossibleRemark: index > 0 && kind === "event" && !isEventName(row.title)
    };
  });
  return { activities, details, isCancelled: titles.some((title) => CANCELLED.test(title)) };
}
