import { countMatches, splitSequence } from "../../collections.js";
import { removeAudience } from "../../japanese/audience.js";
import { isEventName } from "../../japanese/eventNames.js";
import {
  AMOUNT,
  getItemName,
  isItemList,
  isKnownItem,
  isPlausibleItem,
  parseItemList
} from "../../japanese/itemLists.js";
import { combinePatterns } from "../../japanese/patterns.js";
import { LOCATION, parseRow } from "../../japanese/rows.js";
import { removeBrackets } from "../../japanese/sentences.js";

import { ITEM_WORDS, findWords } from "../../japanese/words.js";
import { listFeatures } from "../weights.js";

// An item proposal is `{ name, features, start, verbStart }`. `features` are keys of ITEM_WEIGHTS,
// and the offsets are those of the item and of its verb in the statement.

const VERBS = {
  takeHome: /持ち帰|持って帰|もちかえ/,
  bring:
    /持たせ|もたせ|持参|[持も]って|お持ち(?!帰|の)|用意|準備|ようい|そろえて|運んで|届けて|集めて(?:おいて|くださ)|忘れ(?:ず|な[いく]|物)|わすれ(?:ず|ない)/,
  submit:
    /提出|返却|返送|お戻し|回収し|お渡しくだ|お出し|お寄せくだ|渡してくだ|(?<!貸し)出し[てま]|締め?切|〆切|返して|お返し|必着|(?:担任|先生|職員室|事務室)(?:まで|へ|に)(?:[。お]|$)/,
  wear: /着用|着[てせ]|[履は](?:いて|かせ|きま)|かぶ[っら]|[つか]けて/,
  handOut: /配[布付り]|お渡し/,
  enclose: /入れ[てたま、]|[添そ]えて/,
  use: /使[いうっわ用]|つか[いう]|あると/,
  need: /必要(?![なに事])|必要にな|(?<!ま)[い要]りま|いる(?:らしい|って|よ)|ないと/,
  ask: /お預かり|お願い|おねがい|集めて?い?ま/
};
const VERB = new RegExp(
  Object.entries(VERBS)
    .map(([name, pattern]) => `(?<${name}>${pattern.source})`)
    .join("|"),
  "g"
);
/** A request to bring something. */
export const BRING_REQUEST = VERBS.bring;
export const SUBMIT_REQUEST = VERBS.submit;
// Between two nouns of one list.
const CONJUNCTION = /^(?:など|等)?(?:[、 とや]|と、|および|及び|または|、(?:および|または))$/;
// What marks a list as the object or the topic of a verb: "を", "のご用意"
const OBJECT_MARKER =
  /^(?:など|等)?(?:(?:だけ|のみ)を?|[をもが]|、(?=お?忘れ)|(?<topic>(?:について)?は)|の?[ご御]?(?=用意|準備|持参|着用|提出|返却|締|〆|持って|持たせ|お願いし|あると|いる))/;
const VERBAL_NOUN = /の[ご御]?(?:用意|準備|持参|着用|提出|返却|締め?切り?|〆切|提出期限|ほか|他)$/;
// "体操服で登校", "封筒に300円を入れて", "申込書にご記入のうえ提出", "リボンなどの飾りを"
const WORN = /^で、?(?:登[園校]|来|お越し|ご?参加|集合|お願い)/;
const REPLY_FORM = /^(?:で|にて)[おご]?(?:知らせ|申|回答|連絡)/;
const CONTAINER =
  /^に、?[^を、]{0,14}を(?:入れ|書[いき]|[添そ]え)|^に(?:必要事項を)?ご?(?:記入|記名|押印|署名|サイン)|^など(?![をはがも、])[^、。]{0,20}を|^(?:、(?:あと|それから|そして)|、?の?(?:ほか|他)に)[^。]{0,30}(?:を|が必要)/;
