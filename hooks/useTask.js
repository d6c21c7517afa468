import { useRef, useState } from "react";
import { useDialogs } from "../contexts/DialogContext";
import { logError } from "../utils/logError";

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
    setIsBusy(true);
    try {
      await task(...taskArguments);
    } catch (error) {
      showFailure(error, failureTitle, failureAdvice);
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return [runTask, isBusy];
}
