import { act, fireEvent, screen } from "expo-router/testing-library";

import { ReadError } from "../../../utils/readError";
import { openApp, restartApp, setUpScreenTests } from "../app";
import { listStoredEvents } from "../device";
import { getButton, getHeading, pressControl, pressButtons, selectTab } from "../interactions";
import { HANA } from "../records";
import { pressAndWaitForNextSheet } from "../sheets";

setUpScreenTests();

const REGISTER = "1件を登録する";

async function takePhotos(photoCount, deviceOptions) {
  const device = await openApp("/scan", deviceOptions);
  await pressButtons(...Array(photoCount).fill("シャッター"));
  return device;
}

/** Makes the reader find one event on each sheet, on a day of its own. */
function findOneEventPerSheet({ reader }) {
  const { read } = reader;
  let readCount = 0;
  return jest.spyOn(reader, "read").mockImplementation((...request) => {
    readCount++;
    const date = `2027-06-${10 + readCount}`;
    reader.setCandidates([{ date, title: `行事${readCount}`, items: [], confidence: 0.9 }]);
    return read(...request);
  });
}

test("a switch between two photos marks where a sheet begins", async () => {
  const read = findOneEventPerSheet(await takePhotos(3));

  await pressControl("switch", "3ページ目から別のおたより");
  await pressButtons("2件を読み取る");

  expect(read.mock.calls.map(([source]) => source.pagePaths.length)).toEqual([2, 1]);
});

test("the same switch joins the sheets again", async () => {
  await takePhotos(2);
  await pressButtons("1枚ずつ分ける");

  await pressControl("switch", "2件目の1ページ目から別のおたより");

  expect(getButton("2ページ目を見る")).toBeOnTheScreen();
});

test("a fifth page cannot join a sheet", async () => {
  await takePhotos(5);

  await pressControl("switch", "2件目の1ページ目から別のおたより");

  expect(getHeading("1件のおたよりは4ページまでです")).toBeOnTheScreen();
});

test("the sheets come back after a restart", async () => {
  const device = await takePhotos(3);
  await pressButtons("1枚ずつ分ける");

  await restartApp(device, "/scan");

  expect(getButton("3件を読み取る")).toBeEnabled();
});

test("the first sheet takes five taps", async () => {
  const device = await openApp("/", { children: [HANA], settings: { readConsentVersion: 0 } });

  await selectTab("撮影");
  await pressButtons("シャッター", "読み取る", "同意して読み取る", REGISTER);

  expect(await listStoredEvents(device)).toMatchObject([{ title: "遠足", childId: "hana" }]);
});

test("ten one-page sheets for one child take 24 taps, consent included", async () => {
  const device = await openApp("/", { children: [HANA], settings: { readConsentVersion: 0 } });
  findOneEventPerSheet(device);
  const tap = jest.spyOn(fireEvent, "press");

  await selectTab("撮影");
  await pressButtons(...Array(10).fill("シャッター"), "1枚ずつ分ける");
  await pressButtons("10件を読み取る", "同意して読み取る");
  for (let index = 0; index < 10; index++) await pressAndWaitForNextSheet(REGISTER);

  expect(tap).toHaveBeenCalledTimes(24);
  expect(screen).toHavePathname("/");
  const events = await listStoredEvents(device);
  expect(events.map((event) => event.childId)).toEqual(Array(10).fill("hana"));
  expect(new Set(events.map((event) => event.scanId)).size).toBe(10);
});

test("the next sheet does not appear under the second tap of a double tap", async () => {
  findOneEventPerSheet(await takePhotos(2));
  await pressButtons("1枚ずつ分ける", "2件を読み取る");

  await pressButtons(REGISTER);
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.getByText("1/2")).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(screen.getByText("2/2")).toBeOnTheScreen();
});

test("a sheet that fails does not stop the rest, and stays with its reason", async () => {
  const device = await takePhotos(3);
  findOneEventPerSheet(device).mockRejectedValueOnce(new ReadError("imageRejected"));
  await pressButtons("1枚ずつ分ける", "3件を読み取る");

  await pressAndWaitForNextSheet(REGISTER);
  await pressButtons(REGISTER);
  expect(getHeading("1件を読み取れませんでした")).toBeOnTheScreen();
  await pressButtons("閉じる");
  await selectTab("撮影");

  expect(await listStoredEvents(device)).toHaveLength(2);
  expect(screen.getByText("読み取れない画像がありました")).toBeOnTheScreen();
});

test("closing Review keeps the sheets that are not yet registered", async () => {
  findOneEventPerSheet(await takePhotos(3));
  await pressButtons("1枚ずつ分ける", "3件を読み取る");
  await pressAndWaitForNextSheet(REGISTER);

  await pressButtons("閉じる");

  expect(getButton("2件を読み取る")).toBeEnabled();
});
