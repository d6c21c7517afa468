import { useRef, useState } from "react";
import { addPages, removePage, setScanChild } from "../actions/scans";
import { MAX_PAGE_COUNT } from "../constants/limits";
import { useChildren } from "../contexts/ChildrenContext";
import { useDialogs } from "../contexts/DialogContext";
import { LATEST_DRAFT, useScanSession } from "../contexts/ScanSessionContext";
import { useServices } from "../contexts/ServicesContext";
import { getScan, listScans } from "../database/scans";
import { useStoredQuery } from "./useStoredQuery";
import { useTask } from "./useTask";

async function getDraft(database, draftId) {
  const scan =
    draftId === LATEST_DRAFT
      ? (await listScans(database, { limit: 1 }))[0]
      : await getScan(database, draftId);
  return scan && scan.status !== "done" ? scan : null;
}

/** The draft on the capture screen. `draft` is null until its first page exists. */
export function useDraft() {
  const services = useServices();
  const { askQuestion, showAlert } = useDialogs();
  const { draftId, selectDraft } = useScanSession();
  const { data: draft = null } = useStoredQuery(getDraft, draftId);
  const children = useChildren();
  const [chosenChildId, setChosenChildId] = useState(undefined);
  const choiceDuringImportRef = useRef(undefined);
  const pageCount = draft?.pagePaths.length ?? 0;

  const isChoiceValid = chosenChildId === null || children.some(({ id }) => id === chosenChildId);
  const onlyChildId = children.length === 1 ? children[0].id : null;
  const nextChildId = isChoiceValid ? chosenChildId : onlyChildId;
  const childId = draft ? draft.childId : nextChildId;

  const [importImages, isImporting] = useTask(async (getSourceUris) => {
    choiceDuringImportRef.current = undefined;
    const sourceUris = await getSourceUris();
    if (sourceUris.length === 0) return;
    const params = { scanId: draft?.id ?? null, childId, sourceUris };
    const { scan, failedCount, skippedCount } = await addPages(services, params);
    if (scan) selectDraft(scan.id);
    // A child can be chosen while the first page imports, before the draft exists.
    if (scan && choiceDuringImportRef.current !== undefined) {
      await setScanChild(services, scan.id, choiceDuringImportRef.current);
    }
    if (failedCount > 0) {
      showAlert({
        title: `${failedCount}枚を取り込めませんでした`,
        message: "端末の空き容量を確認するか、別の写真でお試しください。"
      });
    } else if (skippedCount > 0) {
      showAlert({
        title: `一度に読み取れるのは${MAX_PAGE_COUNT}ページまでです`,
        message: `残りの${skippedCount}枚は、この読み取りのあとでもう一度選んでください。`
      });
    }
  }, "写真を取り込めませんでした");

  const [deletePage] = useTask(async (path) => {
    const answers = [{ label: "削除する", variant: "danger" }];
    if (!(await askQuestion({ title: "このページを削除しますか？", answers }))) return;
    // Otherwise an older draft would take this one's place when its last page goes.
    selectDraft(draft.id);
    await removePage(services, draft.id, path);
  }, "削除できませんでした");

  const [changeChild] = useTask(async (id) => {
    setChosenChildId(id);
    choiceDuringImportRef.current = id;
    if (draft) await setScanChild(services, draft.id, id);
  }, "保存できませんでした");

  return {
    draft,
    childId,
    isFull: pageCount >= MAX_PAGE_COUNT,
    isImporting,
    capturePage: (camera) =>
      importImages(async () => {
        services.haptics.tap();
        return [await camera.takePicture()];
      }),
    pickPages: () =>
      importImages(() => services.photoLibrary.pickImages(MAX_PAGE_COUNT - pageCount)),
    deletePage,
    changeChild
  };
}
