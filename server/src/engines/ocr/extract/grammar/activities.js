import { endsLikeEvent } from "../vocabulary/words.js";
import { findAudience, isAudienceOnly } from "./audience.js";
import { isItemList, parseItemList } from "./items.js";
import { splitAtItemsLabel } from "./labels.js";
import { hasOpenBracket, isSentence, removeBrackets, trimSymbols } from "./phrases.js";
import { findOtherTimes, findTimes, removeTimes } from "./times.js";

export const DEADLINE_WORD = /締め?切|〆切|しめ[切き]|期限/;
export const RAIN_DATE_WORD = /予備日|順延日|延期日/;
const CANCELLED =
  /(?<!雨天|雨天時|荒天|荒天時)(?:中止|延期)\)?$|(?:教室|クラブ|指導)\(?(?:は?お?休み|なし)\)?$/;
// The shape of the school day: a note when the day also has an event.
const TIMETABLE =
  /^(?:全校|全学年)?(?:[A-Z月火水木金]曜?|短縮|特別|通常|平常)(?:日課|時程)$|^\d時間(?:授業)?$/;
const TITLE_PREFIX = /^(?:令和\d{1,2}年度|第\d{1,3}回|\d学期|[前後]期|PTA|.)$/;
const TITLE_SUFFIX =
  /^(?:\(|(?:締め?切り?|〆切|申し?込み?|予備日|開始|終了|最終日|配[布付]|提出|週間|まで|.)$)/;
const FILLER =
  /^(?:午[前後]中?|[AP]M|終日|毎[朝日]|両日|全日程|予定|より|から|まで|頃|下校|降園|\d.{0,4}目)$|^[^\p{L}]*$/u;
const REMARK_MARK = /[※*]/;

function splitOutsideBrackets(text, separator) {
  const parts = [];
  for (const part of text.split(separator)) {
    if (hasOpenBracket(parts.at(-1) ?? "")) parts[parts.length - 1] += separator + part;
    else parts.push(part);
  }
  return parts;
}

/** ・ and 、 also join the parts of one title, so they split only between complete events. */
function splitEventList(text) {
  const isEvent = (part) => part.length > 2 && endsLikeEvent(removeBrackets(part));
  const lists = ["、", "・", "/"].map((separator) => splitOutsideBrackets(text, separator));
  return lists.find((parts) => parts.length > 1 && parts.every(isEvent)) ?? [text];
}

/** Splits at spaces, keeping a grade, a prefix or a suffix with the title that it qualifies. */
function splitSegments(text) {
  const segments = [];
  for (const word of splitOutsideBrackets(text, " ")) {
    const previous = segments.at(-1);
    if (FILLER.test(word) && !/^[1-6]+$/.test(word)) continue;
    const isPreviousPartial = previous && (TITLE_PREFIX.test(previous) || isAudienceOnly(previous));
    const isQualifier = previous && (TITLE_SUFFIX.test(word) || isAudienceOnly(word));
    if (isPreviousPartial || isQualifier) segments[segments.length - 1] += word;
    else segments.push(word);
  }
  return segments.map(trimSymbols).filter((segment) => !FILLER.test(segment));
}

function getKind(title) {
  if (RAIN_DATE_WORD.test(title)) return "rainDate";
  return DEADLINE_WORD.test(title) ? "deadline" : "event";
}

/** Separates the titles in a row from the items and remarks that follow them. */
function classifySegments(segments) {
  const result = { titles: [], items: [], remarks: [] };
  for (const segment of segments) {
    const hasTitle = result.titles.length > 0;
    if (hasTitle && !endsLikeEvent(segment) && isItemList(segment)) {
      result.items.push(...parseItemList(segment));
    } else if (isSentence(segment) || isAudienceOnly(segment) || removeBrackets(segment) === "") {
      result.remarks.push(segment);
    } else {
      result.titles.push(...splitEventList(segment));
    }
  }
  return result;
}

function parseRow(text) {
  const { leadingText, itemText } = splitAtItemsLabel(text);
  const [mainText, ...remarks] = leadingText.split(REMARK_MARK);
  const titleText = removeTimes(mainText)
    .replace(/\([ 、・〜]*\)/g, " ")
    .replace(/[…:]|・{2,}/g, " ");
  const row = classifySegments(splitSegments(titleText));
  return {
    titles: row.titles,
    items: [...row.items, ...parseItemList(itemText ?? "")],
    remarks: [...findOtherTimes(mainText), ...row.remarks, ...remarks],
    times: findTimes(leadingText)
  };
}

/**
 * Parses what is printed for one date, given as one text for each row, into activities.
 * `details` holds the time, items and note of the whole text, for a date that has no title.
 */
export function parseActivities(rowTexts) {
  const rows = rowTexts.map(parseRow);
  const allTitles = rows.flatMap((row) => row.titles);
  const hasEvent = allTitles.some((title) => !TIMETABLE.test(title));
  const noteTitles = allTitles.filter((title) => hasEvent && TIMETABLE.test(title));
  const remarks = [...noteTitles, ...rows.flatMap((row) => row.remarks)].filter(Boolean);
  const looseRows = rows.filter((row) => row.titles.length === 0);
  const details = {
    ...(looseRows.find((row) => row.times.startTime)?.times ?? findTimes("")),
    items: looseRows.flatMap((row) => row.items),
    note: remarks.join(" ") || null
  };
  const activities = rows
    .flatMap((row) => row.titles.map((title) => ({ title, row })))
    .filter(({ title }) => !noteTitles.includes(title) && !CANCELLED.test(title))
    .map(({ title, row }, index, all) => ({
      title,
      kind: getKind(title),
      audience: findAudience(title),
      note: details.note,
      items: [...row.items, ...(index === 0 ? details.items : [])],
      ...(row.times.startTime || all.length > 1
        ? row.times
        : { startTime: details.startTime, endTime: details.endTime })
    }));
  return { activities, details, isCancelled: allTitles.some((title) => CANCELLED.test(title)) };
}

export const isTitleSuffix = (text) => TITLE_SUFFIX.test(text);
