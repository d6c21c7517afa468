import { alignDays } from "../dates/alignDays.js";
import { CERTAINTY, createDrafts, createRainDrafts } from "../drafts.js";
import { DEADLINE_WORD } from "../grammar/deadlines.js";
import { findDates } from "../grammar/dates.js";
import { parseMonthHeading } from "../grammar/headings.js";
import { findTimes } from "../grammar/times.js";
import { parseWeekday } from "../grammar/weekdays.js";
import { containsCenterX, groupCells, sharesRow } from "./cells.js";
import { UNREAD_DAY, parseMonthCell, readDay, readWeekday } from "./dayCell.js";
import { findDayColumns, findWeekdayCell } from "./dayColumns.js";
import { createDayDrafts } from "./dayDrafts.js";
import { getHeaderRole, isDitto, readFields } from "./fieldRoles.js";

const MAX_MERGED_ROW_COUNT = 5;
const MIN_TITLE_WIDTH_IN_LINE_HEIGHTS = 4;
const MAX_HEADER_LENGTH = 12;
const RAIN_DATE_HINT = /予備|雨天|順延/;

// A panel is one run of days with the cells that describe them: a whole table, one of its
// side-by-side halves, or one month of a year planner whose months share a day column.

function findPanels(cells, dayColumns) {
  const monthHeaders = cells.filter(
    (cell) => cell.rowIndex < dayColumns[0][0].rowIndex && parseMonthCell(cell)
  );
  if (dayColumns.length <= 2 && monthHeaders.length > dayColumns.length + 1) {
    return monthHeaders.map((header) => ({
      dayCells: dayColumns[0],
      cells: cells.filter((cell) => containsCenterX(header.box, cell.box))
    }));
  }
  return dayColumns.map((dayCells, index) => {
    const left = index === 0 ? -Infinity : dayCells[0].box.x;
    const right = dayColumns[index + 1]?.[0].box.x ?? Infinity;
    const box = { x: Math.max(left, 0), width: right - Math.max(left, 0) };
    return { dayCells, cells: cells.filter((cell) => containsCenterX(box, cell.box)) };
  });
}

/** Returns the month of the nearest band row above the day, or of a month column beside it. */
function findMonth(dayCell, panel) {
  const monthHeader = panel.cells.find(
    (cell) => cell.text === "月" && cell.rowIndex < panel.dayCells[0].rowIndex
  );
  const readMonth = (cell) =>
    cell.columnIndex === monthHeader?.columnIndex && /^(?:1[0-2]|[1-9])$/.test(cell.text)
      ? Number(cell.text)
      : (parseMonthCell(cell) ??
        (cell.columnSpan > 1 && cell.columnIndex <= dayCell.columnIndex
          ? parseMonthHeading(cell.text)
          : null));
  return (
    panel.cells
      .filter((cell) => cell.rowIndex <= dayCell.rowIndex && !panel.dayCells.includes(cell))
      .map(readMonth)
      .findLast(Boolean) ?? null
  );
}

function createRoleFinder(panel) {
  const headerCells = panel.cells.filter(
    (cell) =>
      cell.rowIndex < panel.dayCells[0].rowIndex &&
      cell.text.length <= MAX_HEADER_LENGTH &&
      !containsCenterX(cell.box, panel.dayCells[0].box)
  );
  return (cell) => {
    const header = headerCells.findLast(
      (other) =>
        containsCenterX(other.box, {
          ...cell.box,
          width: Math.min(cell.box.width, other.box.width)
        }) && getHeaderRole(other.text)
    );
    return { header, role: header ? getHeaderRole(header.text) : null };
  };
}

function getContentCells(dayCell, panel) {
  return panel.cells.filter(
    (cell) =>
      sharesRow(cell, dayCell) &&
      cell !== dayCell &&
      cell.rowSpan <= Math.max(dayCell.rowSpan, MAX_MERGED_ROW_COUNT) &&
      !parseMonthCell(cell) &&
      !/^\d{1,2}$/.test(cell.text)
  );
}

/** Gives each cell its header's role. Without a title header, the first wide cell is the title. */
function assignRoles(contentCells, dayCell, findRole) {
  const fields = contentCells.map((cell) => ({ cell, ...findRole(cell) }));
  if (fields.some(({ role }) => role === "title")) return fields;
  const titleField = fields.find(
    ({ cell, role }) =>
      role === null &&
      cell.box.x > dayCell.box.x &&
      cell.box.width >
        MIN_TITLE_WIDTH_IN_LINE_HEIGHTS *
          (cell.lines[0]?.box.height ?? dayCell.lines[0]?.box.height ?? 0)
  );
  return fields.map((field) =>
    field.cell.columnIndex === titleField?.cell.columnIndex ? { ...field, role: "title" } : field
  );
}

