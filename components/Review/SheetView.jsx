import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useBackButton } from "../../hooks/useBackButton";
import { useSwipeBackLock } from "../../hooks/useSwipeBackLock";
import { findLineMark, findNearestMark, isMarkOnLine, listPageLines } from "../../utils/reviewPage";
import ZoomablePage from "../Scan/ZoomablePage";
import BottomPanel from "./BottomPanel";
import PageMarks from "./PageMarks";
import PageText from "./PageText";
import SheetToolbar from "./SheetToolbar";
import WordPicker from "./WordPicker";

// The page makes a fixed amount of room, so it does not move with each line's number of words.
const PICKER_CLEARANCE = "35%";

/**
 * おたよりで確認: the page with its marks, whose words go into a row. With `requestedRowKey` they
 * go into that row, and the view then closes.
 */
export default function SheetView({ result, review, marks, requestedRowKey, onShowRow, onClose }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const findEntry = (rowKey) => review.entries.find(({ row }) => row.key === rowKey);
  const requestedRow = findEntry(requestedRowKey)?.row;
  const firstMark = marks.find((mark) =>
    requestedRow ? mark.rowKey === requestedRowKey : mark.state === "unchosen"
  );
  const [pageIndex, setPageIndex] = useState(
    result.pages[firstMark?.pageIndex] ? firstMark.pageIndex : 0
  );
  const [isTextPreferred, setIsTextPreferred] = useState(false);
  // The picker's arrows change `lineIndex` but not `tappedIndex`, and so keep the chosen words.
  const emptySelection = { tappedIndex: null, lineIndex: null, rowKey: requestedRowKey };
  const [selection, setSelection] = useState(emptySelection);

  const path = result.scan.pagePaths[pageIndex];
  const lines = listPageLines(result, pageIndex);
  const pageMarks = marks.filter((mark) => mark.pageIndex === pageIndex);
  const isText = isTextPreferred || !path;
  const isPickerOpen = selection.lineIndex !== null;
  const closePicker = () => setSelection(emptySelection);

  useSwipeBackLock();
  useBackButton(isPickerOpen ? closePicker : onClose);

  function getRowKey(mark) {
    return mark.otherDate ? review.addRow(mark) : mark.rowKey;
  }

  /** A line without a date, such as a heading or a list of items, keeps the current row. */
  function findTargetKey(lineIndex, tappedMark) {
    if (requestedRowKey) return requestedRowKey;
    const mark = tappedMark ?? findLineMark(pageMarks, lines[lineIndex]);
    if (mark) return getRowKey(mark);
    const rowMarks = pageMarks.filter(({ otherDate }) => !otherDate);
    return selection.rowKey ?? findNearestMark(rowMarks, lines, lineIndex)?.rowKey ?? null;
  }

  function selectLine(lineIndex, tappedMark) {
    const rowKey = findTargetKey(lineIndex, tappedMark);
    setSelection({ tappedIndex: lineIndex, lineIndex, rowKey });
  }

  function showPage(index) {
    closePicker();
    setPageIndex(index);
  }

  function applyWords(getPatch) {
    const row = findEntry(selection.rowKey)?.row;
    const rowKey = row?.key ?? review.addRow();
    review.changeRow(rowKey, getPatch(row?.items ?? []));
    if (rowKey === requestedRowKey || !row?.date) onShowRow(rowKey);
  }

  const wordPicker = isPickerOpen && (
    <WordPicker
      key={selection.tappedIndex}
      lines={lines}
      lineIndex={selection.lineIndex}
      entry={findEntry(selection.rowKey)}
      entries={review.entries}
      lineMarks={pageMarks.filter((mark) => isMarkOnLine(mark, lines[selection.lineIndex]))}
      isInline={isText}
      onLineChange={(lineIndex) => setSelection({ ...selection, lineIndex })}
      onTargetChange={(mark) => setSelection({ ...selection, rowKey: getRowKey(mark) })}
      onChangeRow={review.changeRow}
      onApply={applyWords}
      onShowRow={onShowRow}
      onClose={closePicker}
    />
  );

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <SheetToolbar
        requestedRow={requestedRow}
        hasMarks={marks.length > 0}
        pageIndex={pageIndex}
        pageCount={result.pages.length}
        isText={isText}
        onPageChange={showPage}
        onTextChange={path && lines.length > 0 ? setIsTextPreferred : undefined}
      />
      {isText ? (
        <PageText
          lines={lines}
          marks={pageMarks}
          selectedIndex={selection.tappedIndex}
          wordPicker={wordPicker}
          onSelectLine={selectLine}
        />
      ) : (
        <>
          <ZoomablePage
            path={path}
            pageNumber={pageIndex + 1}
            quarterTurnCount={result.pages[pageIndex].quarterTurnCount}
            style={[styles.page, { backgroundColor: colors.track }]}
            renderOverlay={(getOverlayStyle) => (
              <PageMarks
                lines={lines}
                marks={pageMarks}
                selectedIndex={selection.lineIndex}
                targetKey={selection.rowKey}
                getOverlayStyle={getOverlayStyle}
                onSelectLine={selectLine}
              />
            )}
          />
          <View style={{ height: isPickerOpen ? PICKER_CLEARANCE : insets.bottom + SPACING.sm }} />
          {wordPicker && <BottomPanel>{wordPicker}</BottomPanel>}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { marginHorizontal: SPACING.sm, borderRadius: RADIUS.field }
});
