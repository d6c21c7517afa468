import { readFileSync } from "node:fs";

function loadWords(fileName) {
  const contents = readFileSync(new URL(fileName, import.meta.url), "utf8");
  return new Set(contents.trim().split(/\s+/));
}

export const EVENT_WORDS = loadWords("events.txt");
export const ITEM_WORDS = loadWords("items.txt");

const MAX_WORD_LENGTH = 14;
const EVENT_ENDING =
  /(?:式|会|祭|展|日|検査|[検健]診|測定|訓練|教室|学習|授業|活動|指導|体験|見学|参観|面談|相談|練習|週間|会議|テスト|開始|終了|配[布付]|回収|日課|[下登]校|保育|休[み園校業]|代休|体操|フェスタ|フェス|フェスティバル|パーティー|イベント|発表|運動|作業|清掃|交流|講座|撮影|点検|まつり|祭り|あそび|遊び)$/;

/** Returns `{ word, index }` for each listed word in `text`, preferring the longest at each index. */
export function findWords(text, words) {
  const matches = [];
  for (let index = 0; index < text.length; index++) {
    let length = Math.min(MAX_WORD_LENGTH, text.length - index);
    while (length > 1 && !words.has(text.slice(index, index + length))) length--;
    if (length < 2) continue;
    matches.push({ word: text.slice(index, index + length), index });
    index += length - 1;
  }
  return matches;
}

export function endsLikeEvent(text) {
  const lastMatch = findWords(text, EVENT_WORDS).at(-1);
  return EVENT_ENDING.test(text) || (lastMatch !== undefined && text.endsWith(lastMatch.word));
}
