import { useLocalSearchParams } from "expo-router";
import Button from "../../../components/common/Button";
import Footer from "../../../components/common/Footer";
import Page from "../../../components/common/Page";
import EventFields from "../../../components/Event/EventFields";
import { useChildren } from "../../../contexts/ChildrenContext";
import { useClock } from "../../../contexts/ClockContext";
import { returnToTab } from "../../../hooks/navigation";
import { useEventForm } from "../../../hooks/useEventForm";
import { useSaveFeedback } from "../../../hooks/useSaveFeedback";
import { useTask } from "../../../hooks/useTask";
import { addDaysToDate } from "../../../utils/dates";
import { createBlankEventForm } from "../../../utils/eventForm";
import { eventFields } from "../../../utils/validation";

export default function NewEventScreen() {
  const params = useLocalSearchParams();
  const { today } = useClock();
  const children = useChildren();
  const reportSave = useSaveFeedback();
  const child =
    children.length === 1 ? children[0] : children.find(({ id }) => id === params.childId);
  const date = eventFields.date.catch(addDaysToDate(today, 1)).parse(params.date);
  const { form, errors, scrollRef, changeForm, saveForm, leaveScreen } = useEventForm({
    blankForm: createBlankEventForm({ date, childId: child?.id ?? null })
  });

  const [saveAndClose, isSaving] = useTask(async () => {
    const result = await saveForm();
    if (!result) return;
    reportSave(result.isMerged ? "予定を1つにまとめました" : "予定を追加しました", result);
    leaveScreen(() => returnToTab("/"));
  }, "保存できませんでした");

  return (
    <Page
      title="予定を追加"
      scrollRef={scrollRef}
      footer={
        <Footer>
          <Button label="保存" isBusy={isSaving} onPress={saveAndClose} />
        </Footer>
      }
    >
      <EventFields form={form} errors={errors} onChange={changeForm} />
    </Page>
  );
}
