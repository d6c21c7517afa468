import { router, useIsFocused } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import FileUp from "lucide-react-native/icons/file-up";
import Files from "lucide-react-native/icons/files";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScanText from "lucide-react-native/icons/scan-text";
import Scissors from "lucide-react-native/icons/scissors";
import { ScrollView, StyleSheet, View } from "react-native";
import Button from "../../components/common/Button";
import IconButton from "../../components/common/IconButton";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import BatchStrip from "../../components/Scan/BatchStrip";
import PillButton from "../../components/Scan/PillButton";
import ReadNotice from "../../components/Scan/ReadNotice";
import ScanSteps from "../../components/Scan/ScanSteps";
import SheetChildChips from "../../components/Scan/SheetChildChips";
import Viewfinder from "../../components/Scan/Viewfinder";
import { SPACING } from "../../constants/theme";
import { useBatch } from "../../hooks/useBatch";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useReading } from "../../hooks/useReading";
import { useSheetImport } from "../../hooks/useSheetImport";
import { canSplit, countBatchInputs, MAX_BATCH_INPUT_COUNT } from "../../utils/batch";

export default function ScanScreen() {
  const { batch, childId, changeChild, deletePage, deleteDraft, toggleSheetStart, splitPages } =
    useBatch();
  const { isImporting, capturePage, pickPages, pickFiles } = useSheetImport();
  const readAndReview = useReading();
  const isOffline = useIsOffline();
  // A notice announces itself, which it must not do from another tab.
  const isFocused = useIsFocused();
  const freeCount = MAX_BATCH_INPUT_COUNT - countBatchInputs(batch);
  const isFull = freeCount <= 0;
  const isRetry = batch.length > 0 && batch.every((scan) => scan.status === "failed");
  const readLabel = batch.length > 1 ? `${batch.length}件を読み取る` : "読み取る";

  return (
    <Screen>
      <ScreenHeader
        title="おたよりを撮影"
        leading={null}
        trailing={
          <IconButton
            icon={Files}
            label="下書きと過去のおたより"
            onPress={() => router.navigate("/sheets")}
          />
        }
      />
      <ScanSteps activeIndex={0} />
      <ScrollView contentContainerStyle={styles.content}>
        <Viewfinder
          isFull={isFull}
          isBusy={isImporting}
          onCapture={capturePage}
          onPickImages={() => pickPages(freeCount)}
        />
        <BatchStrip
          batch={batch}
          onRemovePage={deletePage}
          onRemoveDraft={deleteDraft}
          onToggleSheetStart={toggleSheetStart}
        />
        <View style={styles.tools}>
          <PillButton icon={FileUp} label="ファイル" isDisabled={isFull} onPress={pickFiles} />
          <PillButton
            icon={ClipboardPaste}
            label="文章"
            isDisabled={isFull}
            onPress={() => router.navigate("/text")}
          />
          {canSplit(batch) && (
            <PillButton icon={Scissors} label="1枚ずつ分ける" onPress={splitPages} />
          )}
        </View>
        <SheetChildChips value={childId} onChange={changeChild} />
      </ScrollView>
      <View style={styles.actions}>
        {isFocused && <ReadNotice batch={batch} isOffline={isOffline} />}
        <Button
          label={isRetry ? "再試行" : readLabel}
          icon={isRetry ? RotateCw : ScanText}
          isDisabled={batch.length === 0 || isOffline || isImporting}
          onPress={() => readAndReview(batch)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 2 },
  tools: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs
  },
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: 6,
    paddingBottom: SPACING.md
  }
});
