import { parseRow } from "../../japanese/rows.js";
import { findDismissalTime, findTimes } from "../../japanese/times.js";
import { lacksObject } from "../details/listOwnItems.js";
import { hasFeature, listFeatures } from "../scoring.js";
import { nameDeadline } from "./nameDeadline.js";
import { proposeFromContext } from "./proposeFromContext.js";
import { proposeFallbacks, proposeFromSentence } from "./proposeFromSentence.js";
import { addFeatures, createGeneratedProposal, createProposal } from "./wording.js";

// "持ち帰った物", "学用品"
const COLLECTIVE_NAME = /(?:[たる](?:物|もの)|学用品)$/;

const namesEvent = (proposal) =>
  hasFeature(proposal, "eventName", "action", "dismissal") &&
  !hasFeature(proposal, "genericName", "bareSuffix", "otherClause");

/** A line may be only a name and its deadline: "出欠票(6/9までに提出)", "参加費 6/9までに". */
function proposeLeadingName({ statement, start }) {
  const { type, text, label, mentions } = statement;
  if (label?.name === "fee") return [createProposal(label.word, statement, ["leadingName"])];
  if (type !== "line" || mentions[0].start !== start) return [];
  const [name] = parseRow(text.slice(0, start).replace(/\([^()]*$/, "")).titles;
  return name ? [createProposal(name, statement, ["leadingName"])] : [];
}

function proposeAroundSentence(mention, ownProposals, events) {
  const besideOwnEvent = ownProposals.some(namesEvent);
  const isObjectMissing = lacksObject(mention);
  const hasItemList = ownProposals.some((proposal) => hasFeature(proposal, "itemList"));
  return proposeFromContext(mention, events).map((proposal) => {
    const isInArticle = proposal.passage.article === mention.statement.article;
    return addFeatures(
      proposal,
      listFeatures({
        besideOwnEvent,
        sharedBesideOwnEvent: besideOwnEvent && hasFeature(proposal, "sharedHeading"),
        possibleObject: isObjectMissing && isInArticle && hasFeature(proposal, "knownItem"),
        collectiveName: hasItemList && isInArticle && COLLECTIVE_NAME.test(proposal.name)
      })
    );
  });
}

function proposeForDeadline(mention, proposals, lastEvent) {
  // A day that is a list of items may give them a later deadline.
  const [lastTitle] = lastEvent?.titles ?? [];
  if (mention.statement.type === "line" && lastTitle && hasFeature(lastTitle, "itemsLabel"))
    return [createGeneratedProposal("提出締切", lastTitle.passage, ["itemsLabel"])];
  return nameDeadline(mention, [...proposeLeadingName(mention), ...proposals]);
}

/** Describes a date in a sentence, or one that qualifies a row: a rain date or a deadline. */
export function describeSentence(mention, events) {
  const { statement, role, end, after } = mention;
  const ownStart = mention === statement.mentions[0] ? 0 : end;
  const ownText = statement.text.slice(ownStart, end + after.length);
  const phrases = proposeFromSentence(mention);
  const fallbackFeatures = listFeatures({ fallbackBesideEvent: phrases.some(namesEvent) });
  const ownProposals = [
    ...phrases,
    ...proposeFallbacks(mention, ownText).map((proposal) => addFeatures(proposal, fallbackFeatures))
  ];
  const proposals = [...ownProposals, ...proposeAroundSentence(mention, ownProposals, events)];
  if (role === "deadline")
    return {
      context: "deadline",
      proposals: proposeForDeadline(mention, proposals, events.at(-1))
    };
  if (role === "rainDate") {
    const addSuffix = (proposal) => ({ ...proposal, title: `${proposal.name}(予備日)` });
    return { context: "inLine", proposals: proposals.map(addSuffix) };
  }
  if (statement.type === "line") return { context: "inLine", proposals };
  const times = { ...findTimes(ownText), dismissalTime: findDismissalTime(ownText) };
  return { context: "inSentence", proposals, ...times };
}
