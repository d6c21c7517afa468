import Button from "./Button";
import Dialog from "./Dialog";

/** Closes with the `value` of the chosen answer, or with undefined when dismissed. */
export default function QuestionDialog({
  title,
  message,
  answers = [],
  dismissLabel = "キャンセル",
  onClose
}) {
  return (
    <Dialog title={title} message={message} onDismiss={() => onClose()}>
      {answers.map(({ label, variant, value = true }) => (
        <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
      ))}
      <Button label={dismissLabel} variant="plain" onPress={() => onClose()} />
    </Dialog>
  );
}
