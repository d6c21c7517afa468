import { StyleSheet, View } from "react-native";
import { SPLIT_LINE_STYLE } from "../../constants/theme";
import { useEventsView } from "../../contexts/EventsViewContext";
import SegmentedControl from "../common/SegmentedControl";

const MODE_OPTIONS = [
  { value: "upcoming", label: "これから" },
  { value: "past", label: "過去" },
  { value: "month", label: "月" }
];

/** The line above the list or the month grid. `children` name the month. */
export default function EventsToolbar({ children }) {
  const { mode, selectMode } = useEventsView();
  return (
    <View style={styles.toolbar}>
      <View>{children}</View>
      <SegmentedControl label="表示" options={MODE_OPTIONS} value={mode} onChange={selectMode} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { ...SPLIT_LINE_STYLE, columnGap: 0 }
});
