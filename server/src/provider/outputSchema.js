import { z } from "zod";
import { fractionSchema, kindSchema, timeSchema } from "../api/schemas.js";

// Output tokens decide whether a dense sheet meets the deadline. So a date is a short string, one
// entry holds all the dates of an event, and empty fields are omitted.

export const pageSchema = z.object({
  issueDate: z.string().optional(),
  schoolYear: z.string().optional()
});

export const entrySchema = z.object({
  page: z.int().min(1),
  dates: z.array(z.string()),
  title: z.string().trim().min(1),
  confidence: fractionSchema,
  items: z.array(z.string()).optional(),
  start: timeSchema.optional(),
  end: timeSchema.optional(),
  note: z.string().optional(),
  kind: kindSchema.optional(),
  audience: z.array(z.string()).optional()
});

export const outputSchema = z.object({ pages: z.array(pageSchema), entries: z.array(entrySchema) });
