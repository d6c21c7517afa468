import { findDates } from "./grammar/dates.js";
import { trimSymbols } from "./grammar/phrases.js";

const MASTHEAD_HEIGHT_RATIO = 0.25;
const MASTHEAD_TEXT = /発行|号|No|学校|[育稚も]園|だより|通信|各位|皆様|保護者様|^.{0,2}$/;

/** Returns the date when the passage is only a masthead date, such as "令和9年5月31日発行". */
export function parseIssueDate(passage, pageHeight) {
  const mentions = findDates(passage.text);
  if (mentions.length !== 1) return null;
  const [{ start, end, spans }] = mentions;
  const [{ date, endDate }] = spans;
  const otherText = trimSymbols(passage.text.slice(0, start) + passage.text.slice(end));
  const hasYear = date.year !== null || date.eraYear !== null;
  if (!hasYear || endDate || !MASTHEAD_TEXT.test(otherText) || /日時|期日/.test(otherText))
    return null;
  const isInMasthead = passage.box.y < pageHeight * MASTHEAD_HEIGHT_RATIO;
  return date.weekday === null || (isInMasthead && !/公開/.test(otherText)) ? date : null;
}