// Only after a known item: "リュックに入れて", "うちわ、先日お配りしたチケットを"
const KNOWN_CONTAINER =
  /^に入れ|^と(?:、|ともに|あわせ|合わせ|一緒に)|^[、とや][^、。を]{2,20}(?:を|でお願)/;
// Steps before the verb that have an object of their own.
const PREPARATION = /(?:お?名前|必要事項|なまえ|記名|印鑑?|サイン)を/g;
const CLAUSE_END = /を|[人方]は|場合|ないよう|ま(?:す|せん|した)/;
// Each matches the text after the verb.
const BARE_REQUEST = /^[^を§]{0,24}(?:持たせ|ご持参|お持ちくだ|持ってき)/;
const NEGATION = /^.{0,7}?(?:ないで|(?<!かまい|構い)ません|なくて|不要|必要は|ず[、に]|遠慮)/;
const PAST_TENSE = /^.{0,5}(?:ました|ありがと)/;
// "用意します", "入れてあります": the school does it.
const SUPPLIED = /^(?:し|いたし|致し)(?:ます|てい[まる]|てお[りる]|てあ)|^が?(?:あり|ござい)/;
const NEGATED_ITEM =
  /^(?:など)?(?:の.{2,3})?[はも]、?(?:特に)?(?:[い要]りません|不要|必要(?:あり|ござい)ません)/;
const STATED_ITEMS =
  /(?:持ち物|もちもの|準備物|服装|必要な(?:物|もの)|持ってくる(?:物|もの))(?:として)?は、?(?:.{2,8}[どと]おり、?)?$/;
const STANDING_REQUEST = /毎[日週朝]|のある日|いつも(?!より|の)|日頃/;
export const NOT_A_THING = combinePatterns([
  /^(?:ご|御)[一-龠]{2}$|(?:予定|都合上|サイン|署名|印鑑|[校園館]の(?:もの|物)|ひとつ|協力|理解|確認|連絡|注意|配慮|記名|記入|事項|内容|いただき|購入|希望|注文|ずつ|申し?込み?|名前|保管|管理|対応|参加|出席|時間|余裕|気持ち|興味|関心|自信|目標|準備|用意|持ち物|提出|お迎え|送迎|声かけ|方|者|人|生徒|年生|\d組|さん|さま|様|こと|場合|家庭|学校|たち|[年月週日朝])$/,
  /^(?:(?:以下|次)の.+|[ぁ-ん]{2}|もの|物|また|なお|さて|ほか|他|その他|あと|必ず|各自|毎回|すべて|全て|それ|これ|どちら|いずれ|給食|子ども|児童|園児|担任)$/
]);
// The verb stem before a comma: "記入し、"
const VERB_STEM = /[一-龠](?:[しきりいみびえ]|か?く)$/;
const PAYMENT =
  /集金|集め|持たせ|持参|お持ち(?!帰|の)|[持も]って|入れて|[添そ]えて|用意|準備|納入|納め|提出|支払|徴収|必要|が[い要]ります|渡し|届け|未納/;
const NO_PAYMENT = /集金(?:は|し)(?:あり)?ません|支出|負担|返金|お返しします|無料/;
// "体操教室(体操服持参)", but not "水着不要" or "教科書配布"
const NOT_BROUGHT = /なし|あり|不要|配[布付]|回収|持ち帰/;

const createProposals = (names, features, offsets = { start: 0, verbStart: 0 }) =>
  names.map((name) => ({ name, features, ...offsets }));

/** Groups the phrases of a sentence into lists: "水筒、帽子とタオル". */
function findNounLists({ phrases, maskedText }) {
  const isListed = (previous, phrase) =>
    CONJUNCTION.test(maskedText.slice(previous.end, phrase.start)) &&
    (isKnownItem(previous.text) ||
      (![NOT_A_THING, VERB_STEM].some((pattern) => pattern.test(previous.text)) &&
        !isEventName(previous.text)));
  return splitSequence(phrases, (list, phrase) => !isListed(list.at(-1), phrase));
}

