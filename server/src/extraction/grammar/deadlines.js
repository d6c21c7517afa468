import { ITEM_WORDS, findWords } from "../vocabulary/words.js";
import { DATE_PLACEHOLDER, findRequestedItems, findUsedItems, getLastNounList } from "./items.js";
import { combinePatterns } from "./patterns.js";
import { OBJECT_PARTICLE, getLastNounPhrase, getTextBefore } from "./phrases.js";

// `before` and `after` are the parts of a sentence on each side of one date.

export const DEADLINE_WORD = /締め?切|〆切|しめ[切き]|期限/;
const DEADLINE_SUFFIX = combinePatterns([
  // "までに", "17時必着"
  /^[^、。を]{0,10}?(?:まで ?(?:に|と|です|で|、|!|$)|迄|必着)/,
  // "の朝に担任へ提出"
  /^[^、。を]{0,3}に(?:担任[へに])?ご?提出/,
  // "に持たせてください"
  /^に(?:学校[へに])?(?:持たせ|ご?持参)/,
  // "が申込締切です"
  /^ ?[がをは]?(?:提出|申し?込み?)?(?:締め?切|〆切|期限)/
]);
// "は9時までに登園" is the start of an event.
const ARRIVAL_TIME = /^[^。]{0,8}\d(?:時|分|半|:\d\d)までに(?:登[園校]|集合|お越し|来)/;
// Each pattern, with the noun that names the action in a title.
const ACTIONS = [
  [/提出|お出し|出して/, "提出"],
  [/申し?込/, "申し込み"],
  [/返却|返して|お返し/, "返却"],
  [/入金|納入|振り?込|支払/, "支払い"],
  [/回答|入力/, "回答"]
];
// "参加される方は", "欠席の場合は"
const NOT_AN_OBJECT = /(?:方|かた|場合|際|人|家庭|者|今月|提出|^申し?込み?)は、?$/;
// The end of "申込書の提出期限は"
const DEADLINE_SUBJECT =
  /(?:の?(?:提出|申し?込み?|回答)?の?(?:締め?切り?|〆切|期限)日?|の(?:提出|申し?込み?|回答))は、?$/;
// The end of "申込書を担任へご提出"
const ACTION_ON_OBJECT =
  /を(?:[^を、]{0,10}(?:[にへで]|まで)、?)?[ごお]?(?:提出|出し|返|申|納|回答|入金)/;
const BRING_REQUEST = /持たせ|持参|持って|お持ち|用意|準備/;
const ENCLOSING_VERB = /を(?:入れ|添え|そえ)て/;
const MONEY = /^お金$|^代金$|\d円$/;
// What follows the subject in "作品展に出品", "写真の注文" and "申込書を配布"
const SUBJECT_MARKER =
  /[にへ](?:出品|応募|参加)|の(?:申し?込|参加|注文|購入|販売)|を(?:配[布付]|お?配り|お渡し|購入|注文)/;
// "締切の申込書は", just after the date
const OBJECT_AFTER_DEADLINE_WORD = /^(?:締め?切り?|〆切)の(.{2,20}?)[はを]/;
// What follows the object in "調査票は、" and "申込書に必要事項をご記入"
const FORM_MARKER = /は、|に(?:必要事項を)?ご?記入/;
const QUOTATION = /「(.{2,20}?)」/;
// How many characters at the end of a clause are searched.
const DEADLINE_WORD_SEARCH_LENGTH = 8;
const ACTION_SEARCH_LENGTH = 20;

export function isDeadline(before, after) {
  if (ARRIVAL_TIME.test(after)) return false;
  return (
    DEADLINE_SUFFIX.test(after) || DEADLINE_WORD.test(before.slice(-DEADLINE_WORD_SEARCH_LENGTH))
  );
}

function findAction(clause) {
  const ending = clause.slice(-ACTION_SEARCH_LENGTH);
  const [, action] = ACTIONS.find(([pattern]) => pattern.test(ending)) ?? [];
  return action;
}

/** Returns the nouns that name what is due. */
function findObjects(before, after) {
  if (DEADLINE_SUBJECT.test(before)) return getLastNounList(before.replace(DEADLINE_SUBJECT, ""));
  const followingObjects = getLastNounList(getTextBefore(after, ACTION_ON_OBJECT));
  if (followingObjects.length > 0 && !ENCLOSING_VERB.test(after)) return followingObjects;
  const subject = after.match(OBJECT_AFTER_DEADLINE_WORD)?.[1];
  if (subject) return [subject];
  if (NOT_AN_OBJECT.test(before)) return [];
  return getLastNounList(
    getTextBefore(before, OBJECT_PARTICLE) || getTextBefore(before, FORM_MARKER)
  );
}

/** "封筒に300円を入れて提出" asks for both the envelope and the money. */
function findEnclosedItems(sentence) {
  const text = getTextBefore(sentence, ENCLOSING_VERB);
  const contents = getLastNounPhrase(text);
  if (contents === "") return [];
  const container = getLastNounPhrase(getTextBefore(text.slice(0, -contents.length), /に$/));
  return container ? [container, contents] : [contents];
}

/**
 * Returns the `subject` (or null), the `items` to bring and the `action` (or null) of a deadline.
 */
export function parseDeadline(before, after, paragraph) {
  const action = findAction(after) ?? findAction(before) ?? null;
  const statedItems = findRequestedItems(before + DATE_PLACEHOLDER + after);
  // "空き箱を使います。11日までに持たせてください。" names its items in the sentence before.
  const refersBack = statedItems.length === 0 && BRING_REQUEST.test(after);
  const requestedItems = refersBack ? findUsedItems(paragraph) : statedItems;
  const objects = requestedItems.length > 0 ? requestedItems : findObjects(before, after);
  const subject = objects.filter((object) => !MONEY.test(object)).join("・") || null;
  if (requestedItems.length > 0) return { subject, items: requestedItems, action: null };
  const isHandedIn = action === "提出" || action === "返却" || BRING_REQUEST.test(after);
  return {
    subject,
    items: isHandedIn ? [...objects, ...findEnclosedItems(before + after)] : [],
    action
  };
}

/** Returns what a paragraph is about, for a deadline whose own sentence does not say, or null. */
export function findParagraphSubject(text) {
  const subject = getLastNounPhrase(getTextBefore(text, SUBJECT_MARKER));
  if (subject) return subject;
  return text.match(QUOTATION)?.[1] ?? findWords(text, ITEM_WORDS)[0]?.word ?? null;
}
