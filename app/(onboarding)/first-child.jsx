import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import { useRef } from "react";
import ChildFields from "../../components/Child/ChildFields";
import Button from "../../components/common/Button";
import Footer from "../../components/common/Footer";
import Notice from "../../components/common/Notice";
import Page from "../../components/common/Page";
import { MAX_CHILD_COUNT } from "../../constants/limits";
import { useChildForm } from "../../hooks/useChildForm";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useTask } from "../../hooks/useTask";

const openNotifications = () => router.replace("/notifications");

export default function FirstChildScreen() {
  const { form, savedChildren, errors, hasEdits, updateForm, saveForm, startNextChild } =
    useChildForm();
  const leaveScreen = useDiscardGuard(hasEdits);
  const scrollRef = useRef(null);
  const hasChild = savedChildren.length > 0;

  const [saveAndContinue, isSaving] = useTask(async ({ shouldAddAnother }) => {
    const child = await saveForm();
    if (!child) return;
    if (!shouldAddAnother) return leaveScreen(openNotifications);
    startNextChild(child);
    scrollRef.current.scrollTo({ y: 0 });
  }, "保存できませんでした");

  const footer = (
    <Footer>
      {hasChild && !hasEdits ? (
        <Button label="追加せずに進む" variant="outline" onPress={openNotifications} />
      ) : (
        <>
          <Button
            label="保存"
            isBusy={isSaving}
            onPress={() => saveAndContinue({ shouldAddAnother: false })}
          />
          {savedChildren.length + 1 < MAX_CHILD_COUNT && (
            <Button
              label="もう1人追加"
              icon={Plus}
              variant="plain"
              onPress={() => saveAndContinue({ shouldAddAnother: true })}
            />
          )}
        </>
      )}
    </Footer>
  );

  return (
    <Page title="お子さまを追加" footer={footer} scrollRef={scrollRef}>
      {hasChild && (
        <Notice
          icon={CircleCheck}
          tone="success"
          message={`${savedChildren.map((child) => child.name).join("・")}を登録しました`}
        />
      )}
      <ChildFields form={form} errors={errors} onChange={updateForm} />
    </Page>
  );
}
