import { StyleSheet, View } from "react-native";
import { MARK_COLORS } from "../../constants/markColors";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { isMarkOnLine } from "../../utils/reviewPage";
import AppText from "../common/AppText";
import ColorDot from "../common/ColorDot";
import ListBody from "../common/ListBody";
import Touchable from "../common/Touchable";
import CardSegment from "./CardSegment";

// In order of precedence, for a line with several dates.
const MARKERS = [
  { state: "unchosen", label: "まだ選んでいない日付", color: MARK_COLORS.unchosenDot },
  { state: "chosen", label: "読み取った予定", color: MARK_COLORS.chosenDot }
];

/** The page as a list of lines, for text input and screen readers. A line's words open below it. */
export default function PageText({ lines, marks, selectedIndex, wordPicker, onSelectLine }) {
  const { colors } = useTheme();

  function renderLine({ item: line, index }) {
    const states = marks.filter((mark) => isMarkOnLine(mark, line)).map(({ state }) => state);
    const marker = MARKERS.find(({ state }) => states.includes(state));
    const isSelected = index === selectedIndex;
    return (
      <CardSegment isFirst={index === 0} isLast={index === lines.length - 1} style={styles.segment}>
        <Touchable
          label={[line.text, marker?.label].filter(Boolean).join("、")}
          aria-expanded={isSelected}
          onPress={() => onSelectLine(index)}
          style={styles.line}
        >
          <AppText color={isSelected ? colors.primary : colors.text} style={styles.text}>
            {line.text}
          </AppText>
          {marker && <ColorDot color={marker.color} />}
        </Touchable>
        {isSelected && <View style={styles.picker}>{wordPicker}</View>}
      </CardSegment>
    );
  }

  return <ListBody data={lines} keyExtractor={(_, index) => `${index}`} renderItem={renderLine} />;
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.lg },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm
  },
  text: { flex: 1 },
  picker: { paddingBottom: SPACING.lg }
});
