import { describeLinks, selectEvents, sharesScope } from "./describeLinks.js";
import { createReferenceFinder } from "./findReferences.js";

// Bounds the work for each statement. A month of sessions fits.
const MAX_ENTRY_COUNT_ABOVE = 24;
const MAX_ENTRY_COUNT_BELOW = 6;

/**
 * @typedef {object} LinkContext The entries that the text up to a statement has dated or named.
 * @property {object[]} last Those of the last dated statement.
 * @property {object[]} lastEvents Those of the last statement that dates an event.
 * @property {object[]} named By the statement itself.
 * @property {object[]} namedAbove Earlier in its article.
 * @property {object[]} namedInHeading
 * @property {object | undefined} nextEntry
 * @property {boolean} hasOwnDate
 */

const isRowOfEntries = ({ type, label }, own) =>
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

/** A row is about its own entries only. A dated field, or one in a table's row, is about its paragraph. */
function listOtherEntries(
  statement,
  own,
  nearEntries,
  { last, named, namedAbove, namedInHeading }
) {
  if (isRowOfEntries(statement, own)) return [];
  const isInParagraph = (entry) => sharesScope(entry, statement, "paragraph");
  const isClosed =
    (statement.type === "line" && own.length > 0) ||
    (statement.paragraph.block.dayLines && last.some(isInParagraph));
  const entries = [...new Set([...nearEntries, ...named, ...namedAbove, ...namedInHeading])];
  // 当日 is the day of an event, and not of its deadline.
  const options =
    statement.text.includes("当日") && entries.some(({ kind }) => kind === "event")
      ? selectEvents(entries)
      : entries;
  return options.filter((entry) => !own.includes(entry) && (!isClosed || isInParagraph(entry)));
}

/** Returns what the text up to and including `statement` has dated and named. */
function updateLinkContext(linkContext, statement, own) {
  const { named, lastEvents } = linkContext;
  const { type, label } = statement;
  if (type === "heading") return { ...linkContext, namedAbove: named, namedInHeading: named };
  // A date in a list of items, as in "(以上6/11締切)", does not interrupt the list.
  if (own.length === 0 || label?.name === "items")
    return named.length > 0 ? { ...linkContext, namedAbove: named } : linkContext;
  const events = selectEvents(own);
  return {
    ...linkContext,
    last: own,
    namedAbove: [],
    lastEvents: events.length > 0 ? events : lastEvents
  };
}

/** Returns a Map from each entry to its links: `{ statement, features }`, in reading order. */
export function linkStatements(entries, statements) {
  const links = new Map(entries.map((entry) => [entry, []]));
  const ownEntries = groupByStatement(entries, statements);
  const orderedEntries = [...ownEntries.values()].flat();
  const findReferences = createReferenceFinder(entries);
  let linkContext = { last: [], lastEvents: [], namedAbove: [], namedInHeading: [] };
  let entryIndex = 0;
  for (const [statement, own] of ownEntries) {
    entryIndex += own.length;
    linkContext = {
      ...linkContext,
      ...(statement.article === statement && { namedAbove: [] }),
      named: isRowOfEntries(statement, own) ? [] : findReferences(statement),
      nextEntry: orderedEntries[entryIndex],
      hasOwnDate: own.length > 0
    };
    if (hasDetails(statement)) {
      const start = Math.max(0, entryIndex - MAX_ENTRY_COUNT_ABOVE);
      const nearEntries = orderedEntries.slice(start, entryIndex + MAX_ENTRY_COUNT_BELOW);
      const others = listOtherEntries(statement, own, nearEntries, linkContext);
      for (const entry of own) links.get(entry).push({ statement, features: ["own"] });
      for (const { entry, features } of describeLinks(statement, others, linkContext))
        links.get(entry).push({ statement, features });
    }
    linkContext = updateLinkContext(linkContext, statement, own);
  }
  return links;
}
