import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import RotateCw from "lucide-react-native/icons/rotate-cw-square";
import Share from "lucide-react-native/icons/share";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gallery } from "react-native-zoom-toolkit";
import { rotatePage } from "../../actions/scans";
import { LIGHT_COLORS } from "../../constants/colors";
import { COMPACT_FONT_SCALE, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { goBack } from "../../hooks/navigation";
import { useSwipeBackLock } from "../../hooks/useSwipeBackLock";
import { useTask } from "../../hooks/useTask";
import { getQuarterTurnCount } from "../../utils/scan";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Screen from "../common/Screen";
import ScreenHeader from "../common/ScreenHeader";
import UprightPage from "./UprightPage";

// Paper is white in both themes.
const SOURCE_BOX_COLORS = {
  borderColor: LIGHT_COLORS.primary,
  backgroundColor: LIGHT_COLORS.scanBand
};

function ViewerButton(props) {
  return <IconButton color={useTheme().colors.onViewer} {...props} />;
}

/** Shows the pages of `scan` from `initialIndex`, and marks `markedBox` on that page. */
export default function PhotoViewer({ scan, initialIndex, markedBox }) {
  const services = useServices();
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  const galleryRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [containerSize, setContainerSize] = useState(null);
  const [missingPaths, setMissingPaths] = useState([]);
  const { pagePaths } = scan;
  const isMissing = missingPaths.includes(pagePaths[pageIndex]);
  useSwipeBackLock();

  function showPage(index) {
    galleryRef.current?.setIndex(index);
    setPageIndex(index);
  }

  const [rotateShownPage] = useTask(async () => {
    galleryRef.current?.reset(false);
    await rotatePage(services, scan.id, pageIndex);
  }, "回転できませんでした");

  const [shareShownPage] = useTask(async () => {
    await services.photos.sharePage(pagePaths[pageIndex], getQuarterTurnCount(scan, pageIndex));
  }, "共有できませんでした");

  function renderMark(getOverlayStyle) {
    return (
      <View
        accessible
        role="img"
        aria-label="予定を読み取った場所"
        style={getOverlayStyle(markedBox)}
      >
        <View style={[styles.mark, SOURCE_BOX_COLORS]} />
      </View>
    );
  }

  // The gallery renders a page again only when this function changes, not when its item does.
  function renderPage(path, index) {
    return (
      <UprightPage
        path={path}
        quarterTurnCount={getQuarterTurnCount(scan, index)}
        pageNumber={index + 1}
        containerSize={containerSize}
        onMissing={() => setMissingPaths((paths) => [...paths, path])}
        renderOverlay={markedBox && index === initialIndex ? renderMark : undefined}
      />
    );
  }

  return (
    <Screen style={{ backgroundColor: colors.viewer }}>
      <StatusBar style="light" />
      <ScreenHeader
        title="おたよりの写真"
        color={colors.onViewer}
        leading={<ViewerButton icon={X} label="閉じる" onPress={goBack} />}
      />
      <View
        style={styles.gallery}
        onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
      >
        {containerSize && (
          <Gallery
            ref={galleryRef}
            data={pagePaths}
            initialIndex={initialIndex}
            keyExtractor={(path) => path}
            onIndexChange={setPageIndex}
            renderItem={renderPage}
          />
        )}
      </View>
      <View style={[styles.toolbar, { paddingBottom }]}>
        <ViewerButton
          icon={RotateCw}
          label="右に回転"
          isDisabled={isMissing}
          onPress={rotateShownPage}
        />
        {pagePaths.length > 1 && (
          <View style={styles.pager}>
            <ViewerButton
              icon={ChevronLeft}
              label="前のページ"
              isDisabled={pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
            <AppText color={colors.onViewer} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {`${pageIndex + 1} / ${pagePaths.length}`}
            </AppText>
            <ViewerButton
              icon={ChevronRight}
              label="次のページ"
              isDisabled={pageIndex === pagePaths.length - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          </View>
        )}
        <ViewerButton
          icon={Share}
          label="このページを共有"
          isDisabled={isMissing}
          onPress={shareShownPage}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: "hidden" },
  mark: { ...StyleSheet.absoluteFill, margin: -3, borderWidth: 2, borderRadius: 4 },
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm
  },
  pager: { flexDirection: "row", alignItems: "center", gap: SPACING.sm }
});
