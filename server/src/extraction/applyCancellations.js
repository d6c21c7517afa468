import { isEventName } from "../japanese/eventNames.js";
import { getHeadingTopic } from "../japanese/headings.js";
import { CANCELLATION, CONDITION } from "./dates/addMentions.js";
import { isGenericName } from "./titles/wording.js";
import { THRESHOLDS } from "./thresholds.js";

// A heading or a line such as "マラソン大会は中止" or "遠足中止のお知らせ"
const TERSE_CANCELLATION =
  /^(?<name>[^、。]{2,20}?)[はの]?(?:中止|取りやめ|(?:開催)?見送り)(?:のお知らせ|について)?(?:\(お知らせ\))?$/;

/** Returns the name of the event that a statement without a date calls off, or undefined. */
function findCancelledName({ text, maskedText, phrases, mentions }) {
  if (
    mentions.length > 0 ||
    !/中止|(?<!を)取りやめ|見送り(?!まし)/.test(text) ||
    CONDITION.test(text)
  )
    return undefined;
  const isCalledOff = ({ end }) =>
    /^(?:[はを]|につ)/.test(maskedText.slice(end)) && CANCELLATION.test(maskedText.slice(end));
  const names = [
    ...phrases.filter(isCalledOff).map((phrase) => phrase.text),
    getHeadingTopic(text.match(TERSE_CANCELLATION)?.groups.name ?? "") ?? ""
  ];
  return names.find((name) => isEventName(name) && !isGenericName(name));
}

function createUndatedEntry(name, statement) {
  return {
    mentions: [{ statement, rest: "" }],
    day: { date: null, endDate: null },
    titles: [{ name, title: name, features: [], passage: statement }],
    items: [],
    itemSuggestions: [],
    confidence: THRESHOLDS.candidate,
    kind: "event",
    isCancelled: true,
    startTime: null,
    endTime: null,
    dismissalTime: null,
    audience: [],
    remarks: []
  };
}

/**
 * Marks the events that a statement calls off by name alone. Returns the entries, with an undated
 * one for each such event that has none.
 */
export function applyCancellations(entries, statements) {
  const statementsByName = new Map(
    statements.map((statement) => [findCancelledName(statement), statement])
  );
  statementsByName.delete(undefined);
  const results = [...entries];
  for (const [name, statement] of statementsByName) {
    const events = results.filter(
      ({ kind, titles: [{ title }] }) => kind === "event" && title.endsWith(name)
    );
    for (const event of events) event.isCancelled = true;
    if (events.length === 0) results.push(createUndatedEntry(name, statement));
  }
  return results;
}
