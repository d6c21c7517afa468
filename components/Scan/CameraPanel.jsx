import Flashlight from "lucide-react-native/icons/flashlight";
import Images from "lucide-react-native/icons/images";
import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { MAX_BATCH_INPUT_COUNT } from "../../utils/batch";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";

/** The live camera with its controls. Unmount it to release the camera and the torch. */
export default function CameraPanel({ isFull, isBusy, onCapture, onPickImages, onError }) {
  const { camera } = useServices();
  const { colors } = useTheme();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.panel}>
      <View style={styles.previewArea}>
        <camera.Preview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onError}
          style={styles.preview}
        />
      </View>
      <View style={[styles.hint, { backgroundColor: colors.overlay }]}>
        <AppText
          size="caption"
          isBold
          isCentered
          color={colors.onViewer}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isFull
            ? `一度に取り込めるのは${MAX_BATCH_INPUT_COUNT}枚までです`
            : "紙全体が入るように撮ってください"}
        </AppText>
      </View>
      <View style={[styles.controls, { backgroundColor: colors.cameraBar }]}>
        <IconButton
          icon={Images}
          label="写真から選ぶ"
          color={colors.onViewer}
          backgroundColor={colors.cameraButton}
          isDisabled={isFull}
          onPress={onPickImages}
        />
        <Touchable
          label="シャッター"
          aria-busy={isBusy}
          isDisabled={isFull || !isReady}
          onPress={() => onCapture(cameraRef.current)}
          style={[styles.shutterRing, { borderColor: colors.onViewer }]}
        >
          <View style={[styles.shutter, { backgroundColor: colors.onViewer }]}>
            {isBusy && <ActivityIndicator color={colors.viewer} aria-label="取り込み中" />}
          </View>
        </Touchable>
        <IconButton
          icon={Flashlight}
          role="switch"
          label="ライト"
          aria-checked={isTorchOn}
          color={isTorchOn ? colors.warning : colors.onViewer}
          backgroundColor={isTorchOn ? colors.warningTint : colors.cameraButton}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: "space-between" },
  previewArea: { ...StyleSheet.absoluteFill, alignItems: "center" },
  // The sensor's shape, so that the preview shows all that the photo will hold.
  preview: { height: "100%", maxWidth: "100%", aspectRatio: 3 / 4 },
  hint: {
    alignSelf: "center",
    margin: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: 14
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.xl,
    paddingVertical: 10
  },
  shutterRing: { padding: 4, borderWidth: 3, borderRadius: RADIUS.pill },
  shutter: {
    width: 54,
    height: 54,
    justifyContent: "center",
    borderRadius: RADIUS.pill
  }
});
