import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";
import UprightPage from "./UprightPage";

/** An UprightPage that fills its parent, and zooms with its overlay on a pinch or a double tap. */
export default function ZoomablePage({ style, ...pageProps }) {
  const windowSize = useWindowDimensions();
  const [containerSize, setContainerSize] = useState(windowSize);
  return (
    <View
      style={[styles.container, style]}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <ResumableZoom key={pageProps.path} extendGestures>
        <UprightPage containerSize={containerSize} {...pageProps} />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" }
});
