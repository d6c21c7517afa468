/** Runs in the browser. Scales text as a phone's font setting does, text rendered later included. */
function applyFontScale(fontScale) {
  globalThis.restoreFontScale?.();
  if (fontScale === 1) return;
  const scaledElements = new Set();

  // react-native-web drops maxFontSizeMultiplier, so it is read from the React element's props.
  function getMaxScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber$"))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  function scaleNewText() {
    const sizes = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")]
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      const scale = Math.min(fontScale, getMaxScale(element));
      element.style.setProperty("--font-size", `calc(${fontSize} * ${scale})`);
      element.style.setProperty("--line-height", lineHeight.replace(/.*px/, `calc($& * ${scale})`));
      element.toggleAttribute("data-font-scaled", true);
      scaledElements.add(element);
    }
  }

  const styleElement = document.head.appendChild(document.createElement("style"));
  styleElement.textContent = `[data-font-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`;
  const observer = new MutationObserver(scaleNewText);
  observer.observe(document.body, { childList: true, subtree: true });
  scaleNewText();

  globalThis.restoreFontScale = () => {
    observer.disconnect();
    styleElement.remove();
    scaledElements.forEach((element) => element.removeAttribute("data-font-scaled"));
  };
}

/** Runs in the browser. Resolves once images have loaded and the DOM has stopped changing. */
async function waitForUnchangedFrames() {
  // Longer than the 50 ms for which a virtualised list waits between batches of rows.
  const UNCHANGED_FRAME_COUNT = 5;
  const isFinite = (animation) => animation.effect.getTiming().iterations !== Infinity;
  let previousHtml = null;

  // The test clock replaces requestAnimationFrame with a timer, but not ResizeObserver.
  function waitForFrame() {
    return new Promise((resolve) => {
      new ResizeObserver((entries, observer) => {
        observer.disconnect();
        setTimeout(resolve);
      }).observe(document.body);
    });
  }

  await document.fonts.ready;
  for (let frameCount = 0; frameCount < UNCHANGED_FRAME_COUNT; frameCount++) {
    await waitForFrame();
    // A spinner rotates for ever.
    const html = document.body.innerHTML.replace(/rotate\([^)]*\)/g, "");
    const isBusy =
      [...document.images].some((image) => !image.complete) ||
      document.getAnimations().some((item) => item.playState === "running" && isFinite(item));
    if (isBusy || html !== previousHtml) frameCount = 0;
    previousHtml = html;
  }
}

export function waitForStableLayout(page) {
  return page.evaluate(waitForUnchangedFrames);
}

export async function applyDisplay(page, { viewport, fontScale, colorScheme }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.waitForFunction((width) => innerWidth === width, viewport.width);
  await page.evaluate(applyFontScale, fontScale);
}
