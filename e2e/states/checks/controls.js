/** Reports controls that are too small or lack a role or Japanese name, and English text. */
export function findControlProblems(elements, { allowsEnglish }) {
  const MIN_TOUCH_SIZE = 44;
  const ROLE_SELECTOR =
    "input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";
  // The preview's stand-in for the system's date picker, which sizes its own cells on a phone.
  const PICKER_CELL = "[role=dialog] [aria-pressed]";
  const JAPANESE = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;
  const PROPER_NOUNS = /AI|Anthropic|iCloud|Google|LINE|PDF|Wi-Fi|MB/g;
  const problems = [];

  /** An explicit label hides the control's texts from a screen reader, so it must repeat them. */
  function listUnlabelledTexts(control, name) {
    return [...control.querySelectorAll("[dir=auto]")]
      .filter((text) => !control.contains(text.closest("[aria-hidden=true]")))
      .map((text) => text.textContent.replace(/^「|」$/g, ""))
      .filter((text) => JAPANESE.test(text) || text.includes(":"))
      .filter((text) => !name.includes(text));
  }

  const controls = elements.filter(
    (element) => element.isConnected && element.matches(`${ROLE_SELECTOR}, [tabindex="0"]`)
  );
  for (const element of controls) {
    const name = element.ariaLabel ?? element.textContent;
    const { width, height } = element.getBoundingClientRect();
    if (!element.matches(ROLE_SELECTOR)) problems.push(`control "${name}" has no role`);
    if (!allowsEnglish && !JAPANESE.test(name))
      problems.push(`control "${name}" has no Japanese label`);
    for (const text of listUnlabelledTexts(element, name)) {
      problems.push(`label "${name}" omits "${text}"`);
    }
    if (Math.round(Math.min(width, height)) < MIN_TOUCH_SIZE && !element.matches(PICKER_CELL)) {
      problems.push(`control "${name}" is ${Math.round(width)} × ${Math.round(height)} pt`);
    }
  }
  if (allowsEnglish) return problems;

  const texts = elements.flatMap((element) => [
    ...["aria-label", "placeholder", "alt"].map((name) => element.getAttribute(name) ?? ""),
    ...[...element.childNodes].map((node) => node.nodeValue ?? "")
  ]);
  const englishTexts = texts.filter((text) => /[a-z]{2}/i.test(text.replace(PROPER_NOUNS, "")));
  return [...problems, ...englishTexts.map((text) => `text "${text}" is not Japanese`)];
}

export function findFocusProblems() {
  const dialog = [...document.querySelectorAll("[role=dialog]")].at(-1);
  if (!dialog) return [];
  return [
    dialog.ariaModal !== "true" && "the dialog is not modal",
    !dialog.contains(document.activeElement) && "the focus is outside the dialog"
  ].filter(Boolean);
}
