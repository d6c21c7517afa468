import { DEADLINE_WORD } from "../../japanese/eventNames.js";
import { FORM } from "../../japanese/itemLists.js";
import { BRING_REQUEST } from "../details/describeRequest.js";
import { hasFeature, listFeatures } from "../scoring.js";
import { addFeatures } from "./wording.js";

const DEFAULT_SUFFIX = "の締め切り";
const SUBMISSION_SUFFIX = "の提出";
const APPLICATION_SUFFIX = " 申込締切";
// "購入を希望する方は": what is handed in is an order, and not the thing that the text names.
const OPTIONAL_ORDER = /(?:希望|購入|注文|買わ).{0,5}(?:方|人|場合)は/;
// Each verb, with the words that it adds to the name of what is due.
const DEADLINE_ACTIONS = [
  [/提出|返送|お渡し|お出し|お[寄預][せけ]|お届け|出(?:し[てま]|せば)|必着/, SUBMISSION_SUFFIX],
  [/申し?込み?(?:は|締|の締)/, "の申し込み"],
  [/申し?込(?![書用票])|応募(?![票用])|(?:受付|募集)期間/, APPLICATION_SUFFIX],
  [/注文(?!封筒)/, " 注文締切"],
  [/返却|戻して|お戻し|返し[てま]|お返し/, "の返却"],
  [/入金|納入|納め|振り?込|支払|未納/, "の支払い"],
  [/回答|入力|返信|返事/, "の回答"],
  [BRING_REQUEST, ""]
];

function getDeadlineSuffix({ statement: { label }, before, rest, isOpening }) {
  if (isOpening) return " 受付開始";
  if (label && DEADLINE_WORD.test(label.word)) return ` ${label.word}`;
  const [suffix = DEFAULT_SUFFIX] = [rest, before, label?.word ?? ""].flatMap((text) =>
    DEADLINE_ACTIONS.filter(([verb]) => verb.test(text)).map(([, words]) => words)
  );
  return suffix;
}

/** A form is handed in and a thing is brought, also when no verb says so. */
function adaptSuffix(suffix, proposal, isOptional) {
  if (FORM.test(proposal.name) && [DEFAULT_SUFFIX, APPLICATION_SUFFIX, ""].includes(suffix))
    return SUBMISSION_SUFFIX;
  if (
    suffix === SUBMISSION_SUFFIX &&
    isOptional &&
    !FORM.test(proposal.name) &&
    !hasFeature(proposal, "requested")
  )
    return "の申し込み";
  const isThing =
    hasFeature(proposal, "requested", "itemList", "knownItem") ||
    /(?:物|もの)$/.test(proposal.name);
  return isThing && suffix === DEFAULT_SUFFIX ? "" : suffix;
}

/** Gives each proposal the title of a deadline: 申込書の提出, 遠足 申込締切, 空き箱. */
export function nameDeadline(mention, proposals) {
  const actionSuffix = getDeadlineSuffix(mention);
  return proposals.map((proposal) => {
    const { name, isComplete } = proposal;
    if (isComplete || DEADLINE_WORD.test(name) || /(?:提出|返却)$/.test(name)) return proposal;
    const suffix = adaptSuffix(actionSuffix, proposal, OPTIONAL_ORDER.test(mention.before));
    const features = listFeatures({
      dueForm: FORM.test(name),
      submittedEvent:
        hasFeature(proposal, "eventName", "lastEvent", "firstEvent") && !FORM.test(name),
      application: suffix.includes("申") && actionSuffix !== SUBMISSION_SUFFIX
    });
    return { ...addFeatures(proposal, features), title: name + suffix };
  });
}
