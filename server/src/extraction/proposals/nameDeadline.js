import { DEADLINE_WORD, isEventName } from "../../japanese/eventNames.js";
import { FORM } from "../../japanese/itemLists.js";
import { THRESHOLDS, listFeatures } from "../weights.js";
import { BRING_REQUEST } from "./proposeItems.js";
import { areOverlapping, scoreTitles } from "./scoreTitles.js";

const DEFAULT_SUFFIX = "の締め切り";
const APPLICATION_SUFFIX = " 申込締切";
// Each verb, with the words that it adds to the name of what is due.
const DEADLINE_ACTIONS = [
  [/提出|返送|お渡し|お出し|お寄せ|出し[てま]|必着/, "の提出"],
  [/申し?込み?(?:は|締|の締)/, "の申し込み"],
  [/申し?込(?![書用票])|応募(?![票用])|(?:受付|募集)期間/, APPLICATION_SUFFIX],
  [/注文(?!封筒)/, " 注文締切"],
  [/返却|お戻し|返して|お返し/, "の返却"],
  [/入金|納入|納め|振り?込|支払|未納/, "の支払い"],
  [/回答|入力|返信|返事/, "の回答"]
];
// Every event has such a form, so the title needs the event's name too.
const GENERIC_FORM = /^(?:(?:参加)?申し?込み?(?:書|用紙|票)|出欠|参加の可否|アンケート)/;
// These say nothing about what is due.
const PAYMENT_OBJECT = /^(?:(?:申し?込み?用?|注文)?(?:封筒|袋)|用紙|代金|お金|残金|容器)/;

// A heading that says what the things to bring are for: "図工の材料"
const PURPOSE = /材料|準備|用意|集金|学習/;
// Of each half of "図工(空き箱)".
const MAX_PART_LENGTH = 8;
const MAX_TOPIC_LENGTH = 10;

function getDeadlineSuffix({ statement: { label }, before, rest, isOpening }) {
  if (isOpening) return " 受付開始";
  if (label && DEADLINE_WORD.test(label.word)) return ` ${label.word}`;
  const findAction = (text) => DEADLINE_ACTIONS.find(([verb]) => verb.test(text))?.[1];
  const suffix = [rest, before, label?.word ?? ""].map(findAction).find(Boolean);
  return suffix ?? (BRING_REQUEST.test(rest) ? "" : DEFAULT_SUFFIX);
}

/** Titles a deadline after one thing that is due: 申込書の提出, 遠足 出欠票の提出, 図工(空き箱). */
function nameObject({ name, features }, suffix, { topic, purpose }) {
  const isForm = FORM.test(name) && [DEFAULT_SUFFIX, APPLICATION_SUFFIX].includes(suffix);
  const isBrought =
    !isForm && features.includes("requestedItems") && [DEFAULT_SUFFIX, ""].includes(suffix);
  const ownSuffix = isForm ? "の提出" : isBrought ? "" : suffix;
  const isNew = (other) => other && !areOverlapping(name, other.name);
  if (
    GENERIC_FORM.test(name) &&
    isNew(topic) &&
    topic.name.length <= MAX_TOPIC_LENGTH &&
    !topic.features.includes("earlierPhrase")
  )
    return `${topic.name} ${name}${ownSuffix}`;
  const isShort = isNew(purpose) && Math.max(name.length, purpose.name.length) <= MAX_PART_LENGTH;
  if (isBrought && !isShort && isNew(purpose) && PURPOSE.test(purpose.name)) return purpose.name;
  return isBrought && isShort ? `${purpose.name}(${name})` : name + ownSuffix;
}

/** Makes the titles of a deadline from its `objects` and from the `topics` around it. */
export function nameDeadline(mention, objects, topics) {
  const suffix = getDeadlineSuffix(mention);
  const likelyTopics = scoreTitles(topics).filter(({ score }) => score >= THRESHOLDS.topic);
  const [topic] = likelyTopics;
  const purpose = [
    ...objects.filter(({ features }) => features.includes("occasion")),
    ...likelyTopics
  ].find(
    ({ name, features }) =>
      !features.includes("sheetTitle") && (PURPOSE.test(name) || isEventName(name))
  );
  const isRedundant = ({ name }) =>
    PAYMENT_OBJECT.test(name) || (suffix.includes("申") && name.includes("申"));
  return [
    ...objects
      .filter((object) => !topic || !isRedundant(object))
      .map((object) =>
        object.isMade
          ? object
          : { ...object, title: nameObject(object, suffix, { topic, purpose }) }
      ),
    ...topics.map((other) => ({
      ...other,
      title: other.name.endsWith(suffix)
        ? other.name
        : other.name + (FORM.test(other.name) && suffix === DEFAULT_SUFFIX ? "の提出" : suffix),
      features: [
        ...other.features,
        ...listFeatures({
          unknownAction: suffix === DEFAULT_SUFFIX && !other.isMade
        })
      ],
      maxScore: Math.min(other.maxScore ?? Infinity, THRESHOLDS.maxDeadlineTopic)
    }))
  ];
}
