import { findAudience } from "../../japanese/audience.js";
import { findDismissalTime, findTimes } from "../../japanese/times.js";
import { getProbability } from "../scoring.js";
import { LINK_WEIGHTS, THRESHOLDS } from "../weights.js";
import { linkStatements } from "./linkStatements.js";
import { listItemOptions, selectItems } from "./selectItems.js";

const OTHER_TIME = /場合|電話|連絡|問い?合|TEL|平日|開館/i;
const NOTE_LABELS = ["location", "rainDate"];
// Bounds the note on a page that repeats its fields.
const MAX_REMARK_COUNT = 40;

function findStartTimes({ type, label, text, box }, entry) {
  if (label) return ["time", "date"].includes(label.name) ? findTimes(text) : {};
  const isStart = type === "sentence" || box.y >= entry.mentions[0].statement.box.y;
  return isStart && !OTHER_TIME.test(text) ? findTimes(text) : {};
}

function attachFields(entry, statement) {
  const { label, text, sourceText } = statement;
  const times = entry.kind === "event" && !entry.startTime && findStartTimes(statement, entry);
  if (times.startTime) Object.assign(entry, times);
  entry.dismissalTime ??= findDismissalTime(label?.name === "dismissal" ? `下校${text}` : text);
  if (label?.name === "audience" && entry.audience.length === 0)
    entry.audience = findAudience(text);
  if (NOTE_LABELS.includes(label?.name) && text && entry.remarks.length < MAX_REMARK_COUNT) {
    entry.remarks.push(label.name === "location" ? `${label.word}:${text}` : sourceText);
  }
}

/**
 * Gives each entry its `links` to statements, their `itemOptions`, and the `items`, times, audience
 * and notes of those that are about it.
 */
export function attachDetails(entries, statements) {
  const links = linkStatements(
    entries.filter(({ kind }) => kind !== "rainDate"),
    statements
  );
  for (const entry of entries) {
    entry.links = links.get(entry) ?? [];
    entry.itemOptions = listItemOptions(entry);
    Object.assign(entry, selectItems(entry.itemOptions));
    for (const { statement, features } of entry.links) {
      const isLinked = getProbability(features, LINK_WEIGHTS) >= THRESHOLDS.link;
      if (isLinked && statement.mentions.length === 0) attachFields(entry, statement);
    }
  }
}
