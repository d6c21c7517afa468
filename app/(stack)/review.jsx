import { Redirect } from "expo-router";
import { useEffect } from "react";
import { returnScanToDraft } from "../../actions/scans";
import CandidateReview from "../../components/Review/CandidateReview";
import NothingFound from "../../components/Review/NothingFound";
import { useScanSession } from "../../contexts/ScanSessionContext";
import { useServices } from "../../contexts/ServicesContext";
import { logError } from "../../utils/logError";

export default function ReviewScreen() {
  const services = useServices();
  const { result } = useScanSession();
  const scanId = result?.scan.id;

  useEffect(() => {
    if (!scanId) return undefined;
    return () => returnScanToDraft(services, scanId).catch(logError);
  }, [services, scanId]);

  if (!result) return <Redirect href="/scan" />;
  if (result.candidates.length === 0) return <NothingFound scan={result.scan} />;
  return <CandidateReview key={result.id} result={result} />;
}
