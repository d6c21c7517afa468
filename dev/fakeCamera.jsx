import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Image, StyleSheet, View } from "react-native";

import { createStore } from "../utils/store";
import { createFakePermission, GRANTED_PERMISSION_STATE } from "./fakePermission";

/** A camera that shows, and photographs, the image at `getPictureUri()`. */
export function createFakeCamera(getPictureUri = () => "file:///cache/camera.jpg") {
  const store = createStore({ ...GRANTED_PERMISSION_STATE, isFailing: false });

  function Preview({ ref, style, onReady, onError }) {
    const start = useEffectEvent(() => {
      if (store.get().isFailing) onError?.(new Error("injected camera failure"));
      else onReady?.();
    });
    useEffect(() => start(), []);
    useImperativeHandle(ref, () => ({ takePicture: async () => getPictureUri() }), []);

    return (
      <View style={style} testID="cameraPreview">
        <Image source={{ uri: getPictureUri() }} style={StyleSheet.absoluteFill} aria-hidden />
      </View>
    );
  }

  return {
    ...createFakePermission(store),
    Preview,

    store,
    setFailing: (isFailing) => store.update({ isFailing })
  };
}
