import { listChildren } from "../database/children";
import {
  clearBatchIndexes,
  deleteScanRow,
  getScan,
  listBatchScans,
  writeScans
} from "../database/scans";
import {
  appendDrafts,
  countBatchInputs,
  getNextChildId,
  joinWithPrevious,
  MAX_BATCH_INPUT_COUNT,
  removeBatchPage,
  splitBeforePage,
  splitEveryPage
} from "../utils/batch";
import { logError } from "../utils/logError";
import { buildDraft, countRemainingPdfPages, listFilePaths, toSheetTitle } from "../utils/scan";
import { findInputProblem, getPdfBaseName } from "../utils/sheetInputs";
import { cleanMultilineText } from "../utils/text";
import { discardPhotos } from "./photos";

function createDraftFactory({ createId }) {
  return (fields) => buildDraft({ id: createId(), createdAt: new Date().toISOString(), ...fields });
}

/** Replaces the batch with `changeBatch(batch, transaction)`, and deletes the drafts it leaves out. */
function writeBatch({ database }, changeBatch) {
  return database.transact(async (transaction) => {
    const previousBatch = await listBatchScans(transaction);
    const changedBatch = await changeBatch(previousBatch, transaction);
    const batch = changedBatch.map((scan, batchIndex) => ({ ...scan, batchIndex }));
    const keptIds = new Set(batch.map((scan) => scan.id));
    for (const { id } of previousBatch) {
      if (!keptIds.has(id)) await deleteScanRow(transaction, id);
    }
    await writeScans(transaction, batch);
    return batch;
  });
}

/** Stores the input's file, if it has one, and returns the fields of its draft. */
async function importInput({ photos }, input) {
  if (input.kind === "text") return { text: cleanMultilineText(input.text) };
  if (input.kind === "image") return { pagePaths: [await photos.importPage(input.uri)] };
  const title = toSheetTitle(getPdfBaseName(input.name));
  return { title, pdfPath: await photos.importPdf(input.uri) };
}

/** Imports one input at a time, because a decoded 48-megapixel photo takes about 200 MB. */
async function importInputs(services, inputs, maxCount) {
  const createDraft = createDraftFactory(services);
  const drafts = [];
  const problems = [];
  for (const input of inputs) {
    const problem = drafts.length < maxCount ? findInputProblem(input) : "batchFull";
    try {
      if (problem) problems.push(problem);
      else drafts.push(createDraft(await importInput(services, input)));
    } catch (error) {
      logError(error);
      problems.push("unreadable");
    }
  }
  return { drafts, problems };
}

async function appendInputs(services, inputs, { chosenChildId, shouldContinueSheet = false }) {
  const inputCount = countBatchInputs(await listBatchScans(services.database));
  const maxCount = MAX_BATCH_INPUT_COUNT - inputCount;
  const { drafts, problems } = await importInputs(services, inputs, maxCount);
  if (drafts.length === 0) return { addedCount: 0, problems };

  try {
    await writeBatch(services, async (batch, transaction) => {
      const childId = getNextChildId(batch, chosenChildId, await listChildren(transaction));
      const newDrafts = drafts.map((draft) => ({ ...draft, childId }));
      if (shouldContinueSheet) return appendDrafts(batch, newDrafts);
      return [...batch, ...appendDrafts([], newDrafts)];
    });
  } catch (error) {
    await discardPhotos(services, drafts.flatMap(listFilePaths));
    throw error;
  }
  return { addedCount: drafts.length, problems };
}

/**
 * Makes drafts of `inputs`, after those on the capture screen. With `shouldContinueSheet`, photos
 * become further pages of the last draft. `problems` has a code for each input that was refused.
 */
export function addToBatch(services, inputs, options = {}) {
  return services.enqueuePhotoTask(() => appendInputs(services, inputs, options));
}

/** The queue keeps the clean-up at launch from deleting the shared files' copies in the cache. */
export function addIncomingShares(services) {
  return services.enqueuePhotoTask(async () => {
    const inputs = await services.incomingShares.takeInputs();
    return inputs.length > 0 ? appendInputs(services, inputs, {}) : { addedCount: 0, problems: [] };
  });
}

export function removePage(services, path) {
  return services.enqueuePhotoTask(async () => {
    let isInBatch = false;
    await writeBatch(services, (batch) => {
      isInBatch = batch.some((scan) => scan.pagePaths.includes(path));
      return removeBatchPage(batch, path);
    });
    if (isInBatch) await discardPhotos(services, [path]);
  });
}

export function startSheetAtPage(services, path) {
  const createDraft = createDraftFactory(services);
  return writeBatch(services, (batch) => splitBeforePage(batch, path, createDraft));
}

export function startSheetAtEveryPage(services) {
  return writeBatch(services, (batch) => splitEveryPage(batch, createDraftFactory(services)));
}

export function joinWithPreviousSheet(services, scanId) {
  return writeBatch(services, (batch) => {
    const scanIndex = batch.findIndex((scan) => scan.id === scanId);
    return joinWithPrevious(batch, scanIndex);
  });
}

/** The queue makes the choice apply to pages that are still being imported. */
export function setBatchChild(services, childId) {
  return services.enqueuePhotoTask(() =>
    writeBatch(services, (batch) => batch.map((scan) => ({ ...scan, childId })))
  );
}

/** Empties the capture screen. Its drafts stay in the library. */
export async function clearBatch({ database }) {
  await database.transact(clearBatchIndexes);
}

/** Puts a draft from the library back on the capture screen. */
export function resumeDraft(services, scanId) {
  return writeBatch(services, async (batch, transaction) => {
    const scan = await getScan(transaction, scanId);
    return scan.status === "done" || scan.batchIndex !== null ? batch : [...batch, scan];
  });
}

/** Moves the PDF of a stored sheet to a new draft, for the pages that were not read. Returns it. */
export async function addRemainingPdfPages(services, scanId) {
  const changedBatch = await writeBatch(services, async (batch, transaction) => {
    const scan = await getScan(transaction, scanId);
    if (countRemainingPdfPages(scan) === 0) throw new Error(`scan ${scanId} has no unread page`);
    await writeScans(transaction, [{ ...scan, pdfPath: null }]);
    const draft = createDraftFactory(services)({
      childId: scan.childId,
      title: scan.title,
      createdAt: scan.createdAt,
      pdfPath: scan.pdfPath,
      pdfFirstPageIndex: scan.pdfFirstPageIndex + scan.pagePaths.length
    });
    return [...batch, draft];
  });
  return changedBatch.at(-1);
}
