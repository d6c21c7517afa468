import "../../test/native/calendarModule";
import "../../test/native/fileModules";
import "../../test/native/notificationModules";

import { mkdir } from "@dr.pogodin/react-native-fs";
import * as Haptics from "expo-haptics";
import { launchImageLibraryAsync } from "expo-image-picker";
import { openDatabaseAsync } from "expo-sqlite";

import { createTestServices } from "../../test/createTestServices";
import { createDeviceServices } from "../createDeviceServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn()
}));

const services = createDeviceServices({ readerUrl: "https://reader.example.com" });

test("has the same services as the tests' fakes", async () => {
  expect(Object.keys(services)).toEqual(Object.keys(await createTestServices()));
});

test("opens the database in a directory that iCloud does not back up", async () => {
  await services.openDatabase();

  expect(mkdir).toHaveBeenCalledWith("/mock/document/SQLite", {
    NSURLIsExcludedFromBackupKey: true
  });
  expect(openDatabaseAsync).toHaveBeenCalledWith(
    "ashitaku.db",
    { useNewConnection: true },
    "/mock/document/SQLite"
  );
});

test("picks up to the limit of images, in the order of selection", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///1.heic" }]
  });

  expect(await services.photoLibrary.pickImages(3)).toEqual(["file:///1.heic"]);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ["images"],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 3
  });
});

test("picks no images when the picker is cancelled", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await services.photoLibrary.pickImages(4)).toEqual([]);
});

test.each([
  ["tap", Haptics.impactAsync],
  ["notifySuccess", Haptics.notificationAsync]
])("%s resolves when the device cannot vibrate", async (methodName, nativeFunction) => {
  nativeFunction.mockRejectedValue(new Error("no vibrator"));

  await expect(services.haptics[methodName]()).resolves.toBeUndefined();
});
