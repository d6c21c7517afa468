import { countMatches } from "../collections.js";
import { maskWords } from "./nounPhrases.js";
import { combinePatterns } from "./patterns.js";
import { hasPredicate, trimSymbols, unquote } from "./sentences.js";
import { THINGS, hasItemEnding } from "./words.js";

const MIN_ITEM_LENGTH = 2;
const MAX_ITEM_LENGTH = 24;
// In masked text. と and や are conjunctions only after a script other than hiragana.
const ITEM_SEPARATOR =
  /[、・/ □■○〇●◎☆★◆◇。+①-⑳]|及び|\.(?!\d)|(?<=[^ぁ-ん])(?:と|や|または|および)(?=..)/g;
const BRACKETED_LIST = /\(([^()]{1,80})\)/g;
const UNCLOSED_BRACKET = /\([^()□]*(?=□|$)/g;
// Marks a bracket as a sentence: "名前を書く".
const INSTRUCTION = /[。はを]|ため|場合/;
// "特になし", "水筒不要", the person who brings what follows, or text without a letter
const NOT_AN_ITEM =
  /^(?:特に|とくに)?(?:なし|無し|ありません)$|不要|いりません|^(?:保護者(?:の方へ?)?|児童|園児|[子こ]ども|お子さ[んま]|全員|各自|以上|その他|など|下校|降園|参加費)$|^[^\p{L}]*$|^[\d一二三]+[つ枚本個人回輪冊].{0,2}$/u;
// Where things are handed in: "玄関の箱", "回収ボックス"
const DROP_BOX = /(?:(?:玄関|廊下|昇降口|室|前)の(?:.い)?|回収)(?:箱|かご|ポスト|ボックス)$/;
const ITEM_AFFIX = combinePatterns(
  [
    // Whose or which one it is: "保護者:", "いつもの", "6月分の"
    /^[^:]{1,8}:|^(?:参加者)?全員|^[み皆]な?さん(?=..)/,
    /^(?:お子(?:様|さん|さま)|自分|ご家庭|いつも|\d+月分?|\d学期|[前後]期|記入済み|こ)の(?=..)/,
    /(?:など|等|(?<!湯)のみ|だけ|の(?:両方|すべて|\d[点つ])|を?ご?(?:持参|着用)で?|必要)$/
  ],
  "g"
);
// The end of a verb that was cut at a kana which looks like a particle: "ふくガーゼ"
const VERB_FRAGMENT = /^[ぁ-ん]{0,2}[いくたる]([^ぁ-ん].{2,})$/;
// "2枚", "8色組", "各1本"
const QUANTITY =
  /\(?各?\d[\d〜]*(?:[枚本個冊つ合足組色袋箱着]|まい|ほん|こ|さつ|セット|色組)(?:程度|ずつ|分)?\)?$/;

/** The end of the name of a paper to hand in. */
export const FORM =
  /(?:[^図科辞]書|[票届状]|(?<!お)願|(?:希望|予定|計画|出欠|指導|チェック)表|用紙|カレンダー|調査|調べ|名簿|アンケート)$/;
/** An amount of money: "1,500円". */
export const AMOUNT = /\d[\d,]{0,6}円/;

export const removeQuantity = (text) => text.replace(QUANTITY, "");

export const isKnownItem = (text) => hasItemEnding(removeQuantity(text));

export const isPlausibleItem = (text) =>
  (text.length >= MIN_ITEM_LENGTH || isKnownItem(text)) &&
  text.length <= MAX_ITEM_LENGTH &&
  !NOT_AN_ITEM.test(removeQuantity(text)) &&
  !DROP_BOX.test(text);

/** An item that names money is its amount: バス代260円 gives 260円. */
export function getItemName(text) {
  const name = text.match(AMOUNT)?.[0] ?? unquote(text.replace(ITEM_AFFIX, ""));
  const [, head] = name.match(VERB_FRAGMENT) ?? [];
  return THINGS.has(head) ? head : name;
}

function splitList(text) {
  const separators = [...maskWords(text).matchAll(ITEM_SEPARATOR)];
  const starts = [0, ...separators.map((match) => match.index + match[0].length)];
  return starts.map((start, index) => text.slice(start, separators[index]?.index));
}

/** A bracket that lists known items names a container's contents; one with a quantity stays, and any other is an instruction. */
function expandBrackets(text) {
  return text.replace(BRACKETED_LIST, (bracket, contents) => {
    const parts = splitList(contents);
    const knownCount = countMatches(parts, isKnownItem);
    const isList = parts.length >= 2 && knownCount >= parts.length / 2;
    if (removeQuantity(contents) === "") return bracket;
    return isList && !INSTRUCTION.test(maskWords(contents)) ? `、${contents}、` : "";
  });
}

/** Splits a printed list, such as the value of a 持ち物 label, into items. */
export function parseItemList(text) {
  return splitList(expandBrackets(text).replace(UNCLOSED_BRACKET, ""))
    .map((part) => getItemName(trimSymbols(part)))
    .filter(
      (part) =>
        isPlausibleItem(part) && !hasPredicate(part) && !/を|[^ぁ-ん]は./.test(maskWords(part))
    );
}

/** Tells whether unlabeled text is a list of things to bring. */
export function isItemList(text) {
  const items = parseItemList(text);
  const knownCount = countMatches(items, isKnownItem);
  return knownCount > 0 && knownCount >= items.length / 2 && !hasPredicate(text);
}
