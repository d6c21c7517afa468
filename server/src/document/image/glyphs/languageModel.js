import { readFileSync } from "node:fs";
import { LISTED_WORDS } from "../../../japanese/words.js";

// A bigram model: the probability that two characters are neighbors in a word, mixed with the probability
// of one script after another.

// `transitions` are the percentages of the next character's script, in the order of this list.
// The characters of a script without `size` are as frequent as in the dictionary.
const SCRIPTS = [
  { pattern: /[一-龠々〆]/, transitions: [42, 33, 4, 7, 0.3, 13, 0.7] },
  { pattern: /[ぁ-ん]/, transitions: [31, 50, 4, 2, 0.2, 12.5, 0.3] },
  { pattern: /[ァ-ヶー]/, transitions: [20, 18, 47, 2, 0.2, 12.5, 0.3] },
  { pattern: /\d/, size: 10, transitions: [10, 2, 1, 64, 0.5, 22, 0.5] },
  { pattern: /[A-Za-z]/, size: 50, transitions: [10, 5, 2, 8, 63, 10, 2] },
  { pattern: /[、。・:/()~,.「」!?】]/, size: 12, transitions: [42, 14, 9, 27, 2, 4, 2] },
  // Bullets and rare marks, and the start of a phrase.
  { pattern: /.?/, size: 30, transitions: [42, 14, 9, 22, 2, 3, 8] }
];
// The probability that a character continues a word.
const WORD_SHARE = 0.5;
// Added to the count of a character's pairs, so that a rare kanji is not overfitted to its one word.
const SMOOTHING_COUNT = 10;
// A word of school life counts as this many words of the dictionary.
const LISTED_WORD_COUNT = 5;
// Frequent in notices: pairs, as [first characters, second characters], and words.
const NOTICE_PAIRS = [
  ["0123456789", "月日時分年円組回校名:/(-"],
  ["(", "月火水木金土日祝"],
  ["月火水木金土日祝", ")"]
];
const NOTICE_WORDS =
  "令和 日時 場所 対象 持ち物 準備物 申込 締切 提出 下校 雨天 今月 予定 口座".split(" ");
const NOTICE_PAIR_COUNT = 20;
// Particles are far more frequent in text than in words.
const PARTICLES = "のをはにへとでがも";
const PARTICLE_SHARE = 0.03;

const entriesByCharacter = new Map();
const scriptCounts = SCRIPTS.map(() => 0);

function getEntry(character) {
  let entry = entriesByCharacter.get(character);
  if (!entry) {
    const scriptIndex = SCRIPTS.findIndex(({ pattern }) => pattern.test(character));
    entry = { scriptIndex, count: 1, pairCount: 0, countsByFollower: new Map() };
    entriesByCharacter.set(character, entry);
  }
  return entry;
}

function addPair(firstCharacter, secondCharacter, count) {
  const [first, second] = [getEntry(firstCharacter), getEntry(secondCharacter)];
  first.countsByFollower.set(second, (first.countsByFollower.get(second) ?? 0) + count);
  first.pairCount += count;
  for (const entry of [first, second]) {
    entry.count += count;
    scriptCounts[entry.scriptIndex] += count;
  }
}

function addWord(word, count) {
  for (let index = 1; index < word.length; index++) addPair(word[index - 1], word[index], count);
}

// Each line is a character, then each character that follows it, with its count of words.
for (const line of readFileSync(new URL("pairs.txt", import.meta.url), "utf8").split("\n")) {
  for (const [, second, count] of line.matchAll(/(\D)(\d+)/g)) {
    addPair(line[0], second, Number(count));
  }
}
for (const word of LISTED_WORDS) addWord(word, LISTED_WORD_COUNT);
for (const word of NOTICE_WORDS) addWord(word, NOTICE_PAIR_COUNT);
for (const [firsts, seconds] of NOTICE_PAIRS) {
  for (const first of firsts)
    for (const second of seconds) addPair(first, second, NOTICE_PAIR_COUNT);
}
for (const particle of [...PARTICLES].map(getEntry)) {
  particle.count += PARTICLE_SHARE * scriptCounts[particle.scriptIndex];
}

/** Returns −ln of the probability of `character` after `previous`, which is "" at a phrase's start. */
export function getTransitionCost(previous, character) {
  const [first, second] = [getEntry(previous), getEntry(character)];
  const { size } = SCRIPTS[second.scriptIndex];
  const share = size ? 1 / size : second.count / scriptCounts[second.scriptIndex];
  const scriptProbability =
    (share * SCRIPTS[first.scriptIndex].transitions[second.scriptIndex]) / 100;
  const wordProbability =
    (first.countsByFollower.get(second) ?? 0) / (first.pairCount + SMOOTHING_COUNT);
  const wordShare = first.pairCount > 0 ? WORD_SHARE : 0;
  return -Math.log(wordShare * wordProbability + (1 - wordShare) * scriptProbability);
}
