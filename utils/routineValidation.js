import { z } from "zod";

import { countDaysBetween } from "./dates";
import {
  collectMessages,
  createRequiredTextSchema,
  eventFields,
  itemLabelSchema
} from "./validation";

const MAX_PAUSE_NAME_LENGTH = 20;
const MAX_PAUSE_DAY_COUNT = 366;

export const weeklyItemFields = {
  childId: eventFields.childId,
  label: itemLabelSchema,
  // As in Date.getDay, 0 is Sunday.
  weekdays: z.array(z.int().min(0).max(6)).max(7)
};

export const oneOffItemFields = {
  childId: eventFields.childId,
  date: eventFields.date,
  label: itemLabelSchema
};

export const pauseFields = {
  childId: eventFields.childId,
  name: createRequiredTextSchema("お休みの名前", MAX_PAUSE_NAME_LENGTH),
  startDate: eventFields.date,
  endDate: eventFields.date
};

export const weeklyItemSchema = z.object(weeklyItemFields);

export const oneOffItemSchema = z.object(oneOffItemFields);

export const pauseSchema = z
  .object(pauseFields)
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: "終わりの日は、始まりの日以降にしてください"
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_PAUSE_DAY_COUNT, {
    path: ["endDate"],
    error: "期間は1年以内にしてください"
  });

/** Returns a message for each invalid field. A pause that has ended would not be listed. */
export function validatePause(input, today) {
  return {
    ...(input.endDate < today && { endDate: "終わりの日は、今日以降にしてください" }),
    ...collectMessages(pauseSchema.safeParse(input))
  };
}
