import { calculateSum } from "../../collections.js";
import { areOverlapping } from "../../japanese/eventNames.js";
import { hasFeature, sumWeights } from "../scoring.js";
import { TITLE_WEIGHTS } from "../weights.js";
import { addFeatures } from "./wording.js";

// The odds of a title are divided by this, so that the app, which checks a row from a confidence of
// 0.7, does so from a probability of 0.75.
const ERROR_COST = 1.3;
// A recognized title that ends like no event is often misread, or is not the page's title, which could
// not be read. It is checked from a probability of 0.9.
const UNVERIFIED_ERROR_COST = 4;

/**
 * Scores the `proposals` for a mention in its `context`, which is a feature of them all. They
 * compete with each other, and with a score of 0 for no title at all. Returns:
 *
 * - `proposals`, each with all its features;
 * - `titles`, one for each different title with its `probability`, best first;
 * - `eventProbability`, that any of them is right;
 * - `confidence`, from the probability that the best or one that overlaps it is right.
 */
export function rankTitles(ownProposals, mention, context) {
  const proposals = ownProposals
    .filter(({ name }) => name !== "")
    .map((proposal) => addFeatures(proposal, [context, ...mention.features]));
  const scored = proposals
    .map((proposal) => ({
      ...proposal,
      odds: Math.exp(sumWeights(proposal.features, TITLE_WEIGHTS))
    }))
    .sort((a, b) => b.odds - a.odds);
  const totalOdds = 1 + calculateSum(scored, ({ odds }) => odds);
  const byTitle = new Map();
  for (const proposal of scored) {
    if (!byTitle.has(proposal.title)) byTitle.set(proposal.title, { ...proposal, probability: 0 });
    byTitle.get(proposal.title).probability += proposal.odds / totalOdds;
  }
  const titles = [...byTitle.values()].sort((a, b) => b.probability - a.probability);
  const agreeingTitles = titles.filter(
    ({ name, title }) =>
      areOverlapping(name, titles[0].name) || areOverlapping(title, titles[0].title)
  );
  const probability = calculateSum(agreeingTitles, (title) => title.probability);
  const isUnverified = titles.length > 0 && hasFeature(titles[0], "recognizedUnknown");
  const errorCost = isUnverified ? UNVERIFIED_ERROR_COST : ERROR_COST;
  const confidence = Math.min(
    probability / (probability + errorCost * (1 - probability)),
    titles[0]?.maxConfidence ?? 1
  );
  return { proposals, titles, eventProbability: 1 - 1 / totalOdds, confidence };
}
