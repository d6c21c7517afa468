import { expectEventRows, expectPendingReminders } from "../support/assertions";
import {
  chooseFiles,
  getButton,
  getControl,
  getField,
  getVisibleText,
  openTab,
  pickPhotos,
  pressButton,
  readDraft,
  selectOption
} from "../support/controls";
import {
  listPendingReminders,
  openPreview,
  setClock,
  simulateForeground
} from "../support/preview";
import { renderSheet } from "../support/sheets";
import { expect, test } from "../support/test";
import { NURSERY_MONTHLY_TABLE, NURSERY_REISSUE, SCHOOL_ANNUAL_PLAN } from "./wholeYearSheets";

const SCHOOL_ROWS = [
  "6月12日(土)、授業参観、そら",
  "10月9日(土)、運動会、そら",
  "2028年1月11日(火)、始業式、そら",
  "2028年3月24日(金)、修了式、そら"
];
const REISSUED_ROWS = [
  "5月19日(水)、遠足(年中)、はな、持ち物 水筒・お弁当",
  "5月25日(火)、保育参観、はな、持ち物 スリッパ・名札",
  "5月28日(金)、誕生会、はな"
];

async function fillChild(page, name, grade) {
  await getField(page, "名前").fill(name);
  await pressButton(page, /^学年/);
  await selectOption(page, grade);
  await pressButton(page, "保存");
}

async function returnToAppAt(page, localTime) {
  await setClock(page, localTime);
  await simulateForeground(page);
}

async function scanSheet(page, childName, html) {
  const sheet = await renderSheet(page.context().browser(), html);
  await openTab(page, "撮影");
  await selectOption(page, childName);
  await pickPhotos(page, [sheet]);
  await readDraft(page);
}

async function listReminderTitles(page) {
  return (await listPendingReminders(page)).map(({ fireAt, title }) => `${fireAt} ${title}`);
}

async function addChildren(page) {
  const sample = { settings: { onboarded: false, readConsentVersion: 2 } };
  await openPreview(page, { sample, now: "2027-04-08T18:00" });
  await pressButton(page, "お子さまを登録する");
  await fillChild(page, "はな", "年中");
  await pressButton(page, "次へ");
  await openTab(page, "設定");
  await pressButton(page, "お子さまを追加");
  await fillChild(page, "そら", "小学2年");
}

async function registerAnnualPlan(page) {
  await scanSheet(page, "そら", SCHOOL_ANNUAL_PLAN);
  await pressButton(page, "4件を登録する");

  await expectEventRows(page, SCHOOL_ROWS);
}

async function registerMonthlyTable(page) {
  await returnToAppAt(page, "2027-04-28T18:00");
  await scanSheet(page, "はな", NURSERY_MONTHLY_TABLE);
  await expect(getButton(page, "ほかの学年・クラス、2件")).toBeVisible();
  await pressButton(page, "5件を登録する");
  await selectOption(page, "はな");

  await expectEventRows(page, [
    "5月7日(金)、健康調査票の提出、はな、あと9日、持ち物 健康調査票",
    "5月12日(水)、遠足(年中)、はな、持ち物 水筒・お弁当",
    "5月19日(水)、遠足予備日(年中)、はな、予備日",
    "5月25日(火)、保育参観、はな、持ち物 スリッパ",
    "5月27日(木)、誕生会、はな"
  ]);
}

async function submitDeadline(page) {
  const getNextReminder = async () => (await listReminderTitles(page))[0];
  await expect.poll(getNextReminder).toMatch(/^2027-05-06 19:00 はな：明日は健康調査票/);

  await getControl(page, "checkbox", "健康調査票の提出を提出した").click();

  await expect(getButton(page, /^5月7日.*提出済み/)).toBeVisible();
  await expect.poll(getNextReminder).toBe("2027-05-11 19:00 はな：明日は遠足(年中)");
}

