import { slicePassage, trimPassage } from "../../passages.js";

// Under this confidence, about 2 in 100 kanji are right.
const MAX_PICTURE_CONFIDENCE = 0.3;
// Directly after a letter, illegible kanji may be the end of its word, which must stay doubtful.
const KANJI_AFTER_MARK = /(?<=[)」】。!?●○♪ ])\p{sc=Han}+$/u;

/** Clip art after a line is read as dense kanji. Removes them when a mark has closed the line. */
export function removeTrailingPicture(passage) {
  const start = passage.text.search(KANJI_AFTER_MARK);
  const isPicture =
    start !== -1 && Math.max(...passage.confidences.slice(start)) < MAX_PICTURE_CONFIDENCE;
  return isPicture ? trimPassage(slicePassage(passage, 0, start)) : passage;
}
