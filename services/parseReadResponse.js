import { z } from "zod";

import { parseJson } from "../utils/parseJson";
import { boundingBoxSchema } from "../utils/pageGeometry";

function createNullFallback(schema) {
  return schema.nullable().catch(null);
}

/** Keeps the elements that match `elementSchema`, so that one bad element loses no other. */
function createLenientArray(elementSchema) {
  return z
    .array(createNullFallback(elementSchema))
    .catch([])
    .transform((elements) => elements.filter((element) => element !== null));
}

const timeSchema = z.iso.time({ precision: -1 });

const sourceSchema = z.object({
  pageIndex: z.int().min(0),
  text: z.string().catch(""),
  boundingBox: createNullFallback(boundingBoxSchema)
});

// An unreadable date or confidence falls back to a value that Review flags.
const candidateSchema = z.object({
  date: createNullFallback(z.iso.date()),
  title: z.string(),
  items: createLenientArray(z.string()),
  confidence: z.number().min(0).max(1).catch(0),
  titleSuggestions: createLenientArray(z.string()),
  itemSuggestions: createLenientArray(z.string()),
  startTime: createNullFallback(timeSchema),
  endTime: createNullFallback(timeSchema),
  dismissalTime: createNullFallback(timeSchema),
  note: createNullFallback(z.string()),
  kind: z.enum(["event", "deadline", "rainDate"]).catch("event"),
  audience: createLenientArray(z.string()),
  warnings: createLenientArray(z.string()),
  source: createNullFallback(sourceSchema)
});

const lineSchema = z.object({
  words: z.array(z.string()),
  boundingBox: createNullFallback(boundingBoxSchema)
});

const pageSchema = z.object({
  quarterTurnCount: z.int().min(0).max(3).catch(0),
  lines: createLenientArray(lineSchema),
  jpegBase64: createNullFallback(z.string().min(1))
});

const responseSchema = z.object({
  candidates: createLenientArray(candidateSchema),
  otherDates: createLenientArray(z.object({ date: z.iso.date(), source: sourceSchema })),
  title: createNullFallback(z.string()),
  pageCount: createNullFallback(z.int().min(1)),
  // A malformed page keeps its index, because each `source` refers to a page by index.
  pages: z.array(pageSchema.catch(() => pageSchema.parse({}))).catch([])
});

/**
 * Parses a `POST /read` response body. Every missing or malformed part gets its default, so a
 * malformed body has no candidates. `pages` has at least `sentPageCount` elements.
 */
export function parseReadResponse(responseText, sentPageCount) {
  const response = responseSchema.parse({ ...parseJson(responseText) });
  const pages = Array.from(
    { length: Math.max(response.pages.length, sentPageCount) },
    (_, index) => response.pages[index] ?? pageSchema.parse({})
  );
  return { ...response, pages, pageCount: response.pageCount ?? pages.length };
}
