import { createContext, useContext, useMemo, useState } from "react";
import { readScan } from "../actions/readScan";
import { listSavedEventsForReview } from "../actions/review";
import ReadingOverlay from "../components/Scan/ReadingOverlay";
import { ReadError } from "../utils/readError";
import { useServices } from "./ServicesContext";

/** The value of `draftId` at launch: the capture screen resumes the newest scan if it is a draft. */
export const LATEST_DRAFT = "latest";

const ScanSessionContext = createContext(null);

function getFailureOutcome(error) {
  if (!(error instanceof ReadError)) throw error;
  return error.code === "cancelled" ? "cancelled" : "failed";
}

/** Holds the scan in progress. Its candidates live only here, and are never stored. */
export function ScanSessionProvider({ children }) {
  const services = useServices();
  const [draftId, selectDraft] = useState(LATEST_DRAFT);
  const [reading, setReading] = useState(null);
  const [result, setResult] = useState(null);

  const session = useMemo(() => {
    async function readCandidates(scan, signal) {
      const response = await readScan(services, scan.id, { signal });
      const savedEvents = await listSavedEventsForReview(services, response.candidates);
      setResult({ ...response, id: services.createId(), scan, savedEvents });
      return "read";
    }

    /** Resolves with "read", "cancelled" or "failed". A failed scan stores its error code. */
    function startReading(scan) {
      const controller = new AbortController();
      selectDraft(scan.id);
      setReading({ scan, cancelReading: () => controller.abort() });
      return readCandidates(scan, controller.signal)
        .catch(getFailureOutcome)
        .finally(() => setReading(null));
    }
    return { draftId, selectDraft, isReading: reading !== null, result, startReading };
  }, [services, draftId, reading, result]);

  return (
    <ScanSessionContext value={session}>
      {children}
      {reading && <ReadingOverlay scan={reading.scan} onCancel={reading.cancelReading} />}
    </ScanSessionContext>
  );
}

export function useScanSession() {
  return useContext(ScanSessionContext);
}
