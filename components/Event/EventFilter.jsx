import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useChildren } from "../../contexts/ChildrenContext";
import { useEventFilter } from "../../hooks/useEventFilter";
import ChildChips from "../Child/ChildChips";
import Chip from "../common/Chip";

export default function EventFilter() {
  const { filter, changeFilter } = useEventFilter();
  const hasChildren = useChildren().length > 0;
  return (
    <View style={styles.filter}>
      {hasChildren && (
        <ChildChips
          label="お子さまで絞り込む"
          value={filter}
          noneValue="none"
          onChange={changeFilter}
        >
          <Chip label="すべて" value="all" isSelected={filter === "all"} onSelect={changeFilter} />
        </ChildChips>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: SPACING.sm, paddingBottom: 2 }
});
