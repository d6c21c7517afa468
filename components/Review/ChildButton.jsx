import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../constants/theme";
import { useChild, useChildren } from "../../contexts/ChildrenContext";
import { useTheme } from "../../contexts/ThemeContext";
import { usePickers } from "../../hooks/usePickers";
import ChildTag from "../Child/ChildTag";
import Touchable from "../common/Touchable";

export default function ChildButton({ label, childId, hasChevron = false, onChange }) {
  const { colors } = useTheme();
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
      {hasChevron && <ChevronDown size={15} color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 2
  }
});
