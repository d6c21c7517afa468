import { normalizeForSearch } from "../utils/text";
import { upsertRows } from "./upsertRows";

export const SELECT_SCANS = `
  SELECT id, child_id AS childId, page_paths AS pagePaths, status,
  error_code AS errorCode, created_at AS createdAt, title, is_pinned AS isPinned,
  batch_index AS batchIndex, quarter_turn_counts AS quarterTurnCounts, pdf_path AS pdfPath,
  pdf_first_page_index AS pdfFirstPageIndex, pdf_page_count AS pdfPageCount, text,
  (SELECT count(*) FROM events WHERE scan_id = scans.id) AS eventCount
  FROM scans`;
const IS_IN_PROGRESS = "status IN ('reading', 'review')";

export function parseScanRow(row) {
  return {
    ...row,
    pagePaths: JSON.parse(row.pagePaths),
    isPinned: row.isPinned === 1,
    quarterTurnCounts: JSON.parse(row.quarterTurnCounts)
  };
}

async function selectScans(database, clauses, parameters) {
  return (await database.getAll(`${SELECT_SCANS} ${clauses}`, parameters)).map(parseScanRow);
}

export async function getScan(database, id) {
  const [scan] = await selectScans(database, "WHERE id = ?", [id]);
  return scan ?? null;
}

/** Lists the drafts on the capture screen, in the order in which they are read. */
export function listBatchScans(database) {
  return selectScans(database, "WHERE batch_index IS NOT NULL ORDER BY batch_index");
}

export function listAllScans(database) {
  return selectScans(database, "ORDER BY rowid");
}

/** Lists the path of every page and PDF that a scan refers to. */
export async function listScanFilePaths(database) {
  const { paths } = await database.getFirst(
    `SELECT json_group_array(path) AS paths FROM (
      SELECT value AS path FROM scans, json_each(scans.page_paths)
      UNION ALL SELECT pdf_path FROM scans WHERE pdf_path IS NOT NULL
    )`
  );
  return JSON.parse(paths);
}

export function writeScans(transaction, scans) {
  const rows = scans.map((scan) => ({
    id: scan.id,
    child_id: scan.childId,
    page_paths: JSON.stringify(scan.pagePaths),
    status: scan.status,
    error_code: scan.errorCode,
    created_at: scan.createdAt,
    title: scan.title,
    is_pinned: scan.isPinned,
    batch_index: scan.batchIndex,
    quarter_turn_counts: JSON.stringify(scan.quarterTurnCounts),
    pdf_path: scan.pdfPath,
    pdf_first_page_index: scan.pdfFirstPageIndex,
    pdf_page_count: scan.pdfPageCount,
    search_text: [scan.title ?? "", scan.text].map(normalizeForSearch).join("\n"),
    text: scan.text
  }));
  return upsertRows(transaction, "scans", rows);
}

/** Applies `getChanges(scan)` and returns the changed scan. Throws when the scan is missing. */
export async function updateScan(transaction, id, getChanges) {
  const scan = await getScan(transaction, id);
  if (!scan) throw new Error(`scan ${id} does not exist`);
  const changedScan = { ...scan, ...getChanges(scan) };
  await writeScans(transaction, [changedScan]);
  return changedScan;
}

export function updateScanChild(transaction, id, childId) {
  return transaction.run("UPDATE scans SET child_id = ? WHERE id = ?", [childId, id]);
}

/** A scan that becomes done leaves the capture screen, and its status never changes again. */
export function updateScanStatus(transaction, id, status, errorCode = null) {
  return transaction.run(
    `UPDATE scans SET status = ?, error_code = ?, batch_index = iif(? = 'done', NULL, batch_index)
    WHERE id = ? AND status != 'done'`,
    [status, errorCode, status, id]
  );
}

export function clearBatchIndexes(transaction) {
  return transaction.run("UPDATE scans SET batch_index = NULL WHERE batch_index IS NOT NULL");
}

export function resetReviewedScan(transaction, id) {
  const sql = "UPDATE scans SET status = 'draft' WHERE id = ? AND status = 'review'";
  return transaction.run(sql, [id]);
}

export async function hasScansInProgress(database) {
  return (await database.getFirst(`SELECT 1 FROM scans WHERE ${IS_IN_PROGRESS} LIMIT 1`)) !== null;
}

export function resetScansInProgress(transaction) {
  return transaction.run(`UPDATE scans SET status = 'draft' WHERE ${IS_IN_PROGRESS}`);
}

/**
 * An event that this scan only reissued returns to the sheet it came from, without its position on
 * the deleted one. A foreign key clears the scan from the other events.
 */
export async function deleteScanRow(transaction, id) {
  await transaction.run(
    `UPDATE events SET scan_id = origin_scan_id,
      reading = json_set(reading, '$.pageIndex', NULL, '$.boundingBox', NULL)
    WHERE scan_id = ? AND origin_scan_id != scan_id`,
    [id]
  );
  await transaction.run("DELETE FROM scans WHERE id = ?", [id]);
}
