import { getBaseName } from "../japanese/eventNames.js";
import { AMOUNT } from "../japanese/itemLists.js";
import { listSuffixes } from "../japanese/words.js";
import { areOverlapping, isGenericName } from "./proposals/scoreTitles.js";
import { THRESHOLDS } from "./weights.js";

// "毎回", "どの日も"
const EVERY_EVENT =
  /毎回|各回|両日|全日程|全回|(?:いずれ|どちら)(?:の.{1,4})?も|どの.{1,8}も|共通|各日|[日回]とも/;
const DAY_OFF = /休|閉[所園庁館]/;
// Bounds the work for each statement. A month of daily sessions fits.
const MAX_TARGET_COUNT = 31;

const getTitle = (entry) => entry.titles[0].title;
const selectEvents = (entries = []) => entries.filter(({ kind }) => kind === "event");
const haveOneTitle = (entries) =>
  entries.every((entry) => getTitle(entry) === getTitle(entries[0]));

const isRequest = ({ itemProposals }) =>
  itemProposals.some(({ features }) => !features.includes("mentioned"));

const hasOwnItems = ({ items }) =>
  [...items.values()].some(
    ({ name, score }) => score >= THRESHOLDS.item && !name.includes("袋") && !AMOUNT.test(name)
  );

function addToGroup(groups, key, entry) {
  const group = groups.get(key) ?? [];
  if (group.length < MAX_TARGET_COUNT && !group.includes(entry)) groups.set(key, [...group, entry]);
}

/** Indexes entries by their statements and scopes, and events by their names and the ends of those. */
function indexEntries(entries) {
  const index = { byScope: new Map(), byName: new Map(), bySuffix: new Map() };
  for (const entry of entries.filter(({ kind }) => kind !== "rainDate")) {
    for (const { statement } of entry.mentions) {
      const { paragraph, section, page } = statement;
      // An article about something else may mention the event in passing.
      const isInPassing =
        entry.mentions.length > 1 &&
        statement.type === "sentence" &&
        section.topic &&
        !areOverlapping(section.topic, getTitle(entry));
      // A day that is only a list of items takes none from the text around it.
      const scopeCount = isInPassing ? 1 : entry.titles[0].features.includes("itemsLabel") ? 2 : 4;
      for (const scope of [statement, paragraph, section, page].slice(0, scopeCount)) {
        addToGroup(index.byScope, scope, entry);
      }
    }
  }
  for (const entry of selectEvents(entries)) {
    const name = getBaseName(getTitle(entry));
    addToGroup(index.byName, name, entry);
    for (const suffix of listSuffixes(name)) addToGroup(index.bySuffix, suffix, entry);
  }
  return index;
}

/** 遠足 names 親子遠足, and 親子遠足 names 遠足, but 歯科検診 does not name 内科検診. */
function findNamedEvents(text, { byName, bySuffix }) {
  const name = getBaseName(text).replace(/の?(?:当日|の日|持ち物|服装)$/, "");
  if (isGenericName(name)) return undefined;
  const suffixes = listSuffixes(name).filter((suffix) => suffix.length > 1);
  return (
    byName.get(name) ??
    bySuffix.get(name) ??
    suffixes.map((suffix) => byName.get(suffix)).find(Boolean)
  );
}

