import { z } from "zod";
import { getPrintedYear } from "../candidates/resolveDate.js";
import { UNCERTAIN_CONFIDENCE } from "../limits.js";
import { ProblemError } from "../problems.js";
import { parseCompactDate, parseCompactYear } from "./compactDate.js";
import { entrySchema, pageSchema } from "./outputSchema.js";

const RANGE_SEPARATOR = /[~〜～]/;

const EMPTY_ENTRY = {
  page: 1,
  dates: [],
  title: "",
  otherTitles: [],
  items: [],
  otherItems: [],
  note: "",
  audience: [],
  start: "",
  end: "",
  dismissal: "",
  kind: "event",
  cancelled: false,
  confidence: 0
};

// The provider enforces the schema's shape but not its ranges and patterns, so each entry is
// validated separately.
const envelopeSchema = z.object({
  title: z.string().trim().catch(""),
  pages: z.array(pageSchema.partial().catch({})),
  entries: z.array(z.unknown())
});

function parseEnvelope(text) {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new ProblemError("providerOutputInvalid", "the output is not the requested JSON", {
      cause
    });
  }
}

function markUncertain(entry) {
  return { ...entry, confidence: Math.min(entry.confidence, UNCERTAIN_CONFIDENCE) };
}

/** Empties an entry's missing and invalid fields, and then marks it uncertain. */
function repairEntry(rawEntry) {
  const { data, error } = entrySchema.safeParse(rawEntry);
  if (data) return data;
  const invalidFields = error.issues.map(({ path }) => path[0]);
  const validFields = Object.entries(rawEntry ?? {}).filter(
    ([field]) => !invalidFields.includes(field)
  );
  return markUncertain(entrySchema.parse({ ...EMPTY_ENTRY, ...Object.fromEntries(validFields) }));
}

const hasContent = ({ title, dates, items }) => title || dates.length > 0 || items.length > 0;

function buildPrintedEntry(entry, dateText, pageCount) {
  const [startText, endText] = dateText.split(RANGE_SEPARATOR);
  const printedEntry = {
    date: parseCompactDate(startText),
    endDate: parseCompactDate(endText),
    title: entry.title,
    titleSuggestions: entry.otherTitles,
    items: entry.items,
    itemSuggestions: entry.otherItems,
    startTime: entry.start || null,
    endTime: entry.end || null,
    dismissalTime: entry.dismissal || null,
    note: entry.note || null,
    kind: entry.kind,
    isCancelled: entry.cancelled,
    audience: entry.audience,
    confidence: entry.confidence,
    source: {
      pageIndex: Math.min(entry.page, pageCount) - 1,
      text: `${dateText} ${entry.title}`.trim(),
      boundingBox: null
    }
  };
  const isUncertain = entry.page > pageCount || (endText && !printedEntry.endDate);
  return isUncertain ? markUncertain(printedEntry) : printedEntry;
}

function buildPrintedPage({ issueDate, schoolYear }) {
  return {
    issueDate: parseCompactDate(issueDate),
    annualPlanSchoolYear: getPrintedYear(parseCompactYear(schoolYear))
  };
}

function listOtherDates({ otherDates = [] }, pageIndex) {
  return otherDates
    .map((text) => ({
      date: parseCompactDate(text.split(RANGE_SEPARATOR)[0]),
      source: { pageIndex, text, boundingBox: null }
    }))
    .filter(({ date }) => date);
}

/**
 * Converts the model's JSON text to a PrintedSheet. Throws a ProblemError when none of it is
 * usable.
 */
export function parseOutput(text, pageCount) {
  const output = parseEnvelope(text);
  const entries = output.entries.map(repairEntry).filter(hasContent);
  if (entries.length === 0 && output.entries.length > 0) {
    const detail = `all ${output.entries.length} entries are invalid`;
    throw new ProblemError("providerOutputInvalid", detail);
  }
  const pages = Array.from({ length: pageCount }, (_, index) => output.pages[index] ?? {});
  return {
    title: output.title || null,
    pages: pages.map(buildPrintedPage),
    otherDates: pages.flatMap(listOtherDates),
    entries: entries.flatMap((entry) =>
      (entry.dates.length > 0 ? entry.dates : [""]).map((dateText) =>
        buildPrintedEntry(entry, dateText, pageCount)
      )
    )
  };
}
