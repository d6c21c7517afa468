import TextField from "../common/TextField";

export default function NoteField({ form, error, onChange }) {
  return (
    <TextField
      label="メモ"
      placeholder="集合場所や服装などを入力"
      multiline
      returnKeyType="default"
      submitBehavior="newline"
      value={form.note}
      error={error}
      onChangeText={(note) => onChange({ note })}
    />
  );
}
