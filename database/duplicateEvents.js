/**
 * Pairs each event of the child with an unassigned event that differs at most in its items and
 * note. Two events that are exported to different calendars are no pair.
 */
export function listUnassignedDuplicates(database, childId) {
  return database.getAll(
    `SELECT assigned.id AS assignedId, min(unassigned.id) AS unassignedId
    FROM events AS assigned JOIN events AS unassigned USING (title_key, date, kind, is_submitted)
    WHERE assigned.child_id = ? AND unassigned.child_id IS NULL
      AND assigned.start_time IS unassigned.start_time AND assigned.end_time IS unassigned.end_time
      AND assigned.dismissal_time IS unassigned.dismissal_time
      AND coalesce(assigned.calendar_id = unassigned.calendar_id, true)
    GROUP BY assigned.id`,
    [childId]
  );
}
