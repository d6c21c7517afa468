import { countMatches } from "../collections.js";
import { isAudienceOnly } from "./audience.js";
import { VARIANT_WORD, getBaseName, isEventName } from "./eventNames.js";
import { isItemList } from "./itemLists.js";
import { combinePatterns } from "./patterns.js";
import { hasOpenBracket, hasPredicate, removeBrackets, trimSymbols } from "./sentences.js";
import { removeTimes } from "./times.js";
import { EVENT_WORDS, findWords } from "./words.js";

// Words that belong to the title after them: "第3回", "2学期".
export const TITLE_PREFIX = /^(?:令和\d{1,2}年度|第\d{1,3}回|第?\d学期|[前後]期|PTA)$/;
/** Words that belong to the title before them. */
export const TITLE_SUFFIX = combinePatterns([
  // A bracket, or one character
  /^\(|^.$/,
  // "申込締切", "申し込み"
  /^(?:(?:申し?込み?|提出|受付|応募|注文|回答|清書|原稿|校内)?(?:締め?切り?|〆切|期限)日?|申し?込み?|提出日)$/,
  /^(?:予備日|教室|訓練|検査|[検健]診|大会|記録会|大作戦|練習会?|試走|活動|リハーサル|予行|準備|開始|終了|最終日|配[布付]|提出|週間|中止|延期|休[園所校館]|お休み)$/
]);
// Words that are no title alone: "午前中", "下校時刻", "2日目", symbols, one character.
const FILLER =
  /^(?:午[前後]中?|[AP]M|終日|[本翌当]日|毎[朝日]|明日|両日(?:とも)?|どちらも|いずれも|同時刻|平日|全日程|(?:児童の?|通常)?(?:下校|降園)(?:時[間刻])?|予定|日時|について|終了後|第[\d・]+.曜日?|.{0,2}初回|必着|予備|時間変更|各?戸配布|来月の予告|より|から|まで|[迄頃]|\d.{0,4}目|\d泊\d日|の?\d日間|[IVX]+|\P{L}*|.)$/u;
// One letter may be the first of a letter-spaced title, and digits may be grades.
const TITLE_FRAGMENT = /^(?:[1-6]+|\p{L})$/u;
// One of several sessions of an event: "第2回", "後半", "午前の部"
const SESSION_NAME =
  /^(?:第?[\d・]+回目?|[前後][半期]|.{0,4}(?:グループ目?|班|の部).?|.{1,12}(?:地区|方面))$/;
// "雨天決行", "別紙参照", "電話応対時間"
const REMARK =
  /^[小雨荒][天雨]|決行$|参照$|[応対]{2}時間|[にへ].*集合$|(?:学校|園|駅)[発着]$|^定員|^予備日なし|(?:^各?|組)教室$|^(?:会場|場所)は|にて$|のため$|^於|^(?:要|完全|事前)?予約(?:制|不要)?$/;
/** "保護者", "担任", "児童会", but not おみせやさん */
export const PERSON =
  /(?:[方者人様達氏]|(?<![や屋])さん|さま|たち|先生|担任|生徒|児童|園児|子ども|きょうだい|家庭|学校|本[校園]|年生|[組園]|(?:児童|生徒|子ども|自治|会.{1,4}委員)会)$/;
/** "於公民館", "体育館", "図書室" */
export const LOCATION =
  /^(?:場所|会場)|(?:にて|体育館|校庭|園庭|運動場|ホール|公園|センター|ハウス|会館|公民館|集会所|庁舎|事務所|役[所場]|球場|神社|境内|(?<![ぁ-ん])広場|グラウ?ンド|スタジアム|窓口|[小中]学校|[育稚]園|[^教休]室|各教室|集合)$/;
/** "国語", "図工「はこをつかって」" */
export const SUBJECT =
  /^.?(?:国語|算数|数学|理科|社会|生活科?|音楽|図工|体育|家庭科?|道徳|書写|英語|外国語|総合|学活|図書|こくご|さんすう|せいかつ|おんがく|ずこう|たいいく|どうとく|しょしゃ|がっかつ|朝の会|帰りの会|朝学習|朝読書|学級活動|[昼中]休み)(?:$|[ (「:・])/;
const DISH =
  /ご[は飯]|パン|牛乳|汁|スープ|サラダ|カレー|うどん|ライス|[煮丼麺]|和え|揚げ|炒め|焼き/g;
const SPECIAL_ENDING =
  /(?:テスト|検査|[健検]診|測定|訓練|参観|見学|遠足|[^の]会|[^の計公]式|の日|教室|休業日|けんさ|けんしん|そくてい|[をの].+かい)$/;
const MIN_ROUTINE_WORD_COUNT = 2;
const DATE_CAPTION = /^.{0,4}(?:開講|開催|実施|予定)日時?$|^.?(?:日時|期日|日程)$/;
// "役員会:会計報告"
const AGENDA = /^([^:()]+):(?=\D)(.+)/;
// The position before the 4 in "始業式4時間"
const LESSON_COUNT_AFTER_EVENT = /(?<=[式会定診査練])(?=\d時間)/;
// "始業式", "誕生会", but not 生徒会, which starts the names of its events.
const COMPLETE_EVENT = /.[式査定練診観]$|.(?<!生徒|児童)会$/;
const MIN_UNLISTED_TITLE_LENGTH = 3;
const MIN_CONCATENATED_EVENT_LENGTH = 4;

function splitOutsideBrackets(text, separator) {
  const parts = [];
  for (const part of text.split(separator)) {
    if (hasOpenBracket(parts.at(-1) ?? "")) parts[parts.length - 1] += separator + part;
    else parts.push(part);
  }
  return parts;
}

/** Returns the separator that joins `word` to the segment before it, or null when it starts one. */
function getJoinSeparator(previousSegment, word) {
  if (!previousSegment) return null;
  if (TITLE_SUFFIX.test(word) || previousSegment.length === 1) return "";
  const isQualified =
    TITLE_PREFIX.test(previousSegment) || isAudienceOnly(previousSegment) || isAudienceOnly(word);
  return isQualified ? " " : null;
}

/** Splits a row at spaces, keeping a grade, a prefix or a suffix with the title it qualifies. */
function splitSegments(text) {
  const spacedText = text
    .replace(LESSON_COUNT_AFTER_EVENT, " ")
    .replace(/\(([^()]+)\)(?=[ァ-ヶ一-龠]{3})/g, (bracket, contents) =>
      isAudienceOnly(contents) && /[年組児]/.test(contents) ? `${bracket} ` : bracket
    )
    .replace("@", " 於")
    .replace(/\([ 、・〜]*\)|[<〈《]午[前後][>〉》]|[:。→【】]/g, " ")
    .replace(/ +/g, " ");
  const segments = [];
  for (const word of splitOutsideBrackets(spacedText, " ")) {
    if (FILLER.test(word) && !TITLE_FRAGMENT.test(word)) continue;
    const separator = getJoinSeparator(segments.at(-1), word);
    segments.push(separator === null ? word : segments.pop() + separator + word);
  }
  return segments.map(trimSymbols).filter((segment) => !FILLER.test(segment));
}

/** Separates two listed events whose narrow space the recognizer lost. */
function splitConcatenatedEvents(text) {
  const [first, second] = findWords(text, EVENT_WORDS).slice(-2);
  const isConcatenated =
    second?.word.length >= MIN_CONCATENATED_EVENT_LENGTH &&
    first.index + first.word.length === second.index &&
    COMPLETE_EVENT.test(first.word) &&
    !VARIANT_WORD.test(second.word);
  return isConcatenated ? [text.slice(0, second.index), text.slice(second.index)] : [text];
}

/** Splits a segment that lists several events. One with ・ stays whole: it is often one title. */
function splitEventList(text, isExact) {
  const isEvent = (part) =>
    isEventName(part) && (part.length >= MIN_UNLISTED_TITLE_LENGTH || EVENT_WORDS.has(part));
  for (const separator of "、/") {
    const parts = splitOutsideBrackets(text, separator);
    if (parts.length > 1 && parts.every(isEvent)) return parts;
  }
  return isExact ? [text] : splitConcatenatedEvents(text);
}

function isRemark(segment) {
  const text = removeBrackets(segment);
  const isSessionName = SESSION_NAME.test(
    text.replace(/ .+/, (rest) => (isAudienceOnly(rest) ? "" : rest))
  );
  return (
    isAudienceOnly(text) ||
    hasPredicate(text) ||
    REMARK.test(text) ||
    (isSessionName && !isEventName(text))
  );
}

/** Among lessons and dishes, only a listed event or a clear ending is believed. */
function isSpecialEvent(title) {
  const name = getBaseName(title);
  return !SUBJECT.test(name) && (SPECIAL_ENDING.test(name) || EVENT_WORDS.has(name));
}

/** Tells whether a masked row is only a date, a time and a venue. */
export const namesOnlyVenue = (maskedText) =>
  /^\P{L}*¤ ?[^ ]+$/u.test(maskedText) && LOCATION.test(maskedText);

/** A quoted menu is the theme of an event: 「冬のメニュー」調理実習. */
export const isMenuHeading = (text) => /(?:献立|こんだて|メニュー)(?![^「]*」.)/.test(text);

/** Tells whether the text lists lessons or dishes, which every day has. */
export function listsRoutine(text) {
  const subjectCount = countMatches(text.split(/[ 、・/]|\d/), (word) => SUBJECT.test(word));
  return Math.max(subjectCount, text.match(DISH)?.length ?? 0) >= MIN_ROUTINE_WORD_COUNT;
}

/**
 * Sorts what a row prints beside its date into `titles`, `itemLists` and `remarks`.
 *
 * @param {object} [options]
 * @param {boolean} [options.followsTitle] The day already has a title, so the text may be none.
 * @param {boolean} [options.isRoutine] The row lists lessons or dishes; only events are titles.
 * @param {boolean} [options.isExact] No space between two titles can have been lost.
 */
export function parseRow(text, { followsTitle = false, isRoutine = false, isExact = false } = {}) {
  const untimedText = removeTimes(text);
  const [, name, agenda] = untimedText.match(AGENDA) ?? [];
  const hasAgenda = name && isEventName(name.trim()) && !isItemList(agenda);
  const row = { titles: [], itemLists: [], remarks: hasAgenda ? [agenda.trim()] : [] };
  for (const segment of (hasAgenda ? name : untimedText).split(" / ").flatMap(splitSegments)) {
    const isDetail = (followsTitle || isRoutine || row.titles.length > 0) && !isEventName(segment);
    if (isRemark(segment) || (isDetail && LOCATION.test(removeBrackets(segment))))
      row.remarks.push(segment);
    else if (isDetail && isItemList(segment)) row.itemLists.push(segment);
    else row.titles.push(...splitEventList(segment, isExact));
  }
  // "初回開講日" only labels the date, and so the words around it are decoration.
  if (row.titles.some((title) => DATE_CAPTION.test(title))) {
    row.titles = row.titles.filter((title) => isEventName(title) && !DATE_CAPTION.test(title));
  }
  if (isRoutine) row.titles = row.titles.filter((title) => isSpecialEvent(title));
  return row;
}
