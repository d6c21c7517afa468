import { getBaseName } from "../../japanese/eventNames.js";
import { getTitle } from "../createEntries.js";
import { isGenericName } from "../titles/wording.js";

// Bounds the work for each statement.
const MAX_EVENT_COUNT = 120;
// The end of "遠足当日" and "始業式の日の持ち物"
const ASPECT = /(?:の?当日|の日|開始|終了|の?(?:持ち物|服装|行き先|場所|集合.*|詳細))+$/;
// "(2)と(3)の日は", "1から3には"
const NUMBER_LIST =
  /^[※*・]?((?:\(?\d\)?(?:と|、|・|から|〜)?){1,5})(?:の(?:すべての)?日|には|では|は)/;
const LIST_NUMBER = /^\(?(\d)[.) ]/;

function listNumbers(text) {
  const [, list = ""] = text.match(NUMBER_LIST) ?? [];
  const numbers = list.match(/\d/g) ?? [];
  return /から|〜/.test(list)
    ? [..."0123456789".slice(numbers[0], Number(numbers[1]) + 1)]
    : numbers;
}

/**
 * Returns a function that lists the events to which a statement refers, by name or by number.
 * 遠足 names 親子遠足, and 親子遠足 names 遠足, but 歯科検診 does not name 内科検診.
 */
export function createReferenceFinder(entries) {
  const events = entries
    .filter(({ kind }) => kind === "event")
    .slice(0, MAX_EVENT_COUNT)
    .map((entry) => ({
      entry,
      name: getBaseName(getTitle(entry)).replace(/(?<=..)(?:開始|終了)$/, ""),
      number: entry.mentions[0].statement.article.sourceText.match(LIST_NUMBER)?.[1]
    }))
    .filter(({ name }) => !isGenericName(name));

  return ({ type, text, label, names }) => {
    if (label && type === "line") return [];
    const numbers = listNumbers(text);
    const matches = events.filter(
      ({ name, number }) => text.includes(name) || numbers.includes(number)
    );
    const endings = names
      .map(({ name }) => name.replace(ASPECT, ""))
      .filter((name) => !isGenericName(name));
    const isEndingNamed = ({ name }) =>
      endings.some((ending) => name.replace("の", "").endsWith(ending.replace("の", "")));
    return (matches.length > 0 ? matches : events.filter(isEndingNamed)).map(({ entry }) => entry);
  };
}
