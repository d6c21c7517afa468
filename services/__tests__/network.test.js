import { DeviceEventEmitter, NativeModules } from "react-native";

import { createNetwork } from "../network";

async function subscribe() {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  // Only the native module is replaced. The polling under test is in NetInfo's JavaScript.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
});

test("reports the current state to a new listener", async () => {
  expect(await subscribe()).toHaveBeenLastCalledWith(false);
});

test.each([
  [{ type: "none", isConnected: false }, true],
  [{ type: "unknown", isConnected: null }, false],
  [{ type: "cellular", isConnected: true, isInternetReachable: false }, false]
])("reports %j as isOffline %s", async (state, expected) => {
  const listener = await subscribe();
  listener.mockClear();

  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test("makes no reachability request", async () => {
  await subscribe();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});
