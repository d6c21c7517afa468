import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import DateTimePicker from "../DateTimePicker";

// The Android dialogs are native modules, which Jest does not have.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({})
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({})
);

const PICKER = <DateTimePicker testID="picker" mode="time" value={new Date("2027-05-12T19:00")} />;

if (Platform.OS === "ios") {
  test("is Japanese whatever the phone's language, and follows its light or dark mode", () => {
    render(PICKER);

    const nativeProps = screen.getByTestId("picker").props;
    expect(nativeProps.locale).toBe("ja-JP");
    expect(nativeProps.themeVariant).toBeUndefined();
  });
} else {
  test("opens the system's dialog with a 24-hour clock and Japanese buttons", () => {
    const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation();
    jest.spyOn(DateTimePickerAndroid, "dismiss").mockImplementation();

    render(PICKER);

    expect(openDialog.mock.lastCall[0]).toMatchObject({
      is24Hour: true,
      positiveButton: { label: "決定" },
      negativeButton: { label: "キャンセル" }
    });
  });
}
