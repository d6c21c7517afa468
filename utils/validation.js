import { z } from "zod";

import { GRADES } from "../constants/grades";
import {
  ADVANCE_REMINDER_DAY_COUNTS,
  MAX_CHILD_NAME_LENGTH,
  MAX_CLASS_NAME_LENGTH,
  MAX_ITEM_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH
} from "../constants/limits";
import { cleanMultilineText, cleanSingleLineText, countCharacters } from "./text";

function createTextSchema(fieldName, maxLength, cleanText = cleanSingleLineText) {
  return z
    .string()
    .overwrite(cleanText)
    .refine(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `${fieldName}は${maxLength}文字以内で入力してください`
    );
}

export function createRequiredTextSchema(fieldName, maxLength) {
  return createTextSchema(fieldName, maxLength).min(1, `${fieldName}を入力してください`);
}

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "時刻を選んでください");

export const advanceDayCountSchema = z.literal(ADVANCE_REMINDER_DAY_COUNTS).nullable();

export const itemLabelSchema = createRequiredTextSchema("持ち物", MAX_ITEM_LENGTH);

export const eventFields = {
  title: createRequiredTextSchema("タイトル", MAX_TITLE_LENGTH),
  date: z.iso.date("日付を選んでください"),
  allDay: z.boolean().default(false),
  startTime: timeSchema.nullable().default(null),
  endTime: timeSchema.nullable().default(null),
  dismissalTime: timeSchema.nullable().default(null),
  childId: z.string().nullable().default(null),
  kind: z.enum(["event", "deadline", "rainDate"]).default("event"),
  note: createTextSchema("メモ", MAX_NOTE_LENGTH, cleanMultilineText).default(""),
  remindEnabled: z.boolean().default(true),
  advanceReminderDayCount: advanceDayCountSchema.default(null)
};

export const childFields = {
  name: createRequiredTextSchema("名前", MAX_CHILD_NAME_LENGTH),
  color: z.string().regex(/^#[0-9a-f]{6}$/i, "色を選んでください"),
  grade: z
    .enum(GRADES.map((grade) => grade.id))
    .nullable()
    .default(null),
  className: createTextSchema("クラス", MAX_CLASS_NAME_LENGTH)
    .nullish()
    .transform((className) => className || null)
};

/** Returns the message for an end time that does not follow a start time, else null. */
export function validateTimeRange({ allDay, startTime, endTime }) {
  if (allDay || !endTime) return null;
  if (!startTime) return "開始時刻も選んでください";
  return endTime <= startTime ? "終了時刻は開始時刻より後にしてください" : null;
}

const eventSchema = z
  .object({
    ...eventFields,
    items: z
      .array(
        z.object({
          id: z.string().nullish(),
          label: itemLabelSchema,
          shouldMarkPacked: z.boolean().optional()
        })
      )
      .default([])
  })
  .refine((event) => validateTimeRange(event) === null, {
    path: ["endTime"],
    error: (issue) => validateTimeRange(issue.input),
    // By default zod skips this check when another field has the wrong type, such as a null date.
    when: () => true
  });

const childSchema = z.object(childFields);

export function collectMessages(result) {
  const messages = {};
  for (const { path, message } of result.error?.issues ?? []) {
    const [field, index] = path;
    if (field === "items") messages.items = { [index]: message, ...messages.items };
    else messages[field] ??= message;
  }
  return messages;
}

/** Returns a message for each invalid field; `items` maps an item's index to its message. */
export function validateEvent(input) {
  return collectMessages(eventSchema.safeParse(input));
}

export function validateChild(input) {
  return collectMessages(childSchema.partial({ color: true }).safeParse(input));
}

export function validateItemLabel(label) {
  return itemLabelSchema.safeParse(label).error?.issues[0].message ?? null;
}

/** Returns the fields to store, with clean text and no times on an all-day event, or throws. */
export function parseEventInput(input) {
  const fields = eventSchema.parse(input);
  return fields.allDay ? { ...fields, startTime: null, endTime: null } : fields;
}

export function parseChildInput(input) {
  return childSchema.parse(input);
}
