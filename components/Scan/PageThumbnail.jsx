import ImageOff from "lucide-react-native/icons/image-off";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { useServices } from "../../contexts/ServicesContext";
import PageImage from "./PageImage";

const ASPECT_RATIO = 0.77;

export default function PageThumbnail({ path, width = 48 }) {
  const { photos } = useServices();
  return (
    <View style={[styles.frame, { width, height: width / ASPECT_RATIO }]}>
      <PageImage
        uri={photos.getThumbnailUri(path)}
        fallback={<ImageOff size={20} color={COLORS.outline} />}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: COLORS.divider,
    borderRadius: 10,
    backgroundColor: COLORS.mutedSurface
  }
});
