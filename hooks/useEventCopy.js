import { copyEvent } from "../actions/events";
import OptionDialog from "../components/common/OptionDialog";
import { useChildren } from "../contexts/ChildrenContext";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { useTheme } from "../contexts/ThemeContext";
import { listDuplicateEvents } from "../database/eventFormQueries";
import { useSaveFeedback } from "./useSaveFeedback";
import { useTask } from "./useTask";

/** Copies the form, as it is shown, to another child. `eventForm` is a result of useEventForm. */
export function useEventCopy(event, { form, getValidInput }) {
  const services = useServices();
  const { getChildColor } = useTheme();
  const { showAlert, showDialog } = useDialogs();
  const reportSave = useSaveFeedback();
  const children = useChildren();
  const siblings = form.childId ? children.filter(({ id }) => id !== form.childId) : [];

  async function chooseSibling() {
    if (siblings.length === 1) return siblings[0];
    const options = siblings.map(({ id, name, color }) => ({
      value: id,
      label: name,
      dotColor: getChildColor(color).dot
    }));
    const childId = await showDialog(OptionDialog, { title: "だれにコピーしますか？", options });
    return siblings.find(({ id }) => id === childId);
  }

  const [copyToSibling] = useTask(async () => {
    const input = getValidInput();
    const sibling = input && (await chooseSibling());
    if (!sibling) return;

    const { title, date } = input;
    const duplicates = await listDuplicateEvents(services.database, {
      title,
      date,
      childId: sibling.id
    });
    if (duplicates.length > 0) {
      await showAlert({
        title: "同じ予定がすでにあります",
        message: `${sibling.name}の予定に登録済みのため、コピーしませんでした。`
      });
      return;
    }
    const result = await copyEvent(services, event, input, sibling.id);
    reportSave(`${sibling.name}の予定にコピーしました`, result);
  }, "コピーできませんでした");

  return { siblings, copyToSibling };
}
