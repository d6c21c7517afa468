import { DEADLINE_WORD, isEventName } from "../../japanese/eventNames.js";
import { AMOUNT, FORM, isKnownItem } from "../../japanese/itemLists.js";
import { combinePatterns } from "../../japanese/patterns.js";
import { findDismissalTime, findOtherTimes } from "../../japanese/times.js";
import { isEventSuffix } from "../../japanese/words.js";
import { CONDITION } from "../dates/addMentions.js";
import { ITEM_WEIGHTS, THRESHOLDS, listFeatures, sumWeights } from "../weights.js";
import { NOT_A_THING } from "./proposeItems.js";

// Each pattern matches the masked text after a phrase.

/** "を行います", "が始まります" */
export const HELD = combinePatterns([
  /^[をも]、?(?:(?![しっい]て|し、)[^を。]){0,30}?(?:行[いうわなっ]|おこな|実施|開催|挙行|予定|[計企]画|迎え|開[きく]|ひら[きく])/,
  /^を、?(?:§+[にはのら]*)?(?:し(?:ます|たい)|いたします|致します|する)/,
  /^[がも]、?(?:[§¤]+.{0,3})?(?:行われ|おこなわれ|開催|実施|開かれ|始ま|はじま|スタート|予定)(?!ません)/,
  /^に参加/
]);
/** "があります", "へ行きます": these verbs also take things and places. */
export const EXISTS =
  /^(?:[がも]、?(?:[§¤]+.{0,3})?)?(?:あ[りる]|ござい|入り|決まり|や[りる])(?!ません|と)|^[にへ](?:行[きく]|いき|出かけ|でかけ|出発)/;
/** The text after a date whose event is understood: "に行います", "から始まります", "です" */
export const HELD_WITHOUT_OBJECT =
  /^[^を]*(?:行[いうわ]|おこな|実施|開催|開き|予定|始ま|延期|変更|あり)|^[^を]{0,12}(?:です|になり|にし)/;
// "は6/9から始まります"
const HELD_SUBJECT = /^は、?§+[^を。§]{0,12}(?:始ま|はじま|行[いわ]|実施|開催)/;
const PREDICATE =
  /^(?:です|なんだ|だって|らしい|だよ|だそう|[とに](?:な[りっる]|し|いたし|させ)|の予定|(?:いた|致)?します|[。!]|$)/;
const SUBJECT = /^(?:[はがをも]|について|につきまして|ですが|って|、? ?§)/;
// "図工で", "参観の際に"
const OCCASION = /^(?:で|から|には|の(?:時|際))/;
// The text between a date and the noun that it modifies: "の", "に予定していた"
const MODIFIER =
  /^(?:まで)?の(?:¤+の)?$|^(?:に|から)?(?:予定|実施|開催|行われ|行う|始まる)[^、。]{0,10}$/;
// A verb that names the event together with its object: 教材を配布します is 教材配布.
const ACTION =
  /^[をはが](?:[^を。§]*§+)?[^を。§]{0,12}?(配[布付り]|回収|販売|撮影|返却|受付|開始|終了|再開|持ち帰|引き落と|返金|お休み|ありません(?!ので|から|が))/;
const ACTION_NOUNS = {
  配り: "配布",
  持ち帰: "の持ち帰り",
  引き落と: "の引き落とし",
  ありません: "なし"
};
const DAILY_SERVICE = /給食|バス|保育|活動?$|練習|学童/;
const MILESTONE = /終了|再開|お休み|ありません/;
// The end of "申込書の提出期限"
const DEADLINE_SUFFIX =
  /の?(?:ご?(?:提出|回答|返却|納入|注文)|お?申し?込み?)?の?(?:締め?切り?|〆切|期限)?日?$/;
const FEE = /.[料費代]$/;
// In phrases. Bounds the work on a sentence that has many dates.
const MAX_PHRASE_DISTANCE = 6;
const MAX_ITEM_COUNT_IN_TITLE = 2;

function listNearPhrases({ phrases }, { start }) {
  const index = phrases.findLastIndex((phrase) => phrase.start <= start);
  return phrases.slice(
    Math.max(0, index + 1 - MAX_PHRASE_DISTANCE),
    index + 1 + MAX_PHRASE_DISTANCE
  );
}

/** Returns the noun of the verb whose object or subject the phrase is, or undefined. */
function findAction(phrase, tail, isBeforeDate) {
  const [clause, action] = tail.match(ACTION) ?? [];
  if (!action || (isBeforeDate && !clause.includes("§"))) return undefined;
  const isRedundant =
    isEventName(phrase.text) && !MILESTONE.test(action) && !DAILY_SERVICE.test(phrase.text);
  // 集金はありません and 変更はありません call nothing off.
  const isIdle = action === "ありません" && !DAILY_SERVICE.test(phrase.text);
  return !isRedundant && !isIdle ? (ACTION_NOUNS[action] ?? action) : undefined;
}

