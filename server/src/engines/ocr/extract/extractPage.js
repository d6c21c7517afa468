import { extractParagraph } from "./flow/extractParagraph.js";
import { Section } from "./flow/section.js";
import { getHeadingTopic, isHeadingText, parseMonthHeading } from "./grammar/headings.js";
import { parseLabel } from "./grammar/labels.js";
import { parseIssueDate } from "./issueDate.js";
import { joinWrappedLines } from "./text/paragraphs.js";
import { createPassage } from "./text/passages.js";
import { sortInReadingOrder } from "./text/readingOrder.js";
import { joinRowFragments } from "./text/rows.js";

export function extractPage(page, context) {
  const passages = page.lines.map(createPassage);
  const blocks = joinWrappedLines(sortInReadingOrder(joinRowFragments(passages)));
  const drafts = [];
  let section = new Section({ heading: null, pageTitle: null, month: context.month });
  for (const block of blocks) {
    if (parseIssueDate(block, page.height)) continue;
    const month = parseMonthHeading(block.text);
    if (month || (isHeadingText(block.text) && !parseLabel(block.text))) {
      const title = month ? null : getHeadingTopic(block.text);
      const heading = title ? { title, titlePassage: block } : null;
      section = new Section({ heading, pageTitle: null, month: month ?? section.month });
    } else drafts.push(...extractParagraph(block, section));
  }
  return drafts;
}
