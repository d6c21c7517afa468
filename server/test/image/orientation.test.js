import { afterAll, beforeAll, expect, test } from "vitest";
import { createOcrEngine } from "../../src/reading/createOcrEngine.js";
import { createJpeg } from "./drawing.js";
import { printText } from "./printing.js";

let engine;
beforeAll(async () => {
  engine = await createOcrEngine({ workerCount: 2 });
});
afterAll(() => engine.close());

test("reads a page whose most typical lines are only clock times", async () => {
  const times = Array.from({ length: 10 }, (_, index) =>
    printText("16:00~18:00", 200, 400 + index * 60)
  );
  const rows = ["遠足", "朝会", "集会"].map((title, index) =>
    printText(
      `6月${index + 8}日 ${title}のため、放課後の部活動はありません。`,
      200,
      150 + index * 60
    )
  );
  const jpeg = await createJpeg(await Promise.all([...rows, ...times]));

  const { pages } = await engine.readSheet(
    { type: "photos", pages: [{ jpeg }] },
    { scanDate: "2027-05-28" }
  );

  expect(pages[0].quarterTurnCount).toBe(0);
  expect(pages[0].lines[0].words.join("")).toContain("遠足");
});
