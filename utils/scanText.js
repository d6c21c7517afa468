import { formatDate, formatMonthAndDay, toDateString } from "./dates";
import { getSourceKind } from "./scan";

export function getScanDate({ createdAt }) {
  return toDateString(new Date(createdAt));
}

export function formatDefaultTitle(scan, today) {
  const verb = getSourceKind(scan) === "photos" ? "撮影" : "追加";
  return `${formatDate(getScanDate(scan), today)}に${verb}`;
}

export function formatSheetTitle(scan, today) {
  const title = scan.title ?? formatDefaultTitle(scan, today);
  return scan.pdfFirstPageIndex > 0 ? `${title}（${scan.pdfFirstPageIndex + 1}ページ〜）` : title;
}

/** Returns "2ページ", or what the scan holds when it has no page. */
export function formatSheetExtent(scan) {
  if (scan.pagePaths.length > 0) return `${scan.pagePaths.length}ページ`;
  return scan.pdfPath ? "PDF" : "文章";
}

/** Returns the number of the sheet's events, or else its date as "4/28" unless that is its title. */
export function formatSheetCaption(scan) {
  if (scan.eventCount > 0) return `予定${scan.eventCount}件`;
  if (scan.title === null) return formatSheetExtent(scan);
  return formatMonthAndDay(getScanDate(scan));
}
