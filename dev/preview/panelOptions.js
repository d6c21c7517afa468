import { READ_FAILURE_TEXTS } from "../../utils/failureTexts";

const PERMISSIONS = ["granted", "denied", "undetermined"];
const BOOLEANS = [false, true];
const READER_MODES = ["http", "fixed", "garbage", "pending", ...Object.keys(READ_FAILURE_TEXTS)];

/** Each option sets `key` in the store named `storeName`. */
export const PANEL_OPTIONS = [
  { label: "Offline", storeName: "network", key: "isOffline", values: BOOLEANS },
  { label: "Reader", storeName: "reader", key: "mode", values: READER_MODES },
  { label: "Notifications", storeName: "notifier", key: "permission", values: PERMISSIONS },
  { label: "Calendar", storeName: "calendar", key: "permission", values: PERMISSIONS },
  { label: "Camera", storeName: "camera", key: "permission", values: PERMISSIONS },
  { label: "Scheduling fails", storeName: "notifier", key: "isFailing", values: BOOLEANS },
  { label: "Calendar writes fail", storeName: "calendar", key: "isFailing", values: BOOLEANS },
  {
    label: "Database writes fail",
    storeName: "preview",
    key: "isDatabaseWriteFailing",
    values: BOOLEANS
  },
  {
    label: "Database does not open",
    storeName: "preview",
    key: "isDatabaseOpenFailing",
    values: BOOLEANS,
    needsReload: true
  },
  {
    label: "Use this computer's camera",
    storeName: "preview",
    key: "usesDeviceCamera",
    values: BOOLEANS,
    needsReload: true
  }
];
