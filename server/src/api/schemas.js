import { z } from "zod";
import {
  MAX_CANDIDATE_COUNT,
  MAX_ITEM_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAGE_BYTES,
  MAX_PAGE_COUNT,
  MAX_PAGE_PIXELS,
  MAX_PDF_BYTES,
  MAX_TEXT_LENGTH,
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

const SOURCE_FIELDS = ["pages", "pdf", "text"];
const PAGES_MESSAGE = `expected 1 to ${MAX_PAGE_COUNT} file parts`;
const PAGE_INDEX_MESSAGE = "expected an integer from 0";
const TIME_ZONE_MESSAGE = "expected an IANA time zone name";

const createFileSchema = (error, description) =>
  z.instanceof(Buffer, { error }).meta({ type: "string", format: "binary", description });

const pageSchema = createFileSchema(
  PAGES_MESSAGE,
  `A JPEG of at most ${MAX_PAGE_BYTES} bytes and ${MAX_PAGE_PIXELS} pixels.`
);

export const readRequestSchema = z
  .strictObject({
    pages: z.array(pageSchema, PAGES_MESSAGE).min(1).max(MAX_PAGE_COUNT).optional(),
    pdf: createFileSchema(
      "expected 1 file part",
      `A PDF of at most ${MAX_PDF_BYTES} bytes. Up to ${MAX_PAGE_COUNT} of its pages are read.`
    ).optional(),
    firstPageIndex: z
      .string(PAGE_INDEX_MESSAGE)
      .regex(/^\d{1,9}$/, PAGE_INDEX_MESSAGE)
      .optional()
      .meta({ description: "The index of the first page of `pdf` to read; 0 by default." }),
    text: z
      .string("expected 1 text field")
      .optional()
      .meta({ description: `At most ${MAX_TEXT_LENGTH} code points; CRLF counts as one.` }),
    scanDate: z.iso
      .date({ error: "expected a calendar date as YYYY-MM-DD", abort: true })
      .refine((date) => date.startsWith("2"), "expected a year from 2000 to 2999")
      .meta({ description: "The device's local date." }),
    timeZone: z
      .string(TIME_ZONE_MESSAGE)
      .refine(isTimeZone, TIME_ZONE_MESSAGE)
      .meta({ description: "The device's IANA time zone.", example: "Asia/Tokyo" })
  })
  .refine((request) => SOURCE_FIELDS.filter((field) => field in request).length === 1, {
    error: "expected exactly one of pages, pdf and text"
  })
  .refine(({ pdf, firstPageIndex }) => pdf || !firstPageIndex, {
    path: ["firstPageIndex"],
    error: "expected only with pdf"
  })
  .meta({ id: "ReadRequest", description: "Has exactly one of `pages`, `pdf` and `text`." });

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const kindSchema = z.enum(["event", "deadline", "rainDate"]);
export const fractionSchema = z.number().min(0).max(1);

const titleSchema = z.string().min(1).max(MAX_TITLE_LENGTH);
const itemSchema = z.string().min(1).max(MAX_ITEM_LENGTH);

const boundingBoxSchema = z
  .object({ x: fractionSchema, y: fractionSchema, width: fractionSchema, height: fractionSchema })
  .meta({
    description:
      "In fractions of the page as displayed: after its EXIF orientation, before quarterTurnCount."
  });

const sourceSchema = z
  .strictObject({
    pageIndex: z.int().min(0).lt(MAX_PAGE_COUNT).meta({ description: "An index into `pages`." }),
    text: z.string(),
    boundingBox: boundingBoxSchema.nullable()
  })
  .meta({ id: "Source" });

const candidateSchema = z
  .strictObject({
    date: z.iso.date().nullable().meta({ description: "Null when absent or impossible." }),
    title: titleSchema,
    titleSuggestions: z.array(titleSchema).max(3).meta({ description: "Best first." }),
    items: z.array(itemSchema),
    itemSuggestions: z.array(itemSchema).max(6).meta({ description: "Best first." }),
    confidence: fractionSchema,
    startTime: timeSchema.nullable(),
    endTime: timeSchema.nullable(),
    dismissalTime: timeSchema.nullable().meta({ description: "The 下校, 降園 or お迎え time." }),
    note: z.string().max(MAX_NOTE_LENGTH).nullable(),
    kind: kindSchema,
    audience: z
      .array(z.string())
      .meta({ description: "The grades or classes that the row is clearly for, one each." }),
    warnings: z.array(
      z.enum(["weekdayMismatch", "pastDate", "uncertainYear", "rangeTruncated", "cancelled"])
    ),
    source: sourceSchema
  })
  .meta({ id: "Candidate" });

const otherDateSchema = z
  .strictObject({ date: z.iso.date(), source: sourceSchema })
  .meta({ id: "OtherDate", description: "A printed future date that is not a candidate." });

const lineSchema = z
  .strictObject({
    words: z.array(z.string()).meta({ description: "Joined without a separator, the line." }),
    boundingBox: boundingBoxSchema.nullable()
  })
  .meta({ id: "Line" });

const readPageSchema = z
  .strictObject({
    quarterTurnCount: z
      .int()
      .min(0)
      .max(3)
      .meta({ description: "Clockwise turns that make the page upright." }),
    lines: z.array(lineSchema),
    jpegBase64: z.string().nullable().meta({ description: "The rendered page, only for a PDF." })
  })
  .meta({ id: "Page" });

export const readResponseSchema = z
  .strictObject({
    candidates: z.array(candidateSchema).max(MAX_CANDIDATE_COUNT),
    otherDates: z.array(otherDateSchema).max(MAX_CANDIDATE_COUNT),
    title: titleSchema.nullable().meta({ description: "The sheet's heading." }),
    pageCount: z.int().min(1).meta({ description: "All pages of the upload, read or not." }),
    pages: z.array(readPageSchema).min(1).max(MAX_PAGE_COUNT)
  })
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
