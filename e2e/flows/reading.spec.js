import { READER_URL } from "../support/addresses";
import { expectEventRows, expectPendingReminders } from "../support/assertions";
import {
  getButton,
  getEventRows,
  getField,
  getVisibleText,
  openTab,
  pickDate,
  pickPhotos,
  pressButton,
  readDraft,
  waitForReview
} from "../support/controls";
import { openPreview } from "../support/preview";
import { getSheetCase } from "../support/sheets";
import { expect, test } from "../support/test";

const ONE_CHILD_SAMPLE = { settings: { readConsentVersion: 2 }, children: [{ name: "はな" }] };

async function readSheetCase(page, name) {
  const { imagePath, now } = getSheetCase(name);
  await openPreview(page, { path: "/scan", sample: ONE_CHILD_SAMPLE, now });
  await pickPhotos(page, [imagePath]);
  await readDraft(page);
}

async function moveCandidateToMay13(page) {
  await pressButton(page, "日付、5月12日(水)");
  await pickDate(page, "2027年5月13日");
}

test("a new parent gets a reminder from a corrected sheet, with one request", async ({
  page,
  outgoingRequests
}) => {
  const { imagePath, now } = getSheetCase("acceptance-3");
  await openPreview(page, { now });
  await pressButton(page, "お子さまを登録する");
  await getField(page, "名前").fill("はな");
  await pressButton(page, "保存");
  await pressButton(page, "次へ");
  await pressButton(page, "おたよりを撮影");
  await pickPhotos(page, [imagePath]);
  await pressButton(page, "読み取る");
  await expect(getButton(page, "同意して読み取る")).toBeVisible();
  expect(outgoingRequests).toEqual([]);

  await pressButton(page, "同意して読み取る");
  await waitForReview(page);
  await moveCandidateToMay13(page);
  await pressButton(page, "1件を登録する");

  await expectPendingReminders(page, [
    {
      fireAt: "2027-05-12 19:00",
      title: "はな：明日は遠足",
      body: "持ち物：水筒・お弁当・レジャーシート"
    }
  ]);
  expect(outgoingRequests).toEqual([`POST ${READER_URL}/read`]);
});

test("acceptance check 3: Review shows 5/12 遠足 with 3 editable items", async ({ page }) => {
  await readSheetCase(page, "acceptance-3");

  await expect(getButton(page, "日付、5月12日(水)")).toBeEnabled();
  await expect(getField(page, "タイトル")).toHaveValue("遠足");
  await expect(getField(page, "タイトル")).toBeEditable();
  await expect(getButton(page, /を直す$/)).toHaveText(["水筒", "お弁当", "レジャーシート"]);
  await pressButton(page, "レジャーシートを直す");
  await expect(getField(page, "新しい持ち物")).toHaveValue("レジャーシート");
});

test("acceptance check 4: only the corrected date is saved", async ({ page }) => {
  await readSheetCase(page, "acceptance-3");

  await moveCandidateToMay13(page);
  await pressButton(page, "1件を登録する");

  await expectEventRows(page, ["5月13日(木)、遠足、はな、持ち物 水筒・お弁当・レジャーシート"]);
});

test("acceptance check 10: a January date scanned in December is next year's", async ({ page }) => {
  await readSheetCase(page, "acceptance-10");

  await expect(getButton(page, "日付、2027年1月8日(金)")).toBeVisible();
  await expect(getField(page, "タイトル")).toHaveValue("始業式");
});

test("the server reads the sample sheet that the preview's camera shows", async ({ page }) => {
  await openPreview(page, { sample: ONE_CHILD_SAMPLE });
  await openTab(page, "撮影");
  await pressButton(page, "シャッター");
  await readDraft(page);
  await pressButton(page, "7件を登録する");

  await expectEventRows(page, [
    "5月13日(木)、遠足、はな、持ち物 水筒・お弁当・レジャーシート",
    expect.stringMatching(/^5月17日\(月\)、参加申込書.*、はな、あと6日/),
    "5月18日(火)、身体測定、はな、持ち物 体操服",
    "5月21日(金)、保育参観、はな、持ち物 スリッパ・名札",
    "5月25日(火)、工作、はな、持ち物 空き箱",
    expect.stringMatching(/^5月27日\(木\)、誕生会、.*13:30/),
    "6月1日(火)、避難訓練、はな、持ち物 防災ずきん"
  ]);
});

test("a lost connection keeps the pages, and 再試行 reads them", async ({ page }) => {
  const { imagePath, now } = getSheetCase("acceptance-3");
  await openPreview(page, { path: "/scan", sample: ONE_CHILD_SAMPLE, now });
  await pickPhotos(page, [imagePath]);
  await page.route(`${READER_URL}/read`, (route) => route.abort("connectionreset"), { times: 1 });

  await pressButton(page, "読み取る");
  await expect(getVisibleText(page, "サーバーにつながりませんでした")).toBeVisible();
  await pressButton(page, "再試行");
  await waitForReview(page);
  await pressButton(page, "1件を登録する");

  await expect(getEventRows(page)).toHaveAccessibleName(/^5月12日\(水\)、遠足/);
});
