import { copyFile, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { getButton, getField, openTab, pressButton, readDraft } from "../support/controls";
import { openPreview } from "../support/preview";
import { getSheetCase } from "../support/sheets";
import { test as baseTest, expect } from "../support/test";

const { imagePath, now } = getSheetCase("acceptance-3");

const test = baseTest.extend({
  launchOptions: [
    async ({ launchOptions }, use) => {
      // A JPEG is a one-frame Motion JPEG, but Chromium chooses the format by extension.
      const directory = await mkdtemp(path.join(tmpdir(), "ashitaku-camera-"));
      const videoPath = path.join(directory, "sheet.mjpeg");
      await copyFile(imagePath, videoPath);
      const cameraFlags = [
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream",
        `--use-file-for-fake-video-capture=${videoPath}`
      ];
      await use({ ...launchOptions, args: [...launchOptions.args, ...cameraFlags] });
      await rm(directory, { recursive: true });
    },
    { scope: "worker" }
  ]
});

test.beforeEach(async ({ page }) => {
  await openPreview(page, {
    path: "/scan",
    sample: { settings: { readConsentVersion: 2 } },
    state: { preview: { usesDeviceCamera: true } },
    now
  });
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
});

test("a sheet photographed through CameraView is read", async ({ page }) => {
  await pressButton(page, "シャッター");
  await readDraft(page);

  await expect(getButton(page, "日付、5月12日(水)")).toBeVisible();
  await expect(getField(page, "タイトル")).toHaveValue("遠足");
});

test("leaving the tab removes the camera view", async ({ page }) => {
  await openTab(page, "予定");

  await expect(page.locator("video")).toHaveCount(0);
});
