import { StyleSheet } from "react-native";
import { getCheckPatch } from "../../utils/reviewStatus";
import { getRowName } from "../../utils/reviewText";
import Checkbox from "../common/Checkbox";

const ACTION_NAMES = { changed: "更新", cancelled: "削除" };

export default function CandidateCheckbox({ row, status, onChange, style }) {
  return (
    <Checkbox
      label={`${getRowName(row)}を${ACTION_NAMES[status.match?.type] ?? "登録"}する`}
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
