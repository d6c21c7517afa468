import { z } from "zod";
import { getPrintedYear } from "../candidates/resolveDate.js";
import { UNCERTAIN_CONFIDENCE } from "../limits.js";
import { ProblemError } from "../problems.js";
import { parseCompactDate, parseCompactYear } from "./compactDate.js";
import { entrySchema, pageSchema } from "./outputSchema.js";

const RANGE_SEPARATOR = /[~〜～]/;

// The provider enforces the schema's shape but not its ranges and patterns, so each entry is
// validated separately.
const envelopeSchema = z.object({
  pages: z.array(pageSchema.catch({})),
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

/** Drops an entry's invalid fields and marks it uncertain. Returns null when it has no title. */
function repairEntry(rawEntry) {
  const { data, error } = entrySchema.safeParse(rawEntry);
  if (data) return data;
  const invalidFields = error.issues.map(({ path }) => path[0]);
  const validFields = Object.entries(rawEntry ?? {}).filter(
    ([field]) => !invalidFields.includes(field)
  );
  const repaired = entrySchema.safeParse({
    page: 1,
    dates: [],
    confidence: 0,
    ...Object.fromEntries(validFields)
  }).data;
  return repaired ? markUncertain(repaired) : null;
}

function markUncertain(entry) {
  return { ...entry, confidence: Math.min(entry.confidence, UNCERTAIN_CONFIDENCE) };
}

function buildPrintedEntry(entry, dateText, pageCount) {
  const [startText, endText] = dateText.split(RANGE_SEPARATOR);
  const printedEntry = {
    date: parseCompactDate(startText),
    endDate: parseCompactDate(endText),
    title: entry.title,
    items: entry.items ?? [],
    startTime: entry.start ?? null,
    endTime: entry.end ?? null,
    note: entry.note ?? null,
    kind: entry.kind ?? "event",
    audience: entry.audience ?? [],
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

function buildPrintedPage({ issueDate, schoolYear } = {}) {
  return {
    issueDate: parseCompactDate(issueDate),
    annualPlanSchoolYear: getPrintedYear(parseCompactYear(schoolYear))
  };
}

/**
 * Converts the model's JSON text to a PrintedSheet. Throws a ProblemError when none of it is
 * usable.
 */
export function parseOutput(text, pageCount) {
  const output = parseEnvelope(text);
  const entries = output.entries.map(repairEntry).filter(Boolean);
  if (entries.length === 0 && output.entries.length > 0) {
    const detail = `all ${output.entries.length} entries are invalid`;
    throw new ProblemError("providerOutputInvalid", detail);
  }
  return {
    pages: Array.from({ length: pageCount }, (_, index) => buildPrintedPage(output.pages[index])),
    entries: entries.flatMap((entry) =>
      (entry.dates.length > 0 ? entry.dates : [""]).map((dateText) =>
        buildPrintedEntry(entry, dateText, pageCount)
      )
    )
  };
}