/** Lists the `{ targets, isWeak }` that a statement without a date may be about, likeliest first. */
function listOptions(statement, index, { lastLink, lastEvents }) {
  const { type, text, label, phrases, itemProposals, paragraph, section, page } = statement;
  const sectionEvents = selectEvents(index.byScope.get(section));
  const pageEvents = selectEvents(index.byScope.get(page));
  if (EVERY_EVENT.test(text)) {
    const sessions = sectionEvents.filter((entry) => !DAY_OFF.test(getTitle(entry)));
    const hasSessions = sessions.length > 1 || sessions[0]?.day.endDate;
    const targets = hasSessions
      ? sessions
      : pageEvents.filter((entry) => !DAY_OFF.test(getTitle(entry)));
    return [{ targets, isShared: true }];
  }
  const isExplicit = label !== null || text.includes("当日");
  const isNewSubject = !isExplicit && paragraph.hasBullet && !section.topic;
  const isAdjacent =
    lastLink !== undefined &&
    lastLink.statement === statement.previous &&
    !paragraph.block.hasGapAbove;
  const namedEvents = (type === "line" ? [{ text }] : phrases)
    .filter((phrase) => !label && itemProposals.every(({ name }) => name !== phrase.text))
    .map((phrase) => findNamedEvents(phrase.text, index));
  const followsField = label && isAdjacent && lastLink.statement.label && !lastLink.isDated;
  const continuesLink =
    (lastLink?.statement.paragraph === paragraph || followsField) && !lastLink.isShared;
  const paragraphEntries = index.byScope.get(paragraph) ?? [];
  const deadlines = paragraphEntries.filter(({ kind }) => kind === "deadline");
  const laterEntries = deadlines.length > 0 && isRequest(statement) ? deadlines : paragraphEntries;
  // Fields between the dates of a section belong to one date each.
  const sharesFields = haveOneTitle(sectionEvents) && !(label && lastEvents?.isFollowedByDate);
  return [
    { targets: namedEvents.find(Boolean) },
    continuesLink ? lastLink : {},
    {
      targets: laterEntries,
      isWeak:
        !haveOneTitle(laterEntries) ||
        (!label && laterEntries[0]?.kind === "deadline" && hasOwnItems(laterEntries[0]))
    },
    { targets: sharesFields ? sectionEvents : [], isWeak: isNewSubject },
    { targets: lastEvents?.entries, isWeak: !isExplicit && (isNewSubject || !isAdjacent) },
    { targets: section.topic ? findNamedEvents(section.topic, index) : [] },
    {
      targets: index.byScope.get(section),
      isWeak: !label && (!section.topic || sectionEvents.length > 0)
    },
    {
      targets: haveOneTitle(pageEvents) ? pageEvents : [],
      isWeak: isNewSubject || (section.topic !== null && !text.includes("当日"))
    }
  ];
}

/** Fields, times and 当日 are about an event. Only a request for items may be about a deadline. */
function chooseOption(options, statement) {
  const { label, text } = statement;
  const isAboutEvent = label !== null || text.includes("当日") || !isRequest(statement);
  const eventOptions = options.map((option) => ({
    ...option,
    targets: selectEvents(option.targets)
  }));
  const strongEventOptions = isAboutEvent ? eventOptions.filter(({ isWeak }) => !isWeak) : [];
  const isOwnField = label?.name === "items" && options[1]?.targets;
  return [...(isOwnField ? [] : strongEventOptions), ...options].find(
    ({ targets }) => targets?.length > 0
  );
}

/**
 * Finds the entries that each statement without a date of its own is about. Returns
 * `{ statement, targets, isWeak }` for each that has any. A weak link rests on nearness alone.
 */
export function linkStatements(entries, statements) {
  const index = indexEntries(entries);
  const links = [];
  let lastLink;
  let lastEvents;
  for (const statement of statements) {
    if (statement.type === "heading" || statement.section.isReplySlip) {
      lastEvents = undefined;
      continue;
    }
    const ownEntries = index.byScope.get(statement);
    // "(以上6/11締切)" is a remark inside a list of items.
    if (ownEntries && statement.label?.name === "items") continue;
    if (ownEntries) {
      const sectionEvents = selectEvents(index.byScope.get(statement.section));
      const events = ownEntries.filter((entry) => sectionEvents.includes(entry));
      const isFollowedByDate =
        events.at(-1) !== sectionEvents.at(-1) ||
        (lastEvents?.isFollowedByDate && !lastLink.isDated);
      if (events.length > 0) lastEvents = { entries: events, isFollowedByDate };
      lastLink = { statement, targets: ownEntries, isDated: true };
      continue;
    }
    const option = chooseOption(listOptions(statement, index, { lastLink, lastEvents }), statement);
    if (!option) continue;
    lastLink = { ...option, statement, isDated: false };
    links.push(lastLink);
  }
  return links;
}
