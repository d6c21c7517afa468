import { calculateSum, findMaximum } from "../../../collections.js";
import { describeColumns } from "./features.js";
import { findPieces, findSegments } from "./findSegments.js";
import { getTransitionCost } from "./languageModel.js";
import { areHomoglyphs, getHomoglyphs } from "./homoglyphs.js";
import { respellLoanwords } from "./respellLoanwords.js";

// A Viterbi search for the segments and characters that best explain a phrase. Costs are in the
// unit of the language model.

/** As high as Tesseract's confidences go, and below CERTAIN_CONFIDENCE. */
export const MAX_CONFIDENCE = 0.96;
const SHAPE_WEIGHT = 16;
// Ratios of smaller distances only reflect the font.
const DISTANCE_OFFSET = 0.9;
// Offsets the language model's preference for few characters.
const CHARACTER_BONUS = 1;
const MAX_HOMOGLYPH_COST = 2;
// A step that costs this much more than its best alternative is not continued.
const BEAM_WIDTH = 10;
// At this distance a match is as likely wrong as right.
const DOUBTFUL_DISTANCE = 4;
const FIT_EXPONENT = 4;
// The same, for the distance as a share of the distance from a texture.
const DOUBTFUL_TEXTURE_RATIO = 0.9;
const TEXTURE_EXPONENT = 8;
// Pixels.
const FULL_WIDTH = 28;
// `lag` is the pixels by which Tesseract may place a character after its right edge. It is often
// confident of a wrong digit, such as 8 for 3.
const HINT_KINDS = [
  { pattern: /\p{sc=Han}/u, bonus: 7, lag: 18 },
  { pattern: /\d/, bonus: 5, lag: 6 },
  { pattern: /./, bonus: 7, lag: 6 }
];
const HINT_LEAD = 4;

const findCheapest = (steps) => findMaximum(steps, ({ cost }) => -cost);
const getShapeCost = ({ distance }) => SHAPE_WEIGHT * Math.log(distance + DISTANCE_OFFSET);

/** Which of two homoglyphs matches better depends on the font, so both cost about the same. */
function addHomoglyphs(matches) {
  const homoglyphs = matches.flatMap((match) =>
    [...getHomoglyphs(match.text)].map((text) => ({
      ...match,
      text,
      cost: match.cost + MAX_HOMOGLYPH_COST
    }))
  );
  const sorted = [...matches, ...homoglyphs].sort((a, b) => a.cost - b.cost);
  return sorted.filter(
    ({ text }, index) => sorted.findIndex((other) => other.text === text) === index
  );
}

function getHintBonus(match, { left, right }, hints) {
  const { bonus, lag } = HINT_KINDS.find(({ pattern }) => pattern.test(match.text));
  const hint = hints.find(
    ({ text, x }) => x > left - HINT_LEAD && x < right + lag && areHomoglyphs(text, match.text)
  );
  return hint ? bonus * hint.confidence : 0;
}

/** Returns the matches of `segment`, each with the `cost` of its shape and of the `hints`. */
function scoreMatches(segment, hints) {
  const { width, matches } = segment;
  // The cost of the best match is proportional to its width, so that paths of few and of many segments are comparable.
  const widthCost = getShapeCost(matches[0]) * (width / FULL_WIDTH - 1) - CHARACTER_BONUS;
  const scoredMatches = matches.map((match) => {
    const cost = getShapeCost(match) + widthCost - getHintBonus(match, segment, hints);
    return { ...match, cost };
  });
  return addHomoglyphs(scoredMatches);
}

/** Returns the cheapest way to reach each match of `segment` from one of `previousSteps`. */
function extendSteps(previousSteps, segment, hints) {
  const alternatives = scoreMatches(segment, hints);
  return alternatives.map((match) =>
    findCheapest(
      previousSteps.map((previous) => ({
        match,
        alternatives,
        previous,
        x: (segment.left + segment.right) / 2,
        cost: previous.cost + getTransitionCost(previous.match.text, match.text) + match.cost
      }))
    )
  );
}

function findBestPath(pieceCount, getSegments, hints) {
  const stepsByEnd = Array.from({ length: pieceCount + 1 }, () => []);
  stepsByEnd[0].push({ match: { text: "" }, cost: 0 });
  let lastEndIndex = 0;
  for (let startIndex = 0; startIndex < pieceCount; startIndex++) {
    const steps = stepsByEnd[startIndex];
    if (steps.length === 0) continue;
    const { cost } = findCheapest(steps);
    const laterSteps = stepsByEnd.slice(startIndex + 1, lastEndIndex + 1).flat();
    if (laterSteps.some((step) => step.cost < cost)) continue;

    const previousSteps = steps.filter((step) => step.cost < cost + BEAM_WIDTH);
    for (const segment of getSegments(startIndex)) {
      stepsByEnd[segment.endIndex].push(...extendSteps(previousSteps, segment, hints));
      lastEndIndex = Math.max(lastEndIndex, segment.endIndex);
    }
  }
  const path = [];
  for (let step = findCheapest(stepsByEnd.at(-1)); step.previous; step = step.previous) {
    path.unshift(step);
  }
  return path;
}

/** A character is doubtful when an alternative fits its context too, or when its shape matches badly. */
function measureConfidence({ match, alternatives, previous }, next) {
  const getCost = ({ text, cost }) =>
    cost +
    getTransitionCost(previous.match.text, text) +
    (next ? getTransitionCost(text, next.match.text) : 0);
  const ambiguity = calculateSum(alternatives, (alternative) =>
    Math.exp(getCost(match) - getCost(alternative))
  );
  const shapePenalty =
    1 +
    (match.distance / DOUBTFUL_DISTANCE) ** FIT_EXPONENT +
    (match.distance / match.textureDistance / DOUBTFUL_TEXTURE_RATIO) ** TEXTURE_EXPONENT;
  return MAX_CONFIDENCE / (ambiguity * shapePenalty);
}

/**
 * Returns `matchPhrase(hints)`, which reads the `image` that scalePhrase made into symbols.
 * `hints` are the symbols of another reading, whose characters then cost less. Calls share their
 * matches, so a second one takes little time.
 */
export function createPhraseMatcher(image) {
  const columns = describeColumns(image);
  const pieces = findPieces(columns);
  const segmentsByStart = [];
  const getSegments = (index) => (segmentsByStart[index] ??= findSegments(columns, pieces, index));

  return function matchPhrase(hints = []) {
    const path = findBestPath(pieces.length, getSegments, hints);
    return respellLoanwords(
      path.map((step, index) => ({
        text: step.match.text,
        x: step.x,
        confidence: measureConfidence(step, path[index + 1])
      }))
    );
  };
}