function resolveDitto(cell, cells) {
  if (!isDitto(cell)) return cell;
  const above = cells.findLast(
    (other) =>
      other.columnIndex === cell.columnIndex && other.rowIndex < cell.rowIndex && !isDitto(other)
  );
  return above ?? cell;
}

/** A date cell can add days, a rain date or a deadline: "10日(金)(締切厳守13日)". */
function createExtraDrafts(dayCell, drafts) {
  const [firstMention, ...laterMentions] = findDates(dayCell.text);
  if (!firstMention) return [];
  const passage = { ...dayCell };
  return drafts.flatMap((draft) => {
    const { date, endDate: _endDate, ...fields } = draft;
    const shared = { ...fields, month: date.month };
    const listed = createDrafts(
      { ...firstMention, spans: firstMention.spans.slice(1) },
      passage,
      shared
    );
    return listed.concat(
      laterMentions.flatMap((mention) => {
        const lead = dayCell.text.slice(firstMention.end, mention.start);
        if (RAIN_DATE_HINT.test(lead)) return createRainDrafts(mention, passage, draft);
        const deadline = DEADLINE_WORD.test(lead) && {
          title: `${draft.title}の締め切り`,
          kind: "deadline",
          certainty: CERTAINTY.medium
        };
        return createDrafts(mention, passage, { ...shared, ...deadline });
      })
    );
  });
}

function readPanelDays(panel, context) {
  const findRole = createRoleFinder(panel);
  return panel.dayCells.map((dayCell) => {
    const contentCells = getContentCells(dayCell, panel);
    const weekdayCell =
      findWeekdayCell(dayCell, panel.cells) ??
      (contentCells[0]?.text.length === 1 && parseWeekday(contentCells[0].text) !== null
        ? contentCells[0]
        : null);
    const reading = {
      ...(readDay(dayCell) ?? UNREAD_DAY),
      ...(weekdayCell && readWeekday(weekdayCell)),
      headingMonth: findMonth(dayCell, panel) ?? context.month,
      step: dayCell.text === "" && !weekdayCell ? 0 : 1
    };
    const fields = assignRoles(
      contentCells.filter((cell) => cell !== weekdayCell),
      dayCell,
      findRole
    );
    return { dayCell, weekdayCell, reading, fields };
  });
}

function extractDay({ dayCell, reading, fields }, day, cells) {
  const titleCells = fields.filter(({ role }) => role === "title").map(({ cell }) => cell);
  const subRows =
    titleCells.length > 0 ? groupCells(titleCells, "rowIndex").map(([cell]) => cell) : [dayCell];
  const drafts = subRows.flatMap((subRow) => {
    const ownFields = fields.filter(({ cell }) => sharesRow(cell, subRow));
    const content = readFields(
      ownFields.map((field) => ({ ...field, cell: resolveDitto(field.cell, cells) }))
    );
    const times = findTimes(reading.remainder ?? "");
    return createDayDrafts({
      day: { ...day, endDate: reading.mention?.spans[0].endDate },
      titleTexts: content.titleTexts,
      details: { ...(times.startTime && times), ...content.details },
      passages: [...dayCell.rows, ...content.passages],
      itemsTitle: fields.find(({ role }) => role === "items")?.header.text
    });
  });
  if (reading.day !== null || !RAIN_DATE_HINT.test(dayCell.text))
    return [...drafts, ...createExtraDrafts(dayCell, drafts)];
  return findDates(dayCell.text).flatMap((mention) =>
    drafts.flatMap((draft) => createRainDrafts(mention, dayCell, draft))
  );
}

/** Extracts a table with one row a day: 日 | 曜 | 行事 | 持ち物, or 日にち | 行事 | 時間. */
export function extractDayTable(cells, context) {
  const dayColumns = findDayColumns(cells);
  if (dayColumns.length === 0) return null;
  const days = findPanels(cells, dayColumns).flatMap((panel) => readPanelDays(panel, context));
  const alignedDays = alignDays(
    days.map((day) => day.reading),
    context
  );
  const isRead = ({ role }) => role !== null;
  return {
    drafts: days.flatMap((day, index) => extractDay(day, alignedDays[index], cells)),
    usedCells: days.flatMap(({ dayCell, weekdayCell, fields }) => [
      dayCell,
      weekdayCell,
      ...fields
        .filter((field) => isRead(field) || field.cell.text.length <= MAX_HEADER_LENGTH / 2)
        .map(({ cell }) => cell)
    ])
  };
}
