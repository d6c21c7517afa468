// A batch is the list of drafts on the capture screen. Each function returns a changed copy, and
// `createDraft(fields)` makes a draft with a new id.
import { MAX_PAGE_COUNT } from "../constants/limits";
import { getSourceKind } from "./scan";

/** Twenty two-sided sheets. A PDF or a text counts as one. */
export const MAX_BATCH_INPUT_COUNT = 40;

function isPhotoDraft(scan) {
  return scan !== undefined && getSourceKind(scan) === "photos";
}

/** Whatever an earlier reading stored described the previous pages. */
function replacePages(scan, pagePaths) {
  const unreadFields = { title: null, quarterTurnCounts: [], text: "" };
  return { ...scan, ...unreadFields, pagePaths, status: "draft", errorCode: null };
}

export function countBatchInputs(batch) {
  return batch.reduce((count, scan) => count + (isPhotoDraft(scan) ? scan.pagePaths.length : 1), 0);
}

/** Returns the child of the next draft: that of the last one, the chosen one, or the only one. */
export function getNextChildId(batch, chosenChildId, children) {
  if (batch.length > 0) return batch.at(-1).childId;
  if (chosenChildId === null || children.some(({ id }) => id === chosenChildId)) {
    return chosenChildId;
  }
  return children.length === 1 ? children[0].id : null;
}

/** Whether the drafts at `scanIndex` and before it are both photos, and so could be one sheet. */
export function followsPhotoDraft(batch, scanIndex) {
  return isPhotoDraft(batch[scanIndex - 1]) && isPhotoDraft(batch[scanIndex]);
}

export function canJoinWithPrevious(batch, scanIndex) {
  return (
    followsPhotoDraft(batch, scanIndex) &&
    countBatchInputs([batch[scanIndex - 1], batch[scanIndex]]) <= MAX_PAGE_COUNT
  );
}

export function joinWithPrevious(batch, scanIndex) {
  if (!canJoinWithPrevious(batch, scanIndex)) return batch;
  const [previous, scan] = batch.slice(scanIndex - 1);
  const joined = replacePages(previous, [...previous.pagePaths, ...scan.pagePaths]);
  return [...batch.slice(0, scanIndex - 1), joined, ...batch.slice(scanIndex + 1)];
}

/** Appends `drafts`, each of one input. A photo joins the photos before it while they have room. */
export function appendDrafts(batch, drafts) {
  return drafts.reduce(
    (current, draft) => joinWithPrevious([...current, draft], current.length),
    batch
  );
}

/** Makes the page at `path` the first of a sheet. */
export function splitBeforePage(batch, path, createDraft) {
  return batch.flatMap((scan) => {
    const pageIndex = scan.pagePaths.indexOf(path);
    if (pageIndex < 1 || !isPhotoDraft(scan)) return [scan];
    return [
      replacePages(scan, scan.pagePaths.slice(0, pageIndex)),
      createDraft({ childId: scan.childId, pagePaths: scan.pagePaths.slice(pageIndex) })
    ];
  });
}

export function canSplit(batch) {
  return countBatchInputs(batch) > batch.length;
}

export function splitEveryPage(batch, createDraft) {
  return batch
    .flatMap((scan) => scan.pagePaths)
    .reduce((current, path) => splitBeforePage(current, path, createDraft), batch);
}

/** A draft goes with its last page. */
export function removeBatchPage(batch, path) {
  return batch.flatMap((scan) => {
    if (!scan.pagePaths.includes(path)) return [scan];
    const pagePaths = scan.pagePaths.filter((pagePath) => pagePath !== path);
    return pagePaths.length > 0 ? [replacePages(scan, pagePaths)] : [];
  });
}
