import { z } from "zod";

import { MAX_CHILD_COUNT, MAX_PAGE_COUNT } from "../../constants/limits";
import {
  oneOffItemFields,
  pauseFields,
  pauseSchema,
  weeklyItemFields
} from "../../utils/routineValidation";
import {
  advanceDayCountSchema,
  childFields,
  eventFields,
  itemLabelSchema,
  timeSchema,
  validateTimeRange
} from "../../utils/validation";

// A field with a default may be absent, as the newer fields are in version 1. Parsing drops unlisted
// fields, among them this device's calendar and notification ids.

// "all" and "none" are filter values, and would be ambiguous as a child's id.
const idSchema = z.string().regex(/^(?!all$|none$)[\w-]{1,64}$/);
const timestampSchema = z.iso.datetime();
const indexSchema = z.int().min(0);

const settingsSchema = z.object({
  reminderTime: timeSchema,
  morningReminderTime: timeSchema.nullable().default(null),
  deadlineAdvanceDayCount: advanceDayCountSchema.default(null),
  shouldMoveHolidayItems: z.boolean().default(true)
});

const childSchema = z.object({
  id: idSchema,
  ...childFields,
  gradeSchoolYear: z.int().nullable(),
  classSchoolYear: z.int().nullable().default(null),
  sortOrder: z.int(),
  createdAt: timestampSchema
});

const scanSchema = z.object({
  id: idSchema,
  childId: idSchema.nullable(),
  title: z.string().nullable().default(null),
  isPinned: z.boolean().default(false),
  batchIndex: indexSchema.nullable().default(null),
  pagePaths: z.array(z.string().regex(/^photos\/\d+\.jpg$/)).max(MAX_PAGE_COUNT),
  quarterTurnCounts: z.array(indexSchema.max(3)).max(MAX_PAGE_COUNT).default([]),
  pdfPath: z
    .string()
    .regex(/^documents\/\d+\.pdf$/)
    .nullable()
    .default(null),
  pdfFirstPageIndex: indexSchema.default(0),
  pdfPageCount: indexSchema.nullable().default(null),
  text: z.string().default(""),
  status: z.enum(["draft", "done"]),
  createdAt: timestampSchema
});

// These are the reader's values, which the form's limits do not bind.
const readingSchema = z.object({
  pageIndex: indexSchema.nullable(),
  boundingBox: z
    .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
    .nullable(),
  date: z.string().nullable(),
  title: z.string(),
  items: z.array(z.string()),
  startTime: z.string().nullable(),
  endTime: z.string().nullable(),
  dismissalTime: z.string().nullable(),
  note: z.string()
});

const eventSchema = z
  .object({
    id: idSchema,
    scanId: idSchema.nullable(),
    originScanId: idSchema.nullable().default(null),
    reading: readingSchema.nullable().default(null),
    ...eventFields,
    isSubmitted: z.boolean(),
    items: z.array(z.object({ id: idSchema, label: itemLabelSchema, isPacked: z.boolean() })),
    createdAt: timestampSchema,
    updatedAt: timestampSchema
  })
  // The form refuses equal times, but a stored event can have them.
  .refine(
    (event) => event.startTime === event.endTime || validateTimeRange(event) === null,
    "endTime needs an earlier startTime"
  );

function createListSchema(fields) {
  return z.array(z.object({ id: idSchema, ...fields })).default([]);
}

export function listPageNames({ scans }) {
  return scans.flatMap((scan) => scan.pagePaths);
}

export function listPdfNames({ scans }) {
  return scans.flatMap((scan) => scan.pdfPath ?? []);
}

function getIds(records) {
  return records.map((record) => record.id);
}

function hasUniqueIds(manifest) {
  const { children, scans, events, weeklyItems, pauses, oneOffItems } = manifest;
  const items = events.flatMap((event) => event.items);
  const idLists = [
    ...[children, scans, events, items, weeklyItems, pauses, oneOffItems].map(getIds),
    listPageNames(manifest),
    listPdfNames(manifest)
  ];
  return idLists.every((ids) => new Set(ids).size === ids.length);
}

function hasValidReferences({ children, scans, events, weeklyItems, pauses, oneOffItems }) {
  const childIds = new Set([null, ...getIds(children)]);
  const scanIds = new Set([null, ...getIds(scans)]);
  return (
    [scans, events, weeklyItems, pauses, oneOffItems]
      .flat()
      .every(({ childId }) => childIds.has(childId)) &&
    events.every((event) => scanIds.has(event.scanId) && scanIds.has(event.originScanId))
  );
}

export const manifestSchema = z
  .object({
    format: z.string(),
    version: z.int().min(1),
    createdAt: timestampSchema,
    settings: settingsSchema,
    children: z.array(childSchema).max(MAX_CHILD_COUNT),
    scans: z.array(scanSchema),
    events: z.array(eventSchema),
    weeklyItems: createListSchema(weeklyItemFields),
    pauses: createListSchema(pauseFields).refine((pauses) =>
      pauses.every((pause) => z.validate(pauseSchema, pause))
    ),
    oneOffItems: createListSchema(oneOffItemFields),
    packedMarks: z.array(z.object({ date: eventFields.date, itemId: idSchema })).default([])
  })
  .refine(hasUniqueIds, "an id or file name occurs twice")
  .refine(hasValidReferences, "a childId or scanId refers to no record");
