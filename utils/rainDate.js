import { RAIN_DATE_DAY_COUNT } from "../constants/limits";
import { countDaysBetween } from "./dates";
import { normalizeLabel } from "./text";

// An outing is the event for which a rain date (予備日) is reserved.

const RAIN_DATE_WORDS = /の?(?:雨天時?の?)?(?:予備日|順延日|延期日)/;

/** A parent who adds 遠足予備日 by hand often leaves its kind at "event". */
export function isRainDate({ kind, title }) {
  return kind === "rainDate" || (kind === "event" && RAIN_DATE_WORDS.test(title));
}

export function canBeOuting(event) {
  return event.kind === "event" && !isRainDate(event);
}

function getBaseTitle({ title }) {
  return normalizeLabel(title)
    .replace(RAIN_DATE_WORDS, "")
    .replace(/(?:雨天時?の?)?順延|[()・:]/g, "");
}

/** Tells whether one title contains the other, as 親子遠足 does 遠足（予備日）. */
export function hasRelatedTitle(event, rainDate) {
  const titles = [getBaseTitle(event), getBaseTitle(rainDate)];
  const [shorterTitle, longerTitle] = titles.sort((first, second) => first.length - second.length);
  return shorterTitle !== "" && longerTitle.includes(shorterTitle);
}

/** A reissue changes an event's scanId, and keeps its originScanId. */
function listScanIds({ scanId, originScanId }) {
  return [scanId, originScanId].filter(Boolean);
}

/** Ranks a related title: 2 for the same sheet, plus 1 for the same title. 0 is unsure. */
export function scoreMatch(event, rainDate) {
  const isSameSheet = listScanIds(event).some((id) => listScanIds(rainDate).includes(id));
  return (isSameSheet ? 2 : 0) + (getBaseTitle(event) === getBaseTitle(rainDate) ? 1 : 0);
}

/** Returns the one of `events` for which `rainDate` is reserved, or null. The latest wins a tie. */
export function selectOuting(rainDate, events) {
  const outings = events.filter(
    (event) =>
      event.childId === rainDate.childId &&
      event.date < rainDate.date &&
      countDaysBetween(event.date, rainDate.date) <= RAIN_DATE_DAY_COUNT &&
      canBeOuting(event) &&
      hasRelatedTitle(event, rainDate)
  );
  outings.sort(
    (first, second) =>
      scoreMatch(second, rainDate) - scoreMatch(first, rainDate) ||
      countDaysBetween(first.date, second.date)
  );
  return outings[0] ?? null;
}

function isRainDateRemark(sentence) {
  return /雨天|荒天|予備日|順延/.test(sentence) && /\d日|\d\/\d/.test(normalizeLabel(sentence));
}

/** Removes from `note` the sentences of the sheet's `readNote` that name a day for bad weather. */
export function removeRainDateRemarks(note, readNote) {
  const keptText = readNote
    .replace(/[^。\n]+。?\n?/g, (sentence) => (isRainDateRemark(sentence) ? "" : sentence))
    .trim();
  return note.replace(readNote, () => keptText).trim();
}
