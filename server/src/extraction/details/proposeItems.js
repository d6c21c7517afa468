import { countMatches, splitSequence } from "../../collections.js";
import { removeAudience } from "../../japanese/audience.js";
import { isEventName } from "../../japanese/eventNames.js";
import {
  AMOUNT,
  FORM,
  getItemName,
  isItemList,
  isKnownItem,
  isPlausibleItem,
  parseItemList
} from "../../japanese/itemLists.js";
import { PERSON, parseRow } from "../../japanese/rows.js";
import { removeBrackets } from "../../japanese/sentences.js";
import { THINGS, findWords, isAbstractNoun } from "../../japanese/words.js";
import { hasFeature, listFeatures, matchFeatures } from "../scoring.js";
import { STANDING_REQUEST, describeRequest, startsModifier } from "./describeRequest.js";

// An item proposal is `{ name, features, start, verbStart }`. The offsets are those of the item and
// of its verb in the statement.

// Between two nouns of one list.
const CONJUNCTION =
  /^(?:など|等)?(?:[、 とや]|と、|および|及び|または|か|、(?:および|または|あと|それから|そして)、?)$/;
const VERBAL_NOUN =
  /の[ご御]?(?:用意|準備|持参|着用|提出|返却|締め?切り?|〆切|提出期限|ほか|他)$|(?<=..)(?:持参|着用|必須)$/;
// Each marks a word that is no thing.
const NON_ITEM_PATTERNS = {
  person: PERSON,
  // "なお", "以下のもの", "当日の朝", "受けたい子", and the end of a verb: "記入し、"
  fragment:
    /^(?:(?:以下|次)の.+|[ぁ-ん]{2}|もう一度|OK)$|こと$|けど$|朝$|[いるた]子$|の(?:もの|物)$|[一-龠](?:[しきりいみびえ]|か?く)$|[あかさたなはまらわるすくむてでずよの]$/
};
const MONEY = /.[料費代金]$/;
const BARE_CONTAINER = /^(?:袋|ケース|かばん|箱|容器|パック|リュック|ランドセル)$/;
const PAYMENT =
  /集金|集め|持たせ|持参|お持ち(?!帰|の)|[持も]って|入れて|[添そ]えて|用意|準備|納入|納め|提出|払[いっ]|徴収|必要|が[い要]ります|渡し|届け|未納/;
const NO_PAYMENT =
  /集金(?:は|し)(?:あり)?ません|支出|負担|返金|でした|お返しします|無料|円(?:[くぐ]らい|程度|以内|相当|まで)[の)]|円分の/;
// "体操教室(体操服持参)", but not "水着不要" or "教科書配布"
const NOT_BROUGHT = /なし|あり|不要|配[布付]|回収|持ち帰/;
// "図工(空き箱・のり)", but not "お弁当(お茶、おやつ)あり"
const BRACKETED_LIST = new RegExp(String.raw`\(([^()]{2,40})\)(?!${NOT_BROUGHT.source})`, "g");

function listNonItemFeatures(name) {
  if (isKnownItem(name) || AMOUNT.test(name)) return [];
  return [
    ...matchFeatures(NON_ITEM_PATTERNS, name),
    ...listFeatures({ eventName: isEventName(name), abstractNoun: isAbstractNoun(name) })
  ];
}

/** Proposes the `names` of one list, which all have the `features` and offsets of one request. */
function proposeList(names, { text }, { features, start = 0, verbStart = start }) {
  const knownCount = countMatches(names, isKnownItem);
  return names.map((name) => {
    const isKnown = isKnownItem(name);
    const nameFeatures = listFeatures({
      knownItem: isKnown || AMOUNT.test(name),
      listedItem: THINGS.has(name),
      besideKnownItem: knownCount > Number(isKnown),
      bareContainer: BARE_CONTAINER.test(name),
      besideAmount: MONEY.test(name) && AMOUNT.test(text),
      twoKanji: !isKnown && features.includes("phrase") && /^[一-龠]{2}$/.test(name)
    });
    return {
      name,
      features: [...features, ...nameFeatures, ...listNonItemFeatures(name)],
      start,
      verbStart
    };
  });
}

/** Groups the phrases of a sentence into lists: "水筒、帽子とタオル". */
function findNounLists({ phrases, maskedText }) {
  // In "長靴と、おいもを入れる袋", the list goes on after the clause that modifies 袋.
  const modifiers = phrases.filter(
    ({ text, start, end }) =>
      startsModifier(maskedText.slice(end)) &&
      (maskedText[start - 1] === "、" || !isKnownItem(text))
  );
  const isListed = (previous, phrase) => {
    const modifier = modifiers.find(({ start }) => start >= previous.end && start < phrase.start);
    const separator = maskedText.slice(previous.end, (modifier ?? phrase).start);
    return CONJUNCTION.test(separator) && listNonItemFeatures(previous.text).length === 0;
  };
  const nouns = phrases.filter((phrase) => !modifiers.includes(phrase));
  return [
    ...splitSequence(nouns, (list, phrase) => !isListed(list.at(-1), phrase)),
    ...modifiers.map((phrase) => [phrase])
  ];
}

