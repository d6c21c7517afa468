import { getCropLayout } from "../cropLayout";

const PAGE_ASPECT_RATIO = 0.5;
const FRAME_WIDTH = 316;

function getLayout(boundingBox) {
  return getCropLayout({ x: 0.25, y: 0.5, ...boundingBox }, PAGE_ASPECT_RATIO, FRAME_WIDTH);
}

test("fits a line to the frame's width and centres it", () => {
  expect(getLayout({ width: 0.5, height: 0.0625 })).toEqual({
    frameHeight: 91,
    pageStyle: { position: "absolute", width: 600, height: 1200, left: -142, top: -592 }
  });
});

test("shrinks a tall block to the largest frame height", () => {
  expect(getLayout({ width: 0.5, height: 0.5 }).frameHeight).toBe(132);
});

test("limits the zoom for an empty box", () => {
  expect(getLayout({ width: 0, height: 0 })).toMatchObject({
    frameHeight: 44,
    pageStyle: { width: 948 }
  });
});
