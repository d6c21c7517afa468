import { findDates } from "./dates.js";
import { combinePatterns } from "./patterns.js";
import { maskSpans, removeBrackets, trimSymbols, unquote } from "./sentences.js";
import { findTimeSpans } from "./times.js";
import { NOUNS, findWords } from "./words.js";

// Phrases are cut at particles and verb endings. A morphological analyzer would be no better here,
// because it splits the words that lower grades write in kana.

/** Stand for each character of a date and of a time, in the text that follows a phrase. */
const DATE_MASK = "§";
const TIME_MASK = "¤";
const WORD_MASK = "字";

// Text whose kana are no particles.
const UNBREAKABLE = combinePatterns(
  [
    /「[^「」]{1,30}」|『[^『』]{1,30}』|\([^()]{1,80}\)/,
    /への(?=お?字)|[子こ]ども|[ただ]より|落と[しす]|(?<=[ァ-ヶー一-龠])(?:ひも|いも|やり(?!ま))|(?:れ|て)ても(?:よ|い|良)い|[きぎしげりべ](?:やす|にく)い|慣れた|(?<=[一-龠])(?:はじめ|がゆ)|ともだち|からだ|おでかけ|ふれあい|を[一-龠ぁ-ん]{1,3}[るうむ](?:会|集会|夕べ)/,
    // A noun that says little without its modifier: "汚れてもよい服", "みかんを入れる袋"
    /(?<=^|[、・/ はとや])(?<![ぁ-ん]と)(?!あと)(?:[^、。・/ はとや§¤]|(?<=[ぁ-ん])と){2,12}[るたい](?:大きめの|大きな)?(?:ビニール)?(?:袋|ふくろ|バッグ|かばん|ケース|服装?|靴|くつ|容器|入れ物|もの|物)(?=[、・/ をとやでがも。]|$)/
  ],
  "g"
);
// Two kana, such as はし, are a word only before one of these.
const AFTER_SHORT_WORD = /[、・をとやがも (]|^$/;
const SHORT_KANA_WORD = /^[ぁ-ん]{2}$/;

const CONTENT = "[\\p{sc=Han}ァ-ヶーA-Za-z\\d]";
const createPattern = (source) => new RegExp(source.replaceAll("C", CONTENT), "u");
// Each ends a noun. C is a character that is neither hiragana nor a symbol.
const NOUN_BOUNDARIES = [
  "[^\\p{L}\\d・,&]+",
  "を|とても|では?なく|じゃなく|とか|だけ|のみ(?!もの)|ずつ|なんだ|だって|だ(?=から|そう|よ|と[。の])|(?<=[一-龠]{2})って|らしい|ように?(?![いふ])|です|でした|および|及び|または|並びに|ならびに",
  "(?:に(?:ついて|つきまして|関して|おいて|て|より)|として|という|ので|の?ため|の予定(?=で)|の?(?:うえ|際|場合)|の[時上](?=[に、 ])|から|より|まで|など|等(?![分学])|の?[とど]おり|ながら)[にのはもでが]{0,2}(?!す)",
  // Speech drops the を: "水筒持ってきて"
  "(?<=[^をお、にはでもがてずり])(?=お?持(?:って|たせ)|使う(?:らしい|そう|って|みたい|よ)|持参|お?忘れ[ずな]|いるんだ|お願いし|あると|あります|(?:入り|決まり|やり)ま|[いや]る(?:らしい|そう|って|よ))",
  // The verb of a verbal noun: "実施します"
  "(?<=C{2})(?:(?:し|いたし|致し|され|させ|でき)(?=[まてたな])(?:てた)?|する|される|できる)",
  // A particle after a noun, which may end in one kana: "稲刈りは"
  "(?<=C|\\p{sc=Han}[りきしみびちいえけげめれせ]|[§¤])(?:[にでとへ][はもの]|[はがにでもへとや])(?![っんーゃゅょ]|(?<=と)[りる])",
  // A particle between kana and another script
  "(?<=[ぁ-ん])(?:[にでと][はも]|[はがにでもとやへ])(?=[おご]?C|[、 §¤]|[あな]り|あると|い[たきり]|おこな)"
].map(createPattern);
// Each ends a verb, which is no phrase.
const VERB_BOUNDARIES = [
  "ま(?:す|せん|した|して|しょう)|ください|下さい",
  "(?<=[しっれいきえめけせりじ見着来出得])て(?:た(?=C)|(?:いただ|頂|お)き)?|(?<=Cん)[でだ]|[れせけめ]ば(?![こんさ])|[っし]たら",
  "(?:(?<=[しっれいきえめけせ])た|る|ない|ず|(?<=\\p{sc=Han})[うくす]|(?<=\\p{sc=Han}し?)く)(?=[おご]?C|[、 「]|こと|もの|よう|そう|ため|の)"
].map(createPattern);
const BOUNDARY = new RegExp(
  `${combinePatterns(NOUN_BOUNDARIES).source}|(?<verb>${combinePatterns(VERB_BOUNDARIES).source})|$`,
  "gu"
);
// A verb before a comma, with the particle before it: "に入れ、", "と調整し、"
const CONTINUATIVE_VERB = /^(?:[をにがで].*[きしちびみりいえけせめれ]|と.*[一-龠]{2}し)、$/;
// The seal of "印鑑を押して" belongs to its verb, as in 押印して.
const STAMPING = /^を[押お][しす]/;
// Words at the start of a phrase that are not part of its name: "今月の", "当日", "恒例の"
const DETERMINER = combinePatterns([
  /^(?:[今来本][月週日年回]度?|[今来]学期|[次初]回|[下上標表左]記?|予定|本日配[布付]|お子(?:様|さん|さま)|自分|お手元|おうち|貸し出し中|締め?切り?|別紙|添付|同封|恒例|毎年恒例|お待ちかね|.{0,8}(?:最[初後]|待ちかね)|いつも|[こそあど])?の(?!り|こぎり|みもの)/,
  /^(?:必要な(?!物|もの|書類|方)|(?:使う|いただく|[一-龠][いっし]た)(?=...)|当日|各自|全員|必ず|すべて|毎[日回朝]|もう一度|あと(?=[おご]?[ァ-ヶ一-龠])|再度|いよいよ|あらためて|また|なお|ぜひ|午[前後]中?(?!授業|保育|日課)|放課後|全クラス|どうぞ)(?:の|(?!の))(?=..)/
]);

/** Masks listed words and quotations, so that the が of 着がえ is not taken for a particle. */
export function maskWords(text) {
  const spans = findWords(text, NOUNS)
    .map(({ word, index }) => ({ word, start: index, end: index + word.length }))
    .filter(
      ({ word, end }) => !SHORT_KANA_WORD.test(word) || AFTER_SHORT_WORD.test(text[end] ?? "")
    );
  return maskSpans(text, spans, WORD_MASK).replace(UNBREAKABLE, (match) =>
    WORD_MASK.repeat(match.length)
  );
}

/** Replaces dates and times with their masks. All offsets stay the same. */
export function maskDatesAndTimes(text) {
  return maskSpans(maskSpans(text, findTimeSpans(text), TIME_MASK), findDates(text), DATE_MASK);
}

function cleanPhrase(text) {
  const name = trimSymbols(removeBrackets(text))
    .replace(/^[にを](?=[一-龠])/, "")
    .replace(DETERMINER, "")
    .replace(/(?<!も)の$/, "");
  return unquote(name);
}

/**
 * Finds the noun phrases of a sentence, which maskDatesAndTimes has masked. Each is
 * `{ text, start, end }`; `text` has no brackets and no determiner.
 */
export function findNounPhrases(sentence) {
  const phrases = [];
  let start = 0;
  // A noun after a bracket starts a new phrase: "参観(9:30〜)スリッパ".
  const closingBrackets = [...sentence.matchAll(/\)(?=[ァ-ヶ一-龠])/g)].map(({ index }) => ({
    start: index,
    end: index + 1
  }));
  const maskedSentence = maskSpans(maskWords(sentence), closingBrackets, " ");
  for (const boundary of maskedSentence.matchAll(BOUNDARY)) {
    const end = boundary.index;
    const isVerb =
      boundary.groups.verb ||
      STAMPING.test(sentence.slice(end, end + 3)) ||
      CONTINUATIVE_VERB.test(maskedSentence.slice(Math.max(0, start - 1), end + 1));
    const text = isVerb ? "" : cleanPhrase(sentence.slice(start, end));
    // The の of "6/9の遠足" lies between the date and the phrase.
    const hasParticle = sentence[start] === "の" && !text.startsWith("の");
    if (text !== "") phrases.push({ text, start: start + Number(hasParticle), end });
    start = end + boundary[0].length;
  }
  return phrases;
}
