import { act, fireEvent, screen } from "expo-router/testing-library";

import { createEvent } from "../../factories";
import { openApp, runUntilIdle, setUpScreenTests } from "../app";
import { listStoredEvents } from "../device";
import { getButton, getHeading, performBackGesture, pressButtons } from "../interactions";
import { HANA } from "../records";

setUpScreenTests();

const DOUBLE_TAP_INTERVAL_MS = 250;
const OPTIONS = {
  children: [HANA],
  events: [createEvent({ childId: "hana", calendarId: "family", calendarEventId: "entry" })]
};

/** The second tap lands on `secondName`, which has replaced `firstName` under the finger. */
async function doubleTap(firstName, secondName) {
  fireEvent.press(getButton(firstName));
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  await runUntilIdle(() => fireEvent.press(getButton(secondName)));
}

test("a double tap on an answer does not answer the next dialog", async () => {
  const device = await openApp("/child/hana", OPTIONS);
  await pressButtons("お子さまを削除");

  await doubleTap("予定も削除する", "カレンダーからも削除する");

  expect(getHeading("カレンダーからも削除しますか？")).toBeOnTheScreen();
  expect(await listStoredEvents(device)).toHaveLength(1);
});

test("a double tap on a screen's button does not answer the dialog that it opens", async () => {
  await openApp("/child/hana", OPTIONS);

  await doubleTap("お子さまを削除", "予定も削除する");

  expect(getHeading("「はな」を削除しますか？")).toBeOnTheScreen();
});

test("the back gesture closes the dialog and not the screen below it", async () => {
  await openApp("/child/hana", OPTIONS);
  await pressButtons("お子さまを削除");

  await performBackGesture(getHeading("「はな」を削除しますか？"));

  expect(screen.queryByText("「はな」を削除しますか？")).toBeNull();
  expect(getHeading("お子さまの情報")).toBeOnTheScreen();
});
