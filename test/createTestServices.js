import { randomUUID } from "node:crypto";

import { View } from "react-native";

import { createFakeAppActivity } from "../dev/fakeAppActivity";
import { createFakeBackupFiles } from "../dev/fakeBackupFiles";
import { createFakeCalendar } from "../dev/fakeCalendar";
import { createFakeCamera } from "../dev/fakeCamera";
import { createFakeClipboard } from "../dev/fakeClipboard";
import { createFakeFilePicker } from "../dev/fakeFilePicker";
import { createFakeIncomingShares } from "../dev/fakeIncomingShares";
import { createFakeKeyValueStorage } from "../dev/fakeKeyValueStorage";
import { createFakeNetwork } from "../dev/fakeNetwork";
import { createFakeNotifier } from "../dev/fakeNotifier";
import { createFakePhotoLibrary } from "../dev/fakePhotoLibrary";
import { createFakePhotos } from "../dev/fakePhotos";
import { createFakeReader } from "../dev/fakeReader";
import { createTestDatabase } from "./createTestDatabase";

/** Drive it with `fireEvent(screen.getByTestId("dateTimePicker"), "valueChange", {}, date)`. */
function TestDateTimePicker(props) {
  return <View {...props} testID="dateTimePicker" />;
}

/**
 * Returns the device services made of fakes: online, and with every permission granted.
 * Starting the app twice on one such object simulates a restart.
 */
export async function createTestServices(overrides = {}) {
  const { openDatabase } = await createTestDatabase();
  return {
    openDatabase,
    keyValueStorage: createFakeKeyValueStorage(),
    createId: () => randomUUID(),
    reader: createFakeReader(),
    notifier: createFakeNotifier(),
    calendar: createFakeCalendar(),
    photos: createFakePhotos(),
    photoLibrary: createFakePhotoLibrary(),
    camera: createFakeCamera(),
    filePicker: createFakeFilePicker(),
    clipboard: createFakeClipboard(),
    incomingShares: createFakeIncomingShares(),
    appActivity: createFakeAppActivity(),
    DateTimePicker: TestDateTimePicker,
    network: createFakeNetwork(),
    backupFiles: createFakeBackupFiles(),
    system: {
      openSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      appVersion: "1.0.0",
      privacyPolicyUrl: "https://example.com/privacy",
      contactEmail: "support@example.com"
    },
    haptics: { tap: jest.fn(async () => {}), notifySuccess: jest.fn(async () => {}) },
    ...overrides
  };
}
