import { FlashList } from "@shopify/flash-list";
import Archive from "lucide-react-native/icons/archive";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { FOOTER_CLEARANCE, SPACING } from "../../constants/theme";
import { isNothingLeftToRegister } from "../../utils/reviewStatus";
import Button from "../common/Button";
import CandidateRow from "./CandidateRow";
import FoldToggle from "./FoldToggle";
import ReviewNotices from "./ReviewNotices";
import ReviewToolbar from "./ReviewToolbar";

// Opening a row or changing the filter must not shift the list to follow another row.
const FIXED_SCROLL_POSITION = { disabled: true };

function ListScrollView(props) {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOOTER_CLEARANCE} />;
}

export default function CandidateList({
  result,
  review,
  list,
  marks,
  mergedKeys,
  onShowSheet,
  onKeepSheet
}) {
  const listRef = useRef(null);
  const { items, revealRequest } = list;

  const scrollToRow = useEffectEvent((rowKey) => {
    listRef.current.scrollToIndex({ index: items.findIndex(({ key }) => key === rowKey) });
  });
  useEffect(() => {
    if (revealRequest) scrollToRow(revealRequest.key);
  }, [revealRequest]);

  function renderItem({ item: { key, type, entry, ...itemProps } }) {
    if (type === "fold") {
      return <FoldToggle group={key} onChange={list.setGroupUnfolded} {...itemProps} />;
    }
    return (
      <CandidateRow
        {...entry}
        {...itemProps}
        result={result}
        sheetChildId={review.childId}
        isOpen={type === "openRow"}
        isMerged={mergedKeys.has(key)}
        onChangeRow={review.changeRow}
        onOpenChange={list.setRowOpen}
        onShowSheet={onShowSheet}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      renderScrollComponent={ListScrollView}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <ReviewToolbar title={result.scan.title ?? result.title} review={review} list={list} />
          <ReviewNotices review={review} marks={marks} onShowSheet={() => onShowSheet()} />
        </>
      }
      ListFooterComponent={
        <View style={styles.actions}>
          <Button
            label="足りない予定を追加"
            icon={Plus}
            variant="plain"
            onPress={() => list.revealRow(review.addRow())}
          />
          {onKeepSheet && !isNothingLeftToRegister(review.entries) && (
            <Button label="おたよりだけ保存" icon={Archive} variant="plain" onPress={onKeepSheet} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" }
});
