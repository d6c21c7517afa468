import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { StyleSheet } from "react-native";
import { GRADES } from "../../constants/grades";
import { SPACING } from "../../constants/theme";
import { useDialogs } from "../../contexts/DialogContext";
import { getGradeLabel } from "../../utils/grades";
import Card from "../common/Card";
import OptionDialog from "../common/OptionDialog";
import Row from "../common/Row";
import Section from "../common/Section";
import TextField from "../common/TextField";
import ChildAvatar from "./ChildAvatar";
import ColorPicker from "./ColorPicker";

const GRADE_OPTIONS = [
  { value: null, label: "未設定" },
  ...GRADES.map(({ id, label }) => ({ value: id, label }))
];

export default function ChildFields({ form, errors, onChange }) {
  const { showDialog } = useDialogs();

  async function changeGrade() {
    const props = { title: "学年", options: GRADE_OPTIONS, selectedValue: form.grade };
    const grade = await showDialog(OptionDialog, props);
    if (grade !== undefined) onChange({ grade });
  }

  return (
    <>
      <Card style={styles.nameCard}>
        <ChildAvatar name={form.name} color={form.color} isLarge />
        <TextField
          label="名前"
          placeholder="例：はな"
          size="title"
          isBold
          multiline
          value={form.name}
          error={errors.name}
          onChangeText={(name) => onChange({ name })}
          style={styles.name}
        />
      </Card>
      <Section title="色">
        <ColorPicker value={form.color} onChange={(color) => onChange({ color })} />
      </Section>
      <Section
        title="学年・クラス（任意）"
        footnote="登録すると、ほかの学年やクラスの予定を自動でたたみます。この情報は端末の外へは送りません。"
      >
        <Row
          icon={GraduationCap}
          label="学年"
          value={getGradeLabel(form.grade) || "未設定"}
          onPress={changeGrade}
        />
        <TextField
          label="クラス"
          placeholder="例：うさぎ組、1組"
          multiline
          value={form.className}
          error={errors.className}
          onChangeText={(className) => onChange({ className })}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  nameCard: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingVertical: SPACING.xs
  },
  name: { flex: 1 }
});
