import { areOverlapping } from "../../japanese/eventNames.js";
import { AMOUNT, removeQuantity } from "../../japanese/itemLists.js";
import { getProbability, hasFeature, listFeatures } from "../scoring.js";
import { THRESHOLDS } from "../thresholds.js";
import { ITEM_WEIGHTS, LINK_WEIGHTS } from "../weights.js";
import { isLinked } from "./describeLinks.js";
import { findItemMention, lacksObject } from "./listOwnItems.js";
import { proposeTitleObject } from "./proposeItems.js";

const PAYMENT_DAY = /集金|振替日|口座|引き?落|納入|支払|[代費料]の/;
// Bounds the result for a page that repeats its requests.
const MAX_ITEM_COUNT = 40;
// What is brought every day belongs to no date, and is only suggested.
const STANDING_PROBABILITY = 0.2;

const isOwnLink = (link) => hasFeature(link, "own");

/** Returns the item with the features of its wording, and those of its link to the entry. */
function createItemOption(proposal, link, entry) {
  const { statement, features } = link;
  const { kind, mentions, titles, isObjectMissing } = entry;
  const [{ statement: source, before }] = mentions;
  const isOwn = isOwnLink(link);
  const isAmount = hasFeature(proposal, "amount");
  // "申込書に参加費を添えて" asks for the amount that the 参加費 field prints.
  const isFeeNamed = statement.label && source.text.includes(statement.label.word);
  const isCollected = statement.article === source.article && /集めま/.test(source.text);
  const paymentDay = isAmount && (PAYMENT_DAY.test(titles[0].title) || isCollected || isFeeNamed);
  const missingObject = !isOwn && isObjectMissing && statement.article === source.article;
  const itemFeatures = listFeatures({
    namesEntry:
      areOverlapping(proposal.name, titles[0].name) && (kind === "deadline" || isObjectMissing),
    paymentDay,
    amountDue: isAmount && kind === "deadline",
    otherAmount: isAmount && !isOwn && AMOUNT.test(source.text)
  });
  const linkFeatures = listFeatures({
    otherDateOfStatement: isOwn && !mentions.includes(findItemMention(proposal, statement)),
    laterInRow: hasFeature(titles[0], "laterInRow"),
    missingObject,
    listedAbove:
      before.includes("以上") &&
      statement.paragraph === source.paragraph &&
      statement.index <= source.index,
    handedInAtEvent: !isOwn && hasFeature(proposal, "submit") && kind === "event",
    paymentDay
  });
  // On an event of several days, 毎日 means each of them.
  const isForEachDay = entry.day.endDate && /毎[日朝]/.test(statement.paragraph.block.text);
  return {
    name: proposal.name,
    passage: statement,
    itemFeatures: [...proposal.features, ...itemFeatures].filter(
      (feature) => feature !== "standing" || !isForEachDay
    ),
    linkFeatures: [...features, ...linkFeatures]
  };
}

/** Lists every item that the `links` of an entry propose, those of its own statement first. */
export function listItemOptions(entry) {
  const [title] = entry.titles;
  const target = { ...entry, isObjectMissing: lacksObject(entry.mentions[0]) };
  return [
    ...entry.links
      .toSorted((a, b) => isOwnLink(b) - isOwnLink(a))
      .flatMap((link) =>
        link.statement.itemProposals.map((proposal) => createItemOption(proposal, link, target))
      ),
    ...proposeTitleObject(title).map(({ name, features }) => ({
      name,
      passage: title.passage,
      itemFeatures: features,
      linkFeatures: ["own"]
    }))
  ];
}

function getItemProbability({ itemFeatures, linkFeatures }) {
  const maxProbability = itemFeatures.includes("standing") ? STANDING_PROBABILITY : 1;
  const probability = Math.min(getProbability(itemFeatures, ITEM_WEIGHTS), maxProbability);
  return probability * getProbability(linkFeatures, LINK_WEIGHTS);
}

const isNegation = ({ itemFeatures }) => itemFeatures.includes("negated");

function isSuggested({ itemFeatures, probability }) {
  const isKnown = itemFeatures.includes("knownItem") || itemFeatures.includes("mentioned");
  return probability >= (isKnown ? THRESHOLDS.knownItemSuggestion : THRESHOLDS.itemSuggestion);
}

/** お弁当 and 弁当 are one item, and so are ぞうきん and ぞうきん1枚. */
const getKey = ({ name }) => removeQuantity(name).replace(/^お/, "");

/**
 * Returns the likely options as `items`, in their order, and the next best as `itemSuggestions`. An
 * item that a linked statement negates is in neither.
 */
export function selectItems(options) {
  const usedKeys = new Set(
    options.filter((option) => isNegation(option) && isLinked(option.linkFeatures)).map(getKey)
  );
  const isNew = (option) => !usedKeys.has(getKey(option)) && usedKeys.add(getKey(option));
  const scored = options
    .filter((option) => !isNegation(option))
    .map((option) => ({ ...option, probability: getItemProbability(option) }))
    .filter(isSuggested);
  const items = scored.filter(({ probability }) => probability >= THRESHOLDS.item).filter(isNew);
  return {
    items: items.slice(0, MAX_ITEM_COUNT),
    itemSuggestions: scored.toSorted((a, b) => b.probability - a.probability).filter(isNew)
  };
}
