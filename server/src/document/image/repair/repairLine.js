import { calculateSum } from "../../../collections.js";
import { CERTAIN_CONFIDENCE, ILLEGIBLE_CONFIDENCE } from "../../document.js";
import { applyRule, normalizeSpelling, normalizeWidth } from "../../passages.js";
import { removeTrailingPicture } from "./removeTrailingPicture.js";
import { repairMarks } from "./repairMarks.js";
import { repairWords } from "./repairWords.js";

// Each weekday, then the characters that it is misread as.
const MISREAD_WEEKDAYS = [
  "日曰目旦昌晶H",
  "月用有朋肌",
  "火炎人大丈灭",
  "水氷永求",
  "木本未末森",
  "金全侖釜",
  "土士寺圭上二十+±"
];
const WEEKDAY_RULES = MISREAD_WEEKDAYS.map(([weekday, ...misreadings]) => [
  new RegExp(`(?<=\\d日? ?\\()[${misreadings.join("")}](?=\\))|^[${misreadings.join("")}]$`, "g"),
  weekday
]);

// Each rule rewrites text that no sheet prints. They apply in order.
const BRACKET_RULES = [
  [/\{|[〈《]\(|[〈《]{2}(?=.\))|(?<!\([^)]*)〈(?=[^()〈〉》>]{2,40}\)[^〉》>]*$)/g, "("],
  [/(?<=\d日?) ?[([<〈【Cて]([月火水木金土日])[)\]>〉】」!]/g, "($1)"],
  [/(?<=^【[^()]{2,30})\)$/g, "】"],
  // A lost bracket: "9日(水", then "9日水)"
  [/(?<=\d日?)\(([月火水木金土日](?![^(]{0,4}\))|[^\d()](?=[~〜]\d))/g, "($1)"],
  [/(?<=\d日) ?て?([月火水木金土日]|(?<=月\d\d?日て?)[^\d()迄頃~〜])\)/g, "($1)"]
];
const WORD_RULES = [
  [/[今合念信叙](?=和 ?\d{1,2} ?年)/g, "令"],
  [/(?<=[年時期週])[問聞閒](?![題い合])/g, "間"],
  [/^(?:\/\/|′′|["ガヶ])$/g, "〃"],
  [/(?<![ァ-ヶー])[メルンヌXx×/ゞ乄](?=切(?![れっら手符]))/g, "〆"],
  // A common name of toddlers' groups, whose small marks are misread with high confidence
  [/[びぴ][よょ][びぴ][よょ]/g, "ぴよぴよ"],
  [/(?<=第\d{1,3})[口ロ□]/g, "回"],
  // Katakana that stand alone among kanji: ー年生, 図エ室
  [/(?<![ァ-ヶー])ー(?=斉|輪車|年生|学期)/g, "一"],
  [/(?<=[一-龠])エ(?![ァ-ヶー])/g, "工"],
  [/(?<=[A-Z])l(?![a-z])|(?<![a-z])[l|](?=[A-Z])/g, "I"],
  // A bold o, taken for a disc
  [/(?<=[A-Za-z])\(●\)(?=[A-Za-z])/g, "o"],
  [/(?<=水泳|ニット|赤白|紅白|体育|通学|カラー)[帆幅峠坊]|[帆幅](?=子)/g, "帽"],
  [/(?<![令昭平])和(?=[糸白缶下])/g, ""],
  [/(?<=\d)\.(?=\d{3}円)/g, ","],
  [/(?<=ください|[まで]す)o/g, "。"]
];
const DIGIT_RULES = [
  // A 1 read as a stroke, before a unit or another digit of a date: l2月, ll月, but not April
  [
    /(?<![A-Za-z]{2}|[A-HJ-Za-km-z])(?:[lIj|]|(?<![ぁ-ん])!)(?= ?[lI|!\dOo]{0,2} ?(?:[月日年]|学[期年]|[:/] ?[\dlI|]|\([月火水木金土日]))/g,
    "1"
  ],
  [/(?<![^\d月/ ])[』】](?=\d?[月日])/g, "1"],
  [
    /(?<=\d[:/ ]?)[Oo〇]{1,3}(?![A-Za-z])|(?<=\d:\d?)[ロ□]{1,2}|(?<=\d)[ロ□](?=\d*円)/g,
    (letters) => "0".repeat(letters.length)
  ],
  [/(?<=\d ?)[曰目白晶昌旦自百](?=\(.\))|(?<=\d ?)曰/g, "日"],
  // A 日 that has lost its thin horizontal strokes: 5月1611(土)
  [/(?<=月\d\d?)11(?=\()/g, "日"],
  // A 1 that touches its 日: 3旧(月)
  [/旧(?=\([月火水木金土日]\))/g, "1日"],
  // A round digit read twice: 6@月
  [/(?<=\d)[@&$]+(?=[月日])/g, ""],
  // Small 月 and 日 between the large digits of a poster: 6且12g
  [/(?<!\d)(1[0-2]|[1-9])[且』]([123]?\d)(?![\d日(])[^\d ]{0,4}/g, "$1月$2日"],
  // A slash read as kana, read as 7, or lost: 9ノ13, 1/712(水), 1119(金)
  [/(?<=\d)(?:[ノンプメ/]{2,3}|[ノンプメ])(?=\d)/g, "/"],
  [/(?<![\d/月:])(1[0-2]|[1-9])(?:\/?7)?([12]\d|3[01])(?=\([月火水木金土日]\))/g, "$1/$2"],
  // A circled number before a date, read as a digit: ①6月3日
  [
    /(?<=^|[ )])(?:[2-9](?=[1-9]月\d)|1(?=[3-9]月\d)|[1-9](?=1[0-2]月\d|令和))/g,
    (digit) => "①②③④⑤⑥⑦⑧⑨"[digit - 1]
  ]
];
const RANGE_RULES = [
  // A wave dash read as a kana or dots: "9日へ11日"
  [/(?<=\d[日時分]|\(.\)|[:/]\d\d?) ?[ー一へ.~-]{1,4} ?(?=\d|午[前後])(?<!\d\.)/g, "〜"],
  // A lost wave dash: 9日(水)11日(金)
  [/(?<=\([月火水木金土日]\))(?=\d{1,2}日?\([月火水木金土日]\))/g, "〜"],
  // Between two hours, as is any one letter but a conjunction: 10時ン11時
  [/(?<=\d時)(?![とやか半限間])\p{L}?(?=\d\d?時(?!間))/gu, "〜"]
];
const RULES = [...BRACKET_RULES, ...WEEKDAY_RULES, ...WORD_RULES, ...DIGIT_RULES, ...RANGE_RULES];

const MEANINGFUL_CHARACTER = /[\p{L}\d〜○〇〃]/u;
// One dash of a dashed frame, read as a letter.
const FRAME_DASH = /^[lI]$/;
const NEVER_NOISE = /\d[月日/:]|切|^(?:\d\d?|[月火水木金土日〃])$|^[ぁ-ヶー一-龠]{3,}$/;

/** Normalizes a recognized line and repairs its misread characters. Exact text is only normalized. */
export function repairLine(line) {
  const passage = normalizeWidth(line);
  if (passage.confidences.every((confidence) => confidence >= CERTAIN_CONFIDENCE)) {
    return normalizeSpelling(passage);
  }
  const repaired = RULES.reduce(
    (result, rule) => applyRule(result, rule, CERTAIN_CONFIDENCE),
    repairMarks(passage)
  );
  return removeTrailingPicture(repairWords(normalizeSpelling(repaired)));
}

/** Tells whether a repaired line is probably an illustration or a stain read as characters. */
export function isNoise({ text, confidences }) {
  if (!MEANINGFUL_CHARACTER.test(text) || FRAME_DASH.test(text)) return true;
  const meanConfidence = calculateSum(confidences, Number) / confidences.length;
  return meanConfidence < ILLEGIBLE_CONFIDENCE && !NEVER_NOISE.test(text);
}
