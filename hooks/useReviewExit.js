import { deleteScan } from "../actions/scans";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { goBack, returnToTab } from "./navigation";
import { useDiscardGuard } from "./useDiscardGuard";
import { useReviewSession } from "./useReviewSession";
import { useTask } from "./useTask";

const DISCARD_QUESTION = {
  title: "このおたよりを破棄しますか？",
  message: "読み取った内容とおたよりを削除します。",
  answers: [
    { label: "破棄する", variant: "danger", value: "discard" },
    { label: "おたよりだけ保存", variant: "outline", value: "keep" }
  ]
};

/** The ways to leave the review of `scan` without registering. Each goes on to the next sheet. */
export function useReviewExit(scan, hasEdits) {
  const services = useServices();
  const { askQuestion } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const { progress, keepSheet, finishReview } = useReviewSession(scan);
  const leaveScreen = useDiscardGuard(hasEdits);
  // A stored sheet that is read again stays stored, whatever becomes of its rows.
  const isReread = scan.status === "done";

  const closeReview = () => finishReview(() => leaveScreen(() => returnToTab("/")));

  const [keepAndClose] = useTask(async () => {
    if (!isReread) {
      await keepSheet();
      showSnackbar("おたよりを保存しました");
    }
    await closeReview();
  }, "保存できませんでした");

  const [discardAndClose] = useTask(async () => {
    const answer = await askQuestion(DISCARD_QUESTION);
    if (answer === "keep") await keepAndClose();
    if (answer !== "discard") return;
    await deleteScan(services, scan.id);
    await finishReview(() => leaveScreen(goBack));
  }, "破棄できませんでした");

  return { progress, isReread, closeReview, keepAndClose, discardAndClose };
}
