import { WEEKDAY_NAMES } from "../candidates/printedSheet.js";

const ENGLISH_WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const HEISEI_YEAR_OFFSET = 1988;
const KANJI_DIGITS = "〇一二三四五六七八九";
const KANJI_NUMBER = `[${KANJI_DIGITS}十]{1,3}`;

/** Parses 一 to 九十九, and digits in sequence, such as 二三. */
function parseKanjiNumber(text) {
  const digits = text.replace(/^十/, "一十").replace(/十$/, "〇").replace("十", "");
  return Number([...digits].map((digit) => KANJI_DIGITS.indexOf(digit)).join(""));
}

// PDFs use some radicals in place of kanji, and NFKC leaves these.
const RADICALS = "⻑⻘⻄⻝⻭⻩⺠⻨⻤⻫⻯⻲";
const RADICAL_KANJI = "長青西食歯黄民麦鬼斉竜亀";

const PUNCTUATION_RULES = [
  [new RegExp(`[${RADICALS}]`, "g"), (radical) => RADICAL_KANJI[RADICALS.indexOf(radical)]],
  [/\s+/g, " "],
  [/[~∼〰]+/g, "〜"],
  [/[･·•]/g, "・"],
  [/[⇒➡⇨]|->|=>/g, "→"],
  // A comma, except in 1,200
  [/(?<!\d),|,(?!\d{3})/g, "、"],
  [/(?<=\d)、(?=\d{3}円)/g, ","],
  // Some letters are punctuated with ，and ．
  [/(?<=[ぁ-ん])\.(?!\.)|(?<=.[ァ-ヶー一-龠]\)?)\.(?![.\d])/g, "。"],
  [/^(?![◆◇■□○◎★☆♪▼〒])\p{So}/gu, "●"],
  // A heading at the start of a line, and a message that is quoted whole
  [/^〔([^〕\d]+)〕/g, "【$1】"],
  [/^「([^「」]*(?:ます|ください)[^「」]*)」$/g, "$1"],
  [/[〈<](\d)[〉>]/g, "($1)"],
  [
    /[❶-❿]/g,
    (mark) => String.fromCharCode(mark.charCodeAt(0) - "❶".charCodeAt(0) + "①".charCodeAt(0))
  ],
  [/〔/g, "("],
  [/〕/g, ")"],
  [/ (?=[()」』])|(?<=[(「『]) /g, ""],
  [/ ?([〜、・:→]) ?/g, "$1"]
];

const NUMBER_RULES = [
  // 六月十二日, 十二日(土), 令和九年, 午前九時三十分
  [
    new RegExp(
      `${KANJI_NUMBER}(?=月${KANJI_NUMBER}日|月号|月の|日\\([月火水木金土日]|時${KANJI_NUMBER}分|時半|時[かよ〜])|(?<=[${KANJI_DIGITS}十][月時]|令和|午[前後]|\\)[〜・、])${KANJI_NUMBER}(?=[日分年時])`,
      "g"
    ),
    (number) => String(parseKanjiNumber(number))
  ],
  // The number of a field or a session, on its own: "三 持ち物" and "第二回 6/9"
  [
    /^[一二三四五六七八九](?= \p{L}{2})|(?<=(?:^| )第)[一二三四五六七八九十]{1,2}(?=回(?: |$))/gu,
    (number) => String(parseKanjiNumber(number))
  ],
  // The number of a list's row: "一、日時", but not "一、二年生"
  [
    /^([一二三四五六七八九])[、.] ?(?![一二三四五六七八九])/g,
    (_match, number) => `${parseKanjiNumber(number)}. `
  ],
  [/平成 ?(\d\d?) ?年/g, (_match, year) => `${HEISEI_YEAR_OFFSET + Number(year)}年`],
  [/(?<=\d)ねん/g, "年"],
  [/(?<=\d)くみ/g, "組"],
  [/ごぜん(?= ?\d)/g, "午前"],
  [/(?:ごご|よる)(?= ?\d)/g, "午後"],
  [/(\d?)正午/g, (_match, digit) => (digit ? `${digit} 12:00` : "12:00")],
  [/(?<=\d)じ(?=から|はん|\d|〜|に|まで| |$)/g, "時"],
  [/(?<=時\d\d?)[ふぷ]ん/g, "分"]
];

