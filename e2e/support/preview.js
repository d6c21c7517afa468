import { expect } from "@playwright/test";

import { READER_URL } from "./addresses";

/** The date on which the "family" sample has its 遠足 tomorrow, 5月12日(水). */
const DEFAULT_NOW = "2027-05-11T15:00";

/** Sets the browser's clock to `localTime` in Tokyo. It keeps running, which animations need. */
export function setClock(page, localTime) {
  return page.clock.setSystemTime(`${localTime}+09:00`);
}

function waitForApp(page) {
  return expect(page.getByRole("heading").first()).toBeVisible({ timeout: 120_000 });
}

/**
 * Launches the app at `path`. `sample` is a name or an object as in dev/samples.js; without it the
 * stored data stays. `state` patches the fakes. With `now: null` the clock and timers are real.
 */
export async function openPreview(page, { path = "/", sample, state, now = DEFAULT_NOW } = {}) {
  const preview = { isPanelHidden: true, readerUrl: READER_URL, ...state?.preview };
  const query = new URLSearchParams({ state: JSON.stringify({ ...state, preview }) });
  if (sample) query.set("sample", typeof sample === "string" ? sample : JSON.stringify(sample));

  if (now) await setClock(page, now);
  await page.goto(`${path}${path.includes("?") ? "&" : "?"}${query}`);
  await waitForApp(page);
}

export async function restartApp(page) {
  await page.reload();
  await waitForApp(page);
}

function getFakeState(page) {
  return page.evaluate(() => globalThis.ashitakuDev.getState());
}

export function setFakeState(page, patchesByStore) {
  return page.evaluate((patches) => globalThis.ashitakuDev.setState(patches), patchesByStore);
}

export function simulateForeground(page) {
  return page.evaluate(() => globalThis.ashitakuDev.simulateForeground());
}

/** Returns the pending reminders in firing order, with `fireAt` as "YYYY-MM-DD HH:mm" in Tokyo. */
export async function listPendingReminders(page) {
  const { pending } = (await getFakeState(page)).notifier;
  return pending
    .toSorted((first, second) => first.fireAt - second.fireAt)
    .map(({ fireAt, title, body }) => ({
      fireAt: new Date(fireAt).toLocaleString("sv-SE", { timeZone: "Asia/Tokyo" }).slice(0, 16),
      title,
      body
    }));
}
