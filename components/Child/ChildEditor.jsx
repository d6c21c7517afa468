import { useState } from "react";
import { saveChild } from "../../actions/children";
import { CHILD_COLORS } from "../../constants/colors";
import { useChildren } from "../../contexts/ChildrenContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useTask } from "../../hooks/useTask";
import { validateChild } from "../../utils/validation";
import Button from "../common/Button";
import Footer from "../common/Footer";
import Page from "../common/Page";
import ChildFields from "./ChildFields";
import DeleteChildButton from "./DeleteChildButton";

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

  return (
    <Page
      title={child ? "お子さまの情報" : "お子さまを追加"}
      trailing={child && <DeleteChildButton child={child} onDeleted={() => leaveScreen(onDone)} />}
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
