import { isEventName } from "../../japanese/eventNames.js";
import { removeTopicSuffix } from "../../japanese/headings.js";
import { AMOUNT, FORM, removeQuantity } from "../../japanese/itemLists.js";
import { combinePatterns } from "../../japanese/patterns.js";
import { findDismissalTime, findOtherTimes, findTimes } from "../../japanese/times.js";
import { startsModifier } from "../details/describeRequest.js";
import { listOwnItems } from "../details/listOwnItems.js";
import { listFeatures, matchFeatures } from "../scoring.js";
import { addFeatures, createGeneratedProposal, createProposal, isGenericName } from "./wording.js";

// Each pattern matches the masked text after a phrase.
export const PHRASE_ROLES = {
  held: combinePatterns([
    // "を行います", "を、下記のとおり実施します"
    /^[をも]、?(?:(?![しっい]て|し、)[^を。]){0,30}?(?:行[いうわなっ]|おこな|実施|開催|挙行|予定|[計企]画|迎え|開[きく]|ひら[きく])/,
    /^を、?(?:§+[にはのら]*)?(?:し(?:ます|たい)|いたします|致します|する)/,
    // "が始まります", "は6/9から始まります"
    /^[がも]、?(?:[§¤]+.{0,3})?(?:行われ|おこなわれ|開催|実施|開かれ|始ま(?!りました)|はじま|スタート|予定)(?!ません)/,
    /^は、?§+[^を。§]{0,12}(?:始ま|はじま|行[いわ]|実施|開催)/,
    // In "9日に内科検診、11日に歯科検診を行います", the verb is shared.
    /^に[^、。を]{0,10}(?:参加|出[演場])|^を?、§.*(?:行い|実施)/
  ]),
  exists:
    /^(?:[がも]、?(?:[§¤]+.{0,3})?)?(?:あ[りる]|ござい|入り|決まり|や[りる])(?!ません|と)|^[にへ](?:行[きく]|いき|出かけ|でかけ|出発)/,
  predicate:
    /^(?:です(?!が)|で、|なんだ|だって|らしい|だよ|だそう|[とに](?:な[りっる]|し|いたし|させ)|の予定|(?:いた|致)?します|[。!]|$)/,
  topic: /^(?:[はも]|について|につきまして|ですが|って|、? ?§)/,
  object: /^を/
};
// The text between a date and the noun that it modifies: "の", "に予定していた"
const MODIFIER =
  /^(?:まで)?の(?:¤+の)?$|^(?:に|から)?(?:予定|実施|開催|行われ|行う|始まる)[^、。]{0,10}$/;
// What the things are for: "図工で", "リース作りのため", "収穫を行いますので"
const PURPOSE = /^(?:で(?!す)|の?ため|に使|[をが][^、。]{1,6}ので)/;
// What the things are put in: "封筒に入れて", "袋にまとめて"
const CONTAINER = /^[にへ]お?(?:入れ|まとめ|はさ[んみ]|包[んみ])/;
// A verb that names the event together with its object: 教材を配布します is 教材配布.
const ACTION =
  /^[をはが](?:[^を。§]*§+)?[^を。§]{0,12}?(配[布付り]|回収|集めま|販売|売りま|撮影|展示|返却|受付|開始|始ま|スタート|からです|終了|終わり(?=ます)|再開|持ち帰|引き落と|返金|お休み|(?:あ|い|要)りません(?!ので|から|が))/;
const ACTION_NOUNS = {
  配り: "配布",
  集めま: "回収",
  売りま: "販売",
  始ま: "開始",
  スタート: "開始",
  からです: "開始",
  終わり: "終了",
  持ち帰: "の持ち帰り",
  引き落と: "の引き落とし",
  ありません: "なし",
  いりません: "なし",
  要りません: "なし"
};
// 遠足を開始します is only 遠足, but 給食 and 保育 go on every day.
const DAILY_SERVICE = /給食|弁当|バス|保育|授業$|[学前後]期$|活動?$|練習|学童/;
const MILESTONE = /終了|終わり|再開|お休み|りません/;
// The end of "参観の日程" and "作品展の申込締切"
const ASPECT =
  /(?:の|(?<=[^ぁ-ん]))(?:日程|日時|詳細|当日|(?:開催|実施)(?:予定)?日)$|の折$|(?<=[書票届表])の(?:提出日|返送)$|(?<=[診査会式観練])の日$|(?<=.)の?(?:(?:ご?(?:提出|回答|返却|納入|注文)|お?申し?込み?|受付)の?)?(?:締め?切り?|〆切|しめきり|期限)日?$|(?<=..)の(?:お?申し?込み?|ご?参加|ご?注文|ご?提出)(?:用?(?:封筒|袋))?$/;
// In phrases. Bounds the work on a sentence that has many dates.
const MAX_PHRASE_DISTANCE = 6;
const MAX_ITEM_COUNT_IN_TITLE = 2;

export const getPhraseName = ({ text }) =>
  removeQuantity(removeTopicSuffix(text.replace(AMOUNT, ""))).replace(ASPECT, "");

/** Returns the noun of the verb whose object or subject the phrase is, or "". */
function findAction(phrase, tail, isBeforeDate) {
  const [clause, action] = tail.match(ACTION) ?? [];
  if (!action || (isBeforeDate && !clause.includes("§"))) return "";
  // "15時に終わります" gives a time, and not the last day.
  const isTimeOfDay = /^[^。]*¤[^、。]{0,3}(?:終わ|始ま|です)/.test(tail);
  const isRedundant =
    isEventName(phrase.text) && !MILESTONE.test(action) && !DAILY_SERVICE.test(phrase.text);
  // 集金はありません and 変更はありません call nothing off.
  const isIdle = action.endsWith("りません") && !DAILY_SERVICE.test(phrase.text);
  return isRedundant || isIdle || isTimeOfDay ? "" : (ACTION_NOUNS[action] ?? action);
}

