import { StyleSheet, View } from "react-native";
import { useTheme } from "../../contexts/ThemeContext";
import SheetImage from "./SheetImage";

const ASPECT_RATIO = 0.77;

export default function SheetThumbnail({ scan, pageIndex, width = 48 }) {
  const { colors } = useTheme();
  const size = { width, height: width / ASPECT_RATIO };
  const frameColors = { borderColor: colors.divider, backgroundColor: colors.mutedSurface };
  return (
    <View style={[styles.frame, frameColors]}>
      <SheetImage scan={scan} pageIndex={pageIndex} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderWidth: 1, borderRadius: 10 }
});
