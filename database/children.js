import { upsertRows } from "./upsertRows";

const SELECT_CHILDREN = `
  SELECT id, name, color, grade, grade_school_year AS gradeSchoolYear, class_name AS className,
    class_school_year AS classSchoolYear, sort_order AS sortOrder, created_at AS createdAt
  FROM children`;

export function listChildren(database) {
  return database.getAll(`${SELECT_CHILDREN} ORDER BY sort_order`);
}

export function getChild(database, id) {
  return database.getFirst(`${SELECT_CHILDREN} WHERE id = ?`, [id]);
}

export function writeChildren(transaction, children) {
  const rows = children.map((child) => ({
    id: child.id,
    name: child.name,
    color: child.color,
    grade: child.grade,
    grade_school_year: child.gradeSchoolYear,
    class_name: child.className,
    class_school_year: child.classSchoolYear,
    sort_order: child.sortOrder,
    created_at: child.createdAt
  }));
  return upsertRows(transaction, "children", rows);
}

/** Foreign keys clear the child from the remaining events and scans. */
export function deleteChildRow(transaction, id) {
  return transaction.run("DELETE FROM children WHERE id = ?", [id]);
}
