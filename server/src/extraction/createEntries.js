import { findAudience } from "../japanese/audience.js";
import { DEADLINE_WORD, RAIN_DATE_WORD } from "../japanese/eventNames.js";
import { describeRow, parseClauses } from "./titles/describeRow.js";
import { describeSentence } from "./titles/describeSentence.js";
import { rankTitles } from "./titles/rankTitles.js";
import { hasFeature } from "./scoring.js";
import { THRESHOLDS } from "./thresholds.js";

/**
 * An Entry is one event on one day or range. It also has the results of rankTitles.
 *
 * @typedef {object} Entry
 * @property {import("./dates/addMentions.js").Mention[]} mentions The first one is the source.
 * @property {object} day One of the mention's `days`.
 * @property {string[]} doubts Reasons why the date has no event.
 * @property {boolean} isCandidate False for a date that is only listed among the other dates.
 * @property {boolean} isDoubtful True when the title is not likely enough to be checked.
 * @property {boolean} [mayBeDuplicate] See mergeEntries.
 * @property {"event" | "deadline" | "rainDate"} kind
 * @property {boolean} isCancelled
 * @property {string | null} startTime As are `endTime` and `dismissalTime`.
 * @property {string[]} audience
 * @property {string[]} remarks
 * @property {object[]} [items] Added by attachDetails, with `itemSuggestions`, `itemOptions` and `links`.
 */

function getKind(title, { role, isOpening }) {
  if (isOpening) return "event";
  if (role === "rainDate" || RAIN_DATE_WORD.test(title)) return "rainDate";
  return role === "deadline" || DEADLINE_WORD.test(title) ? "deadline" : "event";
}

/** Exact text in a row is a title however unlikely it is, unless it is generic. */
function isEvent({ titles: [bestTitle], eventProbability }, { statement }) {
  if (!bestTitle) return false;
  const isPrintedRow =
    hasFeature(bestTitle, "row") && !hasFeature(bestTitle, "genericName", "recognizedUnknown");
  const minProbability =
    statement.type === "line" ? THRESHOLDS.lineCandidate : THRESHOLDS.candidate;
  return isPrintedRow || eventProbability >= minProbability;
}

/** A description has the title `proposals` of one event, and what else its own words say. */
function createMentionEntries(mention, description) {
  const { proposals, context } = description;
  // "解散 4日17時" is no start.
  const isStart = mention.statement.type !== "line" || mention.statement.label?.name !== "other";
  const { startTime = null, endTime = null } = isStart ? description : {};
  const ranking = rankTitles(proposals, mention, context);
  const [bestTitle = { name: "", title: "", features: [] }] = ranking.titles;
  const doubts = [...mention.doubts, ...(description.doubts ?? [])];
  return mention.days.map((day) => ({
    titles: [bestTitle, ...ranking.titles.slice(1)],
    proposals: ranking.proposals,
    confidence: ranking.confidence,
    mentions: [mention],
    day,
    doubts,
    isCandidate: isEvent(ranking, mention) && doubts.length === 0,
    isDoubtful: ranking.confidence < THRESHOLDS.checked,
    kind: getKind(bestTitle.title, mention),
    isCancelled: mention.isCancelled || Boolean(description.isCancelled),
    startTime,
    endTime,
    dismissalTime: description.dismissalTime ?? null,
    audience: findAudience(`${bestTitle.title} ${description.audienceText ?? ""}`),
    remarks: [...(description.remarks ?? [])]
  }));
}

/** Returns the likeliest title of an entry. */
export const getTitle = (entry) => entry.titles[0].title;

/** The old date of a postponed event still names it. */
const isNamedEvent = ({ kind, isCandidate, isCancelled, titles }) =>
  kind === "event" && (isCandidate || (isCancelled && titles[0].name !== ""));

/** Proposes and ranks the titles of every date. Returns the entries in reading order. */
export function createEntries(statements) {
  const entries = [];
  let pageEvents = [];
  for (const statement of statements) {
    if (!statement.previous) pageEvents = [];
    const rowClauses = parseClauses(statement, pageEvents);
    for (const mention of statement.mentions) {
      const descriptions = rowClauses.has(mention)
        ? describeRow(mention, rowClauses, pageEvents)
        : [describeSentence(mention, pageEvents)];
      const newEntries = descriptions.flatMap((other) => createMentionEntries(mention, other));
      entries.push(...newEntries);
      pageEvents.push(...newEntries.filter(isNamedEvent));
    }
  }
  return entries;
}
