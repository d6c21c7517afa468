import { View } from "react-native";
import { TEXT_STYLES } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { getDayOfMonth, getWeekdayName } from "../../utils/dates";
import { listRowDates } from "../../utils/review";
import { isSchoolDay } from "../../utils/weeklyItems";
import AppText from "../common/AppText";
import Checkbox from "../common/Checkbox";
import ChipLine from "./ChipLine";
import ToggleChip from "./ToggleChip";

/** The days of a range. The first tap on a day selects it alone, and further taps add others. */
export default function DayChips({ row, status, onChange }) {
  const { colors } = useTheme();
  const dates = listRowDates(row);
  const selectedIndexes = Array.isArray(row.daySelection) ? row.daySelection : [];
  const schoolDayCount = dates.filter((date) => isSchoolDay(date)).length;
  const hasDaysOff = schoolDayCount > 0 && schoolDayCount < dates.length;
  const selectDays = (daySelection) => onChange({ daySelection, isCheckedByParent: true });

  function toggleDay(index) {
    const indexes = selectedIndexes.includes(index)
      ? selectedIndexes.filter((other) => other !== index)
      : [...selectedIndexes, index];
    selectDays(indexes.length > 0 ? indexes : "all");
  }

  function renderPreset(value, label) {
    return (
      <ToggleChip
        label={label}
        isSelected={(row.daySelection ?? "all") === value}
        onPress={() => selectDays(value)}
      />
    );
  }

  return (
    <View>
      <AppText size="small" color={colors.secondaryText}>
        {`登録する日（${status.days.length}日分）`}
      </AppText>
      <ChipLine>
        {renderPreset("all", "毎日")}
        {hasDaysOff && renderPreset("weekdays", "平日だけ")}
        {dates.map((date, index) => (
          <ToggleChip
            key={date}
            label={`${getDayOfMonth(date)}(${getWeekdayName(date)})`}
            isSelected={selectedIndexes.includes(index)}
            isImplied={status.days.some((day) => day.date === date)}
            onPress={() => toggleDay(index)}
          />
        ))}
      </ChipLine>
      {status.days.length > 1 && (
        <Checkbox
          label="通知は初日だけ"
          isChecked={row.isFirstDayReminderOnly}
          onChange={(isFirstDayReminderOnly) => onChange({ isFirstDayReminderOnly })}
          labelStyle={TEXT_STYLES.caption}
        />
      )}
    </View>
  );
}
