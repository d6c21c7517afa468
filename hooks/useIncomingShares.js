import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { addIncomingShares } from "../actions/batch";
import { useDialogs } from "../contexts/DialogContext";
import { useScanSession } from "../contexts/ScanSessionContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { describeInputProblems } from "../utils/failureTexts";
import { returnToTab } from "./navigation";
import { useFailureAlert } from "./useTask";

// Any other screen may hold unsaved edits, so a share does not close it.
const REPLACEABLE_PATHS = ["/", "/scan", "/settings", "/sheets"];

/** Turns what the share sheet hands over into drafts, at launch and while the app runs. */
export function useIncomingShares() {
  const services = useServices();
  const { showAlert } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const showFailure = useFailureAlert();
  const { isReading } = useScanSession();
  const pathname = usePathname();

  const showOutcome = useEffectEvent(({ addedCount, problems }) => {
    if (problems.length > 0) showAlert(describeInputProblems(problems));
    if (addedCount === 0) return;
    if (isReading || !REPLACEABLE_PATHS.includes(pathname)) {
      showSnackbar("おたよりを「撮影」の下書きに入れました");
    } else if (router.canDismiss()) {
      returnToTab("/scan");
    } else {
      router.navigate("/scan");
    }
  });
  const showImportFailure = useEffectEvent((error) => showFailure(error, "取り込めませんでした"));

  useEffect(() => {
    const receiveShares = () => addIncomingShares(services).then(showOutcome, showImportFailure);
    receiveShares();
    return services.incomingShares.subscribe(receiveShares);
  }, [services]);
}
