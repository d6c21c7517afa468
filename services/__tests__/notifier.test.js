import {
  nativeNotifications,
  resetNativeNotifications
} from "../../test/native/notificationModules";

import { AndroidImportance, setNotificationHandler } from "expo-notifications";
import { Platform } from "react-native";

import { createNotifier } from "../notifier";

jest.mock("expo-constants", () => ({ expoConfig: { android: { package: "app.ashitaku" } } }));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  setNotificationHandler: jest.fn()
}));

const FIRE_AT = new Date("2027-05-11T10:00:00Z");

function scheduleReminder(notifier) {
  return notifier.schedule("2027-05-12:hana", FIRE_AT, "明日は遠足", "持ち物：水筒");
}

function createNotifierOnVersion(version) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  return createNotifier();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-05-01T00:00:00Z") });
  resetNativeNotifications();
});

test("schedules a date trigger on the reminder channel", async () => {
  await scheduleReminder(createNotifier());

  expect(nativeNotifications.schedule.mock.calls).toEqual([
    [
      "2027-05-12:hana",
      {
        title: "明日は遠足",
        body: "持ち物：水筒",
        sound: true,
        data: { fireAt: "2027-05-11T10:00:00.000Z" }
      },
      { type: "date", timestamp: 1810029600000, channelId: "reminders" }
    ]
  ]);
});

test("shows a test notification at once", async () => {
  await createNotifier().showNow("テスト", "本文");

  expect(nativeNotifications.schedule.mock.lastCall.slice(1)).toEqual([
    { title: "テスト", body: "本文", sound: true },
    Platform.select({ ios: null, android: { type: "channel", channelId: "reminders" } })
  ]);
});

test("dismisses delivered notifications in cancelAll", async () => {
  await createNotifier().cancelAll();

  expect(nativeNotifications.dismissAll).toHaveBeenCalledTimes(1);
});

test("shows notifications while the app is in the foreground", async () => {
  createNotifier();

  expect(await setNotificationHandler.mock.lastCall[0].handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false
  });
});

test("asks for alerts and sounds, and returns the answer", async () => {
  nativeNotifications.requestPermissions.mockResolvedValue({ status: "denied" });

  expect(await createNotifier().requestPermission()).toBe("denied");
  expect(nativeNotifications.requestPermissions).toHaveBeenCalledWith(
    Platform.select({ ios: { allowAlert: true, allowSound: true } })
  );
});

test("sets the alarms again once after a launch, on Android only", async () => {
  await scheduleReminder(createNotifier());
  nativeNotifications.schedule.mockClear();

  const relaunchedNotifier = createNotifier();
  await relaunchedNotifier.pending();
  await relaunchedNotifier.pending();

  expect(nativeNotifications.schedule).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 })
  );
});

test("keeps an overdue reminder after a launch without scheduling it again", async () => {
  await scheduleReminder(createNotifier());
  jest.setSystemTime(new Date("2027-05-11T10:05:00Z"));

  expect(await createNotifier().pending()).toHaveLength(1);
  expect(nativeNotifications.schedule).toHaveBeenCalledTimes(1);
});

test("has no exact alarm settings on iOS or before Android 12", () => {
  const notifier = createNotifierOnVersion(Platform.select({ ios: "32.0", android: 30 }));

  expect(notifier.openExactAlarmSettings).toBeNull();
});

if (Platform.OS === "android") {
  test("creates the channel with a Japanese name before asking for permission", async () => {
    await createNotifier().requestPermission();

    const { setChannel, requestPermissions } = nativeNotifications;
    expect(setChannel).toHaveBeenCalledWith("reminders", {
      name: "持ち物の通知",
      description: "予定と持ち物を、前もって通知します",
      importance: AndroidImportance.HIGH
    });
    expect(setChannel.mock.invocationCallOrder[0]).toBeLessThan(
      requestPermissions.mock.invocationCallOrder[0]
    );
  });

  test("reports denied when the user has switched the channel off", async () => {
    nativeNotifications.setChannel.mockResolvedValue({ importance: AndroidImportance.NONE });

    expect(await createNotifier().getPermission()).toBe("denied");
  });

  test("opens the app's exact alarm page", async () => {
    await createNotifierOnVersion(31).openExactAlarmSettings();

    expect(nativeNotifications.startActivity).toHaveBeenLastCalledWith(
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      { data: "package:app.ashitaku" }
    );
  });

  test.each([
    [33, false],
    [34, true]
  ])("at API level %i, areExactAlarmsOffByDefault is %s", (version, expected) => {
    expect(createNotifierOnVersion(version).areExactAlarmsOffByDefault).toBe(expected);
  });

  test("sets the alarms again after the exact alarm page", async () => {
    const notifier = createNotifierOnVersion(34);
    await notifier.pending();
    await scheduleReminder(notifier);

    await notifier.openExactAlarmSettings();
    await notifier.pending();

    expect(nativeNotifications.schedule).toHaveBeenCalledTimes(2);
  });
}
