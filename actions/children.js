import { MAX_CHILD_COUNT } from "../constants/limits";
import { markEntriesOutdated } from "../database/calendarLinks";
import { deleteChildRow, listChildren, writeChildren } from "../database/children";
import { deleteEventRows } from "../database/eventWrites";
import { validateChildName } from "../utils/childName";
import { toDateString } from "../utils/dates";
import { getClassSchoolYear, getPromotedGrade, getSchoolYear } from "../utils/grades";
import { parseChildInput } from "../utils/validation";
import { deleteWithEntries, refreshOutdatedEntries } from "./calendarEntries";
import { createChangeContext } from "./eventChanges";
import { resetStaleFilter } from "./eventFilter";
import { mergeUnassignedDuplicates } from "./mergeDuplicates";

function buildNewChild(fields, children, id) {
  if (children.length >= MAX_CHILD_COUNT) {
    throw new Error(`childCount is ${children.length}; the limit is ${MAX_CHILD_COUNT}`);
  }
  const sortOrder = Math.max(-1, ...children.map((child) => child.sortOrder)) + 1;
  return { ...fields, id, sortOrder, createdAt: new Date().toISOString() };
}

/** A grade or class belongs to the school year in which it was last changed. */
function getSchoolYears({ grade, className }, savedChild) {
  const schoolYear = getSchoolYear(toDateString(new Date()));
  const isSameGrade = grade === savedChild?.grade;
  const isSameClass = className === savedChild?.className;
  return {
    gradeSchoolYear: grade && (isSameGrade ? savedChild.gradeSchoolYear : schoolYear),
    classSchoolYear: className && (isSameClass ? getClassSchoolYear(savedChild) : schoolYear)
  };
}

/** Adds a child, or edits the one with `input.id`, and returns the child. */
export async function saveChild(services, input) {
  const fields = parseChildInput(input);

  const result = await services.database.transact(async (transaction) => {
    const children = await listChildren(transaction);
    const savedChild = children.find(({ id }) => id === input.id);
    if (input.id && !savedChild) throw new Error(`child ${input.id} does not exist`);
    if (validateChildName(input, children))
      throw new Error("name is reserved or belongs to another child");

    const child = {
      ...(savedChild ?? buildNewChild(fields, children, services.createId())),
      ...fields,
      ...getSchoolYears(fields, savedChild)
    };
    await writeChildren(transaction, [child]);
    if (savedChild && savedChild.name !== child.name) {
      await markEntriesOutdated(transaction, { childId: child.id });
    }
    return child;
  });
  refreshOutdatedEntries(services);
  return result;
}

export async function deleteChild(
  services,
  id,
  { shouldDeleteEvents = false, shouldRemoveEntries = false } = {}
) {
  async function deleteRows(transaction) {
    const entryReferences = shouldDeleteEvents
      ? await deleteEventRows(transaction, { childId: id })
      : await mergeUnassignedDuplicates(transaction, id, createChangeContext(services));
    await markEntriesOutdated(transaction, { childId: id });
    await deleteChildRow(transaction, id);
    return entryReferences;
  }

  // The entry of a merged event would repeat the one that stays.
  const result = await deleteWithEntries(
    services,
    deleteRows,
    shouldRemoveEntries || !shouldDeleteEvents
  );
  await resetStaleFilter(services);
  refreshOutdatedEntries(services);
  return result;
}

/**
 * Moves up the children in `classNamesById`, each into its new class or none, and records that this
 * school year's offer is answered for everyone.
 */
export async function promoteChildren({ database }, classNamesById) {
  const today = toDateString(new Date());
  const schoolYear = getSchoolYear(today);

  function promoteChild(child) {
    const grade = getPromotedGrade(child, today) ?? child.grade;
    return {
      ...child,
      ...parseChildInput({ ...child, grade, className: classNamesById[child.id] })
    };
  }

  function answerOffer(savedChild) {
    const child = savedChild.id in classNamesById ? promoteChild(savedChild) : savedChild;
    return {
      ...child,
      gradeSchoolYear: child.grade && schoolYear,
      classSchoolYear: child.className && schoolYear
    };
  }

  await database.transact(async (transaction) => {
    const children = await listChildren(transaction);
    await writeChildren(transaction, children.map(answerOffer));
  });
}
