import { fireEvent, screen } from "expo-router/testing-library";

import { createScan } from "../../factories";
import { openApp, restartApp, runUntilIdle, setUpScreenTests } from "../app";
import { getButton, layOutScreen, pressButtons } from "../interactions";
import { SHEET } from "../records";

setUpScreenTests();

const MARK_LABEL = "予定を読み取った場所";
const TOP_HALF = encodeURIComponent(JSON.stringify({ x: 0, y: 0, width: 1, height: 0.5 }));

async function openViewer(parameters, scan = SHEET) {
  const device = await openApp(`/photo?scanId=sheet&${parameters}`, { scans: [scan] });
  await layOutScreen();
  return device;
}

/** Returns whether each native stack screen above the viewer can be swiped back, innermost first. */
function listSwipeStates() {
  const states = [];
  for (let node = screen.getByText("おたよりの写真"); node; node = node.parent) {
    if (node.type === "RNSScreen") states.push(node.props.gestureEnabled);
  }
  return states;
}

test("opens at the given page, and marks the box on the upright page", async () => {
  await openViewer(`pageIndex=1&box=${TOP_HALF}`, { ...SHEET, quarterTurnCounts: [0, 1] });

  expect(screen.getByText("2 / 2")).toBeOnTheScreen();
  expect(screen.getByLabelText(MARK_LABEL)).toHaveStyle({ left: 195, top: 0, width: 195 });
});

test("opens the first page, unmarked, when the given page does not exist", async () => {
  await openViewer(`pageIndex=7&box=${TOP_HALF}`);

  expect(screen.getByText("1 / 2")).toBeOnTheScreen();
  expect(screen.queryByLabelText(MARK_LABEL)).toBeNull();
});

test("rotates the page that is shown", async () => {
  await openViewer("pageIndex=1");

  await pressButtons("右に回転");

  const page = screen.getByLabelText("おたよりの2ページ目");
  expect(page).toHaveStyle({ transform: [{ rotate: "90deg" }] });
});

test("stores a page's rotation", async () => {
  const device = await openViewer("pageIndex=0");

  await pressButtons("右に回転");
  await restartApp(device, "/photo?scanId=sheet");
  await layOutScreen();

  const page = screen.getByLabelText("おたよりの1ページ目");
  expect(page).toHaveStyle({ transform: [{ rotate: "90deg" }] });
});

test("shares the page that is shown, upright", async () => {
  const { photos } = await openViewer("pageIndex=1", { ...SHEET, quarterTurnCounts: [0, 3] });

  await pressButtons("このページを共有");

  expect(photos.sharedPages).toEqual([{ path: "photos/page-2.jpg", quarterTurnCount: 3 }]);
});

test("does not offer to share a page whose file is missing", async () => {
  await openViewer("pageIndex=0");
  const page = screen.getByLabelText("おたよりの1ページ目");

  await runUntilIdle(() => fireEvent(page, "error", { nativeEvent: { error: "no such file" } }));

  expect(getButton("このページを共有")).toBeDisabled();
});

test("turns off the back swipe of both stacks", async () => {
  await openViewer("pageIndex=0");

  expect(listSwipeStates()).toEqual([false, false]);
});

test("shows and shares a sheet that is text", async () => {
  const scan = createScan({ id: "sheet", pagePaths: [], text: "5月12日は遠足です" });
  const { system } = await openViewer("pageIndex=0", scan);

  await pressButtons("この文章を共有");

  expect(screen.getByText("5月12日は遠足です")).toBeOnTheScreen();
  expect(system.shareText).toHaveBeenCalledWith("5月12日は遠足です");
});
