import { StyleSheet } from "react-native";
import { getCheckPatch } from "../../utils/reviewStatus";
import { getRowName } from "../../utils/reviewText";
import Checkbox from "../common/Checkbox";

const ACTION_NAMES = { changed: "を更新する", cancelled: "を削除する" };

function getActionName({ match, offer }) {
  const isMuting = offer?.isPostponement && offer.answer !== "accept";
  return isMuting ? "の通知を止める" : (ACTION_NAMES[match?.type] ?? "を登録する");
}

export default function CandidateCheckbox({ row, status, onChange, style }) {
  return (
    <Checkbox
      label={getRowName(row) + getActionName(status)}
      isLabelHidden
      isChecked={status.isChecked}
      isDisabled={!status.canCheck}
      onChange={(isChecked) => onChange(getCheckPatch(status, isChecked))}
      style={[styles.checkbox, style]}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: { justifyContent: "center" }
});
