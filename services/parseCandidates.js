import * as z from "zod/mini";

/** Keeps the elements that match `elementSchema`, so that one bad element loses no other. */
function createLenientArray(elementSchema) {
  const elementsSchema = z.array(z.catch(z.nullable(elementSchema), null));
  return z.pipe(
    z.catch(elementsSchema, []),
    z.transform((elements) => elements.filter((element) => element !== null))
  );
}

function createNullFallback(schema) {
  return z.catch(z.nullable(schema), null);
}

const fractionSchema = z.number().check(z.gte(0), z.lte(1));
const timeSchema = z.iso.time({ precision: -1 });

const sourceSchema = z.object({
  pageIndex: z.int().check(z.gte(0)),
  text: z.catch(z.string(), ""),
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
  confidence: z.catch(fractionSchema, 0),
  startTime: createNullFallback(timeSchema),
  endTime: createNullFallback(timeSchema),
  note: createNullFallback(z.string()),
  kind: z.catch(z.enum(["event", "deadline", "rainDate"]), "event"),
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
