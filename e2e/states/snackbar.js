const MIN_SNACKBAR_DURATION_MS = 2500;
const EXTENSION_MS = 10 * 60_000;

/** Lengthens every long timer, so that a snackbar stays up while its state is checked. */
export function extendSnackbarDuration(page) {
  return page.evaluate(
    ([minDelay, extension]) => {
      const startTimer = globalThis.setTimeout;
      globalThis.setTimeout = (callback, delay, ...rest) =>
        startTimer(callback, delay >= minDelay ? delay + extension : delay, ...rest);
    },
    [MIN_SNACKBAR_DURATION_MS, EXTENSION_MS]
  );
}

export async function expireSnackbar(page) {
  const snackbar = page.locator("[aria-live=polite]");
  if ((await snackbar.count()) === 0) return;
  await page.clock.fastForward(EXTENSION_MS + 60_000);
  await snackbar.waitFor({ state: "detached" });
}
