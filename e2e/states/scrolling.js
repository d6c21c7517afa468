import { listShownElements } from "./checks/shownElements";

async function scrollByHeights(page, heightCount) {
  const shownElements = await page.evaluateHandle(listShownElements);
  return shownElements.evaluate((elements, count) => {
    const area = elements.find((element) => getComputedStyle(element).overflowY === "auto");
    if (!area) return false;
    const { scrollTop } = area;
    area.scrollTop += count * area.clientHeight;
    return area.scrollTop !== scrollTop;
  }, heightCount);
}

export function scrollToTop(page) {
  return scrollByHeights(page, -1000);
}

/** Scrolls the screen or dialog by almost its height, and tells whether it moved. */
export function scrollDown(page) {
  return scrollByHeights(page, 0.9);
}

export function revealElement(locator) {
  return locator.evaluate((element) => element.scrollIntoViewIfNeeded());
}
