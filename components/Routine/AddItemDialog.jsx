import { useState } from "react";
import { useTask } from "../../hooks/useTask";
import { splitItemLabels } from "../../utils/itemLabels";
import { logError } from "../../utils/logError";
import { validateItemLabel } from "../../utils/validation";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import TextField from "../common/TextField";

function validateLabels(labels) {
  return (labels.length > 0 ? labels : [""]).map(validateItemLabel).find(Boolean);
}

/**
 * Has a button for each child in `owners`, or one for 未設定 when that is empty. `onAdd(childId,
 * labels)` resolves with the added items, with which the dialog then closes.
 */
export default function AddItemDialog({ title, owners, onAdd, onClose }) {
  const [text, setText] = useState("");
  const [error, setError] = useState(null);
  const answers =
    owners.length > 0
      ? owners.map(({ id, name }) => ({ childId: id, label: `${name}に追加` }))
      : [{ childId: null, label: "追加する" }];

  const [addItems] = useTask(async (childId) => {
    const labels = splitItemLabels(text);
    const message = validateLabels(labels);
    if (message) return setError(message);

    // A failure shows beside the field, because another dialog would discard the text.
    const addedItems = await onAdd(childId, labels).catch(logError);
    if (!addedItems) return setError("保存できませんでした。もう一度お試しください。");
    return addedItems.length > 0 ? onClose(addedItems) : setError("すでに追加されています");
  });

  function changeText(newText) {
    setText(newText);
    setError(null);
  }

  return (
    <Dialog title={title} onDismiss={() => onClose()}>
      <TextField
        label="持ち物の名前"
        placeholder="持っていくものを入力"
        autoFocus
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={() => answers.length === 1 && addItems(answers[0].childId)}
        isFilled
      />
      {answers.map(({ childId, label }) => (
        <Button
          key={childId}
          label={label}
          variant={answers.length === 1 ? "primary" : "outline"}
          onPress={() => addItems(childId)}
        />
      ))}
      <Button label="キャンセル" variant="plain" onPress={() => onClose()} />
    </Dialog>
  );
}
