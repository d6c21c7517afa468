import path from "node:path";

import { openPreview } from "../support/preview";
import { expect, test } from "../support/test";
import { CATALOGUE } from "./catalogue";
import { findAxeProblems, findContrastProblems } from "./checks/axe";
import { findProblems } from "./checks/findProblems";
import { applyDisplay, waitForStableLayout } from "./display";
import { revealElement, scrollDown, scrollToTop } from "./scrolling";
import { expireSnackbar, extendSnackbarDuration } from "./snackbar";

const MAX_SCROLL_COUNT = 3;

const PHONE = {
  viewport: { width: 390, height: 844 },
  fontScale: 1,
  colorScheme: "light",
  hasLayoutCheck: true
};

// A theme changes only colours and a size only the layout, so each display repeats only those checks.
const DISPLAYS = [
  { ...PHONE, name: "390", runAxe: findAxeProblems },
  {
    ...PHONE,
    name: "390-dark",
    colorScheme: "dark",
    hasLayoutCheck: false,
    runAxe: findContrastProblems
  },
  { ...PHONE, name: "320", viewport: { width: 320, height: 568 } },
  { ...PHONE, name: "390-font-200", fontScale: 2 }
];

/** A state without `launch` continues from the previous one, which saves a page load. */
function groupByLaunch(states) {
  const groups = [];
  for (const state of states) {
    if (state.launch) groups.push([]);
    groups.at(-1).push(state);
  }
  return groups;
}

function getExpectedContent(page, { text }) {
  return page
    .getByText(text)
    .or(page.getByLabel(text))
    .or(page.getByAltText(text))
    .filter({ visible: true })
    .first();
}

async function checkDisplay(page, state, display, screenshotDirectory) {
  const problems = [];
  await applyDisplay(page, display);
  await scrollToTop(page);
  if (!state.isLong) await revealElement(getExpectedContent(page, state));

  const shouldScroll = state.isLong && (display.hasLayoutCheck || screenshotDirectory);
  for (let scrollCount = 0; scrollCount <= (shouldScroll ? MAX_SCROLL_COUNT : 0); scrollCount++) {
    if (scrollCount > 0 && !(await scrollDown(page))) break;
    await waitForStableLayout(page);
    if (display.hasLayoutCheck) problems.push(...(await findProblems(page, state)));
    // Axe also checks what is scrolled out of view.
    if (display.runAxe && scrollCount === 0) problems.push(...(await display.runAxe(page)));
    if (screenshotDirectory) {
      const fileName = `${state.name}${scrollCount > 0 ? `-scrolled-${scrollCount}` : ""}.png`;
      await page.screenshot({ path: path.join(screenshotDirectory, display.name, fileName) });
    }
  }
  return [...new Set(problems)].map((problem) => `${display.name}: ${problem}`);
}

async function checkState(page, state, screenshotDirectory) {
  await expireSnackbar(page);
  for (const runStep of state.steps ?? []) await runStep(page);
  await expect(getExpectedContent(page, state)).toBeVisible();
  await waitForStableLayout(page);

  const problems = [];
  for (const display of DISPLAYS) {
    problems.push(...(await checkDisplay(page, state, display, screenshotDirectory)));
  }
  expect.soft(problems, state.name).toEqual([]);
  await applyDisplay(page, DISPLAYS[0]);
}

for (const states of groupByLaunch(CATALOGUE)) {
  const [{ name, launch }] = states;
  const title = states.length === 1 ? name : `${name} to ${states.at(-1).name}`;

  test(`is accessible and fits every display: ${title}`, async ({ page, screenshotDirectory }) => {
    await openPreview(page, launch);
    await extendSnackbarDuration(page);
    for (const state of states) {
      await test.step(state.name, () => checkState(page, state, screenshotDirectory));
    }
  });
}
