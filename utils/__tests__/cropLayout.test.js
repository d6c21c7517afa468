import { getCropLayout, getExcerptBox } from "../cropLayout";

function createLine(y, x = 0.1, width = 0.6) {
  return { x, y, width, height: 0.02 };
}

/** Returns the edges of `box` in percent of the page, without the excerpt's margin. */
function getEdges({ x, y, width, height }) {
  return [x, y, x + width, y + height].map((fraction) => Math.round(fraction * 100));
}

describe("getExcerptBox", () => {
  const DATE_BOX = createLine(0.5, 0.1, 0.1);

  test("shows the whole line of a date, with the lines next to it", () => {
    const lines = [0.44, 0.47, 0.5, 0.53, 0.56].map((y) => createLine(y));

    expect(getEdges(getExcerptBox(DATE_BOX, lines))).toEqual([10, 47, 70, 55]);
  });

  test("widens to a longer neighbouring line instead of cutting it", () => {
    const lines = [createLine(0.5), createLine(0.53, 0.1, 0.8)];

    expect(getEdges(getExcerptBox(DATE_BOX, lines))).toEqual([10, 50, 90, 55]);
  });

  test("omits the neighbours when one is a tall block", () => {
    const lines = [createLine(0.5), { x: 0.1, y: 0.52, width: 0.05, height: 0.15 }];

    expect(getEdges(getExcerptBox(DATE_BOX, lines))).toEqual([10, 50, 70, 52]);
  });

  test("is the source's box when the response has no lines", () => {
    expect(getEdges(getExcerptBox(DATE_BOX, []))).toEqual([10, 50, 20, 52]);
  });
});

describe("getCropLayout", () => {
  const getLayout = (size) => getCropLayout({ x: 0.25, y: 0.5, ...size }, 0.5, 300);

  test("fits a line to the frame's width", () => {
    expect(getLayout({ width: 0.5, height: 0.0625 })).toEqual({
      pageSize: { width: 600, height: 1200 },
      pageOffset: { left: -150, top: -600 },
      cropSize: { width: 300, height: 75 }
    });
  });

  test("shrinks a tall block to the largest height", () => {
    expect(getLayout({ width: 0.5, height: 0.5 }).cropSize.height).toBe(160);
  });

  test("limits the zoom for a tiny box", () => {
    expect(getLayout({ width: 0.01, height: 0.01 }).pageSize.width).toBe(900);
  });
});
