import { findControlProblems, findFocusProblems } from "./controls";
import { findLayoutProblems } from "./layout";
import { listShownElements } from "./shownElements";

/** Runs the checks that depend on the display's size and font scale. */
export async function findProblems(page, { allowsEnglish = false } = {}) {
  const elements = await page.evaluateHandle(listShownElements);
  const problemLists = await Promise.all([
    elements.evaluate(findControlProblems, { allowsEnglish }),
    elements.evaluate(findLayoutProblems),
    page.evaluate(findFocusProblems)
  ]);
  return problemLists.flat();
}
