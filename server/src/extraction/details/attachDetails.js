import { findAudience } from "../../japanese/audience.js";
import { CLOSURE } from "../../japanese/eventNames.js";
import { findDismissalTime, findTimes } from "../../japanese/times.js";
import { getTitle } from "../createEntries.js";
import { isLinked } from "./describeLinks.js";
import { linkStatements } from "./linkStatements.js";
import { listItemOptions, selectItems } from "./selectItems.js";

// Makes a time in a sentence the start of the event: "9時に集合", "9時から", "朝6:30、公園です"
const STARTING_TIME =
  /集合|集ま|開始|開[演会式場き]|スタート|分に.{2,6}へ|出発|出[まてる]|から|より|〜|登[園校]|お越し|お願い|始[まめ]|^.{0,3}\d.{1,5}[、に ].{2,12}(?:です|来て)/;
// A time in such a statement is not the start of the event.
const OTHER_TIME = /場合|電話|連絡|問い?合|TEL|平日|開館|配信/i;
const NOTE_LABELS = ["location", "rainDate"];
// Bounds the note on a page that repeats its fields.
const MAX_REMARK_COUNT = 40;

function findStartTimes({ type, label, text, box }, entry) {
  if (label) return ["time", "date"].includes(label.name) ? findTimes(text) : {};
  const isStart =
    type === "sentence" ? STARTING_TIME.test(text) : box.y >= entry.mentions[0].statement.box.y;
  return isStart && !OTHER_TIME.test(text) ? findTimes(text) : {};
}

function attachFields(entry, statement) {
  const { label, text, sourceText } = statement;
  const hasStart = entry.kind === "event" && !CLOSURE.test(getTitle(entry));
  const times = hasStart && !entry.startTime && findStartTimes(statement, entry);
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
      if (isLinked(features) && statement.mentions.length === 0) attachFields(entry, statement);
    }
  }
}
