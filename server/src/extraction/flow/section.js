import { CERTAINTY, addDraftItems, flagDraft, joinNoteParts } from "../drafts.js";
import { containsEventName, isEventName } from "../grammar/titles.js";
import { isDirectlyBelow } from "../text/boxes.js";

const MAX_MONTH_ADVANCE = 3;
const MAX_TITLE_GAP_IN_LINE_HEIGHTS = 2.5;
const MIN_LIST_ROW_COUNT = 3;
// Bounds the work for each following detail: a month of dates for one event.
const MAX_EVENT_COUNT = 31;

// A topic is the draft fields that name an event for dates printed without a title:
// `{ title, titlePassage }`, with a `certainty` when it is not high.

const createTopic = (passage, certainty) => ({
  title: passage.text,
  titlePassage: passage,
  certainty
});

/** The state of reading one section of text: its heading, its month and its latest events. */
export class Section {
  /** The events that a following time, item list or rain date belongs to. */
  events = [];
  /** `{ items, passage }` lists printed before any event of the section. */
  pendingItems = [];
  /** The titles that 日時 fields have taken. */
  usedFieldTitles = [];
  /** The drafts of each dated line. */
  datedRows = [];
  /**
   * What the previous paragraph passes on to this one. Each field is optional:
   *   label      a result of parseLabel, with the `box` of the field so far
   *   caption    a short passage that may be the title of the next date
   *   datedLine  `{ mention, passage, lastBox, hasTitle }`; `lastBox` is that of its latest line
   */
  carryOver = {};

  /**
   * `heading` and `pageTitle` are topics or null. `isSchedule` is true under a month heading, and
   * `listsBirthdays` under a heading of children's birthdays.
   */
  constructor({ heading = null, pageTitle, month, isSchedule = false, listsBirthdays = false }) {
    this.isSchedule = isSchedule;
    this.listsBirthdays = listsBirthdays;
    this.heading = heading;
    this.pageTitle = pageTitle;
    this.month = month;
  }

  /** Returns the topic of the whole section, or null. */
  getSectionTopic() {
    return this.heading ?? this.pageTitle;
  }

  /** Returns the topic for a date printed without a title, or null. */
  getTopic() {
    const { caption } = this.carryOver;
    if (caption && isEventName(caption.text)) return createTopic(caption, CERTAINTY.medium);
    return this.getSectionTopic();
  }

  /** Returns the topic for a 日時 field. A second one is probably about another event. */
  takeFieldTopic() {
    const { caption } = this.carryOver;
    const topic = this.getTopic();
    const isUsed = this.usedFieldTitles.includes(topic?.title);
    this.usedFieldTitles.push(topic?.title);
    if (topic && !isUsed) return topic;
    if (caption) return createTopic(caption, CERTAINTY.low);
    return topic && flagDraft(topic);
  }

  /** Tells whether the previous line was a date without a title, and `box` is the line under it. */
  awaitsTitleAt(box) {
    const { datedLine } = this.carryOver;
    if (!datedLine || datedLine.hasTitle) return false;
    return isDirectlyBelow(datedLine.lastBox, box, MAX_TITLE_GAP_IN_LINE_HEIGHTS);
  }

  /** A list may print a month only when it changes. An earlier month is a row out of order. */
  advanceMonth(printedMonth) {
    if (printedMonth === null) return;
    const monthsAhead = (printedMonth - this.month + 12) % 12;
    if (this.month === null || monthsAhead <= MAX_MONTH_ADVANCE) this.month = printedMonth;
  }

  /** Makes the drafts' events current. Further dates of the current event join it. */
  setEvents(drafts) {
    const events = drafts.filter((draft) => draft.kind === "event");
    if (events.length === 0) return;
    const isSameEvent = events[0].title === this.events[0]?.title;
    this.events = isSameEvent
      ? [...new Set([...this.events, ...events])].slice(-MAX_EVENT_COUNT)
      : events;
  }

  addItems(items, passage) {
    if (items.length === 0) return;
    if (this.events.length === 0) this.pendingItems.push({ items, passage });
    for (const event of this.events) addDraftItems(event, items, passage);
  }

  /** Items under a heading such as 遠足について belong to that event, wherever its date is. */
  attachPendingItems(drafts) {
    const topic = this.getSectionTopic();
    if (!topic) return;
    const events = drafts.filter(
      ({ kind, title }) => kind === "event" && title.includes(topic.title)
    );
    for (const { items, passage } of this.pendingItems) {
      for (const event of events) addDraftItems(event, items, passage);
    }
  }

  /** Outside a list, the words beside a date are as often a remark or a caption as a title. */
  flagIsolatedRows() {
    if (this.isSchedule || this.datedRows.length >= MIN_LIST_ROW_COUNT) return;
    for (const draft of this.datedRows.flat()) {
      const hasOwnTitle = draft.kind === "event" && !draft.titlePassage;
      if (hasOwnTitle && !containsEventName(draft.title)) draft.isPossibleRemark = true;
    }
  }

  removeItems(items) {
    for (const event of this.events) {
      event.items = event.items.filter((item) => !items.includes(item));
    }
  }

  setTimes(times) {
    for (const event of this.events) if (!event.startTime) Object.assign(event, times);
  }

  setAudience(audience) {
    for (const event of this.events) event.audience = audience;
  }

  addNote(text) {
    for (const event of this.events) event.note = joinNoteParts([event.note, text]);
  }
}
