import { useCallback, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import Button from "./Button";
import Dialog from "./Dialog";

/** Closes with the chosen Date, or with undefined when dismissed. `mode` is "date" or "time". */
export default function PickerDialog({ title, mode, initialValue, minuteInterval, onClose }) {
  const { colors } = useTheme();
  const { DateTimePicker } = useServices();
  const [value, setValue] = useState(initialValue);
  // Android reopens its picker whenever a callback changes, which would reset the selection.
  const confirmValue = useCallback((event, date) => onClose(date), [onClose]);
  const dismissPicker = useCallback(() => onClose(), [onClose]);
  const pickerProps = { mode, value, minuteInterval };

  // Android's picker is a dialog of its own, with its own buttons.
  if (Platform.OS === "android") {
    return (
      <DateTimePicker {...pickerProps} onValueChange={confirmValue} onDismiss={dismissPicker} />
    );
  }

  return (
    <Dialog title={title} onDismiss={dismissPicker}>
      <View style={styles.picker}>
        <DateTimePicker
          {...pickerProps}
          accentColor={colors.primary}
          display={mode === "date" ? "inline" : "spinner"}
          onValueChange={(event, date) => setValue(date)}
        />
      </View>
      <Button label="決定" onPress={() => onClose(value)} />
      <Button label="キャンセル" variant="plain" onPress={dismissPicker} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: "center", marginHorizontal: -SPACING.lg }
});
