import { useRef, useState } from "react";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { createEventForm, getFormInput } from "../utils/eventForm";
import { validateEvent } from "../utils/validation";
import { useDiscardGuard } from "./useDiscardGuard";
import { useEventConflicts } from "./useEventConflicts";

/** The state of the form for the saved `event`, or for a new one that starts as `blankForm`. */
export function useEventForm({ event, blankForm }) {
  const { askAndAddEvent, askAndEditEvent } = useEventConflicts();
  const showSnackbar = useShowSnackbar();
  const [savedForm, setSavedForm] = useState(() => blankForm ?? createEventForm(event));
  const [shownEvent, setShownEvent] = useState(event);
  const [form, setForm] = useState(savedForm);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const scrollRef = useRef(null);
  const hasEdits = JSON.stringify(form) !== JSON.stringify(savedForm);
  const leaveScreen = useDiscardGuard(hasEdits);
  const errors = validateEvent(getFormInput(form));
  const isTitleUntouched = form.title === "" && !hasTriedSaving;

  function resetForm(savedEvent) {
    const nextForm = createEventForm(savedEvent);
    setSavedForm(nextForm);
    setForm(nextForm);
  }

  // The event can change on a screen above this one, which a tapped reminder opens.
  if (event !== shownEvent) {
    setShownEvent(event);
    if (!hasEdits) resetForm(event);
  }

  /** Returns the input to save, or shows an error and returns null. */
  function getValidInput() {
    setHasTriedSaving(true);
    if (Object.keys(errors).length === 0) return getFormInput(form);
    if (errors.title) scrollRef.current?.scrollTo({ y: 0 });
    // The invalid field may be off screen, so the snackbar repeats its message.
    const { items: itemErrors, ...fieldErrors } = errors;
    showSnackbar(Object.values(fieldErrors)[0] ?? Object.values(itemErrors)[0]);
    return null;
  }

  /** Resolves with the result of saveEvent, or null when a field is invalid or the parent cancels. */
  async function saveForm() {
    const input = getValidInput();
    if (!input) return null;
    return event ? askAndEditEvent(event, input) : askAndAddEvent(input);
  }

  /** Like saveForm, for a form that stays open. */
  async function saveAndReset() {
    const result = await saveForm();
    if (result) resetForm(result.event);
    return result;
  }

  return {
    form,
    errors: isTitleUntouched ? { ...errors, title: undefined } : errors,
    hasEdits,
    scrollRef,
    changeForm: (patch) => setForm((current) => ({ ...current, ...patch })),
    getValidInput,
    saveForm,
    saveAndReset,
    leaveScreen
  };
}
