import { useRef, useState } from "react";
import { useDialogs } from "../contexts/DialogContext";
import { logError } from "../utils/logError";

// A spinner that flashes during a quick task only makes it look slower.
const BUSY_DELAY_MS = 200;
const FAILURE_ADVICE = "端末の空き容量を確認して、もう一度お試しください。";

/** Returns a function that logs `error` and opens a dialog that says what to do. */
export function useFailureAlert() {
  const { showAlert } = useDialogs();
  return function showFailure(error, title, message = FAILURE_ADVICE) {
    logError(error);
    showAlert({ title, message });
  };
}

/**
 * Wraps an async handler: a call is ignored while the previous one runs, and a failure opens a
 * dialog titled `failureTitle`. Returns [runTask, isBusy].
 */
export function useTask(task, failureTitle, failureAdvice) {
  const showFailure = useFailureAlert();
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);

  async function runTask(...taskArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const timer = setTimeout(() => setIsBusy(true), BUSY_DELAY_MS);
    try {
      await task(...taskArguments);
    } catch (error) {
      showFailure(error, failureTitle, failureAdvice);
    } finally {
      clearTimeout(timer);
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return [runTask, isBusy];
}
