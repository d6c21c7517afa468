const MAX_LINE_LENGTH = 300;

// Applied in order. Each rule rewrites a printed variant or an OCR confusion as one standard form.
const REWRITE_RULES = [
  [/\s+/g, " "],
  [/[~∼〰]+/g, "〜"],
  [/[･·•]/g, "・"],
  [/(?<!\d),|,(?!\d{3})/g, "、"],
  [/(?<=\d)@(?=[月日])/g, ""],
  [/(?<=\d)[ノンプメ/]{1,3}(?=\d)/g, "/"],
  // A slash that was lost or read as 7: 1119(金), 1/712(水)
  [/(?<![\d/月:])(1[0-2]|[1-9])(?:\/?7)?([12]\d|3[01])(?= ?\([月火水木金土日]\))/g, "$1/$2"],
  [/〔|\{/g, "("],
  [/〕|\}/g, ")"],
  [/ ?\( ?/g, "("],
  [/ \)/g, ")"],
  [/ ?([〜、・:]) ?/g, "$1"],
  // Letters and strokes in place of digits
  [/(?<![A-Za-z])[lI|!](?= ?[lI|!\dOo]? ?(?:[月日]|[:/] ?[\dlI|]|\([月火水木金土日]))/g, "1"],
  [/(?<=\d ?|\d ?[月/:] ?)[lI|](?![A-Za-z])/g, "1"],
  [/(?<=\d:?)[Oo〇]{2}|(?<=\d:)[Oo〇]{2}/g, "00"],
  [/(?<=\d:?)[Oo〇](?![A-Za-z])/g, "0"],
  [/(?<=\d ?)[曰目白](?=\(.\))|(?<=\d ?)曰/g, "日"],
  [/(?<=\d);(?=\d\d)/g, ":"],
  [
    /[メ〆しルンヌXx×/ゞ乄]切(?![れっら手符])り?|締め?切り?|しめ切り?|しめきり/g,
    normalizeDeadlineWord
  ],
  [/(?<!\d)(1\d)['.・]?([0-5]\d)(?= ?下校)/g, "$1:$2"],
  [/[!|](?=\d{1,2}年)/g, "1"],
  [/(?<![ァ-ヶー])[ー―-](?=斉|輪車|年生)/g, "一"],
  // A circled number before a date, which NFKC has turned into a digit: ①6月3日
  [/(?<=^| )(?:[2-9](?=[1-9]月\d)|1(?=[3-9]月\d)|[1-9](?=1[0-2]月\d))/g, ""],
  // Alignment padding inside dates and times
  [/(?<![\d/:])([123]) (\d)(?= ?(?:[月日時]|[:/] ?\d|\([月火水木金土日]))(?! ?日[時程])/g, "$1$2"],
  [/(?<=\d ?[月/] ?[123]|:\d) (?=\d(?![\d:]))/g, ""],
  [/^(\d{1,2})日? ([火水木金土]|月(?! ?(?:\d{1,2} ?日|の|行事|予定|号)))(?= )/, "$1日($2)"],
  [/(?<=\d) (?=[年月時分円/]|日(?![時程])|がつ)/g, ""],
  [/(?<=\d[月/]|\dがつ|令和|午[前後]) (?=\d)|(?<=\d年) (?=\d{1,2}月)|(?<=\d時) (?=\d{1,2}分)/g, ""],
  // Brackets of a weekday
  [/(?<=\d日?) ?[[<〈【C]([月火水木金土日])[)\]>〉】]/g, "($1)"],
  [/(?<=\d日?)\(([月火水木金土日])[\]>】}」]/g, "($1)"],
  [/(?<=\d日?)\(([月火水木金土日])(?![^(]{0,4}\))/g, "($1)"],
  [/(?<=\d日) ?([月火水木金土日])\)/g, "($1)"],
  // The wave dash of a range
  [/(?<=\d[日時分]|\(.\)|[:/]\d\d?) ?[ー一へ―−.〜-]{1,4} ?(?=\d|午[前後])(?<!\d\.)/g, "〜"],
  [/(?<=:\d\d)(?:[ー一へ]|\.{2,4})(?= |$)|(?<=:\d\d)(?=\d{1,2}:\d\d)|(?<=\d)\.{3}(?=\d)/g, "〜"],
  [/(?<=\([月火水木金土日]\))(?=\d{1,2}日?\([月火水木金土日]\))/g, "〜"],
  [/([一二三四五六七八九十]{1,2})月([一二三四五六七八九十]{1,3})日/g, convertKanjiDate]
];

function normalizeDeadlineWord(word) {
  return /^(?:締|しめ|し切り)/.test(word) ? word : "〆切";
}

function convertKanjiNumber(text) {
  const [tens, ones] = text.includes("十") ? text.split("十") : [null, text];
  const toDigit = (character) => (character ? "一二三四五六七八九".indexOf(character) + 1 : 0);
  return (tens === null ? 0 : toDigit(tens) || 1) * 10 + toDigit(ones);
}

function convertKanjiDate(_match, month, day) {
  return `${convertKanjiNumber(month)}月${convertKanjiNumber(day)}日`;
}

/** Rewrites a recognized line so that the rest of the grammar needs one spelling of each form. */
export function normalizeText(text) {
  const boundedText = text.normalize("NFKC").slice(0, MAX_LINE_LENGTH).trim();
  return REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    boundedText
  );
}
