import { router } from "expo-router";
import { useDialogs } from "../contexts/DialogContext";
import { useScanSession } from "../contexts/ScanSessionContext";
import { useServices } from "../contexts/ServicesContext";
import { returnToTab } from "./navigation";
import { useTask } from "./useTask";

const CONSENT_QUESTION = {
  title: "写真を送って読み取ります",
  message:
    "おたよりの写真を、あしたくのサーバーに送ります。読み取りのため、AI（米国 Anthropic 社）に渡すことがあります。写真は読み取りが終わると破棄され、どちらにも保存されません。",
  answers: [{ label: "同意して読み取る" }]
};

/** Returns a function that reads a scan, with consent the first time, and shows the outcome. */
export function useReading() {
  const { settings } = useServices();
  const { askQuestion } = useDialogs();
  const { startReading } = useScanSession();

  const [readAndReview] = useTask(async (scan) => {
    if (!settings.get().hasReadConsent) {
      if (!(await askQuestion(CONSENT_QUESTION))) return;
      await settings.update({ hasReadConsent: true });
    }
    const outcome = await startReading(scan);
    if (outcome === "read") router.navigate("/review");
    if (outcome === "failed" && router.canDismiss()) returnToTab("/scan");
  }, "読み取りを始められませんでした");

  return readAndReview;
}
