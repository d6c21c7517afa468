import { createContext, useContext, useState } from "react";
import ReadingOverlay from "../components/Scan/ReadingOverlay";
import { createStore } from "../utils/store";
import { useServices } from "./ServicesContext";

const ScanSessionContext = createContext(null);

/** Holds the reading queue and the result in Review. Candidates live only here, never in storage. */
export function ScanSessionProvider({ children }) {
  const { createId } = useServices();
  const [pendingReading, setPendingReading] = useState(null);
  const [review, setReview] = useState({ queue: null, result: null });
  // A store, because an import that is under way must see a child who is chosen meanwhile.
  const [childChoice] = useState(() => createStore({ childId: undefined }));

  /** Waits for the next result of `queue` behind the overlay. Resolves with whether one came. */
  async function loadNextResult(queue) {
    const result = await queue
      .takeNextResult(setPendingReading)
      .finally(() => setPendingReading(null));
    if (result) setReview({ queue, result: { ...result, id: createId() } });
    return result !== null;
  }

  const session = { ...review, childChoice, isReading: pendingReading !== null, loadNextResult };
  return (
    <ScanSessionContext value={session}>
      {children}
      {pendingReading && <ReadingOverlay reading={pendingReading} />}
    </ScanSessionContext>
  );
}

export function useScanSession() {
  return useContext(ScanSessionContext);
}
