import { DEADLINE_WORD, isEventName } from "../japanese/eventNames.js";
import { findDismissalTime, findTimes } from "../japanese/times.js";
import { listOwnItems } from "./linkItems.js";
import {
  proposeDueObjects,
  proposeFallbacks,
  proposeItemTitle,
  proposePhrases
} from "./proposals/proposeFromSentence.js";
import { BRING_REQUEST } from "./proposals/proposeItems.js";
import { areOverlapping, scoreTitles } from "./proposals/scoreTitles.js";
import { THRESHOLDS } from "./weights.js";

// Each verb, with the words that it adds to the name of what is due.
const DEADLINE_ACTIONS = [
  [/提出|お出し|出して|必着/, "の提出"],
  [/申し?込み?(?:は|締|の締)/, "の申し込み"],
  [/申し?込(?![書用票])|応募/, " 申込締切"],
  [/返却|返して|お返し/, "の返却"],
  [/入金|納入|納め|振り?込|支払/, "の支払い"],
  [/回答|入力|返信|返事/, "の回答"]
];
const DEFAULT_SUFFIX = "の締め切り";
// Every event has such a form, so the title needs the event's name too.
const GENERIC_FORM = /^(?:(?:参加)?申し?込み?(?:書|用紙|票)|出欠|参加の可否|アンケート)/;
// These say nothing about what is due.
const PAYMENT_OBJECT = /^(?:(?:申し?込み?用|注文)?封筒|用紙|代金|お金|参加費)/;

// The text after a date whose event is understood: "に行います", "から始まります", "です"
const HELD_WITHOUT_OBJECT =
  /^[^を]*(?:行[いう]|おこな|実施|開催|予定|始ま|延期|変更)|^.{0,12}(?:です|になり)/;
// A heading that says what the things to bring are for: "図工の材料"
const PURPOSE = /材料|準備|用意|集金|学習/;

const MAX_PART_LENGTH = 8;

const namesEvent = ({ score, features }) =>
  score >= THRESHOLDS.checked &&
  !features.includes("bareSuffix") &&
  ["eventName", "action", "dismissal"].some((feature) => features.includes(feature));

function getDeadlineSuffix({ statement: { label, type }, before, rest }) {
  if (label && DEADLINE_WORD.test(label.word)) return ` ${label.word}`;
  const findAction = (text) => DEADLINE_ACTIONS.find(([verb]) => verb.test(text))?.[1];
  const suffix = [rest, before, label?.word ?? ""].map(findAction).find(Boolean);
  return suffix ?? (type === "sentence" && BRING_REQUEST.test(rest) ? "" : DEFAULT_SUFFIX);
}

/** Makes the titles of a deadline from its `objects` and the `topics` around it: 申込書の提出. */
function nameDeadline(mention, objects, topics) {
  const suffix = getDeadlineSuffix(mention);
  const [topic] = scoreTitles(topics);
  const hasTopic = topic?.score >= THRESHOLDS.topic;
  function nameObject(object) {
    const needsTopic =
      hasTopic && GENERIC_FORM.test(object.name) && !areOverlapping(object.name, topic.name);
    const name = needsTopic ? `${topic.name} ${object.name}` : object.name;
    const isBrought =
      object.features.includes("requestedItems") && [DEFAULT_SUFFIX, ""].includes(suffix);
    const hasPurpose =
      hasTopic &&
      topic.features.includes("heading") &&
      (PURPOSE.test(topic.name) || isEventName(topic.name));
    if (!isBrought) return { ...object, title: name + suffix };
    return {
      ...object,
      title:
        hasPurpose &&
        !needsTopic &&
        Math.max(name.length, topic.name.length) <= MAX_PART_LENGTH &&
        !areOverlapping(name, topic.name)
          ? `${topic.name}(${name})`
          : name
    };
  }
  return [
    ...objects.filter(({ name }) => !hasTopic || !PAYMENT_OBJECT.test(name)).map(nameObject),
    ...topics.map((other) => ({
      ...other,
      title: other.name + suffix,
      maxScore: THRESHOLDS.maxDeadlineTopic
    }))
  ];
}

function proposeForDeadline(mention, context) {
  const itemTitles = proposeItemTitle(listOwnItems(mention), mention);
  const objects = proposeDueObjects(mention).filter(
    ({ name }) => !itemTitles[0]?.name.includes(name)
  );
  return nameDeadline(
    mention,
    [...itemTitles, ...objects],
    context.propose(mention, { isUntitled: true })
  );
}

/** Describes the event or the deadline of a date in a sentence. */
export function describeSentence(mention, context) {
  const { statement, role, end, after } = mention;
  if (role === "deadline") return { proposals: proposeForDeadline(mention, context) };
  const ownText = statement.text.slice(
    mention === statement.mentions[0] ? 0 : end,
    end + after.length
  );
  const ownProposals = [
    ...proposePhrases(statement, mention),
    ...proposeItemTitle(listOwnItems(mention), mention),
    ...proposeFallbacks(mention, ownText)
  ];
  const isUntitled = !scoreTitles(ownProposals).some(namesEvent);
  const unrelatedVerb = !HELD_WITHOUT_OBJECT.test(mention.rest);
  return {
    ...findTimes(ownText),
    dismissalTime: findDismissalTime(ownText),
    proposals: [...ownProposals, ...context.propose(mention, { isUntitled, unrelatedVerb })]
  };
}

/** Describes a rain date, an exception or a deadline that is named after the event before it. */
export function describeQualifier(mention, context) {
  const { role, statement } = mention;
  const event = context.getLastEvent(statement.section);
  const [{ title: name, passage } = {}] = event?.titles ?? [];
  const eventProposal = event && {
    name,
    passage,
    features: ["qualifiedEvent"],
    maxScore: event.score,
    isMade: true
  };
  const proposals = [
    ...(event ? [eventProposal] : []),
    ...proposePhrases(statement, mention),
    ...context.propose(mention, { isUntitled: !event || role === "deadline" })
  ];
  if (role === "deadline") {
    return {
      proposals: [...nameDeadline(mention, [], proposals), ...proposeFallbacks(mention, "")]
    };
  }
  const suffix = role === "rainDate" ? "(予備日)" : "";
  return {
    proposals: proposals.map((proposal) => ({ ...proposal, title: proposal.name + suffix }))
  };
}
