import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { goBack } from "../../hooks/navigation";
import AppText from "./AppText";
import IconButton from "./IconButton";

export default function ScreenHeader({ title, color, leading, trailing }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading === undefined ? (
          <IconButton icon={ChevronLeft} label="戻る" color={color} onPress={goBack} />
        ) : (
          leading
        )}
      </View>
      <AppText
        role="heading"
        size="heading"
        isBold
        isCentered
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm
  },
  side: { width: MIN_TOUCH_SIZE },
  title: { flex: 1 }
});