function listNearPhrases({ statement: { phrases }, start }) {
  const nextIndex = phrases.findLastIndex((phrase) => phrase.end <= start) + 1;
  return phrases
    .map((phrase, index) => ({ ...phrase, distance: Math.abs(index + 0.5 - nextIndex) }))
    .filter(({ distance }) => distance < MAX_PHRASE_DISTANCE);
}

/** `items` are the names of what the sentence asks for on the date. */
function proposePhrase(phrase, { statement, role, start, end, before, after }, items) {
  const { maskedText } = statement;
  const tail = maskedText.slice(phrase.end);
  const isBefore = phrase.end <= start;
  const name = getPhraseName(phrase);
  const action = role === "deadline" ? "" : findAction(phrase, tail, isBefore);
  if (isGenericName(name) && !(action && DAILY_SERVICE.test(name))) return [];
  const purpose = role === "deadline" && PURPOSE.test(tail);
  // The verb of a purpose is not that of the deadline.
  const roles = purpose ? [] : matchFeatures(PHRASE_ROLES, tail);
  const isTopicOfNextDate = !isBefore && /^[^、。§]*は、?§/.test(tail);
  const otherClause =
    phrase.end <= start - before.length || phrase.start >= end + after.length || isTopicOfNextDate;
  const features = listFeatures({
    besideDate: phrase.distance < 1,
    topicBeforeDate: isBefore && roles.includes("topic"),
    modifiedByDate: !isBefore && MODIFIER.test(maskedText.slice(end, phrase.start)),
    otherClause,
    continuative: /[しちりげい]$/.test(name) && /^[、§]/.test(tail) && !isEventName(name),
    afterOtherDate: isBefore && /§[^、。§はを]*$|§は$/.test(maskedText.slice(0, phrase.start)),
    purpose,
    feeBesideForm: AMOUNT.test(phrase.text) && items.some((item) => FORM.test(item)),
    container: CONTAINER.test(tail),
    inModifier: startsModifier(tail),
    requested: items.includes(phrase.text),
    oneOfItems: items.length > 1 && items.includes(phrase.text),
    hasAspect: name !== phrase.text
  });
  const proposal = createProposal(isGenericName(name) ? name + action : name, statement, [
    "ownPhrase",
    ...features,
    ...roles
  ]);
  if (!action) return [proposal];
  // 新しい教科書配布 is no word, so the name alone competes with it.
  const actionFeatures = listFeatures({ action, modifiedAction: /[のい]./.test(name) });
  return [
    { ...addFeatures(proposal, actionFeatures), title: name + action },
    ...(/配/.test(action) ? [addFeatures(proposal, ["handedOut"])] : [])
  ];
}

/** Names a day after the things to bring on it: "はさみ・のり", "はさみなど". */
function proposeItemList(items, statement) {
  const names = items
    .filter((name) => !AMOUNT.test(name) && !name.endsWith("封筒"))
    .map(removeQuantity);
  if (names.length < 2) return [];
  const name = names.length > MAX_ITEM_COUNT_IN_TITLE ? `${names[0]}など` : names.join("・");
  return [createGeneratedProposal(name, statement, ["itemList"])];
}

/** Proposes each noun phrase of a date's sentence, and the list of its items. */
export function proposeFromSentence(mention) {
  const items = listOwnItems(mention);
  const phrases = listNearPhrases(mention).flatMap((phrase) =>
    proposePhrase(phrase, mention, items)
  );
  // In "学童はお休みです", お休み alone would read as a day without school.
  const isAction = ({ name }) => phrases.some((other) => other.title === other.name + name);
  return [
    ...phrases.filter((phrase) => !isAction(phrase)),
    ...proposeItemList(items, mention.statement)
  ];
}

/** A sentence directly under a lone date is about it: "9/1〜9/3", and then "臨時休業とします". */
export function proposeFromNextSentence({ statement: { next, section } }) {
  if (next?.type !== "sentence" || next.section !== section || next.mentions.length > 0) return [];
  const mention = { statement: next, start: 0, end: 0, before: "", after: next.text };
  return listNearPhrases(mention)
    .flatMap((phrase) => proposePhrase(phrase, mention, []))
    .map((proposal) => addFeatures(proposal, ["underDate"]));
}

/** A day may be named after its dismissal time, its payment, its list of items or its label. */
export function proposeFallbacks({ statement, role, after, isOpening }, text) {
  const { next, label, type, paragraph, section, sourceText } = statement;
  const isItemsDay =
    !label &&
    (paragraph.block.dayLines || !section.topic) &&
    type === "line" &&
    !findTimes(text).startTime &&
    next?.label?.name === "items";
  const names = {
    dismissal: findDismissalTime(text) && findOtherTimes(text)[0].replace(/[には、 ]/g, ""),
    debit: type === "sentence" && /引き?落/.test(text) && "引き落とし",
    collection: /集金袋[にで]|円.*集めま/.test(sourceText) && "集金",
    reopening:
      /閉鎖|休[校園業]/.test(section.heading?.text ?? "") &&
      after.match(/^からは?.{0,8}(登[校園])/)?.[1].concat("再開"),
    itemsLabel: isItemsDay && next.label.word,
    anyApplication:
      role === "deadline" &&
      /申し?込|応募/.test(sourceText) &&
      (isOpening ? "受付開始" : "申込締切"),
    placeholder: { date: "行事", deadline: label?.word }[label?.name]
  };
  return listFeatures(names).map((feature) => ({
    ...createGeneratedProposal(names[feature], statement, [feature]),
    isComplete: true
  }));
}
