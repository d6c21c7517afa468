import { BRING_REQUEST, SUBMIT_REQUEST } from "../proposals/proposeItems.js";
import { ITEM_WEIGHTS, THRESHOLDS, sumWeights } from "../weights.js";

// The verbs whose objects a later request may mean.
const POSSIBLE_OBJECTS = ["use", "need", "bring", "handOut", "takeHome"];

/**
 * Returns the mention that an item of the same statement is for: a deadline between the item and
 * its verb, or else the last date before the verb, or else the first date.
 */
function findItemMention({ start, verbStart }, mentions) {
  const options = mentions.filter(({ role }) => role === "event" || role === "deadline");
  return (
    options.find(
      (mention) => mention.role === "deadline" && mention.start > start && mention.start < verbStart
    ) ??
    options.findLast((mention) => mention.start <= verbStart) ??
    options[0]
  );
}

const isMentioned = ({ features }) => features.includes("mentioned");
const isPossibleObject = ({ features }) =>
  POSSIBLE_OBJECTS.includes(features[0]) && !features.includes("notRequested");

/** Lists the item proposals of a mention's own sentence, and those that it refers back to. */
export function listOwnItems(mention) {
  const { statement, rest } = mention;
  const proposals = statement.itemProposals.filter(
    (proposal) => findItemMention(proposal, statement.mentions) === mention
  );
  if (mention.before.includes("以上")) {
    const { statements } = statement.paragraph;
    return statements
      .slice(0, statements.indexOf(statement) + 1)
      .flatMap(({ itemProposals }) => itemProposals);
  }
  const hasObject = proposals.some(
    ({ features }) => sumWeights(features, ITEM_WEIGHTS) >= THRESHOLDS.item
  );
  if (
    hasObject ||
    statement.type !== "sentence" ||
    !(BRING_REQUEST.test(rest) || SUBMIT_REQUEST.test(rest))
  )
    return proposals;
  // "空き箱を使います。11日までに持たせてください。"
  const isSameSubject = (other) =>
    other?.paragraph === statement.paragraph ||
    (other?.section === statement.section &&
      other.mentions.length === 0 &&
      !other.paragraph.hasBullet);
  const listObjects = ({ itemProposals }, index) => {
    const objects = itemProposals.filter(isPossibleObject);
    return objects.length > 0 || index !== 1
      ? objects
      : itemProposals.filter(isMentioned).slice(0, 1);
  };
  const objects = [statement, statement.previous, statement.previous?.previous]
    .filter(isSameSubject)
    .map(listObjects)
    .find((list) => list.length > 0);
  return [
    ...(objects ?? []).map((proposal) => ({
      ...proposal,
      features: [...proposal.features, "requestedLater"]
    })),
    ...proposals
  ];
}
