import { differenceInCalendarDays } from "date-fns";
import { countMatches } from "../../collections.js";
import { MOVE_PHRASE, findDates, isBareDay } from "../../japanese/dates.js";
import { BIRTHDAY_HEADING } from "../../japanese/headings.js";
import { combinePatterns } from "../../japanese/patterns.js";
import { namesOnlyVenue } from "../../japanese/rows.js";
import { hasOpenBracket } from "../../japanese/sentences.js";
import { listFeatures } from "../scoring.js";
import { createDayResolver } from "./createDayResolver.js";

/**
 * A Mention is one date expression, with what its statement says about it.
 *
 * @typedef {object} Mention
 * @property {import("../statements/listStatements.js").Statement} statement
 * @property {number} start
 * @property {number} end
 * @property {string} before The masked text since the previous date.
 * @property {string} after The masked text up to the next date.
 * @property {string} rest The masked text up to the end of the statement.
 * @property {"event" | "deadline" | "rainDate" | "superseded" | "exception" | "periodEnd"} role
 * @property {boolean} isOpening True for the first day of applications: "申込 6/1から".
 * @property {boolean} isCancelled
 * @property {string[]} doubts Reasons why the date has no event.
 * @property {string[]} features Those that hold for every title of the date.
 * @property {object[]} days See createDayResolver.
 */

