/**
 * An engine reports what is printed. resolveSheet resolves the dates for every engine.
 *
 * @typedef {object} PrintedSheet
 * @property {PrintedPage[]} pages One for each uploaded page, or for each sheet in it.
 * @property {PrintedEntry[]} entries
 * @property {string | null} [title] The sheet's heading.
 * @property {{ date: PrintedDate, sheetIndex?: number, source: Source }[]} [otherDates] Dates that are in no entry.
 *
 * @typedef {object} PrintedPage
 * @property {PrintedDate | null} issueDate
 * @property {number | null} annualPlanSchoolYear The Gregorian 年度, only on an annual plan.
 *
 * @typedef {object} PrintedDate
 * @property {number | null} year
 * @property {number | null} eraYear The 令和 year; 元年 is 1.
 * @property {number | null} month Null when the sheet gives no month.
 * @property {number} day
 * @property {number | null} weekday 0 is Sunday.
 *
 * @typedef {object} PrintedEntry
 * @property {PrintedDate | null} date
 * @property {PrintedDate | null} endDate
 * @property {string} title
 * @property {string[]} items
 * @property {string | null} startTime HH:mm.
 * @property {string | null} endTime HH:mm.
 * @property {string | null} note
 * @property {"event" | "deadline" | "rainDate"} kind
 * @property {string[]} audience
 * @property {number} confidence 0 to 1.
 * @property {string[]} [titleSuggestions] Best first.
 * @property {string[]} [itemSuggestions] Best first.
 * @property {string | null} [dismissalTime] HH:mm.
 * @property {boolean} [isCancelled] True when the sheet calls the event off.
 * @property {number} [sheetIndex] The index in `pages`, when it is not `source.pageIndex`.
 * @property {Source} source
 *
 * @typedef {{ pageIndex: number, text: string, boundingBox: object | null }} Source
 *   `boundingBox` is `{ x, y, width, height }` in fractions of the page as displayed.
 */

/** Indexed by the `weekday` of a PrintedDate. */
export const WEEKDAY_NAMES = "日月火水木金土";
