import { MAX_CHILD_COUNT } from "../constants/limits";
import { markEntriesOutdated } from "../database/calendarLinks";
import { deleteChildRow, listChildren, writeChildren } from "../database/children";
import { deleteEventRows } from "../database/eventWrites";
import { toDateString } from "../utils/dates";
import { getPromotedGrade, getSchoolYear } from "../utils/grades";
import { parseChildInput } from "../utils/validation";
import { deleteWithEntries, refreshOutdatedEntries } from "./calendarEntries";
import { resetStaleFilter } from "./eventFilter";

function buildNewChild(fields, children, id) {
  if (children.length >= MAX_CHILD_COUNT) {
    throw new Error(`childCount is ${children.length}; the limit is ${MAX_CHILD_COUNT}`);
  }
  const sortOrder = Math.max(-1, ...children.map((child) => child.sortOrder)) + 1;
  return { ...fields, id, sortOrder, createdAt: new Date().toISOString() };
}

function getGradeSchoolYear(grade, savedChild) {
  if (grade === null) return null;
  if (grade === savedChild?.grade) return savedChild.gradeSchoolYear;
  return getSchoolYear(toDateString(new Date()));
}

/** Adds a child, or edits the one with `input.id`, and returns the child. */
export async function saveChild(services, input) {
  const fields = parseChildInput(input);

  const result = await services.database.transact(async (transaction) => {
    const children = await listChildren(transaction);
    const savedChild = children.find(({ id }) => id === input.id);
    if (input.id && !savedChild) throw new Error(`child ${input.id} does not exist`);

    const child = {
      ...(savedChild ?? buildNewChild(fields, children, services.createId())),
      ...fields,
      gradeSchoolYear: getGradeSchoolYear(fields.grade, savedChild)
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
    const entryIds = shouldDeleteEvents ? await deleteEventRows(transaction, { childId: id }) : [];
    await markEntriesOutdated(transaction, { childId: id });
    await deleteChildRow(transaction, id);
    return entryIds;
  }

  const result = await deleteWithEntries(services, deleteRows, shouldRemoveEntries);
  await resetStaleFilter(services);
  refreshOutdatedEntries(services);
  return result;
}

/** Moves these children up, and records that this school year's offer is answered for everyone. */
export async function promoteChildren({ database }, childIds) {
  const today = toDateString(new Date());

  function answerOffer(child) {
    const nextGrade = childIds.includes(child.id) ? getPromotedGrade(child, today) : null;
    // Last year's class would hide the rows of the new one.
    const changes = nextGrade && { grade: nextGrade, className: null };
    return { ...child, ...changes, gradeSchoolYear: child.grade && getSchoolYear(today) };
  }

  await database.transact(async (transaction) => {
    const children = await listChildren(transaction);
    await writeChildren(transaction, children.map(answerOffer));
  });
}
