// "5・6年", "1〜3年生", "2年1組", "4歳児", but not 令和6年 or 3年間.
const GRADES = /(?<![\d和])((?:[0-6][・、,.〜-]?){0,5}[0-6])(年(?![度間])|歳児)(?:生)?([1-9]組)?/g;
// "年長", "幼児組", "低学年", "りす組", but not 組み立て.
const NAMED_GROUP =
  /年少々|年[少中長]|[乳幼]児[組部]|[低中高]学年|(?<=^|[(・、 ])[ぁ-んァ-ヶー]{2,5}(?:組|ぐみ)(?![みむ立体])/g;
// "(中・長)" for 年中 and 年長
const ABBREVIATED_GROUP = /\(([少中長](?:・[少中長]){0,2})\)/g;
// Words that can accompany grades without making a title: "全校", "希望者のみ".
const AUDIENCE_FILLER =
  /全(?:校|学年|園児|員|クラス)|希望者|該当者|保護者|のみ|対象|[組児生]|[()・、 ]/g;

const NURSERY_GRADE = /年[少中長][組児]?/g;
// "6年生を送る会" is for the whole school.
const CEREMONY_FOR_GRADE = /を(?:迎える|送る)/;

/** Returns the digits of a list or a range: "1〜3" gives 1, 2 and 3. */
function expandNumbers(text) {
  const listText = text.replace(/(\d)[〜-](\d)/g, (_match, first, last) =>
    "0123456".slice(Number(first), Number(last) + 1)
  );
  return listText.match(/\d/g) ?? [];
}

/** Lists the grades and classes that a title names, one each: 5・6年 gives 5年 and 6年. */
export function findAudience(text) {
  if (CEREMONY_FOR_GRADE.test(text)) return [];
  const grades = [...text.matchAll(GRADES)].flatMap(([, numbers, unit, className = ""]) =>
    expandNumbers(numbers).map((number) => number + unit + className)
  );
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
