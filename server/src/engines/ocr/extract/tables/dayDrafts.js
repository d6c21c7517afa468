import { CERTAINTY, createDrafts, joinNoteParts } from "../drafts.js";
import { parseActivities } from "../grammar/activities.js";
import { findDates, replaceDates } from "../grammar/dates.js";
import { removeBrackets } from "../grammar/phrases.js";
import { joinPassages } from "../text/passages.js";

const NOT_A_PERIOD = /締|〆|提出|開始|始ま/;
const DEFAULT_ITEMS_TITLE = "持ち物";

/** A title cell can extend its own day: "宿泊学習 〜6/18", "面談週間 6/14〜6/18". */
function findEndDate(text, date) {
  const [mention] = findDates(text);
  if (!mention) return null;
  const [span] = mention.spans;
  if (span.endDate) return span.date.day === date.day ? span.endDate : null;
  const isEnd = text[mention.start - 1] === "〜" || text.startsWith("まで", mention.end);
  return isEnd && !NOT_A_PERIOD.test(text) ? span.date : null;
}

function removeDates(text) {
  return replaceDates(text, " ").replace(/\([〜 ]*(?:まで)?\)|〜 /g, " ");
}

/**
 * Creates the drafts of one day of a table. `day` is a result of alignDays, `titleTexts` has one
 * text for each event, and `details` holds the draft fields that other columns supply. A day with
 * items and no event is titled `itemsTitle`.
 */
export function createDayDrafts({ day, titleTexts, details = {}, passages, itemsTitle }) {
  const { items = [], note, ...otherDetails } = details;
  const {
    activities,
    details: cellDetails,
    isCancelled
  } = parseActivities(titleTexts.map(removeDates));
  const looseItems = [...cellDetails.items, ...items];
  if (activities.length === 0 && looseItems.length > 0 && !isCancelled) {
    activities.push({
      title: itemsTitle ?? DEFAULT_ITEMS_TITLE,
      items: cellDetails.items,
      certainty: CERTAINTY.medium
    });
  }
  return activities.flatMap((activity, index) => {
    const ownText = titleTexts.find((text) => text.includes(removeBrackets(activity.title))) ?? "";
    const span = { date: day.date, endDate: day.endDate ?? findEndDate(ownText, day.date) };
    return createDrafts({ spans: [span], text: "" }, joinPassages(passages, " "), {
      ...activity,
      ...(index === 0 && { ...otherDetails, items: [...activity.items, ...items] }),
      note: joinNoteParts([activity.note, note]),
      certainty: Math.min(day.certainty, activity.certainty ?? 1)
    });
  });
}
