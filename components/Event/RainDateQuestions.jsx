import { useClock } from "../../contexts/ClockContext";
import { listUnansweredOutings } from "../../database/rainDates";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useSetting } from "../../hooks/useStores";
import { matchesFilter } from "../../utils/childFilter";
import RainDateQuestion from "./RainDateQuestion";

/** One question for each outing in the child filter whose day has come before its rain date. */
export default function RainDateQuestions() {
  const { today } = useClock();
  const filter = useSetting("eventFilter");
  const { data: questions = [] } = useDatabaseQuery(
    ["events", "unansweredOutings"],
    listUnansweredOutings,
    { today }
  );

  return questions
    .filter(({ outing }) => matchesFilter(outing.childId, filter))
    .map(({ outing, rainDates }) => (
      <RainDateQuestion key={outing.id} outing={outing} rainDates={rainDates} />
    ));
}
