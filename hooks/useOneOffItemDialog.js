import { addOneOffItems } from "../actions/routine";
import AddItemDialog from "../components/Routine/AddItemDialog";
import { useChildren } from "../contexts/ChildrenContext";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";

/** Returns a function that asks for an item for `date`. With several children it also asks whose. */
export function useOneOffItemDialog(date, filter = "all") {
  const services = useServices();
  const { showDialog } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const children = useChildren().filter((child) => filter === "all" || filter === child.id);

  return async function askForItem(title) {
    const addedItems = await showDialog(AddItemDialog, {
      title,
      owners: children,
      onAdd: (childId, labels) => addOneOffItems(services, { childId, date, labels })
    });
    if (addedItems)
      showSnackbar(`「${addedItems.map(({ label }) => label).join("・")}」を追加しました`);
  };
}
