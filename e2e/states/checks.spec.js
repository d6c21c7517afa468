import { expect, test } from "../support/test";
import { findAxeProblems, findContrastProblems } from "./checks/axe";
import { findProblems } from "./checks/findProblems";

const TARGET_STYLE = "width: 44px; height: 44px";

// A check that finds nothing in the app must be shown to find something in a faulty page.
const FAULTY_PAGES = [
  {
    html: `<div role="button" aria-label="保存" style="width: 43px; height: 44px"></div>`,
    expected: 'control "保存" is 43 × 44 pt'
  },
  {
    html: `<div role="button" style="${TARGET_STYLE}"></div>`,
    expected: 'control "" has no Japanese label'
  },
  {
    html: `<div tabindex="0" style="${TARGET_STYLE}">保存</div>`,
    expected: 'control "保存" has no role'
  },
  {
    html: `<div role="button" aria-label="遠足" style="${TARGET_STYLE}"><div dir="auto">9:30</div></div>`,
    expected: 'label "遠足" omits "9:30"'
  },
  { html: "<p>Loading</p>", expected: 'text "Loading" is not Japanese' },
  {
    html: '<div role="dialog" aria-modal="true">確認</div>',
    expected: "the focus is outside the dialog"
  },
  {
    html: '<p style="height: 8px; overflow: hidden">遠足</p>',
    expected: 'text "遠足" leaves its container'
  },
  {
    html: '<p style="margin-left: 380px; white-space: nowrap">遠足</p>',
    expected: 'text "遠足" leaves the viewport'
  },
  {
    html: '<div>遠足</div><div style="margin-top: -16px">水筒</div>',
    expected: 'text "遠足" overlaps text "水筒"'
  },
  {
    html: '<p style="width: 30px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">しめきり</p>',
    expected: 'text "しめきり" is truncated'
  },
  {
    html: '<textarea aria-label="メモ" style="height: 44px">あ\nい\nう\nえ\nお</textarea>',
    expected: 'field "メモ" clips its text'
  },
  {
    html: '<div style="height: 60px; overflow: auto"><div style="height: 600px"></div></div>',
    expected: "a scroll area is only 60 pt high"
  }
];

test("the layout and control checks report each kind of fault", async ({ page }) => {
  for (const { html, expected } of FAULTY_PAGES) {
    await page.setContent(`<!doctype html>${html}`);

    expect.soft(await findProblems(page)).toEqual([expected]);
  }
});

test("the contrast check applies 4.5:1 to one large character", async ({ page }) => {
  await page.setContent('<!doctype html><p style="font-size: 30px; color: #888">火</p>');

  const expected = [expect.stringMatching(/^color-contrast/)];
  expect(await findAxeProblems(page)).toEqual(expected);
  expect(await findContrastProblems(page)).toEqual(expected);
});
