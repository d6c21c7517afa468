import { CERTAIN_CONFIDENCE } from "../../document/document.js";
import { isAudienceOnly } from "../../japanese/audience.js";
import { DEADLINE_WORD, containsEventName, isEventName } from "../../japanese/eventNames.js";
import { isMenuHeading, listsRoutine, parseRow } from "../../japanese/rows.js";
import { removeBrackets, unquote } from "../../japanese/sentences.js";
import {
  containsStartTime,
  findDismissalTime,
  findOtherTimes,
  findTimeSpans,
  findTimes
} from "../../japanese/times.js";
import { EVENT_WORDS } from "../../japanese/words.js";
import { listFeatures } from "../scoring.js";
import { proposeFromContext } from "./proposeFromContext.js";
import { proposeFallbacks, proposeFromNextSentence } from "./proposeFromSentence.js";
import { splitRowClauses } from "./splitRowClauses.js";
import { createGeneratedProposal, createProposal } from "./wording.js";

const BARE_DEADLINE_TITLE = /^(?:申し?込み?|提出|回答)?(?:締め?切り?|〆切|期限)(?:日|厳守)?$/;
// The end of "遠足中止" and "体操教室(お休み)", but not 雨天中止, which is only a condition.
const CANCELLED_SUFFIX =
  /(?<=..)(?<![雨荒]天時?は?\(?)[(はの]?(?:中止|延期)\)?$|(?<=教室|クラブ|指導)\(?(?:は?お?休み|なし)\)?$/;
// "懇談会(各教室で担任と話します)", "遠足(雨天時は館内)"
const LONG_BRACKET = /(?<=..)\(([^()]{11,}|雨天?(?:時|の場合)は?[^()]+)\)$/;

const REPLACED_TITLE = /^ *([^ →]+)→(?=[^ \d]*(?:練習|試合|会|式))/;

const MIN_LIST_LENGTH = 3;
const MIN_VENUE_SHARE = 0.3;

/** Separates the `name` in a printed title from a `remark` in brackets and a cancellation. */
function parseTitle(printedTitle) {
  const [, bracket] = printedTitle.match(LONG_BRACKET) ?? [];
  const remark = bracket && !isAudienceOnly(bracket) && bracket;
  const text = remark ? printedTitle.replace(LONG_BRACKET, "") : printedTitle;
  const name = unquote(text.replace(CANCELLED_SUFFIX, ""));
  return { name, remark, isCancelled: CANCELLED_SUFFIX.test(text) };
}

/** Under 除草作業, "作業日 6/9" and "9時 作業開始" only say what the date or the time is. */
function isDateCaption(name, { section, page }) {
  const [, noun] = name.match(/^([一-龠]{2})(?:日|開始)$/) ?? [];
  const headings = [section.heading, page.title];
  return noun && !EVENT_WORDS.has(name) && headings.some((block) => block?.text.includes(noun));
}

function proposeRowTitle(name, rowFeatures, mention, events) {
  const { statement } = mention;
  const { label, section, paragraph, previous } = statement;
  if (BARE_DEADLINE_TITLE.test(name)) {
    const topics = proposeFromContext(mention, events).map((topic) => ({
      ...topic,
      title: `${topic.name} ${name}`
    }));
    const proposal = createGeneratedProposal(name, statement, ["placeholder"]);
    return { context: "deadline", proposals: [...topics, proposal] };
  }
  // Under 日時, a list of dates may give each its own title.
  const isCaption = isDateCaption(name, statement);
  const isField = (label !== null || isCaption) && paragraph.datedLineCount < MIN_LIST_LENGTH;
  const inTable = paragraph.block.dayLines !== undefined;
  // Where each date has a title above it, the words beside the date are a remark.
  const hasTitleAbove =
    !statement.next?.maskedText.startsWith("§") &&
    previous?.mentions.length === 0 &&
    previous.article === statement.article &&
    previous.names.length > 0;
  // The sessions of one event list only their venues, of which some are unknown or misread.
  const listsVenues = section.venueLineCount > MIN_VENUE_SHARE * section.datedLineCount;
  const isListedVenue = listsVenues && !isEventName(name);
  const inList =
    !isListedVenue &&
    (inTable || (!isField && !hasTitleAbove && section.datedLineCount >= MIN_LIST_LENGTH));
  const features = listFeatures({
    row: true,
    inTable,
    venue: isListedVenue,
    caption: isCaption,
    isolatedRow: !inList && !isEventName(name),
    ...rowFeatures,
    laterInSession: rowFeatures.laterInRow && paragraph.block.isCourseSession,
    namesDeadline: DEADLINE_WORD.test(name)
  });
  const proposal = createProposal(name, statement, features);
  return inList || (!isField && isEventName(name))
    ? { context: "inSchedule", proposals: [proposal] }
    : { context: "inLine", proposals: [proposal, ...proposeFromContext(mention, events)] };
}

/** A table has already removed its dishes and lessons. */
function isRoutineRow(text, { section, page, paragraph }) {
  const isMenu = [section.heading, page.title].some((block) => isMenuHeading(block?.text ?? ""));
  return !paragraph.block.dayLines && (isMenu || listsRoutine(text));
}

/** In "必勝祈願 8:30 神社の鳥居前", the last words follow the row's only time, and name no event. */
function isVenue(title, text) {
  const spans = findTimeSpans(text);
  const followsTime = spans.length === 1 && text.slice(spans[0].end).trim() === title;
  return followsTime && containsStartTime(text) && !containsEventName(title);
}

function parseClause(text, statement, events) {
  const { label, confidences } = statement;
  const titleAbove = removeBrackets(events.at(-1)?.titles[0].title ?? "");
  const isRoutine = isRoutineRow(text, statement);
  // In "練習試合→校内練習", the second title holds.
  const currentText = text.replace(REPLACED_TITLE, (match, name) =>
    isEventName(name) ? "" : match
  );
  const row = parseRow(currentText.replace("〃", titleAbove), {
    followsTitle: label !== null,
    isRoutine,
    isExact: confidences.every((confidence) => confidence >= CERTAIN_CONFIDENCE)
  });
  const venues = row.titles.filter((title, index) => index > 0 && isVenue(title, text));
  return {
    titles: row.titles.filter((title) => !venues.includes(title)),
    remarks: [...row.remarks, ...venues],
    text,
    isRoutine,
    times: findTimes(text)
  };
}

/** Returns a Map from each date of a row that has an event of its own to its parsed clause. */
export function parseClauses(statement, events) {
  return new Map(
    splitRowClauses(statement).map(([mention, text]) => [
      mention,
      parseClause(text, statement, events)
    ])
  );
}

function describeUntitledDate(mention, { text, isRoutine, times }, clauses, events) {
  const { statement } = mention;
  const fallbacks = proposeFallbacks(mention, text);
  if (isRoutine)
    return {
      context: "inLine",
      proposals: fallbacks,
      doubts: listFeatures({ menuDay: fallbacks.length === 0 })
    };
  // In a table, a day with only items or a dismissal time is named after those.
  if (statement.paragraph.block.dayLines && fallbacks.length > 0)
    return { context: "inSchedule", proposals: fallbacks };
  const [name] =
    (!statement.label && clauses.find(({ titles }) => titles.length > 0)?.titles) || [];
  const proposals = [
    ...(name ? [createProposal(name, statement, ["otherDateInRow"])] : []),
    ...fallbacks,
    ...proposeFromNextSentence(mention),
    ...proposeFromContext(mention, events)
  ];
  // A time printed once after several sessions applies to them all.
  const sessionTimes = times.startTime ? times : clauses.at(-1).times;
  return { context: "inLine", proposals, ...sessionTimes, audienceText: text };
}

/** Each title of a row has the time after it, or before it when the row starts with a time. */
function findTitleTimes(text, titles, index) {
  const starts = titles.map((title) => Math.max(0, text.indexOf(title)));
  const isTimeFirst = containsStartTime(text.slice(0, starts[0]));
  return findTimes(
    isTimeFirst
      ? text.slice(starts[index - 1] ?? 0, starts[index])
      : text.slice(starts[index], starts[index + 1])
  );
}

/** Describes each event that a row or a field prints for one of its dates. */
export function describeRow(mention, clauses, events) {
  const { statement } = mention;
  const row = clauses.get(mention);
  const { text } = row;
  const remarks = [...findOtherTimes(text), ...row.remarks];
  const details = { dismissalTime: findDismissalTime(text), remarks };
  if (row.titles.length === 0) {
    return [{ ...details, ...describeUntitledDate(mention, row, [...clauses.values()], events) }];
  }
  const isFirstRow = statement.label !== null || statement === statement.paragraph.statements[0];
  // A field has one event; its other words are remarks.
  return row.titles.slice(0, statement.label ? 1 : undefined).map((printedTitle, index) => {
    const { name, remark, isCancelled } = parseTitle(printedTitle);
    return {
      ...details,
      ...findTitleTimes(text, row.titles, index),
      ...proposeRowTitle(
        name,
        { laterInRow: !isFirstRow || index > 0, oneOfSeveral: row.titles.length > 1 },
        mention,
        events
      ),
      remarks: remark ? [...remarks, remark] : remarks,
      isCancelled
    };
  });
}
