import { expectEventRows, expectItemFields } from "../support/assertions";
import {
  getButton,
  getControl,
  getHeading,
  getVisibleText,
  pressButton,
  selectOption
} from "../support/controls";
import { openPreview } from "../support/preview";
import { expect, test } from "../support/test";

const SAMPLE = {
  scans: [{ pageCount: 2 }],
  events: [{ date: "2027-05-20", title: "遠足", items: ["水筒", "お弁当", "帽子"] }]
};

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves the pressed pointer by one step a frame, as a finger does. */
async function movePointer(page, start, end) {
  const STEP_COUNT = 12;
  for (let step = 1; step <= STEP_COUNT; step++) {
    const getCoordinate = (axis) => start[axis] + ((end[axis] - start[axis]) * step) / STEP_COUNT;
    await page.mouse.move(getCoordinate("x"), getCoordinate("y"));
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

function getPhoto(page, pageNumber) {
  return getControl(page, "img", `おたよりの${pageNumber}ページ目`);
}

test("dragging an item's handle changes the saved order", async ({ page }) => {
  await openPreview(page, { path: "/event/event-0", sample: SAMPLE });
  const handle = getButton(page, "水筒を並べ替え");
  await getButton(page, "帽子を並べ替え").hover();
  const end = await getCenter(getButton(page, "帽子を並べ替え"));
  const start = await getCenter(handle);

  await handle.hover();
  await page.mouse.down();
  await expect(handle).toHaveCSS("opacity", "0.6");
  await movePointer(page, start, { x: end.x, y: end.y + 10 });
  await page.mouse.up();
  await expectItemFields(page, ["お弁当", "帽子", "水筒"]);
  await pressButton(page, "保存");

  await expectEventRows(page, ["5月20日(木)、遠足、持ち物 お弁当・帽子・水筒"]);
});

test("a swipe on the month grid shows the next month, and selects no day under the finger", async ({
  page
}) => {
  await openPreview(page, { sample: SAMPLE });
  await selectOption(page, "月");
  const start = await getCenter(getControl(page, "radio", /^5月21日/));

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await movePointer(page, start, { x: start.x - 200, y: start.y });
  await page.mouse.up();

  await expect(getControl(page, "radio", "6月1日(火)")).toBeChecked();
});

test("a double click on an answer leaves the next dialog open", async ({ page }) => {
  const events = [
    { date: "2027-05-20", title: "遠足", calendarId: "family", calendarEventId: "entry" }
  ];
  await openPreview(page, { path: "/event/event-0", sample: { events } });
  await pressButton(page, "予定を削除");

  await getButton(page, "削除する").dblclick({ delay: 50 });

  await expect(getHeading(page, "カレンダーからも削除しますか？")).toBeVisible();
});

test.describe("photo viewer", () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { path: "/photo?scanId=scan-0", sample: SAMPLE });
    await expect(getPhoto(page, 1)).toBeInViewport({ ratio: 0.99 });
  });

  test("a double tap zooms in", async ({ page }) => {
    await getPhoto(page, 1).dblclick({ force: true });

    await expect
      .poll(async () => (await getPhoto(page, 1).boundingBox()).width)
      .toBeGreaterThan(780);
  });

  test("a swipe shows the next page, and the button returns", async ({ page }) => {
    const [start, end] = [
      { x: 370, y: 420 },
      { x: 20, y: 420 }
    ];
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await movePointer(page, start, end);
    await page.mouse.up();
    await expect(getVisibleText(page, "2 / 2")).toBeVisible();
    await expect(getPhoto(page, 2)).toBeInViewport({ ratio: 0.99 });

    await pressButton(page, "前のページ");

    await expect(getVisibleText(page, "1 / 2")).toBeVisible();
    await expect(getPhoto(page, 1)).toBeInViewport({ ratio: 0.99 });
  });
});
