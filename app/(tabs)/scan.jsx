import { router, useIsFocused } from "expo-router";
import Files from "lucide-react-native/icons/files";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScanText from "lucide-react-native/icons/scan-text";
import { ScrollView, StyleSheet, View } from "react-native";
import ChildChips from "../../components/Child/ChildChips";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import IconButton from "../../components/common/IconButton";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import PageStrip from "../../components/Scan/PageStrip";
import ReadNotice from "../../components/Scan/ReadNotice";
import ScanSteps from "../../components/Scan/ScanSteps";
import Viewfinder from "../../components/Scan/Viewfinder";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { useChildren } from "../../contexts/ChildrenContext";
import { useDraft } from "../../hooks/useDraft";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useReading } from "../../hooks/useReading";

export default function ScanScreen() {
  const { draft, childId, isFull, isImporting, capturePage, pickPages, deletePage, changeChild } =
    useDraft();
  const readAndReview = useReading();
  const isOffline = useIsOffline();
  const hasChildren = useChildren().length > 0;
  // A notice announces itself, which it must not do from another tab.
  const isFocused = useIsFocused();
  const hasFailed = draft?.status === "failed";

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
          onPickImages={pickPages}
        />
        <PageStrip draft={draft} onRemove={deletePage} />
        {hasChildren && (
          <ChildChips label="だれのおたよりか" value={childId} onChange={changeChild}>
            <AppText size="caption" color={COLORS.secondaryText}>
              だれの？
            </AppText>
          </ChildChips>
        )}
      </ScrollView>
      <View style={styles.actions}>
        {isFocused && <ReadNotice draft={draft} isOffline={isOffline} />}
        <Button
          label={hasFailed ? "再試行" : "読み取る"}
          icon={hasFailed ? RotateCw : ScanText}
          isDisabled={!draft || isOffline || isImporting}
          onPress={() => readAndReview(draft)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 2 },
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: 6,
    paddingBottom: SPACING.md
  }
});
