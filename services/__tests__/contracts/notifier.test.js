import {
  nativeNotifications,
  resetNativeNotifications
} from "../../../test/native/notificationModules";

import { createFakeNotifier } from "../../../dev/fakeNotifier";
import { createNotifier } from "../../notifier";

const FIRE_AT = new Date("2027-05-11T10:00:00Z");

function setUpFake() {
  const notifier = createFakeNotifier();
  return { notifier, tap: notifier.tap };
}

function setUpAdapter() {
  resetNativeNotifications();
  return { notifier: createNotifier(), tap: nativeNotifications.tap };
}

describe.each([
  ["fake", setUpFake],
  ["adapter", setUpAdapter]
])("notifier %s", (_, setUp) => {
  let notifier;
  let tap;

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date("2027-05-01T00:00:00Z") });
    ({ notifier, tap } = setUp());
    await notifier.schedule("first", FIRE_AT, "明日は遠足", "持ち物：水筒");
  });

  test("lists a scheduled reminder", async () => {
    expect(await notifier.pending()).toEqual([
      { id: "first", fireAt: FIRE_AT, title: "明日は遠足", body: "持ち物：水筒" }
    ]);
  });

  test("replaces a reminder with the same id", async () => {
    await notifier.schedule("first", FIRE_AT, "明日は運動会", "持ち物：帽子");

    expect(await notifier.pending()).toMatchObject([{ title: "明日は運動会" }]);
  });

  test("rejects a time that has passed", async () => {
    await expect(notifier.schedule("past", new Date(), "題", "本文")).rejects.toThrow("has passed");
  });

  test("cancels only the given reminder", async () => {
    await notifier.schedule("second", FIRE_AT, "題", "本文");

    await notifier.cancel("first");
    await notifier.cancel("unknown");

    expect(await notifier.pending()).toMatchObject([{ id: "second" }]);
  });

  test("cancels all reminders", async () => {
    await notifier.cancelAll();

    expect(await notifier.pending()).toEqual([]);
  });

  test("does not list a test notification", async () => {
    await notifier.showNow("テスト", "本文");

    expect(await notifier.pending()).toMatchObject([{ id: "first" }]);
  });

  test("reports the permission", async () => {
    expect(await notifier.getPermission()).toBe("granted");
  });

  test("delivers taps until unsubscribed", () => {
    const listener = jest.fn();
    const unsubscribe = notifier.subscribeToTaps(listener);

    tap("first");
    unsubscribe();
    tap("second");

    expect(listener.mock.calls).toEqual([["first"]]);
  });

  test("delivers the tap that launched the app once", () => {
    const listener = jest.fn();
    tap("first");

    notifier.subscribeToTaps(listener)();
    notifier.subscribeToTaps(listener)();

    expect(listener.mock.calls).toEqual([["first"]]);
  });
});
