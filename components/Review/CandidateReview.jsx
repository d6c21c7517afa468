import FileText from "lucide-react-native/icons/file-text";
import List from "lucide-react-native/icons/list";
import { useCallback, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useRegistration } from "../../hooks/useRegistration";
import { useReview } from "../../hooks/useReview";
import { useReviewExit } from "../../hooks/useReviewExit";
import { useReviewList } from "../../hooks/useReviewList";
import { listMarks } from "../../utils/reviewPage";
import { planRegistration } from "../../utils/reviewPlan";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import SegmentedControl from "../common/SegmentedControl";
import CandidateList from "./CandidateList";
import ReviewFooter from "./ReviewFooter";
import ReviewHeader from "./ReviewHeader";
import SheetView from "./SheetView";

const VIEW_OPTIONS = [
  { value: "list", label: "リスト", icon: List },
  { value: "sheet", label: "おたよりで確認", icon: FileText }
];

export default function CandidateReview({ result }) {
  // Null while the list is shown. With a `rowKey`, the parent is picking words for that row.
  const [sheetRequest, setSheetRequest] = useState(null);
  const review = useReview(result);
  const list = useReviewList(review.entries);
  const exit = useReviewExit(result.scan, review.hasEdits);
  const [register, isRegistering] = useRegistration({
    scan: result.scan,
    review,
    exit,
    onProblem: list.revealRow
  });
  const plan = planRegistration(review.entries);
  const marks = listMarks(review.entries, result.otherDates);
  const isSheetShown = sheetRequest !== null;

  const showSheet = useCallback((rowKey = null) => {
    Keyboard.dismiss();
    setSheetRequest({ rowKey });
  }, []);

  function showRow(key) {
    setSheetRequest(null);
    list.revealRow(key);
  }

  return (
    <Screen>
      <ReviewHeader progress={exit.progress} />
      <View style={styles.views}>
        <SegmentedControl
          label="表示"
          isWide
          options={VIEW_OPTIONS}
          value={isSheetShown ? "sheet" : "list"}
          onChange={(view) => (view === "sheet" ? showSheet() : setSheetRequest(null))}
        />
      </View>
      {review.savedEventsQuery.data ? (
        <View style={styles.body}>
          {/* The list stays mounted under the sheet, so that it keeps its scroll position. */}
          <View aria-hidden={isSheetShown} collapsable={false} style={styles.body}>
            <CandidateList
              result={result}
              review={review}
              list={list}
              marks={marks}
              mergedKeys={plan.mergedKeys}
              onShowSheet={showSheet}
              onKeepSheet={exit.isReread ? undefined : exit.keepAndClose}
            />
            <ReviewFooter
              entries={review.entries}
              plan={plan}
              exit={exit}
              isRegistering={isRegistering}
              onRegister={register}
            />
          </View>
          {isSheetShown && (
            <SheetView
              result={result}
              review={review}
              marks={marks}
              requestedRowKey={sheetRequest.rowKey}
              onShowRow={showRow}
              onClose={() => setSheetRequest(null)}
            />
          )}
        </View>
      ) : (
        <QueryFallback query={review.savedEventsQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACING.lg },
  body: { flex: 1 }
});
