import { normalizeLabel } from "./text";

function getBaseTitle({ title }) {
  return normalizeLabel(title).replace(/の?(?:雨天時?の?)?(?:予備日|順延日?|延期日)|[()・:]/g, "");
}

/**
 * Returns the first of `rainDates` that belongs to `event`: one with its title, else one from the
 * same sheet with a shorter or longer form of it (遠足 for 親子遠足).
 */
export function selectRainDate(event, rainDates) {
  const title = getBaseTitle(event);

  function isRelated(rainDate) {
    const rainTitle = getBaseTitle(rainDate);
    if (!title || !rainTitle || !event.scanId || rainDate.scanId !== event.scanId) return false;
    return title.endsWith(rainTitle) || rainTitle.endsWith(title);
  }

  return (
    rainDates.find((rainDate) => getBaseTitle(rainDate) === title) ??
    rainDates.find(isRelated) ??
    null
  );
}
