import { useCallback, useState } from "react";
import { setScanChild } from "../actions/scans";
import { useChildren } from "../contexts/ChildrenContext";
import { useClock } from "../contexts/ClockContext";
import { useServices } from "../contexts/ServicesContext";
import { listEventsForReview } from "../database/reviewEvents";
import { logError } from "../utils/logError";
import { createAddedRow, createReviewRows } from "../utils/review";
import { isForOtherChild } from "../utils/reviewFlags";
import { getAnswerPatch, getCheckPatch, getReviewEntries } from "../utils/reviewStatus";
import { getMatchQuery } from "../utils/savedMatch";
import { useDatabaseQuery } from "./useDatabaseQuery";

const NO_EVENTS = [];

function patchRow(rows, key, patch) {
  return rows.map((row) => (row.key === key ? { ...row, ...patch } : row));
}

const isUnanswered = ({ status }) => status.isUnanswered;

/** The editable rows of one reading. Each of `entries` is a row with its derived status. */
export function useReview(result) {
  const { scan } = result;
  const services = useServices();
  const { today } = useClock();
  const children = useChildren();
  const [initialRows] = useState(() => createReviewRows(result, scan.childId));
  const [rows, setRows] = useState(initialRows);
  // Undefined until the parent says whose sheet it is; null is the answer 未設定.
  const [chosenChildId, setChosenChildId] = useState(scan.childId ?? undefined);
  const childId = chosenChildId ?? null;

  // Once Register has saved them, every row would turn into a duplicate as the screen closes.
  const [frozenEvents, setFrozenEvents] = useState(null);
  const savedEventsQuery = useDatabaseQuery(
    ["events", "forReview"],
    listEventsForReview,
    getMatchQuery(rows, today),
    { enabled: !frozenEvents, gcTime: 0 }
  );
  const savedEvents = frozenEvents ?? savedEventsQuery.data ?? NO_EVENTS;
  const context = { childId, children, savedEvents, today };
  const entries = getReviewEntries(rows, context);
  const selectableEntries = entries.filter(({ status }) => status.isNew && !status.foldGroup);

  const changeRow = useCallback((key, patch) => {
    setRows((current) => patchRow(current, key, patch));
  }, []);

  /** Checking skips saved and folded rows; unchecking clears every row. */
  function checkAll(isChecked) {
    const targets = new Set(
      isChecked ? selectableEntries : entries.filter(({ status }) => status.isChecked)
    );
    setRows(
      entries.map((entry) =>
        targets.has(entry) ? { ...entry.row, ...getCheckPatch(entry.status, isChecked) } : entry.row
      )
    );
  }

  function changeChild(newChildId) {
    const [child, newChild] = [childId, newChildId].map((id) =>
      children.find((other) => other.id === id)
    );
    const assignRow = (row) => {
      // A checkbox that was set for one grade does not hold for another.
      const isRefolded = isForOtherChild(row, child) !== isForOtherChild(row, newChild);
      return { ...row, childId: newChildId, ...(isRefolded && { isCheckedByParent: null }) };
    };
    setChosenChildId(newChildId);
    if (newChildId === childId) return;
    setRows(rows.map(assignRow));
    setScanChild(services, scan.id, newChildId).catch(logError);
  }

  /** Returns the row's key. `mark` is that of an element of the response's `otherDates`. */
  function addRow(mark) {
    const key = mark?.rowKey ?? services.createId();
    setRows([...rows, createAddedRow(key, childId, mark?.otherDate)]);
    return key;
  }

  /**
   * Calls `askOffer(entry)` for each unanswered offer. Resolves with the resulting entries, or with
   * null when the parent cancels a question.
   */
  async function answerOffers(askOffer) {
    let currentRows = rows;
    let currentEntries = entries;
    while (currentEntries.some(isUnanswered)) {
      const entry = currentEntries.find(isUnanswered);
      const answer = await askOffer(entry);
      if (answer === undefined) return null;
      currentRows = patchRow(currentRows, entry.row.key, getAnswerPatch(entry.status, answer));
      currentEntries = getReviewEntries(currentRows, context);
      setRows(currentRows);
    }
    return currentEntries;
  }

  return {
    ...{ savedEventsQuery, entries, childId },
    isChildUnknown: chosenChildId === undefined && children.length > 1,
    hasEdits: rows !== initialRows,
    hasSelectableRows: selectableEntries.length > 0,
    isAllChecked: selectableEntries.every(({ status }) => status.isChecked),
    setFrozen: (isFrozen) => setFrozenEvents(isFrozen ? savedEvents : null),
    ...{ changeRow, checkAll, changeChild, addRow, answerOffers }
  };
}
