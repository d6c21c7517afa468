import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";

function Preview({ ref, style, isTorchOn, onReady, onError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current.takePictureAsync({ quality: 0.9 });
      return picture.uri;
    }
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

/** Android reports an expired one-time grant (今回のみ) as denied, although it would prompt again. */
async function getPermission() {
  const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
  return status === "denied" && canAskAgain ? "undetermined" : status;
}

export const camera = {
  getPermission,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  Preview
};
