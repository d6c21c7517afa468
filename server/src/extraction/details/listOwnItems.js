import { getProbability } from "../scoring.js";
import { THRESHOLDS } from "../thresholds.js";
import { ITEM_WEIGHTS } from "../weights.js";
import { BRING_REQUEST } from "./describeRequest.js";

/**
 * Returns the mention that an item of the same statement is for: a deadline between the item and
 * its verb, or else the last date before the verb, or else the first date.
 */
export function findItemMention({ start, verbStart }, { mentions }) {
  const options = mentions.filter(({ role }) => role === "event" || role === "deadline");
  return (
    options.find(
      (mention) => mention.role === "deadline" && mention.start > start && mention.start < verbStart
    ) ??
    options.findLast((mention) => mention.start <= verbStart) ??
    options[0]
  );
}

/** Lists the names of the likely items that a mention's own statement asks for on its date. */
export function listOwnItems(mention) {
  const { statement } = mention;
  return statement.itemProposals
    .filter(({ features }) => getProbability(features, ITEM_WEIGHTS) >= THRESHOLDS.itemInTitle)
    .filter((proposal) => findItemMention(proposal, statement) === mention)
    .map(({ name }) => name);
}

/** "6/11までに持たせてください" asks for something that an earlier sentence names. */
export function lacksObject(mention) {
  const { role, rest } = mention;
  const isRequest = role === "deadline" || BRING_REQUEST.test(rest);
  return isRequest && listOwnItems(mention).length === 0;
}
