import { z } from "zod";
import { parseJson } from "./parseJson";

const fractionSchema = z.number().min(0).max(1);

export const boundingBoxSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema
});

/** Returns the box in a route parameter, or null when `json` is missing or holds none. */
export function parseBox(json) {
  return boundingBoxSchema.safeParse(parseJson(json)).data ?? null;
}

/**
 * Returns where `box` lies after its page is turned clockwise by `quarterTurnCount`. Both boxes are
 * in fractions of the page.
 */
export function rotateBox(box, quarterTurnCount) {
  if (quarterTurnCount === 0) return box;
  const { x, y, width, height } = box;
  return rotateBox({ x: 1 - y - height, y: x, width: height, height: width }, quarterTurnCount - 1);
}

/** Returns the style that positions a view over `box` on a page of `pageSize` points. */
export function getBoxStyle(box, pageSize) {
  return {
    position: "absolute",
    left: box.x * pageSize.width,
    top: box.y * pageSize.height,
    width: box.width * pageSize.width,
    height: box.height * pageSize.height
  };
}
