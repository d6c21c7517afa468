import { router } from "expo-router";
import { Fragment, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { openPhoto } from "../../hooks/navigation";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { countBatchInputs, followsPhotoDraft } from "../../utils/batch";
import { getSourceKind } from "../../utils/scan";
import { formatSheetExtent } from "../../utils/scanText";
import AppText from "../common/AppText";
import BatchTile from "./BatchTile";
import SheetBoundary from "./SheetBoundary";

function describeBatch(batch) {
  if (batch.length > 1) return `${batch.length}件のおたより`;
  return getSourceKind(batch[0]) === "pdf"
    ? (batch[0].title ?? "PDF")
    : formatSheetExtent(batch[0]);
}

/** The drafts that 読み取る will send, with a switch between photos for where a sheet starts. */
export default function BatchStrip({ batch, onRemovePage, onRemoveDraft, onToggleSheetStart }) {
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  const shownCountRef = useRef(0);
  useAnnouncement(batch.length > 0 && describeBatch(batch));

  function scrollToAddedTile() {
    const inputCount = countBatchInputs(batch);
    if (inputCount > shownCountRef.current) scrollRef.current.scrollToEnd({ animated: false });
    shownCountRef.current = inputCount;
  }

  function renderDraft(scan, scanIndex) {
    const sheetNumber = batch.length > 1 ? scanIndex + 1 : null;
    const prefix = sheetNumber ? `${sheetNumber}件目の` : "";
    const kind = getSourceKind(scan);
    if (kind !== "photos") {
      const editText = () => router.navigate({ pathname: "/text", params: { scanId: scan.id } });
      return (
        <BatchTile
          key={scan.id}
          scan={scan}
          name={prefix + (kind === "pdf" ? "PDF" : "文章")}
          sheetNumber={sheetNumber}
          onOpen={kind === "text" ? editText : null}
          onRemove={() => onRemoveDraft(scan.id)}
        />
      );
    }
    return scan.pagePaths.map((path, pageIndex) => {
      const name = `${prefix}${pageIndex + 1}ページ目`;
      return (
        <Fragment key={path}>
          {(pageIndex > 0 || followsPhotoDraft(batch, scanIndex)) && (
            <SheetBoundary
              pageName={name}
              isSheetStart={pageIndex === 0}
              onToggle={() => onToggleSheetStart(scanIndex, pageIndex)}
            />
          )}
          <BatchTile
            scan={scan}
            pageIndex={pageIndex}
            name={name}
            sheetNumber={pageIndex === 0 ? sheetNumber : null}
            onOpen={() => openPhoto(scan.id, pageIndex)}
            onRemove={() => onRemovePage(path)}
          />
        </Fragment>
      );
    });
  }

  const caption = (
    <AppText
      size="caption"
      color={colors.secondaryText}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.caption}
    >
      {batch.length > 0 ? describeBatch(batch) : "裏面も、ほかのおたよりも、\n続けて撮れます"}
    </AppText>
  );

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToAddedTile}
      style={styles.scroller}
      contentContainerStyle={styles.strip}
    >
      {batch.flatMap(renderDraft)}
      {batch.length === 0 && <View style={[styles.placeholder, { borderColor: colors.outline }]} />}
      {batch.length <= 1 && caption}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  strip: { minHeight: 78, alignItems: "center", paddingHorizontal: SPACING.lg },
  placeholder: {
    width: 50,
    height: 64,
    marginTop: 14,
    marginRight: SPACING.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: 10
  },
  caption: { maxWidth: 220, paddingTop: 14 }
});
