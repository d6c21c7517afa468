import { alignDays } from "../dates/alignDays.js";
import {
  CERTAINTY,
  createAlignedDraft,
  createDeadlineDrafts,
  createDrafts,
  createRainDateDrafts
} from "../drafts.js";
import { findAudience } from "../grammar/audience.js";
import { RAIN_DATE_HINT, findDates } from "../grammar/dates.js";
import { DEADLINE_WORD } from "../grammar/deadlines.js";
import { findTimes } from "../grammar/times.js";
import { joinTexts } from "../text/passages.js";
import { groupCells, sharesRow } from "./cells.js";
import { findDayColumns } from "./dayColumns.js";
import { createDayDrafts } from "./dayDrafts.js";
import { readDayRows } from "./dayRows.js";
import { readFields } from "./fieldRoles.js";
import { findPanels } from "./panels.js";

const DITTO = /^[〃"]$/;
// A cell this short is a mark or a class name, and not worth reading as prose.
const MAX_MARK_LENGTH = 6;

/** Returns the cell that a ditto mark repeats, and any other cell as it is. */
function resolveDitto(cell, cells) {
  if (!DITTO.test(cell.text)) return cell;
  const isAbove = (other) =>
    other.columnIndex === cell.columnIndex && other.rowIndex < cell.rowIndex;
  return cells.findLast((other) => isAbove(other) && !DITTO.test(other.text)) ?? cell;
}

/** A date cell can add days, a rain date or a deadline: "9日(水)(締切厳守11日)". */
function createAdditionalDrafts(dayCell, draft) {
  const [firstMention, ...laterMentions] = findDates(dayCell.text);
  if (!firstMention) return [];
  const fields = { ...draft, month: draft.date.month, titlePassage: draft.passage };
  const listedMention = { ...firstMention, spans: firstMention.spans.slice(1) };
  return [listedMention, ...laterMentions].flatMap((mention) => {
    const textBefore = dayCell.text.slice(firstMention.end, mention.start);
    if (RAIN_DATE_HINT.test(textBefore)) return createRainDateDrafts(mention, dayCell, draft);
    if (DEADLINE_WORD.test(textBefore)) return createDeadlineDrafts(mention, dayCell, draft);
    return createDrafts(mention, dayCell, fields);
  });
}

/** A day cell merged over several rows has one group of fields, and of events, for each row. */
function createRowDrafts({ dayCell, reading, fields }, day, cells) {
  const titleCells = fields.filter(({ role }) => role === "title").map(({ cell }) => cell);
  const subRows = titleCells.length > 0 ? groupCells(titleCells, "rowIndex") : [[dayCell]];
  const times = findTimes(reading.remainder ?? "");
  const dayCellTimes = times.startTime ? times : {};
  return subRows.flatMap(([rowCell]) => {
    const { titleTexts, details, passages } = readFields(
      fields
        .filter(({ cell }) => sharesRow(cell, rowCell))
        .map((field) => ({ ...field, cell: resolveDitto(field.cell, cells) }))
    );
    return createDayDrafts({
      day: { ...day, endDate: reading.mention?.spans[0].endDate },
      titleTexts,
      details: { ...dayCellTimes, ...details },
      passages: [...dayCell.rows, ...passages],
      itemsTitle: fields.find(({ role }) => role === "items")?.header.text
    });
  });
}

function extractRow(row, day, cells) {
  const { dayCell, reading } = row;
  const drafts = createRowDrafts(row, day, cells);
  const [mention] = findDates(dayCell.text);
  // A cell such as "予備日 12日" starts with no day of its own.
  if (reading.day === null && mention && RAIN_DATE_HINT.test(dayCell.text)) {
    return drafts.flatMap((draft) => createRainDateDrafts(mention, dayCell, draft));
  }
  return drafts.flatMap((draft) => [draft, ...createAdditionalDrafts(dayCell, draft)]);
}

/** A table of dates, times and classes lists the sessions of the event in its heading. */
function createTopicDrafts(rows, days, topic) {
  return rows.flatMap(({ dayCell, reading, fields }, index) => {
    if (!reading.mention) return [];
    const rowText = joinTexts([dayCell, ...fields.map(({ cell }) => cell)], " ");
    const certainty = Math.min(days[index].certainty, CERTAINTY.medium);
    return createAlignedDraft(days[index], dayCell, {
      ...topic,
      ...findTimes(rowText),
      audience: findAudience(rowText),
      certainty
    });
  });
}

/** A long cell without a role is left to be read as prose. */
function listUsedCells({ dayCell, weekdayCell, fields }) {
  const usedFields = fields.filter(({ role, cell }) => role || cell.text.length <= MAX_MARK_LENGTH);
  return [dayCell, weekdayCell, ...usedFields.map(({ cell }) => cell)];
}

/** Extracts a table with one row a day: 日 | 曜 | 行事 | 持ち物, or 日にち | 行事 | 時間. */
export function extractDayTable(cells, context) {
  const dayColumns = findDayColumns(cells);
  if (dayColumns.length === 0) return null;
  const rows = findPanels(cells, dayColumns).flatMap((panel) => readDayRows(panel, context));
  const readings = rows.map((row) => row.reading);
  const days = alignDays(readings, context);
  const drafts = rows.flatMap((row, index) => extractRow(row, days[index], cells));
  const needsTopic = drafts.length === 0 && context.topic;
  return {
    drafts: needsTopic ? createTopicDrafts(rows, days, context.topic) : drafts,
    usedCells: rows.flatMap(listUsedCells)
  };
}
