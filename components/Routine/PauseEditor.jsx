import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { deletePause, savePause } from "../../actions/routine";
import { SPACING } from "../../constants/theme";
import { useChild } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { goBack } from "../../hooks/navigation";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { usePickers } from "../../hooks/usePickers";
import { useTask } from "../../hooks/useTask";
import { formatDate } from "../../utils/dates";
import { validatePause } from "../../utils/routineValidation";
import Button from "../common/Button";
import Card from "../common/Card";
import FieldError from "../common/FieldError";
import Footer from "../common/Footer";
import Page from "../common/Page";
import Row from "../common/Row";
import Section from "../common/Section";
import SuggestionChip from "../common/SuggestionChip";
import TextField from "../common/TextField";
import TrashButton from "../common/TrashButton";

const COMMON_NAMES = ["夏休み", "冬休み", "春休み", "振替休業日"];

/** Edits `pause`, which is new when it has no id. */
export default function PauseEditor({ pause }) {
  const services = useServices();
  const { today } = useClock();
  const { pickDate } = usePickers();
  const showSnackbar = useShowSnackbar();
  const child = useChild(pause.childId);
  const [form, setForm] = useState(pause);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const leaveScreen = useDiscardGuard(JSON.stringify(form) !== JSON.stringify(pause));
  const errors = validatePause(form, today);
  const changeForm = (patch) => setForm((current) => ({ ...current, ...patch }));

  async function changeStartDate() {
    const startDate = await pickDate("始まりの日", form.startDate);
    if (!startDate) return;
    changeForm({ startDate, endDate: startDate > form.endDate ? startDate : form.endDate });
  }

  async function changeEndDate() {
    const endDate = await pickDate("終わりの日", form.endDate);
    if (endDate) changeForm({ endDate });
  }

  const [saveAndClose, isSaving] = useTask(async () => {
    setHasTriedSaving(true);
    if (Object.keys(errors).length > 0) return;
    await savePause(services, form);
    services.haptics.notifySuccess();
    leaveScreen(goBack);
  }, "保存できませんでした");

  const [deleteAndClose] = useTask(async () => {
    await deletePause(services, pause.id);
    showSnackbar(`「${pause.name}」を削除しました`);
    leaveScreen(goBack);
  }, "削除できませんでした");

  const subject = child ? `${child.name}の` : "";
  return (
    <Page
      title="お休みの期間"
      trailing={pause.id && <TrashButton label="お休みの期間を削除" onPress={deleteAndClose} />}
      footer={
        <Footer>
          <Button label="保存" isBusy={isSaving} onPress={saveAndClose} />
        </Footer>
      }
    >
      <Card>
        <TextField
          label="お休みの名前"
          placeholder="入力するか、下から選択"
          size="heading"
          isBold
          value={form.name}
          error={form.name !== "" || hasTriedSaving ? errors.name : null}
          onChangeText={(name) => changeForm({ name })}
        />
        {form.name === "" && (
          <View style={styles.suggestions}>
            {COMMON_NAMES.map((name) => (
              <SuggestionChip
                key={name}
                label={name}
                spokenLabel={name}
                hasIcon={false}
                onPress={() => changeForm({ name })}
              />
            ))}
          </View>
        )}
      </Card>
      <Section
        footnote={`この期間は、${subject}いつもの持ち物を通知しません。予定の通知は届きます。`}
      >
        <Row
          label="始まりの日"
          value={formatDate(form.startDate, today)}
          onPress={changeStartDate}
        />
        <View>
          <Row label="終わりの日" value={formatDate(form.endDate, today)} onPress={changeEndDate} />
          <FieldError message={errors.endDate} />
        </View>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    paddingBottom: SPACING.sm
  }
});
