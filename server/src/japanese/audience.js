// "5・6年", "1〜3年生", "2年1組", "4歳児", but not 令和6年 or 3年間.
const GRADES =
  /(?<![\d和])((?:[0-6][・、,.〜-]?){0,5}[0-6])(年(?![度間])|歳児)生?([1-9]組)?(以[上下])?/g;
// "年長", "幼児組", "低学年", "りす組", but not 組み立て.
const NAMED_GROUP =
  /年少々|年[少中長]|[乳幼]児[組部]|[低中高]学年|(?<=^|[(・、 ])[ぁ-んァ-ヶー]{2,5}(?:組|ぐみ)(?![みむ立体])/g;
// "(中・長)" for 年中 and 年長
const ABBREVIATED_GROUP = /\(([少中長](?:・[少中長]){0,2})\)/g;
// Words that can accompany grades without making a title: "全校", "希望者のみ", "1歳〜3歳".
const AUDIENCE_FILLER =
  /全(?:校|学年|園児|員|クラス)|希望者|該当者|保護者|園児|児童|のみ|以外|対象|専用|終日|[小中]学|各学年の?|[\d・]+組|\d+(?:[才歳]半?|[かカヵヶ]月)|[組児生]|[()・、〜 -]/g;

const NURSERY_GRADE = /年[少中長][組児]?/g;
// The row is also for others than the grades that it names: "6年生を送る会", "(6年以外)",
// "全校…", "(6年のみ6時間)"
const WIDER_AUDIENCE =
  /を(?:迎える|送る)|以外|除[くき]|全(?:校|学年|園児|クラス)|\([^()]*[年児生組](?:のみ|は|だけ)(?!対象|参加|実施)[^()]/;
// The lowest and the highest number of each unit.
const GRADE_LIMITS = { 年: [1, 6], 歳児: [0, 5] };
const NURSERY_GRADES = ["年少", "年中", "年長"];

/** Returns the digits of a list or a range: "1〜3" gives 1, 2 and 3. */
function expandNumbers(text) {
  const listText = text.replace(/(\d)[〜-](\d)/g, (_match, first, last) =>
    "0123456".slice(Number(first), Number(last) + 1)
  );
  return listText.match(/\d/g) ?? [];
}

/** Lists the grades of a match of GRADES: 4年生以上 gives 4年, 5年 and 6年. */
function listGrades([, numbers, unit, className = "", bound]) {
  const [lowest, highest] = GRADE_LIMITS[unit];
  const range = { 以上: `${numbers}〜${highest}`, 以下: `${lowest}〜${numbers}` }[bound] ?? numbers;
  return expandNumbers(range).map((number) => number + unit + className);
}

/** Lists the grades and classes that a title is clearly for: 5・6年 gives 5年 and 6年. */
export function findAudience(text) {
  if (WIDER_AUDIENCE.test(text)) return [];
  const grades = [...text.matchAll(GRADES)].flatMap(listGrades);
  const lowestIndex = NURSERY_GRADES.indexOf(text.match(/(年[少中])[組児]?以上/)?.[1]);
  if (lowestIndex !== -1) return NURSERY_GRADES.slice(lowestIndex);
  const abbreviated = [...text.matchAll(ABBREVIATED_GROUP)].flatMap(([, initials]) =>
    initials.split("・").map((initial) => `年${initial}`)
  );
  return [...new Set([...grades, ...(text.match(NAMED_GROUP) ?? []), ...abbreviated])];
}

export const removeAudience = (text) =>
  text.replace(GRADES, "").replace(NURSERY_GRADE, "").replace(NAMED_GROUP, "");

export function isAudienceOnly(text) {
  return removeAudience(text).replace(AUDIENCE_FILLER, "") === "";
}
