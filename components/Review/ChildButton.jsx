import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../constants/theme";
import { useChild, useChildren } from "../../contexts/ChildrenContext";
import { usePickers } from "../../hooks/usePickers";
import ChildTag from "../Child/ChildTag";
import Touchable from "../common/Touchable";

export default function ChildButton({ label, childId, onChange }) {
  const { pickChildId } = usePickers();
  const child = useChild(childId);
  const hasChildren = useChildren().length > 0;

  async function changeChild() {
    const pickedId = await pickChildId(childId);
    if (pickedId !== undefined) onChange(pickedId);
  }

  if (!hasChildren) return null;
  return (
    <Touchable
      label={`${label}、${child?.name ?? "未設定"}`}
      onPress={changeChild}
      style={styles.button}
    >
      <ChildTag childId={childId} shouldShowNone />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center"
  }
});