/** Returns the `features` that the words around a list give it, with the `verbStart`, or null. */
function findRequest(maskedText, { start, end, isKnown }) {
  const tail = maskedText.slice(end).replace(PREPARATION, (step) => "・".repeat(step.length));
  if (NEGATED_ITEM.test(tail)) return { features: ["negated"], verbStart: end };
  if (STATED_ITEMS.test(maskedText.slice(0, start))) return { features: ["bring"], verbStart: end };
  if (isKnown && WORN.test(tail)) return { features: ["wear"], verbStart: end };
  if (REPLY_FORM.test(tail) && /[書票紙]$/.test(maskedText.slice(0, end)))
    return { features: ["submit"], verbStart: end };
  if (/^をし[て、]/.test(tail)) return null;
  const isContainer =
    CONTAINER.test(maskedText.slice(end)) ||
    (isKnown && tail.startsWith("を、")) ||
    (isKnown && KNOWN_CONTAINER.test(tail));
  const marker = tail.match(OBJECT_MARKER);
  if (!marker && !isContainer) return null;

  const isTopic = marker?.groups.topic !== undefined;
  const reaches = ({ index }) => {
    const between = tail
      .slice(marker?.[0].length, index)
      .replace(/ありましたら|(?:ある|お持ちの)[方人]は/, "");
    if (marker?.[0] === "が" && !/^(?:あれば|あり|ある[方人]|.{0,3}$)/.test(tail.slice(1, index)))
      return false;
    return isContainer || !(isTopic ? /を/ : CLAUSE_END).test(between);
  };
  const verbs = [...tail.matchAll(VERB)].filter(reaches);
  if (verbs.length === 0) return null;
  // In "袋に入れて持たせて", the later verb says more.
  const verb =
    verbs.find(({ groups }) => !groups.enclose && !groups.ask && !groups.handOut) ?? verbs[0];
  const name = Object.keys(VERBS).find((key) => verb.groups[key]);
  const afterVerb = tail.slice(verb.index + verb[0].length);
  if (NEGATION.test(afterVerb) && !/^(?:忘|わす)/.test(verb[0]))
    return { features: ["negated"], verbStart: end };
  const features = listFeatures({
    [name]: true,
    requestedLater: ["use", "handOut"].includes(name) && BARE_REQUEST.test(afterVerb),
    indirect:
      /書いて|[記確][入認]し|見て|読んで/.test(
        tail.slice(0, verb.index).replace(/・+書いて/, "")
      ) && !isTopic,
    topicOnly: isTopic && !isKnown && name !== "submit",
    notRequested:
      (name !== "handOut" && PAST_TENSE.test(afterVerb)) ||
      (["bring", "enclose"].includes(name) && verb[0] !== "持参" && SUPPLIED.test(afterVerb))
  });
  return { features, verbStart: end + verb.index };
}

function proposeFromSentence(statement) {
  const { maskedText, text } = statement;
  const standing = STANDING_REQUEST.test(text);
  return findNounLists(statement).flatMap((list) => {
    const { start } = list[0];
    const { text: lastName, end } = list.at(-1);
    // In "水着の用意を" the verb is the end of the phrase.
    const request = findRequest(maskedText, {
      start,
      end: end - (lastName.match(VERBAL_NOUN)?.[0].length ?? 0),
      isKnown: list.some((phrase) => phrase.text.length > 1 && isKnownItem(phrase.text))
    });
    const names = list
      .flatMap((phrase) => phrase.text.split("・"))
      .map((name) => getItemName(name.replace(VERBAL_NOUN, "")))
      .filter((name) => isPlausibleItem(name) && !AMOUNT.test(name));
    // "Tシャツを園で染めます" asks for nothing, but a later request may mean it.
    if (!request)
      return /[をが]/.test(maskedText[end])
        ? createProposals(names.filter(isKnownItem), ["mentioned", "knownItem"], {
            start,
            verbStart: start
          })
        : [];
    const knownItem = countMatches(names, isKnownItem) >= names.length / 3;
    return names.map((name) => {
      const notAThing =
        !isKnownItem(name) && (NOT_A_THING.test(name) || LOCATION.test(name) || isEventName(name));
      const features = [...request.features, ...listFeatures({ knownItem, notAThing, standing })];
      return { name, features, start, verbStart: request.verbStart };
    });
  });
}

