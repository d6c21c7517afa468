import OptionDialog from "../components/common/OptionDialog";
import { ADVANCE_REMINDER_DAY_COUNTS } from "../constants/limits";
import { useDialogs } from "../contexts/DialogContext";
import { formatAdvance } from "../utils/reminderText";

const OPTIONS = [null, ...ADVANCE_REMINDER_DAY_COUNTS].map((value) => ({
  value,
  label: formatAdvance(value)
}));

/** The returned function resolves with a day count, null for none, or undefined when dismissed. */
export function useAdvancePicker() {
  const { showDialog } = useDialogs();
  return (title, message, selectedValue) =>
    showDialog(OptionDialog, { title, message, options: OPTIONS, selectedValue });
}
