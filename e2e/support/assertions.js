import { expect } from "@playwright/test";

import { getEventRows, listAccessibleNames } from "./controls";
import { listPendingReminders } from "./preview";

/** `expectedNames` are the rows' accessible names, from the top. */
export function expectEventRows(page, expectedNames) {
  return expect.poll(() => listAccessibleNames(getEventRows(page))).toEqual(expectedNames);
}

export function expectPendingReminders(page, expectedReminders) {
  return expect.poll(() => listPendingReminders(page)).toEqual(expectedReminders);
}

/** Compares the item fields of the event form, or of the one open candidate editor. */
export function expectItemFields(page, expectedLabels) {
  const fields = page.getByRole("textbox", { name: /^持ち物\d+$/ });
  return expect
    .poll(() => fields.evaluateAll((elements) => elements.map((element) => element.value)))
    .toEqual(expectedLabels);
}
