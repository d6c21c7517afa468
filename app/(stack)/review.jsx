import { Redirect } from "expo-router";
import CandidateReview from "../../components/Review/CandidateReview";
import NothingFound from "../../components/Review/NothingFound";
import { useReviewResult } from "../../hooks/useReviewSession";

export default function ReviewScreen() {
  const result = useReviewResult();
  if (!result) return <Redirect href="/scan" />;

  // The next sheet of a batch arrives on the same route, as a result with another id.
  const hasDates = result.candidates.length + result.otherDates.length > 0;
  if (!hasDates) return <NothingFound key={result.id} scan={result.scan} />;
  return <CandidateReview key={result.id} result={result} />;
}
