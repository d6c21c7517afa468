import { shiftMonth } from "../dates/calendar.js";
import { CERTAINTY, createDrafts, createRainDateDrafts } from "../drafts.js";
import { findAudience } from "../grammar/audience.js";
import { findDates, isBareDay } from "../grammar/dates.js";
import { findParagraphSubject, isDeadline, parseDeadline } from "../grammar/deadlines.js";
import {
  DATE_PLACEHOLDER,
  findNegatedItems,
  findRequestedItems,
  findUsedItems,
  isItemList
} from "../grammar/items.js";
import { splitSentences } from "../grammar/phrases.js";
import {
  findAnnouncedEvent,
  findListedEvent,
  isIgnoredDate,
  isRainDate
} from "../grammar/sentences.js";
import { findTimes } from "../grammar/times.js";
import { isEventName } from "../grammar/titles.js";
import { isIndentedBelow } from "../text/boxes.js";

const MAX_CONTEXT_LENGTH = 300;
const STANDING_REQUEST = /毎[日週朝]|のある日|いつも|日頃/;
const REMARK = /^[※*(]|^当日/;
const BARE_DAY_PARTICLE = /^(?:[にはが、]|です|から|より|まで|の[^ぁ-ん]|\d|午[前後])/;
// In "9日の給食停止について", the date only modifies a noun.
const NOUN_MODIFIER = /^の(?!\d|午[前後]|朝|昼|放課後|予定)/;
const NEXT_MONTH = /来月の?$/;
const STATEMENT = /(?:ます|です)。?$/;
const MEETING_TIME = /集合|開始|開演|から|までに(?:登[園校]|お越し)/;

function describeDeadline({ before, after, paragraph }, section) {
  const { subject, items, action } = parseDeadline(before, after, paragraph);
  const topic =
    section.heading?.title ?? section.pageTitle?.title ?? findParagraphSubject(paragraph);
  const name = subject ?? topic ?? items[0];
  const title = name ? [name, action].filter(Boolean).join("の") : (action ?? "締め切り");
  const certainty = subject || (section.heading && action) ? CERTAINTY.medium : CERTAINTY.low;
  return { title, items, kind: "deadline", certainty };
}

function describeEvent({ before, after }, section) {
  const topic = section.heading ?? section.pageTitle;
  const title = findAnnouncedEvent(before, after);
  const isNamedEvent = title !== null && isEventName(title);
  if (topic && (isNamedEvent ? title : before + after).includes(topic.title)) return topic;
  if (isNamedEvent) return { title, certainty: CERTAINTY.medium };
  const requestedItems = findRequestedItems(before + DATE_PLACEHOLDER + after);
  const items =
    requestedItems.length > 0 ? requestedItems : findUsedItems(DATE_PLACEHOLDER + after);
  if (items.length > 0) {
    const certainty =
      section.heading || isItemList(items.join("・")) ? CERTAINTY.medium : CERTAINTY.low;
    return { title: items.join("・"), items, ...section.heading, certainty };
  }
  if (NOUN_MODIFIER.test(after)) return null;
  if (section.heading) {
    const isAboutHeading =
      STATEMENT.test(after) && (title === null || findListedEvent(section.heading.title));
    return { ...section.heading, certainty: isAboutHeading ? CERTAINTY.medium : CERTAINTY.low };
  }
  const fallbackTitle = title ?? findListedEvent(before + after);
  return fallbackTitle ? { title: fallbackTitle, certainty: CERTAINTY.low } : null;
}

function extractMention(mention, sentence, section, month) {
  const before = sentence.text.slice(0, mention.start);
  const after = sentence.text.slice(mention.end);
  const clause = { before, after, paragraph: sentence.precedingText };
  const { date, endDate } = mention.spans[0];
  if (isIgnoredDate(before, after)) return [];
  if (isRainDate(before)) {
    const event = section.events.at(-1);
    return event ? createRainDateDrafts(mention, sentence, event) : [];
  }
  const isNextMonth = month !== null && NEXT_MONTH.test(before);
  const shared = { month: isNextMonth ? shiftMonth(month, 1) : month, isMonthImplied: true };
  if (!endDate && isDeadline(before, after)) {
    return createDrafts(mention, sentence, { ...shared, ...describeDeadline(clause, section) });
  }
  const event = describeEvent(clause, section);
  // 1日 and 3日 are also durations, so a bare day needs a sentence that clearly names an event.

  if (!event || (isBareDay(date) && !BARE_DAY_PARTICLE.test(after))) return [];
  if (event.certainty === CERTAINTY.low && isBareDay(date)) return [];
  const details = { audience: findAudience(event.title), ...findTimes(after) };
  return createDrafts(mention, sentence, { ...shared, ...details, ...event });
}

function applyDetails(sentence, section) {
  const { text } = sentence;
  if (!STANDING_REQUEST.test(text)) section.addItems(findRequestedItems(text), sentence);
  if (MEETING_TIME.test(text)) section.setTimes(findTimes(text));
  section.removeItems(findNegatedItems(text));
}

/** Extracts events and deadlines from sentences, and gives later sentences' details to them. */
export function extractProse(passage, section) {
  // Without a common heading, a new paragraph is about something else than the dates above it.
  const hasTopic = section.heading ?? section.pageTitle;
  const { datedLine } = section.previous;
  const followsEvent =
    REMARK.test(passage.text) || (datedLine && isIndentedBelow(datedLine.passage.box, passage.box));
  if (!hasTopic && !followsEvent) section.events = [];
  const drafts = [];
  let month = section.month;
  let precedingText = "";
  for (const text of splitSentences(passage.text)) {
    precedingText = (precedingText + text).slice(-MAX_CONTEXT_LENGTH);
    const sentence = { ...passage, text, precedingText };
    const mentions = findDates(text);
    const sentenceDrafts = mentions.flatMap((mention) => {
      month = mention.spans.at(-1).date.month ?? month;
      const mentionDrafts = extractMention(mention, sentence, section, month);
      section.setEvents(mentionDrafts);
      return mentionDrafts;
    });
    const hasEvent = sentenceDrafts.some(({ kind }) => kind === "event");
    if (mentions.length === 0 || hasEvent) applyDetails(sentence, section);
    drafts.push(...sentenceDrafts);
  }
  return drafts;
}
