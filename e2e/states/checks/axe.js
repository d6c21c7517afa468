import axe from "axe-core";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
// These concern the preview's HTML page and hardware keyboards, which the phone app does not have.
const WEB_ONLY_RULES = [
  "document-title",
  "html-has-lang",
  "meta-viewport",
  "scrollable-region-focusable",
  "aria-hidden-focus"
];
// This rule needs a control's texts in one unbroken run. findControlProblems checks each text.
const LABEL_RULE = "label-content-name-mismatch";
const CONTRAST_OPTIONS = {
  // By default axe skips one-character text, and accepts 3:1 for large text.
  ignoreLength: true,
  contrastRatio: { normal: { expected: 4.5 }, large: { expected: 4.5 } }
};

const RUN_OPTIONS = {
  runOnly: WCAG_TAGS,
  rules: Object.fromEntries([...WEB_ONLY_RULES, LABEL_RULE].map((id) => [id, { enabled: false }])),
  checks: { "color-contrast": { options: CONTRAST_OPTIONS } },
  resultTypes: ["violations"],
  preload: false
};

async function runAxe(page, runOptions) {
  // Loading axe takes longer than running it, so each page loads it once.
  if (!(await page.evaluate(() => "axe" in globalThis))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (options) => {
    const root = document.querySelector("[aria-modal=true]") ?? document.body;
    return (await globalThis.axe.run(root, options)).violations;
  }, runOptions);

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ failureSummary, html }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 120);
      return `${id}: ${element} ${failureSummary.replace(/\s+/g, " ")}`;
    })
  );
}

/** Reports wrong names, roles and states, and text contrast under 4.5:1. */
export function findAxeProblems(page) {
  return runAxe(page, RUN_OPTIONS);
}

export function findContrastProblems(page) {
  return runAxe(page, { ...RUN_OPTIONS, runOnly: ["color-contrast"] });
}