/** An amount in brackets is a part of the total, or a price. */
function proposeAmounts({ text, label }) {
  const isStated = label?.name === "amount" || label?.name === "items";
  const payment = (isStated || PAYMENT.test(text)) && !NO_PAYMENT.test(text);
  const amounts = [removeBrackets(text), text]
    .map((part) => part.match(new RegExp(AMOUNT, "g")))
    .find(Boolean);
  return (amounts ?? []).map((name) => {
    const start = text.indexOf(name);
    return { name, features: listFeatures({ amount: true, payment }), start, verbStart: start };
  });
}

/** A row lists items after its title, or in the title's brackets: 図工(空き箱・のり). */
function proposeFromLine({ maskedText, previous, paragraph }) {
  const isUnderDate =
    previous?.maskedText.includes("§") &&
    (previous.paragraph === paragraph || !paragraph.block.hasGapAbove);

  const text = maskedText.replace(/[§¤]/g, " ");
  const bracketedLists = [...text.matchAll(/\(([^()]{2,40})\)/g)]
    .map(([, contents]) => removeAudience(contents))
    .filter((contents) => isItemList(contents));
  const { itemLists } = parseRow(text, { followsTitle: !maskedText.includes("§") });
  return [...itemLists, ...bracketedLists]
    .filter((list) => !NOT_BROUGHT.test(list))
    .flatMap((list) => {
      const start = Math.max(0, maskedText.indexOf(list));
      const names = parseItemList(list);
      // Away from a date, one word that ends like an item is more often something else.
      const knownItem =
        maskedText.includes("§") || isUnderDate || countMatches(names, isKnownItem) > 1;
      return createProposals(names, listFeatures({ unlabeledList: true, knownItem }), {
        start,
        verbStart: start
      });
    });
}

function proposeStatedItems(statement) {
  const { type, label, text, maskedText } = statement;
  if (type === "heading") return [];
  // "持ち物(水筒、帽子)に変更はありません"
  const [, list = ""] = text.match(/持ち物[^()]{0,10}\(([^()]+)\)/) ?? [];
  const bracketedItems = isItemList(list)
    ? createProposals(parseItemList(list), ["itemsField"])
    : [];
  if (type === "sentence") return [...proposeFromSentence(statement), ...bracketedItems];
  if (label?.name === "items")
    return createProposals(parseItemList(maskedText.replace(/§+[^、 ]*|¤/g, " ")), ["itemsField"]);
  return label && !/その他|備考/.test(label.word) ? [] : proposeFromLine(statement);
}

/** Proposes the things that a statement may ask the family to bring. */
export function proposeItems(statement) {
  const proposals = [...proposeStatedItems(statement), ...proposeAmounts(statement)];
  const mentionedItems = findWords(statement.text, ITEM_WORDS)
    .filter(
      ({ word, index }) =>
        !/[ァ-ヶ一-龠]/.test(statement.text[index + word.length] ?? "") &&
        !proposals.some(
          ({ name }) => name.includes(word) && !name.endsWith(`の${word}`) && !/\d/.test(name)
        )
    )
    .map(({ word, index }) => ({
      name: word,
      features: ["mentioned", "knownItem"],
      start: index,
      verbStart: index
    }));
  return [...proposals.sort((a, b) => a.start - b.start), ...mentionedItems];
}
