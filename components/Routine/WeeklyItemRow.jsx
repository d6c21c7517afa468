import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";
import { deleteWeeklyItem, setWeeklyItemDay } from "../../actions/routine";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useFailureAlert, useTask } from "../../hooks/useTask";
import { WEEKDAY_NAMES } from "../../utils/dates";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const WEEKEND = [6, 0];

export default function WeeklyItemRow({ item }) {
  const services = useServices();
  const { colors } = useTheme();
  const showSnackbar = useShowSnackbar();
  const showFailure = useFailureAlert();

  const [deleteItem] = useTask(async () => {
    await deleteWeeklyItem(services, item.id);
    showSnackbar(`「${item.label}」を削除しました`);
  }, "削除できませんでした");

  function changeDay(weekday, isDue) {
    services.haptics.tap();
    setWeeklyItemDay(services, item.id, weekday, isDue).catch((error) =>
      showFailure(error, "保存できませんでした")
    );
  }

  function renderDay(weekday) {
    const isDue = item.weekdays.includes(weekday);
    const circleColors = isDue
      ? { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface }
      : { borderColor: colors.divider };
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        label={`${item.label}、${WEEKDAY_NAMES[weekday]}曜日`}
        aria-checked={isDue}
        onPress={() => changeDay(weekday, !isDue)}
        style={styles.day}
      >
        <View style={[styles.circle, circleColors]}>
          <AppText
            size="caption"
            isBold={isDue}
            color={isDue ? colors.onInverseSurface : colors.text}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {WEEKDAY_NAMES[weekday]}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <AppText isBold>{item.label}</AppText>
          {item.weekdays.length === 0 && (
            <AppText size="small" color={colors.warning}>
              持っていく曜日を選んでください
            </AppText>
          )}
        </View>
        <IconButton
          icon={Trash}
          size={19}
          label={`${item.label}を削除`}
          color={colors.secondaryText}
          onPress={deleteItem}
        />
      </View>
      <View style={styles.days}>
        <View style={styles.mondayToFriday}>{MONDAY_TO_FRIDAY.map(renderDay)}</View>
        <View style={styles.weekend}>{WEEKEND.map(renderDay)}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm },
  // Aligns the icon and the circles, not their larger touch targets, with the card's padding.
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  labels: { flex: 1, paddingVertical: SPACING.xs },
  days: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -6 },
  // Seven touch targets do not fit the narrowest phone, where the weekend wraps as a pair.
  mondayToFriday: { width: "71.4%", minWidth: 5 * MIN_TOUCH_SIZE, flexDirection: "row" },
  weekend: { width: "28.5%", minWidth: 2 * MIN_TOUCH_SIZE, flexDirection: "row" },
  day: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center"
  },
  circle: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.pill
  }
});
