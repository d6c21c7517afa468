import { combinePatterns } from "./patterns.js";

const ITEMS_LABEL = combinePatterns([
  // 持 and 物 with their usual misreadings
  /[持特待侍]ち?[物牧]|もちもの|持ちもの|もち物/,
  /持参(?:する)?(?:物|品|もの)|[持も]って(?:くる|いく|来る)(?:物|もの)/,
  /(?:準備|用意|じゅんび)(?:する|していただく)?(?:物|品|もの)/,
  /必要な(?:物|もの)|提出物|所持(?:品|用具)|携行品/
]);
// The words of each label, by its name. The first match wins.
const LABEL_WORDS = {
  items: ITEMS_LABEL,
  rainDate: /予備日|雨天(?:時|順延|延期)?|(?:雨天|順延|延期)の場合は?|再?順延日|延期日/,
  deadline: combinePatterns([
    // "申込締切", "提出期限"
    /(?:申し?込み?|提出|回答|納入|応募)?(?:締め?切り?日?|〆切日?|期限|しめ(?:きり|切り?))/,
    // "申込 6月9日まで"
    /申し?込み?(?=[ :】].{0,12}まで)/
  ]),
  date: combinePatterns([
    /[一-龠]{0,4}日時/,
    /(?:開催|実施)?(?:期日|日程|日にち|日付|期間|月日)/,
    /(?:開催|実施|販売|受付|予定|活動)日/,
    /にちじ|ひにち|とき(?=[ :】])/
  ]),
  // "開始時刻", but not 下校時刻 or 受付時間, which are not the start of the event.
  time: /(?!下校|降園|解散|受付|終了|[応対]{2})[一-龠]{0,2}時[間刻]|じかん|集合|開演/,
  location: /[一-龠]{0,2}場所|ばしょ|会場|行き?先|目的地|ところ(?=[ :】])/,
  audience: /対象(?:者|学年|児)?/,
  other: combinePatterns([
    /申し?込み?(?:方法)?(?=[ :】])/,
    /費用|参加費|会費|内容|服装|その他|備考|目的|ねらい|講師|解散|主催|連絡先|定員/,
    /お?問い?合わ?せ先?/
  ])
};
// Short labels are often letter-spaced: "日 時", "持 ち 物".
const SPACED_LABEL = /^(.{0,3}?)([日期場会時対費内服持]) ?(ち)? ([時日程所場間象用容装物])/;
// A number or a bullet, then an opening bracket, which may be read as く: "3.", "◆【"
const LABEL_PREFIX = String.raw`^(?:\(?\d{1,2}[.)、]? ?|[^\p{L}\d]{1,3}|\S )?[【〈<《≪[(くぐ]{0,2}`;
// A closing bracket, a separator, or the start of a date or of a check box: "】", ":"
const LABEL_END = String.raw`(?:[】〉>》≫\])]{1,2}:? ?|[:;.…・ ]{1,6}|$|(?=\d|令和|[□口]))`;
const LABELS = Object.entries(LABEL_WORDS).map(([name, words]) => ({
  name,
  pattern: new RegExp(`${LABEL_PREFIX}(?<word>${words.source})${LABEL_END}`, "u")
}));
const INLINE_LABEL_END = combinePatterns([
  /[】〉>》≫\]]{1,2}:?|[:;.… ]|$/,
  // 持ち物 needs no separator, unless a particle makes it part of a sentence.
  /(?<=[持も]ち(?:物|もの))(?![にはのをがもとや、。検])/
]);
// "遠足 持ち物:水筒", "(準備物 のり)"
const INLINE_ITEMS_LABEL = new RegExp(
  `[【〈<《≪[(]{0,2}(?:${ITEMS_LABEL.source})(?:${INLINE_LABEL_END.source})`
);

/**
 * Parses a line that starts with a field label, such as "3 持ち物 水筒" or "【場所】体育館". Returns
 * `{ name, word, value }`, where `name` is a key of LABEL_WORDS and `word` is as printed, or null.
 */
export function parseLabel(text) {
  const compactText = text.replace(SPACED_LABEL, "$1$2$3$4");
  for (const { name, pattern } of LABELS) {
    const match = compactText.match(pattern);
    if (match) return { name, word: match.groups.word, value: compactText.slice(match[0].length) };
  }
  return null;
}

export const hasDateLabel = (text) => parseLabel(text)?.name === "date";

export const isLabelOnly = (text) => parseLabel(text)?.value === "";

/** Splits text at a 持ち物 label anywhere in it. `itemText` is null when there is no label. */
export function splitAtItemsLabel(text) {
  const match = text.match(INLINE_ITEMS_LABEL);
  if (!match) return { leadingText: text, itemText: null };
  return {
    leadingText: text.slice(0, match.index),
    itemText: text.slice(match.index + match[0].length)
  };
}