const PADDING_RULES = [
  // Letter-spaced words: 実 施 日, 持 ち 物
  [
    /(?<![\p{L}\d])[一-龠そと](?: (?!第)[一-龠ちのきころ])+(?![\p{L}])/gu,
    (word) =>
      /^[月火水木金土日 ]+$/.test(word) && word !== "月 日" ? word : word.replaceAll(" ", "")
  ],
  // A letter-spaced title: も ち つ き 大会
  [/(?<![\p{L}\d])(?:[ぁ-ヶー] ){3,}(?=\p{L})/gu, (word) => word.replaceAll(" ", "")],
  // A letter-spaced label that touches its value: "対 象小学生", "と き6月9日"
  [/(?<=^\P{L}{0,3})(?:対 象|場 所|会 場|と き)/gu, (label) => `${label.replace(" ", "")} `],
  // Between the two digits of a full-width number: "1 2月", "1 5日", then "6月1 5" and "9:3 0"
  [/(?<=(?<![\d/:])1) (?=[0-2] ?月)/g, ""],
  [/(?<![\d/:])([123]) (\d)(?= ?(?:[日時]|[:/] ?\d|\([月火水木金土日]))(?! ?日[時程])/g, "$1$2"],
  [/(?<=\d ?[月/] ?[123]) (?=\d ?(?:[日(〜]|$))|(?<=:\d) (?=\d(?![\d:]))/g, ""],
  // Day and weekday columns without rules: "9 水 歯科健診"
  [/^(\d{1,2})日? ([火水木金土]|月(?! ?(?:\d{1,2} ?日|の|行事|予定|号)))(?= )/g, "$1日($2)"],
  // Between a number and its unit, but not a numbered label: "6 月 9 日", "9時 30分", "1 日時"
  [
    /(?<=\d) (?=年(?![少中長間])|[分円/]|月(?![日謝曜])|時(?![間刻])|日(?![時程付曜]|にち)|がつ)/g,
    ""
  ],
  [/(?<=\d[月/]|\dがつ|令和|午[前後]|泊) (?=\d)/g, ""],
  [/(?<=\d年) (?=\d{1,2}月)|(?<=\d時) (?=\d{1,2}分)/g, ""],
  // A numbered label whose first character was taken for the unit of its number: "3日 程"
  [/^(\d)\(?([日時金])\)? ?([程時間額])(?=[ :]|$)/g, "$1 $2$3"],
  // A year in both calendars: 令和9年(2027年), 2027(令和9)年
  [/(?<=\d)年?\((?:20\d\d|(?:令和|R)?\d{1,2})年?\)年?(?=\d{1,2}月)/g, "年"]
];

const DATE_RULES = [
  // Posters: 7/24 SAT, 7/24土, 7.24(土), 24日【土】
  [
    /(?<=\d日?)[ (]?(sun|mon|tue|wed|thu|fri|sat)\b\.?\)?/gi,
    (_match, name) => `(${WEEKDAY_NAMES[ENGLISH_WEEKDAYS.indexOf(name.toLowerCase())]})`
  ],
  [/(?<=\d日|\d[/.]\d\d?) ?([月火水木金土日])(?= |$|〜|\d{1,2}[:時])/g, "($1)"],
  [
    /(?<![\d.])(1[0-2]|0?[1-9])\.(\d{1,2})(?=\([月火水木金土日][)・曜祝]| ?[月火水木金土日]曜)/g,
    "$1/$2"
  ],
  [/(?<=\d日?) ?[[<〈【]([月火水木金土日])[\]>〉】]/g, "($1)"],
  [/(?<!\d)(20\d\d)-(\d\d?)-(\d\d?)(?!\d)/g, "$1/$2/$3"],
  // 火曜日(19日)
  [/(?<!\d日?)([月火水木金土日])曜日?\((\d{1,2}日)\)/g, "$2($1)"],
  // A dash or a triangle in place of a wave dash
  [/(?<=\d[日時分]|\(.\)|[:/]\d\d?) ?[ー―−–—▶►-] ?(?=\d|午[前後])/g, "〜"],
  // Hours with one unit: 10〜12時
  [/(?<![\d:/月])(\d{1,2})[〜-](?=\d{1,2}時(?![間限]))/g, "$1時〜"],
  // A month that labels its days: 2月:10日
  [/(?<=\d月):(?=\d{1,2}日)/g, ""],
  // A leader
  [/ ?[.・]{2,} ?/g, " "],
  // Numbered sessions: ①6/12(土)②6/19(土)
  [
    /(?<=(?:①|\(1\))[\d/()月火水木金土日②-⑳、 ]{3,80}\))[、 ]?(?:\([2-9]\)|[②-⑳]) ?(?=\d{1,2}[月/日])/g,
    "・"
  ],
  // Days listed with slashes: 6/12(土)/13(日)
  [/(?<=\([月火水木金土日]\))\/(?=\d{1,2}日?\()/g, "・"],
  // The columns of a row: 6月9日(水)/遠足/水筒
  [/(?:\||\/(?!\d))(?<=\([月火水木金土日]\)(?:[/|].{0,60})?.)/g, " "],
  // The number of a line that starts with its day: 2.20日(月)
  [/^(\d)\.(?=\d{1,2}日)/g, "$1. "],
  // Days listed with dots: 6.13.20日
  [/(?<![\d.R和])\d{1,2}(?:\.\d{1,2})+(?=日)/g, (days) => days.replaceAll(".", "・")],
  [/^同上$/g, "〃"]
];

/**
 * Rewrites the variants that sheets print, so that the grammar needs one spelling of each. A rule
 * is a global pattern and its replacement, and the rules apply in order to NFKC text.
 */
export const SPELLING_RULES = [
  ...PUNCTUATION_RULES,
  ...NUMBER_RULES,
  ...PADDING_RULES,
  ...DATE_RULES
];