function proposeFromSentence(statement) {
  return findNounLists(statement).flatMap((list) => {
    const names = list
      .flatMap((phrase) => phrase.text.split("・"))
      .map((name) => getItemName(name.replace(VERBAL_NOUN, "")))
      .filter((name) => isPlausibleItem(name) && !AMOUNT.test(name));
    // In "水着の用意を" the verb is the end of the phrase.
    const end = list.at(-1).end - (list.at(-1).text.match(VERBAL_NOUN)?.[0].length ?? 0);
    return proposeList(names, statement, describeRequest(statement, list[0].start, end));
  });
}

/** Beside a total, an amount in brackets is a part of it. */
function proposeAmounts({ text, label }) {
  const findAmounts = (part) => part.match(new RegExp(AMOUNT, "g"));
  const amounts = findAmounts(removeBrackets(text)) ?? findAmounts(text) ?? [];
  return amounts.map((name) => {
    const start = text.indexOf(name);
    const features = listFeatures({
      amount: true,
      payment: PAYMENT.test(text) || label?.name === "amount" || label?.name === "items",
      noPayment: NO_PAYMENT.test(text),
      severalAmounts: amounts.length > 1
    });
    return { name, features, start, verbStart: start };
  });
}

/** A row lists items after its title, or in the title's brackets: 図工(空き箱・のり). */
function proposeFromLine(statement) {
  const { maskedText, label, article, previous } = statement;
  if (label?.name === "items") {
    const names = parseItemList(maskedText.replace(/§+[^、 ]*|¤/g, " "));
    const standing = STANDING_REQUEST.test(statement.paragraph.block.text.split(":")[0]);
    return proposeList(names, statement, {
      features: listFeatures({ itemsField: true, standing })
    });
  }
  const text = maskedText.replace(/[§¤]/g, " ");
  const bracketedLists = [...text.matchAll(BRACKETED_LIST)]
    .map(([, contents]) => removeAudience(contents))
    .filter((contents) => isItemList(contents));
  const { itemLists } = parseRow(text, { followsTitle: !maskedText.includes("§") });
  return [...itemLists, ...bracketedLists].flatMap((list) => {
    const features = listFeatures({
      unlabeledList: true,
      standing: STANDING_REQUEST.test(text),
      besideDate:
        maskedText.includes("§") ||
        (!label && article === previous?.article && previous.maskedText.includes("§")),
      inOtherField: label && !/その他|備考/.test(label.word),
      notBrought: NOT_BROUGHT.test(removeBrackets(list))
    });
    const start = Math.max(0, maskedText.indexOf(list));
    return proposeList(parseItemList(list), statement, { features, start });
  });
}

function proposeStatedItems(statement) {
  const { type, text } = statement;
  if (type !== "sentence") return type === "line" ? proposeFromLine(statement) : [];
  // "持ち物(水筒、帽子)に変更はありません"
  const [, list = ""] = text.match(/持ち物[^()]{0,10}\(([^()]+)\)/) ?? [];
  const names = isItemList(list) ? parseItemList(list) : [];
  return [
    ...proposeFromSentence(statement),
    ...proposeList(names, statement, { features: ["itemsField"] })
  ];
}

/** The parent may prefer 写真 to 赤ちゃんのころの写真. */
function listHeadNouns({ name, start }) {
  const [, word] = name.match(/.[のたる]([^ぁ-ん].+)$/u) ?? [];
  return word && isKnownItem(word) ? [{ word, index: start }] : [];
}

/** Proposes the things that a statement may ask the family to bring. */
export function proposeItems(statement) {
  const { text } = statement;
  const proposals = [...proposeStatedItems(statement), ...proposeAmounts(statement)];
  const mentionedItems = findWords(text, THINGS)
    .concat(proposals.flatMap(listHeadNouns))
    .filter(({ word }) => proposals.every(({ name }) => name !== word))
    .map(({ word, index }) => ({
      name: word,
      features: ["mentioned"],
      start: index,
      verbStart: index
    }));
  return [...proposals.sort((a, b) => a.start - b.start), ...mentionedItems];
}

/** Proposes the thing that the title of an entry names: 申込書の提出, はさみ・のり. */
export function proposeTitleObject(proposal) {
  const { title, passage } = proposal;
  const name = title.replace(/[の ]?(?:提出|返却|回収|締め?切り?|〆切|しめきり|期限)+日?$/, "");
  const isHandedIn = /(?:提出|返却)(?:期限|締切|日)?$/.test(title);
  if (!isHandedIn && !isKnownItem(name) && !FORM.test(name)) return [];
  return proposeList(parseItemList(name), passage, {
    features: listFeatures({
      titleObject: true,
      handedIn: isHandedIn,
      formTitle: FORM.test(name),
      dueTitle: hasFeature(proposal, "deadline") && hasFeature(proposal, "ownPhrase"),
      possibleObjectTitle:
        hasFeature(proposal, "possibleObject") ||
        (hasFeature(proposal, "lastEvent") && isHandedIn && isKnownItem(name))
    })
  });
}
