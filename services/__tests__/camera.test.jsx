import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { createRef } from "react";

import { camera } from "../camera";

const mockTakePicture = jest.fn(async () => ({ uri: "file:///cache/Camera/1.jpg" }));

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(({ ref }) => {
    ref.current = { takePictureAsync: mockTakePicture };
    return null;
  })
}));

test("shows the back camera with the torch and the callbacks", () => {
  const onReady = jest.fn();
  const onError = jest.fn();

  render(<camera.Preview isTorchOn onReady={onReady} onError={onError} />);

  expect(CameraView.mock.lastCall[0]).toMatchObject({
    facing: "back",
    enableTorch: true,
    onCameraReady: onReady,
    onMountError: onError
  });
});

test("returns the URI of the picture", async () => {
  const ref = createRef();
  render(<camera.Preview ref={ref} />);

  expect(await ref.current.takePicture()).toBe("file:///cache/Camera/1.jpg");
  expect(mockTakePicture).toHaveBeenCalledWith({ quality: 0.9 });
});

test.each([
  ["granted", true, "granted"],
  ["denied", false, "denied"],
  ["denied", true, "undetermined"]
])("the status %s with canAskAgain %s is %s", async (status, canAskAgain, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain });

  expect(await camera.getPermission()).toBe(expected);
});
