const GRADES = /(?<![\d和])((?:[0-6][・、,.〜-]?){0,5}[0-6])(年(?![度間])|歳児)(?:生)?([1-9]組)?/g;
const NAMED_GROUP =
  /年少々|年[少中長]|[乳幼]児[組部]|[低中高]学年|(?<=^|[(・、 ])[ぁ-んァ-ヶー]{2,5}(?:組|ぐみ)(?![みむ立体])/g;
const ABBREVIATED_GROUP = /\(([少中長](?:・[少中長]){0,2})\)/g;
const AUDIENCE_FILLER =
  /全(?:校|学年|園児|員|クラス)|希望者|該当者|保護者|のみ|対象|[組児生]|[()・、 ]/g;

function expandNumbers(text) {
  const listText = text.replace(/(\d)[〜-](\d)/g, (_match, first, last) =>
    "0123456".slice(Number(first), Number(last) + 1)
  );
  return listText.match(/\d/g) ?? [];
}

/** Lists the grades and classes that a title names, one each: 5・6年 gives 5年 and 6年. */
export function findAudience(text) {
  if (/を(?:迎える|送る)/.test(text)) return [];
  const grades = [...text.matchAll(GRADES)].flatMap(([, numbers, unit, className = ""]) =>
    expandNumbers(numbers).map((number) => number + unit + className)
  );
  const abbreviated = [...text.matchAll(ABBREVIATED_GROUP)].flatMap(([, initials]) =>
    initials.split("・").map((initial) => `年${initial}`)
  );
  return [...new Set([...grades, ...(text.match(NAMED_GROUP) ?? []), ...abbreviated])];
}

export const removeAudience = (text) =>
  text
    .replace(GRADES, "")
    .replace(/年[少中長][組児]?/g, "")
    .replace(NAMED_GROUP, "");

export function isAudienceOnly(text) {
  return removeAudience(text).replace(AUDIENCE_FILLER, "") === "";
}
