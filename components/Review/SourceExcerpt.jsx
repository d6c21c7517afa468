import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { getCropLayout, getExcerptBox } from "../../utils/cropLayout";
import { getBoxStyle, rotateBox } from "../../utils/pageGeometry";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import RotatedPageImage from "../Scan/RotatedPageImage";
import { MARK_STYLES } from "./markStyles";

// Used until the frame is measured and the photo has loaded.
const ESTIMATED_FRAME_WIDTH = 324;
const ESTIMATED_ASPECT_RATIO = 0.75;
const FRAME_PADDING = SPACING.sm;

function SourceCrop({ uri, page, boundingBox, width, onError }) {
  const [aspectRatio, setAspectRatio] = useState(ESTIMATED_ASPECT_RATIO);
  const { quarterTurnCount, lines } = page;
  const [sourceBox, ...lineBoxes] = [boundingBox, ...lines.map((line) => line.boundingBox)]
    .filter(Boolean)
    .map((box) => rotateBox(box, quarterTurnCount));
  const { pageSize, pageOffset, cropSize } = getCropLayout(
    getExcerptBox(sourceBox, lineBoxes),
    quarterTurnCount % 2 === 1 ? 1 / aspectRatio : aspectRatio,
    width
  );

  return (
    <View style={[styles.crop, cropSize]}>
      <View style={[styles.page, pageOffset]}>
        <RotatedPageImage
          testID="source-crop"
          uri={uri}
          size={pageSize}
          quarterTurnCount={quarterTurnCount}
          contentFit="fill"
          onAspectRatioChange={setAspectRatio}
          onError={onError}
        />
        <View style={[getBoxStyle(sourceBox, pageSize), MARK_STYLES.source]} />
      </View>
    </View>
  );
}

/** The upright part of the photo that a row came from, or its quoted text. */
export default function SourceExcerpt({ result, source, onPress }) {
  const { photos } = useServices();
  const { colors } = useTheme();
  const [frameWidth, setFrameWidth] = useState(0);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const path = result.scan.pagePaths[source.pageIndex];
  const canCrop = path && source.boundingBox && !hasImageFailed;

  return (
    <Touchable
      label={`おたよりの該当部分、${source.text}`}
      onPress={onPress}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={[
        styles.frame,
        { borderColor: colors.divider, backgroundColor: canCrop ? colors.paper : colors.surface }
      ]}
    >
      {canCrop ? (
        <SourceCrop
          uri={photos.getUri(path)}
          page={result.pages[source.pageIndex]}
          boundingBox={source.boundingBox}
          width={(frameWidth || ESTIMATED_FRAME_WIDTH) - 2 * FRAME_PADDING}
          onError={() => setHasImageFailed(true)}
        />
      ) : (
        <AppText size="caption">{`「${source.text}」`}</AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    overflow: "hidden",
    padding: FRAME_PADDING - 1,
    borderWidth: 1,
    borderRadius: RADIUS.field
  },
  crop: { overflow: "hidden" },
  page: { position: "absolute" }
});
