import { parseISO } from "date-fns/parseISO";
import OptionDialog from "../components/common/OptionDialog";
import PickerDialog from "../components/common/PickerDialog";
import { useChildren } from "../contexts/ChildrenContext";
import { useDialogs } from "../contexts/DialogContext";
import { useTheme } from "../contexts/ThemeContext";
import { combineDateAndTime, toDateString, toTimeString } from "../utils/dates";

// No time zone changes its offset on this day, so every time of day exists.
const TIME_PICKER_DATE = "2001-01-15";

/** Each picker resolves with undefined when dismissed. */
export function usePickers() {
  const { showDialog } = useDialogs();
  const { colors } = useTheme();
  const children = useChildren();

  async function pickDate(title, date) {
    const initialValue = parseISO(date);
    const picked = await showDialog(PickerDialog, { title, mode: "date", initialValue });
    return picked && toDateString(picked);
  }

  async function pickTime(title, time, minuteInterval) {
    const initialValue = combineDateAndTime(TIME_PICKER_DATE, time);
    const picked = await showDialog(PickerDialog, {
      title,
      mode: "time",
      initialValue,
      minuteInterval
    });
    return picked && toTimeString(picked);
  }

  function pickChildId(selectedValue) {
    const options = [
      ...children.map((child) => ({ value: child.id, label: child.name, dotColor: child.color })),
      { value: null, label: "未設定", dotColor: colors.divider }
    ];
    return showDialog(OptionDialog, { title: "だれの予定ですか？", options, selectedValue });
  }

  return { pickDate, pickTime, pickChildId };
}
