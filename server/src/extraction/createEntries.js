import { findAudience } from "../japanese/audience.js";
import { DEADLINE_WORD, RAIN_DATE_WORD } from "../japanese/eventNames.js";
import { describeRow, parseClauses } from "./describeRow.js";
import { describeQualifier, describeSentence } from "./describeSentence.js";
import { createContextProposer } from "./proposals/proposeFromContext.js";
import { scoreTitles } from "./proposals/scoreTitles.js";
import { DATE_WEIGHTS, THRESHOLDS, sumWeights } from "./weights.js";

/**
 * An Entry is one event on one day or range, with its scored titles.
 *
 * @typedef {object} Entry
 * @property {import("./dates/addMentions.js").Mention[]} mentions The first one is the source.
 * @property {object} day One of the mention's `days`.
 * @property {object[]} titles See scoreTitles.
 * @property {string[]} doubts Keys of DATE_WEIGHTS.
 * @property {number} score That of the best title, less the doubts.
 * @property {"event" | "deadline" | "rainDate"} kind
 * @property {boolean} isCancelled
 * @property {string[]} remarks
 */

const MAX_SCORE = 100;

function getKind(title, { role, isOpening }) {
  if (isOpening) return "event";
  if (role === "rainDate" || RAIN_DATE_WORD.test(title)) return "rainDate";
  return role === "deadline" || DEADLINE_WORD.test(title) ? "deadline" : "event";
}

/** A description has the title `proposals` of one event, and what else its own words say. */
function createEntry(mention, day, description) {
  const { proposals, startTime = null, endTime = null, dismissalTime = null } = description;
  const noTitle = { name: "", title: "", score: 0, features: [], passage: mention.statement };
  const titles = proposals.length > 0 ? scoreTitles(proposals) : [noTitle];
  const [{ title, score }] = titles;
  const doubts = [...mention.doubts, ...(description.doubts ?? [])];
  return {
    mentions: [mention],
    day,
    titles,
    doubts,
    score: Math.min(score, MAX_SCORE) + sumWeights(doubts, DATE_WEIGHTS),
    kind: getKind(title, mention),
    isCancelled: mention.isCancelled || Boolean(description.isCancelled),
    startTime,
    endTime,
    dismissalTime,
    audience: findAudience(`${title} ${description.audienceText ?? ""}`),
    remarks: [...(description.remarks ?? [])]
  };
}

function describeMention(mention, rowClauses, context) {
  if (rowClauses.has(mention)) return describeRow(mention, rowClauses, context);
  const isQualifier = mention.statement.type === "line" || mention.role === "rainDate";
  return [isQualifier ? describeQualifier(mention, context) : describeSentence(mention, context)];
}

/** Proposes and scores the titles of every date. Returns the entries in reading order. */
export function createEntries(statements) {
  const context = createContextProposer();
  const entries = [];
  for (const statement of statements) {
    const rowClauses = parseClauses(statement, context);
    for (const mention of statement.mentions) {
      for (const description of describeMention(mention, rowClauses, context)) {
        entries.push(...mention.days.map((day) => createEntry(mention, day, description)));
        const entry = entries.at(-1);
        if (entry.kind === "event" && entry.score >= THRESHOLDS.candidate)
          context.rememberEvent(entry);
      }
    }
    context.rememberStatement(statement);
  }
  return entries;
}
