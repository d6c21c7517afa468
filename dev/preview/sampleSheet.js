import { addBusinessDays } from "date-fns/addBusinessDays";
import { format } from "date-fns/format";

import { WEEKDAY_NAMES } from "../../utils/dates";

const PHOTO_WIDTH = 1500;
const PHOTO_HEIGHT = 2000;
const PAPER = { x: 110, y: 95, width: 1280, height: 1810 };
const LEFT = 220;
const RIGHT = 1280;
const INK_COLOR = "#26221F";
const FONT_FAMILIES = '"Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic", sans-serif';
const REIWA_OFFSET = 2018;

const SCHEDULE = [
  { weekdayOffset: 2, title: "遠足", items: "水筒・お弁当・レジャーシート" },
  { weekdayOffset: 5, title: "身体測定", items: "体操服" },
  { weekdayOffset: 8, title: "保育参観", items: "スリッパ・名札" },
  { weekdayOffset: 12, title: "誕生会", items: "13:30降園" },
  { weekdayOffset: 15, title: "避難訓練", items: "防災ずきん" }
];

function formatSchoolDay(today, weekdayOffset) {
  const day = addBusinessDays(today, weekdayOffset);
  return `${format(day, "M月d日")}(${WEEKDAY_NAMES[day.getDay()]})`;
}

function drawText(context, text, x, y, { size = 36, weight = "normal", align = "left" } = {}) {
  context.font = `${weight} ${size}px ${FONT_FAMILIES}`;
  context.textAlign = align;
  context.fillStyle = INK_COLOR;
  context.fillText(text, x, y);
}

function drawPaperOnDesk(context) {
  const deskGradient = context.createLinearGradient(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  deskGradient.addColorStop(0, "#9A6F48");
  deskGradient.addColorStop(1, "#6B4829");
  context.fillStyle = deskGradient;
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);

  context.save();
  context.shadowColor = "rgba(0, 0, 0, 0.4)";
  context.shadowBlur = 40;
  context.shadowOffsetY = 12;
  context.fillStyle = "#FBFAF6";
  context.fillRect(PAPER.x, PAPER.y, PAPER.width, PAPER.height);
  context.restore();
}

function drawScheduleTable(context, today, top) {
  const rowHeight = 96;
  const columnEdges = [LEFT, 500, 730, RIGHT];
  const rows = [
    ["日付", "行事", "持ち物など"],
    ...SCHEDULE.map((row) => [formatSchoolDay(today, row.weekdayOffset), row.title, row.items])
  ];

  context.fillStyle = "#F6E9E6";
  context.fillRect(LEFT, top, RIGHT - LEFT, rowHeight);
  context.strokeStyle = INK_COLOR;
  context.lineWidth = 3;
  rows.forEach((cells, rowIndex) => {
    const y = top + rowIndex * rowHeight;
    cells.forEach((text, columnIndex) => {
      const x = columnEdges[columnIndex];
      context.strokeRect(x, y, columnEdges[columnIndex + 1] - x, rowHeight);
      drawText(context, text, x + 22, y + 62);
    });
  });
}

function drawSheet(today) {
  const canvas = document.createElement("canvas");
  const context = Object.assign(canvas, { width: PHOTO_WIDTH, height: PHOTO_HEIGHT }).getContext(
    "2d"
  );
  const issueDate = `令和${today.getFullYear() - REIWA_OFFSET}年${format(today, "M月d日")}`;
  const headingStyle = { size: 42, weight: "bold" };

  drawPaperOnDesk(context);
  drawText(context, issueDate, RIGHT, 230, { align: "right" });
  drawText(context, "ひばりが丘保育園", RIGHT, 285, { align: "right" });
  drawText(context, "園だより", PHOTO_WIDTH / 2, 440, {
    size: 88,
    weight: "bold",
    align: "center"
  });
  drawText(context, "子どもたちの元気な声が、毎日園庭に響いています。", LEFT, 560);
  drawText(context, "これからの行事をお知らせしますので、ご確認ください。", LEFT, 620);
  drawText(context, "行事予定", LEFT, 750, headingStyle);
  drawScheduleTable(context, today, 790);
  drawText(context, "お願い", LEFT, 1490, headingStyle);
  drawText(context, `参加申込書は${formatSchoolDay(today, 4)}までに提出してください。`, LEFT, 1570);
  drawText(context, `${formatSchoolDay(today, 10)}の工作で使いますので、`, LEFT, 1630);
  drawText(context, "空き箱を持たせてください。", LEFT, 1690);
  return canvas.toDataURL("image/jpeg", 0.9);
}

const urisByDate = new Map();

/** Returns a photographed newsletter whose events follow today's date. */
export function getSampleSheetUri() {
  const today = new Date();
  const key = today.toDateString();
  if (!urisByDate.has(key)) urisByDate.set(key, drawSheet(today));
  return urisByDate.get(key);
}
