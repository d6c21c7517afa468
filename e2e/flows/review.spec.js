import { expectEventRows } from "../support/assertions";
import {
  getButton,
  getControl,
  pickPhotos,
  pressButton,
  readDraft,
  selectOption
} from "../support/controls";
import { openPreview, setFakeState } from "../support/preview";
import { createTableHtml, renderSheet } from "../support/sheets";
import { expect, test } from "../support/test";

const LAUNCH = {
  path: "/scan",
  sample: { settings: { readConsentVersion: 2 }, children: [{ name: "そら" }] },
  now: "2027-05-06T18:00"
};

// The table does not name the outing, and the item and the last date are only mentioned in passing.
const NEWSLETTER = `
  <h1>2年生だより</h1>
  <h2>5月の予定</h2>
  ${createTableHtml([
    ["日付", "行事"],
    ["5月12日(水)", "学年行事"],
    ["5月18日(火)", "避難訓練"]
  ])}
  <h2>学年の様子</h2>
  <p>みんな遠足を楽しみにしています。</p>
  <p>公園では図鑑も活躍しそうです。</p>
  <p>（水泳は6月14日から）</p>`;

async function chooseWords(page, ...words) {
  for (const word of words) await getControl(page, "checkbox", word).click();
}

/** Opens Review with 28 plain rows, and one date that is not chosen. */
async function openLongReview(page) {
  const candidates = Array.from({ length: 28 }, (_, index) => ({
    date: `2027-06-${String(index + 1).padStart(2, "0")}`,
    title: `行事${index + 1}`,
    items: [],
    confidence: 0.9
  }));
  const boundingBox = { x: 0.3, y: 0.48, width: 0.4, height: 0.04 };
  const source = { pageIndex: 0, text: "7月1日", boundingBox };
  const sheet = { otherDates: [{ date: "2027-07-01", source }] };
  await openPreview(page, LAUNCH);
  await setFakeState(page, { reader: { mode: "fixed", candidates, sheet } });
  await pressButton(page, "シャッター");
  await readDraft(page);
}

test("a parent corrects a title, adds an item and adds a date, without typing", async ({
  page
}) => {
  await openPreview(page, LAUNCH);
  await pickPhotos(page, [await renderSheet(page.context().browser(), NEWSLETTER)]);
  await readDraft(page);
  await expect(getButton(page, "2件を登録する")).toBeVisible();
  await pressButton(page, "まだ選んでいない日付 1件");

  await test.step("correct the title", async () => {
    await page.getByTestId(/^line-学年行事/).click();
    await page.getByTestId(/^line-みんな遠足/).click();
    await chooseWords(page, "遠足");
    await pressButton(page, "タイトルにする");
  });
  await test.step("add the missed item", async () => {
    await page.getByTestId(/^line-公園では/).click();
    await chooseWords(page, "図鑑");
    await pressButton(page, "持ち物に追加");
  });
  await test.step("add the missed date", async () => {
    await page
      .getByTestId(/^(date|line)-.*14日/)
      .last()
      .click();
    await chooseWords(page, "水泳");
    await pressButton(page, "タイトルにする");
  });
  await selectOption(page, "リスト");
  await pressButton(page, "3件を登録する");

  await expectEventRows(page, [
    "5月12日(水)、遠足、そら、持ち物 図鑑",
    "5月18日(火)、避難訓練、そら",
    "6月14日(月)、水泳、そら"
  ]);
});

test("eight plain rows fit the first screen, between a phone's safe areas", async ({ page }) => {
  const safeAreaHeight = 47 + 34;
  await page.setViewportSize({ width: 390, height: 844 - safeAreaHeight });

  await openLongReview(page);

  await expect(getButton(page, /^行事8、/)).toBeInViewport({ ratio: 1 });
});

test("a date that is tapped on the page opens its row at the end of a long list", async ({
  page
}) => {
  await openLongReview(page);
  await selectOption(page, "おたよりで確認");

  await page.getByTestId("line-7月1日").click();
  await pressButton(page, "リストで開く");

  await expect(getButton(page, "日付、7月1日(木)")).toBeInViewport();
});
