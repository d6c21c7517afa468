import { findMaximum } from "../../collections.js";
import { POSTER_TEXT_SIZE } from "../../document/structure/headings.js";
import { areOverlapping, containsEventName } from "../../japanese/eventNames.js";
import { canBeHeading, getHeadingTopic, hasTopicSuffix } from "../../japanese/headings.js";
import { combinePatterns } from "../../japanese/patterns.js";
import { SUBJECT } from "../../japanese/rows.js";
import { BRING_REQUEST, SUBMIT_REQUEST } from "../details/describeRequest.js";
import { hasFeature, listFeatures, matchFeatures } from "../scoring.js";
import { PHRASE_ROLES, getPhraseName } from "./proposeFromSentence.js";
import { addFeatures, createGeneratedProposal, createProposal, isGenericName } from "./wording.js";

// These bound the work for each date.
const MAX_STATEMENT_COUNT_ABOVE = 6;
const MAX_STATEMENT_COUNT_BELOW = 2;
const MAX_PHRASE_COUNT = 8;
const MAX_EVENT_COUNT = 60;
const MAX_USED_NAME_COUNT = 12;
const SMALL_TYPE_RATIO = 0.7;
// Each pattern matches the masked text after a phrase.
const CONTEXT_ROLES = {
  announced: combinePatterns([PHRASE_ROLES.held, PHRASE_ROLES.exists, PHRASE_ROLES.predicate]),
  introduced: PHRASE_ROLES.topic,
  // "作品展に出品", "申込書を配布"
  offered: /^(?:[にへ](?:出品|応募|参加)|を(?:配[布付]|お?配り|お渡し|購入|注文|販売|募集|集め))/
};
// "部活動も行いません"
const NOT_HELD = /^[はも](?:行い|実施し)ません/;
// The text before the event that a notice of a change is about
const PLANNED = /(?:予定|計画|お知らせ)(?:して(?:い|おりまし)|だっ)た$|予定の$/;
// "おやじの会の山田です"
const SELF_INTRODUCTION = /^[^、はを]{2,12}の[一-龠]{1,3}です.?$/;
// Splits "親子講座「ヨガ」" and "延期とお詫び", and keeps a quotation.
const PART_BOUNDARY = /[「『]([^「」『』]{2,})[」』]| |と(?=お詫|お礼)|(?<=お礼)と/;
// The first name with each of these features may be that of any event on the page.
const MAIN_FEATURES = ["sheetTitle", "topicSuffix", "announced", "quotation", "eventName"];

function proposeFromPhrases(statement) {
  if (statement.index < 2 && SELF_INTRODUCTION.test(statement.text)) return [];
  return statement.phrases.slice(-MAX_PHRASE_COUNT).flatMap((phrase) => {
    const name = getPhraseName(phrase);
    if (isGenericName(name)) return [];
    const tail = statement.maskedText.slice(phrase.end);
    const roles = NOT_HELD.test(tail) ? [] : matchFeatures(CONTEXT_ROLES, tail);
    const features = listFeatures({
      otherSentence: true,
      planned: PLANNED.test(statement.text.slice(0, phrase.start)),
      hasAspect: name !== phrase.text
    });
    return createProposal(name, statement, [...features, ...roles]);
  });
}

/** A plain heading directly under an event's fields is as often a remark as a title. */
const isInsideArticle = ({ text, paragraph, previous }) =>
  Boolean(previous?.label) && !paragraph.block.hasGapAbove && /^\p{L}/u.test(text);

function proposeFromLine(statement) {
  const { type, label, text, paragraph, page, box } = statement;
  const isName = type === "heading" || (canBeHeading(text) && (!label || label.word === "内容"));
  const topic = isName && getHeadingTopic(text);
  // The subjects of a learning plan head nothing.
  if (!topic || (type === "line" && SUBJECT.test(topic))) return [];
  const features = listFeatures({
    [type]: true,
    sheetTitle: box === page.title?.box,
    posterType: paragraph.block.textSize >= POSTER_TEXT_SIZE,
    topicSuffix: hasTopicSuffix(text),
    insideArticle: isInsideArticle(statement),
    exclamation: /[!?♪]/.test(text.replace(/.「.*」/, "")),
    gapAbove: paragraph.block.hasGapAbove
  });
  const parts = topic
    .split(PART_BOUNDARY)
    .filter(
      (part) => part && part !== topic && (containsEventName(part) || text.includes(`${part}」`))
    );
  return [
    createProposal(topic, statement, features),
    ...parts.map((part) => {
      const leadingPart = topic.startsWith(`${part} `);
      return createProposal(part, statement, [
        ...features,
        "partOfLine",
        ...listFeatures({ leadingPart })
      ]);
    })
  ];
}

/** Proposes what a statement names, with the features that hold for any date near it. */
export const listNames = (statement) =>
  statement.type === "sentence" ? proposeFromPhrases(statement) : proposeFromLine(statement);

/** Lists the statements that may name the event of any date on their page. */
export function listMainStatements(statements) {
  const hasName = (feature) => (statement) =>
    statement.names.some((name) => hasFeature(name, feature));
  const posterLines = statements.filter(hasName("posterType"));
  return [
    ...MAIN_FEATURES.map((feature) => statements.find(hasName(feature))),
    posterLines.length > 0 && findMaximum(posterLines, ({ paragraph }) => paragraph.block.textSize)
  ].filter(Boolean);
}

