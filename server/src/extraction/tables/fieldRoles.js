import { findAudience } from "../grammar/audience.js";
import { findRequestedItems, isItemList, parseItemField } from "../grammar/items.js";
import { findTimes } from "../grammar/times.js";
import { joinTexts, removeNoise } from "../text/passages.js";
import { joinItemRows, joinTitleRows } from "./wrappedCell.js";

// A field is `{ cell, role }`: a cell that describes a day, and what it holds (null when unknown).

// The role of a table column or row, by its header. The first match wins.
const ROLE_HEADERS = [
  ["title", /行事|ぎょうじ/],
  // Dismissal times, lesson counts, homework, periods, grades and weekdays
  [
    "ignored",
    /下校|げこう|降園|時数|時間数|校時|時間目|宿題|しゅくだい|担当|献立|^\d$|^\d年$|^曜日?$/
  ],
  ["items", /[持特待]ち?物|も.もの|持ちもの|準備|じゅんび|用意|持参|提出物|[持も]ってくる[物も]/],
  ["lunchBox", /^お?(?:弁当|べんとう)$/],
  ["ignored", /^(?:給食|きゅうしょく|バス|部活動?|清掃)$/],
  ["title", /予定|よてい|内容|活動|事業|イベント|項目/],
  ["time", /時間|時刻|集合/],
  ["audience", /対象|学年|クラス/],
  ["note", /場所|会場|備考|連絡|れんらく|その他|お知らせ|メモ/]
];
// "○" or "要" in a 弁当 column
const CIRCLE = /^[○〇◯Oo0要]$/;

export function getHeaderRole(text) {
  return ROLE_HEADERS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

const readItems = (cell) => parseItemField(joinItemRows(removeNoise(cell.rows), cell.box));

/** A cell under no known header counts only as an item list, or as a range of times. */
function readUnlabeledDetail(cell) {
  const text = joinTexts(cell.rows, " ");
  if (isItemList(text)) return { items: readItems(cell) };
  const times = findTimes(text);
  return times.endTime || text.includes("〜") ? times : {};
}

/** Returns the draft fields of a cell that is not a title. */
function readDetail({ cell, role }) {
  if (role === null) return readUnlabeledDetail(cell);
  if (role === "items") return { items: readItems(cell) };
  if (role === "lunchBox") return CIRCLE.test(cell.text) ? { items: ["お弁当"] } : {};
  if (role === "audience") return { audience: findAudience(cell.text) };
  const times = findTimes(joinTexts(cell.rows, " "));
  if (times.startTime) return times;
  return {
    items: findRequestedItems(cell.text),
    note: removeNoise(cell.rows).length > 0 ? cell.text : null
  };
}

/** Reads the fields of one day into the arguments of createDayDrafts. */
export function readFields(allFields) {
  const fields = allFields.filter(({ cell, role }) => cell.text !== "" && role !== "ignored");
  const titleTexts = fields
    .filter(({ role }) => role === "title")
    .flatMap(({ cell }) => joinTitleRows(removeNoise(cell.rows), cell.box));
  const details = fields.filter(({ role }) => role !== "title").map(readDetail);
  return {
    titleTexts,
    details: {
      ...Object.assign({}, ...details),
      items: details.flatMap((detail) => detail.items ?? []),
      note: details.flatMap((detail) => detail.note ?? []).join(" ")
    },
    passages: fields.flatMap(({ cell }) => cell.rows)
  };
}
