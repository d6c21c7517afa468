import { useChild } from "../contexts/ChildrenContext";
import { useServices } from "../contexts/ServicesContext";
import { useSetting } from "./useStores";
import { useFailureAlert } from "./useTask";

/** `filter` is "all", "none" or a child's id; `filteredChild` is that child, or null. */
export function useEventFilter() {
  const { settings } = useServices();
  const showFailure = useFailureAlert();
  const filter = useSetting("eventFilter");

  function changeFilter(eventFilter) {
    settings
      .update({ eventFilter })
      .catch((error) => showFailure(error, "設定を保存できませんでした"));
  }

  return { filter, filteredChild: useChild(filter), changeFilter };
}
