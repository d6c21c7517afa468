import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useEventsView } from "../../contexts/EventsViewContext";
import { useTheme } from "../../contexts/ThemeContext";
import { openNewEvent } from "../../hooks/navigation";
import { useEventFilter } from "../../hooks/useEventFilter";
import IconButton from "../common/IconButton";

const BUTTON_SIZE = 56;

/** The padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export default function AddEventButton() {
  const { colors, shadows } = useTheme();
  const { mode, selectedDate } = useEventsView();
  const { filteredChild } = useEventFilter();
  const date = mode === "month" ? selectedDate : undefined;
  return (
    <IconButton
      icon={Plus}
      size={26}
      label="予定を追加"
      color={colors.onPrimary}
      backgroundColor={colors.primary}
      onPress={() => openNewEvent({ date, childId: filteredChild?.id })}
      style={[styles.button, { boxShadow: shadows.floating }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE
  }
});
