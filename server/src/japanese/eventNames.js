import { removeAudience } from "./audience.js";
import { removeBrackets, trimSymbols } from "./sentences.js";
import { EVENT_WORDS, findWords, hasEventEnding } from "./words.js";

export const DEADLINE_WORD = /締め?切|〆切|しめ[切き]|期限/;
export const RAIN_DATE_WORD = /予備日|順延日|延期日/;
/** "短縮日課", "5時間授業", "給食なし": a note, when the same row has an event. */
export const TIMETABLE =
  /^(?:全校|全学年)?(?:[A-Z月火水木金]曜?|短縮|特別|通常|平常)(?:日課|時程)$|^.時間(?:.業)?$|^[通平]常(?:登[校園]|授業|保育)$|^給食(?:なし|あり)$/;
/** The end of a title that says that there is no school. */
export const CLOSURE = /(?:休[業校園所館]日?|閉鎖|閉[所園庁館]日?)$/;
/** Words that make a variant of an event: 運動会練習 is not 運動会. */
export const VARIANT_WORD = /予備|練習|準備|予行|リハーサル|代休|振替|説明|撮影|前|\d/;

/** Returns a title without its brackets, audience, year and number: 3年遠足(午前) gives 遠足. */
export const getBaseName = (title) =>
  trimSymbols(
    removeAudience(removeBrackets(title)).replace(
      /[「」『』]| ?20\d\d(?: ?in.+)?$|(?:対象|専用)$|(?<=[一-龠])\d(?:日目|回目|次)?$/g,
      ""
    )
  );

/** Tells whether a title ends as the names of events do. */
export const isEventName = (title) => hasEventEnding(getBaseName(title));

/** Tells whether a title is an event's name, or has a listed one of some length inside. */
export const containsEventName = (title) =>
  isEventName(title) || findWords(title, EVENT_WORDS).some(({ word }) => word.length > 2);

/** Tells whether one name contains the other, so that both name the same thing. */
export function areOverlapping(first, second) {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  return shorter.length > 1 && longer.includes(shorter);
}
