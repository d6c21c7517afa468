import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gallery } from "react-native-zoom-toolkit";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { goBack } from "../../hooks/navigation";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Screen from "../common/Screen";
import ScreenHeader from "../common/ScreenHeader";
import UprightPage from "./UprightPage";

export default function PhotoViewer({ pagePaths, initialIndex }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  const galleryRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [containerSize, setContainerSize] = useState(null);

  function showPage(index) {
    galleryRef.current?.setIndex(index);
    setPageIndex(index);
  }

  return (
    <Screen style={styles.screen}>
      <StatusBar style="light" />
      <ScreenHeader
        title="おたよりの写真"
        color={COLORS.onPrimary}
        leading={<IconButton icon={X} label="閉じる" color={COLORS.onPrimary} onPress={goBack} />}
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
            renderItem={(path, index) => (
              <UprightPage path={path} pageNumber={index + 1} containerSize={containerSize} />
            )}
          />
        )}
      </View>
      {pagePaths.length > 1 && (
        <View style={[styles.pager, { paddingBottom }]}>
          <IconButton
            icon={ChevronLeft}
            label="前のページ"
            color={COLORS.onPrimary}
            isDisabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          <AppText color={COLORS.onPrimary}>{`${pageIndex + 1} / ${pagePaths.length}`}</AppText>
          <IconButton
            icon={ChevronRight}
            label="次のページ"
            color={COLORS.onPrimary}
            isDisabled={pageIndex === pagePaths.length - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.viewer },
  gallery: { flex: 1, overflow: "hidden" },
  pager: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingTop: SPACING.sm
  }
});
