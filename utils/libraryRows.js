import { formatYearAndMonth } from "./dates";
import { getScanDate } from "./scanText";

export const LIBRARY_COLUMN_COUNT = 2;

function getSectionTitle(scan) {
  if (scan.status !== "done") return "下書き";
  return scan.isPinned ? "よく見る" : formatYearAndMonth(getScanDate(scan));
}

/** Groups `scans`, in library order, into grid rows. The first row of a section has its heading. */
export function groupLibraryRows(scans) {
  const rows = [];
  let sectionTitle = null;
  for (const scan of scans) {
    const heading = getSectionTitle(scan) === sectionTitle ? null : getSectionTitle(scan);
    if (heading || rows.at(-1).scans.length === LIBRARY_COLUMN_COUNT) {
      rows.push({ id: scan.id, heading, scans: [] });
    }
    rows.at(-1).scans.push(scan);
    sectionTitle = getSectionTitle(scan);
  }
  return rows;
}
