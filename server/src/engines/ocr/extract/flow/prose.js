import { CERTAINTY, createDrafts, createRainDrafts } from "../drafts.js";
import { findAudience } from "../grammar/audience.js";
import { findDates } from "../grammar/dates.js";
import { findNegatedItems, findRequestedItems } from "../grammar/items.js";
import { splitSentences } from "../grammar/phrases.js";
import { findAnnouncedEvent, findListedEvent, isDeadline } from "../grammar/sentences.js";
import { isIgnoredDate, isRainDate, parseDeadline } from "../grammar/sentences.js";
import { findTimes } from "../grammar/times.js";
import { endsLikeEvent } from "../vocabulary/words.js";

function describeDeadline(before, after, section) {
  const { title, items, action } = parseDeadline(before, after);
  if (title) return { title, items, kind: "deadline", certainty: CERTAINTY.medium };
  const topic = section.events.at(-1) ?? section.getTopic();
  const suffix = action ?? "締め切り";
  return {
    title: topic ? `${topic.title}の${suffix}` : suffix,
    kind: "deadline",
    certainty: CERTAINTY.low
  };
}

function describeEvent(before, after, section) {
  const { heading } = section;
  const title = findAnnouncedEvent(before, after);
  if (heading && (title ?? before + after).includes(heading.title)) {
    return { ...heading, certainty: CERTAINTY.high };
  }
  if (title && (endsLikeEvent(title) || !heading)) {
    return { title, certainty: endsLikeEvent(title) ? CERTAINTY.medium : CERTAINTY.low };
  }
  if (heading) return { ...heading, certainty: title ? CERTAINTY.medium : CERTAINTY.low };
  const [item] = findRequestedItems(`${before}当日${after}`);
  const fallbackTitle = findListedEvent(before + after) ?? item;
  return fallbackTitle ? { title: fallbackTitle, certainty: CERTAINTY.low } : null;
}

function extractMention(mention, sentence, section, month) {
  const before = sentence.text.slice(0, mention.start);
  const after = sentence.text.slice(mention.end);
  const { date } = mention.spans[0];
  const isWeakDate = date.month === null && date.weekday === null;
  if (isIgnoredDate(after) || (isWeakDate && date.day === 1 && !/^(?:に|まで)/.test(after)))
    return [];
  if (isRainDate(before)) {
    const event = section.events.at(-1);
    return event ? createRainDrafts(mention, sentence, event) : [];
  }
  const isRange = mention.spans[0].endDate !== null;
  if (!isRange && isDeadline(before, after)) {
    return createDrafts(mention, sentence, { month, ...describeDeadline(before, after, section) });
  }
  const event = describeEvent(before, after, section);
  if (!event) return [];
  const details = { month, audience: findAudience(event.title), ...findTimes(after) };
  return createDrafts(mention, sentence, { ...details, ...event });
}

/** Extracts events and deadlines from sentences, and gives later sentences' items to them. */
export function extractProse(passage, section) {
  const drafts = [];
  let month = section.month;
  for (const text of splitSentences(passage.text)) {
    const sentence = { ...passage, text };
    const mentions = findDates(text);
    const sentenceDrafts = mentions.flatMap((mention) => {
      month = mention.spans.at(-1).date.month ?? month;
      const mentionDrafts = extractMention(mention, sentence, section, month);
      section.setEvents(mentionDrafts);
      return mentionDrafts;
    });
    const isAboutEvent =
      mentions.length === 0 || sentenceDrafts.some(({ kind }) => kind === "event");
    if (isAboutEvent && !/毎日|毎週|毎朝/.test(text))
      section.addItems(findRequestedItems(text), sentence);
    section.removeItems(findNegatedItems(text));
    drafts.push(...sentenceDrafts);
  }
  return drafts;
}
