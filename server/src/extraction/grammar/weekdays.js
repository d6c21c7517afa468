export const DAYS_PER_WEEK = 7;
export const SCHOOL_DAYS_PER_WEEK = 5;

// Indexed from Sunday. The first character is the weekday; the rest are what OCR mistakes it for.
const WEEKDAY_CHARACTERS = [
  "日曰目旦",
  "月用有朋",
  "火炎人大灭",
  "水氷永求",
  "木本未末森",
  "金全侖釜",
  "土士寺圭上二+±"
];
const WEEKDAY_READINGS = ["にち", "げつ", "か", "すい", "もく", "きん", "ど"];
const WEEKDAY_DECORATION = /[()\s・、:]|曜日?|ようび|祝日?|振?休/g;

/** Returns 0 (Sunday) to 6 when the whole text is a weekday, such as 水, (月祝) or 金曜日. */
export function parseWeekday(text) {
  const name = text.replace(WEEKDAY_DECORATION, "");
  if (WEEKDAY_READINGS.includes(name)) return WEEKDAY_READINGS.indexOf(name);
  if (name.length !== 1) return null;
  const weekday = WEEKDAY_CHARACTERS.findIndex((characters) => characters.includes(name));
  return weekday === -1 ? null : weekday;
}

export const isWeekday = (text) => parseWeekday(text) !== null;
