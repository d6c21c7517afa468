import { z } from "zod";
import {
  MAX_CANDIDATE_COUNT,
  MAX_ITEM_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAGE_BYTES,
  MAX_PAGE_COUNT,
  MAX_PAGE_PIXELS,
  MAX_TITLE_LENGTH
} from "../limits.js";
import { PROBLEMS } from "../problems.js";

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

const PAGES_MESSAGE = `expected 1 to ${MAX_PAGE_COUNT} file parts`;
const TIME_ZONE_MESSAGE = "expected an IANA time zone name";

const pageSchema = z.instanceof(Buffer, { error: PAGES_MESSAGE }).meta({
  type: "string",
  format: "binary",
  description: `A JPEG of at most ${MAX_PAGE_BYTES} bytes and ${MAX_PAGE_PIXELS} pixels.`
});

export const readRequestSchema = z
  .strictObject({
    pages: z.array(pageSchema, PAGES_MESSAGE).min(1, PAGES_MESSAGE).max(MAX_PAGE_COUNT),
    scanDate: z.iso
      .date({ error: "expected a calendar date as YYYY-MM-DD", abort: true })
      .refine((date) => date.startsWith("2"), "expected a year from 2000 to 2999")
      .meta({ description: "The device's local date." }),
    timeZone: z
      .string(TIME_ZONE_MESSAGE)
      .refine(isTimeZone, TIME_ZONE_MESSAGE)
      .meta({ description: "The device's IANA time zone.", example: "Asia/Tokyo" })
  })
  .meta({ id: "ReadRequest" });

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const kindSchema = z.enum(["event", "deadline", "rainDate"]);
export const fractionSchema = z.number().min(0).max(1);

const boundingBoxSchema = z
  .object({ x: fractionSchema, y: fractionSchema, width: fractionSchema, height: fractionSchema })
  .meta({ description: "In fractions of the page as displayed, after its EXIF orientation." });

const candidateSchema = z
  .strictObject({
    date: z.iso.date().nullable().meta({ description: "Null when absent or impossible." }),
    title: z.string().min(1).max(MAX_TITLE_LENGTH),
    items: z.array(z.string().min(1).max(MAX_ITEM_LENGTH)),
    confidence: fractionSchema,
    startTime: timeSchema.nullable(),
    endTime: timeSchema.nullable(),
    note: z.string().max(MAX_NOTE_LENGTH).nullable(),
    kind: kindSchema,
    audience: z.array(z.string()).meta({ description: "Printed grades or classes, one each." }),
    warnings: z.array(z.enum(["weekdayMismatch", "pastDate", "uncertainYear", "rangeTruncated"])),
    source: z.strictObject({
      pageIndex: z.int().min(0).lt(MAX_PAGE_COUNT),
      text: z.string(),
      boundingBox: boundingBoxSchema.nullable()
    })
  })
  .meta({ id: "Candidate" });

export const readResponseSchema = z
  .strictObject({ candidates: z.array(candidateSchema).max(MAX_CANDIDATE_COUNT) })
  .meta({ id: "ReadResponse" });

export const healthSchema = z.strictObject({ status: z.literal("ok") }).meta({ id: "Health" });

export const problemSchema = z
  .strictObject({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEMS)),
    detail: z.string(),
    requestId: z.uuid()
  })
  .meta({ id: "Problem" });
