import { getSharedHeight, uniteBoxes } from "../../structure/boxes.js";

// In heights of the taller line.
const MAX_GAP = 1.45;
const MIN_SPACE_WIDTH = 0.5;
const MIN_VERTICAL_OVERLAP = 0.7;

const measureGap = ({ box: a }, { box: b }) => (b.x - a.x - a.width) / Math.max(a.height, b.height);

function areInLine(first, second) {
  const [a, b] = [first.box, second.box];
  return (
    getSharedHeight(a, b) >= MIN_VERTICAL_OVERLAP * Math.max(a.height, b.height) &&
    measureGap(first, second) < MAX_GAP
  );
}

function joinPair(first, second) {
  const gap = measureGap(first, second);
  const space = gap >= MIN_SPACE_WIDTH ? " " : "";
  // A mark between two phrases can lie in the margins of both.
  const start = gap < 0 && first.text.at(-1) === second.text[0] ? 1 : 0;
  return {
    box: uniteBoxes([first.box, second.box]),
    text: first.text + space + second.text.slice(start),
    confidence: Math.min(first.confidence, second.confidence),
    characterConfidences: [
      ...first.characterConfidences,
      ...(space ? [1] : []),
      ...second.characterConfidences.slice(start)
    ]
  };
}

/** A row of shapes ends at each space. Joins the recognized `phrases` into lines where `canJoin`. */
export function joinPhrases(phrases, canJoin) {
  const lines = [];
  for (const phrase of phrases.toSorted((a, b) => a.box.x - b.box.x)) {
    const index = lines.findIndex((line) => areInLine(line, phrase) && canJoin(line, phrase));
    if (index === -1) lines.push(phrase);
    else lines[index] = joinPair(lines[index], phrase);
  }
  return lines;
}
