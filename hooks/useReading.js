import { router } from "expo-router";
import { createReadingQueue } from "../actions/readingQueue";
import { useDialogs } from "../contexts/DialogContext";
import { useEventsView } from "../contexts/EventsViewContext";
import { useScanSession } from "../contexts/ScanSessionContext";
import { useServices } from "../contexts/ServicesContext";
import { getReadFailureText } from "../utils/failureTexts";
import { returnToTab } from "./navigation";
import { useTask } from "./useTask";

// Raise the version when the question changes in substance, so that parents are asked again.
const CONSENT_VERSION = 2;
const CONSENT_QUESTION = {
  title: "おたよりを送って読み取ります",
  message:
    "写真・PDF・文章を、あしたくのサーバーに送ります。サーバーには保存しません。\n読み取りのため、AI（米国 Anthropic 社）に渡すことがあります。同社も保存しない契約ですが、法令上の義務や不正利用への対応のために保存される場合があります。",
  answers: [{ label: "同意して読み取る" }]
};

/** Returns a function that tells the parent about the sheets that a finished queue could not read. */
export function useFailureReport() {
  const { showAlert } = useDialogs();

  return function reportFailures({ failures, countScans }) {
    if (failures.length === 0) return;
    const { message, detail } = getReadFailureText(failures[0].code);
    if (countScans() > 1) {
      showAlert({
        title: `${failures.length}件を読み取れませんでした`,
        message: "「撮影」に下書きとして残っています。理由もそちらで確認できます。"
      });
    } else if (failures[0].scan.status === "done") {
      // The capture screen shows the failure of a draft, and a stored sheet is not on it.
      showAlert({ title: message, message: detail });
    }
  };
}

/** Returns a function that reads `scans`, with consent the first time, and opens their review. */
export function useReading() {
  const services = useServices();
  const { askQuestion } = useDialogs();
  const { loadNextResult } = useScanSession();
  const { updateView } = useEventsView();
  const reportFailures = useFailureReport();

  const [readAndReview] = useTask(async (scans) => {
    if (services.settings.get().readConsentVersion < CONSENT_VERSION) {
      if (!(await askQuestion(CONSENT_QUESTION))) return;
      await services.settings.update({ readConsentVersion: CONSENT_VERSION });
    }
    updateView({ registeredIds: [] });
    const queue = createReadingQueue(services, scans);
    if (await loadNextResult(queue)) {
      router.navigate("/review");
      return;
    }
    reportFailures(queue);
    const hasFailedDraft = queue.failures.some(({ scan }) => scan.status !== "done");
    if (hasFailedDraft && router.canDismiss()) returnToTab("/scan");
  }, "読み取りを始められませんでした");

  return readAndReview;
}
