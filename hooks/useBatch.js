import { useSyncExternalStore } from "react";
import {
  joinWithPreviousSheet,
  removePage,
  setBatchChild,
  startSheetAtEveryPage,
  startSheetAtPage
} from "../actions/batch";
import { deleteScan } from "../actions/scans";
import { MAX_PAGE_COUNT } from "../constants/limits";
import { useChildren } from "../contexts/ChildrenContext";
import { useDialogs } from "../contexts/DialogContext";
import { useScanSession } from "../contexts/ScanSessionContext";
import { useServices } from "../contexts/ServicesContext";
import { listBatchScans } from "../database/scans";
import { canJoinWithPrevious, getNextChildId } from "../utils/batch";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useFailureAlert, useTask } from "./useTask";

const EMPTY_BATCH = [];
const DELETE_ANSWERS = [{ label: "削除する", variant: "danger" }];

/** The drafts on the capture screen, and the ways to arrange them. */
export function useBatch() {
  const services = useServices();
  const { askQuestion, showAlert } = useDialogs();
  const showFailure = useFailureAlert();
  const { childChoice } = useScanSession();
  const chosenChildId = useSyncExternalStore(childChoice.subscribe, childChoice.get).childId;
  const { data: batch = EMPTY_BATCH } = useDatabaseQuery(["scans", "batch"], listBatchScans);
  const nextChildId = getNextChildId(batch, chosenChildId, useChildren());

  function changeChild(childId) {
    childChoice.update({ childId });
    setBatchChild(services, childId).catch((error) => showFailure(error, "保存できませんでした"));
  }

  const [deletePage] = useTask(async (path) => {
    const question = { title: "このページを削除しますか？", answers: DELETE_ANSWERS };
    if (await askQuestion(question)) await removePage(services, path);
  }, "削除できませんでした");

  const [deleteDraft] = useTask(async (scanId) => {
    const question = { title: "この下書きを削除しますか？", answers: DELETE_ANSWERS };
    if (await askQuestion(question)) await deleteScan(services, scanId);
  }, "削除できませんでした");

  const [toggleSheetStart] = useTask(async (scanIndex, pageIndex) => {
    const scan = batch[scanIndex];
    if (pageIndex > 0) await startSheetAtPage(services, scan.pagePaths[pageIndex]);
    else if (canJoinWithPrevious(batch, scanIndex)) await joinWithPreviousSheet(services, scan.id);
    else showAlert({ title: `1件のおたよりは${MAX_PAGE_COUNT}ページまでです` });
  }, "保存できませんでした");

  const [splitPages] = useTask(() => startSheetAtEveryPage(services), "保存できませんでした");

  return {
    batch,
    // No chip is selected while the drafts belong to different children.
    childId: batch.every((scan) => scan.childId === nextChildId) ? nextChildId : undefined,
    changeChild,
    deletePage,
    deleteDraft,
    toggleSheetStart,
    splitPages
  };
}
