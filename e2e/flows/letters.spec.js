import { buildPdf, drawText } from "../../server/dev/buildPdf";
import {
  chooseFiles,
  getButton,
  getField,
  getHeading,
  getVisibleText,
  listAccessibleNames,
  openTab,
  pickPhotos,
  pressButton,
  readDraft
} from "../support/controls";
import { listPendingReminders, openPreview, restartApp } from "../support/preview";
import { renderSheet } from "../support/sheets";
import { expect, test } from "../support/test";

const SAMPLE = { settings: { readConsentVersion: 2 }, children: [{ name: "はな" }] };
const MESSAGE = "保護者会のお知らせ\n5月25日(火)　保護者会\n持ち物：スリッパ、名札";
const STORM_RULES_HTML = `
  <h1>警報が出たときは</h1>
  <p>暴風警報が出ている場合は、自宅で待機してください。</p>
  <p>登園後に出たときは、引き渡しカードを持ってお迎えをお願いします。</p>`;

const EXPECTED_CARDS = [
  "警報が出たときは、はな、5/11",
  "保護者会のお知らせ、はな、予定1件",
  "園だより、はな、予定2件"
];
const EXPECTED_REMINDERS = [
  { fireAt: "2027-05-17 19:00", title: "はな：明日は遠足", body: "持ち物：水筒・お弁当" },
  { fireAt: "2027-05-19 19:00", title: "はな：明日は身体測定", body: "持ち物：体操服" },
  { fireAt: "2027-05-24 19:00", title: "はな：明日は保護者会", body: "持ち物：スリッパ・名札" }
];

function createPdfFile(pages) {
  return { name: "5gatsu.pdf", mimeType: "application/pdf", buffer: buildPdf(pages) };
}

function drawLines(...lines) {
  return lines.map((line, index) => drawText(line, 60, 160 + 30 * index, { size: 16 })).join("");
}

function listCards(page) {
  return listAccessibleNames(getButton(page, /、はな、/));
}

async function expectLibrary(page) {
  await openTab(page, "予定");
  await pressButton(page, "おたより");
  await expect.poll(() => listCards(page)).toEqual(EXPECTED_CARDS);

  await getField(page, "おたよりを検索").fill("かーど");
  await expect
    .poll(() => listCards(page))
    .toEqual([expect.stringMatching(/^警報が出たときは、.*引き渡しカード/)]);
  await pressButton(page, "入力を消す");

  await pressButton(page, /^園だより/);
  await pressButton(page, "2ページ目を見る");
  await expect(page.getByAltText("おたよりの2ページ目")).toHaveJSProperty("naturalHeight", 2000);
}

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("a PDF, a message and a sheet with no date are kept, found and restored", async ({
  page,
  browser
}, testInfo) => {
  await openPreview(page, { path: "/scan", sample: SAMPLE });

  await test.step("a two-page PDF survives a restart, and is read", async () => {
    const heading = drawText("園だより", 230, 90, { size: 28 });
    const pdf = createPdfFile([
      { content: heading + drawLines("5月18日(火)　遠足", "持ち物：水筒、お弁当") },
      { content: drawLines("5月20日(木)　身体測定", "持ち物：体操服") }
    ]);
    await chooseFiles(page, "ファイル", [pdf]);
    await expect(getVisibleText(page, "5gatsu")).toBeVisible();
    await restartApp(page);
    await readDraft(page);
    await pressButton(page, "2件を登録する");
  });

  await test.step("a message is pasted, and read", async () => {
    await page.evaluate((text) => navigator.clipboard.writeText(text), MESSAGE);
    await openTab(page, "撮影");
    await pressButton(page, "文章");
    await pressButton(page, "貼り付け");
    await expect(getField(page, "おたよりの文章")).toHaveValue(MESSAGE);
    await pressButton(page, "次へ");
    await readDraft(page);
    await pressButton(page, "1件を登録する");
  });

  await test.step("a sheet with no date is kept", async () => {
    await openTab(page, "撮影");
    await pickPhotos(page, [await renderSheet(browser, STORM_RULES_HTML)]);
    await readDraft(page);
    await expect(getHeading(page, "予定が見つかりませんでした")).toBeVisible();
    await pressButton(page, "おたよりだけ保存");
  });

  await expect.poll(() => listPendingReminders(page)).toEqual(EXPECTED_REMINDERS);
  await expectLibrary(page);

  await test.step("a backup is restored on an empty phone", async () => {
    const backupPath = testInfo.outputPath("backup.zip");
    await openPreview(page, { path: "/backup", now: "2027-05-11T16:00" });
    const download = page.waitForEvent("download");
    await pressButton(page, "バックアップを作る");
    await (await download).saveAs(backupPath);

    await openPreview(page, { path: "/backup", sample: "empty", now: "2027-05-11T17:00" });
    await chooseFiles(page, "ファイルから復元する", [backupPath]);
    await pressButton(page, "復元する");
    await expect(getVisibleText(page, "バックアップから復元しました")).toBeVisible();
    await openPreview(page, { now: "2027-05-11T18:00" });
  });

  await expect.poll(() => listPendingReminders(page)).toEqual(EXPECTED_REMINDERS);
  await expectLibrary(page);
});

test("the rest of a long PDF is read after its first four pages", async ({ page }) => {
  const titles = ["遠足", "身体測定", "避難訓練", "誕生会", "保護者会"];
  const pages = titles.map((title, index) => ({
    content: drawLines(`5月${17 + index}日(${"月火水木金"[index]})　${title}`)
  }));
  await openPreview(page, { path: "/scan", sample: SAMPLE });
  await chooseFiles(page, "ファイル", [createPdfFile(pages)]);
  await readDraft(page);

  await pressButton(page, "4件を登録する");
  await pressButton(page, "続きを読み取る");
  await pressButton(page, "1件を登録する");

  await expect(getButton(page, /^5月21日\(金\)、保護者会/)).toBeVisible();
});

test("a file that only has a PDF's name gets its own message from the server", async ({ page }) => {
  await openPreview(page, { path: "/scan", sample: SAMPLE });
  const file = { name: "a.pdf", mimeType: "application/pdf", buffer: Buffer.from("<html>") };
  await chooseFiles(page, "ファイル", [file]);

  await pressButton(page, "読み取る");

  await expect(getVisibleText(page, "PDFではないファイルです")).toBeVisible();
});
