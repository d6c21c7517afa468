import { router } from "expo-router";
import Files from "lucide-react-native/icons/files";
import Search from "lucide-react-native/icons/search";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { getWeekdayName } from "../../utils/dates";
import AppText from "../common/AppText";
import BrandHeader from "../common/BrandHeader";
import IconButton from "../common/IconButton";
import Mascot from "../common/Mascot";
import Touchable from "../common/Touchable";

// On a narrower phone, the name and the two buttons fill the bar.
const MIN_WIDTH_WITH_MASCOT = 360;

export default function EventsHeader() {
  const { colors } = useTheme();
  const { today } = useClock();
  const { width } = useWindowDimensions();
  return (
    <BrandHeader>
      {width >= MIN_WIDTH_WITH_MASCOT && <Mascot size={48} />}
      <View style={styles.titles}>
        <AppText role="heading" size="title" isBold maxFontSizeMultiplier={1} style={styles.name}>
          あしたく
        </AppText>
        <AppText size="small" isBold maxFontSizeMultiplier={1}>
          <AppText maxFontSizeMultiplier={1} style={styles.date}>
            {today.replaceAll("-", ".")}
          </AppText>
          {` (${getWeekdayName(today)})`}
        </AppText>
      </View>
      <Touchable
        label="おたより"
        onPress={() => router.navigate("/sheets")}
        style={[styles.libraryButton, { backgroundColor: colors.headerButton }]}
      >
        <Files size={18} color={colors.text} />
        <AppText size="caption" isBold maxFontSizeMultiplier={1.1}>
          おたより
        </AppText>
      </Touchable>
      <IconButton
        icon={Search}
        label="検索"
        backgroundColor={colors.headerButton}
        onPress={() => router.navigate("/search")}
      />
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  name: { lineHeight: 28, letterSpacing: 1 },
  date: { fontFamily: FONTS.handwritten, fontSize: 18 },
  libraryButton: {
    height: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill
  }
});
