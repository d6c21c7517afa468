import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

const PLATFORM_PROPS = Platform.select({
  ios: { locale: "ja-JP" },
  android: {
    is24Hour: true,
    positiveButton: { label: "決定" },
    negativeButton: { label: "キャンセル" }
  }
});

export default function DateTimePicker(props) {
  return <NativeDateTimePicker {...PLATFORM_PROPS} {...props} />;
}
