import { findAudience } from "../../japanese/audience.js";
import { isEventName } from "../../japanese/eventNames.js";
import { AMOUNT, FORM } from "../../japanese/itemLists.js";
import { findDismissalTime, findTimes } from "../../japanese/times.js";
import { ITEM_WEIGHTS, listFeatures, sumWeights } from "../weights.js";
import { linkStatements } from "./linkStatements.js";
import { listOwnItems } from "./listOwnItems.js";

// Makes a time in a sentence the start of the event: "9時に集合", "9時から"
const STARTING_TIME =
  /集合|集ま|開始|開[演会式]|スタート|分に.{2,6}へ|出発|出ます|から|より|〜|登[園校]|お越し|お願い|始ま/;
const OTHER_TIME = /場合|電話|連絡|問い?合|TEL|平日|開館/i;
const PAYMENT_DAY = /集金|振替日|口座|引き?落|納入|支払|[代費料]の/;
const NOTE_LABELS = ["location", "rainDate"];
// Bounds the work on a page that repeats its requests.
const MAX_DETAIL_COUNT = 40;

/** Keeps the best score of each item. A negated item stays out, whatever else is said about it. */
function addItem(entry, { name, features }, passage, isWeak) {
  const isUnclaimedAmount = features.includes("amount") && !features.includes("payment");
  const linkFeatures = listFeatures({
    weakLink: isWeak,
    payment: isUnclaimedAmount && PAYMENT_DAY.test(entry.titles[0].title)
  });
  const isNegated = features.includes("negated") && !isWeak;
  const score = sumWeights([...features, ...linkFeatures], ITEM_WEIGHTS);
  // お弁当 and 弁当 are one item.
  const key = name.replace(/^お/, "");
  const known = entry.items.get(key);
  const replaces = known
    ? !known.isNegated && (isNegated || score > known.score)
    : entry.items.size < MAX_DETAIL_COUNT;
  if (replaces) entry.items.set(key, { name, score, passage, isNegated });
}

/** The details of a row with several events belong to the first. */
function selectFirstOfRow(entries) {
  const seenDays = new Set();
  return entries.filter(({ day }) => !seenDays.has(day) && seenDays.add(day));
}

function findStartTimes({ type, label, text, box }, entry) {
  if (label) return ["time", "date"].includes(label.name) ? findTimes(text) : {};
  const isStart =
    type === "sentence" ? STARTING_TIME.test(text) : box.y >= entry.mentions[0].statement.box.y;
  return isStart && !OTHER_TIME.test(text) ? findTimes(text) : {};
}

function attachFields(entry, statement) {
  const { label, text, sourceText } = statement;
  const times = entry.kind === "event" && !entry.startTime && findStartTimes(statement, entry);
  if (times.startTime) Object.assign(entry, times);
  entry.dismissalTime ??= findDismissalTime(label?.name === "dismissal" ? `下校${text}` : text);
  if (label?.name === "audience" && entry.audience.length === 0)
    entry.audience = findAudience(text);
  if (NOTE_LABELS.includes(label?.name) && text && entry.remarks.length < MAX_DETAIL_COUNT) {
    entry.remarks = [
      ...entry.remarks,
      label.name === "location" ? `${label.word}:${text}` : sourceText
    ];
  }
}

/** "申込書に参加費を添えて" asks for the amount that the 参加費 field prints. */
function attachFees(entries, statements) {
  const fees = statements.filter(({ label, text }) => label?.name === "fee" && AMOUNT.test(text));
  if (fees.length !== 1) return;
  const [{ label, text }] = fees;
  for (const entry of entries) {
    const { statement } = entry.mentions[0];
    const isPayment = entry.kind === "deadline" || PAYMENT_DAY.test(entry.titles[0].title);
    if (!isPayment || !statement.text.includes(label.word) || AMOUNT.test(statement.text)) continue;
    entry.items.delete(label.word);
    addItem(entry, { name: text.match(AMOUNT)[0], features: ["amount", "payment"] }, fees[0]);
  }
}

/** Gives each entry the `items`, times, audience and notes of the statements that are about it. */
export function attachDetails(entries, statements) {
  for (const entry of entries) entry.items = new Map();
  for (const entry of selectFirstOfRow(entries)) {
    // A form that gives a deadline its title is handed in.
    const [{ title, passage, features: titleFeatures }] = entry.titles;
    const name = entry.titles[0].name.replace(/の?(?:提出|返却)$/, "");
    const isHandedIn =
      /(?:提出|返却)$/.test(title) &&
      !isEventName(name) &&
      !titleFeatures.includes("requestedItems");
    if (
      isHandedIn &&
      (FORM.test(name) ||
        (name === entry.titles[0].name &&
          listOwnItems(entry.mentions[0]).every(({ features }) => features.includes("notAThing"))))
    )
      addItem(entry, { name, features: ["submit"] }, passage);
    for (const mention of entry.mentions) {
      for (const proposal of listOwnItems(mention)) addItem(entry, proposal, mention.statement);
    }
  }
  for (const { statement, targets, isWeak } of linkStatements(entries, statements)) {
    for (const entry of selectFirstOfRow(targets)) {
      for (const proposal of statement.itemProposals) addItem(entry, proposal, statement, isWeak);
      if (!isWeak) attachFields(entry, statement);
    }
  }
  attachFees(entries, statements);
}
