import { CERTAINTY, addDraftItems, flagDraft, joinNoteParts } from "../drafts.js";
import { containsEventName, isEventName } from "../grammar/titles.js";
import { isDirectlyBelow } from "../text/boxes.js";

const MAX_MONTH_ADVANCE = 3;
// In line heights
const MAX_TITLE_GAP = 2.5;
const MIN_LIST_ROW_COUNT = 3;
const MAX_EVENT_COUNT = 31;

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
  fieldTopics = [];
  /** The drafts of each dated line. */
  datedRows = [];
  /** What the previous paragraph left open for this one: a `label`, a `caption` or a `datedLine`. */
  previous = {};

  /** `heading` and `pageTitle` are draft fields, `{ title, titlePassage }`, or null. */
  constructor({ heading = null, pageTitle, month, isSchedule = false, listsBirthdays = false }) {
    this.isSchedule = isSchedule;
    this.listsBirthdays = listsBirthdays;
    this.heading = heading;
    this.pageTitle = pageTitle;
    this.month = month;
  }

  /** Returns the event that the whole section is about, or null. */
  getSectionTopic() {
    return this.heading ?? this.pageTitle;
  }

  /** Returns the draft fields for a date printed without a title, or null. */
  getTopic() {
    const { caption } = this.previous;
    if (caption && isEventName(caption.text)) return createTopic(caption, CERTAINTY.medium);
    return this.getSectionTopic();
  }

  /** Returns the draft fields for a 日時 field. A second one is probably about another event. */
  takeFieldTopic() {
    const { caption } = this.previous;
    const topic = this.getTopic();
    const isSpent = this.fieldTopics.includes(topic?.title);
    this.fieldTopics.push(topic?.title);
    if (topic && !isSpent) return topic;
    if (caption) return createTopic(caption, CERTAINTY.low);
    return topic && flagDraft(topic);
  }

  /** Tells whether the previous line was a date without a title, and `box` is the line under it. */
  awaitsTitleAt(box) {
    const { datedLine } = this.previous;
    return datedLine?.hasTitle === false && isDirectlyBelow(datedLine.lastBox, box, MAX_TITLE_GAP);
  }

  /** A list may print a month only when it changes. An earlier month is a stray row. */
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
