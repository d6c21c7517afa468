import { hasTopicSuffix } from "../../japanese/headings.js";
import { THRESHOLDS } from "../weights.js";
import { indexEntries } from "./indexEntries.js";

// A link is `{ targets, isWeak }`: the entries that a statement is about. A weak link rests on
// nearness alone, and gives only suggestions.

// "毎回", "どの日も"
const EVERY_EVENT =
  /毎回|各回|両日|全日程|全回|(?:いずれ|どちら)(?:の.{1,4})?も|どの.{1,8}も|共通|各日|(?:すべて|全て)(?:で|の日|の回)|[日回つ]とも/;
const DAY_OFF = /休|閉[所園庁館]/;

const getTitle = (entry) => entry.titles[0].title;
const selectEvents = (entries) => entries.filter(({ kind }) => kind === "event");
const haveOneTitle = (entries) =>
  entries.every((entry) => getTitle(entry) === getTitle(entries[0]));
const isRequest = ({ itemProposals }) =>
  itemProposals.some(({ features }) => !features.includes("mentioned"));
const isExplicit = ({ label, text }) => label !== null || text.includes("当日");
/** A bullet starts a new subject, unless a heading holds the paragraphs together. */
const isNewSubject = (statement) =>
  !isExplicit(statement) && statement.paragraph.hasBullet && !statement.section.topic;

const hasOwnItems = ({ items }) =>
  [...items.values()].some(({ score }) => score >= THRESHOLDS.item);

function linkToEverySession({ section, page }, index) {
  const [inSection, onPage] = [section, page].map((scope) =>
    selectEvents(index.findByScope(scope)).filter((entry) => !DAY_OFF.test(getTitle(entry)))
  );
  return {
    targets: inSection.length > 1 ? inSection : onPage,
    isShared: true
  };
}

function linkByName({ type, text, label, phrases, itemProposals }, index) {
  const names =
    type === "line" ? [text] : [text.split("は、")[0], ...phrases.map((phrase) => phrase.text)];
  const groups = names
    .filter((name) => !label && itemProposals.every((item) => item.name !== name))
    .map(index.findByName);
  return { targets: [...new Set(groups.flat())] };
}

/** A statement stays with the one before it in its paragraph, and a field with the field above. */
function continueLink({ label, paragraph }, _index, { lastLink, isAdjacent }) {
  const followsField = label && isAdjacent && lastLink.statement.label && !lastLink.isDated;
  const continues =
    (lastLink?.statement.paragraph === paragraph || followsField) &&
    (!lastLink.isShared || label !== null);
  return continues ? lastLink : { targets: [] };
}

function linkToLaterDateInParagraph(statement, index) {
  const entries = index.findByScope(statement.paragraph);
  const deadlines = entries.filter(({ kind }) => kind === "deadline");
  if (deadlines.length === 0 || !isRequest(statement))
    return { targets: entries, isWeak: !haveOneTitle(entries) };
  return {
    targets: deadlines,
    isWeak: !haveOneTitle(deadlines) || (!statement.label && hasOwnItems(deadlines[0]))
  };
}

/** Fields between the dates of a section belong to one date each. */
function linkToOnlyEventOfSection(statement, index, { lastEvents }) {
  const events = selectEvents(index.findByScope(statement.section));
  const isShared = haveOneTitle(events) && !(statement.label && lastEvents?.haveOwnFields);
  return { targets: isShared ? events : [], isWeak: isNewSubject(statement) };
}

function linkToLastEvents(statement, _index, { lastEvents, isAdjacent }) {
  const isWeak = !isExplicit(statement) && (isNewSubject(statement) || !isAdjacent);
  return { targets: lastEvents?.entries ?? [], isWeak };
}

const linkByHeading = ({ section }, index) => ({ targets: index.findByName(section.topic ?? "") });

function linkToSection({ label, section }, index) {
  const targets = index.findByScope(section);
  return { targets, isWeak: !label && (!section.topic || selectEvents(targets).length > 0) };
}

function linkToOnlyEventOfPage(statement, index) {
  const events = selectEvents(index.findByScope(statement.page));
  const isOtherArticle =
    statement.section.topic !== null &&
    !statement.text.includes("当日") &&
    (!statement.label || hasTopicSuffix(statement.section.heading.text));
  return {
    targets: haveOneTitle(events) ? events : [],
    isWeak: isNewSubject(statement) || isOtherArticle
  };
}

// From the closest tie to the loosest.
const LINK_RULES = [
  linkByName,
  continueLink,
  linkToLaterDateInParagraph,
  linkToOnlyEventOfSection,
  linkToLastEvents,
  linkByHeading,
  linkToSection,
  linkToOnlyEventOfPage
];

/** Fields, times and 当日 are about an event. Only a request for items may be about a deadline. */
function chooseLink(statement, index, state) {
  if (
    EVERY_EVENT.test(statement.text) ||
    (statement.label && statement.section.heading?.text.includes("共通"))
  )
    return linkToEverySession(statement, index);
  const links = LINK_RULES.map((rule) => rule(statement, index, state));
  const isInDatedRow =
    statement.label?.name === "items" &&
    state.lastLink?.statement.paragraph === statement.paragraph;
  const prefersEvent = !isInDatedRow && (isExplicit(statement) || !isRequest(statement));
  const eventLinks = links
    .filter(({ isWeak }) => prefersEvent && !isWeak)
    .map((link) => ({ targets: selectEvents(link.targets) }));
  return [...eventLinks, ...links].find(({ targets }) => targets.length > 0);
}

/** Returns `{ statement, targets, isWeak }` for the undated statements that are about an entry. */
export function linkStatements(entries, statements) {
  const index = indexEntries(entries);
  const links = [];
  let lastLink;
  let lastEvents;
  for (const statement of statements) {
    const { type, label, paragraph, section, previous } = statement;
    const ownEntries = index.findByScope(statement);
    if (type === "heading" || section.isReplySlip) {
      lastEvents = undefined;
    } else if (ownEntries.length === 0) {
      const isAdjacent =
        lastLink !== undefined && lastLink.statement === previous && !paragraph.block.hasGapAbove;
      const link = chooseLink(statement, index, { lastLink, lastEvents, isAdjacent });
      if (!link?.targets.length) continue;
      lastLink = { ...link, statement, isDated: false };
      links.push(lastLink);
    } else if (label?.name !== "items") {
      // A date in a list of items, as in "(以上6/11締切)", does not interrupt the list.
      const sectionEvents = selectEvents(index.findByScope(section));
      const events = ownEntries.filter((entry) => sectionEvents.includes(entry));
      const haveOwnFields =
        events.at(-1) !== sectionEvents.at(-1) || (lastEvents?.haveOwnFields && !lastLink.isDated);
      if (events.length > 0) lastEvents = { entries: events, haveOwnFields };
      lastLink = { statement, targets: ownEntries, isDated: true };
    }
  }
  return links;
}
