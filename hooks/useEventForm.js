import { useRef, useState } from "react";
import { saveEvent } from "../actions/events";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { createEventForm, getFormInput } from "../utils/eventForm";
import { validateEvent } from "../utils/validation";
import { useDiscardGuard } from "./useDiscardGuard";

/** The state of the form for the saved `event`, or for a new one that starts as `blankForm`. */
export function useEventForm({ event, blankForm }) {
  const services = useServices();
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

  /** Resolves with the result of saveEvent, or null when a field is invalid. */
  async function saveForm() {
    setHasTriedSaving(true);
    if (Object.keys(errors).length > 0) {
      if (errors.title || errors.endTime) scrollRef.current?.scrollTo({ y: 0 });
      showSnackbar("入力内容を確認してください");
      return null;
    }
    return saveEvent(services, getFormInput(form));
  }

  /** Saves pending edits without leaving the form. Resolves with the event, or null if invalid. */
  async function saveEdits() {
    if (!hasEdits) return event;
    const result = await saveForm();
    if (result) resetForm(result.event);
    return result?.event ?? null;
  }

  return {
    form,
    errors: isTitleUntouched ? { ...errors, title: undefined } : errors,
    scrollRef,
    changeForm: (patch) => setForm((current) => ({ ...current, ...patch })),
    saveForm,
    saveEdits,
    leaveScreen
  };
}
