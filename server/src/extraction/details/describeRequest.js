import { maskWords } from "../../japanese/nounPhrases.js";
import { combinePatterns } from "../../japanese/patterns.js";
import { listFeatures, matchFeatures } from "../scoring.js";

const VERBS = {
  takeHome: /持ち帰|持って帰|もちかえ/,
  bring:
    /持たせ|もたせ|持参|持ち寄|[持も]って|お持ち(?!帰|の(?!うえ|上))|用意|準備|ようい|そろえて|運んで|(?<!見)届け[てく]|集めて(?:おいて|くださ)|忘れ(?:ず|な[いく]|物)|わすれ(?:ず|ない)/,
  submit:
    /提出|返却|返送|お戻し|戻して|お貸しくだ|お見せくだ|回収し|お渡しくだ|お出し|お[寄預][せけ]くだ|お入れくだ|ご返信|渡してくだ|(?<!貸し)出(?:し[てま]|せば)|締め?切|〆切|返して|お返し|必着|(?:担任|先生|職員室|事務室)(?:まで|へ|に)(?:[。お]|$)/,
  wear: /着用|着[てせま]|[履は](?:いて|かせ|きま)|かぶ[っらり]|[つか着]けて|見せて|[下さ]げて|登[園校](?:し|させ)|お越し|^で(?:行いま|受けま|参加|作業|活動)/,
  handOut: /配[布付り]|お渡し/,
  enclose: /入れ[てたま、]|[添そ]えて/,
  use: /使[いうっわ用]|つか[いう]|あると/,
  need: /必要(?![なに事])|必要にな|必須|(?<!ま)[い要]りま|いる(?:らしい|んだ|そう|みたい|って|よ)|ないと/,
  collect: /集めて?い?ま/,
  ask: /お預かり|どうぞ|お願い|おねがい/
};
const VERB = new RegExp(
  Object.entries(VERBS)
    .map(([name, pattern]) => `(?<${name}>${pattern.source})`)
    .join("|"),
  "g"
);
const WEAK_VERBS = ["enclose", "collect", "ask", "handOut"];
export const BRING_REQUEST = VERBS.bring;
export const SUBMIT_REQUEST = VERBS.submit;
export const STANDING_REQUEST = /毎[日週朝](?!の)|まいにち|のある日|日頃/;

// Each matches the masked text after a list of nouns.
const MARKERS = {
  object: combinePatterns([
    /^(?:など|等)?(?:(?:だけ|のみ)を?|[をもが])|^[、とや]/,
    // "のご用意", and speech without a particle
    /^の?[ご御]?(?=用意|準備|持参|着用|必須|提出|返却|締|〆|持って|持たせ|お願いし|お?忘れ|あると|いる)/,
    // "体操服で登校"
    /^で、?(?:登[園校]|来|お越し|ご?参加|集合|お願い|行いま|受けま|作業|活動)/
  ]),
  topic: /^(?:など|等)?(?:について)?は/,
  otherRole: /^へ|^として/,
  // The verb has another object, and this list goes with it.
  besideObject: combinePatterns([
    // "封筒に300円を入れて", "申込書にご記入のうえ"
    /^に、?(?:[^を、]{0,14}を)?(?:入れ|まとめ|書[いき]|[添そ]え|ご?(?:記入|記名|押印|署名|サイン))/,
    // "リボンなどの飾りを", "水筒のほかに"
    /^など(?![をはがも、])|^に加え|^、?の?(?:ほか|他)に|^と(?:、|ともに|あわせ|合わせ|一緒に)/
  ])
};
// The list is part of a clause that modifies another noun: "通知表を入れる袋"
const MODIFYING_CLAUSE = /^[をがにで][^、。をてでと]{1,4}[るうむた](?=[^ぁ-ん、。 ]|もの)/;
// Each matches the text between the marker and the verb.
const GAP_PATTERNS = {
  otherClause: /[人方]は|場合|ないよう|ま(?:す|せん|した)|ため|ので|関係で|都合上/,
  directlyBeforeVerb: /^[^、。]{0,3}$/
};
// Each matches the text after the verb.
const ENDING_PATTERNS = {
  politeRequest: /^.{0,12}(?:くださ|下さ|お願い|ましょう|てね|ように)/,
  pastTense: /^.{0,5}(?:ました|ありがと)/
};
// The end of "用意します" and "入れてあります": the school does it.
const SUPPLIED = /^(?:し|いたし|致し)(?:ます|てい[まる]|てお[りる]|てあ)|^が?(?:あり|ござい)/;
const NEGATED_VERB =
  /^.{0,7}?(?:ないで|(?<!かまい|構い)ません|なくて|不要|必要は|(?<!忘れ|わすれ|必)ず[、に]|遠慮)/;
const NEGATED_ITEM =
  /^(?:など)?(?:の.{2,3})?[はも]、?(?:特に)?(?:[い要]りません|不要|禁止|必要(?:あり|ござい)ません)/;
// Each matches the text before the list.
const LEAD_PATTERNS = {
  statedItems:
    /(?:持ち(?:物|もの)|もちもの|準備物|服装|必要な(?:物|もの)|(?:持ってくる|提出する)(?:物|もの)|提出物)(?:として)?は、?(?:.{2,8}(?:[どと]おり|とも)、?)?$/,
  standing: STANDING_REQUEST
};
// The text before the verb: "おやつは園で用意します"
const BY_SCHOOL =
  /(?:学校|園|こち?ら|こっち|[^食示]会|PTA|主催者|[区側館])(?:で、?[^、。]{0,10}|から)$/;

export const startsModifier = (text) => MODIFYING_CLAUSE.test(maskWords(text.slice(0, 12)));

/** In "袋に入れて持たせて", the later verb says more, unless it has an object of its own. */
function findMainVerb(tail) {
  const verbs = [...tail.matchAll(VERB)];
  const isMain = ({ groups, index }) =>
    !WEAK_VERBS.some((name) => groups[name]) && !tail.slice(verbs[0].index, index).includes("を");
  return verbs.find(isMain) ?? verbs[0];
}

function listVerbFeatures(verb, tail, markers) {
  const ending = tail.slice(verb.index + verb[0].length);
  const gap = tail.slice(1, verb.index);
  return [
    ...listFeatures({
      ...verb.groups,
      negated: NEGATED_VERB.test(ending) && !/^(?:忘|わす|ないと)/.test(verb[0]),
      supplied: SUPPLIED.test(ending) && !verb.groups.ask,
      otherObject: gap.includes("を") && !markers.includes("besideObject")
    }),
    ...matchFeatures(GAP_PATTERNS, gap),
    ...matchFeatures(ENDING_PATTERNS, ending)
  ];
}

/**
 * Describes what a sentence asks about the list of nouns from `start` to `end`. Returns the
 * `features`, `start` and `verbStart` of its items.
 */
export function describeRequest({ maskedText }, start, end) {
  const tail = maskedText.slice(end);
  const markers = matchFeatures(MARKERS, tail);
  const verb = findMainVerb(tail);
  const verbStart = end + (verb?.index ?? 0);
  const features = [
    ...markers,
    ...matchFeatures(LEAD_PATTERNS, maskedText.slice(0, start)),
    ...(verb ? listVerbFeatures(verb, tail, markers) : []),
    ...listFeatures({
      phrase: true,
      inModifier: startsModifier(tail),
      unmarked: markers.length === 0,
      negated: NEGATED_ITEM.test(tail),
      bySchool: BY_SCHOOL.test(maskedText.slice(0, verbStart)) || /(?:用意|準備)してあ/.test(tail)
    })
  ];
  return { features, start, verbStart };
}
