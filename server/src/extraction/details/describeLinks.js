import { containsEventName } from "../../japanese/eventNames.js";
import { hasTopicSuffix } from "../../japanese/headings.js";
import { getTitle } from "../createEntries.js";
import { getProbability, hasFeature, listFeatures } from "../scoring.js";
import { THRESHOLDS } from "../thresholds.js";
import { LINK_WEIGHTS } from "../weights.js";

// "毎回", "どの日も"
const EVERY_EVENT =
  /毎回|各回|全日程|全回|いずれ(?:の.{1,4})?も|どの.{1,8}も|共通|各日|(?:すべて|全て)(?:で|の.{1,3}[でに、])|日は、?(?:すべて|全て)|(?<!両)[日回つ間]とも|いつも(?!.{0,3}[よのどと使])/;
// These mean the last two days, and not a whole schedule.
const BOTH_EVENTS = /両日|どちら(?:の.{1,4})?も/;
// "【雨天中止の場合】"
const CONDITION_HEADING = /(?:場合|の際|[のた]とき)は?\P{L}*$/u;
const DAY_OFF = /休|閉[所園庁館]/;

export const isLinked = (features) => getProbability(features, LINK_WEIGHTS) >= THRESHOLDS.link;

export const selectEvents = (entries) => entries.filter(({ kind }) => kind === "event");
const haveOneTitle = (entries) => new Set(selectEvents(entries).map(getTitle)).size === 1;
export const sharesScope = (entry, statement, scope) =>
  entry.mentions.some((mention) => mention.statement[scope] === statement[scope]);

/** Returns the two events that 両日 refers to. */
function listEventPair(entries, { namedInHeading, nextEntry }) {
  if (namedInHeading.length > 1) return namedInHeading;
  const end = entries.includes(nextEntry) ? entries.indexOf(nextEntry) : entries.length;
  return selectEvents(entries.slice(0, end)).slice(-2);
}

/**
 * Returns `{ entry, features }` for each of the `entries` around a statement. See linkStatements for
 * the `linkContext`.
 */
export function describeLinks(statement, entries, linkContext) {
  const { label, sourceText, article, section, previous } = statement;
  const { last, lastEvents, nextEntry, named, namedAbove, namedInHeading } = linkContext;
  const inSection = entries.filter((entry) => sharesScope(entry, statement, "section"));
  const inArticle = inSection.filter((entry) => sharesScope(entry, statement, "article"));
  const isUnderEventHeading =
    section.topic && hasTopicSuffix(section.heading.text) && containsEventName(section.topic);
  const followsEvent = lastEvents.some((event) => inArticle.includes(event));
  // "6/9 持ち物:水着" is not for the other rows, although they have the same title.
  const isInOwnRow =
    previous?.paragraph === statement.paragraph && previous.mentions.length > 0 && label;
  const hasOneEvent = !isInOwnRow && haveOneTitle(entries);
  const matchesContext = (pattern) =>
    named.length === 0 &&
    [sourceText, article.text, section.heading?.text ?? ""].some((text) => pattern.test(text));
  const isForEveryEvent = matchesContext(EVERY_EVENT);
  const pair = matchesContext(BOTH_EVENTS) ? listEventPair(entries, linkContext) : [];
  return entries.map((entry) => {
    const isEvent = entry.kind === "event";
    const [sameSection, sameArticle] = [inSection.includes(entry), inArticle.includes(entry)];
    const sameParagraph = sharesScope(entry, statement, "paragraph");
    const dayOff = DAY_OFF.test(getTitle(entry));
    const isNext = entry.mentions[0] === nextEntry?.mentions[0];
    const isLastEvent = lastEvents.includes(entry);
    const isNamed = [named, namedAbove, namedInHeading].some((list) => list.includes(entry));
    const isOtherSession =
      !isLastEvent &&
      !isInOwnRow &&
      lastEvents.some((event) => getTitle(event) === getTitle(entry));
    const features = listFeatures({
      anyLink: true,
      hasOwnDate: linkContext.hasOwnDate,
      lastEvent: isLastEvent,
      next: isNext,
      directlyAbove:
        sameArticle && entry.mentions.some((mention) => mention.statement === previous),
      sameParagraph,
      sameRow: sameParagraph && isEvent && statement.paragraph.block.dayLines,
      lastInArticle: sameArticle && last.includes(entry),
      nextInArticle: sameArticle && isNext && !(isEvent && followsEvent),
      onlyEventOfPage: isEvent && hasOneEvent,
      fieldOfOnlyEvent: label && isEvent && hasOneEvent,
      sheetEvent: isEvent && hasFeature(entry.titles[0], "sheetTitle") && inArticle.length === 0,
      underCondition: !sameSection && CONDITION_HEADING.test(section.heading?.text ?? ""),
      otherSession: isOtherSession,
      sharedField: isOtherSession && label,
      fieldUnderName: label && namedInHeading.includes(entry),
      named: named.includes(entry),
      namedAbove: namedAbove.includes(entry),
      namedInHeading: namedInHeading.includes(entry),
      namesOther: !named.includes(entry) && named.length > 0,
      namesOtherAbove: !isNamed && namedAbove.length + namedInHeading.length > 0,
      everyEvent: isEvent && (isForEveryEvent || pair.includes(entry)) && !dayOff,
      fieldOfLastEvent: label && isLastEvent,
      fieldOfEvent: label && isEvent && sameSection,
      deadline: !isEvent,
      underOtherHeading: !sameSection && isUnderEventHeading && !isNamed,
      startsArticle: article === statement,
      dayOff
    });
    return { entry, features };
  });
}
