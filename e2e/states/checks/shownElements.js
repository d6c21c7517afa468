// The functions in this directory that take no `page` run in the browser, so each is self-contained.

/** Returns the rendered elements of the open dialog, or else of the screen on top. */
export function listShownElements() {
  const root = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  // A hidden view of this size is a screen below the current one. Smaller ones are decoration.
  const coveredScreens = [...root.querySelectorAll("[aria-hidden=true]")].filter(
    (element) => element.clientWidth === innerWidth && element.clientHeight > innerHeight / 2
  );
  return [...root.querySelectorAll("*")].filter(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !coveredScreens.some((screen) => screen.contains(element))
  );
}
