import { WEEKDAY_NAMES } from "../../candidates/printedSheet.js";

const MAX_LINE_LENGTH = 300;
const ENGLISH_WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const KANJI_DIGITS = "一二三四五六七八九";

// Each rule is a pattern and its replacement. The groups, and the rules in them, apply in order.

const PUNCTUATION_RULES = [
  [/\s+/g, " "],
  [/[~∼〰]+/g, "〜"],
  [/[･·•]/g, "・"],
  // A comma, except in 1,200
  [/(?<!\d),|,(?!\d{3})/g, "、"],
  [/[〔{]/g, "("],
  // 〉 is a misread ) when it closes a (
  [/[〕}]|(?<=\([^()〈《<]{1,40})[〉》](?![^(]{0,40}\))/g, ")"],
  [/ ?\( ?/g, "("],
  [/ \)/g, ")"],
  [/ ?([〜、・:]) ?/g, "$1"]
];

const MISREAD_WORD_RULES = [
  // 年問 for 年間
  [/(?<=[年時期週])[問聞閒](?![題い合])/g, "間"],
  [/(?<=\d)(?:和年|ねん)/g, "年"],
  [/(?<=\d)くみ/g, "組"],
  // A ditto mark
  [/^(?:\/\/|′′|同上)$/g, "〃"],
  [/(?<=\d ?)下[槻枚核検桜]/g, "下校"],
  // メ切 for 〆切
  [/(?:[メルンヌXx×/ゞ乄]切|〆切り)(?![れっら手符])/g, "〆切"],
  // ー斉 for 一斉
  [/(?<![ァ-ヶー])[ー―-](?=斉|輪車|年生)/g, "一"]
];

const MISREAD_DIGIT_RULES = [
  // A 1 read as a stroke, before a unit or another digit of a date: l2月
  [
    /(?<![A-Za-z])[lI|!](?= ?[lI|!\dOo]{0,2} ?(?:[月日年]|学[期年]|[:/] ?[\dlI|]|\([月火水木金土日]))/g,
    "1"
  ],
  // The same after a digit: 2l日
  [/(?<=\d ?|\d ?[月/:] ?)[lI|](?![A-Za-z])/g, "1"],
  // 9:OO for 9:00
  [/(?<=\d:?)[Oo〇]{1,2}(?![A-Za-z])/g, (letters) => "0".repeat(letters.length)],
  // 9目(水) for 9日(水)
  [/(?<=\d ?)[曰目白晶昌旦自百](?=\(.\))|(?<=\d ?)曰/g, "日"],
  [/(?<=\d);(?=\d\d)/g, ":"],
  // Small 月 and 日 between the large digits of a poster: 6且12g
  [/(?<!\d)(1[0-2]|[1-9])[且』]([123]?\d)(?![\d日(])[^\d ]{0,4}/g, "$1月$2日"],
  // A slash read as kana, read as 7, or lost: 9ノ13, 1/712(水), 1119(金)
  [/(?<=\d)[ノンプメ/]{1,3}(?=\d)/g, "/"],
  [/(?<![\d/月:])(1[0-2]|[1-9])(?:\/?7)?([12]\d|3[01])(?=\([月火水木金土日]\))/g, "$1/$2"],
  // A dismissal time without its colon, as in 1340下校
  [/(?<!\d)(1\d)['.・]?([0-5]\d)(?= ?下校)/g, "$1:$2"],
  // A dismissal time with a digit lost is removed, so that it is not read as a day: 13:4下校
  [/(?<![\d:])(?!\d{1,2}:\d\d ?下校)\d[\d:'.]{1,5} ?下校/g, " 下校 "],
  // A circled number before a date, which NFKC has turned into a digit: ①6月3日
  [/(?<=^| )(?:[2-9](?=[1-9]月\d)|1(?=[3-9]月\d)|[1-9](?=1[0-2]月\d|令和))/g, ""]
];

const PADDING_RULES = [
  // Between the two digits of a full-width number: "1 2月", then "6月1 5日" and "9:3 0"
  [/(?<![\d/:])([123]) (\d)(?= ?(?:[月日時]|[:/] ?\d|\([月火水木金土日]))(?! ?日[時程])/g, "$1$2"],
  [/(?<=\d ?[月/] ?[123]) (?=\d ?(?:[日(〜]|$))|(?<=:\d) (?=\d(?![\d:]))/g, ""],
  // Day and weekday columns without rules: "9 水 歯科健診"
  [/^(\d{1,2})日? ([火水木金土]|月(?! ?(?:\d{1,2} ?日|の|行事|予定|号)))(?= )/, "$1日($2)"],
  // Between a number and its unit: "6 月 9 日", "9時 30分"
  [/(?<=\d) (?=[年月時分円/]|日(?![時程])|がつ)/g, ""],
  [/(?<=\d[月/]|\dがつ|令和|午[前後]) (?=\d)/g, ""],
  [/(?<=\d年) (?=\d{1,2}月)|(?<=\d時) (?=\d{1,2}分)/g, ""],
  // Letter-spaced words: 実 施 日, 持 ち 物
  [
    /(?<![\p{L}\d])[一-龠そと](?: [一-龠ちのき])+(?![\p{L}\d])/gu,
    (word) => word.replaceAll(" ", "")
  ],
  // A year in both calendars: 令和9年(2027年), 2027(令和9)年
  [/(?<=\d)年?\((?:20\d\d|(?:令和|R)\d{1,2})年?\)年?(?=\d{1,2}月)/g, "年"]
];

const WEEKDAY_BRACKET_RULES = [
  // Posters: 7/24 SAT, 7/24土, 7.24(土), 24日【土】
  [/(?<=\d日?)[ (]?(sun|mon|tue|wed|thu|fri|sat)\b\.?\)?/gi, convertEnglishWeekday],
  [/(?<=\d日|\d[/.]\d\d?) ?([月火水木金土日])(?= |$|〜|\d{1,2}[:時])/g, "($1)"],
  [/(?<![\d.])(1[0-2]|[1-9])\.(\d{1,2})(?=\([月火水木金土日]\))/g, "$1/$2"],
  [/(?<=\d日?) ?[([<〈【C]([月火水木金土日])[)\]>〉】」]/g, "($1)"],
  // A lost bracket: "9日(水", then "9日水)"
  [/(?<=\d日?)\(([月火水木金土日](?![^(]{0,4}\))|[^\d()](?=〜\d))/g, "($1)"],
  [/(?<=\d日) ?([月火水木金土日]|(?<=月\d\d?日)[^\d()迄頃〜])\)/g, "($1)"]
];

const RANGE_RULES = [
  // A wave dash read as a dash, a kana or dots: "9日へ11日", then "9:00ー"
  [/(?<=\d[日時分]|\(.\)|[:/]\d\d?) ?[ー一へ―−.〜-]{1,4} ?(?=\d|午[前後])(?<!\d\.)/g, "〜"],
  [/(?<=:\d\d)(?:[ー一へ]|\.{2,4})(?= |$)|(?<=\d)\.{3}(?=\d)/g, "〜"],
  // A lost wave dash: 9:0011:00, then 9日(水)11日(金)
  [/(?<=:\d\d)(?=\d{1,2}:\d\d)/g, "〜"],
  [/(?<=\([月火水木金土日]\))(?=\d{1,2}日?\([月火水木金土日]\))/g, "〜"],
  // Any other run of dots is a leader
  [/ ?[.・]{2,} ?/g, " "]
];

function convertEnglishWeekday(_match, name) {
  return `(${WEEKDAY_NAMES[ENGLISH_WEEKDAYS.indexOf(name.toLowerCase())]})`;
}

/** Parses 一 to 九十九. */
function parseKanjiNumber(text) {
  const parseDigit = (character) => (character ? KANJI_DIGITS.indexOf(character) + 1 : 0);
  if (!text.includes("十")) return parseDigit(text);
  const [tens, ones] = text.split("十");
  return (parseDigit(tens) || 1) * 10 + parseDigit(ones);
}

// 六月十二日
const KANJI_DATE_RULE = [
  new RegExp(`([${KANJI_DIGITS}十]{1,2})月([${KANJI_DIGITS}十]{1,3})日`, "g"),
  (_match, month, day) => `${parseKanjiNumber(month)}月${parseKanjiNumber(day)}日`
];

const RULES = [
  ...PUNCTUATION_RULES,
  ...MISREAD_WORD_RULES,
  ...MISREAD_DIGIT_RULES,
  ...PADDING_RULES,
  ...WEEKDAY_BRACKET_RULES,
  ...RANGE_RULES,
  KANJI_DATE_RULE
];

/** Rewrites printed variants and OCR confusions, so that the grammar needs one spelling of each. */
export function normalizeText(text) {
  const boundedText = text.normalize("NFKC").slice(0, MAX_LINE_LENGTH).trim();
  return RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    boundedText
  );
}
