import { endsLikeEvent } from "../vocabulary/words.js";
import { findAudience, isAudienceOnly, removeAudience } from "./audience.js";
import { DEADLINE_WORD } from "./deadlines.js";
import { findRequestedItems, isItemList, parseItemList } from "./items.js";
import { splitAtItemsLabel } from "./labels.js";
import { hasOpenBracket, isSentence, removeBrackets, trimSymbols } from "./phrases.js";
import { findOtherTimes, findTimes, removeTimes } from "./times.js";

const RAIN_DATE_WORD = /予備日|順延日|延期日/;
const CANCELLED =
  /(?<!雨天|雨天時|荒天|荒天時)(?:中止|延期)\)?$|(?:教室|クラブ|指導)\(?(?:は?お?休み|なし)\)?$/;
// The shape of the school day: a note when the day also has an event.
const TIMETABLE =
  /^(?:全校|全学年)?(?:[A-Z月火水木金]曜?|短縮|特別|通常|平常)(?:日課|時程)$|^.時間(?:.業)?$/;
const TITLE_PREFIX = /^(?:令和\d{1,2}年度|第\d{1,3}回|\d学期|[前後]期|PTA|.)$/;
const TITLE_SUFFIX =
  /^(?:\(|(?:締め?切り?|〆切|申し?込み?|予備日|開始|終了|最終日|配[布付]|提出|週間|まで|.)$)/;
const FILLER =
  /^(?:午[前後]中?|[AP]M|終日|[明本翌当]日|毎[朝日]|両日|全日程|予定|より|から|まで|頃|(?:児童の?|通常)?(?:下校|降園)(?:時[間刻])?|\d.{0,4}目)$|^[^\p{L}]*$/u;
const REMARK_WORD =
  /^[雨荒]天|^於|にて$|^(?:場所|会場)|(?:体育館|校庭|園庭|運動場|ホール|公園|センター|会館|公民館|[^教]室)$|参照$/;
const BRACKETED_TEXT = /\(([^()]{2,40})\)/g;
const BRING_SUFFIX = /を?(?:持参|着用|必要)$/;
const GLUED_TIMETABLE = /(?<=[式会定診査練])(?=\d時間)/;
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
  const isEvent = (part) => endsLikeEvent(removeBrackets(part));
  const isPhrase = (part) => part.length > 2 && !isAudienceOnly(part) && !/\d$/.test(part);
  const commaParts = splitOutsideBrackets(text, "、");
  if (commaParts.length > 1 && commaParts.every((part) => isPhrase(part) || isEvent(part)))
    return commaParts;
  const lists = ["・", "/"].map((separator) => splitOutsideBrackets(text, separator));
  return (
    lists.find(
      (parts) => parts.length > 1 && parts.every((part) => isPhrase(part) && isEvent(part))
    ) ?? [text]
  );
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
    if (isSentence(removeBrackets(segment))) {
      result.remarks.push(segment);
    } else if (hasTitle && !endsLikeEvent(segment) && isItemList(segment)) {
      result.items.push(...parseItemList(segment));
    } else if (
      isAudienceOnly(segment) ||
      removeBrackets(segment) === "" ||
      REMARK_WORD.test(segment)
    ) {
      result.remarks.push(segment);
    } else {
      result.titles.push(...splitEventList(segment));
    }
  }
  return result;
}

/** A title can carry its own items: 体操教室(体操服持参), 図工(空き箱・のり). */
function findBracketedItems(text) {
  return [...text.matchAll(BRACKETED_TEXT)]
    .map(([, contents]) => removeAudience(contents).replace(BRING_SUFFIX, ""))
    .filter((contents) => isItemList(contents) && !/なし|不要|配[布付]|回収/.test(contents))
    .flatMap(parseItemList);
}

function parseRow(text) {
  const { leadingText, itemText } = splitAtItemsLabel(text);
  const [mainText, ...remarks] = leadingText.split(REMARK_MARK);
  const titleText = removeTimes(mainText)
    .replace(GLUED_TIMETABLE, " ")
    .replace(/\([ 、・〜]*\)/g, " ")
    .replace(/[…:]|・{2,}/g, " ");
  const row = classifySegments(splitSegments(titleText));
  return {
    titles: row.titles,
    items: [
      ...row.items,
      ...findBracketedItems(mainText),
      ...findRequestedItems(leadingText),
      ...parseItemList(itemText ?? "")
    ],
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
      // Text after a day's first title is often a remark about it.
      isSecondary: index > 0 && !endsLikeEvent(removeAudience(removeBrackets(title))),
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
