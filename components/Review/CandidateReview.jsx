import { useState } from "react";
import { StyleSheet } from "react-native";
import { registerCandidates } from "../../actions/registerCandidates";
import { deleteScan } from "../../actions/scans";
import { useClock } from "../../contexts/ClockContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useEventsView } from "../../contexts/EventsViewContext";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { goBack, returnToTab } from "../../hooks/navigation";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useReview } from "../../hooks/useReview";
import { MISSED_REMINDER_TEXT } from "../../hooks/useSaveFeedback";
import { useTask } from "../../hooks/useTask";
import { findBlockingProblem } from "../../utils/reviewForm";
import Button from "../common/Button";
import Footer from "../common/Footer";
import Screen from "../common/Screen";
import CandidateList from "./CandidateList";
import ReviewHeader from "./ReviewHeader";

const DISCARD_QUESTION = {
  title: "このおたよりを破棄しますか？",
  message: "読み取った内容と写真を削除します。",
  answers: [{ label: "破棄する", variant: "danger" }]
};

export default function CandidateReview({ result }) {
  const { scan, candidates } = result;
  const services = useServices();
  const { today } = useClock();
  const { askQuestion, showAlert } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const { revealEvents, updateView } = useEventsView();
  const [isClosing, setIsClosing] = useState(false);
  const review = useReview(result, { isClosing });
  const leaveScreen = useDiscardGuard(review.hasEdits);
  const checkedCount = review.checkedRows.length;

  const [registerAndClose, isRegistering] = useTask(async () => {
    const problem = findBlockingProblem(review.cards, today);
    if (problem) {
      showAlert({ title: "入力内容を確認してください", message: problem });
      return;
    }

    setIsClosing(true);
    const { events, hasMissedReminder } = await registerCandidates(
      services,
      scan.id,
      review.checkedRows
    ).catch((error) => {
      setIsClosing(false);
      throw error;
    });
    services.haptics.notifySuccess();
    revealEvents(events);
    updateView({ registeredIds: events.map((event) => event.id) });
    if (hasMissedReminder) showSnackbar(MISSED_REMINDER_TEXT);
    leaveScreen(() => returnToTab("/"));
  }, "登録できませんでした");

  const [discardAndClose] = useTask(async () => {
    if (!(await askQuestion(DISCARD_QUESTION))) return;
    await deleteScan(services, scan.id);
    leaveScreen(goBack);
  }, "破棄できませんでした");

  return (
    <Screen>
      <ReviewHeader scan={scan} />
      <CandidateList scan={scan} candidates={candidates} review={review} />
      <Footer isRow>
        <Button label="破棄" variant="plain" onPress={discardAndClose} />
        <Button
          label={checkedCount > 0 ? `${checkedCount}件を登録する` : "予定を選んでください"}
          isDisabled={checkedCount === 0}
          isBusy={isRegistering}
          onPress={registerAndClose}
          style={styles.register}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  register: { flex: 1 }
});
