import { act, renderRouter, screen } from "expo-router/testing-library";
import { Profiler } from "react";
import { AppState } from "react-native";

import { createLauncher } from "../../actions/createLauncher";
import ServicesProvider from "../../contexts/ServicesProvider";
import { writeAllRecords } from "../../database/allData";
import { prepareDatabase } from "../../database/prepareDatabase";
import { loadSettings } from "../../database/settings";
import { createTestServices } from "../createTestServices";

// Failures that a test injects are logged, and draggable-flatlist uses a deprecated API.
const EXPECTED_MESSAGE_PATTERN = /injected|^InteractionManager has been deprecated/;
// A Monday. The fake reader's default candidate is two days later.
const DEFAULT_TIME = "2027-05-10T12:00";
const DEFAULT_SETTINGS = { onboarded: true, readConsentVersion: 2 };
const TIMER_STEP_MS = 20;
const MAX_STEP_COUNT = 100;

const appStateListeners = new Set();
let commitCount = 0;
let isAppOpen = false;

/** Closes the app after each test, and fails the test on an unexpected warning or error. */
export function setUpScreenTests() {
  let consoleSpies;

  beforeEach(() => {
    consoleSpies = ["error", "warn"].map((name) => jest.spyOn(console, name).mockImplementation());
    jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
  });

  afterEach(async () => {
    await closeApp();
    const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((call) => call.join(" ")));
    consoleSpies.forEach((spy) => spy.mockRestore());
    jest.clearAllMocks();
    jest.useRealTimers();
    expect(messages.filter((message) => !EXPECTED_MESSAGE_PATTERN.test(message))).toEqual([]);
  });
}

/** A new dialog ignores taps at first. */
function isDialogOpening() {
  return isAppOpen && screen.queryByTestId("openingDialog") !== null;
}

/** Runs `action`, then promises and fake timers until React stops committing. */
export async function runUntilIdle(action) {
  await act(async () => {
    action?.();
  });
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
    const previousCommitCount = commitCount;
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
    if (commitCount === previousCommitCount && !isDialogOpening()) return;
  }
  throw new Error(`the app is still rendering after ${MAX_STEP_COUNT} timer steps`);
}

/**
 * Returns fake device services that hold the given data, with the clock at local `time`.
 * `storedData` and `connection` give a test its own access to the database.
 */
async function createDevice({ time = DEFAULT_TIME, settings, ...records } = {}) {
  const device = await createTestServices();
  const storedScans = [];
  for (const scan of records.scans ?? []) {
    const pagePaths = await Promise.all(scan.pagePaths.map(device.photos.importPage));
    storedScans.push({ ...scan, pagePaths });
  }
  const connection = await device.openDatabase();
  const database = await prepareDatabase(connection);
  await database.transact((transaction) =>
    writeAllRecords(transaction, { ...records, scans: storedScans })
  );
  const storedSettings = await loadSettings(device.keyValueStorage);
  await storedSettings.update({ ...DEFAULT_SETTINGS, ...settings });
  jest.useFakeTimers({ now: new Date(time) });
  return { ...device, openDatabase: async () => connection, storedData: database, connection };
}

async function launchApp(device, url = "/") {
  const launcher = createLauncher(device);
  function Wrapper({ children }) {
    return (
      <Profiler id="app" onRender={() => commitCount++}>
        <ServicesProvider launchApp={launcher}>{children}</ServicesProvider>
      </Profiler>
    );
  }
  renderRouter("./app", { initialUrl: url, wrapper: Wrapper });
  isAppOpen = true;
  await runUntilIdle();
}

/** Launches the app at `url` on a new device, which `prepareDevice` can change first. */
export async function openApp(url, deviceOptions, prepareDevice) {
  const device = await createDevice(deviceOptions);
  prepareDevice?.(device);
  await launchApp(device, url);
  return device;
}

export async function closeApp() {
  isAppOpen = false;
  if (!screen.isDetached) await runUntilIdle(screen.unmount);
}

export async function restartApp(device, url) {
  await closeApp();
  await launchApp(device, url);
}

export function returnToForeground() {
  return runUntilIdle(() => appStateListeners.forEach((listener) => listener("active")));
}

/** Runs every timer up to a local time such as "2027-05-11T19:00". */
export async function advanceClockTo(time) {
  await act(() => jest.advanceTimersByTimeAsync(new Date(time) - Date.now()));
  await runUntilIdle();
}
