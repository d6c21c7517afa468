import { z } from "zod";
import { fractionSchema, kindSchema } from "../api/schemas.js";

// Output tokens decide whether a dense sheet meets the deadline. So a date is a short string, and
// one entry holds all the dates of an event.
// A model can skip an optional property, and can end an array early after long free text. So every
// property is required, and a short one is last.

const timeOrEmptySchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d)?$/);

export const pageSchema = z.object({
  otherDates: z.array(z.string()),
  issueDate: z.string(),
  schoolYear: z.string()
});

export const entrySchema = z.object({
  page: z.int().min(1),
  dates: z.array(z.string()),
  title: z.string().trim(),
  otherTitles: z.array(z.string()),
  items: z.array(z.string()),
  otherItems: z.array(z.string()),
  note: z.string(),
  audience: z.array(z.string()),
  start: timeOrEmptySchema,
  end: timeOrEmptySchema,
  dismissal: timeOrEmptySchema,
  kind: kindSchema,
  cancelled: z.boolean(),
  confidence: fractionSchema
});

export const outputSchema = z.object({
  title: z.string(),
  pages: z.array(pageSchema),
  entries: z.array(entrySchema)
});
