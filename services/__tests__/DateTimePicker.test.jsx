import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import DateTimePicker from "../DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

test("shows the native picker in Japanese", () => {
  render(<DateTimePicker mode="time" minuteInterval={5} />);

  expect(NativeDateTimePicker.mock.lastCall[0]).toEqual({
    mode: "time",
    minuteInterval: 5,
    ...Platform.select({
      ios: { locale: "ja-JP", themeVariant: "light", accentColor: "#B04F5C" },
      android: {
        is24Hour: true,
        positiveButton: { label: "決定" },
        negativeButton: { label: "キャンセル" }
      }
    })
  });
});
