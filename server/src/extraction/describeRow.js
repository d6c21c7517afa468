import { CERTAIN_CONFIDENCE } from "../document/document.js";
import { isAudienceOnly } from "../japanese/audience.js";
import { isDateOnly } from "../japanese/dates.js";
import { DEADLINE_WORD, RAIN_DATE_WORD, isEventName } from "../japanese/eventNames.js";
import { hasTopicSuffix, removeTopicSuffix } from "../japanese/headings.js";
import { removeBrackets, unquote } from "../japanese/sentences.js";
import {
  containsStartTime,
  findDismissalTime,
  findOtherTimes,
  findTimes
} from "../japanese/times.js";
import { MENU_HEADING, listsRoutine, parseRow } from "./parseRow.js";
import { proposeFallbacks, proposeFromNextSentences } from "./proposals/proposeFromSentence.js";
import { listFeatures } from "./weights.js";

const BARE_DEADLINE_TITLE = /^(?:申し?込み?|提出|回答)?(?:締め?切り?|〆切|期限)(?:日|厳守)?$/;
// The end of "遠足中止" and "体操教室(お休み)", but not 雨天中止, which is only a condition.
const CANCELLED_SUFFIX =
  /(?<=..)(?<![雨荒]天時?は?\(?)[(はの]?(?:中止|延期)\)?$|(?<=教室|クラブ|指導)\(?(?:は?お?休み|なし)\)?$/;
// "懇談会(各教室で担任と話します)"
const LONG_BRACKET = /(?<=..)\(([^()]{11,})\)$/;

/** Separates the `name` in a printed title from a `remark` in brackets and a cancellation. */
function parseTitle(printedTitle) {
  const [, bracket] = printedTitle.match(LONG_BRACKET) ?? [];
  const remark = bracket && !isAudienceOnly(bracket) && !RAIN_DATE_WORD.test(bracket) && bracket;
  const text = remark ? printedTitle.replace(LONG_BRACKET, "") : printedTitle;
  const name = unquote(text.replace(CANCELLED_SUFFIX, ""));
  return {
    name: hasTopicSuffix(name) ? removeTopicSuffix(name) : name,
    remark,
    isCancelled: CANCELLED_SUFFIX.test(text)
  };
}

function proposeRowTitle(name, isFirstOfDay, mention, context) {
  const { statement } = mention;
  const { label, page, paragraph } = statement;
  if (BARE_DEADLINE_TITLE.test(name)) {
    const topics = context.propose(mention, { isUntitled: true });
    const proposals = topics.map((topic) => ({ ...topic, title: `${topic.name} ${name}` }));
    return [...proposals, { name, features: ["dateField"], passage: statement }];
  }
  const namesNoEvent = !isEventName(name) && !DEADLINE_WORD.test(name);
  const isolatedRow = namesNoEvent && !paragraph.block.dayLines && page.datedRowCount < 2;
  const features = listFeatures({
    [label ? "dateField" : "row"]: true,
    laterInRow: namesNoEvent && !isFirstOfDay,
    isolatedRow
  });
  const otherProposals =
    label || isolatedRow ? context.propose(mention, { isUntitled: Boolean(label) }) : [];
  return [{ name, features, passage: statement }, ...otherProposals];
}

/** A table has already removed its dishes and lessons. */
function isRoutineRow(text, { section, page, paragraph }) {
  const isMenu = [section.heading, page.title].some((block) =>
    MENU_HEADING.test(block?.text ?? "")
  );
  return !paragraph.block.dayLines && (isMenu || listsRoutine(text));
}

function parseClause(text, statement, context) {
  const titleAbove = removeBrackets(context.getLastEvent(statement.section)?.titles[0].title ?? "");
  return parseRow(text.replace("〃", titleAbove), {
    followsTitle: statement.label !== null,
    isRoutine: isRoutineRow(text, statement),
    isExact: statement.confidences.every((confidence) => confidence >= CERTAIN_CONFIDENCE)
  });
}

function describeUntitledDate(mention, clauses, context) {
  const { statement } = mention;
  const text = clauses.get(mention);
  const fallbacks = proposeFallbacks(mention, text);
  if (isRoutineRow(text, statement)) {
    return { proposals: fallbacks, doubts: listFeatures({ menuDay: fallbacks.length === 0 }) };
  }
  const otherTitles = statement.label
    ? []
    : [...clauses.values()].flatMap((clause) => parseClause(clause, statement, context).titles);
  const proposals = [
    ...otherTitles
      .slice(0, 1)
      .map((name) => ({ name, features: ["otherDateInRow"], passage: statement })),
    ...fallbacks,
    ...proposeFromNextSentences(statement),
    ...context.propose(mention, { isUntitled: true })
  ];
  // A time printed once after several sessions applies to them all.
  const times = [text, [...clauses.values()].at(-1)]
    .map(findTimes)
    .find(({ startTime }) => startTime);
  return { ...times, proposals, audienceText: text };
}

/** Each title of a row has the time after it, or before it when the row starts with a time. */
function findTitleTimes(text, titles, index) {
  if (titles.length === 1) return findTimes(text);
  const starts = titles.map((title) => Math.max(0, text.indexOf(title)));
  const isTimeFirst = containsStartTime(text.slice(0, starts[0]));
  return findTimes(
    isTimeFirst
      ? text.slice(starts[index - 1] ?? 0, starts[index])
      : text.slice(starts[index], starts[index + 1])
  );
}

/** Describes each event that a row or a field prints for one of its dates. */
export function describeRow(mention, clauses, context) {
  const { statement } = mention;
  const text = clauses.get(mention);
  const row = parseClause(text, statement, context);
  const remarks = [...findOtherTimes(text), ...row.remarks];
  const details = { ...findTimes(text), dismissalTime: findDismissalTime(text), remarks };
  if (row.titles.length === 0)
    return [{ ...details, ...describeUntitledDate(mention, clauses, context) }];

  const isFirstRow =
    statement.paragraph.statements.find((other) => !isDateOnly(other.text)) === statement;
  // A field has one event; its other words are remarks.
  return row.titles.slice(0, statement.label ? 1 : undefined).map((printedTitle, index) => {
    const { name, remark, isCancelled } = parseTitle(printedTitle);
    return {
      ...details,
      ...findTitleTimes(text, row.titles, index),
      proposals: proposeRowTitle(name, isFirstRow && index === 0, mention, context),
      remarks: remark ? [...remarks, remark] : remarks,
      isCancelled
    };
  });
}
