import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useEventFilter } from "../../hooks/useEventFilter";
import ChildFilterChips from "../Child/ChildFilterChips";

export default function EventFilter() {
  const { filter, changeFilter } = useEventFilter();
  return (
    <View style={styles.filter}>
      <ChildFilterChips value={filter} onChange={changeFilter} />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: SPACING.sm, paddingBottom: 2 }
});
