import { calculateMedian } from "../../collections.js";

const TIMESTAMP_PATTERN = /^(既読\d*)?(午[前後])?\d{1,2}:\d{2}(既読\d*)?$/;
// A phone's screen is at least 16:9, and paper is about 1.41:1.
const MIN_SCREEN_ASPECT_RATIO = 1.7;
const STATUS_BAR_HEIGHT_SHARE = 0.06;
// Digits in body text are about 0.8 of its height.
const MAX_CAPTION_HEIGHT_RATIO = 0.7;

export const hasScreenProportions = ({ width, height }) =>
  height >= MIN_SCREEN_ASPECT_RATIO * width;

/** Removes a screenshot's clock, and the times in small type beside the messages of a chat. */
export function removeTimestamps(page) {
  const isTime = ({ text }) => TIMESTAMP_PATTERN.test(text.replaceAll(" ", ""));
  const bodyHeight = calculateMedian(
    page.lines.filter((line) => !isTime(line)).map(({ box }) => box.height)
  );
  const isTimestamp = (line) =>
    isTime(line) &&
    (line.box.height < MAX_CAPTION_HEIGHT_RATIO * bodyHeight ||
      (hasScreenProportions(page) && line.box.y < STATUS_BAR_HEIGHT_SHARE * page.height));
  return { ...page, lines: page.lines.filter((line) => !isTimestamp(line)) };
}
