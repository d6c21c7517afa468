import { z } from "zod";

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

const fractionSchema = z.number().min(0).max(1);
const timeSchema = z.iso.time({ precision: -1 });

const sourceSchema = z.object({
  pageIndex: z.int().min(0),
  text: z.string().catch(""),
  boundingBox: createNullFallback(
    z.object({
      x: fractionSchema,
      y: fractionSchema,
      width: fractionSchema,
      height: fractionSchema
    })
  )
});

// An unreadable date or confidence falls back to a value that Review flags.
const candidateSchema = z.object({
  date: createNullFallback(z.iso.date()),
  title: z.string(),
  items: createLenientArray(z.string()),
  confidence: fractionSchema.catch(0),
  startTime: createNullFallback(timeSchema),
  endTime: createNullFallback(timeSchema),
  note: createNullFallback(z.string()),
  kind: z.enum(["event", "deadline", "rainDate"]).catch("event"),
  audience: createLenientArray(z.string()),
  warnings: createLenientArray(z.string()),
  source: createNullFallback(sourceSchema)
});

const candidatesSchema = createLenientArray(candidateSchema);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the candidates in a `POST /read` response body, or none when it is malformed. */
export function parseCandidates(responseText) {
  return candidatesSchema.parse(parseJson(responseText)?.candidates);
}
