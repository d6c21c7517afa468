import { Pressable, StyleSheet, View } from "react-native";
import { getBoxArea } from "../../utils/pageBoxes";
import { isMarkOnLine } from "../../utils/reviewPage";
import { MARK_STYLES } from "./markStyles";

const HIT_SLOP = 3;

/**
 * The tappable lines and marks on a photographed page. They are too small to be controls of their
 * own, so a screen reader skips them and uses PageText.
 */
export default function PageMarks({
  lines,
  marks,
  selectedIndex,
  targetKey,
  getOverlayStyle,
  onSelectLine
}) {
  const boxedMarks = marks.filter((mark) => mark.boundingBox);
  const selectedBox = lines[selectedIndex]?.boundingBox;
  // The smallest target is on top, so a date within a line and a cell within a row are reachable.
  const targets = [
    ...boxedMarks.map((mark) => ({
      ...mark,
      mark,
      lineIndex: lines.findIndex((line) => isMarkOnLine(mark, line))
    })),
    ...lines.map((line, lineIndex) => ({ ...line, lineIndex }))
  ]
    .filter(({ boundingBox, lineIndex }) => boundingBox && lineIndex >= 0)
    .sort((first, second) => getBoxArea(second.boundingBox) - getBoxArea(first.boundingBox));

  return (
    <View style={StyleSheet.absoluteFill}>
      {boxedMarks.map(({ boundingBox, rowKey, state }, index) => (
        <View
          key={index}
          testID={`mark-${state}`}
          style={[
            getOverlayStyle(boundingBox),
            MARK_STYLES[state],
            rowKey === targetKey && !selectedBox && MARK_STYLES.selected
          ]}
        />
      ))}
      {selectedBox && <View style={[getOverlayStyle(selectedBox), MARK_STYLES.selected]} />}
      {targets.map(({ boundingBox, text, lineIndex, mark }, index) => (
        <Pressable
          key={index}
          testID={`${mark ? "date" : "line"}-${text}`}
          accessible={false}
          tabIndex={-1}
          hitSlop={HIT_SLOP}
          onPress={() => onSelectLine(lineIndex, mark)}
          style={getOverlayStyle(boundingBox)}
        />
      ))}
    </View>
  );
}
