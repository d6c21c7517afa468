import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { openPhoto } from "../../hooks/navigation";
import { getCropLayout } from "../../utils/cropLayout";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import PageImage from "../Scan/PageImage";

// Used until the frame is measured and the photo has loaded.
const ESTIMATED_FRAME_WIDTH = 280;
const ESTIMATED_ASPECT_RATIO = 0.75;

/** The part of the photo that a candidate came from, or its quoted text. */
export default function SourceExcerpt({ scan, source }) {
  const { photos } = useServices();
  const [frameWidth, setFrameWidth] = useState(ESTIMATED_FRAME_WIDTH);
  const [aspectRatio, setAspectRatio] = useState(ESTIMATED_ASPECT_RATIO);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const path = scan.pagePaths[source.pageIndex];
  const canCrop = path && source.boundingBox && !hasImageFailed;
  const layout = canCrop && getCropLayout(source.boundingBox, aspectRatio, frameWidth);

  return (
    <Touchable
      label={`おたよりの該当部分、${source.text}`}
      onPress={() => openPhoto(scan.id, source.pageIndex)}
      onLayout={({ nativeEvent }) =>
        setFrameWidth(nativeEvent.layout.width || ESTIMATED_FRAME_WIDTH)
      }
      style={styles.frame}
    >
      {layout ? (
        <View style={{ height: layout.frameHeight }}>
          <PageImage
            testID="source-crop"
            uri={photos.getUri(path)}
            contentFit="fill"
            onLoad={({ source: image }) => setAspectRatio(image.width / image.height)}
            onError={() => setHasImageFailed(true)}
            style={layout.pageStyle}
          />
        </View>
      ) : (
        <AppText size="caption" style={styles.quote}>{`「${source.text}」`}</AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: COLORS.divider,
    borderRadius: RADIUS.field,
    backgroundColor: COLORS.surface
  },
  quote: { padding: SPACING.sm }
});
