import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useDialogs } from "../contexts/DialogContext";

const DISCARD_QUESTION = {
  title: "編集した内容を破棄しますか？",
  message: "保存していない変更は失われます。",
  answers: [{ label: "破棄して戻る", variant: "danger" }],
  dismissLabel: "編集を続ける"
};

/**
 * Asks before the screen closes while `hasEdits`, by any back button or gesture. Returns
 * `leaveScreen(navigate)`, which navigates without asking.
 */
export function useDiscardGuard(hasEdits) {
  const navigation = useNavigation();
  const { askQuestion } = useDialogs();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    if (isLeavingRef.current || (await askQuestion(DISCARD_QUESTION))) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveScreen(navigate) {
    isLeavingRef.current = true;
    navigate();
  };
}
