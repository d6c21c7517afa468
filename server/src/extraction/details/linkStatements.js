import { describeLinks, selectEvents, sharesScope } from "./describeLinks.js";
import { createReferenceFinder } from "./findReferences.js";

// Bounds the work for each statement. A month of sessions fits.
const MAX_ENTRY_COUNT_ABOVE = 24;
const MAX_ENTRY_COUNT_BELOW = 6;

/**
 * @typedef {object} Surroundings The entries that the text up to a statement has dated or named.
 * @property {object[]} last Those of the last dated statement.
 * @property {object[]} lastEvents Those of the last statement that dates an event.
 * @property {object[]} named By the statement itself.
 * @property {object[]} namedAbove Earlier in its article.
 * @property {object[]} namedInHeading
 * @property {object | undefined} nextEntry
 * @property {boolean} hasOwnDate
 * @property {boolean} hasOwnFields True when the section has fields between its dates.
 */

const isDatedRow = ({ type, label }, own) =>
  type === "line" && own.length > 0 && label?.name !== "items";

/** Maps each statement, in reading order, to the entries that it dates. */
function groupByStatement(entries, statements) {
  const byStatement = new Map(statements.map((statement) => [statement, []]));
  for (const entry of entries) {
    for (const { statement } of entry.mentions) byStatement.get(statement).push(entry);
  }
  return byStatement;
}

const hasDetails = ({ label, maskedText, itemProposals, section }) =>
  !section.isReplySlip && (label !== null || maskedText.includes("¤") || itemProposals.length > 0);

/** A dated line speaks only of the entries of its paragraph, and so does a dated row of a table. */
function listOtherEntries(
  statement,
  own,
  nearEntries,
  { last, named, namedAbove, namedInHeading }
) {
  if (isDatedRow(statement, own)) return [];
  const isInParagraph = (entry) => sharesScope(entry, statement, "paragraph");
  const isClosed =
    (statement.type === "line" && own.length > 0) ||
    (statement.paragraph.block.dayLines && last.some(isInParagraph));
  const entries = [...new Set([...nearEntries, ...named, ...namedAbove, ...namedInHeading])];
  return entries.filter((entry) => !own.includes(entry) && (!isClosed || isInParagraph(entry)));
}

/** Returns what the text up to and including `statement` has dated and named. */
function updateSurroundings(surroundings, statement, own) {
  const { named, lastEvents, hasOwnFields } = surroundings;
  const { type, label, previous } = statement;
  if (type === "heading")
    return { ...surroundings, namedAbove: named, namedInHeading: named, hasOwnFields: false };
  // A date in a list of items, as in "(以上6/11締切)", does not interrupt the list.
  if (own.length === 0 || label?.name === "items")
    return named.length > 0 ? { ...surroundings, namedAbove: named } : surroundings;
  const events = selectEvents(own);
  const followsField = lastEvents.length > 0 && previous?.label && previous.mentions.length === 0;
  return {
    ...surroundings,
    last: own,
    namedAbove: [],
    ...(events.length > 0 && { lastEvents: events, hasOwnFields: hasOwnFields || followsField })
  };
}

/** Returns a Map from each entry to its links: `{ statement, features }`, in reading order. */
export function linkStatements(entries, statements) {
  const links = new Map(entries.map((entry) => [entry, []]));
  const ownEntries = groupByStatement(entries, statements);
  const orderedEntries = [...ownEntries.values()].flat();
  const findReferences = createReferenceFinder(entries);
  let surroundings = { last: [], lastEvents: [], namedAbove: [], namedInHeading: [] };
  let entryIndex = 0;
  for (const [statement, own] of ownEntries) {
    entryIndex += own.length;
    surroundings = {
      ...surroundings,
      ...(statement.article === statement && { namedAbove: [] }),
      named: isDatedRow(statement, own) ? [] : findReferences(statement),
      nextEntry: orderedEntries[entryIndex],
      hasOwnDate: own.length > 0
    };
    if (hasDetails(statement)) {
      const start = Math.max(0, entryIndex - MAX_ENTRY_COUNT_ABOVE);
      const nearEntries = orderedEntries.slice(start, entryIndex + MAX_ENTRY_COUNT_BELOW);
      const others = listOtherEntries(statement, own, nearEntries, surroundings);
      for (const entry of own) links.get(entry).push({ statement, features: ["own"] });
      for (const { entry, features } of describeLinks(statement, others, surroundings))
        links.get(entry).push({ statement, features });
    }
    surroundings = updateSurroundings(surroundings, statement, own);
  }
  return links;
}
