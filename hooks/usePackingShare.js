import { useChildren } from "../contexts/ChildrenContext";
import { useServices } from "../contexts/ServicesContext";
import { formatPackingList } from "../utils/eventText";
import { useTask } from "./useTask";

export function usePackingShare(date, events) {
  const { system } = useServices();
  const children = useChildren();
  const [sharePackingList] = useTask(
    () => system.shareText(formatPackingList({ date, events, children })),
    "共有できませんでした",
    "もう一度お試しください。"
  );
  return sharePackingList;
}
