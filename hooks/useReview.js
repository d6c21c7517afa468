import { useCallback, useState } from "react";
import { listSavedEventsForReview } from "../actions/review";
import { useChildren } from "../contexts/ChildrenContext";
import { useClock } from "../contexts/ClockContext";
import { useServices } from "../contexts/ServicesContext";
import {
  createBlankReviewForm,
  createReviewForms,
  getReviewStates,
  listCheckedRows
} from "../utils/reviewForm";
import { useStoredQuery } from "./useStoredQuery";

function listMatchingEvents(database, rows) {
  return listSavedEventsForReview({ database }, rows);
}

/** The editable candidates of one reading. Each of `cards` is a form with its derived state. */
export function useReview({ scan, candidates, savedEvents: initialSavedEvents }, { isClosing }) {
  const { createId } = useServices();
  const { today } = useClock();
  const children = useChildren();
  const [initialForms] = useState(() =>
    createReviewForms(candidates, {
      childId: scan.childId,
      children,
      savedEvents: initialSavedEvents
    })
  );
  const [forms, setForms] = useState(initialForms);

  // Once Register has saved them, every card would turn into a duplicate as the screen closes.
  const { data: savedEvents = initialSavedEvents } = useStoredQuery(
    listMatchingEvents,
    forms.map(({ title, date }) => ({ title, date })),
    { enabled: !isClosing }
  );
  const states = getReviewStates(forms, { savedEvents, today });
  const cards = forms.map((form, index) => ({ form, ...states[index] }));
  const selectableCards = cards.filter(
    ({ form, isRegistered }) => form.date && !form.isForOtherChild && !isRegistered
  );

  const changeForm = useCallback((key, patch) => {
    setForms((current) => current.map((form) => (form.key === key ? { ...form, ...patch } : form)));
  }, []);

  /** Checking skips duplicates and other children's rows; unchecking clears every row. */
  function checkAll(checked) {
    const targetForms = new Set((checked ? selectableCards : cards).map(({ form }) => form));
    setForms(forms.map((form) => (targetForms.has(form) ? { ...form, checked } : form)));
  }

  return {
    cards,
    checkedRows: listCheckedRows(forms, states),
    hasEdits: forms !== initialForms,
    isAllChecked: selectableCards.length > 0 && selectableCards.every((card) => card.isChecked),
    changeForm,
    checkAll,
    addForm: () => setForms([...forms, createBlankReviewForm(createId(), scan.childId)])
  };
}
