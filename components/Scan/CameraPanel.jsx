import Flashlight from "lucide-react-native/icons/flashlight";
import Images from "lucide-react-native/icons/images";
import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { MAX_PAGE_COUNT } from "../../constants/limits";
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";

/** The live camera with its controls. Unmount it to release the camera and the torch. */
export default function CameraPanel({ isFull, isBusy, onCapture, onPickImages, onError }) {
  const { camera } = useServices();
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
      <View style={styles.hint}>
        <AppText
          size="caption"
          isBold
          isCentered
          color={COLORS.onPrimary}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isFull
            ? `一度に読み取れるのは${MAX_PAGE_COUNT}ページまでです`
            : "紙全体が入るように撮ってください"}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Images}
          label="写真から選ぶ"
          color={COLORS.onPrimary}
          backgroundColor={COLORS.cameraButton}
          isDisabled={isFull}
          onPress={onPickImages}
        />
        <Touchable
          label="シャッター"
          aria-busy={isBusy}
          isDisabled={isFull || !isReady}
          onPress={() => onCapture(cameraRef.current)}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {isBusy && <ActivityIndicator color={COLORS.primary} aria-label="取り込み中" />}
          </View>
        </Touchable>
        <IconButton
          icon={Flashlight}
          role="switch"
          label="ライト"
          aria-checked={isTorchOn}
          color={isTorchOn ? COLORS.warning : COLORS.onPrimary}
          backgroundColor={isTorchOn ? COLORS.warningTint : COLORS.cameraButton}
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
    borderRadius: 14,
    backgroundColor: COLORS.overlay
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.xl,
    paddingVertical: 10,
    backgroundColor: COLORS.cameraBar
  },
  shutterRing: {
    padding: 4,
    borderWidth: 3,
    borderColor: COLORS.surface,
    borderRadius: RADIUS.pill
  },
  shutter: {
    width: 54,
    height: 54,
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.surface
  }
});
