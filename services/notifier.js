import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "reminders";
const ANDROID_12_API_LEVEL = 31;
const ANDROID_14_API_LEVEL = 34;

/** Creates Android's channel, or returns it with the user's changes. Returns null on iOS. */
async function ensureChannel() {
  if (Platform.OS !== "android") return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "持ち物の通知",
    description: "予定と持ち物を、前もって通知します",
    importance: Notifications.AndroidImportance.HIGH
  });
}

async function resolvePermission(fetchPermission) {
  // Android 13 shows the permission prompt only once a channel exists.
  const channel = await ensureChannel();
  const { status } = await fetchPermission();
  return channel?.importance === Notifications.AndroidImportance.NONE ? "denied" : status;
}

async function scheduleReminder(id, fireAt, title, body) {
  if (fireAt <= new Date()) throw new Error(`fireAt ${fireAt.toISOString()} has passed`);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reports a date trigger as an interval, so the time is kept in the content.
    content: { title, body, sound: true, data: { fireAt: fireAt.toISOString() } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID
    }
  });
}

async function listReminders() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests
    .filter(({ content }) => content.data?.fireAt)
    .map(({ identifier, content }) => ({
      id: identifier,
      fireAt: new Date(content.data.fireAt),
      title: content.title,
      body: content.body
    }));
}

/**
 * Android drops an app's alarms on a force stop, and keeps them inexact after exact alarms are
 * allowed. expo-notifications lists them as scheduled in both cases, so they are set again.
 */
async function restoreAlarms() {
  for (const { id, fireAt, title, body } of await listReminders()) {
    if (fireAt > new Date()) await scheduleReminder(id, fireAt, title, body);
  }
}

function subscribeToTaps(listener) {
  function handleResponse(response) {
    // Without this, the next subscriber would receive the same tap as a cold start.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifier() {
  const isAndroid = Platform.OS === "android";
  let shouldRestoreAlarms = isAndroid;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false
    })
  });

  async function openExactAlarmSettings() {
    shouldRestoreAlarms = true;
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig.android.package}`
    });
  }

  return {
    schedule: scheduleReminder,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async pending() {
      if (shouldRestoreAlarms) {
        await restoreAlarms();
        shouldRestoreAlarms = false;
      }
      return listReminders();
    },
    /** Android 13 and later report "denied" before the first prompt too. */
    getPermission: () => resolvePermission(Notifications.getPermissionsAsync),
    requestPermission: () =>
      resolvePermission(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      ),
    async showNow(title, body) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: isAndroid ? { channelId: CHANNEL_ID } : null
      });
    },
    subscribeToTaps,
    openExactAlarmSettings:
      isAndroid && Platform.Version >= ANDROID_12_API_LEVEL ? openExactAlarmSettings : null,
    areExactAlarmsOffByDefault: isAndroid && Platform.Version >= ANDROID_14_API_LEVEL
  };
}
