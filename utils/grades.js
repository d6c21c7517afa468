import { GRADES } from "../constants/grades";

/** Returns the 年度 of `date` (YYYY-MM-DD). A school year begins on 1 April. */
export function getSchoolYear(date) {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= "04-01" ? year : year - 1;
}

export function getGradeLabel(gradeId) {
  return GRADES.find((grade) => grade.id === gradeId)?.label ?? "";
}

/** Returns, for example, 年中 うさぎ組; empty when the child has neither. */
export function formatGradeAndClass({ grade, className }) {
  return [getGradeLabel(grade), className].filter(Boolean).join(" ");
}

/** Returns the grade id that the child reaches by `date`, or null if it is the same or unlisted. */
export function getPromotedGrade(child, date) {
  const elapsedYearCount = getSchoolYear(date) - child.gradeSchoolYear;
  if (!child.grade || !(elapsedYearCount > 0)) return null;

  const index = GRADES.findIndex((grade) => grade.id === child.grade);
  return GRADES[index + elapsedYearCount]?.id ?? null;
}

/** Lists the children whose grade was set in an earlier school year. `nextGrade` is a grade id. */
export function listPromotions(children, today) {
  return children
    .map((child) => ({ child, nextGrade: getPromotedGrade(child, today) }))
    .filter((promotion) => promotion.nextGrade !== null);
}
