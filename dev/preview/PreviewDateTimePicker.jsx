import { View } from "react-native";

import PreviewDatePicker from "./PreviewDatePicker";
import PreviewTimePicker from "./PreviewTimePicker";

/** Stands in for @react-native-community/datetimepicker, which has no web version. */
export default function PreviewDateTimePicker({ mode, value, minuteInterval, onValueChange }) {
  const Picker = mode === "time" ? PreviewTimePicker : PreviewDatePicker;

  function selectDate(date) {
    onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
  }

  return (
    <View style={{ alignSelf: "stretch" }}>
      <Picker value={value} minuteInterval={minuteInterval} onSelect={selectDate} />
    </View>
  );
}
