// Stands in for expo-notifications' native modules, as their Swift and Kotlin sources behave.
// Import it before expo-notifications, whose JavaScript stays real.
import "./developmentBuild";

import { DeviceEventEmitter, Platform } from "react-native";

const requestsById = new Map();
let lastResponse = null;

export const nativeNotifications = {
  schedule: jest.fn(),
  dismissAll: jest.fn(),
  startActivity: jest.fn(),
  setChannel: jest.fn(),
  getPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  tap(identifier) {
    lastResponse = { notification: { request: { identifier, content: {} } } };
    DeviceEventEmitter.emit("onDidReceiveNotificationResponse", lastResponse);
  }
};

/** Android returns the data as a JSON string. Neither trigger is read back, so none is given. */
function serializeRequest([identifier, { data, ...content }]) {
  const dataFields = Platform.OS === "android" ? { dataString: JSON.stringify(data) } : { data };
  return { identifier, content: { ...content, ...dataFields } };
}

Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: nativeNotifications.schedule,
    getAllScheduledNotificationsAsync: async () => [...requestsById].map(serializeRequest),
    cancelScheduledNotificationAsync: async (identifier) => void requestsById.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requestsById.clear()
  },
  ExpoIntentLauncher: { startActivity: nativeNotifications.startActivity },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: nativeNotifications.dismissAll },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: nativeNotifications.setChannel },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: nativeNotifications.getPermissions,
    requestPermissionsAsync: nativeNotifications.requestPermissions
  },
  ExpoNotificationsEmitter: {
    addListener() {},
    removeListeners() {},
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    }
  }
});

export function resetNativeNotifications() {
  requestsById.clear();
  lastResponse = null;
  DeviceEventEmitter.removeAllListeners("onDidReceiveNotificationResponse");
  nativeNotifications.schedule.mockReset().mockImplementation(async (identifier, content) => {
    requestsById.set(identifier, content);
    return identifier;
  });
  nativeNotifications.dismissAll.mockReset();
  nativeNotifications.setChannel.mockReset().mockImplementation(async (id, channel) => channel);
  nativeNotifications.getPermissions.mockReset().mockResolvedValue({ status: "granted" });
  nativeNotifications.requestPermissions.mockReset().mockResolvedValue({ status: "granted" });
}
