import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import AppText from "../common/AppText";
import PageImage from "./PageImage";

const A4_ASPECT_RATIO = 1 / Math.SQRT2;

/** Sizes itself to the photo, because the gallery limits panning to its item's bounds. */
export default function ZoomablePage({ path, pageNumber, containerSize }) {
  const { photos } = useServices();
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  const size = fitContainer(aspectRatio, containerSize);
  return (
    <PageImage
      uri={photos.getUri(path)}
      accessible
      accessibilityLabel={`おたよりの${pageNumber}ページ目`}
      contentFit="contain"
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={size}
      fallback={
        <View style={[styles.missing, size]}>
          <ImageOff size={40} color={COLORS.divider} />
          <AppText isBold color={COLORS.onPrimary}>
            写真が見つかりません
          </AppText>
          <AppText size="caption" isCentered color={COLORS.divider}>
            必要なときは、もう一度撮影してください。
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: "center", justifyContent: "center", gap: SPACING.sm, padding: SPACING.lg }
});
