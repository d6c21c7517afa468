import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { getBoxStyle, rotateBox } from "../../utils/pageGeometry";
import AppText from "../common/AppText";
import RotatedPageImage from "./RotatedPageImage";

const A4_ASPECT_RATIO = 1 / Math.SQRT2;

/**
 * A page, upright and as large as `containerSize` allows. It sizes itself to the photo, because a
 * zoom view limits panning to its child's bounds. `renderOverlay(getOverlayStyle)` draws on it:
 * `getOverlayStyle(boundingBox)` positions a view over a box of the reader's response.
 */
export default function UprightPage({
  path,
  pageNumber,
  quarterTurnCount = 0,
  containerSize,
  renderOverlay,
  onMissing
}) {
  const { photos } = useServices();
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  const isSideways = quarterTurnCount % 2 === 1;
  const size = fitContainer(isSideways ? 1 / aspectRatio : aspectRatio, containerSize);

  return (
    <View style={size}>
      <RotatedPageImage
        uri={photos.getUri(path)}
        size={size}
        quarterTurnCount={quarterTurnCount}
        onAspectRatioChange={setAspectRatio}
        onError={onMissing}
        accessible
        accessibilityLabel={`おたよりの${pageNumber}ページ目`}
        contentFit="contain"
        allowDownscaling={false}
        fallback={
          <View style={[styles.missing, size, { backgroundColor: colors.viewer }]}>
            <ImageOff size={40} color={colors.onViewerSecondary} />
            <AppText isBold color={colors.onViewer}>
              写真が見つかりません
            </AppText>
            <AppText size="caption" isCentered color={colors.onViewerSecondary}>
              必要なときは、もう一度撮影してください。
            </AppText>
          </View>
        }
      />
      {renderOverlay?.((box) => getBoxStyle(rotateBox(box, quarterTurnCount), size))}
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: "center", justifyContent: "center", gap: SPACING.sm, padding: SPACING.lg }
});
