import { CERTAIN_CONFIDENCE } from "../../document/document.js";
import { getLegibleShare } from "../../document/passages.js";
import { getBaseName } from "../../japanese/eventNames.js";
import { isKnownItem } from "../../japanese/itemLists.js";
import { combinePatterns } from "../../japanese/patterns.js";
import { LOCATION, PERSON } from "../../japanese/rows.js";
import { removeBrackets } from "../../japanese/sentences.js";
import { EVENT_WORDS, hasEventEnding, isEventSuffix } from "../../japanese/words.js";
import { listFeatures, matchFeatures } from "../scoring.js";

const MIN_LEGIBLE_SHARE = 0.8;
const GENERIC_NAME = combinePatterns([
  // Times, and the frame of a letter
  /^(?:[今来本先昨翌前当毎同][月週日年回朝]度?|[今来]学期|次回|日程|日時|期間|期日|予備日|同?時[間刻]|同会場|[下上]記|[標表]記.{0,4}|記|次|以下|[朝昼夜]|午[前後]中?|放課後|.{0,3}曜日?|再来週|\d+日間|\d泊\d日|\d学期|新年|残金|代金|(?:[こそ別前次]の|翌)[日週]|日|用紙|フォーム)$/,
  /(?:予定|よてい|日程|生まれ|現在|発行|号|通信|ごう|だより|こと|もの|場合|の時|のとき|お知らせ|お願い|詳細|内容|機会|都合|関係|影響|予報|状況|特集|結果|時間帯|行き先|\d回目|の担当|スケジュール|(?:^|の)メニュー|公開日|更新日|にあたって|通常の?授業)$/,
  // Verbal nouns and pronouns that need an object
  /^(?:[ご御].{2}|実施|開催|変更|延期|中止|参加|出席|利用|使用|用意|準備|持参|提出|返却|配[布付]|回収|開始|終了|再開|受付|連絡|確認|集合|出発|解散|帰着|登[校園]|下校|活動|学習|授業|指導|行事|必要|大丈夫|結構|持ち物|申し?込み?|締め切り|[会式]|[こそあど][れちの]ら?|なお|また|正しく|さて|No.*)$/,
  // A child's name: "はなちゃん"
  /(?:くん|ちゃん)$/
]);
const WORD = /\p{L}.*[\p{L}ー]/u;

// Each is tested on the name without its brackets and its audience.
const NAME_PATTERNS = {
  location: LOCATION,
  long: /.{17}/,
  mediumLength: /^(?![ぁ-ん]+$).{6,12}$/,
  hasDigit: /\d/,
  hasSeparator: /[、 :!?]/,
  clause: /[^ぁ-ん](?:[はも]|が(?![いんけえ])|には|から$)|かな$|ないで$/,
  terms:
    /^全?\d+回|無料|歓迎\P{L}*$|募集中?$|OK$|プレゼント$|予約|決行|着用$|持参$|集合$|スタート$|開[会式演]$|あり$/u,
  restriction: /(?:のみ|専用)$/,
  staffOnly: /職員|教員|^(?:校内|園内)研|月末統計|運営協議会|評議員/
};
const MALFORMED_NAME = combinePatterns([
  // Cut at a particle or inside a word: "学年の", "ール開き"
  /[^ぁ-ん][のをはが]$|^[はがへの][^ぁ-ん]|^[をんー々ぁぃぅぇぉっゃゅょ]/,
  // With a misread symbol, or a bracket without its pair
  /[|[\]<>=_@#$;。]|.●|ーー|^[^(]*\)|\([^)]*$/
]);
// Only for a name that is neither an event nor an item.
const UNKNOWN_NAME_PATTERNS = { twoCharacters: /^.{0,2}$/, onlyKana: /^[ぁ-んー]+$/ };

export const isGenericName = (name) => GENERIC_NAME.test(removeBrackets(name)) || !WORD.test(name);

/** Lists what the words of a name say about it, wherever in `passage` it is printed. */
function listWordingFeatures(name, passage) {
  const baseName = getBaseName(name);
  const eventName = hasEventEnding(baseName);
  const knownItem = isKnownItem(baseName);
  const listedEvent = EVENT_WORDS.has(baseName);
  const legibleShare = getLegibleShare(passage, name);
  return [
    ...matchFeatures(NAME_PATTERNS, baseName),
    ...(eventName || knownItem ? [] : matchFeatures(UNKNOWN_NAME_PATTERNS, baseName)),
    ...listFeatures({
      eventName,
      listedEvent,
      bareSuffix: isEventSuffix(name),
      knownItem,
      malformed: MALFORMED_NAME.test(name),
      person: PERSON.test(baseName),
      genericName: isGenericName(name),
      quotation: passage.text.includes(`「${name}」`),
      recognizedUnknown: !eventName && !knownItem && passage.confidences[0] < CERTAIN_CONFIDENCE,
      partlyIllegible: !listedEvent && legibleShare < 1,
      illegible: legibleShare < MIN_LEGIBLE_SHARE
    })
  ];
}

/**
 * A proposal is a possible `title`, made from a `name` that is printed in `passage`. Its `features`
 * are keys of TITLE_WEIGHTS.
 */
export const createProposal = (name, passage, features) => ({
  name,
  title: name,
  passage,
  features: [...features, ...listWordingFeatures(name, passage)]
});

/** Proposes a title that a rule has made, and that is not judged by its wording. */
export const createGeneratedProposal = (name, passage, features) => ({
  name,
  title: name,
  passage,
  features
});

export const addFeatures = (proposal, features) => ({
  ...proposal,
  features: [...proposal.features, ...features]
});
