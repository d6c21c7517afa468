import { normalizeForSearch } from "./text";

const KANJI_DIGITS = "〇一二三四五六七八九";
const CLASS_SUFFIX = /(?:組|ぐみ|くみ|くらす)$/;
const NUMBER_LIST = "\\d(?:[・、,.~〜-]\\d)*";
const AGE_PATTERN = new RegExp(`^(${NUMBER_LIST})[歳才]児?$`);
const SCHOOL_YEAR_PATTERN = new RegExp(`^(小|中)?(?:学校?)?第?(${NUMBER_LIST})(学?年生?)?$`);
const YEAR_AND_CLASS_PATTERN = /^(.*\d年)(.+)$/;
// Sports-day teams and groups of classes (全クラス, 幼児組) are written like a class.
const GROUP_PATTERN = /^(?:赤|紅|白|あか|しろ)$|[全各両他児年]/;
const CLASS_SCRIPTS = [/^\d+$/, /^[a-z]$/, /^[ぁ-ゖー]+$/, /^[一-鿿]+$/];

// Schools that use only two bands count year 3 as 低学年 and year 4 as 高学年.
const NAMED_GRADES = new Map([
  ["年少", ["age3"]],
  ["年中", ["age4"]],
  ["年長", ["age5"]],
  ["低学年", ["elementary1", "elementary2", "elementary3"]],
  ["中学年", ["elementary3", "elementary4"]],
  ["高学年", ["elementary4", "elementary5", "elementary6"]]
]);

function normalizeAudience(text) {
  return normalizeForSearch(text)
    .replace(/[一二三四五六七八九](?=[年歳才組・、])/g, (digit) => KANJI_DIGITS.indexOf(digit))
    .replace(/(?:さん)?(?:の?保護者)?(?:のみ|対象)?$/, "");
}

/** Expands "1・3〜5" to [1, 3, 4, 5]. */
function expandNumbers(numberList) {
  return numberList.split(/[・、,.]/).flatMap((part) => {
    const bounds = part.split(/[~〜-]/).map(Number);
    const first = Math.min(...bounds);
    return Array.from({ length: Math.max(...bounds) - first + 1 }, (_, index) => first + index);
  });
}

/** Returns the grade ids that `text` can mean, or null when it is not a grade. */
function parseGrades(text) {
  const namedGrades = NAMED_GRADES.get(text.replace(/児$/, ""));
  if (namedGrades) return namedGrades;

  const [, ages] = AGE_PATTERN.exec(text) ?? [];
  if (ages) return expandNumbers(ages).map((age) => `age${age}`);

  const [, school, years, yearSuffix] = SCHOOL_YEAR_PATTERN.exec(text) ?? [];
  if (!school && !yearSuffix) return null;
  const stages = { 小: ["elementary"], 中: ["juniorHigh"] }[school] ?? ["elementary", "juniorHigh"];
  return stages.flatMap((stage) => expandNumbers(years).map((year) => `${stage}${year}`));
}

/** Splits an audience label into its grade ids and its class name; either can be null. */
function parseAudience(label) {
  const text = normalizeAudience(label);
  const stem = text.replace(CLASS_SUFFIX, "");
  const grades = parseGrades(stem);
  if (grades || stem === text) return { grades, className: null };

  const [, year, className] = YEAR_AND_CLASS_PATTERN.exec(stem) ?? [];
  return year ? { grades: parseGrades(year), className } : { grades: null, className: stem };
}

/** Reduces what a parent types (2年1組, 2-1, うさぎぐみ) to the name of the class alone. */
function parseChildClass(className) {
  return normalizeAudience(className)
    .replace(CLASS_SUFFIX, "")
    .replace(/^(?:.*\d年|\d[-ーの])/, "");
}

/** Tells whether two kana names could be one name, shortened or with one character misread. */
function areSimilarNames(first, second) {
  if (first.includes(second) || second.includes(first)) return true;
  const differenceCount = [...first].filter((kana, index) => kana !== second[index]).length;
  return first.length >= 3 && first.length === second.length && differenceCount === 1;
}

function isOtherClass(printedClass, childClass) {
  // Names in different scripts (桜 and さくら) may be the same class.
  const isComparable = CLASS_SCRIPTS.some(
    (script) => script.test(printedClass) && script.test(childClass)
  );
  return (
    isComparable && !GROUP_PATTERN.test(printedClass) && !areSimilarNames(printedClass, childClass)
  );
}

function doesLabelExclude(label, { grade, className }) {
  const printed = parseAudience(label);
  if (printed.grades && grade && !printed.grades.includes(grade)) return true;
  if (!printed.className || !className) return false;
  return isOtherClass(printed.className, parseChildClass(className));
}

/** Tells whether every label of `audience` clearly names another grade or class than the child's. */
export function doesAudienceExclude(audience, child) {
  return audience.length > 0 && audience.every((label) => doesLabelExclude(label, child));
}
