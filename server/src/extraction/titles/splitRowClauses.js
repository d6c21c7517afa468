import { trimSymbols, LIST_MARK, maskSpans } from "../../japanese/sentences.js";

// The words around a date that only qualifies the row's event: "(予備日6/12)", "雨天時は11日に延期"
const QUALIFIER_START = /[(【[][^()【】[\]]*$|(?:予備日|[雨荒]天|再?順延|延期日)[^ ]{0,8} ?$/;
const QUALIFIER_END = /^[^()【】[\]§]{0,10}[)】\]]|^(?:[にへ](?:延期|順延))?/;
// Text just after a date that is not part of its title: "まで)", "から"
const DATE_SUFFIX =
  /^(?:〜|から|より|までに?|迄|[にへ](?:変更|延期)|は(?:いよいよ|(?=[^ぁ-んー])))?/;
const MIN_TITLE_LENGTH = 2;

function getQualifierSpan({ start, end, before, after }) {
  return {
    start: start - (before.match(QUALIFIER_START)?.[0].length ?? 0),
    end: end + after.match(QUALIFIER_END)[0].length
  };
}

/** A date in brackets leaves the bracket's other words to the title: 確認票(6/4締切). */
function getDateSpan({ start, end, before, after }) {
  return {
    start: start - Number(before.endsWith("(")),
    end: end + after.match(DATE_SUFFIX)[0].length
  };
}

/**
 * Returns `[mention, text]` for each date of a row that has an event of its own, with its words.
 * A rain date or a deadline in brackets has none.
 */
export function splitRowClauses({ type, text, mentions }) {
  const owners = mentions.filter(({ role }) => role === "event");
  if (type !== "line" || owners.length === 0) return [];
  const spans = mentions.map((mention) =>
    mention.role === "event" || mention.role === "superseded"
      ? getDateSpan(mention)
      : getQualifierSpan(mention)
  );
  const plainText = maskSpans(text, spans, " ");
  const texts = [0, ...owners.map(({ end }) => end)].map((start, index) => {
    const part = plainText.slice(start, owners[index]?.start);
    return owners[index - 1]?.before.endsWith("(") ? part.replace(/^([^()]*)\)/, "$1") : part;
  });
  const leadingText = texts[0].replace(LIST_MARK, "").replace(/(?<=[一-龠])は$/, "");
  // In "始業式 4/8 入学式 4/9", every title comes before its date.
  const areTitlesFirst =
    trimSymbols(leadingText).length >= MIN_TITLE_LENGTH &&
    owners.length > 1 &&
    !/\p{L}{2}/u.test(texts.at(-1));
  return owners.map((mention, index) => {
    const before = index === 0 ? leadingText : areTitlesFirst ? texts[index] : "";
    const isTitleOfNext = areTitlesFirst && index < owners.length - 1;
    return [mention, `${before} ${isTitleOfNext ? "" : texts[index + 1]}`];
  });
}
