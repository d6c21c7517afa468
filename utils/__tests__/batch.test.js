import * as fc from "fast-check";

import { appendDrafts, joinWithPrevious, splitBeforePage, splitEveryPage } from "../batch";
import { buildDraft } from "../scan";

const PDF = buildDraft({ pdfPath: "a.pdf", pagePaths: ["x", "y"] });

/** Each string is a draft, and each of its letters a page. */
function createBatch(...sheets) {
  return sheets.map((pages) => buildDraft({ pagePaths: [...pages] }));
}

function listSheets(batch) {
  return batch.map((scan) => scan.pagePaths.join(""));
}

test("a fifth photo starts another sheet", () => {
  expect(listSheets(appendDrafts(createBatch("abc"), createBatch("d", "e")))).toEqual([
    "abcd",
    "e"
  ]);
});

test("a photo does not join a PDF", () => {
  expect(listSheets(appendDrafts([PDF], createBatch("a")))).toEqual(["xy", "a"]);
});

test("splitting every page leaves a PDF whole", () => {
  const batch = splitEveryPage([...createBatch("abc"), PDF], buildDraft);

  expect(listSheets(batch)).toEqual(["a", "b", "c", "xy"]);
});

test("a draft whose pages change clears its earlier reading", () => {
  const draft = buildDraft({ pagePaths: ["a", "b"], status: "failed", title: "園", text: "遠足" });

  const [firstDraft] = splitBeforePage([draft], "b", buildDraft);

  expect(firstDraft).toMatchObject({ status: "draft", title: null, text: "" });
});

test("any splits and joins keep every page in order, with 1 to 4 on a sheet", () => {
  const pages = "abcdefghij";
  const edit = fc.tuple(fc.boolean(), fc.nat(pages.length - 1));
  const property = fc.property(fc.array(edit, { maxLength: 30 }), (edits) => {
    const batch = edits.reduce(
      (current, [isSplit, index]) =>
        isSplit
          ? splitBeforePage(current, pages[index], buildDraft)
          : joinWithPrevious(current, index),
      appendDrafts([], createBatch(...pages))
    );

    expect(listSheets(batch).join("")).toBe(pages);
    expect(listSheets(batch).filter((sheet) => !/^.{1,4}$/.test(sheet))).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});
