import { ITEM_WORDS, endsWithWord } from "../vocabulary/words.js";
import { replaceDates } from "./dates.js";
import {
  getLastNounPhrase,
  getTextBefore,
  isSentence,
  maskWords,
  removeBrackets,
  trimSymbols
} from "./phrases.js";
import { combinePatterns } from "./patterns.js";

const MAX_ITEM_LENGTH = 24;
const ITEM_SEPARATOR = /[、・/ □■○●◎。]|\.(?!\d)/;
const CHECK_BOX = /(?<=^| )[口ロ](?![ーッ拭ふ])/g;
const BRACKETED_LIST = /\(([^()]{1,80})\)/g;
const INSTRUCTION = /[。はを]|ため|場合/;
const NOT_AN_ITEM = /^(?:特に)?(?:なし|無し|ありません)$|不要|いりません|^[^\p{L}]*$/u;
const RECIPIENT_OR_TIME = "(?:[^、。を]{0,20}?(?:[にへはで]|入れて)、?|必ず|各自)";
const BRING = "(?:持たせ|もたせ|持参|持って[きこく来]|もって[きこく]|持ち(?:くだ|下)|用意|準備)";
const BRING_VERB = combinePatterns(
  [
    new RegExp(`[をも]、?${RECIPIENT_OR_TIME}?[ごお]?${BRING}`),
    new RegExp(`が(?:ありましたら|あれば)、?ご?${BRING}`),
    /が必要(?:です|にな|とな)|が[い要]ります/,
    /のご?(?:用意|準備|持参)を/
  ],
  "g"
);
const USE_VERB = /を(?:\d.{1,2})?使|が必要|を持ち帰/;
const NEGATED_REQUEST = combinePatterns([
  /^.{0,6}(?:ないで|必要は(?:あり|ござい)ません|不要|なくて)/,
  // 用意します: the school supplies it.
  /^(?:し|いたし|致し|してい|しており)ます/
]);
const NEGATED_ITEM = /[はも](?:いりません|要りません|不要|必要(?:あり|ござい)ません|持たせないで)/;
const CONJUNCTION = /[、・]|(?<=[^ぁ-ん])(?:と|や|など|および|及び)/g;
const VERB_ENDING = /[しりきいて]$/;
const ADVERB = /^(?:また|なお|さて|当日|必ず|各自|.*(?:うえ|ます|ですが|場合))$/;
const STATED_ITEMS = /(?:持ち物|準備物|必要な(?:物|もの))は、?(.{2,80}?)(?:です|となり|になり)/;
const AMOUNT = /(?:集金額?|金額|代金|参加費用?)[はが]、?(\d[\d,]{0,6}円)/;

const isItem = (text) =>
  ITEM_WORDS.has(text) ||
  (text.length >= 2 && text.length <= MAX_ITEM_LENGTH && !NOT_AN_ITEM.test(text));

/** A bracket that lists known items names a container's contents; any other is an instruction. */
function expandBrackets(text) {
  return text.replace(BRACKETED_LIST, (_match, contents) => {
    const parts = contents.split(ITEM_SEPARATOR);
    const knownCount = parts.filter((part) => ITEM_WORDS.has(part)).length;
    const isList = parts.length >= 2 && knownCount * 2 >= parts.length;
    return isList && !INSTRUCTION.test(maskWords(contents)) ? `、${contents}、` : "";
  });
}

/** Splits a printed list, such as the value of a 持ち物 label, into items. */
export function parseItemList(text) {
  const [listText] = removeBrackets(expandBrackets(text.replace(CHECK_BOX, "□"))).split("※");
  return listText
    .split(ITEM_SEPARATOR)
    .map((part) => trimSymbols(part).replace(/(?:など|等)$/, ""))
    .filter((part) => isItem(part) && !isSentence(part));
}

/** Tells whether unlabeled text is a list of things to bring. */
export function isItemList(text) {
  const items = parseItemList(text);
  const knownCount = items.filter((item) => endsWithWord(item, ITEM_WORDS)).length;
  return knownCount > 0 && knownCount * 2 >= items.length;
}

/** Returns the list of nouns that ends the text: "当日は水筒、帽子とタオル" gives all three. */
export function getLastNounList(text) {
  const plainText = removeBrackets(text).replace(/(?:など|等)$/, "");
  const separators = [...maskWords(plainText).matchAll(CONJUNCTION)];
  const starts = [0, ...separators.map((match) => match.index + match[0].length)];
  const parts = starts.map((start, index) => plainText.slice(start, separators[index]?.index));
  const nouns = [];
  for (const part of parts.reverse()) {
    const noun = getLastNounPhrase(part);
    const isClause = nouns.length > 0 && noun !== part && VERB_ENDING.test(maskWords(noun));
    if (noun === "" || isClause || ADVERB.test(noun)) break;
    nouns.unshift(noun);
    if (noun !== trimSymbols(part)) break;
  }
  return nouns.filter(isItem);
}

/** Finds what a sentence asks the family to bring: 〜を持たせてください, 〜をご用意ください. */
export function findRequestedItems(sentence) {
  const text = replaceDates(sentence, "当日");
  const requestedItems = [...text.matchAll(BRING_VERB)]
    .filter((match) => !NEGATED_REQUEST.test(text.slice(match.index + match[0].length)))
    .flatMap((match) => getLastNounList(text.slice(0, match.index)));
  const statedItems = getLastNounList(text.match(STATED_ITEMS)?.[1] ?? "");
  return [...requestedItems, ...statedItems, ...(text.match(AMOUNT)?.slice(1) ?? [])];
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
  const match = sentence.match(NEGATED_ITEM);
  return match ? getLastNounList(sentence.slice(0, match.index)) : [];
}