function proposePhrase(phrase, statement, { start, end, before, after }) {
  const { maskedText } = statement;
  const tail = maskedText.slice(phrase.end);
  const isBefore = phrase.end <= start;
  const isInClause = phrase.end > start - before.length && phrase.start < end + after.length;
  const modifiedByDate = !isBefore && MODIFIER.test(maskedText.slice(end, phrase.start));
  // In "9日に内科検診、11日に歯科検診を行います", the verb is shared.
  const sharesVerb = !isBefore && /^を?、§/.test(tail);
  const isInReason = isBefore && /ので、/.test(maskedText.slice(phrase.end, start));
  // In "委員会が6/9に呼びかけます", the subject is only who acts.
  const isAgent = tail.startsWith("が") && !HELD_WITHOUT_OBJECT.test(maskedText.slice(end));
  const isSubject =
    (SUBJECT.test(tail) && !isAgent) || (tail.startsWith("、") && isEventName(phrase.text));
  const name = phrase.text.replace(AMOUNT, "");
  const action = findAction(phrase, tail, isBefore);
  // Only the strongest tie counts.
  const [tie] = listFeatures({
    action,
    held: HELD.test(tail) || sharesVerb || HELD_SUBJECT.test(tail),
    modifiedByDate,
    predicate: EXISTS.test(tail) || (!isBefore && PREDICATE.test(tail)),
    subject: isBefore && isSubject,
    occasion: OCCASION.test(tail) && isEventName(phrase.text)
  });
  const otherClause = (!isInClause && tie !== "subject") || isInReason;
  return {
    name,
    title: name + (action ?? ""),
    isModified: modifiedByDate,
    features: listFeatures({
      sentence: true,
      [tie]: tie,
      otherClause
    }),
    passage: statement
  };
}

/** Proposes each noun phrase of a date's sentence. */
export function proposePhrases(statement, mention) {
  const proposals = listNearPhrases(statement, mention).map((phrase) =>
    proposePhrase(phrase, statement, mention)
  );
  // In "19日の自然教室について説明会を開きます", the date says nothing about the 説明会.
  const owner = proposals.find(
    ({ name, isModified }) => isModified && isEventName(name) && !isEventSuffix(name)
  );
  return proposals.map((proposal) =>
    owner && proposal !== owner
      ? { ...proposal, features: [...new Set([...proposal.features, "otherClause"])] }
      : proposal
  );
}

/** Proposes what the sentences under a lone date say: "9/1〜9/3", and then "臨時休業とします". */
export function proposeFromNextSentences({ next, section, page }) {
  if (section.topic && section.heading !== page.title) return [];
  const isUndatedSentence = (other) =>
    other?.section === section &&
    !other.label &&
    other.mentions.length === 0 &&
    !CONDITION.test(other.text);
  const sentences = isUndatedSentence(next) ? [next, next.next].filter(isUndatedSentence) : [];
  return sentences.flatMap((sentence) =>
    proposePhrases(sentence, { start: 0, end: 0, before: "", after: sentence.text }).map(
      (proposal) => ({
        ...proposal,
        features: proposal.features.with(0, "nextSentence")
      })
    )
  );
}

/** A day with nothing but a dismissal time, a list of items or a label is named after that. */
export function proposeFallbacks({ statement }, text) {
  const { next, label, type, paragraph, section } = statement;
  const [dismissal] = findDismissalTime(text) ? findOtherTimes(text) : [];
  const isItemsDay =
    !label &&
    (paragraph.block.dayLines || !section.topic) &&
    type === "line" &&
    next?.label?.name === "items";
  const placeholder = { date: "行事", deadline: label?.word }[label?.name];
  return [
    dismissal && {
      name: dismissal.replace(/[には、 ]/g, ""),
      features: type === "sentence" ? ["dismissal", "predicate"] : ["dismissal"]
    },
    type === "sentence" &&
      /引き?落/.test(text) && { name: "引き落とし", features: ["sentence", "action"] },
    isItemsDay && { name: next.label.word, features: ["itemsLabel"] },
    placeholder && { name: placeholder, features: ["placeholder", "untitledDate"] }
  ]
    .filter(Boolean)
    .map((proposal) => ({ ...proposal, isMade: true, passage: statement }));
}

/** Proposes the noun phrases that name what is due: 申込書は, 写真の申込締切は. */
export function proposeDueObjects({ statement, start, end, after }) {
  return listNearPhrases(statement, { start }).flatMap((phrase) => {
    const name = phrase.text.replace(AMOUNT, "").replace(DEADLINE_SUFFIX, "");
    const tail = statement.maskedText.slice(phrase.end);
    const isObject =
      phrase.end <= start
        ? /^(?:は|を(?!書)|について)[^を§]{0,16}§/.test(tail)
        : /^[をは]/.test(tail);
    if (phrase.start >= end + after.length || (name === "" && !DEADLINE_WORD.test(phrase.text)))
      return [];
    if (name === "")
      return {
        name: phrase.text,
        features: ["sentence", "subject"],
        isMade: true,
        passage: statement
      };
    const features =
      (isObject || FEE.test(name) || FORM.test(name)) && !NOT_A_THING.test(name)
        ? listFeatures({ dueObject: true, knownItem: isKnownItem(name), fee: FEE.test(name) })
        : [
            "sentence",
            ...listFeatures({
              occasion: isEventName(name) && /^(?:で|から|の(?:ため|時間))/.test(tail)
            })
          ];
    return { name, features, passage: statement };
  });
}

/** Names a day after the things to bring on it: "空き箱", "はさみ・のり", "はさみなど". */
export function proposeItemTitle(itemProposals, { statement, role }) {
  const items = itemProposals.filter(
    ({ name, features }) =>
      !AMOUNT.test(name) && sumWeights(features, ITEM_WEIGHTS) >= THRESHOLDS.itemInTitle
  );
  if (items.length === 0) return [];
  const contents = items.filter(({ name }) => !name.endsWith("封筒"));
  const names = [...new Set((contents.length > 0 ? contents : items).map(({ name }) => name))];
  return [
    {
      name: names.length > MAX_ITEM_COUNT_IN_TITLE ? `${names[0]}など` : names.join("・"),
      features: listFeatures({
        requestedItems: true,
        knownItem:
          names.some(isKnownItem) || items.some(({ features }) => features.includes("submit")),
        due: role === "deadline"
      }),
      passage: statement
    }
  ];
}
