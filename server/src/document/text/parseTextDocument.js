import { applyRule, normalizeSpelling, normalizeWidth } from "../passages.js";
import { buildTextBlocks } from "../structure/buildBlocks.js";

// Lines are laid out in a grid of square characters, so that the rules for pages apply to text. At
// this pitch, only a blank line leaves a gap.
const LINE_PITCH = 1.5;
// A shorter text may only have paragraphs of one line.
const MIN_DOUBLE_SPACED_LINE_COUNT = 10;
const EMOJI = String.raw`(?:(?![★♪〰➡])[\p{Extended_Pictographic}\p{Emoji_Modifier}][\ufe0f\u200d]*)+`;

// What mail and chat apps add to a message.
const MESSAGE_RULES = [
  [/[\p{Cf}\ufe0f]/gu, ""],
  [/https?:\/\/[\x21-\x7e]+/g, " "],
  // A timestamp: before the sender in an exported chat, on its own line, or after a message
  [/^\[?\d{1,2}:\d\d\]?\t[^\t]*\t|^\[\d{1,2}:\d\d\] ?/g, ""],
  [/^ *(?:既読 ?\d* *)?(?:午[前後])?\d{1,2}:\d\d *(?:既読)? *$|既読 ?\d* +\d{1,2}:\d\d *$/g, ""],
  [/(?<=[。!?]|[まで]す|さい)\s+(?:午[前後])?\d{1,2}:\d\d *$/g, ""],
  // The marks of a quotation
  [/^(?:> ?)+/g, ""],
  // Struck-out text is followed by its replacement.
  [/~~([^~]{1,30})~~[ →]*/g, "$1→"],
  [/((?:.\u0336)+)[ →]*/g, (_match, text) => `${text.replaceAll("\u0336", "")}→`],
  // A drawn-out vowel: "くださーい"
  [/(?<=くださ)[ー〜]+(?=い)|(?<=[まで])[ー〜]+(?=す)/g, ""],
  // An emoji is a bullet, a full stop or a space.
  [new RegExp(`^ *${EMOJI} *`, "gu"), "●"],
  [
    new RegExp(`(?<=[まで]す[ねよ]?|ません|した|さいね?|ょう|てね)(?:${EMOJI}|[〜~♪]+)`, "gu"),
    "。"
  ],
  [new RegExp(`(?=${EMOJI} *$)(?<=[^ぁ-ん][はが].{1,80}|を.{1,80}[ぁ-ん]).+`, "gu"), "。"],
  [new RegExp(EMOJI, "gu"), " "]
];

function createLine(text, lineIndex) {
  const exactLine = normalizeWidth({ text, confidences: Array(text.length).fill(1) });
  const line = normalizeSpelling(
    MESSAGE_RULES.reduce((result, rule) => applyRule(result, rule), exactLine)
  );
  const indent = text.length - text.trimStart().length;
  const box = { x: indent, y: lineIndex * LINE_PITCH, width: text.trim().length, height: 1 };
  return { ...line, box, lineHeight: 1, boundingBox: null, isLayoutUncertain: false };
}

/**
 * Builds the Document of a plain text, which has one page and no bounding boxes.
 *
 * @returns {import("../document.js").Document}
 */
export function parseTextDocument(text) {
  const allTexts = text.trim().split(/\r\n|[\r\n\u2028\u2029]/);
  // Some apps put a blank line after every line, and those are no gaps.
  const isDoubleSpaced =
    allTexts.length > MIN_DOUBLE_SPACED_LINE_COUNT &&
    allTexts.every((line, index) => index % 2 === 0 || line.trim() === "");
  const texts = allTexts.filter((_, index) => !isDoubleSpaced || index % 2 === 0);
  const page = {
    pageIndex: 0,
    quarterTurnCount: 0,
    lines: texts.filter((line) => line.trim()).map((line) => ({ text: line, boundingBox: null })),
    blocks: buildTextBlocks(texts.map(createLine).filter((line) => /[\p{L}\d]/u.test(line.text)))
  };
  return { pages: [page] };
}
