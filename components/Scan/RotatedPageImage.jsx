import { StyleSheet, View } from "react-native";
import PageImage from "./PageImage";

/**
 * Fills `size` with a photo that is turned clockwise by `quarterTurnCount`. `onAspectRatioChange`
 * receives the aspect ratio of the stored photo, before the turn.
 */
export default function RotatedPageImage({
  size,
  quarterTurnCount,
  onAspectRatioChange,
  ...imageProps
}) {
  const isSideways = quarterTurnCount % 2 === 1;
  const imageStyle = {
    width: isSideways ? size.height : size.width,
    height: isSideways ? size.width : size.height,
    transform: [{ rotate: `${quarterTurnCount * 90}deg` }]
  };
  return (
    <View style={[styles.frame, size]}>
      <PageImage
        onLoad={({ source }) => onAspectRatioChange?.(source.width / source.height)}
        style={imageStyle}
        {...imageProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" }
});
