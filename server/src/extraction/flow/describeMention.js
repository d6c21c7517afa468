import { CERTAINTY } from "../drafts.js";
import { findParagraphSubject, parseDeadline } from "../grammar/deadlines.js";
import {
  DATE_PLACEHOLDER,
  findRequestedItems,
  findUsedItems,
  isItemList
} from "../grammar/items.js";
import { findAnnouncedEvent, findListedEvent } from "../grammar/sentences.js";
import { isEventName } from "../grammar/titles.js";

// A clause is `{ before, after, paragraph }`: the sentence on each side of one date, and the
// paragraph up to the end of that sentence.

// In "9日の給食停止について", the date only modifies a noun.
const NOUN_MODIFIER = /^の(?!\d|午[前後]|朝|昼|放課後|予定)/;
const STATEMENT = /(?:ます|です)。?$/;
const DEFAULT_DEADLINE_TITLE = "締め切り";

/** Returns the draft fields of a deadline, titled as in 申込書の提出. */
export function describeDeadline({ before, after, paragraph }, section) {
  const { subject, items, action } = parseDeadline(before, after, paragraph);
  const name =
    subject ?? section.getSectionTopic()?.title ?? findParagraphSubject(paragraph) ?? items[0];
  const title = [name, action].filter(Boolean).join("の") || DEFAULT_DEADLINE_TITLE;
  const certainty = subject || (section.heading && action) ? CERTAINTY.medium : CERTAINTY.low;
  return { title, items, kind: "deadline", certainty };
}

/** A day to bring something is titled by its heading, or else by the items. Null without items. */
function describeItemRequest({ before, after }, heading) {
  const requestedItems = findRequestedItems(before + DATE_PLACEHOLDER + after);
  const items =
    requestedItems.length > 0 ? requestedItems : findUsedItems(DATE_PLACEHOLDER + after);
  if (items.length === 0) return null;
  const itemText = items.join("・");
  const certainty = heading || isItemList(itemText) ? CERTAINTY.medium : CERTAINTY.low;
  return { title: itemText, items, ...heading, certainty };
}

/** Returns the draft fields of the event on a sentence's date, or null when it names none. */
export function describeEvent(clause, section) {
  const { before, after } = clause;
  const { heading } = section;
  const topic = section.getSectionTopic();
  const title = findAnnouncedEvent(before, after);
  const isNamedEvent = title !== null && isEventName(title);
  const eventText = isNamedEvent ? title : before + after;
  if (topic && eventText.includes(topic.title)) return topic;
  if (isNamedEvent) return { title, certainty: CERTAINTY.medium };

  const itemRequest = describeItemRequest(clause, heading);
  if (itemRequest) return itemRequest;
  if (NOUN_MODIFIER.test(after)) return null;
  if (heading) {
    const isAboutHeading =
      STATEMENT.test(after) && (title === null || findListedEvent(heading.title));
    return { ...heading, certainty: isAboutHeading ? CERTAINTY.medium : CERTAINTY.low };
  }
  const fallbackTitle = title ?? findListedEvent(before + after);
  return fallbackTitle ? { title: fallbackTitle, certainty: CERTAINTY.low } : null;
}
