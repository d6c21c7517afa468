import { BRING_REQUEST, SUBMIT_REQUEST } from "./proposals/proposeItems.js";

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

/** Lists the item proposals of a mention's own sentence, and those that it refers back to. */
export function listOwnItems(mention) {
  const { statement, rest } = mention;
  const proposals = statement.itemProposals.filter(
    (proposal) => findItemMention(proposal, statement.mentions) === mention
  );
  const hasObject = proposals.some(({ features }) => !features.includes("mentioned"));
  if (hasObject || !(BRING_REQUEST.test(rest) || SUBMIT_REQUEST.test(rest)) || rest.includes("を"))
    return proposals;
  // "空き箱を使います。11日までに持たせてください。"
  const earlierProposals = [statement.previous, statement.previous?.previous]
    .filter((other) => other?.section === statement.section && other.type === "sentence")
    .map((other) => other.itemProposals.filter(({ features }) => !features.includes("mentioned")))
    .find((list) => list.length > 0);
  return [
    ...(earlierProposals ?? []).map((proposal) => ({
      ...proposal,
      features: [...proposal.features, "requestedLater"]
    })),
    ...proposals
  ];
}
