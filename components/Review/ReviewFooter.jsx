import { StyleSheet } from "react-native";
import { countChanges } from "../../utils/reviewPlan";
import { isNothingLeftToRegister } from "../../utils/reviewStatus";
import { formatChangeCounts } from "../../utils/reviewText";
import Button from "../common/Button";
import Footer from "../common/Footer";

function getMainAction({ entries, plan, exit, onRegister }) {
  const summary = formatChangeCounts(countChanges(plan));
  if (summary) return { label: `${summary}する`, onPress: onRegister };
  if (entries.some(({ status }) => status.isUnanswered)) {
    return { label: "変更を確認する", onPress: onRegister };
  }
  if (isNothingLeftToRegister(entries)) {
    return { label: exit.isReread ? "完了" : "おたよりだけ保存", onPress: exit.keepAndClose };
  }
  return { label: "予定を選んでください", isDisabled: true };
}

export default function ReviewFooter({ isRegistering, ...props }) {
  const { exit } = props;
  return (
    <Footer isRow>
      {!exit.isReread && <Button label="破棄" variant="plain" onPress={exit.discardAndClose} />}
      <Button {...getMainAction(props)} isBusy={isRegistering} style={styles.main} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 }
});
