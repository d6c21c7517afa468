import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { COMPACT_FONT_SCALE, RADIUS } from "../../constants/theme";
import { formatDate, getDayOfMonth } from "../../utils/dates";
import { getDayColor, getHolidayName } from "../../utils/holidays";
import AppText from "../common/AppText";
import ColorDot from "../common/ColorDot";
import Touchable from "../common/Touchable";

const MAX_DOT_COUNT = 4;

/** `owners` has a { name, color } for each child with an event on `date`. */
export default function DayCell({ date, today, owners, isSelected, onSelect }) {
  const label = [
    formatDate(date, today),
    date === today && "今日",
    getHolidayName(date),
    owners.length > 0 && `${owners.map((owner) => owner.name).join("・")}の予定あり`
  ];
  const restingColor = date === today ? COLORS.primaryText : getDayColor(date);
  return (
    <Touchable
      role="radio"
      label={label.filter(Boolean).join("、")}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <AppText
        isCentered
        isBold={isSelected}
        color={isSelected ? COLORS.onPrimary : restingColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.circle, date === today && styles.today, isSelected && styles.selected]}
      >
        {getDayOfMonth(date)}
      </AppText>
      <View style={styles.dots}>
        {owners.slice(0, MAX_DOT_COUNT).map((owner, index) => (
          <ColorDot key={index} color={owner.color} size={6} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 46, alignItems: "center", gap: 3 },
  circle: { minWidth: 32, paddingVertical: 5, overflow: "hidden", borderRadius: RADIUS.pill },
  today: { backgroundColor: COLORS.primaryTint },
  selected: { backgroundColor: COLORS.primary },
  dots: { height: 6, flexDirection: "row", gap: 2 }
});
