import { findDates } from "../grammar/dates.js";
import { hasOpenBracket, trimSymbols } from "../grammar/phrases.js";

// Text just before a date that says what the date is.
const RAIN_DATE_LEAD =
  /[(【[※*]? ?(?:予備日|[雨荒]天(?:時|の場合)?は?、?(?:順延|延期)?|再?順延日?|延期日)[は:・ (]?$/;
const DEADLINE_LEAD = /\((?:以上|(?:申し?込み?)?(?:締め?切り?|〆切)(?:厳守)?:? ?)$/;
const EXCEPTION_LEAD = /[※(][^※()]{0,12}$/;
// Text just after a date that is not part of its title.
const DATE_TAIL = /^(?:〜|から|より|まで|[にへ](?:延期|順延))?[)】\]]?/;
const UNOPENED_BRACKET = /^([^()]*)\)/;
const BARE_RAIN_TITLE = /^ ?\(?予備日\)?$/;
// "※英語 6日、20日" is a row of its own, unlike "※5年は6/23".
const LIST_MARK = /^[※*](?=.*[^はがに、 ] ?$)|^\d{1,2}[.)] ?/;
const MIN_TITLE_LENGTH = 2;

const removeRoleLead = (text) => text.replace(RAIN_DATE_LEAD, "").replace(DEADLINE_LEAD, "");
const removeOpeningBracket = (text) => text.replace(/\($/, "");

function getRole(lead, tail) {
  if (RAIN_DATE_LEAD.test(lead) || BARE_RAIN_TITLE.test(tail)) return "rainDate";
  if (DEADLINE_LEAD.test(lead) || (hasOpenBracket(lead) && tail.startsWith("まで")))
    return "deadline";
  return EXCEPTION_LEAD.test(lead) ? "exception" : null;
}

/** Removes the bracket around the date, and the words that introduce the next date. */
function cleanTail({ lead, tail }, hasNext) {
  const text = lead.endsWith("(") ? tail.replace(UNOPENED_BRACKET, "$1") : tail;
  return (hasNext ? removeRoleLead(text).replace(EXCEPTION_LEAD, "") : text).replace(DATE_TAIL, "");
}

/**
 * Cuts a line into one `{ mention, text, role }` clause for each date. `role` is "rainDate",
 * "deadline" or "exception" when the date qualifies an earlier event, and otherwise null.
 */
export function splitClauses(text) {
  const parts = findDates(text).map((mention, index, mentions) => ({
    mention,
    lead: text.slice(mentions[index - 1]?.end ?? 0, mention.start),
    tail: text.slice(mention.end, mentions[index + 1]?.start)
  }));
  const leadingTitle = removeRoleLead(trimSymbols(removeOpeningBracket(parts[0].lead)));
  const hasLeadingTitle = leadingTitle.length >= MIN_TITLE_LENGTH;
  // In "始業式 4/8 入学式 4/9", every title comes before its date.
  const areTitlesFirst = hasLeadingTitle && trimSymbols(parts.at(-1).tail) === "";
  return parts.map((part, index) => {
    const isTitleFirst = areTitlesFirst || (index === 0 && hasLeadingTitle);
    const lead = isTitleFirst ? removeOpeningBracket(part.lead).replace(LIST_MARK, "") : "";
    const tail = areTitlesFirst ? "" : cleanTail(part, index < parts.length - 1);
    const role = getRole(part.lead, part.tail);
    // The first date of a line can only qualify an event on an earlier line, as its rain date.
    const isIndependent = index === 0 && (hasLeadingTitle || role !== "rainDate");
    return { mention: part.mention, text: `${lead} ${tail}`, role: isIndependent ? null : role };
  });
}
