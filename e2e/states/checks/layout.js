/** Reports text that is clipped, leaves its container or the viewport, or overlaps text or icons. */
export function findLayoutProblems(shownElements) {
  const TOLERANCE = 1.5;
  // An ellipsis may shorten a long name, but no label of up to this length.
  const MAX_UNTRUNCATED_LENGTH = 10;
  // A day of the month grid shows only the start of each title. Its label has the whole.
  const DAY_CELL = "[aria-label=日付] [role=radio]";
  const MIN_SCROLL_AREA_HEIGHT = 120;
  const AXES = [
    { start: "left", end: "right", overflow: "overflowX" },
    { start: "top", end: "bottom", overflow: "overflowY" }
  ];
  const viewport = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
  const elements = shownElements.filter((element) => element.isConnected);
  const problems = new Set();

  const isScrollable = (overflow) => overflow === "auto" || overflow === "scroll";
  const hasEllipsis = (style) =>
    style.textOverflow === "ellipsis" || style.webkitLineClamp !== "none";
  const exceedsBounds = (box, bounds, { start, end }) =>
    box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE;
  const getOverlap = (first, second, { start, end }) =>
    Math.min(first[end], second[end]) - Math.max(first[start], second[start]);

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** Boxes overlap by mistake only if they scroll together. A snackbar floats above the rest. */
  function getLayer(element) {
    return listAncestors(element).find((ancestor) => {
      const style = getComputedStyle(ancestor);
      return ancestor.ariaLive || AXES.some(({ overflow }) => isScrollable(style[overflow]));
    });
  }

  /** Returns a box for each line of `textNode`, one em high as its glyphs are. */
  function listLineBoxes(textNode) {
    const element = textNode.parentElement;
    const name = `text "${textNode.nodeValue.slice(0, 20)}"`;
    const style = getComputedStyle(element);
    const range = document.createRange();
    range.selectNodeContents(textNode);
    const boxes = [...range.getClientRects()].map(({ left, right, top, height }) => {
      const fontSize = parseFloat(style.fontSize);
      const glyphTop = top + (height - fontSize) / 2;
      return { name, element, left, right, top: glyphTop, bottom: glyphTop + fontSize };
    });
    const isDayCellText = element.closest(DAY_CELL) !== null;
    if (!hasEllipsis(style) && !isDayCellText) return boxes;

    const bounds = element.getBoundingClientRect();
    const isTruncated = boxes.some((box) => AXES.some((axis) => exceedsBounds(box, bounds, axis)));
    if (isTruncated && !isDayCellText && element.textContent.length <= MAX_UNTRUNCATED_LENGTH) {
      problems.add(`${name} is truncated`);
    }
    return boxes
      .filter((box) => box.top < bounds.bottom)
      .map((box) => ({ ...box, right: Math.min(box.right, bounds.right) }));
  }

  function checkContainment(box, axis) {
    for (const ancestor of listAncestors(box.element)) {
      const style = getComputedStyle(ancestor);
      if (isScrollable(style[axis.overflow])) return;
      const isFrame =
        style[axis.overflow] !== "visible" || style.backgroundColor !== "rgba(0, 0, 0, 0)";
      if (isFrame && exceedsBounds(box, ancestor.getBoundingClientRect(), axis)) {
        problems.add(`${box.name} leaves its container`);
      }
    }
    if (exceedsBounds(box, viewport, axis)) problems.add(`${box.name} leaves the viewport`);
  }

  function checkScrollArea(element) {
    if (element.scrollHeight <= element.clientHeight + 2 * TOLERANCE) return;
    if (element.matches("input, textarea")) {
      problems.add(`field "${element.ariaLabel}" clips its text`);
    } else if (
      isScrollable(getComputedStyle(element).overflowY) &&
      element.clientHeight < MIN_SCROLL_AREA_HEIGHT
    ) {
      problems.add(`a scroll area is only ${element.clientHeight} pt high`);
    }
  }

  const textBoxes = elements
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.nodeValue.trim())
    .filter((node) => !node.parentElement.matches("textarea"))
    .flatMap(listLineBoxes);
  const iconBoxes = elements
    .filter((element) => element.matches("svg") && !element.closest("[role=progressbar]"))
    .map((element) => ({ name: "an icon", element, ...element.getBoundingClientRect().toJSON() }));
  const boxes = [...textBoxes, ...iconBoxes].map((box) => ({
    ...box,
    layer: getLayer(box.element)
  }));

  elements.forEach(checkScrollArea);
  textBoxes.forEach((box) => AXES.forEach((axis) => checkContainment(box, axis)));
  boxes.slice(0, textBoxes.length).forEach((box, index) => {
    for (const other of boxes.slice(index + 1)) {
      const isOverlapping = AXES.every((axis) => getOverlap(box, other, axis) > TOLERANCE);
      // An ellipsis gives one line two boxes.
      if (isOverlapping && box.layer === other.layer && box.element !== other.element) {
        problems.add(`${box.name} overlaps ${other.name}`);
      }
    }
  });
  return [...problems];
}
