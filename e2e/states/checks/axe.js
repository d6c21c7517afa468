import { AxeBuilder } from "@axe-core/playwright";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
// These concern the preview's HTML page and hardware keyboards, which the phone app does not have.
const WEB_ONLY_RULES = [
  "document-title",
  "html-has-lang",
  "meta-viewport",
  "scrollable-region-focusable",
  "aria-hidden-focus"
];
const CONTRAST_OPTIONS = {
  // By default axe skips one-character text, and accepts 3:1 for large text.
  ignoreLength: true,
  contrastRatio: { normal: { expected: 4.5 }, large: { expected: 4.5 } }
};

/** Reports wrong names, roles and states, and text contrast under 4.5:1. */
export async function findAxeProblems(page) {
  const hasDialog = (await page.locator("[aria-modal=true]").count()) > 0;
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({
      resultTypes: ["violations"],
      preload: false,
      checks: { "color-contrast": { options: CONTRAST_OPTIONS } }
    })
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    .include(hasDialog ? "[aria-modal=true]" : "body")
    .analyze();

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ failureSummary, html }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 120);
      return `${id}: ${element} ${failureSummary.replace(/\s+/g, " ")}`;
    })
  );
}
