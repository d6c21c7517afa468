import { useState } from "react";
import { MAX_TITLE_LENGTH } from "../../constants/limits";
import { countCharacters } from "../../utils/text";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import TextField from "../common/TextField";

/** Closes with the new title, which may be blank, or with undefined when dismissed. */
export default function SheetTitleDialog({ initialTitle, onClose }) {
  const [title, setTitle] = useState(initialTitle);
  const isTooLong = countCharacters(title.trim()) > MAX_TITLE_LENGTH;

  function submitTitle() {
    if (!isTooLong) onClose(title);
  }

  return (
    <Dialog title="タイトルを変更" onDismiss={() => onClose()}>
      <TextField
        label="タイトル"
        placeholder="例：5月の献立表"
        autoFocus
        isFilled
        value={title}
        error={isTooLong ? `${MAX_TITLE_LENGTH}文字以内で入力してください` : null}
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
      />
      <Button label="保存" isDisabled={isTooLong} onPress={submitTitle} />
      <Button label="キャンセル" variant="plain" onPress={() => onClose()} />
    </Dialog>
  );
}
