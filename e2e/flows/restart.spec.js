import { READER_URL } from "../support/addresses";
import { expectEventRows } from "../support/assertions";
import {
  getButton,
  getControl,
  getField,
  pickPhotos,
  pressButton,
  readDraft,
  selectOption
} from "../support/controls";
import { openPreview, restartApp } from "../support/preview";
import { getSheetCase } from "../support/sheets";
import { expect, test } from "../support/test";

const SAMPLE = {
  settings: { readConsentVersion: 2 },
  children: [{ name: "はな" }, { name: "そら" }],
  events: [
    { date: "2027-05-20", title: "誕生会", childIndex: 0 },
    { date: "2027-05-21", title: "授業参観", childIndex: 1 }
  ]
};

test("a draft interrupted while it is read survives a restart with its child", async ({ page }) => {
  const { imagePath, now } = getSheetCase("acceptance-3");
  await openPreview(page, { path: "/scan", sample: SAMPLE, now });
  await selectOption(page, "そら");
  await pickPhotos(page, [imagePath]);
  await page.route(`${READER_URL}/read`, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(`${READER_URL}/read`), pressButton(page, "読み取る")]);

  await restartApp(page);
  await readDraft(page);

  await expect(getField(page, "タイトル")).toHaveValue("遠足");
  await expect(getButton(page, "お子さま、そら")).toBeVisible();
});

test("the child filter survives a restart", async ({ page }) => {
  await openPreview(page, { sample: SAMPLE });
  await selectOption(page, "そら");
  await expect(getControl(page, "radio", "そら")).toBeChecked();

  await restartApp(page);

  await expect(getControl(page, "radio", "そら")).toBeChecked();
  await expectEventRows(page, ["5月21日(金)、授業参観、そら"]);
});
