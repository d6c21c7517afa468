import { GRADES } from "../constants/grades";
import { toDateString } from "./dates";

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

/** A class saved by the first release has no year of its own, and is as old as the grade or child. */
export function getClassSchoolYear({ classSchoolYear, gradeSchoolYear, createdAt }) {
  return classSchoolYear ?? gradeSchoolYear ?? getSchoolYear(toDateString(new Date(createdAt)));
}

/**
 * Lists the children whose grade or class was set in an earlier school year. `nextGrade` is a grade
 * id, or null when only the class is outdated.
 */
export function listPromotions(children, today) {
  return children
    .map((child) => ({
      child,
      nextGrade: getPromotedGrade(child, today),
      isClassOutdated: Boolean(child.className) && getClassSchoolYear(child) < getSchoolYear(today)
    }))
    .filter(({ nextGrade, isClassOutdated }) => nextGrade !== null || isClassOutdated);
}