async function postponeToRainDate(page) {
  await returnToAppAt(page, "2027-05-12T06:30");
  await pressButton(page, /^5月12日/);
  await pressButton(page, /^延期する/);
  await pressButton(page, "5月19日(水)に延期する");

  await expectEventRows(page, [
    "5月19日(水)、遠足(年中)、はな、持ち物 水筒・お弁当",
    "5月25日(火)、保育参観、はな、持ち物 スリッパ",
    "5月27日(木)、誕生会、はな"
  ]);
}

async function applyReissue(page) {
  await returnToAppAt(page, "2027-05-17T18:00");
  await scanSheet(page, "はな", NURSERY_REISSUE);
  await expect(getVisibleText(page, "持ち物を追加：名札")).toBeVisible();
  await expect(getVisibleText(page, "日付：5月27日(木) → 5月28日(金)")).toBeVisible();
  await selectOption(page, "更新する");
  await selectOption(page, "日付を変更する");
  await pressButton(page, "2件を更新する");

  await expectEventRows(page, REISSUED_ROWS);
}

/** Returns the path of the backup file. */
async function createBackup(page) {
  await openTab(page, "設定");
  await pressButton(page, "機種変更・バックアップ");
  const download = page.waitForEvent("download");
  await pressButton(page, "バックアップを作る");
  return (await download).path();
}

async function deleteAllData(page) {
  await pressButton(page, "戻る");
  await pressButton(page, "すべてのデータを削除");
  await pressButton(page, "削除する");

  await expect(getButton(page, "おたよりを撮影")).toBeVisible();
  await expectPendingReminders(page, []);
  expect(await page.evaluate(() => globalThis.ashitakuDev.services.photos.list())).toEqual([]);
}

async function restoreBackup(page, backupPath) {
  await openTab(page, "設定");
  await pressButton(page, "機種変更・バックアップ");
  await chooseFiles(page, "ファイルから復元する", backupPath);
  await expect(page.getByRole("dialog")).toContainText("お子さま2人・予定8件・おたより3件");
  await pressButton(page, "復元する");

  await expectEventRows(page, [...REISSUED_ROWS, ...SCHOOL_ROWS]);
  await expect
    .poll(() => listReminderTitles(page))
    .toEqual([
      "2027-05-18 19:00 はな：明日は遠足(年中)",
      "2027-05-24 19:00 はな：明日は保育参観",
      "2027-05-27 19:00 はな：明日は誕生会",
      "2027-06-11 19:00 そら：明日は授業参観",
      "2027-10-08 19:00 そら：明日は運動会",
      "2028-01-10 19:00 そら：明日は始業式",
      "2028-03-23 19:00 そら：明日は修了式"
    ]);
  await pressButton(page, /^6月12日/);
  await pressButton(page, "おたよりの写真を見る");
  const photo = getControl(page, "img", "おたよりの1ページ目");
  await expect(photo).toHaveJSProperty("naturalHeight", 2000);
  await pressButton(page, "閉じる");
  await pressButton(page, "戻る");
}

async function promoteChildren(page) {
  await returnToAppAt(page, "2028-04-03T18:00");
  await pressButton(page, "学年・クラスを更新");
  await pressButton(page, "更新する");
  await openTab(page, "設定");

  await expect(getButton(page, "はな、年長")).toBeVisible();
  await expect(getButton(page, "そら、小学3年")).toBeVisible();
}

test("a parent follows two children through a school year", async ({ page }) => {
  await test.step("add two children", () => addChildren(page));
  await test.step("register the school's annual plan", () => registerAnnualPlan(page));
  await test.step("register one grade's rows of a monthly table", () => registerMonthlyTable(page));
  await test.step("submit a deadline", () => submitDeadline(page));
  await test.step("postpone to the rain date", () => postponeToRainDate(page));
  await test.step("apply a reissued sheet", () => applyReissue(page));
  const backupPath = await test.step("create a backup", () => createBackup(page));
  await test.step("delete all data", () => deleteAllData(page));
  await test.step("restore the backup", () => restoreBackup(page, backupPath));
  await test.step("move up a grade in April", () => promoteChildren(page));
});
