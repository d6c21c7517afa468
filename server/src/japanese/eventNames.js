import { removeAudience } from "./audience.js";
import { removeBrackets, trimSymbols } from "./sentences.js";
import { hasEventEnding } from "./words.js";

export const DEADLINE_WORD = /締め?切|〆切|しめ[切き]|期限/;
export const RAIN_DATE_WORD = /予備日|順延日|延期日/;
/** Words that make a variant of an event: 運動会練習 is not 運動会. */
export const VARIANT_WORD = /予備|練習|準備|予行|リハーサル|代休|振替|説明|撮影|前|\d/;

/** Returns a title without its brackets and its audience: 3年遠足(午前) gives 遠足. */
export const getBaseName = (title) =>
  trimSymbols(removeAudience(removeBrackets(title)).replace(/[「」『』]/g, ""));

/** Tells whether a title ends as the names of events do. */
export const isEventName = (title) => hasEventEnding(getBaseName(title));
