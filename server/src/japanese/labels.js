import { combinePatterns } from "./patterns.js";
import { LIST_MARK } from "./sentences.js";

/** These words also start titles and sentences, so they are labels only before a separator. */
const requireSeparator = ({ source }) => new RegExp(String.raw`(?:${source})(?=[ :】〉>\])])`);

// The words of each label, by its name. No two names share a word.
const LABEL_WORDS = {
  items: combinePatterns([
    /(?:の|当日の|主な|(?:お子さ[んま]|保護者|児童|園児|生徒|子ども)の)?(?:お?持ち?物|もちもの|持ちもの|もち物)(?:等|など|・服装)?/,
    /(?:当日)?ご?持参(?:する|いただく)?(?:物|品|もの|書類|用具)等?|[持も](?:って(?:くる|いく|来る|行く)|たせる)(?:物|もの)/,
    /(?:各自で?|当日)?ご?(?:準備|用意|じゅんび|ようい)(?:する|して(?:いただく|ほしい)|いただく)?(?:物|品|もの)/,
    /(?:全日程?|各回|毎回)?共通(?:の持ち物)?(?=[:】])|(?:毎回|各回)の持ち物/,
    /(?:必要な|いる|お持ちいただく|使用する|使う)(?:物|もの)|必要書類|提出(?:物|書類|するもの)|所持(?:品|用具)|携行品|服装(?:・持ち物)?|ふくそう/,
    requireSeparator(/荷物|道具|用意|持参/)
  ]),
  amount: /(?:集金|納入|引き?落と?し?|振替|合計)?金額|集金額/,
  fee: /(?:参加)?費用|参加[費料]|会費|材料費|代金/,
  rainDate:
    /(?:雨天)?予備日|[雨荒]天(?:時|順延|延期)?|(?:雨天?|順延|延期)の場合は?|再?順延日|延期日/,
  deadline: combinePatterns([
    /(?:申し?込み?|提出|回答|納入|応募|出欠|注文|返却)?(?:締め?切り?日?|〆切り?日?|期限|しめ(?:きり|切り?))/,
    /(?:申し?込み?|受付|募集|応募|提出)期[間日]|提出日/,
    requireSeparator(/お?申し?込み?(?:方法)?/)
  ]),
  oldDate: combinePatterns([
    /変更前|延期前|訂正前|当初(?:の?予定)?/,
    requireSeparator(/[旧誤](?:日程)?/)
  ]),
  issueDate: /(?:送信|受信|配信|投稿)日時?|(?:送信|受信|配信)(?=[ :])|発行日|Date|Sent/,
  date: combinePatterns([
    /(?:[一-龠]{0,4})日時(?:・場所)?/,
    /(?:開催|実施|新しい)?(?:期日|会期|日程|日にち|日付|期間|月日)|[一-龠]{2}期間(?<!(?:申込|受付|募集|応募|提出)期間)/,
    /(?:開催|実施|販売|受付|(?:[一-龠]{2})?予定|活動|旅行|試験|審査)日|変更後(?:の日程)?|延期後|訂正後|にちじ|ひにち/,
    requireSeparator(/[新正](?:日程)?|とき|いつ/)
  ]),
  dismissal: /(?:下校|降園|お迎え)(?:予定)?時[間刻]|(?:下校|降園)(?=[:】])/,
  // "開始時刻", but not 受付時間, which is not the start of the event.
  time: /(?:開[始催演]|集合|実施|活動|登[校園])?時[間刻]|じかん|集合|開演|(?:登[校園]|出発)(?=[:】])/,
  location: combinePatterns([
    /(?:[一-龠]{0,2}|出す)場所|ばしょ|会場|行き?先|宿泊先|目的地/,
    requireSeparator(/ところ/)
  ]),
  audience: /(?:利用|参加)?対象(?:者|学年|児)?|たいしょう/,
  subject: /件名|題名|タイトル|Subject/,
  other: combinePatterns([
    /内容|その他|備考|目的|ねらい|講師|解散|帰着|主催|連絡先|定員|献立|差出人|宛先|注意事項|提出先|議題|種目|宿題|(?:回収)?品目/,
    requireSeparator(/出欠/),
    /(?:受付|解散|終了|開館|利用日?・?|[応対]{2})時[間刻]|お?問い?合わ?せ先?/
  ])
};
const NAMED_WORDS = Object.entries(LABEL_WORDS)
  .map(([name, words]) => `(?<${name}>${words.source})`)
  .join("|");
const OPENING = "[【〈<《≪[(「]{0,2}";
const CLOSING = String.raw`[】〉>》≫\])』]{1,2}:? ?`;
// A label ends at a closing bracket, a separator, a date or a check box.
const LABEL = new RegExp(
  String.raw`^${OPENING}(?:${NAMED_WORDS})(?:\([^()\d]{1,12}\))?(?:${CLOSING}|[:;.…・→/ ]{1,6}|$|(?=\d|令和|□|(?<=対象)[小中幼乳未]|(?<=持ち物)[ァ-ヶ]|\(\d\)))`
);
// Inside a line a label needs a colon or brackets. 持ち物 needs only not to be part of a sentence.
const INLINE_LABEL = new RegExp(
  String.raw`(?:(?<=[ 、。/)])|(?=[【〈<《≪[]))${OPENING}(?:${NAMED_WORDS})(?::|[】〉>》≫\]])|(?<!当日|さん|さま|保護者)の持ち物(?=[:→])|${OPENING}(?<![のな・日])(?:持ち物|もちもの|準備物)(?![にはのをがもとや、。検等な・)])`,
  "g"
);

/**
 * Parses a line that starts with a field label, such as "3 持ち物 水筒" or "【場所】体育館". Returns
 * `{ name, word, valueStart }`, where `name` is a key of LABEL_WORDS and `word` is as printed, or
 * null.
 */
export function parseLabel(text) {
  const unmarkedText = text.replace(LIST_MARK, "").replace(/^\d(?=\D)/, "");
  const match = unmarkedText.match(LABEL);
  if (!match) return null;
  const [name, word] = Object.entries(match.groups).find(([, value]) => value !== undefined);
  return {
    name,
    word: word.replace(/^の/, ""),
    valueStart: text.length - unmarkedText.length + match[0].length
  };
}

export const isLabelOnly = (text) => parseLabel(text)?.valueStart === text.length;

/** Returns the offsets of the labels after the start of a line: "6/9 遠足 持ち物:水筒". */
export function findInlineLabels(text) {
  const searchStart = parseLabel(text)?.valueStart ?? 1;
  return [...text.matchAll(INLINE_LABEL)]
    .map(({ index }) => index)
    .filter((index) => index >= searchStart);
}
