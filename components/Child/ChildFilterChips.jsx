import { useChildren } from "../../contexts/ChildrenContext";
import Chip from "../common/Chip";
import ChildChips from "./ChildChips";

/** `value` is "all", "none" or a child's id. Without children there is nothing to filter. */
export default function ChildFilterChips({ value, onChange }) {
  if (useChildren().length === 0) return null;
  return (
    <ChildChips label="お子さまで絞り込む" value={value} noneValue="none" onChange={onChange}>
      <Chip label="すべて" value="all" isSelected={value === "all"} onSelect={onChange} />
    </ChildChips>
  );
}
