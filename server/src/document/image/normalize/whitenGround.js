import { hasDarkGround, removeDarkGround } from "./removeDarkGround.js";
import { removeShadow } from "./removeShadow.js";

/** Returns dark print on a white ground. Banners stay dark until `invertDarkBands`. */
export function whitenGround(image) {
  return hasDarkGround(image) ? removeDarkGround(image) : removeShadow(image);
}