function listNeighbors(statement, direction, count) {
  const neighbor = statement[direction];
  return neighbor && count > 0 ? [neighbor, ...listNeighbors(neighbor, direction, count - 1)] : [];
}

function listSources(statement) {
  const { section, page } = statement;
  const sources = new Set([
    ...listNeighbors(statement, "previous", MAX_STATEMENT_COUNT_ABOVE),
    ...listNeighbors(statement, "next", MAX_STATEMENT_COUNT_BELOW).filter(
      (other) =>
        other.type !== "sentence" &&
        (other.section === section || other.paragraph.block.textSize >= POSTER_TEXT_SIZE)
    ),
    section.firstStatement,
    ...page.mainStatements
  ]);
  return [...sources].filter((source) => source !== statement);
}

/** Lists how the statement `source` lies in relation to the `statement` of a date. */
function listPositionFeatures(source, statement) {
  const { article, section, page } = statement;
  return listFeatures({
    below: source.index > statement.index,
    directlyBelow: source === statement.next && source.type !== "sentence",
    directlyAbove: source === statement.previous,
    sameArticle: source.article === article,
    opensArticle: source === article,
    ownHeading: source.section === section && source.type === "heading",
    sharedHeading:
      source.section === section && source.type === "heading" && section.eventDateCount > 1,
    beyondDate: statement.dateCountAbove > source.dateCountAbove + source.mentions.length,
    smallerThanPosterTitle:
      source.type !== "sentence" &&
      !hasTopicSuffix(source.text) &&
      source.paragraph.block.textSize < SMALL_TYPE_RATIO * page.posterTextSize,
    ofOtherDate: source.mentions.length > 0
  });
}

/** A line with only a time does not separate two sessions. */
const findPreviousParagraph = ({ previous }) =>
  (/^¤+$/.test(previous?.maskedText) ? previous.previous : previous)?.paragraph;

/** Proposes the title of an earlier `entry`, for its later sessions, rain date and deadlines. */
function proposeEvent(entry, statement, feature) {
  const [bestTitle] = entry.titles;
  const source = entry.mentions[0].statement;
  const otherSession =
    source.type === "line" &&
    statement.type === "line" &&
    source.section === statement.section &&
    !hasFeature(bestTitle, "row");
  const isReplaced = hasFeature(bestTitle, "mayBeReplaced", "formerPlan");
  const features = listFeatures({
    [feature]: true,
    eventInParagraph: source.paragraph === statement.paragraph,
    adjacentSession: otherSession && source.paragraph === findPreviousParagraph(statement),
    replacedEvent: entry.isCancelled || isReplaced,
    doubtfulEvent: entry.isDoubtful && !isReplaced
  });
  // "体操服を持ち帰ります。14日に持たせてください" does not repeat the action.
  const isRequest = [BRING_REQUEST, SUBMIT_REQUEST].some((verb) => verb.test(statement.text));
  const title = isRequest ? bestTitle.name : bestTitle.title;
  const proposal = createGeneratedProposal(title, bestTitle.passage, features);
  // Repeating a title for each session of a series adds no evidence for it.
  return otherSession ? { ...proposal, maxConfidence: entry.confidence } : proposal;
}

function findSameDayEvent({ days: [{ firstDay, lastDay }] }, events) {
  const isSameDay = ({ day }) =>
    day.firstDay?.getTime() === firstDay?.getTime() &&
    day.lastDay?.getTime() === lastDay?.getTime();
  return events.slice(-MAX_EVENT_COUNT).find(isSameDay);
}

/** Proposes the names in the statements around a date, and those of the `events` before it. */
export function proposeFromContext(mention, events) {
  const { statement, role } = mention;
  const isQualifier = role === "rainDate" || role === "exception";
  // In a schedule, a day without a title is empty, and does not repeat the row above it.
  const isNextRow =
    role === "event" &&
    statement.type === "line" &&
    (statement.label?.name === "items" ||
      (!statement.label && events.length > 0 && hasFeature(events.at(-1).titles[0], "row")));
  const earlierEvents = {
    sameDayEvent:
      role === "event" && statement.type === "line" && findSameDayEvent(mention, events),
    [isQualifier ? "qualifiedEvent" : "lastEvent"]: !isNextRow && events.at(-1),
    firstEvent: !isNextRow && events.length > 1 && events[0]
  };
  const eventProposals = listFeatures(earlierEvents).map((feature) =>
    proposeEvent(earlierEvents[feature], statement, feature)
  );
  const usedNames = [
    ...new Set(
      [events[0], ...events.slice(-MAX_USED_NAME_COUNT)].map((event) => event?.titles[0].name ?? "")
    )
  ];
  const names = listSources(statement).flatMap((source) => {
    const features = listPositionFeatures(source, statement);
    return source.names.map((proposal) => {
      const alreadyUsed = usedNames.some((name) => areOverlapping(name, proposal.name));
      return addFeatures(proposal, [...features, ...listFeatures({ alreadyUsed })]);
    });
  });
  return [...names, ...eventProposals];
}
