import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";

import { toPermission } from "./permission";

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

export const camera = {
  getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  Preview
};
