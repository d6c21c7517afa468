import { extractPage } from "./extractPage.js";
import { findAnnualPlanYear } from "./grammar/headings.js";
import { parseIssueDate } from "./issueDate.js";
import { createPassage } from "./text/passages.js";

export function extractSheet(recognizedPages) {
  const pages = recognizedPages.map((page) => {
    const passages = page.lines.map(createPassage);
    return {
      issueDate:
        passages.map((passage) => parseIssueDate(passage, page.height)).find(Boolean) ?? null,
      annualPlanSchoolYear: findAnnualPlanYear(passages.map((passage) => passage.text))
    };
  });
  const entries = recognizedPages.flatMap((page, pageIndex) =>
    extractPage(page, { month: null }).map((draft) => {
      const { title, items, startTime, endTime, note, kind, audience, passage } = draft;
      const date = { ...draft.date, month: draft.date.month ?? draft.month };
      const endDate = draft.endDate && {
        ...draft.endDate,
        month: draft.endDate.month ?? date.month
      };
      const source = { pageIndex, text: passage.text, boundingBox: passage.box };
      return {
        date,
        endDate,
        title,
        items,
        startTime,
        endTime,
        note,
        kind,
        audience,
        confidence: draft.certainty,
        source
      };
    })
  );
  return { pages, entries };
}
