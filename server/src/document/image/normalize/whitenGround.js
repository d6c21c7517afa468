import { invertTintedBands } from "./invertDarkBands.js";
import { hasDarkGround, removeDarkGround } from "./removeDarkGround.js";
import { removeShadow } from "./removeShadow.js";

/** Returns dark print on a white ground. Dark banners stay dark until `invertDarkBands`. */
export function whitenGround(image) {
  if (hasDarkGround(image)) return removeDarkGround(image);
  const copy = { ...image, data: new Uint8Array(image.data) };
  invertTintedBands(copy);
  return removeShadow(copy);
}
