import { CERTAINTY, createDrafts, createRainDrafts } from "../drafts.js";
import { parseActivities } from "../grammar/activities.js";
import { findDates } from "../grammar/dates.js";
import { hasOpenBracket, trimSymbols } from "../grammar/phrases.js";

// Text just before a date that says what the date is.
const RAIN_DATE_LEAD =
  /[(【[※*]? ?(?:予備日|[雨荒]天(?:時|の場合)?は?、?(?:順延|延期)?|再?順延日?|延期日)[は:・ (]?$/;
const DEADLINE_LEAD = /\((?:以上|(?:申し?込み?)?(?:締め?切り?|〆切)(?:厳守)?:? ?)$/;
const EXCEPTION_LEAD = /[※(][^※()]{0,12}$/;
// Text just after a date that is not part of its title.
const DATE_TAIL = /^(?:〜|から|より|まで|[にへ](?:延期|順延))?[)】\]]?/;
const BARE_RAIN_TITLE = /^ ?\(?予備日\)?$/;
const BARE_DEADLINE_TITLE = /^(?:申し?込み?|提出|回答)?(?:締め?切り?|〆切|期限)(?:日|厳守)?$/;
const NOT_AN_EVENT = /生まれ|現在$|発行$|^付け?$|予定$|よてい$|^No|号$|(?:さん|くん|ちゃん)$/;
const SESSION_NAME = /^(?:第?\d回目?|\d日目|.{0,4}(?:グループ|班|の部|地区|方面).{0,2})$/;
const MIN_TITLE_LENGTH = 2;

/** Cuts the line into clauses: each date with the text before it (`lead`) and after it. */
function splitClauses(text) {
  return findDates(text).map((mention, index, mentions) => ({
    mention,
    lead: text.slice(mentions[index - 1]?.end ?? 0, mention.start),
    tail: text.slice(mention.end, mentions[index + 1]?.start)
  }));
}

function createEventDrafts(mention, text, passage, section) {
  const { activities, details, isCancelled } = parseActivities([text]);
  const topic = section.getTopic();
  const create = (fields) => createDrafts(mention, passage, { month: section.month, ...fields });
  const namedActivities = activities.filter(({ title }) => !topic || !SESSION_NAME.test(title));
  if (namedActivities.length === 0) {
    return topic && !isCancelled
      ? create({ ...details, ...activities[0], certainty: CERTAINTY.high, ...topic })
      : [];
  }
  return namedActivities
    .filter(({ title }) => !NOT_AN_EVENT.test(title))
    .flatMap((activity) => {
      const needsTopic = topic && BARE_DEADLINE_TITLE.test(activity.title);
      return create(
        needsTopic ? { ...activity, title: `${topic.title} ${activity.title}` } : activity
      );
    });
}

/** Returns the drafts of a date that qualifies an earlier event, or null for an independent date. */
function createDependentDrafts({ mention, lead, tail }, passage, event) {
  if (RAIN_DATE_LEAD.test(lead) || BARE_RAIN_TITLE.test(tail)) {
    return createRainDrafts(mention, passage, event);
  }
  const fields = { title: event.title, month: event.date.month ?? event.month };
  if (DEADLINE_LEAD.test(lead) || (hasOpenBracket(lead) && /^まで/.test(tail))) {
    const title = `${event.title}の締め切り`;
    return createDrafts(mention, passage, {
      ...fields,
      title,
      kind: "deadline",
      certainty: CERTAINTY.medium
    });
  }
  if (!EXCEPTION_LEAD.test(lead)) return null;
  return createDrafts(mention, passage, { ...fields, certainty: CERTAINTY.low });
}

const removeLead = (text) => text.replace(RAIN_DATE_LEAD, "").replace(DEADLINE_LEAD, "");

/** Extracts the events of a line such as "6月5日(土) 運動会 9:00〜 (予備日6月12日)". */
export function extractDatedLine(passage, section) {
  const clauses = splitClauses(passage.text);
  const leadingTitle = trimSymbols(clauses[0].lead.replace(/\($/, ""));
  const hasLeadingTitle = removeLead(leadingTitle).length >= MIN_TITLE_LENGTH;
  // In "始業式 4/8 入学式 4/9", every title comes before its date.
  const areTitlesFirst = hasLeadingTitle && trimSymbols(clauses.at(-1).tail) === "";
  const drafts = [];
  clauses.forEach((clause, index) => {
    const isRainRow =
      index === 0 && !hasLeadingTitle && !EXCEPTION_LEAD.test(removeLead(clause.lead));
    const event = isRainRow
      ? section.events.at(-1)
      : drafts.findLast(({ kind }) => kind === "event");
    const dependentDrafts = event && createDependentDrafts(clause, passage, event);
    const hasNext = index < clauses.length - 1;
    const lead =
      areTitlesFirst || (index === 0 && hasLeadingTitle) ? clause.lead.replace(/\($/, "") : "";
    const tail = clause.lead.endsWith("(") ? clause.tail.replace(/^([^()]*)\)/, "$1") : clause.tail;
    const ownTail = hasNext ? removeLead(tail).replace(EXCEPTION_LEAD, "") : tail;
    const text = `${lead} ${areTitlesFirst ? "" : ownTail.replace(DATE_TAIL, "")}`;
    drafts.push(...(dependentDrafts ?? createEventDrafts(clause.mention, text, passage, section)));
  });
  // A time printed once after several sessions applies to them all.
  const last = drafts.at(-1);
  const times = last && { startTime: last.startTime, endTime: last.endTime };
  return drafts.map((draft) =>
    draft.title === last.title && !draft.startTime ? { ...draft, ...times } : draft
  );
}
