import { useEffect } from "react";
import { keepScan, returnScanToDraft } from "../actions/scans";
import { useScanSession } from "../contexts/ScanSessionContext";
import { useServices } from "../contexts/ServicesContext";
import { logError } from "../utils/logError";
import { returnToTab } from "./navigation";

/** For the Review route: returns the reading to review, and ends the session when it closes. */
export function useReviewResult() {
  const services = useServices();
  const { result } = useScanSession();
  const scanId = result?.scan.id;

  useEffect(() => {
    if (!scanId) return undefined;
    return () => returnScanToDraft(services, scanId).catch(logError);
  }, [services, scanId]);

  return result;
}

/** The ways in which the review of `scan` ends. */
export function useReviewSession(scan) {
  const services = useServices();
  const { selectDraft } = useScanSession();

  return {
    progress: null,
    keepSheet: () => keepScan(services, scan.id),
    finishReview: (leave) => leave(),
    retakeSheet() {
      selectDraft(null);
      returnToTab("/scan");
    }
  };
}
