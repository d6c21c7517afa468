import { findDates } from "../grammar/dates.js";
import { hasOpenBracket, trimSymbols } from "../grammar/phrases.js";

// `before` and `after` are the text on each side of a date, up to the neighboring dates.

// The end of "遠足(予備日" and "※雨天時は"
const RAIN_DATE_PREFIX =
  /[(【[※*]? ?(?:予備日|[雨荒]天(?:時|の場合)?は?、?(?:順延|延期)?|再?順延日?|延期日)[は:・ (]?$/;
// The end of "遠足(申込締切:"
const DEADLINE_PREFIX = /\((?:以上|(?:申し?込み?)?(?:締め?切り?|〆切)(?:厳守)?:? ?)$/;
// The end of "遠足※5年は"
const EXCEPTION_PREFIX = /[※(][^※()]{0,12}$/;
// Text just after a date that is not part of its title: "まで)", "に延期"
const DATE_SUFFIX = /^(?:〜|から|より|まで|[にへ](?:延期|順延))?[)】\]]?/;
const UNOPENED_BRACKET = /^([^()]*)\)/;
const BARE_RAIN_DATE_TITLE = /^ ?\(?予備日\)?$/;
// The mark or number of a row. "※英語 " starts a row of its own, unlike ※5年は.
const LIST_MARK = /^[※*](?=.*[^はがに、 ] ?$)|^\d{1,2}[.)] ?/;
const MIN_TITLE_LENGTH = 2;

const removeRolePrefix = (text) => text.replace(RAIN_DATE_PREFIX, "").replace(DEADLINE_PREFIX, "");
const removeOpeningBracket = (text) => text.replace(/\($/, "");

function getRole({ before, after }) {
  if (RAIN_DATE_PREFIX.test(before) || BARE_RAIN_DATE_TITLE.test(after)) return "rainDate";
  if (DEADLINE_PREFIX.test(before)) return "deadline";
  if (hasOpenBracket(before) && after.startsWith("まで")) return "deadline";
  return EXCEPTION_PREFIX.test(before) ? "exception" : null;
}

/**
 * Returns `after` without the bracket around the date, or the words that introduce the next date.
 */
function getTextAfterDate({ before, after }, hasNextDate) {
  let text = after;
  if (before.endsWith("(")) text = text.replace(UNOPENED_BRACKET, "$1");
  if (hasNextDate) text = removeRolePrefix(text).replace(EXCEPTION_PREFIX, "");
  return text.replace(DATE_SUFFIX, "");
}

/**
 * Cuts a line into one `{ mention, text, role }` clause for each date. `role` is "rainDate",
 * "deadline" or "exception" when the date qualifies an earlier event, and otherwise null.
 */
export function splitClauses(text) {
  const parts = findDates(text).map((mention, index, mentions) => ({
    mention,
    before: text.slice(mentions[index - 1]?.end ?? 0, mention.start),
    after: text.slice(mention.end, mentions[index + 1]?.start)
  }));
  const leadingTitle = removeRolePrefix(trimSymbols(removeOpeningBracket(parts[0].before)));
  const hasLeadingTitle = leadingTitle.length >= MIN_TITLE_LENGTH;
  // In "始業式 4/8 入学式 4/9", every title comes before its date.
  const areTitlesFirst = hasLeadingTitle && trimSymbols(parts.at(-1).after) === "";
  return parts.map((part, index) => {
    const isTitleFirst = areTitlesFirst || (index === 0 && hasLeadingTitle);
    const before = isTitleFirst ? removeOpeningBracket(part.before).replace(LIST_MARK, "") : "";
    const after = areTitlesFirst ? "" : getTextAfterDate(part, index < parts.length - 1);
    const role = getRole(part);
    // The first date of a line can only qualify an event on an earlier line, as its rain date.
    const isIndependent = index === 0 && (hasLeadingTitle || role !== "rainDate");
    return { mention: part.mention, text: `${before} ${after}`, role: isIndependent ? null : role };
  });
}
