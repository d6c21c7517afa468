import {
  CERTAINTY,
  createDeadlineDrafts,
  createDrafts,
  createRainDateDrafts,
  flagDraft
} from "../drafts.js";
import { parseActivities } from "../grammar/activities.js";
import { isBareDay } from "../grammar/dates.js";
import { removeBrackets } from "../grammar/phrases.js";
import { splitClauses } from "./clauses.js";

// "申込締切", "期限厳守"
const BARE_DEADLINE_TITLE = /^(?:申し?込み?|提出|回答)?(?:締め?切り?|〆切|期限)(?:日|厳守)?$/;
// "生まれ", "現在", "の予定", "第3号", or a child's name, "はなちゃん"
const NOT_AN_EVENT =
  /生まれ|現在$|発行$|^付け?$|(?:^|の|学習|行事|週間)(?:予定|よてい)$|^No|号$|(?:さん|くん|ちゃん)$/;
// "1位", "金賞"
const CONTEST_RESULT = /\d位|[金銀銅入]賞|優勝|優秀賞/;
// One of several sessions of an event: "第2回", "後半", "午前の部"
const SESSION_NAME =
  /^(?:第?\d回目?|\d日目|[前後][半期]|.{0,4}(?:グループ|班|の部|地区|方面).{0,2})$/;

/** "※5年は6/23" moves the event for some children, so the parent must decide. */
function createExceptionDrafts(mention, passage, event) {
  const month = event.date.month ?? event.month;
  return createDrafts(mention, passage, { title: event.title, month, certainty: CERTAINTY.low });
}

const DRAFT_CREATORS_BY_ROLE = {
  rainDate: createRainDateDrafts,
  deadline: createDeadlineDrafts,
  exception: createExceptionDrafts
};

/** A lone "19日" is not a date of the section's topic, and a lone "19日(土)" may be an empty row. */
function getClauseTopic(mention, text, section) {
  const { date, endDate } = mention.spans[0];
  const topic = isBareDay(date) ? null : section.getTopic();
  const isAlone =
    date.month === null && !endDate && mention.spans.length === 1 && text.trim() === "";
  return topic && isAlone ? flagDraft(topic) : topic;
}

/** Returns the draft fields of a clause's events. The section's topic stands in for a title. */
function listEventFields(text, topic) {
  const { activities, details, isCancelled } = parseActivities([text]);
  const namedActivities = activities.filter(({ title }) => !topic || !SESSION_NAME.test(title));
  if (namedActivities.length === 0) {
    return topic && !isCancelled ? [{ ...details, ...activities[0], ...topic }] : [];
  }
  return namedActivities
    .filter(({ title }) => !NOT_AN_EVENT.test(title))
    .map((activity) => {
      const needsTopic = topic && BARE_DEADLINE_TITLE.test(activity.title);
      return needsTopic ? { ...activity, title: `${topic.title} ${activity.title}` } : activity;
    });
}

/** A time printed once after several sessions applies to them all. */
function shareLastTime(drafts) {
  if (drafts.length === 0) return drafts;
  const { title, startTime, endTime } = drafts.at(-1);
  return drafts.map((draft) =>
    draft.title === title && !draft.startTime ? { ...draft, startTime, endTime } : draft
  );
}

/** Extracts the events of a line such as "6月5日(土) 運動会 9:00〜 (予備日6月12日)". */
export function extractDatedLine(passage, section) {
  if (CONTEST_RESULT.test(passage.text)) return [];
  const titleAbove = removeBrackets(section.events.at(-1)?.title ?? "");
  const drafts = [];
  for (const { mention, text, role } of splitClauses(passage.text)) {
    const event = drafts.findLast(({ kind }) => kind === "event") ?? section.events.at(-1);
    if (role && event) {
      drafts.push(...DRAFT_CREATORS_BY_ROLE[role](mention, passage, event));
      continue;
    }

    const topic = getClauseTopic(mention, text, section);
    for (const fields of listEventFields(text.replace("〃", titleAbove), topic)) {
      drafts.push(...createDrafts(mention, passage, { ...fields, month: section.month }));
    }
  }
  return shareLastTime(drafts);
}
