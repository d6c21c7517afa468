import { upsertRows } from "./upsertRows";

const SELECT_SCANS = `
  SELECT id, child_id AS childId, page_paths AS pagePaths, status, error_code AS errorCode,
    created_at AS createdAt, (SELECT count(*) FROM events WHERE scan_id = scans.id) AS eventCount
  FROM scans`;
const IS_IN_PROGRESS = "status IN ('reading', 'review')";

async function selectScans(database, clauses, parameters) {
  const rows = await database.getAll(`${SELECT_SCANS} ${clauses}`, parameters);
  return rows.map((row) => ({ ...row, pagePaths: JSON.parse(row.pagePaths) }));
}

export async function getScan(database, id) {
  const [scan] = await selectScans(database, "WHERE id = ?", [id]);
  return scan ?? null;
}

export function listScans(database, { limit }) {
  return selectScans(database, "ORDER BY created_at DESC, rowid DESC LIMIT ?", [limit]);
}

export function listAllScans(database) {
  return selectScans(database, "ORDER BY rowid");
}

export async function listPagePaths(database) {
  const { paths } = await database.getFirst(
    "SELECT json_group_array(value) AS paths FROM scans, json_each(scans.page_paths)"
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
    created_at: scan.createdAt
  }));
  return upsertRows(transaction, "scans", rows);
}

export function updateScanChild(transaction, id, childId) {
  return transaction.run("UPDATE scans SET child_id = ? WHERE id = ?", [childId, id]);
}

/** Changes the status unless the scan is done: a registered scan never becomes a draft again. */
export function updateScanStatus(transaction, id, status, errorCode = null) {
  return transaction.run(
    "UPDATE scans SET status = ?, error_code = ? WHERE id = ? AND status != 'done'",
    [status, errorCode, id]
  );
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

/** A foreign key clears the scan from the remaining events. */
export function deleteScanRow(transaction, id) {
  return transaction.run("DELETE FROM scans WHERE id = ?", [id]);
}
