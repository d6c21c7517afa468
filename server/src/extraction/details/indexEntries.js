import { getBaseName } from "../../japanese/eventNames.js";
import { listSuffixes } from "../../japanese/words.js";
import { areOverlapping, isGenericName } from "../proposals/scoreTitles.js";

// Bounds the work for each statement. A month of daily sessions fits.
const MAX_GROUP_SIZE = 31;
// The end of "遠足当日" and "始業式の日の持ち物"
const ASPECT = /(?:の?当日|の日|開始|終了|の?(?:持ち物|服装|行き先|場所|集合.*|詳細))+$/;

function addToGroup(groups, key, entry) {
  const group = groups.get(key) ?? [];
  if (group.length < MAX_GROUP_SIZE && !group.includes(entry)) groups.set(key, [...group, entry]);
}

/** Lists the scopes whose other statements may be about the entry. */
function listScopes({ mentions, titles: [{ title, features }] }, statement) {
  const { type, paragraph, section, page } = statement;
  // An article about something else may mention the event in passing.
  const isOtherArticle =
    type === "sentence" && section.topic && !areOverlapping(section.topic, title);
  if (isOtherArticle && mentions.length > 1) return [statement];
  // A day that is only a list of items takes none from the text around it.
  return features.includes("itemsLabel")
    ? [statement, paragraph]
    : [statement, paragraph, section, page];
}

/** Returns functions that find entries by their scope, and events by their name. */
export function indexEntries(entries) {
  const byScope = new Map();
  const byName = new Map();
  const bySuffix = new Map();
  for (const entry of entries.filter(({ kind }) => kind !== "rainDate")) {
    const scopes = entry.mentions.flatMap(({ statement }) => listScopes(entry, statement));
    for (const scope of scopes) addToGroup(byScope, scope, entry);
    if (entry.kind !== "event") continue;
    const name = getBaseName(entry.titles[0].title).replace(/(?<=..)(?:開始|終了)$/, "");
    addToGroup(byName, name, entry);
    for (const suffix of listSuffixes(name)) addToGroup(bySuffix, suffix, entry);
  }

  /** 遠足 names 親子遠足, and 親子遠足 names 遠足, but 歯科検診 does not name 内科検診. */
  function findByName(text) {
    const baseName = getBaseName(text);
    const name = byName.has(baseName) ? baseName : baseName.replace(ASPECT, "");
    if (isGenericName(name)) return [];
    const suffix = listSuffixes(name).find((end) => end.length > 1 && byName.has(end));
    return byName.get(name) ?? bySuffix.get(name) ?? byName.get(suffix) ?? [];
  }

  return { findByScope: (scope) => byScope.get(scope) ?? [], findByName };
}
