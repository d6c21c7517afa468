import { router } from "expo-router";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import List from "lucide-react-native/icons/list";
import Search from "lucide-react-native/icons/search";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { COMPACT_FONT_SCALE, FONTS } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useEventsView } from "../../contexts/EventsViewContext";
import { getWeekdayName } from "../../utils/dates";
import AppText from "../common/AppText";
import BrandHeader from "../common/BrandHeader";
import IconButton from "../common/IconButton";
import Mascot from "../common/Mascot";

export default function EventsHeader() {
  const { today } = useClock();
  const { mode, updateView } = useEventsView();
  const isList = mode === "list";
  return (
    <BrandHeader>
      <Mascot size={50} />
      <View style={styles.titles}>
        <AppText role="heading" size="title" isBold maxFontSizeMultiplier={1} style={styles.name}>
          あしたく
        </AppText>
        <AppText size="caption" isBold maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.date}>
            {today.replaceAll("-", ".")}
          </AppText>
          {` (${getWeekdayName(today)})`}
        </AppText>
      </View>
      <IconButton
        icon={isList ? CalendarRange : List}
        label={isList ? "月で表示" : "リストで表示"}
        backgroundColor={COLORS.primaryTint}
        onPress={() => updateView({ mode: isList ? "month" : "list", selectedDate: null })}
      />
      <IconButton
        icon={Search}
        label="予定を検索"
        backgroundColor={COLORS.primaryTint}
        onPress={() => router.navigate("/search")}
      />
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  name: { lineHeight: 28, letterSpacing: 1 },
  date: { fontFamily: FONTS.handwritten, fontSize: 19 }
});
