import { CERTAINTY, createDrafts, createRainDrafts } from "../drafts.js";
import { DEADLINE_WORD, parseActivities } from "../grammar/activities.js";
import { findDates } from "../grammar/dates.js";
import { trimSymbols } from "../grammar/phrases.js";

const RAIN_DATE_LEAD =
  /[(【[※*]? ?(?:予備日|雨天(?:時|の場合)?は?、?(?:順延|延期)?|再?順延日?|延期日)[は:・ ]?$/;
const RAIN_DATE_TAIL = /^(?:[にへ](?:延期|順延))?[)】\]]?/;
const DEADLINE_LEAD = /\((?:締め?切り?|〆切)(?:厳守)?:? ?$/;
const EXCEPTION_LEAD = /※[^※]{0,12}$/;
const OPEN_RANGE = /^(?:〜|から|より|まで)/;
const NOT_AN_EVENT = /生まれ|現在$|発行$|^付け?$|予定$|よてい$|^No|号$/;
const MAX_BULLET_LENGTH = 2;

/** Cuts the line into one clause for each date: the date and the text up to the next date. */
function splitClauses(text) {
  const mentions = findDates(text);
  const clauses = mentions.map((mention, index) => ({
    mention,
    text: text.slice(mention.end, mentions[index + 1]?.start).replace(OPEN_RANGE, "")
  }));
  return { leadingText: text.slice(0, mentions[0].start), clauses };
}

function createEventDrafts(mention, text, passage, section) {
  const { activities, details, isCancelled } = parseActivities([text]);
  const shared = { month: section.month };
  if (activities.length > 0 || isCancelled) {
    return activities
      .filter((activity) => !NOT_AN_EVENT.test(activity.title))
      .flatMap((activity) => createDrafts(mention, passage, { ...shared, ...activity }));
  }
  const topic = section.getTopic();
  return topic ? createDrafts(mention, passage, { ...shared, ...details, ...topic }) : [];
}

/** A title such as 締切 says nothing alone, so the section's topic completes it. */
function completeDeadlineTitle(draft, section) {
  const topic = section.getTopic();
  const isBare = draft.kind === "deadline" && draft.title.replace(DEADLINE_WORD, "").length <= 4;
  return isBare && topic ? { ...draft, title: `${topic.title} ${draft.title}` } : draft;
}

/** Extracts the events of a line such as "6月5日(土) 運動会 9:00〜 (予備日6月12日)". */
export function extractDatedLine(passage, section) {
  const { leadingText, clauses } = splitClauses(passage.text);
  const isTitleFirst = trimSymbols(leadingText).length >= MAX_BULLET_LENGTH;
  const drafts = [];
  let lead = leadingText;
  clauses.forEach(({ mention, text }, index) => {
    const event = drafts.findLast((draft) => draft.kind === "event") ?? section.events.at(-1);
    const ownText = text.replace(RAIN_DATE_LEAD, "").replace(DEADLINE_LEAD, "");
    const isRainDate = RAIN_DATE_LEAD.test(lead) || /^ ?\(?予備日\)?$/.test(text);
    if (
      isRainDate &&
      event &&
      trimSymbols(lead.replace(RAIN_DATE_LEAD, "")).length * (index === 0) < 2
    ) {
      drafts.push(...createRainDrafts(mention, passage, event));
    } else if (EXCEPTION_LEAD.test(lead) && index > 0 && event) {
      drafts.push(
        ...createDrafts(mention, passage, {
          title: event.title,
          month: section.month,
          certainty: CERTAINTY.low
        })
      );
    } else {
      const prefix = isTitleFirst && index === 0 ? trimSymbols(leadingText) : "";
      drafts.push(
        ...createEventDrafts(
          mention,
          `${prefix} ${ownText.replace(RAIN_DATE_TAIL, "")}`,
          passage,
          section
        )
      );
    }
    lead = text;
  });
  return drafts.map((draft) => completeDeadlineTitle(draft, section));
}
