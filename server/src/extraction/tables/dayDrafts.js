import { CERTAINTY, createAlignedDraft, joinNoteParts } from "../drafts.js";
import { parseActivities } from "../grammar/activities.js";
import { findDates, replaceDates } from "../grammar/dates.js";
import { removeBrackets } from "../grammar/phrases.js";
import { joinPassages } from "../text/passages.js";

// With these words, a later date is a deadline or a start: "申込 18日まで提出"
const NOT_A_PERIOD = /締|〆|提出|開始|始ま/;
// What is left of a range without its dates: "( 〜 )", "( まで)"
const EMPTY_RANGE = /\([〜 ]*(?:まで)?\)|〜 /g;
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
  return replaceDates(text, " ").replace(EMPTY_RANGE, " ");
}

/** Returns the activities of a day's title cells. A day with only items gets one for them. */
function listActivities({ titleTexts, columnItems, itemsTitle }) {
  const { activities, details, isCancelled } = parseActivities(titleTexts.map(removeDates));
  const hasItems = details.items.length > 0 || columnItems.length > 0;
  if (activities.length > 0 || !hasItems || isCancelled) return activities;
  return [{ title: itemsTitle, items: details.items, certainty: CERTAINTY.medium }];
}

/**
 * Creates the drafts of one day of a table. `day` is a result of alignDays, `titleTexts` has one
 * text for each event, and `details` holds the draft fields that other columns supply. A day with
 * items and no event is titled `itemsTitle`.
 */
export function createDayDrafts({
  day,
  titleTexts,
  details = {},
  passages,
  itemsTitle = DEFAULT_ITEMS_TITLE
}) {
  const { items: columnItems = [], note: columnNote, ...columnFields } = details;
  return listActivities({ titleTexts, columnItems, itemsTitle }).map((activity, index) => {
    const ownText = titleTexts.find((text) => text.includes(removeBrackets(activity.title))) ?? "";
    const span = { date: day.date, endDate: day.endDate ?? findEndDate(ownText, day.date) };
    // Except for the note, the other columns describe the day's first event.
    const firstEventFields =
      index === 0 ? { ...columnFields, items: [...activity.items, ...columnItems] } : {};
    return createAlignedDraft(span, joinPassages(passages, " "), {
      ...activity,
      ...firstEventFields,
      note: joinNoteParts([activity.note, columnNote]),
      certainty: Math.min(day.certainty, activity.certainty ?? CERTAINTY.high)
    });
  });
}
