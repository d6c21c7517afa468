import { countMatches } from "../../collections.js";
import { ITEM_WORDS, endsWithWord } from "../vocabulary/words.js";
import { replaceDates } from "./dates.js";
import { combinePatterns } from "./patterns.js";
import {
  getLastNounPhrase,
  getTextBefore,
  isSentence,
  maskWords,
  removeBrackets,
  trimSymbols
} from "./phrases.js";

/** Replaces a date in a sentence, so that its digits and brackets are not taken for an item. */
export const DATE_PLACEHOLDER = "当日";

const MIN_ITEM_LENGTH = 2;
const MAX_ITEM_LENGTH = 24;
const ITEM_SEPARATOR = /[、・/ □■○●◎。]|\.(?!\d)/;
// A □ that was read as a kanji or a kana: "口水筒", but not ロープ.
const CHECK_BOX = /(?<=^| )[口ロ](?![ーッ拭ふ])/g;
const BRACKETED_LIST = /\(([^()]{1,80})\)/g;
// Marks a bracket as a sentence: "名前を書く".
const INSTRUCTION = /[。はを]|ため|場合/;
// "特になし", "水筒不要", or text without a letter
const NOT_AN_ITEM = /^(?:特に)?(?:なし|無し|ありません)$|不要|いりません|^[^\p{L}]*$/u;
// What may stand between an item and its verb: "学校に", "袋に入れて", "必ず"
const RECIPIENT_OR_TIME = "(?:[^、。を]{0,20}?(?:[にへはで]|入れて)、?|必ず|各自)";
const BRING = "(?:持たせ|もたせ|持参|持って[きこく来]|もって[きこく]|持ち(?:くだ|下)|用意|準備)";
const BRING_VERB = combinePatterns(
  [
    // "水筒を必ず持たせて"
    new RegExp(`[をも]、?${RECIPIENT_OR_TIME}?[ごお]?${BRING}`),
    // "空き箱がありましたら、ご持参"
    new RegExp(`が(?:ありましたら|あれば)、?ご?${BRING}`),
    // "軍手が必要です"
    /が必要(?:です|にな|とな)|が[い要]ります/,
    // "水着のご用意を"
    /のご?(?:用意|準備|持参)を/
  ],
  "g"
);
// "牛乳パックを2本使います"
const USE_VERB = /を(?:\d.{1,2})?使|が必要|を持ち帰/;
// Matches the text after BRING_VERB.
const NEGATED_REQUEST = combinePatterns([
  // "ないでください", "する必要はありません"
  /^.{0,6}(?:ないで|必要は(?:あり|ござい)ません|不要|なくて)/,
  // "します", as in 用意します: the school supplies it.
  /^(?:し|いたし|致し|してい|しており)ます/
]);
// "水筒はいりません"
const NEGATED_ITEM = /[はも](?:いりません|要りません|不要|必要(?:あり|ござい)ません|持たせないで)/;
const ET_CETERA = /(?:など|等)$/;
// "水筒と帽子". After hiragana, と and や are part of a word.
const CONJUNCTION = /[、・]|(?<=[^ぁ-ん])(?:と|や|など|および|及び)/g;
const VERB_ENDING = /[しりきいて]$/;
// Words before a comma that are not the first item of a list: "なお", "記名のうえ"
const ADVERB = /^(?:また|なお|さて|当日|必ず|各自|.*(?:うえ|ます|ですが|場合))$/;
// "持ち物は、水筒と帽子です"
const STATED_ITEMS = /(?:持ち物|準備物|必要な(?:物|もの))は、?(.{2,80}?)(?:です|となり|になり)/;
// "集金額は1,200円"
const AMOUNT = /(?:集金額?|金額|代金|参加費用?)[はが]、?(\d[\d,]{0,6}円)/;

const isItem = (text) =>
  ITEM_WORDS.has(text) ||
  (text.length >= MIN_ITEM_LENGTH && text.length <= MAX_ITEM_LENGTH && !NOT_AN_ITEM.test(text));

/** A bracket that lists known items names a container's contents; any other is an instruction. */
function expandBrackets(text) {
  return text.replace(BRACKETED_LIST, (_match, contents) => {
    const parts = contents.split(ITEM_SEPARATOR);
    const knownCount = countMatches(parts, (part) => ITEM_WORDS.has(part));
    const isList = parts.length >= 2 && knownCount >= parts.length / 2;
    return isList && !INSTRUCTION.test(maskWords(contents)) ? `、${contents}、` : "";
  });
}

/** Splits a printed list, such as the value of a 持ち物 label, into items. */
export function parseItemList(text) {
  const [listText] = removeBrackets(expandBrackets(text.replace(CHECK_BOX, "□"))).split("※");
  return listText
    .split(ITEM_SEPARATOR)
    .map((part) => trimSymbols(part).replace(ET_CETERA, ""))
    .filter((part) => isItem(part) && !isSentence(part));
}

/** Tells whether unlabeled text is a list of things to bring. */
export function isItemList(text) {
  const items = parseItemList(text);
  const knownCount = countMatches(items, (item) => endsWithWord(item, ITEM_WORDS));
  return knownCount > 0 && knownCount >= items.length / 2;
}

function splitAtConjunctions(text) {
  const separators = [...maskWords(text).matchAll(CONJUNCTION)];
  const starts = [0, ...separators.map((match) => match.index + match[0].length)];
  return starts.map((start, index) => text.slice(start, separators[index]?.index));
}

/** Returns the list of nouns that ends the text: "当日は水筒、帽子とタオル" gives all three. */
export function getLastNounList(text) {
  const parts = splitAtConjunctions(removeBrackets(text).replace(ET_CETERA, ""));
  const nouns = [];
  for (const part of parts.reverse()) {
    const noun = getLastNounPhrase(part);
    const isClause = nouns.length > 0 && noun !== part && VERB_ENDING.test(maskWords(noun));
    if (noun === "" || isClause || ADVERB.test(noun)) break;
    nouns.unshift(noun);
    const isFirstOfList = noun !== trimSymbols(part);
    if (isFirstOfList) break;
  }
  return nouns.filter(isItem);
}

/** Finds what a sentence asks the family to bring: 〜を持たせてください, 〜をご用意ください. */
export function findRequestedItems(sentence) {
  const text = replaceDates(sentence, DATE_PLACEHOLDER);
  const requestedItems = [...text.matchAll(BRING_VERB)]
    .filter((match) => !NEGATED_REQUEST.test(text.slice(match.index + match[0].length)))
    .flatMap((match) => getLastNounList(text.slice(0, match.index)));
  const statedItems = getLastNounList(text.match(STATED_ITEMS)?.[1] ?? "");
  const amount = text.match(AMOUNT)?.[1];
  return [...requestedItems, ...statedItems, ...(amount ? [amount] : [])];
}

/** Finds what a lesson will use or the child brings home: 牛乳パックを2本使います. */
export const findUsedItems = (text) => getLastNounList(getTextBefore(text, USE_VERB));

/** Reads the value of an item label or column, which is a list or a request. */
export function parseItemField(text) {
  const requestedItems = isSentence(removeBrackets(text)) ? findRequestedItems(text) : [];
  return requestedItems.length > 0 ? requestedItems : parseItemList(text);
}

/** Finds what a sentence says not to bring: 水筒はいりません. */
export function findNegatedItems(sentence) {
  return getLastNounList(getTextBefore(sentence, NEGATED_ITEM));
}
