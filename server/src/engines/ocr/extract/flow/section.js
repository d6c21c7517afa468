import { CERTAINTY, addItems, appendNote } from "../drafts.js";

/** The state of reading one section of text: its heading, its month and its latest events. */
export class Section {
  /** The events that a following time, item list or rain date belongs to. */
  events = [];
  /** Items printed before any event of the section. */
  pendingItems = [];
  /** The label of the previous line, whose value may continue on this one. */
  openLabel = null;
  /** A short line above a date, which names the event when no heading does. */
  caption = null;

  /** `heading` and `pageTitle` are `{ title, titlePassage }` or null. */
  constructor({ heading, pageTitle, month }) {
    this.heading = heading;
    this.pageTitle = pageTitle;
    this.month = month;
  }

  /** Returns the draft fields for a date printed without a title, or null. */
  getTopic() {
    if (this.caption) return { ...this.caption, certainty: CERTAINTY.medium };
    return this.heading ?? this.pageTitle;
  }

  setEvents(drafts) {
    const events = drafts.filter((draft) => draft.kind === "event");
    if (events.length === 0) return;
    const isSameEvent = events[0].title === this.events[0]?.title;
    this.events = isSameEvent ? [...this.events, ...events] : events;
  }

  addItems(items, passage) {
    if (items.length === 0) return;
    if (this.events.length === 0) this.pendingItems.push({ items, passage });
    for (const event of this.events) addItems(event, items, passage);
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
    for (const event of this.events) appendNote(event, text);
  }
}
