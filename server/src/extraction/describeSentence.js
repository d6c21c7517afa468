import { isKnownItem } from "../japanese/itemLists.js";
import { parseRow } from "../japanese/rows.js";
import { findDismissalTime, findTimes } from "../japanese/times.js";
import { listOwnItems } from "./details/listOwnItems.js";
import { nameDeadline } from "./proposals/nameDeadline.js";
import {
  HELD_WITHOUT_OBJECT,
  proposeDueObjects,
  proposeFallbacks,
  proposeItemTitle,
  proposePhrases
} from "./proposals/proposeFromSentence.js";
import { scoreTitles } from "./proposals/scoreTitles.js";
import { THRESHOLDS, listFeatures } from "./weights.js";

const namesEvent = ({ score, features }) =>
  score >= THRESHOLDS.checked &&
  !features.includes("bareSuffix") &&
  !features.includes("occasion") &&
  ["eventName", "action", "dismissal", "held"].some((feature) => features.includes(feature));

function proposeForDeadline(mention, context) {
  const itemTitles = proposeItemTitle(listOwnItems(mention), mention);
  const itemNames =
    itemTitles.length > 0 ? mention.statement.itemProposals.map(({ name }) => name) : [];
  const objects = proposeDueObjects(mention).filter(({ name }) => !itemNames.includes(name));
  const { label } = mention.statement;
  const fees =
    label?.name === "fee"
      ? [{ name: label.word, features: ["dueObject"], passage: mention.statement }]
      : [];
  return nameDeadline(
    mention,
    [...itemTitles, ...objects, ...fees],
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

/** A row may be only a name and its deadline: "出欠票(6/9までに提出)". */
function proposeLeadingName({ statement, start }) {
  const [name] = parseRow(statement.text.slice(0, start).replace(/\([^()]*$/, "")).titles;
  const isLeading =
    name &&
    (!statement.label || statement.label.name === "items") &&
    statement.mentions[0].start === start;
  return isLeading
    ? [
        {
          name,
          features: listFeatures({ dueObject: true, knownItem: isKnownItem(name) }),
          passage: statement
        }
      ]
    : [];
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
  if (role === "deadline" && event?.titles[0].features.includes("itemsLabel")) {
    return { proposals: [{ ...eventProposal, name: "提出締切" }] };
  }
  if (role === "deadline") {
    return {
      proposals: [
        ...nameDeadline(mention, proposeLeadingName(mention), proposals),
        ...proposeFallbacks(mention, "")
      ]
    };
  }
  const suffix = role === "rainDate" ? "(予備日)" : "";
  return {
    proposals: proposals.map((proposal) => ({ ...proposal, title: proposal.name + suffix }))
  };
}
