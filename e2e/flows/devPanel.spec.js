import { getButton, getHeading, pressButton } from "../support/controls";
import { openPreview } from "../support/preview";
import { expect, test } from "../support/test";

test("tapping a reminder in the preview's panel opens that day's checklist", async ({ page }) => {
  await openPreview(page, { sample: "family", state: { preview: { isPanelHidden: false } } });
  await pressButton(page, "DEV");
  const reminder = page
    .getByRole("listitem")
    .filter({ hasText: "2027-05-11 19:00 はな：明日は遠足" });

  await getButton(reminder, "Tap").click();

  await expect(getHeading(page, "5月12日(水)の支度")).toBeVisible();
});
