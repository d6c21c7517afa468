import { strFromU8, strToU8 } from "fflate";
import { z } from "zod";

import { MAX_CHILD_COUNT, MAX_PAGE_COUNT } from "../../constants/limits";
import {
  childFields,
  eventFields,
  itemLabelSchema,
  timeSchema,
  validateTimeRange
} from "../../utils/validation";
import { BackupError } from "./backupError";

export const MANIFEST_NAME = "manifest.json";
const FORMAT = "ashitaku-backup";
const VERSION = 1;

// "all" and "none" are filter values, and would be ambiguous as a child's id.
const idSchema = z.string().regex(/^(?!all$|none$)[\w-]{1,64}$/);
const timestampSchema = z.iso.datetime();

const childSchema = z.object({
  id: idSchema,
  ...childFields,
  gradeSchoolYear: z.int().nullable(),
  sortOrder: z.int(),
  createdAt: timestampSchema
});

const scanSchema = z.object({
  id: idSchema,
  childId: idSchema.nullable(),
  pagePaths: z
    .array(z.string().regex(/^photos\/\d+\.jpg$/))
    .min(1)
    .max(MAX_PAGE_COUNT),
  status: z.enum(["draft", "done"]),
  createdAt: timestampSchema
});

const eventSchema = z
  .object({
    id: idSchema,
    scanId: idSchema.nullable(),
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

export function listPhotoNames({ scans }) {
  return scans.flatMap((scan) => scan.pagePaths);
}

function getIds(records) {
  return records.map((record) => record.id);
}

function hasUniqueIds(manifest) {
  const { children, scans, events } = manifest;
  const items = events.flatMap((event) => event.items);
  const idLists = [...[children, scans, events, items].map(getIds), listPhotoNames(manifest)];
  return idLists.every((ids) => new Set(ids).size === ids.length);
}

function hasValidReferences({ children, scans, events }) {
  const childIds = new Set([null, ...getIds(children)]);
  const scanIds = new Set([null, ...getIds(scans)]);
  return (
    scans.every((scan) => childIds.has(scan.childId)) &&
    events.every((event) => childIds.has(event.childId) && scanIds.has(event.scanId))
  );
}

// Parsing drops unlisted fields, among them this device's calendar and notification ids.
const manifestSchema = z
  .object({
    format: z.literal(FORMAT),
    version: z.literal(VERSION),
    createdAt: timestampSchema,
    settings: z.object({ reminderTime: timeSchema }),
    children: z.array(childSchema).max(MAX_CHILD_COUNT),
    scans: z.array(scanSchema),
    events: z.array(eventSchema)
  })
  .refine(hasUniqueIds, "an id or photo name occurs twice")
  .refine(hasValidReferences, "a childId or scanId refers to no record");

/** Applies the schema that restoring applies, so whatever is written can be restored. */
export function encodeManifest(contents) {
  const manifest = manifestSchema.parse({ format: FORMAT, version: VERSION, ...contents });
  return strToU8(JSON.stringify(manifest));
}

function parseJson(bytes) {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw new BackupError("damaged", `${MANIFEST_NAME} is not JSON`, { cause });
  }
}

export function decodeManifest(bytes) {
  const json = parseJson(bytes);
  if (json?.format !== FORMAT) throw new BackupError("foreign", `format is not ${FORMAT}`);
  if (typeof json.version === "number" && json.version > VERSION) {
    throw new BackupError("newer", `version is ${json.version}; this app reads up to ${VERSION}`);
  }

  // `validate` stops at the first issue; `safeParse` collects them all, which can exhaust memory.
  if (!z.validate(manifestSchema, json)) {
    throw new BackupError("damaged", `${MANIFEST_NAME} does not match the schema`);
  }
  return manifestSchema.parse(json);
}
