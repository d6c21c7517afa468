import { DISPLAY_TEXT_SIZE, POSTER_TEXT_SIZE } from "../../document/structure/headings.js";
import { containsEventName, isEventName } from "../../japanese/eventNames.js";
import {
  getHeadingTopic,
  hasHeadingMark,
  hasTopicSuffix,
  removeTopicSuffix
} from "../../japanese/headings.js";

import { LIST_MARK } from "../../japanese/sentences.js";
import { isEventSuffix } from "../../japanese/words.js";
import { listFeatures } from "../weights.js";
import { EXISTS, HELD } from "./proposeFromSentence.js";
import { isGenericName } from "./scoreTitles.js";

// What follows the subject of a request: "作品展に出品", "申込書を配布"
const SUBJECT_MARKER =
  /^(?:[にへ](?:出品|応募|参加)|を(?:配[布付]|お?配り|お渡し|購入|注文|販売|募集))/;
const SUBJECT_SUFFIX = /の(?:申し?込|参加|注文|購入|販売).*/;
// The end of "参観の日程"
const ASPECT = /の?(?:日程|日時|詳細|当日)$|(?<=[診査会式観練])の日$/;

const RESCHEDULING = /あらためて|改めて|延期|変更|振り?替|前倒|ずら|新しい日|新たな日/;

function listPhrases(statement, isSelected) {
  return statement.phrases
    .map((phrase) => ({ ...phrase, text: phrase.text.replace(ASPECT, "") }))
    .filter(({ text, end }) => isSelected(text, statement.maskedText.slice(end)))
    .map(({ text }) => ({
      name: removeTopicSuffix(text).replace(SUBJECT_SUFFIX, ""),
      passage: statement
    }))
    .filter(({ name }) => !isGenericName(name));
}

function isPlainHeading({ text, hasGapAbove }) {
  const isEmphasized = hasHeadingMark(text) || hasTopicSuffix(text);
  return !isEmphasized && !hasGapAbove && !isEventName(text);
}

/** A bullet starts a new subject, unless a heading holds the paragraphs together. */
const getSubjectScope = ({ paragraph, section }) =>
  section.topic || !paragraph.hasBullet ? section : paragraph;

/**
 * Creates the memory of what earlier statements have named, from which titles are proposed for
 * later dates. Events and statements are remembered in reading order.
 */
export function createContextProposer() {
  // Each maps a scope (a page, a section or a paragraph) to its value.
  const announcements = new Map();
  const eventNames = new Map();
  const subjects = new Map();
  const firstEvents = new Map();
  const lastEvents = new Map();

  function rememberEvent(entry) {
    const { page, section } = entry.mentions[0].statement;
    if (!firstEvents.has(page)) firstEvents.set(page, entry);
    lastEvents.set(section, entry);
  }

  function rememberStatement(statement) {
    const scope = getSubjectScope(statement);
    const [announcement] = listPhrases(
      statement,
      (name, tail) =>
        HELD.test(tail) ||
        (hasTopicSuffix(name) && !tail.startsWith("で")) ||
        (EXISTS.test(tail) && isEventName(name))
    );
    if (announcement && statement.mentions.length === 0)
      announcements.set(statement.page, announcement);
    const eventName = listPhrases(statement, containsEventName).findLast(
      ({ name }) => !isEventSuffix(name)
    );
    if (eventName) eventNames.set(scope, eventName);
    const [subject] = listPhrases(statement, (_name, tail) => SUBJECT_MARKER.test(tail));
    if (subject && !subjects.has(statement.paragraph)) subjects.set(statement.paragraph, subject);
  }

  /** `isUntitled` tells that the date's own line or sentence names nothing. */
  function propose({ statement, role }, { isUntitled, unrelatedVerb = false }) {
    const { page, section, paragraph, text, label } = statement;
    const { heading, topic } = section;
    const sheetTopic = page.title && getHeadingTopic(page.title.text);
    const firstSection = firstEvents.get(page)?.mentions[0].statement.section ?? section;
    const alreadyUsed = role !== "deadline" && firstSection !== section;
    const announcement = announcements.get(page);
    const isAnnouncedHere = announcement?.passage.section === section;
    const inSchedule = !label && lastEvents.get(section)?.titles[0].features.includes("row");
    const namesEvent =
      role === "event" &&
      statement.phrases.some(
        (phrase) =>
          isEventName(phrase.text) && !isGenericName(phrase.text) && !isEventSuffix(phrase.text)
      );
    const sources = [
      [
        topic && { name: topic, passage: heading },
        {
          heading: true,
          closingRemark:
            role === "deadline" && firstSection !== section && paragraph.block.hasGapAbove,
          subtitle:
            sheetTopic &&
            section.followsTitle &&
            heading.textSize < page.title.textSize / DISPLAY_TEXT_SIZE,
          alreadyUsed:
            role === "event" && unrelatedVerb && lastEvents.get(section)?.titles[0].name === topic,
          plainHeading: topic && isPlainHeading(heading)
        }
      ],
      [
        sheetTopic && sheetTopic !== topic && { name: sheetTopic, passage: page.title },
        {
          sheetTitle: true,
          hasOwnHeading: topic && LIST_MARK.test(heading.text),
          displayType: page.title?.textSize >= POSTER_TEXT_SIZE,
          alreadyUsed
        }
      ],
      [
        isAnnouncedHere && announcement,
        {
          announcement: true,
          announcedField: label?.name === "date" && !isEventName(topic ?? sheetTopic ?? "")
        }
      ],
      [
        !namesEvent && eventNames.get(getSubjectScope(statement)),
        {
          earlierPhrase: true,
          rescheduled:
            RESCHEDULING.test(text) ||
            statement.mentions.some((other) => other.role === "superseded") ||
            (label?.name === "date" && !topic)
        }
      ],
      [role === "deadline" && subjects.get(paragraph), { paragraphSubject: true }]
    ];
    return sources
      .filter(([proposal]) => proposal)
      .map(([proposal, conditions]) => ({
        ...proposal,
        features: listFeatures({
          ...conditions,
          untitledDate: isUntitled,
          unrelatedVerb,
          inSchedule
        })
      }));
  }

  return {
    propose,
    rememberEvent,
    rememberStatement,
    getLastEvent: (section) => lastEvents.get(section)
  };
}