const RAIN_CONDITION =
  /予備日|[順再]延日|(?:[雨荒]天|悪天候|天候不良|雨)(?:等|など)?(?:で中止)?(?:[の、]?(?:場合|際|とき|時)|なら|だったら|順延|延期|が降った)|[(※【]雨天|(?:順延の|[水施]できない)(?:とき|時|場合)は/;
// In characters.
const RAIN_CONDITION_REACH = 20;
// "予備日", "を予備日とします", but not "(予備日6/12)"
const RAIN_DATE_AFTER = /^ ?(?:\(?予備日\)?$|[はをが]予備日)/;
const DEADLINE_BEFORE = /(?:締め?切|〆切|しめ[切き]|期限|期日は).{0,5}$|\(以上[^()]*$/;
const DEADLINE_AFTER = combinePatterns([
  // "までに", "17時必着", but not "は9時までに登園"
  /^[^、。を]{0,10}?(?:まで ?(?:に|と|です|で[おす、大構結]|、|!|。|持|集め|受け付|ご?提出|お?申)|迄|必着|厳守)(?!(?:登[園校]|集合|お越し|来))/,
  // "の朝に担任へ提出", and "17時までに出して", since the mask of a time covers its まで
  /^(?:[^、。を]{0,3}¤*に|必ず)[^、。]{0,14}(?:提出|申し?込|出し[てま])/,
  // "が申込締切です"
  /^ ?[がをは]?(?:提出|申し?込み?)?の?(?:締め?切|〆切|期限|提出日)(?!.{0,3}§)/
]);
// "のりは9日、はさみは11日までに持たせて": the first date shares the まで of the second.
const SHARED_DEADLINE = /^、[^§。]{2,24}は§+まで.*(?:持たせ|持参|お持ち)/;
// Makes a range a period for handing something in, and not the days of an event.
const SUBMISSION = /申し?込|提出|応募|回答|持たせ|持参|お持ち/;
// In printed text, since the mask of a time covers its から: "9時から", but not "9時から17時"
const OPENING = /^ ?(?:午[前後])?[\d:時分半]*(?:〜|から|より)(?!(?:午[前後])?\d\d?[:時])/;
// "申込は6/9まで"
const DEADLINE_TOPIC = /(?:申し?込み?|提出|回答|受付|返却|応募)(?:期間)?は、? ?$/;
// A later date in the statement replaces this one.
const REPLACED = combinePatterns([
  // "に予定していた遠足は6/16", "としましたが、6/16"
  /^[にと]?(?:実施|開催)?(?:予定|計画|お知らせ|ご案内|行う(?:はず|予定))(?:(?:され|し)て(?:い|おりまし)?|だっ)た[^§]{0,40}§/,
  /^としていた[^§]{0,40}§|^[^§]{0,16}(?:まし|でし)たが、[^§]{0,20}§/,
  // "→6/16", "ではなく6/16"
  /^[^§]{0,14}→ ?§+(?!§|代休|振替)|^(?:ではなく|じゃなくて?|を改め|だったものを)、?§/,
  // "の遠足は6/16に", "の遠足を6/16に延期"
  /^の[^、。§]{2,16}は、?§+[^、。§]{0,3}に/,
  new RegExp(`^[^§]{0,60}§+[^§。をは]{0,16}${MOVE_PHRASE.source}`)
]);
/** The text after an event's name that calls it off, unless it is under a condition. */
export const CANCELLATION =
  /^(?!の?¤*(?:から)?[にへ](?:延期|変更))(?:(?!ますが|ですが.*(?:[^年回]は|を))[^§。]){0,40}?(?:(?:中止|延期|先送り|休止|休講)(?:[とにが]?(?:し|いたし|致し|な[りっる]|させ|決)|です|[。!]|$)|できなくなり|見合わせ|見送[りらるっ]|取りやめ|(?:行[いえ]|(?:実施|開催)(?:し|でき))ません)|^の(?!.*(?:持ち物|駐|変更|費))[^、。は]{2,12}は(?:なし|ナシ)/;
export const CONDITION =
  /場合|(?:とき|時|[出れ]た日)は|[雨荒]天|[たな]ら|際は|可能性|ことが|ことも|によって|により.{0,6}変更/;

// The first verb is in the past tense: "に遠足へ行きました".
const PAST_REPORT = /^(?:(?!ます|です|ください(?!ました)|予定).){0,120}?(?:ました|でした)/;
// "に植えた苗"
const PAST_MODIFIER = /^に[^、。を]{1,8}た[^ぁ-ん、。]/;
const CONTEST_RESULT = /\d位|優勝|[金銀銅]賞/;
const MAX_UPCOMING_DAYS = 150;
const PAST_PREFIX =
  /(?:先日|去る|さる|昨年|前回|(?:明治|大正|昭和)(?:.{1,3}年)?|19\d\d年)[の、(]?$/;
// A date that only locates something else: "以降", "に配布した", "に行われた".
const REFERENCE = combinePatterns([
  /^ ?(?:以[降前後]|現在|時点|付(?![き属])|号|分(?![館散団校科])|あたり|改[訂定]|制定|.{0,3}済|施行|発行|実施\))/,
  /^に?(?:配[布付]|お配り|お渡し|お知らせ)(?:した|しました|する|の|済)/,
  /^に(?:行われた|行った|実施した)/
]);
// What follows 3日 when it is a date and not a duration: "に", "から"
const BARE_DAY_PARTICLE =
  /^(?!に\d[度回])(?:[には、]|が.{0,4}(?:締|〆|期限|提出)|を予定|\)(?:から|まで|[には])|です|から|より|まで|の(?!うち|あいだ|はじ|お?わり|なか)| ?¤|午[前後])/;
const DURATION_CONTEXT =
  /(?:[いな後約]|(?<![今来]月|[翌前]日|[今来]週)の|(?<![今来])週|毎月|あと)$/;
// "小さじ1/2", "約1/3"
const MEASURE = /(?:さじ|カップ)[\dと ]*$|(?:^|[^予要契節])約$/;
const SCHEDULE_HEADING = /(?:予定|よてい|献立|時間割)表?(?:[\d①-⑳]?[ (][^ ()]{0,4})?$/;
const WEEK_HEADING = /[今来]週/;
const BIRTH = /^(?:(?:まで)?[ にの]?(?:間に)?(?:生|う)まれ|生(?![\p{L}]))/u;
// "忘れた場合は9日に提出"
const FALLBACK = /(?:忘れ|欠席|でき|難し|都合|休み).{0,8}場合/;
// "15時にお約束していた面談ですが"
const FORMER_PLAN =
  /^[^、。§]{0,10}(?:予定|計画|お約束|お知らせ|ご案内|はず)(?:(?:され|し)て(?:い|おりまし)?|だっ)た/;
// The text after a date that the reader already knows: "の遠足は", "にお知らせしていた"
const OLD_PLAN =
  /^の[^、。]{2,16}(?:[はがを]|ですが|、$|につ)|^に(?:実施|開催)?予定の|^に[^、。]{2,8}ていた/;
const CHANGE_WORD =
  /変更|延期|中止|取りやめ|でき(?:なく|ません|そうに)|[を日]改め|振り?替え|ずら|動かし|延ば|見送|見合わせ|待つこと|白紙|日延べ|繰り[上下]げ|を変え|移動させ/;
// "21日は通常どおり登校"
const AS_USUAL = /^[はも]?、?(?:[通平]常|いつも|時間割)(?:[どと]おり|通り|の)/;

function getRole({ before, after, rest, statement }, { endDate }) {
  const labelName = statement.label?.name;
  const isConditional = RAIN_CONDITION.test(rest.split("§")[0]);
  if (labelName === "oldDate" || (REPLACED.test(rest) && !isConditional)) return "superseded";
  const isRainDate =
    (RAIN_CONDITION.test(before.slice(-RAIN_CONDITION_REACH)) && !after.startsWith("まで")) ||
    RAIN_DATE_AFTER.test(rest);
  if (labelName === "rainDate" || isRainDate) return "rainDate";
  if (labelName === "deadline" || (DEADLINE_BEFORE.test(before) && statement.type === "sentence"))
    return "deadline";
  if (DEADLINE_TOPIC.test(before)) return "deadline";
  if (labelName === "items" && DEADLINE_AFTER.test(after)) return "deadline";
  if (statement.type === "sentence") {
    const isDue = DEADLINE_AFTER.test(after) || SHARED_DEADLINE.test(rest);
    return isDue && (!endDate || SUBMISSION.test(rest)) ? "deadline" : "event";
  }
  if (hasOpenBracket(before) && DEADLINE_BEFORE.test(before)) return "deadline";
  return /^[※*].{1,10}は$/.test(before) ? "exception" : "event";
}

const getDaysAhead = (days, { referenceDate }) =>
  differenceInCalendarDays(days.at(-1).lastDay, referenceDate);

function listDoubts({ before, after, rest, statement, role, days }, printedDay) {
  const { type, section, page, label } = statement;
  const isBare = !printedDay.date.isRelative && isBareDay(printedDay.date);
  const isDuration =
    type === "sentence"
      ? !BARE_DAY_PARTICLE.test(after) || DURATION_CONTEXT.test(before)
      : /あと$|(?<![今来])週$/.test(before);
  const daysAhead = getDaysAhead(days, page);
  // The past tense about a day that is soon to come is a correction or a decision.
  const isUpcoming = !isBare && daysAhead > 0 && daysAhead < MAX_UPCOMING_DAYS;
  return listFeatures({
    pastReport:
      PAST_PREFIX.test(before) ||
      (CONTEST_RESULT.test(after) && !isUpcoming) ||
      (PAST_MODIFIER.test(rest) && !isBare && !isUpcoming && printedDay.date.weekday === null) ||
      (type === "sentence" && PAST_REPORT.test(rest) && !isUpcoming),
    reference:
      REFERENCE.test(after) ||
      /『[^』]*$/.test(before) ||
      label?.name === "issueDate" ||
      role === "periodEnd",
    duration: (isBare && isDuration) || MEASURE.test(before),
    anyWeek: printedDay.date.isWeekOpen && !WEEK_HEADING.test(section.heading?.text ?? ""),
    superseded: role === "superseded",
    inHeading: SCHEDULE_HEADING.test(before) || /^の?(?:学習|行事)?予定\W?$/.test(after),
    birthDate:
      BIRTH.test(after) || (type === "line" && BIRTHDAY_HEADING.test(section.heading?.text ?? ""))
  });
}

/** Tells whether the sentence or one of the next two calls something off or moves it. */
const announcesChange = (statement) =>
  [statement, statement.next, statement.next?.next].some(
    (other) => other && CHANGE_WORD.test(other.text) && !CONDITION.test(other.text)
  );

function listDateFeatures({ before, after, statement, role, days }, { date }, nextMention) {
  const isSentence = statement.type === "sentence";
  const daysAhead = getDaysAhead(days, statement.page);
  const isChanged = announcesChange(statement) || nextMention?.role === "event";
  return listFeatures({
    printedWeekday: isSentence && !date.isRelative && date.weekday !== null,
    beforeIssue: daysAhead < 0,
    onIssueDay: daysAhead === 0,
    farAhead: isSentence && date.weekday === null && daysAhead >= MAX_UPCOMING_DAYS,
    asUsual: AS_USUAL.test(after),
    formerPlan: FORMER_PLAN.test(after),
    fallback: role !== "rainDate" && FALLBACK.test(before),
    mayBeReplaced: isSentence && OLD_PLAN.test(after) && isChanged,
    exception: role === "exception"
  });
}

/** In "17日 宿泊学習 〜18日" and "10日 作品展(16日まで)", the second date ends the first one's event. */
function isPeriodEnd({ before, after, statement }, { endDate }) {
  const isMarked = before.endsWith("〜") || /^まで(?!に)/.test(after);
  return isMarked && !endDate && statement.type === "line";
}

function listMentions(statement, resolveDays) {
  const { text, maskedText } = statement;
  const expressions = findDates(text);
  const mentions = expressions.map(({ start, end, days }, index) => {
    const words = {
      statement,
      before: maskedText.slice(expressions[index - 1]?.end ?? 0, start),
      after: maskedText.slice(end, expressions[index + 1]?.start),
      rest: maskedText.slice(end)
    };
    const role = index > 0 && isPeriodEnd(words, days[0]) ? "periodEnd" : getRole(words, days[0]);
    const isOpening = role === "deadline" && !days[0].endDate && OPENING.test(text.slice(end));
    const isCancelled =
      role === "superseded" ||
      (statement.type === "sentence" && CANCELLATION.test(words.rest) && !CONDITION.test(text));
    return { start, end, role, isOpening, isCancelled, ...words };
  });
  for (const [index, mention] of mentions.entries()) {
    const [firstDay, ...otherDays] = expressions[index].days;
    const hasPeriodEnd = mentions[index + 1]?.role === "periodEnd";
    const endDate = firstDay.endDate ?? (hasPeriodEnd ? expressions[index + 1].days[0].date : null);
    mention.days = resolveDays([{ ...firstDay, endDate }, ...otherDays], mention);
    mention.doubts = listDoubts(mention, firstDay);
    mention.features = listDateFeatures(mention, firstDay, mentions[index + 1]);
  }
  return mentions;
}

/** Gives each statement its `mentions`, and counts the dated lines of each scope. */
export function addMentions(statements) {
  const resolveDays = createDayResolver();
  for (const statement of statements) {
    statement.mentions = listMentions(statement, resolveDays);
    const { type, mentions, paragraph, section, previous } = statement;
    statement.dateCountAbove = previous ? previous.dateCountAbove + previous.mentions.length : 0;
    section.eventDateCount += countMatches(mentions, ({ role }) => role === "event");
    if (type !== "line" || mentions.length === 0) continue;
    paragraph.datedLineCount++;
    section.datedLineCount++;
    if (namesOnlyVenue(statement.maskedText)) section.venueLineCount++;
  }
}
