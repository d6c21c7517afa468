import { useEffect } from "react";
import { addRemainingPdfPages, clearBatch } from "../actions/batch";
import { keepScan } from "../actions/scans";
import { useDialogs } from "../contexts/DialogContext";
import { useScanSession } from "../contexts/ScanSessionContext";
import { useServices } from "../contexts/ServicesContext";
import { getScan } from "../database/scans";
import { logError } from "../utils/logError";
import { countRemainingPdfPages } from "../utils/scan";
import { sleep } from "../utils/sleep";
import { goBack, returnToTab } from "./navigation";
import { useFailureReport } from "./useReading";
import { useFailureAlert, useTask } from "./useTask";

/** The second tap of a double tap on Register must not register the next sheet unseen. */
export const NEXT_SHEET_DELAY_MS = 400;

/** For the Review route: returns the result to review, and stops the queue when the route closes. */
export function useReviewResult() {
  const { queue, result } = useScanSession();
  useEffect(() => {
    if (!queue) return undefined;
    return () => queue.stopReading().catch(logError);
  }, [queue]);
  return result;
}

/** The ways in which the review of `scan` ends. */
export function useReviewSession(scan) {
  const services = useServices();
  const { askQuestion } = useDialogs();
  const { queue, result, loadNextResult } = useScanSession();
  const reportFailures = useFailureReport();
  const showFailure = useFailureAlert();

  async function offerRemainingPages() {
    const storedScan = await getScan(services.database, scan.id);
    const remainingCount = storedScan ? countRemainingPdfPages(storedScan) : 0;
    if (remainingCount === 0) return;
    const shouldRead = await askQuestion({
      title: "続きのページも読み取りますか？",
      message: `このPDFには、あと${remainingCount}ページあります。あとで「おたより」から読み取ることもできます。`,
      answers: [{ label: "続きを読み取る" }],
      dismissLabel: "あとで"
    });
    if (shouldRead) queue.addScan(await addRemainingPdfPages(services, scan.id));
  }

  async function showNextSheet() {
    await offerRemainingPages();
    if (!queue.hasNext()) return false;
    await sleep(NEXT_SHEET_DELAY_MS);
    return loadNextResult(queue);
  }

  /** Shows the next sheet, or calls `leave` after the last. It never rejects: `scan` is saved. */
  async function finishReview(leave) {
    const hasNextSheet = await showNextSheet().catch((error) =>
      showFailure(error, "次のおたよりを読み取れませんでした")
    );
    if (hasNextSheet) return;
    leave();
    reportFailures(queue);
  }

  const [readAgain] = useTask(async () => {
    queue.repeatScan();
    if (await loadNextResult(queue)) return;
    if (scan.status === "done") goBack();
    else returnToTab("/scan");
    reportFailures(queue);
  }, "読み取りを始められませんでした");

  // The camera starts empty. The pages that were just read stay in the library as a draft.
  const [retakeSheet] = useTask(async () => {
    await clearBatch(services);
    returnToTab("/scan");
  }, "撮り直しを始められませんでした");

  return {
    progress: result.progress,
    keepSheet: () => keepScan(services, scan.id),
    finishReview,
    readAgain,
    retakeSheet
  };
}
