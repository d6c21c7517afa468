import { useChildForm } from "../../hooks/useChildForm";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useTask } from "../../hooks/useTask";
import Button from "../common/Button";
import Footer from "../common/Footer";
import Page from "../common/Page";
import ChildFields from "./ChildFields";
import DeleteChildButton from "./DeleteChildButton";

/** Edits `child`, or adds one without it. `onDone` navigates away. */
export default function ChildEditor({ child, onDone }) {
  const { form, errors, hasEdits, updateForm, saveForm } = useChildForm(child);
  const leaveScreen = useDiscardGuard(hasEdits);

  const [saveAndClose, isSaving] = useTask(async () => {
    if (await saveForm()) leaveScreen(onDone);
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
      <ChildFields form={form} errors={errors} onChange={updateForm} />
    </Page>
  );
}
