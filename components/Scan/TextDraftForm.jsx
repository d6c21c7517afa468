import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { addToBatch } from "../../actions/batch";
import { setDraftText } from "../../actions/scans";
import { SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useScanSession } from "../../contexts/ScanSessionContext";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { returnToTab } from "../../hooks/navigation";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useTask } from "../../hooks/useTask";
import { getInputProblemText } from "../../utils/failureTexts";
import { findInputProblem, getTextLength, MAX_TEXT_LENGTH } from "../../utils/sheetInputs";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import FieldError from "../common/FieldError";
import Footer from "../common/Footer";
import Page from "../common/Page";
import TextField from "../common/TextField";
import PillButton from "./PillButton";

const EMPTY_CLIPBOARD_ERROR = "貼り付ける文章がありません。\nメールやLINEでコピーしてください。";

function formatProblem(code) {
  const { message, detail } = getInputProblemText(code);
  return `${message}。\n${detail}`;
}

/** Makes a draft from a mail or a message, or edits the text of `draft`. */
export default function TextDraftForm({ draft }) {
  const services = useServices();
  const { colors } = useTheme();
  const { childChoice } = useScanSession();
  const initialText = draft?.text ?? "";
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const leaveScreen = useDiscardGuard(text !== initialText);
  const textLength = getTextLength(text);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  const [pasteText] = useTask(
    async () => {
      const copiedText = await services.clipboard.getText();
      if (copiedText.trim() === "") setError(EMPTY_CLIPBOARD_ERROR);
      else changeText(text === "" ? copiedText : `${text}\n${copiedText}`);
    },
    "貼り付けられませんでした",
    "入力欄を長押しして、貼り付けてください。"
  );

  /** Resolves with the code of the reason why the text is refused, if any. */
  async function saveText() {
    const input = { kind: "text", text };
    if (!draft) {
      const options = { chosenChildId: childChoice.get().childId };
      return (await addToBatch(services, [input], options)).problems[0];
    }
    const problem = findInputProblem(input);
    if (!problem) await setDraftText(services, draft.id, text);
    return problem;
  }

  const [saveAndClose, isSaving] = useTask(async () => {
    const problem = await saveText();
    if (problem) setError(formatProblem(problem));
    else leaveScreen(() => returnToTab("/scan"));
  }, "保存できませんでした");

  return (
    <Page
      title="文章から読み取る"
      footer={
        <Footer>
          <FieldError message={error} />
          <Button label="次へ" isBusy={isSaving} onPress={saveAndClose} />
        </Footer>
      }
    >
      <View style={styles.tools}>
        <PillButton icon={ClipboardPaste} label="貼り付け" onPress={pasteText} />
        <AppText
          size="small"
          color={textLength > MAX_TEXT_LENGTH ? colors.danger : colors.secondaryText}
        >
          {`${textLength} / ${MAX_TEXT_LENGTH}文字`}
        </AppText>
      </View>
      <Card style={styles.card}>
        <TextField
          label="おたよりの文章"
          isLabelHidden
          placeholder="メールやLINEの文章を、ここに貼り付け"
          multiline
          returnKeyType="default"
          submitBehavior="newline"
          value={text}
          onChangeText={changeText}
          style={styles.field}
          inputStyle={styles.input}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  tools: { ...SPLIT_LINE_STYLE, marginBottom: -SPACING.sm },
  card: { flexGrow: 1, paddingVertical: SPACING.xs },
  field: { flexGrow: 1 },
  input: { flexGrow: 1, minHeight: 160, textAlignVertical: "top" }
});
