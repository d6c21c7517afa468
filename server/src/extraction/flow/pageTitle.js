import { calculateMedian } from "../../collections.js";
import { CERTAINTY } from "../drafts.js";
import { containsDate } from "../grammar/dates.js";
import { getHeadingTopic } from "../grammar/headings.js";
import { hasDateLabel, parseLabel } from "../grammar/labels.js";
import { isSentence, splitSentences } from "../grammar/phrases.js";
import { findAnnouncedEvent } from "../grammar/sentences.js";
import { containsEventName, isEventName } from "../grammar/titles.js";
import { isIllegible, trimIllegibleEnds } from "../text/legibility.js";
import { getLineHeight } from "../text/passages.js";
import { correctText } from "../vocabulary/correctText.js";
import { EVENT_WORDS } from "../vocabulary/words.js";

// Relative to the height of body text.
const MIN_DISPLAY_HEIGHT_RATIO = 1.25;
const MIN_POSTER_HEIGHT_RATIO = 2;

const MIN_POSTER_TITLE_LENGTH = 3;
// "園だより", "6月の予定": the page is about many events.
const NEWSLETTER_TITLE = /だより|通信|月号|行事予定|月の予定/;
// "遠足のお知らせ", "運動会について"
const NOTICE_TITLE = /の(?:お知らせ|おしらせ|ご案内|御案内|ご連絡|実施$|開催$)|について/;
const WORD = /[ぁ-ヶー一-龠]{2}|[A-Za-z]{4}/;
// "下記のとおり", "次の日程で"
const AS_FOLLOWS = /(?:下記|以下|次|左記|標記)の?(?:とおり|通り|ように|日程で|要領で)、?/g;
// "夏祭りを開催します"
const HOLDING_STATEMENT = /[をが]開催(?:し|いたし|され)ます/;

function isTitleText(text) {
  const isOtherText = isSentence(text) || parseLabel(text) || containsDate(text);
  return !isOtherText && WORD.test(getHeadingTopic(text) ?? "");
}

const isEventTitle = (text) => NOTICE_TITLE.test(text) || containsEventName(text);

function isDisplayTitle(passage, bodyHeight) {
  const { text } = passage;
  if (!isTitleText(text) || isIllegible(text, passage)) return false;
  const heightRatio = getLineHeight(passage) / bodyHeight;
  if (heightRatio >= MIN_POSTER_HEIGHT_RATIO) return text.length >= MIN_POSTER_TITLE_LENGTH;
  return NOTICE_TITLE.test(text) || (heightRatio >= MIN_DISPLAY_HEIGHT_RATIO && isEventTitle(text));
}

function removeClipArt(passage) {
  const text = trimIllegibleEnds(passage);
  return isEventName(text) && !isEventName(passage.text) ? { ...passage, text } : passage;
}

const createTitleTopic = (passage) => ({
  title: getHeadingTopic(passage.text),
  titlePassage: passage
});

/** Orders the names of events first, and then larger type first. */
function compareTitles(first, second) {
  const eventOrder = Number(isEventTitle(second.text)) - Number(isEventTitle(first.text));
  return eventOrder || getLineHeight(second) - getLineHeight(first);
}

/** Finds a title in large type, or in the wording of a notice, above the body text. */
function findDisplayTitle(passages) {
  const bodyHeight = calculateMedian(passages.map(getLineHeight));
  // The heading of a later article is not the title of the page.
  const firstArticle = passages.find(({ text }) => isSentence(text) && containsDate(text));
  const firstDateLabel = passages.find(({ text }) => hasDateLabel(text));
  const bodyTop = Math.min(firstArticle?.box.y ?? Infinity, firstDateLabel?.box.y ?? Infinity);
  const [titlePassage] = passages
    .filter(({ box }) => box.y < bodyTop)
    .map(removeClipArt)
    .filter((passage) => isDisplayTitle(passage, bodyHeight))
    .sort(compareTitles);
  return titlePassage && createTitleTopic(titlePassage);
}

/** Finds the event in a sentence such as "下記のとおり運動会を行います". */
function findAnnouncedTitle(passages) {
  const isAnnouncement = (text) =>
    text.search(AS_FOLLOWS) !== -1 || (HOLDING_STATEMENT.test(text) && !containsDate(text));
  const titlePassage = passages.find(({ text }) => isAnnouncement(text));
  if (!titlePassage) return null;
  const sentence = splitSentences(titlePassage.text).find(isAnnouncement) ?? "";
  const title = findAnnouncedEvent("", sentence.replace(AS_FOLLOWS, ""));
  return title && { title, titlePassage };
}

/** On a flyer with a 日時 field and no larger type, the title is the first name of an event. */
function findFirstEventName(passages) {
  const fieldIndex = passages.findIndex(({ text }) => hasDateLabel(text));
  if (fieldIndex === -1) return null;
  const titlePassage = passages
    .slice(0, fieldIndex)
    .find(({ text }) => isTitleText(text) && isEventName(text));
  return titlePassage && createTitleTopic(titlePassage);
}

/** Returns the topic of the one event that a notice or a poster is about, or null. */
export function findPageTitle(passages) {
  const topic =
    findDisplayTitle(passages) ?? findAnnouncedTitle(passages) ?? findFirstEventName(passages);
  const isNewsletter = passages.some(
    ({ text }) => NEWSLETTER_TITLE.test(text) && !isSentence(text)
  );
  if (!topic || isNewsletter) return null;
  // Large type that names no event may be a slogan or the name of a newsletter.
  const { text: correctedTitle } = correctText(topic.title, topic.titlePassage, EVENT_WORDS);
  const isCertain =
    containsEventName(correctedTitle) ||
    NOTICE_TITLE.test(topic.titlePassage.text) ||
    isSentence(topic.titlePassage.text);
  return { ...topic, certainty: isCertain ? CERTAINTY.medium : CERTAINTY.low };
}
