import { describe, expect, test } from "vitest";
import { buildDocument } from "../../src/document/buildDocument.js";
import { createLine, createLines, createPage } from "./pageFixtures.js";

const BODY_LINES = createLines(["主催 自治会", "定員 20名", "会場 集会所"], { y: 1500 });

/** Returns the texts of the blocks above some body text, with "#" before each heading. */
function readBlocks(...lines) {
  const [page] = buildDocument([createPage([...lines.flat(), ...BODY_LINES])]).pages;
  return page.blocks
    .slice(0, -BODY_LINES.length)
    .map(({ type, text }) => (type === "heading" ? `#${text}` : text));
}

describe("headings", () => {
  test("takes a short marked statement above a sentence for its heading", () => {
    const lines = createLines(["●空き箱を集めます", "工作に使いますので、取っておいてください。"]);

    expect(readBlocks(lines)[0]).toBe("#●空き箱を集めます");
  });

  test("separates the name of a schedule from the dates on its line", () => {
    expect(readBlocks(createLine("今後の予定:6/19(土)草取り"))).toEqual([
      "今後の予定:",
      "6/19(土)草取り"
    ]);
  });
});

describe("wrapped lines", () => {
  test("joins a poster's title that breaks after a particle", () => {
    const lines = [
      createLine("牛乳パックで", { y: 100, size: 80 }),
      createLine("船を作ろう", { y: 200, size: 80 })
    ];

    expect(readBlocks(lines)).toEqual(["#牛乳パックで船を作ろう"]);
  });

  test("joins a poster's day to the month above it", () => {
    const lines = [
      createLine("6月", { y: 100, size: 60 }),
      createLine("19日(土)", { y: 180, size: 120 })
    ];

    expect(readBlocks(lines)).toEqual(["6月19日(土)"]);
  });

  test("joins a short line to one that starts with a particle", () => {
    expect(readBlocks(createLines(["恒例の「餅つき」", "があります。"]))).toEqual([
      "恒例の「餅つき」があります。"
    ]);
  });

  test("does not join a line to one in much larger type", () => {
    const lines = [
      createLine("ご近所の皆さんと一緒に"),
      createLine("芋煮会", { y: 630, size: 44 })
    ];

    expect(readBlocks(lines)).toEqual(["ご近所の皆さんと一緒に", "#芋煮会"]);
  });
});

test("keeps long lines apart when they form no sentence", () => {
  const texts = ["つぎの開店は 6月18日(金) 17時から19時まで", "こんだて 夏野菜のカレー"];

  expect(readBlocks(createLines(texts))).toHaveLength(2);
});

test("keeps a poster's large date apart from the small text beside it", () => {
  const lines = [createLine("6/19(土)", { size: 48 }), createLine("わなげ", { x: 700, y: 612 })];

  expect(readBlocks(lines)[0]).toBe("6/19(土)");
});
