const { defineConfig } = require("@playwright/test");

const { findChromium, CHROMIUM_FLAGS } = require("./e2e/support/chromium");
const { PREVIEW_PORT, PREVIEW_URL, READER_PORT, READER_URL } = require("./e2e/support/addresses");

const SCREENSHOT_DIRECTORY = "screenshots";

module.exports = defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "ja-JP",
    timezoneId: "Asia/Tokyo",
    reducedMotion: "reduce",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS }
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "states", testDir: "e2e/states" },
    {
      name: "screenshots",
      testDir: "e2e/states",
      testMatch: "states.spec.js",
      // Playwright empties this directory first, so no screenshot of a removed state remains.
      outputDir: SCREENSHOT_DIRECTORY,
      use: { deviceScaleFactor: 2, screenshotDirectory: SCREENSHOT_DIRECTORY }
    }
  ],
  webServer: [
    {
      name: "preview",
      command: `sirv build/preview --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL
    },
    {
      name: "reader",
      command: "npm run --silent dev:isolated --prefix server",
      env: { PORT: String(READER_PORT) },
      url: `${READER_URL}/healthz`,
      timeout: 120_000,
      // The server drops its temporary schema on SIGTERM.
      gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 }
    }
  ]
});
