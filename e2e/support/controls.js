import { expect } from "@playwright/test";

const READ_TIMEOUT_MS = 60_000;

// Role queries skip whatever is hidden from a screen reader: the screens below, and all but a dialog.

/** `name` is the whole accessible name, or a RegExp. */
export function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

export function getButton(scope, name) {
  return getControl(scope, "button", name);
}

export function getField(scope, name) {
  return getControl(scope, "textbox", name);
}

export function getHeading(scope, name) {
  return getControl(scope, "heading", name);
}

export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function selectOption(scope, name) {
  return getControl(scope, "radio", name).click();
}

export function openTab(page, name) {
  return getControl(page, "tab", name).click();
}

/** The rows of an event list. Each one's name starts with its date. */
export function getEventRows(page) {
  return getButton(page, /^(\d+年)?\d+月\d+日\(.\)、/);
}

export function listAccessibleNames(locator) {
  return locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

/** Confirms `dateName` ("2027年5月13日"), which is in the month that the open picker shows. */
export async function pickDate(page, dateName) {
  await pressButton(page, dateName);
  await pressButton(page, "決定");
}

export async function pickTime(page, hourName, minuteName) {
  await pressButton(page, hourName);
  await pressButton(page, minuteName);
  await pressButton(page, "決定");
}

/** Presses `buttonName` and answers the file chooser with paths or { name, mimeType, buffer }. */
export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** Adds `files` to an empty draft from the photo library. */
export async function pickPhotos(page, files) {
  await chooseFiles(page, "写真から選ぶ", files);
  await expect(getButton(page, /ページ目を見る$/)).toHaveCount(files.length);
}

export function waitForReview(page) {
  return expect(getHeading(page, "読み取り結果の確認")).toBeVisible({ timeout: READ_TIMEOUT_MS });
}

/** Reads the draft on the capture screen. The parent has already consented. */
export async function readDraft(page) {
  await pressButton(page, "読み取る");
  await waitForReview(page);
}
