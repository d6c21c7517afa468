import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { camera as deviceCamera } from "../../services/camera";
import { clipboard } from "../../services/clipboard";
import { filePicker } from "../../services/filePicker";
import { photoLibrary } from "../../services/photoLibrary";
import { createReader } from "../../services/reader";
import { system } from "../../services/system";
import { ReadError } from "../../utils/readError";
import { createStore } from "../../utils/store";
import { createFakeAppActivity } from "../fakeAppActivity";
import { createFakeCalendar } from "../fakeCalendar";
import { createFakeCamera } from "../fakeCamera";
import { createFakeIncomingShares } from "../fakeIncomingShares";
import { createFakeNetwork } from "../fakeNetwork";
import { createFakeNotifier } from "../fakeNotifier";
import { createFakeReader } from "../fakeReader";
import { getDevReaderUrl } from "../readerUrl";
import { createPreviewBackupFiles } from "./previewBackupFiles";
import { openPreviewDatabase } from "./previewDatabase";
import PreviewDateTimePicker from "./PreviewDateTimePicker";
import { createPreviewPhotos } from "./previewPhotos";
import { getSampleSheetUri } from "./sampleSheet";

/** Returns the fakes as on a new phone, and their stores by name. */
export function createPreviewFakes() {
  const fakes = {
    notifier: createFakeNotifier(),
    calendar: createFakeCalendar(),
    camera: createFakeCamera(getSampleSheetUri),
    incomingShares: createFakeIncomingShares(),
    network: createFakeNetwork(),
    reader: createFakeReader()
  };
  fakes.notifier.setPermission("undetermined");
  fakes.calendar.setPermission("undetermined");
  fakes.reader.setMode("http");

  const stores = {
    ...Object.fromEntries(Object.entries(fakes).map(([name, fake]) => [name, fake.store])),
    system: createStore({ sharedTexts: [], openedUrls: [], openedSettingsCount: 0 }),
    preview: createStore({
      readerUrl: null,
      usesDeviceCamera: false,
      hasExactAlarmSettings: false,
      isDatabaseOpenFailing: false,
      isDatabaseWriteFailing: false,
      databaseReadMode: "working",
      isPanelHidden: false
    })
  };
  return { fakes, stores };
}

function createPreviewReader(fakes, stores, photos) {
  return {
    async read(...request) {
      if (stores.network.get().isOffline) throw new ReadError("network");
      if (stores.reader.get().mode !== "http") return fakes.reader.read(...request);
      const baseUrl = stores.preview.get().readerUrl ?? getDevReaderUrl(location.hostname);
      return createReader({ baseUrl, getPageFile: photos.findPageFile }).read(...request);
    }
  };
}

function createPreviewSystem(store) {
  return {
    appVersion: system.appVersion,
    privacyPolicyUrl: system.privacyPolicyUrl ?? "https://example.com/privacy",
    contactEmail: system.contactEmail ?? "support@example.com",
    openUrl: async (url) => store.update({ openedUrls: [...store.get().openedUrls, url] }),
    openSettings: async () =>
      store.update({ openedSettingsCount: store.get().openedSettingsCount + 1 }),
    shareText: async (text) => store.update({ sharedTexts: [...store.get().sharedTexts, text] })
  };
}

/** SQLite, settings, the HTTP reader, the pickers, the clipboard and the image manipulator are real. */
export async function createPreviewServices(fakes, stores) {
  const { usesDeviceCamera, hasExactAlarmSettings } = stores.preview.get();
  const photos = await createPreviewPhotos();
  const previewSystem = createPreviewSystem(stores.system);

  return {
    openDatabase: () => openPreviewDatabase(stores.preview),
    keyValueStorage: AsyncStorage,
    createId: randomUUID,
    reader: createPreviewReader(fakes, stores, photos),
    notifier: {
      ...fakes.notifier,
      areExactAlarmsOffByDefault: hasExactAlarmSettings,
      openExactAlarmSettings: hasExactAlarmSettings ? previewSystem.openSettings : null
    },
    calendar: fakes.calendar,
    photos,
    photoLibrary,
    camera: usesDeviceCamera ? deviceCamera : fakes.camera,
    filePicker,
    clipboard,
    incomingShares: fakes.incomingShares,
    appActivity: createFakeAppActivity(),
    DateTimePicker: PreviewDateTimePicker,
    network: fakes.network,
    backupFiles: createPreviewBackupFiles(),
    system: previewSystem,
    haptics: { tap: async () => {}, notifySuccess: async () => {} }
  };
}
