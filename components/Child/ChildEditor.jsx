import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { deleteChild, saveChild } from "../../actions/children";
import { CHILD_COLORS, COLORS } from "../../constants/colors";
import { useChildren } from "../../contexts/ChildrenContext";
import { useServices } from "../../contexts/ServicesContext";
import { countEvents } from "../../database/events";
import { useDeletionDialogs } from "../../hooks/useDeletionDialogs";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useTask } from "../../hooks/useTask";
import { validateChild } from "../../utils/validation";
import Button from "../common/Button";
import Footer from "../common/Footer";
import IconButton from "../common/IconButton";
import Page from "../common/Page";
import ChildFields from "./ChildFields";

function createChildForm(child, children) {
  if (child) {
    const { id, name, color, grade, className } = child;
    return { id, name, color, grade, className: className ?? "" };
  }
  const unusedColor = CHILD_COLORS.find(({ dot }) => children.every(({ color }) => color !== dot));
  return { name: "", color: (unusedColor ?? CHILD_COLORS[0]).dot, grade: null, className: "" };
}

/** Edits `child`, or adds one without it. `onDone` navigates away. */
export default function ChildEditor({ child, onDone }) {
  const services = useServices();
  const children = useChildren();
  const { confirmDeletion, reportDeletion } = useDeletionDialogs();
  const [initialForm] = useState(() => createChildForm(child, children));
  const [form, setForm] = useState(initialForm);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const leaveScreen = useDiscardGuard(JSON.stringify(form) !== JSON.stringify(initialForm));
  const errors = validateChild(form);
  const isNameUntouched = form.name === "" && !hasTriedSaving;

  const [saveAndClose, isSaving] = useTask(async () => {
    setHasTriedSaving(true);
    if (Object.keys(errors).length > 0) return;
    await saveChild(services, form);
    services.haptics.notifySuccess();
    leaveScreen(onDone);
  }, "保存できませんでした");

  const [deleteAndClose] = useTask(async () => {
    const { eventCount, exportedCount } = await countEvents(services.database, {
      childId: child.id
    });
    const choice = await confirmDeletion({
      title: `「${child.name}」を削除しますか？`,
      message: eventCount > 0 && `${child.name}の予定が${eventCount}件あります。`,
      keepEventsLabel: eventCount > 0 && "予定は「未設定」にして残す",
      exportedCount
    });
    if (!choice) return;
    reportDeletion(
      `「${child.name}」を削除しました`,
      await deleteChild(services, child.id, choice)
    );
    leaveScreen(onDone);
  }, "削除できませんでした");

  return (
    <Page
      title={child ? "お子さまの情報" : "お子さまを追加"}
      trailing={
        child && (
          <IconButton
            icon={Trash}
            label="お子さまを削除"
            color={COLORS.primary}
            onPress={deleteAndClose}
          />
        )
      }
      footer={
        <Footer>
          <Button label="保存" isBusy={isSaving} onPress={saveAndClose} />
        </Footer>
      }
    >
      <ChildFields
        form={form}
        errors={isNameUntouched ? { ...errors, name: undefined } : errors}
        onChange={(patch) => setForm((current) => ({ ...current, ...patch }))}
      />
    </Page>
  );
}
