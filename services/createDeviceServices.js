import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { appActivity } from "./appActivity";
import { backupFiles } from "./backupFiles";
import { calendar } from "./calendar";
import { camera } from "./camera";
import { clipboard } from "./clipboard";
import { openDatabase } from "./database";
import DateTimePicker from "./DateTimePicker";
import { filePicker } from "./filePicker";
import { haptics } from "./haptics";
import { incomingShares } from "./incomingShares";
import { createNetwork } from "./network";
import { createNotifier } from "./notifier";
import { photoLibrary } from "./photoLibrary";
import { findPageFile, photos } from "./photos";
import { createReader } from "./reader";
import { system } from "./system";

/** Returns everything that the app uses of the phone and of the reading service. */
export function createDeviceServices({ readerUrl }) {
  return {
    openDatabase,
    keyValueStorage: AsyncStorage,
    createId: randomUUID,
    reader: createReader({ baseUrl: readerUrl, getPageFile: findPageFile }),
    notifier: createNotifier(),
    calendar,
    photos,
    photoLibrary,
    camera,
    filePicker,
    clipboard,
    incomingShares,
    appActivity,
    DateTimePicker,
    network: createNetwork(),
    backupFiles,
    system,
    haptics
  };
}
