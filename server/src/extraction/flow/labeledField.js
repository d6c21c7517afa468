import { CERTAINTY, createDrafts, createRainDateDrafts } from "../drafts.js";
import { parseActivities } from "../grammar/activities.js";
import { findAudience } from "../grammar/audience.js";
import { RAIN_DATE_HINT, findDates, replaceDates } from "../grammar/dates.js";
import { parseItemField } from "../grammar/items.js";
import { LEADING_REMARK_MARK, isSentence } from "../grammar/phrases.js";
import { findTimes } from "../grammar/times.js";
import { EVENT_WORDS } from "../vocabulary/words.js";
import { extractDatedLine } from "./datedLine.js";
import { extractProse } from "./prose.js";

// Decorative type is often unreadable, but the date and the details still save the parent typing.
const UNREAD_TOPIC = { title: "行事", certainty: CERTAINTY.low };

function extractDateField({ value }, passage, section) {
  const [mention, ...laterMentions] = findDates(value);
  if (!mention) return [];
  const topic = section.takeFieldTopic();
  // Under a label such as 日程, each row may name its own event.
  const { activities } = parseActivities([replaceDates(value, " ")]);
  const isOwnTitle = ({ title, kind }) => !topic || (kind === "event" && EVENT_WORDS.has(title));
  if (activities.some(isOwnTitle)) return extractDatedLine({ ...passage, text: value }, section);
  const fields = { ...(topic ?? UNREAD_TOPIC), ...findTimes(value), month: section.month };
  const events = createDrafts(mention, passage, fields);
  const laterDrafts = laterMentions.flatMap((laterMention) =>
    RAIN_DATE_HINT.test(value.slice(mention.end, laterMention.start))
      ? createRainDateDrafts(laterMention, passage, events[0])
      : createDrafts(laterMention, passage, fields)
  );
  return [...events, ...laterDrafts];
}

function extractRainDateField({ value }, passage, section) {
  const event = section.events.at(-1);
  if (!event) return [];
  section.addNote(passage.text.replace(LEADING_REMARK_MARK, ""));
  return findDates(value).flatMap((mention) => createRainDateDrafts(mention, passage, event));
}

function extractDeadlineField({ word, value }, passage, section) {
  const [mention] = findDates(value);
  if (!mention) return [];
  const topic = section.getTopic();
  const title = topic ? `${topic.title} ${word}` : word;
  return createDrafts(mention, passage, {
    ...topic,
    title,
    kind: "deadline",
    month: section.month
  });
}

/** Extracts one field of a notice. 日時 creates the event; 持ち物, 時間 and 場所 add to it. */
export function extractLabeledField(label, passage, section) {
  const { name, word, value } = label;
  if (name === "date") return extractDateField(label, passage, section);
  if (name === "rainDate") return extractRainDateField(label, passage, section);
  if (name === "deadline") return extractDeadlineField(label, passage, section);
  if (name === "other" && isSentence(value)) {
    return extractProse({ ...passage, text: value }, section);
  }

  if (name === "items") section.addItems(parseItemField(value), passage);
  if (name === "time") section.setTimes(findTimes(value));
  if (name === "location" && value) section.addNote(`${word}:${value}`);
  if (name === "audience") section.setAudience(findAudience(value));
  return [];
}
