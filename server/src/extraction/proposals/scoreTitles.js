import { CERTAIN_CONFIDENCE } from "../../document/document.js";
import { getLegibleShare } from "../../document/passages.js";
import { containsEventName, getBaseName } from "../../japanese/eventNames.js";
import { combinePatterns } from "../../japanese/patterns.js";
import { LOCATION } from "../../japanese/rows.js";
import { removeBrackets } from "../../japanese/sentences.js";
import { EVENT_WORDS, hasEventEnding, isEventSuffix } from "../../japanese/words.js";
import { TITLE_WEIGHTS, listFeatures, sumWeights } from "../weights.js";

// A title proposal is `{ name, features, passage }`, and optionally a `title` made from the name.
// A name that `isMade` by a rule is not judged by its wording, and `maxScore` caps the score.
// `features` are keys of TITLE_WEIGHTS, and `passage` is where the name is printed.

const MAX_TITLE_LENGTH = 22;
// For words that are neither in a row nor the name of an event.
const MAX_PHRASE_LENGTH = 16;
// Pieces of pictures are read as words of up to this length.
const MAX_NOISE_LENGTH = 2;
const MIN_LEGIBLE_SHARE = 0.8;
const GENERIC_NAME = combinePatterns([
  // Times, and the frame of a letter
  /^(?:[今来本先昨翌前当毎同][月週日年回朝]度?|[今来]学期|次回|日程|日時|期間|期日|予備日|時間|[下上標]記|記|次|以下|[朝昼夜]|午[前後]中?|放課後|.{0,3}曜日?|再来週|\d+日間|\d学期|新年|残金|代金|この日|その日|日)$/,
  /(?:予定|よてい|日程|生まれ|現在|発行|号|通信|ごう|だより|こと|もの|場合|お知らせ|お願い|詳細|内容|機会|都合|関係|影響|予報|状況)$/,
  // Verbal nouns and pronouns that need an object
  /^(?:[ご御].{2}|実施|開催|変更|延期|中止|参加|出席|利用|使用|用意|準備|持参|提出|返却|配[布付]|回収|開始|終了|再開|受付|連絡|確認|集合|出発|解散|登[校園]|下校|活動|学習|授業|指導|行事|必要|持ち物|申し?込み?|[会式]|[こそあど][れちの]ら?|なお|また|さて|No.*)$/,
  // A child's name: "はなちゃん"
  /(?:くん|ちゃん)$/
]);
const PERSON =
  /(?:[方者様達氏]|さん|さま|たち|先生|担任|児童|園児|子ども|家庭|学校|本[校園]|年生|[組園])$/;
// Titles that no sheet prints.
const MALFORMED_TITLE = combinePatterns([
  // Cut off at a particle: "学年の"
  /[^ぁ-ん][のをはが]$/,
  // Starting inside a word: "ール開き"
  /^[をんー々ぁぃぅぇぉっゃゅょ(]/,
  // With a misread symbol or an unclosed bracket: "遠足|", "遠足(年"
  /[|[\]<>=_@#$;。]|\([^)]*$|^[^「]*」|[っッ]、|ーー/
]);
// "職員会議", "校内研修"
const STAFF_ONLY = /職員|教員|^(?:校内|園内)研|月末統計|運営協議会|評議員/;
const WORD = /\p{L}.*[\p{L}ー]/u;

function contains(first, second) {
  return (
    Math.min(first.length, second.length) > 1 && (first.includes(second) || second.includes(first))
  );
}

/** Tells whether one name contains the other, so that both name the same thing. */
export const areOverlapping = (first, second) => contains(getBaseName(first), getBaseName(second));

export const isGenericName = (name) => GENERIC_NAME.test(removeBrackets(name)) || !WORD.test(name);

function listWordingFeatures({ name, features, passage, isMade }, baseName) {
  if (isMade) return [];
  const eventName = hasEventEnding(baseName);
  const isPhrase = !features.includes("row") && !eventName;
  return listFeatures({
    eventName: eventName && !features.includes("action"),
    containsEvent: !eventName && containsEventName(name),
    listedEvent: EVENT_WORDS.has(baseName),
    bareSuffix: isEventSuffix(name) && !features.includes("row") && !features.includes("action"),
    genericName: isGenericName(name),
    personOrLocation:
      isPhrase && ((features.includes("sentence") && PERSON.test(name)) || LOCATION.test(name)),
    unlistedKana: isPhrase && features.includes("sentence") && /^[ぁ-ん]+$/.test(name),
    illegible: getLegibleShare(passage, name) < MIN_LEGIBLE_SHARE,
    malformed: MALFORMED_TITLE.test(name),
    tooShort:
      baseName.length <= MAX_NOISE_LENGTH &&
      !eventName &&
      (features.includes("row") || features.includes("heading")) &&
      passage.confidences.some((confidence) => confidence < CERTAIN_CONFIDENCE),
    tooLong: baseName.length > (isPhrase ? MAX_PHRASE_LENGTH : MAX_TITLE_LENGTH),
    staffOnly: STAFF_ONLY.test(name)
  });
}

/** Returns the proposals with a `score` and a `title`, best first. */
export function scoreTitles(proposals) {
  const baseNames = proposals.map(({ name }) => getBaseName(name));
  return proposals
    .map((proposal, index) => {
      const repeated = proposals.some(
        (other, otherIndex) =>
          other.passage.box !== proposal.passage.box &&
          contains(baseNames[index], baseNames[otherIndex])
      );
      const features = [
        ...proposal.features,
        ...listWordingFeatures(proposal, baseNames[index]),
        ...listFeatures({ repeated })
      ];
      const score = Math.min(sumWeights(features, TITLE_WEIGHTS), proposal.maxScore ?? Infinity);
      return { title: proposal.name, ...proposal, features, score };
    })
    .sort((a, b) => b.score - a.score);
}
